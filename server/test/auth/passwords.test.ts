import { expect, it } from 'vitest';
import { getUser } from '../../src/account/users.js';
import { startSession } from '../../src/auth/signIn.js';
import { issueToken } from '../../src/auth/tokens.js';
import { connectAssistant, getMcpStatus } from '../assistant/oauthFlow.js';
import { createUser, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  createUserWithPassword,
  getLastCode,
  getWrongCode,
  PASSWORD,
  runConcurrently,
  submitCode,
  submitPassword,
} from './authRequests.js';

const NEW_PASSWORD = 'jalapeño y limón';

async function receivePasswordCode(user) {
  await sendRequest(user, 'POST', '/account/password/code', {});
  return getLastCode(user.email);
}

function putPassword(user, code, password = NEW_PASSWORD) {
  return sendRequest(user, 'PUT', '/account/password', { code, password });
}

async function changePassword(user, password) {
  return putPassword(user, await receivePasswordCode(user), password);
}

it('replaces the previous password', async () => {
  const user = await createUserWithPassword();

  await changePassword(user);

  expect((await submitPassword(user.email, NEW_PASSWORD)).statusCode).toBe(200);
  expect((await submitPassword(user.email, PASSWORD)).statusCode).toBe(401);
});

it('stores a password as an Argon2 hash', async () => {
  const user = await createUser();

  await changePassword(user);

  expect((await getUser(db, user.id)).passwordHash).toMatch(/^\$argon2id\$/);
});

it('accepts a password in another Unicode normalization form', async () => {
  const user = await createUser();

  await changePassword(user, NEW_PASSWORD.normalize('NFC'));

  expect((await submitPassword(user.email, NEW_PASSWORD.normalize('NFD'))).statusCode).toBe(200);
});

it("revokes every token but the caller's", async () => {
  const user = await createUser();
  const otherDevice = { token: await issueToken(db, user.id) };

  await changePassword(user);

  expect((await sendRequest(user, 'GET', '/account')).statusCode).toBe(200);
  expect((await sendRequest(otherDevice, 'GET', '/account')).statusCode).toBe(401);
});

it('issues no token for a sign-in that was authenticated before a password change', async () => {
  const authenticatedUser = await createUserWithPassword();

  await changePassword(authenticatedUser);

  await expect(startSession(db, authenticatedUser)).rejects.toMatchObject({
    code: 'invalid_credentials',
  });
});

it('disconnects assistants', async () => {
  const user = await createUser();
  const { accessToken } = await connectAssistant(user);

  await changePassword(user);

  expect(await getMcpStatus(accessToken)).toBe(401);
});

it('keeps the password when the code is wrong', async () => {
  const user = await createUserWithPassword();

  await putPassword(user, getWrongCode(await receivePasswordCode(user)));

  expect((await submitPassword(user.email, PASSWORD)).statusCode).toBe(200);
});

it('rejects a password of 7 characters without consuming the code', async () => {
  const user = await createUser();
  const code = await receivePasswordCode(user);

  const response = await putPassword(user, code, '1234567');

  expect(response.statusCode).toBe(400);
  expect((await putPassword(user, code)).statusCode).toBe(200);
});

it('locks password changes after 5 wrong codes', async () => {
  const user = await createUser();
  const code = await receivePasswordCode(user);

  await runConcurrently(5, () => putPassword(user, getWrongCode(code)));

  expect((await putPassword(user, code)).statusCode).toBe(423);
});

it('changes the password during a sign-in lockout', async () => {
  const user = await createUser();
  await runConcurrently(5, () => submitPassword(user.email, 'wrong password'));

  const response = await changePassword(user);

  expect(response.json().hasPassword).toBe(true);
});

it('does not sign in with a password code', async () => {
  const user = await createUser();

  const response = await submitCode(user.email, await receivePasswordCode(user));

  expect(response.statusCode).toBe(401);
});
