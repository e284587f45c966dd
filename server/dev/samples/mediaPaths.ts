import { join } from 'node:path';
import type { SamplePostName } from './posts.js';
import type { SampleScreenshotName } from './screenshots.js';

const MEDIA_DIRECTORY = join(import.meta.dirname, 'media');

export function getSampleVideoPath(name: SamplePostName): string {
  return join(MEDIA_DIRECTORY, `video-${name}.mp4`);
}

export function getSampleCoverPath(name: SamplePostName): string {
  return join(MEDIA_DIRECTORY, `cover-${name}.jpg`);
}

export function getSampleScreenshotPath(name: SampleScreenshotName): string {
  return join(MEDIA_DIRECTORY, `screenshot-${name}.jpg`);
}
