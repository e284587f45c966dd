import { sql } from 'drizzle-orm';
import getPort from 'get-port';
import { afterAll, describe, expect, it } from 'vitest';
import { findCode } from '../../dev/smtpSink.js';
import { buildApp } from '../../src/app.js';
import { connectDatabase } from '../../src/db/client.js';
import { createLogger } from '../../src/operations/logger.js';
import { createUser, dependencies, sentEmails } from '../support/testApp.js';
import { db, logger } from '../support/testDatabase.js';

let logOutput = '';
const app = await buildApp({
  ...dependencies,
  config: { ...dependencies.config, TRUSTED_PROXIES: ['10.0.0.0/8'] },
  logger: createLogger('debug', { write: line => (logOutput += line) }),
});
const publicRoute = { config: { isPublic: true } };
app.get('/client-address', publicRoute, async request => request.ip);
app.get('/failing-statement', publicRoute, async ({ query }) =>
  db.execute(sql`SELECT ${query.value}::uuid`),
);

const unreachableDatabase = connectDatabase(
  `postgresql://127.0.0.1:${await getPort()}/none`,
  logger,
);
const appWithoutDatabase = await buildApp({ ...dependencies, db: unreachableDatabase });

afterAll(() => Promise.all([app.close(), appWithoutDatabase.close()]));

describe('health', () => {
  it.each(['GET', 'HEAD'])('answers %s /health without a token or a database', async method => {
    expect((await appWithoutDatabase.inject({ method, url: '/health' })).statusCode).toBe(200);
  });

  it('is ready with a migrated database', async () => {
    expect((await app.inject('/ready')).statusCode).toBe(200);
  });

  it('is not ready when the database is unreachable', async () => {
    expect((await appWithoutDatabase.inject('/ready')).statusCode).toBe(503);
  });

  it('answers 503, not 401, when a token cannot be checked', async () => {
    const response = await appWithoutDatabase.inject({
      url: '/sources',
      headers: { authorization: 'Bearer abc' },
    });

    expect([response.statusCode, response.json().code]).toEqual([503, 'service_unavailable']);
  });
});

it('sends security headers, also with an error', async () => {
  const { headers } = await app.inject('/sources');

  expect(headers).toMatchObject({
    'x-content-type-options': 'nosniff',
    'referrer-policy': 'no-referrer',
    'strict-transport-security': expect.stringContaining('max-age'),
  });
});

it('answers a malformed path with the common error body', async () => {
  expect((await app.inject('/sources/%zz')).json().code).toBe('validation_failed');
});

it.each([
  ['a trusted proxy', '10.1.2.3', '203.0.113.7'],
  ['another peer', '198.51.100.9', '198.51.100.9'],
])(
  'takes the client address of a request from %s',
  async (_description, remoteAddress, expectedAddress) => {
    const headers = { 'x-forwarded-for': '192.0.2.1, 203.0.113.7' };

    const response = await app.inject({ url: '/client-address', remoteAddress, headers });

    expect(response.body).toBe(expectedAddress);
  },
);

describe('the log', () => {
  it('holds the route pattern instead of a share slug', async () => {
    await app.inject('/l/secret-slug?code=secret-code');

    expect(logOutput).toContain('"route":"/l/*"');
    expect(logOutput).not.toMatch(/secret-(slug|code)/);
  });

  it('holds no bearer token', async () => {
    const { token } = await createUser();

    await app.inject({ url: '/account', headers: { authorization: `Bearer ${token}` } });

    expect(logOutput).not.toContain(token);
  });

  it('holds neither the address nor the code of a sign-in', async () => {
    const email = 'private@example.com';
    await app.inject({ method: 'POST', url: '/auth/code/request', payload: { email } });
    const code = findCode(sentEmails.at(-1).subject);

    await app.inject({ method: 'POST', url: '/auth/code/verify', payload: { email, code } });

    expect(logOutput).not.toMatch(new RegExp(`${email}|\\b${code}\\b`));
  });

  it("holds a failed statement's SQL without its parameters", async () => {
    await app.inject('/failing-statement?value=secret-parameter');

    expect(logOutput).toContain('SELECT $1::uuid');
    expect(logOutput).not.toContain('secret-parameter');
  });
});
