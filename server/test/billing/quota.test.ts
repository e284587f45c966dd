import { afterEach, expect, it, vi } from 'vitest';
import { getQuota } from '../../src/billing/quota.js';

const USER = {
  planTier: 'monthly',
  planExpiresAt: new Date('2100-01-01'),
  timeZone: 'UTC',
  quotaMonth: '2027-03',
  quotaUsed: 50,
};

const MONTH_BOUNDARIES = [
  { timeZone: 'Pacific/Auckland', aprilStart: new Date('2027-03-31T11:00:00Z') },
  { timeZone: 'America/Los_Angeles', aprilStart: new Date('2027-04-01T07:00:00Z') },
];

afterEach(() => void vi.useRealTimers());

it.each([
  { planTier: 'yearly', expectedLimit: 300 },
  { planTier: 'monthly', expectedLimit: 50 },
  { planTier: 'weekly', expectedLimit: 50 },
  { planTier: 'none', expectedLimit: 0 },
])('allows $expectedLimit videos on plan tier $planTier', ({ planTier, expectedLimit }) => {
  expect(getQuota({ ...USER, planTier }).limit).toBe(expectedLimit);
});

it('allows no videos on an expired plan', () => {
  expect(getQuota({ ...USER, planExpiresAt: new Date('2020-01-01') }).limit).toBe(0);
});

it.each(MONTH_BOUNDARIES)(
  'keeps the count until midnight in $timeZone',
  ({ timeZone, aprilStart }) => {
    vi.setSystemTime(aprilStart.getTime() - 1);

    expect(getQuota({ ...USER, timeZone })).toMatchObject({ used: 50, resetsAt: aprilStart });
  },
);

it.each(MONTH_BOUNDARIES)(
  'resets the count at midnight in $timeZone',
  ({ timeZone, aprilStart }) => {
    vi.setSystemTime(aprilStart);

    expect(getQuota({ ...USER, timeZone })).toMatchObject({ month: '2027-04', used: 0 });
  },
);

it('keeps the month after a move to a time zone that is still in the previous one', () => {
  vi.setSystemTime('2027-03-31T12:00:00Z');

  const quota = getQuota({ ...USER, quotaMonth: '2027-04', timeZone: 'America/Los_Angeles' });

  expect(quota).toMatchObject({
    month: '2027-04',
    used: 50,
    resetsAt: new Date('2027-05-01T07:00:00Z'),
  });
});
