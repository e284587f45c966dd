import pTimeout from 'p-timeout';
import { MediaError } from '../../clues/mediaError.js';
import type { SourceRow } from '../../db/schema/sources.js';
import type { WorkerDependencies } from '../../dependencies.js';
import {
  claimSource,
  publishResult,
  recordHeartbeat,
  updateSource,
  type Attempt,
} from './attempts.js';
import { SOURCE_JOBS } from './sourceJobs.js';
import { enqueueSourceJob, type SourceJobName } from './sourceQueue.js';

/** The delay after each attempt that a platform blocks, except the last. */
const BLOCKED_RETRY_DELAYS_SECONDS = [20, 100];
const MAX_ATTEMPT_COUNT = 3;
const HEARTBEAT_INTERVAL_MS = 5_000;
const JOB_TIMEOUT_MS = 15 * 60_000;

function getErrorCode(error: unknown, { kind }: Attempt): SourceRow['errorCode'] {
  if (!(error instanceof MediaError)) return 'processing_failed';
  if (error.code !== 'unreadable_media') return error.code;
  return kind === 'screenshot' ? 'unreadable_image' : 'unreadable_video';
}

async function handleFailure(
  { db, logger }: WorkerDependencies,
  attempt: Attempt,
  error: unknown,
): Promise<void> {
  const errorCode = getErrorCode(error, attempt);
  const hasAttemptsLeft = attempt.attemptCount < MAX_ATTEMPT_COUNT;
  // The job queue logs an unexpected error and runs the job again after its own backoff.
  if (hasAttemptsLeft && errorCode === 'processing_failed') throw error;

  const logLevel = errorCode === 'processing_failed' ? 'error' : 'info';
  logger[logLevel]({ err: error, sourceId: attempt.id, errorCode }, `${attempt.jobName} failed`);
  if (hasAttemptsLeft && errorCode === 'platform_blocked') {
    const delaySeconds = BLOCKED_RETRY_DELAYS_SECONDS[attempt.attemptCount - 1];
    await updateSource(db, attempt, { step: 'waiting_to_retry', errorCode }, tx =>
      enqueueSourceJob(tx, attempt.id, attempt.jobName, { delaySeconds }),
    );
  } else {
    await publishResult(db, attempt, {}, errorCode);
  }
}

/** Runs one attempt of `jobName`. `shutdownSignal` abandons it, for another worker to repeat. */
export async function runSourceJob(
  dependencies: WorkerDependencies,
  jobName: SourceJobName,
  sourceId: string,
  shutdownSignal?: AbortSignal,
): Promise<void> {
  const { db, logger } = dependencies;
  const attempt = await claimSource(db, sourceId, jobName);
  if (!attempt) return;
  // The last allowed attempt never reported an outcome, so it crashed its worker.
  if (attempt.attemptCount > MAX_ATTEMPT_COUNT) {
    return publishResult(db, attempt, {}, 'processing_failed');
  }

  const heartbeatTimer = setInterval(() => {
    recordHeartbeat(db, attempt).catch(error =>
      logger.warn({ err: error, sourceId }, 'Heartbeat failed'),
    );
  }, HEARTBEAT_INTERVAL_MS);
  try {
    await pTimeout(SOURCE_JOBS[jobName](dependencies, attempt), {
      milliseconds: JOB_TIMEOUT_MS,
      signal: shutdownSignal,
    });
  } catch (error) {
    await handleFailure(dependencies, attempt, error);
  } finally {
    clearInterval(heartbeatTimer);
  }
}
