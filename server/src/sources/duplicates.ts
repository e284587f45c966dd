import { subDays } from 'date-fns';
import { and, eq, gt, isNull, ne, sql, type SQL } from 'drizzle-orm';
import type { ShortLink, VideoLink } from '../clues/videoLinks.js';
import type { Queryable } from '../db/client.js';
import { sources, type SourceRow } from '../db/schema/sources.js';
import { users } from '../db/schema/users.js';

const DUPLICATE_WINDOW_DAYS = 30;

/** The SQL condition for the recent sources of the same video, or of the same unresolved link. */
export function buildDuplicateCondition(link: VideoLink | ShortLink): SQL | undefined {
  const isSameLink =
    link.videoId === null
      ? and(isNull(sources.videoId), eq(sources.url, link.url))
      : and(eq(sources.platform, link.platform), eq(sources.videoId, link.videoId));
  return and(isSameLink, gt(sources.createdAt, subDays(new Date(), DUPLICATE_WINDOW_DAYS)));
}

/**
 * Deletes a source and refunds its quota when its short link has resolved to the video of another
 * source. The caller holds the lock on the user's row.
 */
export async function deleteSourceIfDuplicate(
  tx: Queryable,
  { id, userId }: SourceRow,
  link: VideoLink,
): Promise<void> {
  const otherSourceCount = await tx.$count(
    sources,
    and(eq(sources.userId, userId), ne(sources.id, id), buildDuplicateCondition(link)),
  );
  if (otherSourceCount === 0) return;

  await tx.delete(sources).where(eq(sources.id, id));
  await tx
    .update(users)
    .set({ quotaUsed: sql`greatest(${users.quotaUsed} - 1, 0)` })
    .where(eq(users.id, userId));
}
