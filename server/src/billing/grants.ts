import { add, max } from 'date-fns';
import { findUserByEmail, runWithUserLock } from '../account/users.js';
import { emailSchema } from '../auth/schemas.js';
import type { Queryable } from '../db/client.js';
import { unlockGuide } from '../guides/unlocks.js';
import { setPlan } from './entitlements.js';
import { PERIOD_BY_PLAN_ID } from './plans.js';
import type { PlanId } from './schemas.js';

async function getUserIdByEmail(db: Queryable, emailText: string): Promise<string> {
  const email = emailSchema.safeParse(emailText).data;
  if (!email) throw new Error(`"${emailText}" is not an email address`);

  const user = await findUserByEmail(db, email);
  if (!user) throw new Error(`No account with email=${email}; the user has to sign in once first`);
  return user.id;
}

/** Returns the plan's expiry: `expiresAt`, or else one period after the user's current plan ends. */
export async function grantPlan(
  db: Queryable,
  email: string,
  planId: PlanId,
  expiresAt?: Date,
): Promise<Date> {
  const userId = await getUserIdByEmail(db, email);
  return runWithUserLock(db, userId, async (tx, user) => {
    const periodStart = max([new Date(), user.planExpiresAt ?? 0]);
    const planExpiresAt = expiresAt ?? add(periodStart, PERIOD_BY_PLAN_ID[planId]);
    await setPlan(tx, userId, { planTier: planId, planExpiresAt });
    return planExpiresAt;
  });
}

export async function grantGuide(db: Queryable, email: string, priceId: string): Promise<void> {
  await unlockGuide(db, await getUserIdByEmail(db, email), priceId);
}
