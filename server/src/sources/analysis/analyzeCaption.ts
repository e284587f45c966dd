import type { Clues } from '../../clues/clues.js';
import { createThumbnail } from '../../clues/thumbnails.js';
import type { VideoMetadata } from '../../clues/videoFetcher.js';
import {
  limitClueText,
  matchInitialClues,
  settleThumbnail,
  type Analysis,
  type AnalysisContext,
} from './analysis.js';

/** Matches what a platform tells about a post, without the video itself. */
export async function analyzeCaption(
  context: AnalysisContext,
  metadata: VideoMetadata,
): Promise<Analysis> {
  const clues: Clues = {
    caption: limitClueText(metadata.caption),
    transcript: limitClueText(metadata.subtitles),
    transcriptOrigin: metadata.subtitles ? 'subtitles' : undefined,
    ocrText: '',
    locationHints: metadata.locationHints.map(limitClueText),
    creatorHandle: metadata.creatorHandle && limitClueText(metadata.creatorHandle),
  };
  const [result, thumbnail] = await Promise.all([
    matchInitialClues(context, clues),
    metadata.cover && settleThumbnail(context, createThumbnail(metadata.cover)),
  ]);
  return { ...result, thumbnail };
}
