import { sumBy } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import type { VenueSummary } from './lookup.js';
import { splitWords } from './names.js';
import { listNameVariants, removeOptionalWords } from './venueKeys.js';
import { getWordRarity } from './vocabulary.js';

const LETTERS_PER_TYPO = 4;
const MAX_TYPO_COUNT = 2;

/** Relevance, from 0 to 1 before `inScope` is added. */
export const SCORES = {
  exact: 1,
  prefix: 0.9,
  typo: 0.75,
  address: 0.7,
  /** The maximum for a query that matches word by word instead of as a whole. */
  words: 0.85,
  minimum: 0.45,
  inScope: 0.4,
};

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function scoreSpelling(typed: string, expected: string): number {
  if (typed === expected) return SCORES.exact;
  if (expected.startsWith(typed)) return SCORES.prefix;
  const editCount = Math.min(
    getEditDistance(typed, expected),
    getEditDistance(typed, expected.slice(0, typed.length)) + 1,
  );
  const isTransposition = editCount === 2 && sortLetters(typed) === sortLetters(expected);
  const typoCount = isTransposition ? 1 : editCount;
  const maxTypoCount = Math.min(
    MAX_TYPO_COUNT,
    Math.max(typed.length, expected.length) / LETTERS_PER_TYPO,
  );
  return typoCount <= maxTypoCount ? SCORES.typo ** typoCount : 0;
}

function scoreWord(queryWord: string, nameWords: string[], addressWords: string[]): number {
  const nameScores = nameWords.map((word, index) => {
    const isPrefix = nameWords.slice(index).join('').startsWith(queryWord);
    return Math.max(scoreSpelling(queryWord, word), isPrefix ? SCORES.prefix : 0);
  });
  return Math.max(...nameScores, addressWords.includes(queryWord) ? SCORES.address : 0);
}

function getWordWeight(word: string): number {
  return 1 + getWordRarity(word);
}

/** Compares the query with each name as a whole, and word by word with the name and the address. */
export function scoreSearchResult(queryWords: string[], venue: VenueSummary): number {
  const addressWords =
    queryWords.length > 1 ? splitWords(`${venue.address ?? ''} ${venue.city ?? ''}`) : [];
  const requiredKey = removeOptionalWords(queryWords).join('');
  const scores = listNameVariants(venue).flatMap(({ words }) => {
    const matchedWeight = sumBy(
      queryWords,
      word => scoreWord(word, words, addressWords) * getWordWeight(word),
    );
    return [
      scoreSpelling(queryWords.join(''), words.join('')),
      requiredKey ? scoreSpelling(requiredKey, removeOptionalWords(words).join('')) : 0,
      (SCORES.words * matchedWeight) / sumBy(queryWords, getWordWeight),
    ];
  });
  return Math.max(0, ...scores);
}
