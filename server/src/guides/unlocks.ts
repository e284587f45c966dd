import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { guides, guideUnlocks } from '../db/schema/guides.js';
import { ApiError } from '../http/errors.js';

export async function listUnlockedGuideIds(db: Queryable, userId: string): Promise<string[]> {
  const unlocks = await db.select().from(guideUnlocks).where(eq(guideUnlocks.userId, userId));
  return unlocks.map(unlock => unlock.guideId);
}

export async function unlockGuide(db: Queryable, userId: string, priceId: string): Promise<void> {
  const [guide] = await db
    .select({ id: guides.id })
    .from(guides)
    .where(eq(guides.priceId, priceId));
  if (!guide) throw new ApiError('not_found', `No guide with priceId=${priceId}`);
  await db.insert(guideUnlocks).values({ userId, guideId: guide.id }).onConflictDoNothing();
}
