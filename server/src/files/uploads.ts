import { count, eq, sum } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';
import type { Queryable } from '../db/client.js';
import { FILE_MIMES, files, type FileRow } from '../db/schema/files.js';
import { ApiError } from '../http/errors.js';

export const MAX_FILE_BYTES = 20 * 1024 ** 2;
const MAX_IMAGE_PIXELS = 50_000_000;
const MAX_IMAGE_SIDE_PIXELS = 20_000;
const MAX_FILE_COUNT_PER_USER = 50_000;
const MAX_TOTAL_BYTES_PER_USER = 5 * 1024 ** 3;

function throwUnreadableImageError(error: Error): never {
  throw new ApiError('unreadable_file', `The image cannot be decoded: ${error.message}`);
}

async function validateImage(content: Buffer): Promise<void> {
  const image = sharp(content, { failOn: 'truncated', limitInputPixels: false });
  const { width, height } = await image.metadata().catch(throwUnreadableImageError);
  if (width * height > MAX_IMAGE_PIXELS || Math.max(width, height) > MAX_IMAGE_SIDE_PIXELS) {
    throw new ApiError(
      'image_too_large',
      `The image is ${width}x${height} pixels; the limits are ${MAX_IMAGE_PIXELS} in total and ${MAX_IMAGE_SIDE_PIXELS} a side`,
    );
  }
  // metadata() reads only the header; decoding detects truncated pixel data.
  await image.resize(1, 1, { fit: 'fill' }).raw().toBuffer().catch(throwUnreadableImageError);
}

/** Returns the MIME type detected from `content`. The client's declared type is not trusted. */
export async function validateUpload(content: Buffer): Promise<FileRow['mime']> {
  const detectedType = await fileTypeFromBuffer(content);
  const mime = FILE_MIMES.find(allowedMime => allowedMime === detectedType?.mime);
  if (!mime) {
    throw new ApiError(
      'unsupported_file_type',
      `The file's type is ${detectedType?.mime ?? 'unknown'}; expected JPEG, PNG, WebP or PDF`,
    );
  }
  if (mime !== 'application/pdf') await validateImage(content);
  return mime;
}

export async function requireStorageSpace(
  db: Queryable,
  userId: string,
  sizeBytes: number,
): Promise<void> {
  const [usage] = await db
    .select({ fileCount: count(), totalBytes: sum(files.sizeBytes).mapWith(Number) })
    .from(files)
    .where(eq(files.userId, userId))
    .groupBy(files.userId);
  if (!usage) return;

  if (
    usage.fileCount >= MAX_FILE_COUNT_PER_USER ||
    usage.totalBytes + sizeBytes > MAX_TOTAL_BYTES_PER_USER
  ) {
    throw new ApiError(
      'limit_exceeded',
      `An account holds at most ${MAX_FILE_COUNT_PER_USER} files and ${MAX_TOTAL_BYTES_PER_USER} bytes`,
      { reason: 'storage_full' },
    );
  }
}
