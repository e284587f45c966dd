import type { Logger } from 'pino';
import type { Clues } from '../../clues/clues.js';
import type { MediaSettings } from '../../clues/mediaSettings.js';
import type { TextRecognizer } from '../../clues/ocr/textRecognizer.js';
import type { Queryable } from '../../db/client.js';
import { sanitizeText } from '../../http/schemas.js';
import { matchClues } from '../../matching/matchClues.js';
import type { MatchResult } from '../../matching/matchResult.js';

/** Twice YouTube's limit for a description, and about 10 minutes of subtitles. */
const MAX_CLUE_LENGTH = 10_000;

export const EMPTY_CLUES: Clues = { caption: '', transcript: '', ocrText: '', locationHints: [] };

type Channel = 'ocr' | 'speech';

export interface AnalysisContext {
  db: Queryable;
  logger: Logger;
  settings: MediaSettings;
  textRecognizer: TextRecognizer;
  /** The cities of the user's places. */
  savedCities: { city: string; lat: number; lon: number }[];
  onStep?: (step: 'reading_text' | 'transcribing') => Promise<void>;
}

export interface MatchedClues {
  clues: Clues;
  match: MatchResult;
  failedChannels: Channel[];
}

export interface Analysis extends MatchedClues {
  /** A JPEG. */
  thumbnail: Buffer | null;
}

export function hasConfidentMention(match: MatchResult): boolean {
  return match.mentions.some(mention => mention.isConfident);
}

/** Whether `match` is confident and has as many mentions as the caption announces. */
export function isDecisive(match: MatchResult): boolean {
  return hasConfidentMention(match) && match.mentions.length >= (match.announcedPlaceCount ?? 0);
}

/** Returns `text` in a form and length that can be stored with its source. */
export function limitClueText(text: string): string {
  return sanitizeText(text.slice(0, MAX_CLUE_LENGTH));
}

function findMentions({ db, savedCities }: AnalysisContext, clues: Clues): Promise<MatchResult> {
  return matchClues(db, clues, { savedCities });
}

export async function matchInitialClues(
  context: AnalysisContext,
  clues: Clues,
): Promise<MatchedClues> {
  return { clues, match: await findMentions(context, clues), failedChannels: [] };
}

/**
 * Adds the clues that `readClues` returns to `previous` and matches again. When `readClues` fails,
 * returns `previous` with `channel` added to `failedChannels`.
 */
export async function addChannelClues(
  context: AnalysisContext,
  previous: MatchedClues,
  channel: Channel,
  readClues: () => Promise<Partial<Clues>>,
): Promise<MatchedClues> {
  let clues: Clues;
  try {
    clues = { ...previous.clues, ...(await readClues()) };
  } catch (error) {
    context.logger.error({ err: error, channel }, 'Clue channel failed');
    return { ...previous, failedChannels: [...previous.failedChannels, channel] };
  }
  return { ...previous, clues, match: await findMentions(context, clues) };
}
