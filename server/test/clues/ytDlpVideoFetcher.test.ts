import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { createYtDlpVideoFetcher } from '../../src/clues/fetching/ytDlpVideoFetcher.js';
import { runInTemporaryDirectory } from '../../src/clues/temporaryDirectory.js';
import { skipUnlessInstalled } from '../support/executables.js';
import { COVER_FILE, startLoopbackPlatform, VIDEO_FILE } from './support/loopbackPlatform.js';
import { runUntilTimeout } from './support/timeouts.js';

const platform = await startLoopbackPlatform();
afterAll(() => platform.close());

const createFetcher = executable =>
  createYtDlpVideoFetcher({ YT_DLP_PATH: join(import.meta.dirname, 'support', executable) });

describe('with the real yt-dlp', () => {
  const fetcher = createFetcher('loopback-yt-dlp');
  const downloadPost = post =>
    runInTemporaryDirectory(async directory => {
      const path = await fetcher.downloadVideo(platform.publishPost(post), directory);
      return path && readFile(path);
    });

  beforeEach(context => skipUnlessInstalled(context, 'yt-dlp'));

  it("fetches a post's metadata", async () => {
    expect(await fetcher.fetchMetadata(platform.publishPost())).toEqual({
      caption: 'richest broth in Portland 🍜',
      subtitles: "we're at Kumo Ramen",
      locationHints: ['Kumo Ramen, Portland'],
      creatorHandle: 'chef',
      cover: COVER_FILE,
    });
  });

  it('keeps the caption when the subtitle request fails', async () => {
    const metadata = await fetcher.fetchMetadata(
      platform.publishPost({ subtitlePath: 'missing.vtt' }),
    );

    expect(metadata).toMatchObject({ caption: 'richest broth in Portland 🍜', subtitles: '' });
  });

  it.each([0, 2])('fetches the caption of a carousel with %i videos', async videoCount => {
    const metadata = await fetcher.fetchMetadata(platform.publishCarousel(videoCount));

    expect(metadata.caption).toBe('tacos in Portland');
  });

  it("downloads a post's video", async () => {
    expect(await downloadPost({})).toEqual(VIDEO_FILE);
  });

  it('does not download a video over 10 minutes', async () => {
    expect(await downloadPost({ duration: 601 })).toBeNull();
  });

  it('does not download a video over 200 MB', async () => {
    expect(await downloadPost({ videoPath: 'oversized.mp4' })).toBeNull();
  });

  it('reports a private post as unavailable', async () => {
    const link = platform.publishPost({ statusCode: 10216 });

    await expect(fetcher.fetchMetadata(link)).rejects.toMatchObject({ code: 'video_unavailable' });
  });

  it('reports throttling as transient', async () => {
    await expect(downloadPost({ httpStatus: 429 })).rejects.toMatchObject({
      code: 'platform_blocked',
    });
  });
});

it('reports a hung yt-dlp as transient', async () => {
  const fetcher = createFetcher('unresponsive-executable');

  const metadata = runUntilTimeout(() => fetcher.fetchMetadata(platform.publishPost()));

  await expect(metadata).rejects.toMatchObject({
    code: 'platform_blocked',
    cause: { reason: 'timeout' },
  });
});

it('reports an outdated yt-dlp as a subprocess error', async () => {
  const metadata = createFetcher('outdated-yt-dlp').fetchMetadata(platform.publishPost());

  await expect(metadata).rejects.toMatchObject({ name: 'SubprocessError', reason: 'exit_code' });
});

it('reports a missing yt-dlp as a subprocess error', async () => {
  const metadata = createFetcher('missing').fetchMetadata(platform.publishPost());

  await expect(metadata).rejects.toMatchObject({ name: 'SubprocessError', reason: 'not_started' });
});
