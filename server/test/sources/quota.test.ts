import { randomUUID } from 'node:crypto';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { updateUser } from '../../src/account/users.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import { createUser, runPendingJobs, sendRequest } from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  analyzeSample,
  createUniqueLink,
  getQuotaUsed,
  getSource,
  listSources,
  runPeriodicJob,
  submitSample,
  submitScreenshot,
  submitUrl,
} from './sourceRequests.js';

await importSampleIndex(db);

afterEach(() => vi.useRealTimers());

it.each([
  ['weekly', 49, 200],
  ['weekly', 50, 429],
  ['monthly', 50, 429],
  ['yearly', 299, 200],
  ['yearly', 300, 429],
])(
  'answers a share on the %s plan at quotaUsed %i with %i',
  async (planTier, quotaUsed, expectedStatus) => {
    const response = await submitUrl(await createUser({ planTier, quotaUsed }), createUniqueLink());

    expect(response.statusCode).toBe(expectedStatus);
  },
);

it('keeps a link queued and uncounted when the monthly quota is exhausted', async () => {
  const user = await createUser({ quotaUsed: 50 });

  const source = await analyzeSample(user);

  expect(source).toMatchObject({ status: 'queued', errorCode: 'quota_exceeded' });
  expect(await getQuotaUsed(user)).toBe(50);
});

it('processes exactly 5 of 20 concurrent shares at quotaUsed 45', async () => {
  const user = await createUser({ quotaUsed: 45 });

  await Promise.all(Array.from({ length: 20 }, () => submitSample(user)));
  await runPendingJobs();

  const statuses = (await listSources(user)).map(source => source.status);
  expect(statuses).toEqual([...Array(15).fill('queued'), ...Array(5).fill('needs_review')]);
  expect(await getQuotaUsed(user)).toBe(50);
});

it('does not count a retry', async () => {
  const user = await createUser({ quotaUsed: 49 });
  const { id } = await analyzeSample(user, 'removed');

  const response = await sendRequest(user, 'POST', `/sources/${id}/retry`);

  expect([response.statusCode, await getQuotaUsed(user)]).toEqual([200, 50]);
});

it('starts a blocked link on an upgrade', async () => {
  const user = await createUser({ quotaUsed: 50 });
  const id = await submitSample(user);

  await sendRequest(user, 'POST', '/billing/receipts', { receipt: `fake:yearly:${randomUUID()}` });
  await runPendingJobs();

  expect((await getSource(user, id)).status).toBe('needs_review');
});

it('gives the last unit of quota to an older blocked link, not to a new share', async () => {
  const user = await createUser({ quotaUsed: 50 });
  const olderId = await submitSample(user);
  await updateUser(db, user.id, { quotaUsed: 49 });

  const newerSource = await analyzeSample(user);

  expect([(await getSource(user, olderId)).status, newerSource.status]).toEqual([
    'needs_review',
    'queued',
  ]);
});

it('leaves a blocked link queued at the reset when the plan has expired', async () => {
  const user = await createUser({ quotaUsed: 50 });
  const id = await submitSample(user);
  await updateUser(db, user.id, { quotaMonth: '2020-01', planExpiresAt: new Date('2020-01-31') });

  await runPeriodicJob('admit_queued_sources');

  expect((await getSource(user, id)).status).toBe('queued');
});

it('does not count a blocked link that was deleted before the reset', async () => {
  const user = await createUser({ quotaUsed: 50 });
  await sendRequest(user, 'DELETE', `/sources/${await submitSample(user)}`);
  await updateUser(db, user.id, { quotaMonth: '2020-01' });

  await runPeriodicJob('admit_queued_sources');

  expect(await getQuotaUsed(user)).toBe(0);
});

describe.each([
  ['Pacific/Auckland', new Date('2031-01-31T11:00:00Z')],
  ['America/Los_Angeles', new Date('2031-02-01T08:00:00Z')],
])('the month boundary in %s', (timeZone, localMidnight) => {
  async function submitBlockedLinkBeforeMidnight() {
    vi.setSystemTime(localMidnight.getTime() - 1);
    const user = await createUser({ timeZone, quotaMonth: '2031-01', quotaUsed: 50 });
    return { user, id: await submitSample(user) };
  }

  it('keeps a link blocked 1 ms before local midnight', async () => {
    const { user, id } = await submitBlockedLinkBeforeMidnight();

    await runPeriodicJob('admit_queued_sources');

    expect((await getSource(user, id)).errorCode).toBe('quota_exceeded');
  });

  it('starts it at local midnight and counts it in the new month', async () => {
    const { user, id } = await submitBlockedLinkBeforeMidnight();
    vi.setSystemTime(localMidnight);

    await runPeriodicJob('admit_queued_sources');

    expect([(await getSource(user, id)).status, await getQuotaUsed(user)]).toEqual([
      'needs_review',
      1,
    ]);
  });
});

it('accepts a screenshot at the limit without counting it', async () => {
  const user = await createUser({ quotaUsed: 50 });

  const id = await submitScreenshot(user);

  expect([(await getSource(user, id)).errorCode, await getQuotaUsed(user)]).toEqual([null, 50]);
});
