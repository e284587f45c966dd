import { addDays, addHours, addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildApp } from '../../src/app.js';
import { deleteExpiredAssistantRecords } from '../../src/assistant/cleanup.js';
import { assistantConnections, assistantTokens } from '../../src/db/schema/assistant.js';
import { app, createUser, dependencies, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  authorizeClient,
  buildAuthorizationUrl,
  connectAssistant,
  exchangeCode,
  getMcpStatus,
  giveConsent,
  postForm,
  postRegistration,
  refreshTokens,
  registerClient,
  requestEmailCode,
} from './oauthFlow.js';

async function listConnections(user) {
  return (await sendRequest(user, 'GET', '/assistant/connections')).json().connections;
}

afterEach(() => void vi.useRealTimers());

describe('registration', () => {
  it.each([
    'http://assistant.example/callback',
    'javascript:alert(1)',
    'https://claude.example@assistant.example/callback',
    'https://assistant.example/callback#fragment',
    'not a URL',
  ])('refuses the redirect URI %s', async redirectUri => {
    const response = await postRegistration({ redirect_uris: [redirectUri] });

    expect(response.json().error).toBe('invalid_redirect_uri');
  });

  it('registers a client that asks for a secret as a public client', async () => {
    const response = await postRegistration({ token_endpoint_auth_method: 'client_secret_post' });

    expect(response.json().token_endpoint_auth_method).toBe('none');
  });

  it('refuses the 61st registration from one IPv6 subnet', async () => {
    const requestOptions = { remoteAddress: '2001:db8:ffff::1' };
    await Promise.all(Array.from({ length: 60 }, () => postRegistration({}, requestOptions)));

    const response = await postRegistration({}, { remoteAddress: '2001:db8:ffff::2' });

    expect(response.statusCode).toBe(429);
  });
});

describe('the consent page', () => {
  it('names the client, its redirect host and what it may do', async () => {
    const { body } = await app.inject(buildAuthorizationUrl(await registerClient()));

    expect(body).toContain('Connect Trip Bot to Bitepin');
    expect(body).toContain('<strong>assistant.example</strong>');
    expect(body).toContain('Create and change trips');
  });

  it("escapes the client's name", async () => {
    const clientId = await registerClient({ client_name: '<b>Trip Bot</b>' });

    const { body } = await app.inject(buildAuthorizationUrl(clientId));

    expect(body).not.toContain('<b>');
  });

  it("follows the browser's language", async () => {
    const url = buildAuthorizationUrl(await registerClient());

    const { body } = await app.inject({ url, headers: { 'accept-language': 'es-MX,en;q=0.5' } });

    expect(body).toContain('Conecta Trip Bot con Bitepin');
  });

  it.each([
    ['an unregistered redirect URI', { redirect_uri: 'https://other.example/callback' }],
    ['an unknown client', { client_id: 'https://assistant.example/client.json' }],
    ['a missing PKCE challenge', { code_challenge: '' }],
    ['the plain PKCE method', { code_challenge_method: 'plain' }],
    ['another resource', { resource: 'https://other.example/mcp' }],
  ])('refuses %s without redirecting', async (_, overrides) => {
    const response = await app.inject(buildAuthorizationUrl(await registerClient(), overrides));

    expect(response.statusCode).toBe(400);
    expect(response.body).toContain(Object.keys(overrides)[0]);
  });

  it('refuses an unregistered redirect URI even with a valid emailed code', async () => {
    const { email } = await createUser();
    const clientId = await registerClient();
    const code = await requestEmailCode(buildAuthorizationUrl(clientId), email);
    const url = buildAuthorizationUrl(clientId, { redirect_uri: 'https://other.example/callback' });

    const response = await postForm(url, { action: 'allow', email, code });

    expect(response.statusCode).toBe(400);
  });

  it('redirects with a code, the state and the issuer', async () => {
    const { email } = await createUser();

    const redirectUrl = await giveConsent(
      buildAuthorizationUrl(await registerClient()),
      ` ${email.toUpperCase()} `,
    );

    expect(Object.fromEntries(redirectUrl.searchParams)).toEqual({
      code: expect.any(String),
      state: 'state-1',
      iss: 'http://localhost:3000',
    });
  });

  it('accepts any port of a registered loopback URI', async () => {
    const clientId = await registerClient({ redirect_uris: ['http://127.0.0.1/callback'] });
    const url = buildAuthorizationUrl(clientId, {
      redirect_uri: 'http://127.0.0.1:50123/callback',
    });

    const redirectUrl = await giveConsent(url, (await createUser()).email);

    expect(redirectUrl.port).toBe('50123');
  });

  it('redirects with access_denied on Cancel', async () => {
    const response = await postForm(buildAuthorizationUrl(await registerClient()), {
      action: 'deny',
    });

    expect(new URL(response.headers.location).searchParams.get('error')).toBe('access_denied');
  });

  it('shows an error for a wrong emailed code', async () => {
    const { email } = await createUser();
    const url = buildAuthorizationUrl(await registerClient());
    const code = await requestEmailCode(url, email);

    const response = await postForm(url, {
      action: 'allow',
      email,
      code: code === '000000' ? '111111' : '000000',
    });

    expect(response.body).toContain('Check the email and try again.');
  });

  it('keeps an invalid email address in its field', async () => {
    const url = buildAuthorizationUrl(await registerClient());

    const response = await postForm(url, { action: 'send_code', email: 'ana@example' });

    expect(response.body).toContain('value="ana@example"');
  });

  it('shows an error when sending the email fails', async () => {
    const url = buildAuthorizationUrl(await registerClient());
    vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

    const response = await postForm(url, { action: 'send_code', email: 'ana@example.com' });

    expect(response.body).toContain('send the email. Try again in a moment.');
  });
});

describe('an authorization code', () => {
  it.each([
    ['a wrong PKCE verifier', { code_verifier: 'w'.repeat(43) }, 'invalid_grant'],
    ['no PKCE verifier', { code_verifier: '' }, 'invalid_grant'],
    ['another redirect URI', { redirect_uri: 'https://other.example/callback' }, 'invalid_request'],
    ['another resource', { resource: 'https://other.example/mcp' }, 'invalid_target'],
    ['an unknown client', { client_id: 'unknown' }, 'invalid_client'],
  ])('is refused with %s', async (_, overrides, expectedError) => {
    const authorization = await authorizeClient(await createUser());

    const response = await exchangeCode(authorization, overrides);

    expect(response.json().error).toBe(expectedError);
  });

  it('is refused from another client', async () => {
    const { code } = await authorizeClient(await createUser());

    const response = await exchangeCode({ code, clientId: await registerClient() });

    expect(response.json().error).toBe('invalid_grant');
  });

  it('is refused when it is reused', async () => {
    const connection = await connectAssistant(await createUser());

    const response = await exchangeCode(connection);

    expect(response.json().error).toBe('invalid_grant');
  });

  it('revokes its tokens when it is reused', async () => {
    const connection = await connectAssistant(await createUser());

    await exchangeCode(connection);

    expect(await getMcpStatus(connection.accessToken)).toBe(401);
  });
});

describe('an access token', () => {
  it('works on another API process', async () => {
    const { accessToken } = await connectAssistant(await createUser());
    const otherApp = await buildApp(dependencies);
    onTestFinished(() => otherApp.close());

    expect(await getMcpStatus(accessToken, otherApp)).toBe(200);
  });

  it('expires after an hour', async () => {
    const { accessToken } = await connectAssistant(await createUser());

    vi.setSystemTime(addMinutes(new Date(), 61));

    expect(await getMcpStatus(accessToken)).toBe(401);
  });

  it.each(['/account', '/trips', '/sources', '/files/key', '/assistant/connections'])(
    'is refused by %s',
    async url => {
      const { accessToken } = await connectAssistant(await createUser());

      const response = await sendRequest({ token: accessToken }, 'GET', url);

      expect(response.statusCode).toBe(401);
    },
  );

  it('is the only token that the MCP endpoint accepts', async () => {
    const user = await createUser();
    const { refreshToken } = await connectAssistant(user);

    expect([await getMcpStatus(user.token), await getMcpStatus(refreshToken)]).toEqual([401, 401]);
  });

  it('is stored only as a hash, like the code and the refresh token', async () => {
    const { accessToken, refreshToken, code } = await connectAssistant(await createUser());

    const storedText = JSON.stringify(await db.select().from(assistantTokens));

    expect(storedText).not.toMatch(new RegExp([accessToken, refreshToken, code].join('|')));
  });
});

describe('a refresh token', () => {
  it('is exchanged for a working access token', async () => {
    const connection = await connectAssistant(await createUser());

    const response = await refreshTokens(connection);

    expect(await getMcpStatus(response.json().access_token)).toBe(200);
  });

  it('is exchanged once when two requests race', async () => {
    const connection = await connectAssistant(await createUser());

    const responses = await Promise.all([refreshTokens(connection), refreshTokens(connection)]);

    expect(responses.map(response => response.statusCode).toSorted()).toEqual([200, 400]);
  });

  it('revokes the connection when it is replayed later', async () => {
    const connection = await connectAssistant(await createUser());
    const newTokens = (await refreshTokens(connection)).json();
    vi.setSystemTime(addMinutes(new Date(), 2));

    await refreshTokens(connection);

    expect(await getMcpStatus(newTokens.access_token)).toBe(401);
  });
});

describe('a connection', () => {
  it('is listed with its client and its last use', async () => {
    const user = await createUser();
    await getMcpStatus((await connectAssistant(user)).accessToken);

    expect(await listConnections(user)).toMatchObject([
      { clientName: 'Trip Bot', redirectHost: 'assistant.example', lastUsedAt: expect.any(String) },
    ]);
  });

  it('is not listed before its code is exchanged', async () => {
    const user = await createUser();

    await authorizeClient(user);

    expect(await listConnections(user)).toEqual([]);
  });

  it('has its tokens revoked on Disconnect', async () => {
    const user = await createUser();
    const connection = await connectAssistant(user);
    const [{ id }] = await listConnections(user);

    await sendRequest(user, 'DELETE', `/assistant/connections/${id}`);

    expect(await getMcpStatus(connection.accessToken)).toBe(401);
    expect((await refreshTokens(connection)).json().error).toBe('invalid_grant');
  });

  it('cannot be disconnected by another user', async () => {
    const user = await createUser();
    await connectAssistant(user);
    const [{ id }] = await listConnections(user);

    const response = await sendRequest(
      await createUser(),
      'DELETE',
      `/assistant/connections/${id}`,
    );

    expect(response.statusCode).toBe(404);
    expect(await listConnections(user)).toHaveLength(1);
  });

  it('is revoked together with its refresh token', async () => {
    const { accessToken, refreshToken } = await connectAssistant(await createUser());

    await postForm('/oauth/revoke', { token: refreshToken });

    expect(await getMcpStatus(accessToken)).toBe(401);
  });

  it('is revoked when the account is deleted', async () => {
    const user = await createUser();
    const { accessToken } = await connectAssistant(user);

    await sendRequest(user, 'DELETE', '/account');

    expect(await getMcpStatus(accessToken)).toBe(401);
  });
});

describe('deleteExpiredAssistantRecords', () => {
  it('keeps a connection whose refresh token is valid', async () => {
    const connection = await connectAssistant(await createUser());
    vi.setSystemTime(addHours(new Date(), 2));

    await deleteExpiredAssistantRecords(db);

    expect((await refreshTokens(connection)).statusCode).toBe(200);
  });

  it('deletes a connection that was unused for 90 days', async () => {
    await connectAssistant(await createUser());
    vi.setSystemTime(addDays(new Date(), 91));

    await deleteExpiredAssistantRecords(db);

    expect(await db.$count(assistantConnections)).toBe(0);
  });

  it('deletes a client that no user approved within a week', async () => {
    const clientId = await registerClient();
    vi.setSystemTime(addDays(new Date(), 8));

    await deleteExpiredAssistantRecords(db);

    expect((await app.inject(buildAuthorizationUrl(clientId))).statusCode).toBe(400);
  });
});
