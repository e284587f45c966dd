import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import { lockUser } from '../account/users.js';
import { requireActivePlan } from '../billing/plans.js';
import { MediaError } from '../clues/mediaError.js';
import type { VideoFetcher } from '../clues/videoFetcher.js';
import { parseVideoLink, type ShortLink, type VideoLink } from '../clues/videoLinks.js';
import type { Queryable } from '../db/client.js';
import { sources } from '../db/schema/sources.js';
import type { AppDependencies } from '../dependencies.js';
import { getFile } from '../files/files.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { admitQueuedSources } from './admission.js';
import { buildDuplicateCondition } from './duplicates.js';
import { startSourceJob } from './jobs/sourceQueue.js';
import { findSourceRow, getSource, UNFINISHED_STATUSES } from './readSources.js';
import type { NewSource, Source } from './schemas.js';
import { incrementSourcesVersion } from './sourcesVersion.js';

/** Bounds the first page of `GET /sources`, which holds every unfinished source. */
const MAX_UNFINISHED_SOURCE_COUNT = 1_000;

interface SourceDraft {
  values: Omit<typeof sources.$inferInsert, 'id' | 'userId'>;
  duplicateCondition: SQL | undefined;
}

async function resolveLink(
  videoFetcher: VideoFetcher,
  link: VideoLink | ShortLink,
): Promise<VideoLink | ShortLink> {
  if (link.videoId !== null) return link;

  try {
    return await videoFetcher.resolveShortLink(link);
  } catch (error) {
    if (!(error instanceof MediaError)) throw error;
    if (error.code === 'unsupported_link') throw new ApiError('unsupported_link', error.message);
    // The share is kept: the caption job resolves the link again and reports the cause.
    return link;
  }
}

async function createLinkDraft(videoFetcher: VideoFetcher, text: string): Promise<SourceDraft> {
  const sharedLink = parseVideoLink(text);
  if (!sharedLink) {
    throw new ApiError(
      'unsupported_link',
      'url has no link to a TikTok, Instagram or YouTube post',
    );
  }
  const link = await resolveLink(videoFetcher, sharedLink);
  return {
    // A link is quota-blocked until admitQueuedSources counts it.
    values: { kind: 'video_link', errorCode: 'quota_exceeded', ...link },
    duplicateCondition: or(buildDuplicateCondition(sharedLink), buildDuplicateCondition(link)),
  };
}

async function createScreenshotDraft(
  db: Queryable,
  userId: string,
  imageKey: string,
): Promise<SourceDraft> {
  const { mime } = await getFile(db, userId, imageKey);
  if (!mime.startsWith('image/')) {
    throw new ApiError(
      'unsupported_file_type',
      `imageKey names a file of type ${mime}; expected an image`,
    );
  }
  return {
    values: { kind: 'screenshot', imageKey },
    duplicateCondition: eq(sources.imageKey, imageKey),
  };
}

async function requireInboxSpace(tx: Queryable, userId: string): Promise<void> {
  const unfinishedCount = await tx.$count(
    sources,
    and(eq(sources.userId, userId), inArray(sources.status, UNFINISHED_STATUSES)),
  );
  if (unfinishedCount >= MAX_UNFINISHED_SOURCE_COUNT) {
    throw new ApiError(
      'limit_exceeded',
      `An account holds at most ${MAX_UNFINISHED_SOURCE_COUNT} sources that are queued or await review`,
      { reason: 'inbox_full' },
    );
  }
}

/** Returns the id of the inserted source, or of the source that `draft` duplicates. */
async function insertSource(
  tx: Queryable,
  userId: string,
  id: string,
  draft: SourceDraft,
): Promise<string> {
  await lockUser(tx, userId);
  const [duplicate] = await tx
    .select({ id: sources.id })
    .from(sources)
    .where(and(eq(sources.userId, userId), draft.duplicateCondition));
  if (duplicate) return duplicate.id;

  await requireInboxSpace(tx, userId);
  await incrementSourcesVersion(tx, userId);
  const { rowCount } = await tx
    .insert(sources)
    .values({ ...draft.values, id, userId, createdAt: new Date() })
    .onConflictDoNothing();
  if (rowCount === 0) throw createNotFoundError('source', id);

  if (draft.values.kind === 'screenshot') await startSourceJob(tx, id, 'analyze_screenshot');
  else await admitQueuedSources(tx, userId);
  return id;
}

/** Adds a source and starts its analysis. A repeated id or a duplicate returns the existing one. */
export async function createSource(
  { db, videoFetcher }: Pick<AppDependencies, 'db' | 'videoFetcher'>,
  userId: string,
  { id, url = '', imageKey }: NewSource,
): Promise<Source> {
  if (await findSourceRow(db, userId, id)) return getSource(db, userId, id);

  await requireActivePlan(db, userId);
  const draft = imageKey
    ? await createScreenshotDraft(db, userId, imageKey)
    : await createLinkDraft(videoFetcher, url);
  return db.transaction(async tx =>
    getSource(tx, userId, await insertSource(tx, userId, id, draft)),
  );
}
