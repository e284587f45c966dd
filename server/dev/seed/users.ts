import { hash } from '@node-rs/argon2';
import { addYears } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { getUser } from '../../src/account/users.js';
import { getCurrentMonth } from '../../src/billing/quota.js';
import { users, type UserRow } from '../../src/db/schema/users.js';
import type { WorkerDependencies } from '../../src/dependencies.js';
import { seedPlaces } from './places.js';
import { seedSources } from './sources.js';
import { seedTrips } from './trips.js';

export const DEV_PASSWORD = 'bitepin-dev-password';
export const USER_STATE_NAMES = ['demo', 'monthly', 'limit', 'new'] as const;

type UserStateName = (typeof USER_STATE_NAMES)[number];

type UserState = Pick<UserRow, 'planTier' | 'quotaUsed'> & { description: string };

const USER_STATES: Record<UserStateName, UserState> = {
  demo: {
    planTier: 'yearly',
    quotaUsed: 18,
    description: 'Yearly plan, with places, lists, sources and trips',
  },
  monthly: { planTier: 'monthly', quotaUsed: 0, description: 'Monthly plan, empty' },
  limit: { planTier: 'monthly', quotaUsed: 50, description: 'Monthly plan, at its limit' },
  new: { planTier: 'none', quotaUsed: 0, description: 'No plan' },
};

export const TEST_LOGINS = USER_STATE_NAMES.map(state => ({
  state,
  email: `${state}@bitepin.test`,
  description: USER_STATES[state].description,
}));

export function getPlanAndQuota(
  state: UserStateName,
): Pick<UserRow, 'planTier' | 'planExpiresAt' | 'quotaMonth' | 'quotaUsed'> {
  const { planTier, quotaUsed } = USER_STATES[state];
  const planExpiresAt = planTier === 'none' ? null : addYears(new Date(), 1);
  return { planTier, planExpiresAt, quotaMonth: getCurrentMonth('UTC'), quotaUsed };
}

/** Creates a user in `state` with a random address and the password `DEV_PASSWORD`. */
export async function createDevUser(
  dependencies: WorkerDependencies,
  state: UserStateName,
): Promise<UserRow> {
  const { db } = dependencies;
  const id = randomUUID();
  await db.insert(users).values({
    id,
    email: `${state}-${id.slice(0, 8)}@bitepin.test`,
    passwordHash: await hash(DEV_PASSWORD),
    ...getPlanAndQuota(state),
  });
  if (state === 'demo') {
    await seedPlaces(db, id);
    await seedSources(dependencies, id);
    await seedTrips(dependencies, id);
  }
  return getUser(db, id);
}
