import { execa } from 'execa';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';

/** Returns an unused path that is deleted after the current test. */
export async function createVideoPath() {
  const directory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return join(directory, 'video.mp4');
}

export async function encodeVideo(...ffmpegArguments) {
  const path = await createVideoPath();
  await execa('ffmpeg', [...ffmpegArguments, '-preset', 'ultrafast', path]);
  return path;
}
