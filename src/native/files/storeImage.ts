import ImageResizer from '@bam.tech/react-native-image-resizer';
import { UPLOADS_DIRECTORY, type StoredFile } from '../../services/files';
import {
  UPLOAD_JPEG_QUALITY_PERCENT,
  UPLOAD_SHORT_SIDE_PIXELS,
  getJpegFileName,
} from '../../services/uploadImage';
import { fileStorage, moveIntoStorage } from './fileStorage';

const ROTATION_DEGREES = 0;
/** EXIF metadata can hold the user's position. */
const KEEPS_METADATA = false;

/** Resolves to the size of the written file in bytes. */
async function writeResizedJpeg(uri: string, path: string): Promise<number> {
  const jpeg = await ImageResizer.createResizedImage(
    uri,
    UPLOAD_SHORT_SIDE_PIXELS,
    UPLOAD_SHORT_SIDE_PIXELS,
    'JPEG',
    UPLOAD_JPEG_QUALITY_PERCENT,
    ROTATION_DEGREES,
    null,
    KEEPS_METADATA,
    { mode: 'cover', onlyScaleDown: true },
  );
  await moveIntoStorage(jpeg.path, path);
  return jpeg.size;
}

/** Converts the image at `uri`, HEIC included, to a JPEG upload. A repeated `id` reuses its file. */
export async function storeImage(id: string, uri: string, fileName = id): Promise<StoredFile> {
  const path = `${UPLOADS_DIRECTORY}/${id}.jpg`;
  const sizeBytes = (await fileStorage.getSizeBytes(path)) ?? (await writeResizedJpeg(uri, path));
  return { path, name: getJpegFileName(fileName), mime: 'image/jpeg', sizeBytes };
}
