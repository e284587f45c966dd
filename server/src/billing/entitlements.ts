import { isPast, max } from 'date-fns';
import { eq } from 'drizzle-orm';
import { getUser, runWithUserLock, updateUser } from '../account/users.js';
import type { Queryable } from '../db/client.js';
import { purchases } from '../db/schema/billing.js';
import type { UserRow } from '../db/schema/users.js';
import { listUnlockedGuideIds, unlockGuide } from '../guides/unlocks.js';
import { ApiError } from '../http/errors.js';
import { admitQueuedSources } from '../sources/admission.js';
import { getActivePlan, PLANS, type PlanFields } from './plans.js';
import type { VerifiedPurchase } from './purchaseVerifier.js';
import type { Entitlements } from './schemas.js';

export async function getEntitlements(db: Queryable, userId: string): Promise<Entitlements> {
  return {
    planId: getActivePlan(await getUser(db, userId))?.id ?? null,
    unlockedGuideIds: await listUnlockedGuideIds(db, userId),
  };
}

/** Replaces the user's plan and starts the links that the previous limit blocked. */
export async function setPlan(tx: Queryable, userId: string, plan: PlanFields): Promise<void> {
  await updateUser(tx, userId, plan);
  await admitQueuedSources(tx, userId);
}

/** Returns false when `userId` has already redeemed `transactionId`; throws when another user has. */
async function claimTransaction(
  tx: Queryable,
  userId: string,
  transactionId: string,
): Promise<boolean> {
  const { rowCount } = await tx
    .insert(purchases)
    .values({ transactionId, userId })
    .onConflictDoNothing();
  if (rowCount) return true;

  const [purchase] = await tx
    .select()
    .from(purchases)
    .where(eq(purchases.transactionId, transactionId));
  if (purchase?.userId === userId) return false;
  throw new ApiError('purchase_refused', 'Another account has redeemed the receipt', {
    reason: 'already_redeemed',
  });
}

async function grantPurchase(
  tx: Queryable,
  user: UserRow,
  purchase: VerifiedPurchase,
): Promise<void> {
  if (purchase.kind === 'guide') return unlockGuide(tx, user.id, purchase.priceId);
  if (isPast(purchase.expiresAt)) return;

  // A purchase never shortens the period that is already paid for, and one that ends within that
  // period never lowers its limit.
  const planExpiresAt = max([purchase.expiresAt, user.planExpiresAt ?? 0]);
  const paidLimit = getActivePlan(user)?.monthlyVideoLimit ?? 0;
  const isDowngrade = PLANS[purchase.planId].monthlyVideoLimit < paidLimit;
  if (isDowngrade && planExpiresAt > purchase.expiresAt) return;

  await setPlan(tx, user.id, { planTier: purchase.planId, planExpiresAt });
}

/** Grants `purchase` once. Repeating it for the same user changes nothing. */
export function redeemPurchase(
  db: Queryable,
  userId: string,
  purchase: VerifiedPurchase,
): Promise<void> {
  return runWithUserLock(db, userId, async (tx, user) => {
    if (await claimTransaction(tx, userId, purchase.transactionId)) {
      await grantPurchase(tx, user, purchase);
    }
  });
}
