import { dropRightWhile, dropWhile, orderBy, sumBy } from 'es-toolkit';
import { distance } from 'fastest-levenshtein';
import type { Word } from './tesseract.js';

const NON_ALPHANUMERIC = /[^\p{L}\p{N}]/gu;
const SPACE_BETWEEN_IDEOGRAPHS =
  /(?<=[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}]) (?=[\p{scx=Han}\p{scx=Hira}\p{scx=Kana}])/gu;
const LEADING_SYMBOLS = /^[^\p{L}\p{N}\p{Sc}@#]+/u;
const MAX_NOISE_WORD_LENGTH = 2;
/** Tesseract's confidence in a reading of background texture. */
const NOISE_CONFIDENCE = 60;

/** Recognized text, with a confidence from 0 to 100. */
export type Reading = Word;

function getComparisonKey(text: string): string {
  return text.toLowerCase().replace(NON_ALPHANUMERIC, '');
}

/** Whether `word` is a misread emoji, icon or background region. */
function isNoiseWord({ text, confidence }: Word): boolean {
  const { length } = getComparisonKey(text);
  return length === 0 || (length <= MAX_NOISE_WORD_LENGTH && confidence < NOISE_CONFIDENCE);
}

export function joinReadings(readings: Reading[]): Reading {
  const length = sumBy(readings, ({ text }) => text.length);
  return {
    text: readings
      .map(({ text }) => text)
      .join(' ')
      .replace(SPACE_BETWEEN_IDEOGRAPHS, ''),
    confidence: sumBy(readings, ({ text, confidence }) => (text.length / length) * confidence),
  };
}

/** Joins the words of a line, without the noise words at its ends. */
export function joinWords(words: Word[]): Reading {
  const { text, confidence } = joinReadings(
    dropRightWhile(dropWhile(words, isNoiseWord), isNoiseWord),
  );
  return { text: text.replace(LEADING_SYMBOLS, ''), confidence };
}

/** Ranks the readings of one text: the complete and certain one first. */
export function getReadingScore({ text, confidence }: Reading): number {
  return getComparisonKey(text).length * (confidence - NOISE_CONFIDENCE);
}

/**
 * Returns the best reading of each distinct text, in the order of `readings`. A reading repeats
 * another when it is its beginning, or differs from it by no more than its own uncertainty.
 */
export function removeRepeatedReadings(readings: Reading[]): Reading[] {
  const keptByKey = new Map<string, Reading>();
  for (const reading of orderBy(readings, [getReadingScore], ['desc'])) {
    const key = getComparisonKey(reading.text);
    const maxEditCount = key.length * (1 - reading.confidence / 100);
    const isRepeated = [...keptByKey.keys()].some(
      keptKey => keptKey.startsWith(key) || distance(key, keptKey) <= maxEditCount,
    );
    if (!isRepeated) keptByKey.set(key, reading);
  }
  return orderBy([...keptByKey.values()], [reading => readings.indexOf(reading)], ['asc']);
}
