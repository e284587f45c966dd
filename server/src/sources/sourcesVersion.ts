import { eq, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { users } from '../db/schema/users.js';

/**
 * Invalidates the ETag of `GET /sources` and locks the user's row. A transaction that changes
 * what a Source shows calls it before its first write, which also gives all of them one lock order.
 */
export async function incrementSourcesVersion(tx: Queryable, userId: string): Promise<void> {
  await tx
    .update(users)
    .set({ sourcesVersion: sql`${users.sourcesVersion} + 1` })
    .where(eq(users.id, userId));
}
