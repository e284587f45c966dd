import type { ShortLink, VideoLink } from './videoLinks.js';

/** Beyond either limit, only the caption and the subtitles are used. */
export const MAX_VIDEO_DURATION_SECONDS = 600;
export const MAX_VIDEO_SIZE_BYTES = 200 * 1024 * 1024;

export interface VideoMetadata {
  caption: string;
  /** The text of the platform's subtitles; empty when it has none. */
  subtitles: string;
  locationHints: string[];
  creatorHandle?: string;
  /** The platform's cover image. */
  cover: Buffer | null;
}

/** Reads posts from the video platforms. A failure with a known cause is a `MediaError`. */
export interface VideoFetcher {
  resolveShortLink(link: ShortLink): Promise<VideoLink>;
  fetchMetadata(link: VideoLink): Promise<VideoMetadata>;
  /** Returns the file's path, or null when the post has no video or the video exceeds a limit. */
  downloadVideo(link: VideoLink, outputDirectory: string): Promise<string | null>;
}
