/** A larger image is scaled down to this. OCR accuracy drops below it. */
export const UPLOAD_SHORT_SIDE_PIXELS = 1080;

export const UPLOAD_JPEG_QUALITY_PERCENT = 85;

const FILE_EXTENSION_PATTERN = /\.\w+$/;

export function getJpegFileName(fileName: string): string {
  return `${fileName.replace(FILE_EXTENSION_PATTERN, '')}.jpg`;
}
