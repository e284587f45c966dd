import { expect, it } from 'vitest';
import { EXPIRED_PLAN } from '../billing/billingFixtures.js';
import { createUser, sendRequest } from '../support/testApp.js';

it('returns the plan and the quota, and no credentials', async () => {
  const user = await createUser({ planTier: 'yearly', quotaUsed: 18, passwordHash: 'hash' });

  const response = await sendRequest(user, 'GET', '/account');

  expect(response.json()).toEqual({
    id: user.id,
    email: user.email,
    hasPassword: true,
    timeZone: 'UTC',
    planTier: 'yearly',
    planExpiresAt: user.planExpiresAt.toISOString(),
    hasActivePlan: true,
    quota: { used: 18, limit: 300, resetsAt: expect.stringContaining('-01T00:00:00.000Z') },
  });
});

it('reports an expired plan as inactive', async () => {
  const user = await createUser(EXPIRED_PLAN);

  const response = await sendRequest(user, 'GET', '/account');

  expect(response.json()).toMatchObject({ planTier: 'monthly', hasActivePlan: false });
});

it('updates the time zone and no other field', async () => {
  const user = await createUser({ quotaUsed: 50 });

  const response = await sendRequest(user, 'PATCH', '/account', {
    timeZone: 'America/Lima',
    planTier: 'yearly',
    quotaUsed: 0,
  });

  expect(response.json()).toMatchObject({
    timeZone: 'America/Lima',
    planTier: 'monthly',
    quota: { used: 50 },
  });
});

it.each(['', 'Mars/Olympus', 'UTC\0'])('rejects the time zone %j', async timeZone => {
  const response = await sendRequest(await createUser(), 'PATCH', '/account', { timeZone });

  expect(response.json().message).toContain('IANA time zone');
});
