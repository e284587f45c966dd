import sharp, { type Sharp } from 'sharp';

/** Bounds the memory that a small, highly compressed file can demand. */
const MAX_IMAGE_PIXELS = 64_000_000;

/** Opens an untrusted image file, upright and without transparency. */
export function openImage(imageFile: Uint8Array): Sharp {
  return sharp(imageFile, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS }).flatten({
    background: 'white',
  });
}
