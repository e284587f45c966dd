import { eq } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { findUserByEmail } from '../../src/account/users.js';
import { authChallenges } from '../../src/db/schema/auth.js';
import { advanceClock } from '../support/clock.js';
import { createUser, dependencies, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  createEmail,
  getLastCode,
  getLastEmail,
  getWrongCode,
  receiveCode,
  runConcurrently,
  sendPublicRequest,
  submitCode,
} from './authRequests.js';

it('creates an account without a plan on the first verified code', async () => {
  const email = createEmail();

  const session = (await submitCode(email, await receiveCode(email))).json();

  const account = (await sendRequest(session, 'GET', '/account')).json();
  expect(account).toMatchObject({ email, planTier: 'none', hasActivePlan: false });
});

it('creates no account before the code is verified', async () => {
  const email = createEmail();

  await receiveCode(email);

  expect(await findUserByEmail(db, email)).toBeUndefined();
});

it('ignores case and surrounding spaces in the address', async () => {
  const user = await createUser();

  const response = await submitCode(` ${user.email.toUpperCase()} `, await receiveCode(user.email));

  expect(response.json().account.id).toBe(user.id);
});

it('accepts a code that is typed with spaces', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const response = await submitCode(email, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

  expect(response.statusCode).toBe(200);
});

it.each([
  '',
  'ana',
  'ana@example',
  'ana@example.com\r\nBcc: eve@example.com',
  `${'a'.repeat(300)}@example.com`,
])('rejects the malformed address %#', async email => {
  const response = await sendPublicRequest('/auth/code/request', { email });

  expect(response.json().code).toBe('validation_failed');
});

it('answers 401 for a wrong code', async () => {
  const email = createEmail();

  const response = await submitCode(email, getWrongCode(await receiveCode(email)));

  expect([response.statusCode, response.json().reason]).toEqual([401, 'mismatch']);
});

it("rejects another address's code", async () => {
  const code = await receiveCode(createEmail());

  expect((await submitCode(createEmail(), code)).statusCode).toBe(401);
});

it('accepts a code after 9 minutes', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  advanceClock({ minutes: 9 });

  expect((await submitCode(email, code)).statusCode).toBe(200);
});

it('rejects a code after 10 minutes', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  advanceClock({ minutes: 10, seconds: 1 });

  expect((await submitCode(email, code)).json()).toMatchObject({
    code: 'invalid_code',
    reason: 'expired',
  });
});

it('accepts a code once when it is submitted concurrently', async () => {
  const email = createEmail();
  const code = await receiveCode(email);

  const responses = await runConcurrently(4, () => submitCode(email, code));

  expect(responses.map(response => response.statusCode).toSorted()).toEqual([200, 401, 401, 401]);
});

it('invalidates a code when a new one is requested', async () => {
  const email = createEmail();
  const firstCode = await receiveCode(email);

  await receiveCode(email);

  expect((await submitCode(email, firstCode)).statusCode).toBe(401);
});

it('stores a code as an Argon2 hash', async () => {
  const email = createEmail();

  await receiveCode(email);

  const [challenge] = await db.select().from(authChallenges).where(eq(authChallenges.email, email));
  expect(challenge.codeHash).toMatch(/^\$argon2id\$/);
});

it.each([
  { language: 'en', expectedText: 'is your Bitepin code' },
  { language: 'es', expectedText: 'es tu código de Bitepin' },
])('writes the email in language $language', async ({ language, expectedText }) => {
  const email = createEmail();

  await sendPublicRequest('/auth/code/request', { email, language });

  expect(getLastEmail(email).subject).toBe(`${getLastCode(email)} ${expectedText}`);
});

it('puts the code in both parts of the email', async () => {
  const email = createEmail();

  const code = await receiveCode(email);

  expect(getLastEmail(email)).toMatchObject({
    text: expect.stringContaining(code),
    html: expect.stringContaining(code),
  });
});

it('answers 503 when the email cannot be sent', async () => {
  vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  const response = await sendPublicRequest('/auth/code/request', { email: createEmail() });

  expect([response.statusCode, response.json().code]).toEqual([503, 'email_unavailable']);
});

it('keeps the previous code valid when a resend fails', async () => {
  const email = createEmail();
  const code = await receiveCode(email);
  vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error('ECONNREFUSED'));

  await sendPublicRequest('/auth/code/request', { email });

  expect((await submitCode(email, code)).statusCode).toBe(200);
});

it("logs an SMTP refusal without the recipient's address", async () => {
  const email = createEmail();
  vi.spyOn(dependencies.mailer, 'sendEmail').mockRejectedValueOnce(new Error(`550 ${email}`));
  const logError = vi.spyOn(dependencies.logger, 'error');

  await sendPublicRequest('/auth/code/request', { email });

  expect(logError).toHaveBeenCalledWith('SMTP delivery failed: Error: 550 [recipient]');
});

it.each([
  { timeZone: 'Pacific/Auckland', expected: 'Pacific/Auckland' },
  { timeZone: undefined, expected: 'Europe/Madrid' },
  { timeZone: 'Mars/Olympus', expected: 'Europe/Madrid' },
])(
  'stores time zone $expected for a sign-in that sends $timeZone',
  async ({ timeZone, expected }) => {
    const { email } = await createUser({ timeZone: 'Europe/Madrid' });
    const code = await receiveCode(email);

    const response = await sendPublicRequest('/auth/code/verify', { email, code, timeZone });

    expect(response.json().account.timeZone).toBe(expected);
  },
);
