import { resolve } from 'node:path';
import { MediaError } from './mediaError.js';
import { runSubprocess, SubprocessError, type SubprocessOptions } from './subprocess.js';
import { MAX_VIDEO_DURATION_SECONDS } from './videoFetcher.js';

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
  videoCodec?: string;
  hasAudio: boolean;
}

export function getInputArguments(path: string): string[] {
  return ['-v', 'error', '-format_whitelist', CONTAINER_FORMATS, '-i', `file:${resolve(path)}`];
}

export async function runDecoder(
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
