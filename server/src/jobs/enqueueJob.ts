import { sql } from 'drizzle-orm';
import type { TaskSpec } from 'graphile-worker';
import type { Queryable } from '../db/client.js';

export interface JobPayloads {
  analyze_caption: { sourceId: string };
  analyze_video: { sourceId: string };
  analyze_screenshot: { sourceId: string };
  purge_files: { userId: string; keys: string[] };
  purge_user_files: { userId: string };
  recover_stalled_sources: object;
  admit_queued_sources: object;
  delete_expired_records: object;
  delete_temporary_directories: object;
  delete_orphaned_files: object;
}

export type JobName = keyof JobPayloads;

export interface JobOptions extends Pick<TaskSpec, 'jobKey' | 'jobKeyMode'> {
  delaySeconds?: number;
}

/** When `db` is a transaction, the job exists only if the transaction commits. */
export async function enqueueJob<Name extends JobName>(
  db: Queryable,
  name: Name,
  payload: JobPayloads[Name],
  { delaySeconds = 0, jobKey, jobKeyMode = 'replace' }: JobOptions = {},
): Promise<void> {
  await db.execute(sql`
    SELECT FROM graphile_worker.add_job(
      ${name},
      ${JSON.stringify(payload)}::json,
      run_at := now() + make_interval(secs := ${delaySeconds}),
      job_key := ${jobKey ?? null},
      job_key_mode := ${jobKeyMode}
    )`);
}
