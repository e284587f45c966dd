import { and, asc, eq, gt, inArray } from 'drizzle-orm';
import { lockUser, updateUser } from '../account/users.js';
import { getQuota } from '../billing/quota.js';
import type { Queryable } from '../db/client.js';
import { sources } from '../db/schema/sources.js';
import { users } from '../db/schema/users.js';
import { startSourceJob } from './jobs/sourceQueue.js';
import { incrementSourcesVersion } from './sourcesVersion.js';

const isQuotaBlocked = eq(sources.errorCode, 'quota_exceeded');

/** Counts and starts the user's quota-blocked links, oldest first, as far as the plan allows. */
export async function admitQueuedSources(tx: Queryable, userId: string): Promise<void> {
  const quota = getQuota(await lockUser(tx, userId));
  if (quota.used >= quota.limit) return;

  const admittedSources = await tx
    .select({ id: sources.id })
    .from(sources)
    .where(and(eq(sources.userId, userId), isQuotaBlocked))
    .orderBy(asc(sources.sequenceNumber))
    .limit(quota.limit - quota.used);
  if (admittedSources.length === 0) return;

  await incrementSourcesVersion(tx, userId);
  await updateUser(tx, userId, {
    quotaMonth: quota.month,
    quotaUsed: quota.used + admittedSources.length,
  });
  for (const { id } of admittedSources) {
    await startSourceJob(tx, id, 'analyze_caption', { countedInQuota: true });
  }
}

/** Starts the quota-blocked links of every user whose month has reset. */
export async function admitSourcesOfAllUsers(db: Queryable): Promise<void> {
  const blockedUserIds = db.select({ userId: sources.userId }).from(sources).where(isQuotaBlocked);
  const blockedUsers = await db
    .select()
    .from(users)
    .where(and(inArray(users.id, blockedUserIds), gt(users.planExpiresAt, new Date())));

  for (const user of blockedUsers) {
    const { used, limit } = getQuota(user);
    if (used < limit) await db.transaction(tx => admitQueuedSources(tx, user.id));
  }
}
