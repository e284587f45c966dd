import { escapeRegExp } from 'es-toolkit';

export interface ClueSegment {
  text: string;
  isMatch: boolean;
}

/** How much text an excerpt keeps before its first match, and after each match. */
const CONTEXT_LENGTH = 28;

/** Splits `text` at each of `matchedTexts`, preferring the longest where they overlap. */
export function splitIntoSegments(text: string, matchedTexts: string[]): ClueSegment[] {
  const alternatives = matchedTexts
    .filter(Boolean)
    .sort((a, b) => b.length - a.length)
    .map(escapeRegExp);
  const parts =
    alternatives.length > 0 ? text.split(new RegExp(`(${alternatives.join('|')})`)) : [text];
  // With one capture group, split puts the matches at the odd indexes.
  return parts.map((part, index) => ({ text: part, isMatch: index % 2 === 1 }));
}

// Array.from splits by code point, so a cut never divides an emoji's surrogate pair.
const keepFirstWords = (text: string): string =>
  Array.from(text).slice(0, CONTEXT_LENGTH).join('').replace(/ \S*$/, '');
const keepLastWords = (text: string): string =>
  Array.from(text)
    .slice(-CONTEXT_LENGTH)
    .join('')
    .replace(/^\S* (?:· )?/, '');

/** `text` on one line, with long stretches before and between its matches cut out. */
export function createExcerpt(text: string, matchedTexts: string[]): ClueSegment[] {
  const segments = splitIntoSegments(text.trim(), matchedTexts);
  return segments.map((segment, index) => {
    const line = segment.text.replace(/\s+/g, ' ');
    const isLast = index === segments.length - 1;
    const maxLength = index === 0 ? CONTEXT_LENGTH : 2 * CONTEXT_LENGTH;
    if (segment.isMatch || isLast || line.length <= maxLength) return { ...segment, text: line };
    return {
      ...segment,
      text: `${index === 0 ? '' : keepFirstWords(line)}…${keepLastWords(line)}`,
    };
  });
}
