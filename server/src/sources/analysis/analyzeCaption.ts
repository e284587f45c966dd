import type { Clues } from '../../clues/clues.js';
import { createThumbnail } from '../../clues/thumbnails.js';
import type { VideoMetadata } from '../../clues/videoFetcher.js';
import {
  limitClueText,
  matchInitialClues,
  type Analysis,
  type AnalysisContext,
} from './analysis.js';

/** A source is usable without a thumbnail, so a corrupt cover is only logged. */
function createCoverThumbnail(context: AnalysisContext, cover: Buffer): Promise<Buffer | null> {
  return createThumbnail(cover).catch((error: unknown) => {
    context.logger.warn({ err: error }, 'Thumbnail creation failed');
    return null;
  });
}

/** Matches a post's `metadata`, without downloading its video. */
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
    metadata.cover && createCoverThumbnail(context, metadata.cover),
  ]);
  return { ...result, thumbnail };
}
