import type { Clues } from '../../clues/clues.js';
import { probeVideo } from '../../clues/ffmpeg.js';
import { transcribeSpeech } from '../../clues/speech/transcribeSpeech.js';
import { createVideoThumbnail } from '../../clues/thumbnails.js';
import { MAX_VIDEO_DURATION_SECONDS, MAX_VIDEO_SIZE_BYTES } from '../../clues/videoFetcher.js';
import {
  addChannelClues,
  EMPTY_CLUES,
  findMentions,
  hasConfidentMention,
  settleThumbnail,
  type Analysis,
  type AnalysisContext,
  type MatchedClues,
} from './analysis.js';
import { addScreenText } from './screenText.js';

/** Adds on-screen text and speech to `captionClues`. Throws a MediaError for a corrupt file. */
export async function analyzeVideo(
  context: AnalysisContext,
  videoPath: string,
  captionClues: Clues = EMPTY_CLUES,
): Promise<Analysis> {
  const [video, match] = await Promise.all([
    probeVideo(videoPath),
    findMentions(context, captionClues),
  ]);
  let result: MatchedClues = { clues: captionClues, match, failedChannels: [] };
  if (
    video.durationSeconds > MAX_VIDEO_DURATION_SECONDS ||
    video.sizeBytes > MAX_VIDEO_SIZE_BYTES
  ) {
    return { ...result, thumbnail: null };
  }

  const thumbnail = video.frameSize && settleThumbnail(context, createVideoThumbnail(video));
  await context.onStep?.('reading_text');
  result = await addScreenText(context, result, { media: { video }, method: 'lines' });

  if (video.hasAudio && !result.clues.transcript && !hasConfidentMention(result.match)) {
    await context.onStep?.('transcribing');
    result = await addChannelClues(context, result, 'speech', async () => ({
      transcript: await transcribeSpeech(video, context.settings.POCKETSPHINX_MODEL_DIRECTORY),
      transcriptOrigin: 'speech_recognition',
    }));
  }
  return { ...result, thumbnail: await thumbnail };
}
