import { difference, differenceWith, maxBy } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { hasSyllabicScript, listNgramKeys } from '../venues/names.js';
import { isGenericWord, isOrdinaryWord } from '../venues/vocabulary.js';
import { areSynonyms, isTopicWord } from './lexicon.js';
import { segmentTag } from './segmentTag.js';

const MAX_JOINED_WORD_COUNT = 3;
const MIN_ABBREVIATION_LENGTH = 4;
export const MIN_MISSPELLED_LENGTH = 5;
export const MAX_EDIT_RATE = 0.2;

/** How the words of a name in a post relate to those of a venue's name. */
interface NameAlignment {
  spanWords: string[];
  /** The words of the span that the venue's name lacks. */
  addedWords: string[];
  /** The words of the venue's name that the span lacks. */
  omittedWords: string[];
  /** The remaining words of the venue's name. */
  sharedWords: string[];
  /** Whether the shared words differ in an ending or in their order. */
  isInflected: boolean;
  isMisspelled: boolean;
}

/** Removes each run of words that is in `runs` when written without spaces. */
export function removeRuns(words: string[], runs: Pick<Set<string>, 'has'>): string[] {
  const isRemoved = words.map(() => false);
  for (let start = 0; start < words.length; start += 1) {
    let run = '';
    for (let end = start; end < Math.min(words.length, start + MAX_JOINED_WORD_COUNT); end += 1) {
      run += words[end];
      if (runs.has(run)) isRemoved.fill(true, start, end + 1);
    }
  }
  return words.filter((_, index) => !isRemoved[index]);
}

/** Also removes the topics of two words, such as "dim sum". */
export function removeTopicWords(words: string[]): string[] {
  return removeRuns(words, { has: isTopicWord });
}

function removeSharedWords(words: string[], otherWords: string[]): string[] {
  if (words.join('') === otherWords.join('')) return [];
  return removeRuns(words, new Set(listNgramKeys(otherWords, MAX_JOINED_WORD_COUNT)));
}

/** Splits `text` at the venue's words, longest first, and the rest by the dictionary. */
function splitUnspacedText(text: string, venueWords: string[]): string[] {
  const isInText = (word: string): boolean =>
    word.length > 2 || hasSyllabicScript(word) ? text.includes(word) : text.startsWith(word);
  const word = maxBy(venueWords.filter(isInText), ({ length }) => length);
  if (!word) return segmentTag(text);
  const start = text.indexOf(word);
  const otherWords = venueWords.toSpliced(venueWords.indexOf(word), 1);
  return [
    ...splitUnspacedText(text.slice(0, start), otherWords),
    word,
    ...splitUnspacedText(text.slice(start + word.length), otherWords),
  ];
}

export function getEditRate(first: string, second: string): number {
  return getEditDistance(first, second) / Math.max(1, first.length, second.length);
}

/** "Luigi" and "Luigi's", "deli" and "delicatessen", or "pizza" and "pizzeria". */
function isInflection(first: string, second: string): boolean {
  if (areSynonyms(first, second)) return true;
  const [shorter = '', longer = ''] =
    first.length < second.length ? [first, second] : [second, first];
  if (shorter.length < MIN_ABBREVIATION_LENGTH - 1 || !longer.startsWith(shorter)) return false;
  const isAbbreviation =
    shorter.length >= MIN_ABBREVIATION_LENGTH && isGenericWord(shorter) && isGenericWord(longer);
  return isAbbreviation || longer === `${shorter}s`;
}

/** An inflection or a typo, but not another word such as "batter" for "butter". */
function isSpellingVariant(first: string, second: string): boolean {
  if (isInflection(first, second)) return true;
  if (Math.min(first.length, second.length) < MIN_MISSPELLED_LENGTH) return false;
  return (
    getEditRate(first, second) <= MAX_EDIT_RATE &&
    !(isOrdinaryWord(first) && isOrdinaryWord(second))
  );
}

/** `isUnspaced` says that the boundaries between `words` are a guess, as in a handle. */
export function alignNames(
  words: string[],
  venueWords: string[],
  isUnspaced: boolean,
): NameAlignment {
  const spanWords = isUnspaced ? splitUnspacedText(words.join(''), venueWords) : words;
  const unequalSpanWords = removeSharedWords(spanWords, venueWords);
  const unequalVenueWords = removeSharedWords(venueWords, spanWords);
  const omittedWords = differenceWith(unequalVenueWords, unequalSpanWords, isSpellingVariant);
  const addedWords = differenceWith(unequalSpanWords, unequalVenueWords, isSpellingVariant);
  const sharedWords = difference(venueWords, omittedWords);
  const variedWords = difference(unequalVenueWords, omittedWords);
  const misspelledWords = differenceWith(variedWords, unequalSpanWords, isInflection);
  const isReordered =
    variedWords.length === 0 && difference(spanWords, addedWords).join('') !== sharedWords.join('');
  return {
    spanWords,
    addedWords,
    omittedWords,
    sharedWords,
    isInflected: misspelledWords.length < variedWords.length || isReordered,
    isMisspelled: misspelledWords.length > 0,
  };
}
