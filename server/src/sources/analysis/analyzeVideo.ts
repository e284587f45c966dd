import type { Clues } from '../../clues/clues.js';
import { probeVideo } from '../../clues/ffmpeg.js';
import { createVideoThumbnail } from '../../clues/thumbnails.js';
import { MAX_VIDEO_DURATION_SECONDS, MAX_VIDEO_SIZE_BYTES } from '../../clues/videoFetcher.js';
import {
  EMPTY_CLUES,
  hasConfidentMention,
  matchInitialClues,
  settleThumbnail,
  type Analysis,
  type AnalysisContext,
} from './analysis.js';
import { addScreenText, addSignText } from './screenText.js';
import { addSpeech } from './speech.js';

/** Adds on-screen text and speech to `captionClues`. Throws a MediaError for a corrupt file. */
export async function analyzeVideo(
  context: AnalysisContext,
  videoPath: string,
  captionClues: Clues = EMPTY_CLUES,
): Promise<Analysis> {
  const video = await probeVideo(videoPath);
  let result = await matchInitialClues(context, captionClues);
  if (
    video.durationSeconds > MAX_VIDEO_DURATION_SECONDS ||
    video.sizeBytes > MAX_VIDEO_SIZE_BYTES
  ) {
    return { ...result, thumbnail: null };
  }

  const thumbnail = video.frameSize && settleThumbnail(context, createVideoThumbnail(video));
  result = await addScreenText(context, result, { video });
  if (video.hasAudio && !captionClues.transcript && !hasConfidentMention(result.match)) {
    result = await addSpeech(context, result, video);
  }
  result = await addSignText(context, result, { video });
  return { ...result, thumbnail: await thumbnail };
}
