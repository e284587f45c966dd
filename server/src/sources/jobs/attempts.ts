import { and, eq, sql } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { sources, type SourceRow } from '../../db/schema/sources.js';
import { incrementSourcesVersion } from '../sourcesVersion.js';
import type { SourceChanges, SourceJobName } from './sourceQueue.js';

/**
 * A source's row as one run of a job claimed it. The attempt is current until the source is
 * published, deleted, handed to the next job or claimed again; after that its writes are ignored.
 */
export type Attempt = SourceRow & { jobName: SourceJobName };

export type AnalysisChanges = Pick<SourceChanges, 'clues' | 'match' | 'thumbnailKey'>;

const FIRST_STEP_BY_JOB_NAME: Record<SourceJobName, SourceRow['step']> = {
  analyze_caption: 'reading_caption',
  analyze_video: 'downloading_video',
  analyze_screenshot: 'reading_screenshot',
};

/** Returns null when the source no longer exists or does not expect `jobName`. */
export function claimSource(
  db: Queryable,
  sourceId: string,
  jobName: SourceJobName,
): Promise<Attempt | null> {
  const expectsJob = and(eq(sources.id, sourceId), eq(sources.jobName, jobName));
  return db.transaction(async tx => {
    const [owner] = await tx.select({ userId: sources.userId }).from(sources).where(expectsJob);
    if (!owner) return null;

    await incrementSourcesVersion(tx, owner.userId);
    const [source] = await tx
      .update(sources)
      .set({
        status: 'processing',
        step: FIRST_STEP_BY_JOB_NAME[jobName],
        errorCode: null,
        attemptCount: sql`${sources.attemptCount} + 1`,
        heartbeatAt: new Date(),
      })
      .where(expectsJob)
      .returning();
    return source ? { ...source, jobName } : null;
  });
}

async function updateIfCurrent(
  db: Queryable,
  attempt: Attempt,
  changes: SourceChanges,
): Promise<boolean> {
  const { rowCount } = await db
    .update(sources)
    .set(changes)
    .where(
      and(
        eq(sources.id, attempt.id),
        eq(sources.status, 'processing'),
        eq(sources.retryCount, attempt.retryCount),
        eq(sources.jobName, attempt.jobName),
        eq(sources.attemptCount, attempt.attemptCount),
      ),
    );
  return rowCount === 1;
}

/** Returns whether `attempt` is still current. */
export function recordHeartbeat(db: Queryable, attempt: Attempt): Promise<boolean> {
  return updateIfCurrent(db, attempt, { heartbeatAt: new Date() });
}

/** If `attempt` is current, applies `changes` and calls `onUpdated` in the same transaction. */
export function updateSource(
  db: Queryable,
  attempt: Attempt,
  changes: SourceChanges,
  onUpdated?: (tx: Queryable) => Promise<void>,
): Promise<void> {
  return db.transaction(async tx => {
    await incrementSourcesVersion(tx, attempt.userId);
    if (await updateIfCurrent(tx, attempt, changes)) await onUpdated?.(tx);
  });
}

/** Ends the analysis. An `errorCode` fails the source only when no channel found a candidate. */
export function publishResult(
  db: Queryable,
  attempt: Attempt,
  changes: AnalysisChanges,
  errorCode: SourceRow['errorCode'],
): Promise<void> {
  const matchStatus = (changes.match ?? attempt.match)?.status ?? 'no_place';
  const hasFailed = errorCode !== null && matchStatus === 'no_place';
  return updateSource(db, attempt, {
    ...changes,
    status: hasFailed ? 'failed' : matchStatus,
    errorCode: hasFailed ? errorCode : null,
    step: null,
    jobName: null,
    heartbeatAt: null,
  });
}
