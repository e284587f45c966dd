import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { files, type FileRow } from '../db/schema/files.js';
import { createNotFoundError } from '../http/errors.js';
import { enqueueJob } from '../jobs/enqueueJob.js';
import type { FileStore } from './fileStore.js';

/** Longer than any request or job runs, so that every write in progress has ended by then. */
export const PURGE_DELAY_SECONDS = 30 * 60;

type FileLocation = Pick<FileRow, 'userId' | 'key'>;

interface NewFile extends FileLocation {
  mime: FileRow['mime'];
  content: Buffer;
}

export function getStoragePath({ userId, key }: FileLocation): string {
  return `${userId}/${key}`;
}

export async function findFile(
  db: Queryable,
  userId: string,
  key: string,
): Promise<FileRow | undefined> {
  const [file] = await db
    .select()
    .from(files)
    .where(and(eq(files.userId, userId), eq(files.key, key)));
  return file;
}

export async function getFile(db: Queryable, userId: string, key: string): Promise<FileRow> {
  const file = await findFile(db, userId, key);
  if (!file) throw createNotFoundError('file', key);
  return file;
}

export async function saveFile(
  db: Queryable,
  fileStore: FileStore,
  { userId, key, mime, content }: NewFile,
): Promise<FileRow> {
  // Removes the content if its row is never inserted, as after a crash or an account deletion.
  await enqueueJob(
    db,
    'purge_files',
    { userId, keys: [key] },
    { delaySeconds: PURGE_DELAY_SECONDS },
  );
  await fileStore.write(getStoragePath({ userId, key }), content, { mimeType: mime });
  await db
    .insert(files)
    .values({ userId, key, mime, sizeBytes: content.length })
    .onConflictDoNothing();
  return getFile(db, userId, key);
}

export function readFileContent(fileStore: FileStore, file: FileLocation): Promise<Buffer> {
  return fileStore.readToBuffer(getStoragePath(file));
}
