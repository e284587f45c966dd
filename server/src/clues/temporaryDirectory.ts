import { lstatSync } from 'node:fs';
import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const DIRECTORY_PREFIX = 'bitepin-media-';
/** Longer than any job runs. */
const STALE_AGE_MS = 30 * 60_000;

/** Calls `action` with a new directory, which is deleted when `action` settles. */
export async function runInTemporaryDirectory<Result>(
  action: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(join(tmpdir(), DIRECTORY_PREFIX));
  try {
    return await action(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}

/** Deletes the directories that a killed process of this system user left behind. */
export async function deleteStaleTemporaryDirectories(): Promise<void> {
  const names = (await readdir(tmpdir())).filter(name => name.startsWith(DIRECTORY_PREFIX));
  for (const path of names.map(name => join(tmpdir(), name))) {
    const stats = lstatSync(path, { throwIfNoEntry: false });
    if (stats && stats.uid === process.getuid?.() && Date.now() - stats.mtimeMs > STALE_AGE_MS) {
      await rm(path, { recursive: true, force: true });
    }
  }
}
