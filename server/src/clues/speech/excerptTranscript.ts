import { escapeRegExp, uniq } from 'es-toolkit';
import { INTRODUCTIONS } from './vocabulary.js';

const LEADING_WORDS = [...INTRODUCTIONS, 'at', 'in'].join('|');

/** Reduces `transcript` to `matchedTexts` and their introductions; its other words are unreliable. */
export function excerptTranscript(transcript: string, matchedTexts: string[]): string {
  if (matchedTexts.length === 0) return '';
  const names = matchedTexts
    .toSorted((a, b) => b.length - a.length)
    .map(escapeRegExp)
    .join('|');
  const excerpts = transcript.match(
    new RegExp(`(?:\\b(?:(?:${LEADING_WORDS}) )?(?:${names})\\b ?)+`, 'g'),
  );
  return uniq((excerpts ?? []).map(excerpt => excerpt.trim())).join(' … ');
}
