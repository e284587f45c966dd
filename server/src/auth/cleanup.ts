import { subHours } from 'date-fns';
import { lt } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { authChallenges, authTokens, rateLimits } from '../db/schema/auth.js';

const CHALLENGE_RETENTION_HOURS = 24;

export async function deleteExpiredAuthRecords(db: Queryable): Promise<void> {
  const now = new Date();
  await db.delete(authTokens).where(lt(authTokens.expiresAt, now));
  await db.delete(rateLimits).where(lt(rateLimits.resetsAt, now));
  await db
    .delete(authChallenges)
    .where(lt(authChallenges.updatedAt, subHours(now, CHALLENGE_RETENTION_HOURS)));
}
