import { eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { authChallenges, rateLimits } from '../db/schema/auth.js';
import { users } from '../db/schema/users.js';
import { enqueueUserFilePurge } from '../files/fileDeletion.js';
import { runWithUserLock } from './users.js';

/** Every user-owned table cascades from `users`, except the two that are keyed by address. */
export function deleteAccount(db: Queryable, userId: string): Promise<void> {
  return runWithUserLock(db, userId, async (tx, { email }) => {
    await tx.delete(users).where(eq(users.id, userId));
    await tx.delete(authChallenges).where(eq(authChallenges.email, email));
    await tx.delete(rateLimits).where(inArray(rateLimits.subject, [email, userId]));
    await enqueueUserFilePurge(tx, userId);
  });
}
