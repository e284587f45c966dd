import type { Clues } from '../../clues/clues.js';
import type { VideoFile } from '../../clues/ffmpeg.js';
import { probeVideo } from '../../clues/probeVideo.js';
import { SubprocessError } from '../../clues/subprocess.js';
import { createVideoThumbnail } from '../../clues/thumbnails.js';
import { MAX_VIDEO_DURATION_SECONDS, MAX_VIDEO_SIZE_BYTES } from '../../clues/videoFetcher.js';
import {
  EMPTY_CLUES,
  hasConfidentMention,
  matchInitialClues,
  type Analysis,
  type AnalysisContext,
  type MatchedClues,
} from './analysis.js';
import { addScreenText, addSignText } from './screenText.js';
import { addSpeech } from './speech.js';

function exceedsLimits({ durationSeconds, sizeBytes }: VideoFile): boolean {
  return durationSeconds > MAX_VIDEO_DURATION_SECONDS || sizeBytes > MAX_VIDEO_SIZE_BYTES;
}

async function addVideoClues(
  context: AnalysisContext,
  previous: MatchedClues,
  video: VideoFile,
): Promise<Analysis> {
  const [thumbnail, withText] = await Promise.all([
    video.frameSize && createVideoThumbnail(video),
    addScreenText(context, previous, { video }),
  ]);
  const needsSpeech =
    video.hasAudio && !withText.clues.transcript && !hasConfidentMention(withText.match);
  const withSpeech = needsSpeech ? await addSpeech(context, withText, video) : withText;
  return { ...(await addSignText(context, withSpeech, { video })), thumbnail };
}

/** Adds on-screen text and speech to `captionClues`. Throws a MediaError for a corrupt file. */
export async function analyzeVideo(
  context: AnalysisContext,
  videoPath: string,
  captionClues: Clues = EMPTY_CLUES,
): Promise<Analysis> {
  const captionResult = { ...(await matchInitialClues(context, captionClues)), thumbnail: null };
  try {
    const video = await probeVideo(videoPath);
    return exceedsLimits(video)
      ? captionResult
      : await addVideoClues(context, captionResult, video);
  } catch (error) {
    // Both channels depend on ffmpeg, which is missing or hung.
    if (!(error instanceof SubprocessError)) throw error;
    context.logger.error({ err: error }, 'Clue channels ocr and speech failed');
    return { ...captionResult, failedChannels: ['ocr', 'speech'] };
  }
}
