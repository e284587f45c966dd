import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { consumeIpRateLimit, consumeRateLimit } from '../../src/http/rateLimit.js';
import { advanceClock } from '../support/clock.js';
import { sentEmails } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import { createEmail, runConcurrently, sendPublicRequest } from './authRequests.js';

const ONE_PER_MINUTE = { name: 'one_per_minute', maxRequests: 1, windowSeconds: 60 };

function requestCode(email, ipAddress) {
  return sendPublicRequest('/auth/code/request', { email }, ipAddress);
}

it('sends 5 emails for 12 concurrent code requests to one address', async () => {
  const email = createEmail();

  await runConcurrently(12, () => requestCode(email));

  expect(sentEmails.filter(({ to }) => to === email)).toHaveLength(5);
});

it('answers 429 with retryAt to the 51st code request from one IP address', async () => {
  await runConcurrently(50, () => requestCode(createEmail(), '127.0.0.2'));

  const response = await requestCode(createEmail(), '127.0.0.2');

  expect(response.statusCode).toBe(429);
  expect(response.json()).toMatchObject({ code: 'rate_limited', retryAt: expect.any(String) });
});

it('starts a new count when the window has ended', async () => {
  const subject = randomUUID();
  await consumeRateLimit(db, ONE_PER_MINUTE, subject);

  advanceClock({ seconds: 60 });

  await expect(consumeRateLimit(db, ONE_PER_MINUTE, subject)).resolves.toBeUndefined();
  await expect(consumeRateLimit(db, ONE_PER_MINUTE, subject)).rejects.toThrow('one_per_minute');
});

it('counts the addresses of one IPv6 subnet together', async () => {
  await consumeIpRateLimit(db, ONE_PER_MINUTE, '2001:db8::1');

  await expect(consumeIpRateLimit(db, ONE_PER_MINUTE, '2001:db8::2')).rejects.toThrow(
    'one_per_minute',
  );
});
