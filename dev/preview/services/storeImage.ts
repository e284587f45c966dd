import type { StoredFile } from '../../../src/services/files';
import {
  UPLOAD_JPEG_QUALITY_PERCENT,
  UPLOAD_SHORT_SIDE_PIXELS,
  getJpegFileName,
} from '../../../src/services/uploadImage';
import { storeUpload } from './fileStorage';

/** Stores `file` as a resized JPEG. Rejects when the browser cannot decode it. */
export async function storeImage(file: File): Promise<StoredFile> {
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, UPLOAD_SHORT_SIDE_PIXELS / Math.min(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(
    Math.round(bitmap.width * scale),
    Math.round(bitmap.height * scale),
  );
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  const jpeg = await canvas.convertToBlob({
    type: 'image/jpeg',
    quality: UPLOAD_JPEG_QUALITY_PERCENT / 100,
  });
  return storeUpload(jpeg, getJpegFileName(file.name));
}
