import type { Duration } from 'date-fns';
import { getUser } from '../account/users.js';
import type { Queryable } from '../db/client.js';
import type { UserRow } from '../db/schema/users.js';
import { ApiError } from '../http/errors.js';
import type { Plan, PlanId } from './schemas.js';

/** In the Paywall's order, with list prices. */
export const PLANS: Record<PlanId, Plan> = {
  yearly: { id: 'yearly', monthlyVideoLimit: 300, price: { amount: 39.99, currency: 'USD' } },
  monthly: { id: 'monthly', monthlyVideoLimit: 50, price: { amount: 6.99, currency: 'USD' } },
  weekly: { id: 'weekly', monthlyVideoLimit: 50, price: { amount: 2.99, currency: 'USD' } },
};

export const PERIOD_BY_PLAN_ID: Record<PlanId, Duration> = {
  yearly: { years: 1 },
  monthly: { months: 1 },
  weekly: { weeks: 1 },
};

export type PlanFields = Pick<UserRow, 'planTier' | 'planExpiresAt'>;

export function getActivePlan({ planTier, planExpiresAt }: PlanFields): Plan | null {
  if (planTier === 'none' || !planExpiresAt || planExpiresAt <= new Date()) return null;
  return PLANS[planTier];
}

export function hasActivePlan(user: PlanFields): boolean {
  return getActivePlan(user) !== null;
}

export async function requireActivePlan(db: Queryable, userId: string): Promise<void> {
  if (!hasActivePlan(await getUser(db, userId))) {
    throw new ApiError('plan_required', 'The request requires an active plan');
  }
}
