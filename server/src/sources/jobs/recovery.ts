import { subSeconds } from 'date-fns';
import { and, eq, isNotNull, lt } from 'drizzle-orm';
import type { Queryable } from '../../db/client.js';
import { sources } from '../../db/schema/sources.js';
import { enqueueSourceJob } from './sourceQueue.js';

const STALE_HEARTBEAT_SECONDS = 30;

/**
 * Enqueues the job of every source with a stale heartbeat again, because the job queue keeps a
 * killed worker's job locked for 4 hours. A job that is only waiting keeps its position.
 */
export async function recoverStalledSources(db: Queryable): Promise<void> {
  const isStale = and(
    isNotNull(sources.jobName),
    lt(sources.heartbeatAt, subSeconds(new Date(), STALE_HEARTBEAT_SECONDS)),
  );
  for (const { id } of await db.select({ id: sources.id }).from(sources).where(isStale)) {
    await db.transaction(async tx => {
      const [source] = await tx
        .update(sources)
        .set({ heartbeatAt: new Date() })
        .where(and(eq(sources.id, id), isStale))
        .returning({ jobName: sources.jobName });
      if (source?.jobName) {
        await enqueueSourceJob(tx, id, source.jobName, { jobKeyMode: 'preserve_run_at' });
      }
    });
  }
}
