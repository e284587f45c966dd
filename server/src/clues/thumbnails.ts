import sharp from 'sharp';
import { MediaError } from './mediaError.js';

/** The app's largest thumbnail, on Review, at 3x pixel density. */
const THUMBNAIL_SIZE = { width: 360, height: 540 };
const THUMBNAIL_JPEG_QUALITY = 78;
/** Bounds the memory that a small, highly compressed file can demand. */
const MAX_IMAGE_PIXELS = 64_000_000;

/** Returns a JPEG of the center of `image`, without its metadata. */
export async function createThumbnail(image: Buffer): Promise<Buffer> {
  try {
    return await sharp(image, { autoOrient: true, limitInputPixels: MAX_IMAGE_PIXELS })
      .resize(THUMBNAIL_SIZE)
      .flatten({ background: 'white' })
      .jpeg({ quality: THUMBNAIL_JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw new MediaError('unreadable_media', 'The image cannot be decoded', { cause });
  }
}
