import { randomUUID } from 'node:crypto';
import { expect, it, vi } from 'vitest';
import { refusingPurchaseVerifier } from '../../src/billing/purchaseVerifier.js';
import { submitSample } from '../sources/sourceRequests.js';
import { advanceClock } from '../support/clock.js';
import { createUser, dependencies, sendRequest } from '../support/testApp.js';
import { createReceipt, NO_PLAN, sendReceipt } from './billingFixtures.js';

async function getAccount(user) {
  return (await sendRequest(user, 'GET', '/account')).json();
}

function replaceNextVerification(verifyReceipt) {
  vi.spyOn(dependencies.purchaseVerifier, 'verifyReceipt').mockImplementationOnce(verifyReceipt);
}

it('lists the plans with their monthly limits', async () => {
  const response = await sendRequest(await createUser(NO_PLAN), 'GET', '/billing/plans');

  expect(response.json().plans).toMatchObject([
    { id: 'yearly', monthlyVideoLimit: 300 },
    { id: 'monthly', monthlyVideoLimit: 50 },
    { id: 'weekly', monthlyVideoLimit: 50 },
  ]);
});

it('records the plan of a verified receipt', async () => {
  const user = await createUser(NO_PLAN);

  await sendReceipt(user, createReceipt('yearly'));

  expect(await getAccount(user)).toMatchObject({ planTier: 'yearly', hasActivePlan: true });
});

it("refuses the fake's receipt with the production verifier", async () => {
  const user = await createUser(NO_PLAN);
  replaceNextVerification(refusingPurchaseVerifier.verifyReceipt);

  const response = await sendReceipt(user, createReceipt('yearly'));

  expect(response.json().code).toBe('purchase_refused');
  expect((await getAccount(user)).hasActivePlan).toBe(false);
});

it('answers 500, not a refusal, when the verifier fails', async () => {
  replaceNextVerification(() => Promise.reject(new Error('ECONNRESET')));

  const response = await sendReceipt(await createUser(NO_PLAN), createReceipt('yearly'));

  expect(response.statusCode).toBe(500);
});

it('does not extend a plan when its receipt is sent again', async () => {
  const user = await createUser(NO_PLAN);
  const receipt = createReceipt('weekly');
  await sendReceipt(user, receipt);
  advanceClock({ days: 8 });

  const response = await sendReceipt(user, receipt);

  expect([response.statusCode, response.json().planId]).toEqual([200, null]);
});

it('grants a receipt to one of two users who send it concurrently', async () => {
  const users = [await createUser(NO_PLAN), await createUser(NO_PLAN)];
  const receipt = createReceipt('yearly');

  const responses = await Promise.all(users.map(user => sendReceipt(user, receipt)));

  expect(responses.map(response => response.statusCode).toSorted()).toEqual([200, 422]);
});

it('keeps a paid yearly plan when a receipt for a week arrives', async () => {
  const user = await createUser({ planTier: 'yearly' });

  await sendReceipt(user, createReceipt('weekly'));

  expect(await getAccount(user)).toMatchObject({
    planTier: 'yearly',
    planExpiresAt: user.planExpiresAt.toISOString(),
  });
});

it('keeps the current plan when an expired purchase is restored', async () => {
  const user = await createUser({ planTier: 'monthly' });
  replaceNextVerification(async () => ({
    kind: 'plan',
    transactionId: randomUUID(),
    planId: 'yearly',
    expiresAt: new Date('2020-01-01'),
  }));

  const response = await sendReceipt(user, 'receipt');

  expect(response.json().planId).toBe('monthly');
});

it('admits a quota-blocked link on an upgrade', async () => {
  const user = await createUser({ quotaUsed: 50 });
  await submitSample(user);

  await sendReceipt(user, createReceipt('yearly'));

  expect((await getAccount(user)).quota).toMatchObject({ used: 51, limit: 300 });
});
