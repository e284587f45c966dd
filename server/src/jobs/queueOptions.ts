import { Logger as QueueLogger, type RunnerOptions } from 'graphile-worker';
import type { WorkerDependencies } from '../dependencies.js';

/** How long a running job may continue after a shutdown request before it is abandoned. */
const SHUTDOWN_GRACE_MS = 15_000;

const PINO_LEVELS = { error: 'error', warning: 'warn', info: 'info', debug: 'debug' } as const;

export function createQueueOptions({
  db,
  logger,
}: Pick<WorkerDependencies, 'db' | 'logger'>): RunnerOptions {
  return {
    pgPool: db.$client,
    logger: new QueueLogger(() => (level, message) => logger[PINO_LEVELS[level]](message)),
    noHandleSignals: true,
    gracefulShutdownAbortTimeout: SHUTDOWN_GRACE_MS,
    // Unbatched, a job's release is not awaited, and its failure is an unhandled rejection.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
  };
}
