import { MediaError } from '../src/clues/mediaError.js';
import { createSampleVideoFetcher } from './sampleVideoFetcher.js';

async function rejectLink({ url }: { url: string }): Promise<never> {
  throw new MediaError('video_unavailable', `${url} is not a sample link`);
}

/** Answers the sample links and reports every other video as unavailable, without a request. */
export const offlineVideoFetcher = createSampleVideoFetcher({
  resolveShortLink: rejectLink,
  fetchMetadata: rejectLink,
  downloadVideo: rejectLink,
});
