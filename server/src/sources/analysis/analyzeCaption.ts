import type { Clues } from '../../clues/clues.js';
import { createThumbnail } from '../../clues/thumbnails.js';
import type { VideoMetadata } from '../../clues/videoFetcher.js';
import { findMentions, settleThumbnail, type Analysis, type AnalysisContext } from './analysis.js';

/** Twice YouTube's limit for a description, and about 10 minutes of subtitles. */
const MAX_TEXT_LENGTH = 10_000;

/** PostgreSQL's jsonb accepts neither NUL nor a lone surrogate. */
function sanitizeText(text: string): string {
  return text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', '').toWellFormed();
}

/** Matches what a platform tells about a post, without the video itself. */
export async function analyzeCaption(
  context: AnalysisContext,
  metadata: VideoMetadata,
): Promise<Analysis> {
  const clues: Clues = {
    caption: sanitizeText(metadata.caption),
    transcript: sanitizeText(metadata.subtitles),
    transcriptOrigin: metadata.subtitles ? 'subtitles' : undefined,
    ocrText: '',
    locationHints: metadata.locationHints.map(sanitizeText),
    creatorHandle: metadata.creatorHandle,
  };
  const [match, thumbnail] = await Promise.all([
    findMentions(context, clues),
    metadata.cover && settleThumbnail(context, createThumbnail(metadata.cover)),
  ]);
  return { clues, match, thumbnail, failedChannels: [] };
}
