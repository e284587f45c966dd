import type { Clues } from '../clues/clues.js';

/** Up to 120 code points of the first line that is not blank. */
const TITLE_PATTERN = /\S.{0,119}/u;

/** The caption's first line, or else the longest line of on-screen text. */
export function getSourceTitle(clues: Clues | null): string | null {
  if (!clues) return null;

  const [longestOcrLine] = clues.ocrText.split('\n').sort((a, b) => b.length - a.length);
  return TITLE_PATTERN.exec(`${clues.caption}\n${longestOcrLine}`)?.[0].trim() ?? null;
}
