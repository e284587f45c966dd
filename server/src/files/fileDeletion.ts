import { subDays } from 'date-fns';
import { and, eq, inArray, lt, notExists, sql, type SQL } from 'drizzle-orm';
import { runWithUserLock } from '../account/users.js';
import type { Queryable } from '../db/client.js';
import { files } from '../db/schema/files.js';
import { sources } from '../db/schema/sources.js';
import { tripDocuments } from '../db/schema/trips.js';
import { enqueueJob, type JobPayloads } from '../jobs/enqueueJob.js';
import { findFile, getStoragePath, PURGE_DELAY_SECONDS } from './files.js';
import type { FileStore } from './fileStore.js';

/** A phone can go offline between an upload and the write that references it. */
const ORPHAN_RETENTION_DAYS = 7;

const FILE_KEY_COLUMNS = [sources.imageKey, sources.thumbnailKey, tripDocuments.fileKey];

function buildUnreferencedCondition(db: Queryable): SQL | undefined {
  return and(
    ...FILE_KEY_COLUMNS.map(column =>
      notExists(db.select({ key: column }).from(column.table).where(eq(column, files.key))),
    ),
  );
}

/**
 * Deletes those of `keys` that no source or trip document references, and enqueues the purge of
 * their content. Call it after deleting the referencing rows, and under the lock on the user's row:
 * the deletion would otherwise cascade to a reference that is inserted concurrently.
 */
export async function deleteFiles(tx: Queryable, userId: string, keys: string[]): Promise<void> {
  const deletedFiles = await tx
    .delete(files)
    .where(and(eq(files.userId, userId), inArray(files.key, keys), buildUnreferencedCondition(tx)))
    .returning({ key: files.key });
  if (deletedFiles.length > 0) {
    await enqueueJob(tx, 'purge_files', { userId, keys: deletedFiles.map(file => file.key) });
  }
}

export async function deleteOrphanedFiles(db: Queryable): Promise<void> {
  const createdBefore = subDays(new Date(), ORPHAN_RETENTION_DAYS);
  const orphansByUser = await db
    .select({ userId: files.userId, keys: sql<string[]>`array_agg(${files.key})` })
    .from(files)
    .where(and(lt(files.createdAt, createdBefore), buildUnreferencedCondition(db)))
    .groupBy(files.userId);
  for (const { userId, keys } of orphansByUser) {
    await runWithUserLock(db, userId, tx => deleteFiles(tx, userId, keys));
  }
}

/** Enqueues the purge of a deleted account's files: now, and after running jobs have timed out. */
export async function enqueueUserFilePurge(tx: Queryable, userId: string): Promise<void> {
  await enqueueJob(tx, 'purge_user_files', { userId });
  await enqueueJob(tx, 'purge_user_files', { userId }, { delaySeconds: PURGE_DELAY_SECONDS });
}

/** Removes the content of those of `keys` that have no row. */
export async function purgeFiles(
  db: Queryable,
  fileStore: FileStore,
  { userId, keys }: JobPayloads['purge_files'],
): Promise<void> {
  for (const key of keys) {
    if (!(await findFile(db, userId, key))) {
      await fileStore.deleteFile(getStoragePath({ userId, key }));
    }
  }
}

export async function purgeUserFiles(fileStore: FileStore, userId: string): Promise<void> {
  if (!(await fileStore.directoryExists(userId))) return;

  // The S3 adapter's deleteDirectory sends up to 1,001 keys a request, and S3 accepts 1,000.
  for (const { path } of await fileStore.list(userId).toArray()) {
    await fileStore.deleteFile(path);
  }
  await fileStore.deleteDirectory(userId);
}
