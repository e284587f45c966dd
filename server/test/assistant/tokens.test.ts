import { addMinutes } from 'date-fns';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { buildApp } from '../../src/app.js';
import { assistantTokens } from '../../src/db/schema/assistant.js';
import { createUser, dependencies, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  authorizeClient,
  connectAssistant,
  exchangeCode,
  getMcpStatus,
  refreshTokens,
  registerClient,
} from './oauthFlow.js';

afterEach(() => void vi.useRealTimers());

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
