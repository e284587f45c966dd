import { copyFile, readFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { MediaError } from '../src/clues/mediaError.js';
import type { VideoFetcher } from '../src/clues/videoFetcher.js';
import { parseVideoLink } from '../src/clues/videoLinks.js';
import { getSampleCoverPath, getSampleVideoPath } from './samples/mediaPaths.js';
import {
  createSampleLink,
  parseSampleVideoId,
  SAMPLE_CREATOR_HANDLE,
  SAMPLE_POSTS,
  type SamplePostName,
} from './samples/posts.js';

function assertFetchable(name: SamplePostName): void {
  if (name === 'removed') throw new MediaError('video_unavailable', 'The sample post is removed');
  if (name === 'blocked') throw new MediaError('platform_blocked', 'The sample post is blocked');
}

/** Answers the sample links from local files, and passes every other link to `fallback`. */
export function createSampleVideoFetcher(fallback: VideoFetcher): VideoFetcher {
  return {
    async resolveShortLink(shortLink) {
      const sample = parseSampleVideoId(basename(shortLink.url));
      const link = sample && parseVideoLink(createSampleLink(sample.name, sample.serial));
      return link?.videoId ? link : fallback.resolveShortLink(shortLink);
    },

    async fetchMetadata(link) {
      const sample = parseSampleVideoId(link.videoId);
      if (!sample) return fallback.fetchMetadata(link);

      assertFetchable(sample.name);
      return {
        caption: SAMPLE_POSTS[sample.name].caption,
        subtitles: '',
        locationHints: [],
        creatorHandle: SAMPLE_CREATOR_HANDLE,
        cover: await readFile(getSampleCoverPath(sample.name)),
      };
    },

    async downloadVideo(link, outputDirectory) {
      const sample = parseSampleVideoId(link.videoId);
      if (!sample) return fallback.downloadVideo(link, outputDirectory);

      assertFetchable(sample.name);
      const videoPath = join(outputDirectory, 'media.mp4');
      await copyFile(getSampleVideoPath(sample.name), videoPath);
      return videoPath;
    },
  };
}
