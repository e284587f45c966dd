import type { Readable } from 'node:stream';
import { decodeVideo, type Size, type VideoFile } from '../ffmpeg.js';
import { openImage } from '../images.js';

const MAX_VIDEO_FRAME_PIXELS = 720 * 1280;
/** A screenshot's caption text is smaller than a video's overlays. */
const MAX_IMAGE_FRAME_PIXELS = 1170 * 2532;

/** A grayscale image with one byte per pixel. */
export interface Frame extends Size {
  pixels: Uint8Array;
}

export type Media = { imageFile: Uint8Array } | { video: VideoFile };

type FrameHandler = (frame: Frame) => Promise<void>;

function limitSize({ width, height }: Size, maxPixels: number): Size {
  const scale = Math.min(1, Math.sqrt(maxPixels / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}

async function decodeImageFrame(imageFile: Uint8Array): Promise<Frame> {
  const image = openImage(imageFile);
  const size = limitSize((await image.metadata()).autoOrient, MAX_IMAGE_FRAME_PIXELS);
  return { ...size, pixels: await image.resize(size).toColorspace('b-w').raw().toBuffer() };
}

async function splitFrames(stream: Readable, size: Size, onFrame: FrameHandler): Promise<void> {
  const frameLength = size.width * size.height;
  let chunks: Buffer[] = [];
  let bufferedLength = 0;
  for await (const chunk of stream as AsyncIterable<Buffer>) {
    chunks.push(chunk);
    bufferedLength += chunk.length;
    while (bufferedLength >= frameLength) {
      const buffered = Buffer.concat(chunks);
      chunks = [buffered.subarray(frameLength)];
      bufferedLength -= frameLength;
      await onFrame({ ...size, pixels: buffered.subarray(0, frameLength) });
    }
  }
}

/** Passes frames to `onFrame` one at a time, so memory does not grow with a video's length. */
export async function decodeFrames(
  media: Media,
  intervalSeconds: number,
  onFrame: FrameHandler,
): Promise<void> {
  if ('imageFile' in media) return onFrame(await decodeImageFrame(media.imageFile));
  if (!media.video.frameSize) return;

  const size = limitSize(media.video.frameSize, MAX_VIDEO_FRAME_PIXELS);
  const filters = `fps=1/${intervalSeconds}:eof_action=pass,scale=${size.width}:${size.height}`;
  // Some HEVC encoders write nothing but B-frames between keyframes.
  const skippedFrames = media.video.videoCodec === 'h264' ? 'bidir' : 'noref';
  await decodeVideo(media.video, {
    inputOptions: ['-skip_frame', skippedFrames, '-skip_loop_filter', 'all'],
    outputOptions: ['-an', '-vf', filters, '-pix_fmt', 'gray', '-f', 'rawvideo'],
    consumeStdout: stdout => splitFrames(stdout, size, onFrame),
  });
}
