import type { JobHelpers, Task } from 'graphile-worker';
import { deleteExpiredAssistantRecords } from '../assistant/cleanup.js';
import { deleteExpiredAuthRecords } from '../auth/cleanup.js';
import { deleteStaleTemporaryDirectories } from '../clues/temporaryDirectory.js';
import { redactQueryError } from '../db/queryErrors.js';
import type { WorkerDependencies } from '../dependencies.js';
import { deleteOrphanedFiles, purgeFiles, purgeUserFiles } from '../files/fileDeletion.js';
import { admitSourcesOfAllUsers } from '../sources/admission.js';
import { recoverStalledSources } from '../sources/jobs/recovery.js';
import { runSourceJob } from '../sources/jobs/runSourceJob.js';
import type { SourceJobName } from '../sources/jobs/sourceQueue.js';
import type { JobName, JobPayloads } from './enqueueJob.js';

/** The job queue logs and stores a failed job's message, so it must not hold query parameters. */
function createTask<Name extends JobName>(
  runJob: (payload: JobPayloads[Name], helpers: JobHelpers) => Promise<void>,
): Task {
  return (payload, helpers) =>
    runJob(payload as JobPayloads[Name], helpers).catch((error: Error) => {
      throw redactQueryError(error);
    });
}

export function createTasks(dependencies: WorkerDependencies): Record<JobName, Task> {
  const { db, fileStore } = dependencies;
  const createSourceTask = (jobName: SourceJobName): Task =>
    createTask<SourceJobName>(({ sourceId }, { abortSignal }) =>
      runSourceJob(dependencies, jobName, sourceId, abortSignal),
    );
  return {
    analyze_caption: createSourceTask('analyze_caption'),
    analyze_video: createSourceTask('analyze_video'),
    analyze_screenshot: createSourceTask('analyze_screenshot'),
    purge_files: createTask<'purge_files'>(payload => purgeFiles(db, fileStore, payload)),
    purge_user_files: createTask<'purge_user_files'>(({ userId }) =>
      purgeUserFiles(fileStore, userId),
    ),
    recover_stalled_sources: createTask(() => recoverStalledSources(db)),
    admit_queued_sources: createTask(() => admitSourcesOfAllUsers(db)),
    delete_expired_records: createTask(async () => {
      await deleteExpiredAuthRecords(db);
      await deleteExpiredAssistantRecords(db);
    }),
    delete_temporary_directories: createTask(deleteStaleTemporaryDirectories),
    delete_orphaned_files: createTask(() => deleteOrphanedFiles(db)),
  };
}
