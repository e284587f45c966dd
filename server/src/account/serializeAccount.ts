import { hasActivePlan } from '../billing/plans.js';
import { getQuota } from '../billing/quota.js';
import type { UserRow } from '../db/schema/users.js';
import type { Account } from './schemas.js';

export function serializeAccount(user: UserRow): Account {
  const { used, limit, resetsAt } = getQuota(user);
  return {
    id: user.id,
    email: user.email,
    hasPassword: user.passwordHash !== null,
    timeZone: user.timeZone,
    planTier: user.planTier,
    planExpiresAt: user.planExpiresAt?.toISOString() ?? null,
    hasActivePlan: hasActivePlan(user),
    quota: { used, limit, resetsAt: resetsAt.toISOString() },
  };
}
