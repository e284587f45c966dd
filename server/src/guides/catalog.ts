import { desc, eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { guidePlaces, guides } from '../db/schema/guides.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import type { Guide, GuidePlace } from './schemas.js';
import { listUnlockedGuideIds } from './unlocks.js';

/** Returns every guide, newest first, without its places. */
export async function listGuides(db: Queryable, userId: string): Promise<Guide[]> {
  const unlockedGuideIds = await listUnlockedGuideIds(db, userId);
  const rows = await db.select().from(guides).orderBy(desc(guides.publishedAt));
  return rows.map(row => ({
    ...row,
    price: { amount: row.priceAmount, currency: row.priceCurrency },
    isUnlocked: unlockedGuideIds.includes(row.id),
  }));
}

/** The only reader of a guide's places. Throws `guide_locked` unless `userId` has unlocked it. */
export async function listGuidePlaces(
  db: Queryable,
  userId: string,
  guideId: string,
): Promise<GuidePlace[]> {
  const [guide] = await db.select({ id: guides.id }).from(guides).where(eq(guides.id, guideId));
  if (!guide) throw createNotFoundError('guide', guideId);

  const unlockedGuideIds = await listUnlockedGuideIds(db, userId);
  if (!unlockedGuideIds.includes(guide.id)) {
    throw new ApiError('guide_locked', `The guide with id=${guideId} is not unlocked`);
  }
  return db
    .select()
    .from(guidePlaces)
    .where(eq(guidePlaces.guideId, guideId))
    .orderBy(guidePlaces.position);
}
