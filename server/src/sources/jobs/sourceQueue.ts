import { eq } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { sources, type SourceRow } from '../../db/schema/sources.js';
import { enqueueJob, type JobOptions } from '../../jobs/enqueueJob.js';

export type SourceJobName = NonNullable<SourceRow['jobName']>;
export type SourceChanges = Partial<typeof sources.$inferInsert>;

export const FIRST_JOB_NAME_BY_KIND: Record<SourceRow['kind'], SourceJobName> = {
  video_link: 'analyze_caption',
  screenshot: 'analyze_screenshot',
};

/** A source has one job key, so this replaces a job of the source that has not started. */
export function enqueueSourceJob(
  tx: Queryable,
  sourceId: string,
  jobName: SourceJobName,
  options?: JobOptions,
): Promise<void> {
  return enqueueJob(tx, jobName, { sourceId }, { ...options, jobKey: `source:${sourceId}` });
}

/** Applies `changes`, makes `jobName` the source's current job, and enqueues it. */
export async function startSourceJob(
  tx: Queryable,
  sourceId: string,
  jobName: SourceJobName,
  changes: SourceChanges = {},
): Promise<void> {
  await tx
    .update(sources)
    .set({ ...changes, jobName, attemptCount: 0, errorCode: null, heartbeatAt: new Date() })
    .where(eq(sources.id, sourceId));
  await enqueueSourceJob(tx, sourceId, jobName);
}
