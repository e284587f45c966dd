import { randomUUID } from 'node:crypto';
import type { Queryable } from '../db/client.js';
import { sources } from '../db/schema/sources.js';
import type { FileStore } from '../files/fileStore.js';

/** Rejects when PostgreSQL is unreachable or has not been migrated. */
export async function checkDatabase(db: Queryable): Promise<void> {
  await db.select({ id: sources.id }).from(sources).limit(0);
}

/** Call it at start-up: the directory adapter does not recover from a failure of its first write. */
export async function checkFileStore(fileStore: FileStore): Promise<void> {
  const path = `write-check-${randomUUID()}`;
  await fileStore.write(path, 'ok', { mimeType: 'text/plain' });
  await fileStore.deleteFile(path);
}
