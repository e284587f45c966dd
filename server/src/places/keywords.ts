import type { Clues } from '../clues/clues.js';

export const MAX_KEYWORDS_LENGTH = 1000;

const WORD_PATTERN = /[\p{L}\p{M}\p{N}]+/gu;
const ACCENT_OR_APOSTROPHE_PATTERN = /[\u0300-\u036f'’]/g;

/**
 * The distinct words of `clues`, folded as the app folds a query so that the phone need not fold
 * them. The least reliable channels come last, where the limit cuts.
 */
export function extractKeywords({ caption, locationHints, ocrText, transcript }: Clues): string {
  const words = [caption, ...locationHints, ocrText, transcript]
    .join(' ')
    .normalize('NFKD')
    .toLowerCase()
    .replace(ACCENT_OR_APOSTROPHE_PATTERN, '')
    .match(WORD_PATTERN);
  return [...new Set(words)].join(' ').slice(0, MAX_KEYWORDS_LENGTH).toWellFormed();
}
