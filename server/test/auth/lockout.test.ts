import { addMinutes } from 'date-fns';
import { expect, it } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { createUser, sendRequest } from '../support/testApp.js';
import {
  createEmail,
  createUserWithPassword,
  getWrongCode,
  PASSWORD,
  receiveCode,
  runConcurrently,
  sendPublicRequest,
  submitCode,
  submitPassword,
} from './authRequests.js';

function submitWrongPasswords(email, count) {
  return runConcurrently(count, () => submitPassword(email, 'wrong password'));
}

it('signs in after 4 failures', async () => {
  const { email } = await createUserWithPassword();

  await submitWrongPasswords(email, 4);

  expect((await submitPassword(email, PASSWORD)).statusCode).toBe(200);
});

it('counts wrong codes and wrong passwords together', async () => {
  const { email } = await createUserWithPassword();
  const code = await receiveCode(email);

  await submitWrongPasswords(email, 3);
  await runConcurrently(2, () => submitCode(email, getWrongCode(code)));

  expect((await submitCode(email, code)).json().code).toBe('account_locked');
});

it('reports the end of the lockout on the fifth failure', async () => {
  const { email } = await createUserWithPassword();
  advanceClock({ seconds: 1 });
  await submitWrongPasswords(email, 4);

  const [response] = await submitWrongPasswords(email, 1);

  expect(response.json().retryAt).toBe(addMinutes(new Date(), 10).toISOString());
});

it('checks exactly 5 of 30 concurrent wrong passwords', async () => {
  const { email } = await createUserWithPassword();

  const responses = await submitWrongPasswords(email, 30);

  expect(responses.map(response => response.statusCode).toSorted()).toEqual([
    ...Array(5).fill(401),
    ...Array(25).fill(423),
  ]);
});

it.each([
  { minutes: 9, expectedStatus: 423 },
  { minutes: 10, expectedStatus: 200 },
])(
  'answers $expectedStatus to the correct password $minutes minutes into a lockout',
  async ({ minutes, expectedStatus }) => {
    const { email } = await createUserWithPassword();
    await submitWrongPasswords(email, 5);

    advanceClock({ minutes });

    expect((await submitPassword(email, PASSWORD)).statusCode).toBe(expectedStatus);
  },
);

it('resets the failure count on a sign-in', async () => {
  const { email } = await createUserWithPassword();
  await submitWrongPasswords(email, 4);

  await submitPassword(email, PASSWORD);

  await submitWrongPasswords(email, 4);
  expect((await submitPassword(email, PASSWORD)).statusCode).toBe(200);
});

it('keeps existing tokens valid during a lockout', async () => {
  const user = await createUserWithPassword();

  await submitWrongPasswords(user.email, 5);

  expect((await sendRequest(user, 'GET', '/account')).statusCode).toBe(200);
});

it('answers the same with a password, without one and without an account', async () => {
  const emails = [
    (await createUserWithPassword()).email,
    (await createUser()).email,
    createEmail(),
  ];
  advanceClock({ seconds: 1 });

  const [withPassword, ...others] = await Promise.all(emails.map(recordResponsesUntilLockout));

  expect(others).toEqual([withPassword, withPassword]);
});

async function recordResponsesUntilLockout(email) {
  const responses = [
    await submitCode(email, '123456'),
    await sendPublicRequest('/auth/code/request', { email }),
    await submitCode(email, getWrongCode(await receiveCode(email))),
  ];
  for (let attempt = 0; attempt < 4; attempt++) {
    responses.push(await submitPassword(email, 'wrong password'));
  }
  responses.push(await sendPublicRequest('/auth/code/request', { email }));
  return responses.map(({ statusCode, body }) => ({ statusCode, body }));
}
