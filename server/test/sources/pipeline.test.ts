import { addMinutes } from 'date-fns';
import { existsSync } from 'node:fs';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createSampleLink, createSampleShortLink } from '../../dev/samples/posts.js';
import { MediaError } from '../../src/clues/mediaError.js';
import { claimSource, publishResult } from '../../src/sources/jobs/attempts.js';
import { skipUnlessInstalled } from '../support/executables.js';
import { importSampleIndex } from '../support/sampleIndex.js';
import {
  createUser,
  runDelayedJobs,
  runPendingJobs,
  sendRequest,
  workerDependencies,
} from '../support/testApp.js';
import { db } from '../support/testDatabase.js';
import {
  analyzeSample,
  getSource,
  listStoredFiles,
  runPeriodicJob,
  submitSample,
  submitScreenshot,
  submitUrl,
} from './sourceRequests.js';

const { videoFetcher, textRecognizer } = workerDependencies;
const BLOCKED_ERROR = new MediaError('platform_blocked', 'HTTP Error 429');

let user;

await importSampleIndex(db);

beforeEach(async () => {
  user = await createUser();
});

afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function analyzeScreenshot() {
  const id = await submitScreenshot(user);
  await runPendingJobs();
  return getSource(user, id);
}

describe('a caption', () => {
  it('is published without a download when it is decisive', async () => {
    const downloadSpy = vi.spyOn(videoFetcher, 'downloadVideo');

    const source = await analyzeSample(user, 'captionOnly');

    expect(source).toMatchObject({ status: 'needs_review', step: null, title: 'Kumo Ramen' });
    expect(downloadSpy).not.toHaveBeenCalled();
  });

  it('shows its text but no candidates while the video is analyzed', async () => {
    const id = await submitSample(user, 'ambiguousChain');
    let interimSource;
    vi.spyOn(videoFetcher, 'downloadVideo').mockImplementation(async () => {
      interimSource = await getSource(user, id);
      return null;
    });

    await runPendingJobs();

    expect(interimSource).toMatchObject({
      status: 'processing',
      step: 'downloading_video',
      title: expect.stringContaining('Casa Sol'),
      mentions: [],
    });
  });

  it('stands when the post has no usable video', async () => {
    vi.spyOn(videoFetcher, 'downloadVideo').mockResolvedValue(null);

    expect((await analyzeSample(user, 'ambiguousChain')).status).toBe('needs_correction');
  });

  it('stands when the download fails', async () => {
    vi.spyOn(videoFetcher, 'downloadVideo').mockRejectedValue(
      new MediaError('video_unavailable', ''),
    );

    const source = await analyzeSample(user, 'ambiguousChain');

    expect(source).toMatchObject({ status: 'needs_correction', errorCode: null });
  });

  it('is stored although it holds a NUL byte and a lone surrogate', async () => {
    const caption = 'Kumo Ramen in Portland \0\ud83c';
    vi.spyOn(videoFetcher, 'fetchMetadata').mockResolvedValue({
      caption,
      subtitles: '',
      locationHints: [],
      creatorHandle: 'chef\0',
      cover: null,
    });

    expect((await analyzeSample(user)).status).toBe('needs_review');
  });
});

describe('a video', () => {
  beforeEach(context => skipUnlessInstalled(context, 'ffmpeg', 'ffprobe'));

  it('yields the venue that is named only on screen', async () => {
    const source = await analyzeSample(user, 'onScreenOnly');

    expect(source).toMatchObject({ status: 'needs_review', title: 'Little Fold' });
  });

  it('fails as unreadable when it is corrupt', async () => {
    const source = await analyzeSample(user, 'corrupt');

    expect(source).toMatchObject({ status: 'failed', errorCode: 'unreadable_video' });
  });

  it('is deleted when its job ends', async () => {
    const downloadSpy = vi.spyOn(videoFetcher, 'downloadVideo');

    await analyzeSample(user, 'corrupt');

    expect(existsSync(downloadSpy.mock.settledResults[0].value)).toBe(false);
  });
});

describe('a screenshot', () => {
  it('yields the venue in its text', async () => {
    expect(await analyzeScreenshot()).toMatchObject({ status: 'needs_review', title: "Luigi's" });
  });

  it('ends in no_place when its text names no venue', async () => {
    vi.spyOn(textRecognizer, 'recognizeText').mockResolvedValue([]);

    expect(await analyzeScreenshot()).toMatchObject({ status: 'no_place', errorCode: null });
  });

  it('ends in failed, not no_place, when text recognition fails', async () => {
    vi.spyOn(textRecognizer, 'recognizeText').mockRejectedValue(new Error('Out of memory'));

    expect(await analyzeScreenshot()).toMatchObject({
      status: 'failed',
      errorCode: 'processing_failed',
    });
  });
});

describe('a platform error', () => {
  it('fails a removed video at once', async () => {
    const source = await analyzeSample(user, 'removed');

    expect(source).toMatchObject({
      status: 'failed',
      errorCode: 'video_unavailable',
      canRetry: true,
    });
  });

  it('delays the next attempt of a blocked request', async () => {
    const fetchSpy = vi.spyOn(videoFetcher, 'fetchMetadata').mockRejectedValueOnce(BLOCKED_ERROR);

    const source = await analyzeSample(user);

    expect(source).toMatchObject({ status: 'processing', step: 'waiting_to_retry' });
    expect(fetchSpy).toHaveBeenCalledOnce();
  });

  it('is cleared when a later attempt succeeds', async () => {
    vi.spyOn(videoFetcher, 'fetchMetadata').mockRejectedValueOnce(BLOCKED_ERROR);
    const { id } = await analyzeSample(user);

    await runDelayedJobs();

    expect(await getSource(user, id)).toMatchObject({ status: 'needs_review', errorCode: null });
  });

  it('fails the source after the third blocked attempt', async () => {
    const { id } = await analyzeSample(user, 'blocked');

    await runDelayedJobs();
    await runDelayedJobs();

    expect(await getSource(user, id)).toMatchObject({
      status: 'failed',
      errorCode: 'platform_blocked',
    });
  });

  it('does not lose a short link that cannot be resolved when it is shared', async () => {
    vi.spyOn(videoFetcher, 'resolveShortLink').mockRejectedValueOnce(BLOCKED_ERROR);
    const { id } = (await submitUrl(user, createSampleShortLink('captionOnly'))).json();

    await runPendingJobs();

    expect(await getSource(user, id)).toMatchObject({
      status: 'needs_review',
      url: createSampleLink('captionOnly'),
    });
  });
});

describe('recovery', () => {
  it('leaves a source with a fresh heartbeat to its worker', async () => {
    const { id } = await analyzeSample(user, 'blocked');
    await claimSource(db, id, 'analyze_caption');
    await db.$client.query('SELECT graphile_worker.remove_job($1)', [`source:${id}`]);

    await runPeriodicJob('recover_stalled_sources');

    expect((await getSource(user, id)).step).toBe('reading_caption');
  });

  it('does not shorten the delay of a waiting job', async () => {
    const { url } = await analyzeSample(user, 'blocked');
    const fetchSpy = vi.spyOn(videoFetcher, 'fetchMetadata');
    vi.setSystemTime(addMinutes(new Date(), 1));

    await runPeriodicJob('recover_stalled_sources');

    expect(fetchSpy).not.toHaveBeenCalledWith(expect.objectContaining({ url }));
  });

  it('ignores the result of an attempt that a later one has replaced', async () => {
    const id = await submitSample(user);
    const replacedAttempt = await claimSource(db, id, 'analyze_caption');
    await claimSource(db, id, 'analyze_caption');

    await publishResult(db, replacedAttempt, {}, 'processing_failed');
    await runPendingJobs();

    expect((await getSource(user, id)).status).toBe('needs_review');
  });
});

it('changes the ETag of GET /sources when a result is published', async () => {
  await submitSample(user);
  const { etag } = (await sendRequest(user, 'GET', '/sources')).headers;

  await runPendingJobs();

  expect((await sendRequest(user, 'GET', '/sources')).headers.etag).not.toBe(etag);
});

it('writes nothing after the account is deleted during a job', async () => {
  await submitSample(user);
  const { fetchMetadata } = videoFetcher;
  vi.spyOn(videoFetcher, 'fetchMetadata').mockImplementation(async link => {
    await sendRequest(user, 'DELETE', '/account');
    return fetchMetadata(link);
  });
  const writeSpy = vi.spyOn(workerDependencies.fileStore, 'write');

  await runPendingJobs();

  const { rowCount } = await db.$client.query('SELECT FROM sources WHERE user_id = $1', [user.id]);
  expect([rowCount, writeSpy.mock.calls]).toEqual([0, []]);
});

it('purges a thumbnail whose write was in progress when the account was deleted', async () => {
  await submitSample(user);
  const { fileStore } = workerDependencies;
  vi.spyOn(fileStore, 'write').mockImplementationOnce(async (path, content) => {
    await sendRequest(user, 'DELETE', '/account');
    await runPendingJobs();
    await fileStore.write(path, content);
  });
  await runPendingJobs();
  expect(await listStoredFiles(user)).toHaveLength(1);

  await runDelayedJobs();

  expect(await listStoredFiles(user)).toEqual([]);
});
