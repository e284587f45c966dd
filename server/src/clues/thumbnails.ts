import { decodeVideo, type VideoFile } from './ffmpeg.js';
import { openImage } from './images.js';
import { MediaError } from './mediaError.js';

/** The app's largest thumbnail, on Review, at 3x pixel density. */
const THUMBNAIL_SIZE = { width: 360, height: 540 };
const THUMBNAIL_JPEG_QUALITY = 78;
const COMPARED_KEYFRAME_COUNT = 6;

/** Returns a JPEG of the center of `imageFile`, without its metadata. */
export async function createThumbnail(imageFile: Buffer): Promise<Buffer> {
  try {
    return await openImage(imageFile)
      .resize(THUMBNAIL_SIZE)
      .jpeg({ quality: THUMBNAIL_JPEG_QUALITY })
      .toBuffer();
  } catch (cause) {
    throw new MediaError('unreadable_media', 'The image cannot be decoded', { cause });
  }
}

/** Uses the keyframe whose colors are most typical, which avoids a black or fading first frame. */
export async function createVideoThumbnail(video: VideoFile): Promise<Buffer> {
  const { width, height } = THUMBNAIL_SIZE;
  const filters = `scale=${width}:${height}:force_original_aspect_ratio=increase,thumbnail=${COMPARED_KEYFRAME_COUNT}`;
  const frame = await decodeVideo(video, {
    inputOptions: ['-threads', '1', '-skip_frame', 'nokey'],
    outputOptions: ['-vf', filters, '-frames:v', '1', '-q:v', '2', '-f', 'mjpeg'],
  });
  return createThumbnail(frame);
}
