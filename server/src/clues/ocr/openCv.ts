import type * as OpenCv from '@techstark/opencv-js';
import { createRequire } from 'node:module';
import type { Frame } from './frames.js';

// The package exports a promise of the API, whereas its type declarations describe the API itself.
export const cv: typeof OpenCv = await createRequire(import.meta.url)('@techstark/opencv-js');

export type Mat = OpenCv.Mat;

export type Track = <Resource extends { delete(): void }>(resource: Resource) => Resource;

/** OpenCV objects are not garbage-collected. Those passed to `track` are freed after `action`. */
export function runWithCleanup<Result>(action: (track: Track) => Result): Result {
  const resources: { delete(): void }[] = [];
  try {
    return action(resource => {
      resources.push(resource);
      return resource;
    });
  } finally {
    resources.forEach(resource => resource.delete());
  }
}

export function createMat({ width, height, pixels }: Frame): Mat {
  const mat = new cv.Mat(height, width, cv.CV_8UC1);
  mat.data.set(pixels);
  return mat;
}
