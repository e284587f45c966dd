import { existsSync } from 'node:fs';
import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterEach, expect, it, vi } from 'vitest';
import {
  deleteStaleTemporaryDirectories,
  runInTemporaryDirectory,
} from '../../src/clues/temporaryDirectory.js';

afterEach(() => vi.unstubAllEnvs());

it('deletes a temporary directory when its action fails', async () => {
  const error = await runInTemporaryDirectory(async directory => {
    await writeFile(join(directory, 'media.mp4'), 'partial download');
    throw new Error('download failed', { cause: directory });
  }).catch(reason => reason);

  expect(existsSync(error.cause)).toBe(false);
});

it('deletes only stale directories with its own prefix', async () => {
  const remainingNames = await runInTemporaryDirectory(async root => {
    vi.stubEnv('TMPDIR', root);
    const modificationTimes = {
      'bitepin-media-stale': 0,
      'bitepin-media-active': new Date(),
      other: 0,
    };
    for (const [name, time] of Object.entries(modificationTimes)) {
      await mkdir(join(root, name));
      await utimes(join(root, name), time, time);
    }

    await deleteStaleTemporaryDirectories();
    return readdir(root);
  });

  expect(remainingNames).toEqual(['bitepin-media-active', 'other']);
});
