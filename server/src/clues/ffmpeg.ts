import { resolve } from 'node:path';
import { z } from 'zod';
import { MediaError } from './mediaError.js';
import { runSubprocess, SubprocessError, type SubprocessOptions } from './subprocess.js';
import { MAX_VIDEO_DURATION_SECONDS } from './videoFetcher.js';

const PROBE_TIMEOUT_MS = 20_000;
const DECODE_TIMEOUT_MS = 240_000;
/** Excludes playlist formats, which would make ffmpeg open the files or URLs that they list. */
const CONTAINER_FORMATS = 'mov,matroska,mpegts,mp3,aac,ogg,wav';

export interface Size {
  width: number;
  height: number;
}

export interface VideoFile {
  path: string;
  sizeBytes: number;
  durationSeconds: number;
  /** As displayed. Null when the file has only audio, as a TikTok slideshow does. */
  frameSize: Size | null;
  hasAudio: boolean;
}

const streamSchema = z.object({
  codec_type: z.string().optional(),
  width: z.number().default(0),
  height: z.number().default(0),
  side_data_list: z.array(z.object({ rotation: z.number().default(0) })).default([]),
});

const probeSchema = z.object({
  streams: z.array(streamSchema),
  format: z.object({ size: z.coerce.number(), duration: z.coerce.number().catch(0) }),
});

function getInputArguments(path: string): string[] {
  return ['-v', 'error', '-format_whitelist', CONTAINER_FORMATS, '-i', `file:${resolve(path)}`];
}

async function runDecoder(
  executable: string,
  args: string[],
  options: SubprocessOptions,
): Promise<Buffer> {
  try {
    return await runSubprocess(executable, args, options);
  } catch (error) {
    if (error instanceof SubprocessError && error.reason === 'exit_code') {
      throw new MediaError('unreadable_media', 'The video cannot be decoded', { cause: error });
    }
    throw error;
  }
}

function getDisplayedSize({ width, height, side_data_list }: z.infer<typeof streamSchema>): Size {
  const isTransposed = side_data_list.some(({ rotation }) => Math.abs(rotation) % 180 === 90);
  return isTransposed ? { width: height, height: width } : { width, height };
}

export async function probeVideo(path: string): Promise<VideoFile> {
  const entries = 'format=size,duration:stream=codec_type,width,height:stream_side_data=rotation';
  const args = [...getInputArguments(path), '-of', 'json', '-show_entries', entries];
  const stdout = await runDecoder('ffprobe', args, { timeoutMs: PROBE_TIMEOUT_MS });

  const { streams, format } = probeSchema.parse(JSON.parse(stdout.toString()));
  const videoStream = streams.find(stream => stream.codec_type === 'video' && stream.width > 0);
  const hasAudio = streams.some(stream => stream.codec_type === 'audio');
  if (!videoStream && !hasAudio) {
    throw new MediaError('unreadable_media', `${path} has neither a video nor an audio stream`);
  }
  return {
    path,
    sizeBytes: format.size,
    durationSeconds: format.duration,
    frameSize: videoStream ? getDisplayedSize(videoStream) : null,
    hasAudio,
  };
}

interface DecodeOptions extends Pick<SubprocessOptions, 'consumeStdout'> {
  inputOptions?: string[];
  outputOptions: string[];
}

/** Decodes at most MAX_VIDEO_DURATION_SECONDS of `video` to stdout. */
export function decodeVideo(
  video: VideoFile,
  { inputOptions = [], outputOptions, consumeStdout }: DecodeOptions,
): Promise<Buffer> {
  const args = [
    ...inputOptions,
    ...['-t', String(MAX_VIDEO_DURATION_SECONDS)],
    ...getInputArguments(video.path),
    ...outputOptions,
    'pipe:1',
  ];
  return runDecoder('ffmpeg', args, { timeoutMs: DECODE_TIMEOUT_MS, consumeStdout });
}
