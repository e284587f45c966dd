import { addDays, addHours } from 'date-fns';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { deleteExpiredAssistantRecords } from '../../src/assistant/cleanup.js';
import { assistantConnections } from '../../src/db/schema/assistant.js';
import { app, createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  authorizeClient,
  buildAuthorizationUrl,
  connectAssistant,
  getMcpStatus,
  postForm,
  refreshTokens,
  registerClient,
} from './oauthFlow.js';

async function listConnections(user) {
  return (await sendRequest(user, 'GET', '/assistant/connections')).json().connections;
}

afterEach(() => void vi.useRealTimers());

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
