import { and, desc, eq, inArray, lt, notInArray, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { placeSources } from '../db/schema/places.js';
import { sources, type SourceRow } from '../db/schema/sources.js';
import { createNotFoundError } from '../http/errors.js';
import type { Mention } from '../matching/matchResult.js';
import { EMPTY_CLUES } from './analysis/analysis.js';
import type { Source, SourcePage } from './schemas.js';
import { getSourceTitle } from './sourceTitle.js';

export const MAX_RETRY_COUNT = 2;

/** The statuses in which a source waits for the server or for the user. */
export const UNFINISHED_STATUSES: SourceRow['status'][] = [
  'queued',
  'processing',
  'needs_review',
  'needs_correction',
];

const FINISHED_PAGE_SIZE = 50;

function findSoleVenueName([mention, ...otherMentions]: Mention[]): string | undefined {
  return mention?.isConfident && otherMentions.length === 0
    ? mention.candidates[0]?.name
    : undefined;
}

function serializeSource({ source, placeIds }: { source: SourceRow; placeIds: string[] }): Source {
  // While a job runs, `match` is the caption's interim result, which is not published.
  const match = source.jobName ? null : source.match;
  const mentions = match?.mentions ?? [];
  return {
    id: source.id,
    kind: source.kind,
    url: source.url,
    platform: source.platform,
    status: source.status,
    step: source.step,
    errorCode: source.errorCode,
    canRetry: source.status === 'failed' && source.retryCount < MAX_RETRY_COUNT,
    countedInQuota: source.countedInQuota,
    title: findSoleVenueName(mentions) ?? getSourceTitle(source.clues),
    thumbnailKey: source.thumbnailKey ?? source.imageKey,
    imageKeys: source.imageKey ? [source.imageKey] : [],
    clues: source.clues ?? EMPTY_CLUES,
    mentions,
    matchedTexts: match?.matchedTexts ?? [],
    suggestedName: match?.suggestedName ?? null,
    area: match?.area ?? null,
    placeIds,
    createdAt: source.createdAt.toISOString(),
  };
}

function selectSourcesWithPlaceIds(db: Queryable) {
  const placeIds = db
    .select({ placeId: placeSources.placeId })
    .from(placeSources)
    .where(eq(placeSources.sourceId, sources.id));
  return db.select({ source: sources, placeIds: sql<string[]>`ARRAY${placeIds}` }).from(sources);
}

export async function findSourceRow(
  db: Queryable,
  userId: string,
  id: string,
): Promise<SourceRow | undefined> {
  const [source] = await db
    .select()
    .from(sources)
    .where(and(eq(sources.userId, userId), eq(sources.id, id)));
  return source;
}

export async function getSource(db: Queryable, userId: string, id: string): Promise<Source> {
  const [row] = await selectSourcesWithPlaceIds(db).where(
    and(eq(sources.userId, userId), eq(sources.id, id)),
  );
  if (!row) throw createNotFoundError('source', id);
  return serializeSource(row);
}

/**
 * Returns one page of finished sources, newest first. The first page also holds every unfinished
 * source, read in the same statement so that a source that finishes meanwhile appears once.
 */
export async function listSources(
  db: Queryable,
  userId: string,
  cursor?: string,
): Promise<SourcePage> {
  const isOwned = eq(sources.userId, userId);
  const unfinishedIds = db
    .select({ id: sources.id })
    .from(sources)
    .where(and(isOwned, inArray(sources.status, UNFINISHED_STATUSES)));
  const finishedIds = db
    .select({ id: sources.id })
    .from(sources)
    .where(
      and(
        isOwned,
        notInArray(sources.status, UNFINISHED_STATUSES),
        cursor ? lt(sources.sequenceNumber, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(sources.sequenceNumber))
    .limit(FINISHED_PAGE_SIZE + 1);
  const rows = await selectSourcesWithPlaceIds(db)
    .where(inArray(sources.id, cursor ? finishedIds : unfinishedIds.unionAll(finishedIds)))
    .orderBy(desc(sources.sequenceNumber));

  const finishedRows = rows.filter(row => !UNFINISHED_STATUSES.includes(row.source.status));
  const [lastRow, nextPageRow] = finishedRows.slice(FINISHED_PAGE_SIZE - 1);
  return {
    sources: rows.filter(row => row !== nextPageRow).map(serializeSource),
    nextCursor: lastRow && nextPageRow ? String(lastRow.source.sequenceNumber) : null,
  };
}
