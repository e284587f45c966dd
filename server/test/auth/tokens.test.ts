import { expect, it } from 'vitest';
import { deleteExpiredAuthRecords } from '../../src/auth/cleanup.js';
import { issueToken } from '../../src/auth/tokens.js';
import { authChallenges, authTokens, rateLimits } from '../../src/db/schema/auth.js';
import { advanceClock } from '../support/clock.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { createEmail, receiveCode, submitCode } from './authRequests.js';

async function getAccountStatus(session) {
  return (await sendRequest(session, 'GET', '/account')).statusCode;
}

it('does not store a token in plain text', async () => {
  const { token } = await createUser();

  expect(JSON.stringify(await db.select().from(authTokens))).not.toContain(token);
});

it("revokes only the caller's token on logout", async () => {
  const user = await createUser();
  const otherDevice = { token: await issueToken(db, user.id) };

  await sendRequest(user, 'POST', '/auth/logout');

  expect([await getAccountStatus(user), await getAccountStatus(otherDevice)]).toEqual([401, 200]);
});

it('rejects a token that was unused for a year', async () => {
  const user = await createUser();

  advanceClock({ days: 366 });

  expect(await getAccountStatus(user)).toBe(401);
});

it('renews a token that is in use', async () => {
  const user = await createUser();
  advanceClock({ days: 300 });

  await getAccountStatus(user);

  advanceClock({ days: 300 });
  expect(await getAccountStatus(user)).toBe(200);
});

it('keeps valid tokens and codes in a cleanup', async () => {
  const user = await createUser();
  const code = await receiveCode(user.email);

  await deleteExpiredAuthRecords(db);

  expect(await getAccountStatus(user)).toBe(200);
  expect((await submitCode(user.email, code)).statusCode).toBe(200);
});

it('deletes expired tokens, challenges and rate limit windows in a cleanup', async () => {
  await createUser();
  await receiveCode(createEmail());
  advanceClock({ years: 5 });

  await deleteExpiredAuthRecords(db);

  const rowCounts = await Promise.all(
    [authTokens, authChallenges, rateLimits].map(table => db.$count(table)),
  );
  expect(rowCounts).toEqual([0, 0, 0]);
});
