import { MediaError } from '../mediaError.js';
import type { MediaSettings } from '../mediaSettings.js';
import { runSubprocess, SubprocessError } from '../subprocess.js';
import { runInTemporaryDirectory } from '../temporaryDirectory.js';
import {
  MAX_VIDEO_DURATION_SECONDS,
  MAX_VIDEO_SIZE_BYTES,
  type VideoFetcher,
  type VideoMetadata,
} from '../videoFetcher.js';
import type { Platform, VideoLink } from '../videoLinks.js';
import { resolveShortLink } from './shortLinks.js';
import { classifyYtDlpError } from './ytDlpErrors.js';
import { readMetadata } from './ytDlpMetadata.js';

const METADATA_TIMEOUT_MS = 45_000;
const DOWNLOAD_TIMEOUT_MS = 120_000;
const MAX_METADATA_SIZE_BYTES = 32 * 1024 * 1024;
/** While yt-dlp merges separate video and audio streams, the directory holds both twice. */
const MAX_DOWNLOAD_SIZE_BYTES = 2 * MAX_VIDEO_SIZE_BYTES;
const PHOTO_POST_MESSAGE = /no video in this post|No video formats found/;
/** Printed by a yt-dlp that is older than one of the options below. */
const UNKNOWN_OPTION_MESSAGE = 'error: no such option';

const COMMON_ARGUMENTS = [
  [
    '--ignore-config',
    '--no-plugin-dirs',
    '--no-remote-components',
    '--no-cache-dir',
    '--no-update',
  ],
  ['--use-extractors', 'tiktok,instagram,youtube'],
  ['--no-playlist', '--playlist-items', '1'],
  ['--socket-timeout', '10', '--retries', '1', '--fragment-retries', '1'],
  ['--extractor-retries', '1'],
  ['--quiet', '--no-warnings', '--output', 'media.%(ext)s'],
].flat();

const METADATA_ARGUMENTS = [
  ['--skip-download', '--write-info-json', '--write-thumbnail'],
  ['--write-subs', '--write-auto-subs', '--sub-format', 'vtt/srt'],
  ['--sub-langs', 'en,en-US,en-GB,eng-US,(?!en-).*-orig'],
  // Keeps the caption when only the subtitle request fails. An extraction error still exits with 1.
  ['--ignore-errors'],
].flat();

const PLATFORM_METADATA_ARGUMENTS: Record<Platform, string[]> = {
  // The page holds the location tag.
  tiktok_like: ['--write-pages'],
  // A photo post has a caption and no formats. A carousel is a playlist, which holds the caption.
  reels_like: ['--ignore-no-formats-error', '--output', 'pl_infojson:playlist.%(ext)s'],
  tube_like: [],
};

// A video that a limit rejects exits with 0 and prints no path.
const DOWNLOAD_ARGUMENTS = [
  ['--format', 'bv*+ba/b', '--format-sort', 'res:720,vcodec:h264'],
  ['--match-filters', `!is_live & duration<=?${MAX_VIDEO_DURATION_SECONDS}`],
  ['--max-filesize', String(MAX_VIDEO_SIZE_BYTES)],
  ['--print', 'after_move:filepath'],
].flat();

async function convertYtDlpError(error: unknown, link: VideoLink): Promise<unknown> {
  if (!(error instanceof SubprocessError) || error.reason === 'not_started') return error;
  if (error.stderr.includes(UNKNOWN_OPTION_MESSAGE)) return error;
  const code = await classifyYtDlpError(error.stderr, link);
  return new MediaError(code, `yt-dlp cannot fetch ${link.url}`, { cause: error });
}

function fetchMetadata(executable: string, link: VideoLink): Promise<VideoMetadata> {
  const args = [
    ...COMMON_ARGUMENTS,
    ...METADATA_ARGUMENTS,
    ...PLATFORM_METADATA_ARGUMENTS[link.platform],
  ];
  return runInTemporaryDirectory(async directory => {
    try {
      await runSubprocess(executable, [...args, '--', link.url], {
        timeoutMs: METADATA_TIMEOUT_MS,
        directory: { path: directory, maxSizeBytes: MAX_METADATA_SIZE_BYTES },
      });
    } catch (error) {
      throw await convertYtDlpError(error, link);
    }
    return readMetadata(directory, link.platform);
  });
}

async function downloadVideo(
  executable: string,
  link: VideoLink,
  outputDirectory: string,
): Promise<string | null> {
  const args = [...COMMON_ARGUMENTS, ...DOWNLOAD_ARGUMENTS];
  try {
    const stdout = await runSubprocess(executable, [...args, '--', link.url], {
      timeoutMs: DOWNLOAD_TIMEOUT_MS,
      directory: { path: outputDirectory, maxSizeBytes: MAX_DOWNLOAD_SIZE_BYTES },
    });
    return stdout.toString().trim() || null;
  } catch (error) {
    const hasNoUsableVideo =
      error instanceof SubprocessError &&
      (error.reason === 'directory_limit' || PHOTO_POST_MESSAGE.test(error.stderr));
    if (hasNoUsableVideo) return null;
    throw await convertYtDlpError(error, link);
  }
}

export function createYtDlpVideoFetcher(
  settings: Pick<MediaSettings, 'YT_DLP_PATH'>,
): VideoFetcher {
  const executable = settings.YT_DLP_PATH;
  return {
    resolveShortLink,
    fetchMetadata: link => fetchMetadata(executable, link),
    downloadVideo: (link, outputDirectory) => downloadVideo(executable, link, outputDirectory),
  };
}
