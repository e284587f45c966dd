import { run, type RunnerOptions } from 'graphile-worker';
import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import type { Logger } from 'pino';
import type { WorkerDependencies } from '../dependencies.js';
import { createQueueOptions } from './queueOptions.js';
import { createTasks } from './tasks.js';

const RESTART_DELAY_MS = 1_000;

// The job queue enqueues each entry once, however many workers run. The next run is the retry.
const CRONTAB = `
* * * * * recover_stalled_sources ?max=1&priority=-1
* * * * * admit_queued_sources ?max=1
17 * * * * delete_expired_records ?max=1
29 * * * * delete_temporary_directories ?max=1
43 3 * * * delete_orphaned_files ?max=1
`;

export interface Worker {
  /** Stops taking jobs and resolves when the running ones have ended or been abandoned. */
  stop(): Promise<void>;
}

/** Restarts the runner until `stopSignal` aborts: it stops by itself when it cannot release a job. */
async function superviseRunner(
  options: RunnerOptions,
  stopSignal: AbortSignal,
  logger: Logger,
): Promise<void> {
  const stopRequest = once(stopSignal, 'abort');
  while (!stopSignal.aborted) {
    try {
      const runner = await run(options);
      await Promise.race([runner.promise, stopRequest]);
      if (stopSignal.aborted) return await runner.stop();
    } catch (error) {
      logger.error({ err: error }, 'The job runner failed');
    }
    await setTimeout(RESTART_DELAY_MS);
  }
}

/** Each kind of analysis has its own runner, so that only videos queue behind videos. */
export function startWorker(dependencies: WorkerDependencies): Worker {
  const { config, logger } = dependencies;
  const { analyze_video, analyze_screenshot, ...shortTasks } = createTasks(dependencies);
  const runnerOptions: RunnerOptions[] = [
    { taskList: shortTasks, concurrency: config.CAPTION_CONCURRENCY, crontab: CRONTAB },
    {
      taskList: { analyze_screenshot },
      concurrency: config.SCREENSHOT_CONCURRENCY,
      parsedCronItems: [],
    },
    { taskList: { analyze_video }, concurrency: config.VIDEO_CONCURRENCY, parsedCronItems: [] },
  ];
  const stopController = new AbortController();
  const runners = runnerOptions.map(options =>
    superviseRunner(
      { ...createQueueOptions(dependencies), ...options },
      stopController.signal,
      logger,
    ),
  );
  return {
    async stop() {
      stopController.abort();
      await Promise.all(runners);
    },
  };
}
