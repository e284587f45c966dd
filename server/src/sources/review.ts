import { eq } from 'drizzle-orm';
import { requireActivePlan } from '../billing/plans.js';
import type { Queryable } from '../db/client.js';
import { sources, type SourceRow } from '../db/schema/sources.js';
import { deleteFiles } from '../files/fileDeletion.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { savePlaces } from '../places/savePlaces.js';
import type { NewPlace, Place } from '../places/schemas.js';
import { FIRST_JOB_NAME_BY_KIND, startSourceJob } from './jobs/sourceQueue.js';
import { findSourceRow, getSource, MAX_RETRY_COUNT } from './readSources.js';
import type { Source } from './schemas.js';
import { incrementSourcesVersion } from './sourcesVersion.js';

async function lockSource(tx: Queryable, userId: string, id: string): Promise<SourceRow> {
  await incrementSourcesVersion(tx, userId);
  const source = await findSourceRow(tx, userId, id);
  if (!source) throw createNotFoundError('source', id);
  return source;
}

function isPending({ status }: SourceRow): boolean {
  return status === 'queued' || status === 'processing';
}

function createStatusError(actionName: string, { status }: SourceRow): ApiError {
  return new ApiError('conflict', `Cannot ${actionName} a source with status=${status}`);
}

function isCandidate({ match }: SourceRow, place: NewPlace): boolean {
  const candidates = match?.mentions.flatMap(mention => mention.candidates) ?? [];
  return (
    'externalRef' in place &&
    candidates.some(({ externalRef }) => externalRef === place.externalRef)
  );
}

/** Saves or merges `newPlaces`. Only a place that is not among the candidates needs a plan. */
export function confirmSource(
  db: Queryable,
  userId: string,
  id: string,
  newPlaces: NewPlace[],
): Promise<{ source: Source; places: Place[] }> {
  return db.transaction(async tx => {
    const source = await lockSource(tx, userId, id);
    if (isPending(source)) throw createStatusError('confirm', source);
    if (!newPlaces.every(place => isCandidate(source, place))) await requireActivePlan(tx, userId);

    const places = await savePlaces(tx, userId, newPlaces, { sourceId: source.id });
    await tx.update(sources).set({ status: 'saved', errorCode: null }).where(eq(sources.id, id));
    return { source: await getSource(tx, userId, id), places };
  });
}

export function discardSource(db: Queryable, userId: string, id: string): Promise<Source> {
  return db.transaction(async tx => {
    const source = await lockSource(tx, userId, id);
    if (isPending(source) || source.status === 'saved') throw createStatusError('discard', source);

    await tx.update(sources).set({ status: 'no_place', errorCode: null }).where(eq(sources.id, id));
    return getSource(tx, userId, id);
  });
}

/** Analyzes a failed source again, without counting it. Repeating the call meanwhile is harmless. */
export function retrySource(db: Queryable, userId: string, id: string): Promise<Source> {
  return db.transaction(async tx => {
    const source = await lockSource(tx, userId, id);
    if (isPending(source)) return getSource(tx, userId, id);
    if (source.status !== 'failed') throw createStatusError('retry', source);
    if (source.retryCount >= MAX_RETRY_COUNT) {
      throw new ApiError(
        'retry_limit_reached',
        `A source is retried at most ${MAX_RETRY_COUNT} times`,
      );
    }

    await startSourceJob(tx, source.id, FIRST_JOB_NAME_BY_KIND[source.kind], {
      status: 'queued',
      retryCount: source.retryCount + 1,
    });
    return getSource(tx, userId, id);
  });
}

/** Deletes the source and its files. Its places remain. */
export function deleteSource(db: Queryable, userId: string, id: string): Promise<void> {
  return db.transaction(async tx => {
    const { imageKey, thumbnailKey } = await lockSource(tx, userId, id);
    await tx.delete(sources).where(eq(sources.id, id));
    await deleteFiles(
      tx,
      userId,
      [imageKey, thumbnailKey].filter(key => key !== null),
    );
  });
}
