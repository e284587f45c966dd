import { compact, difference, differenceWith, maxBy } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { hasSyllabicScript, listNgrams } from '../venues/names.js';
import {
  encodePhonetically,
  removeGenericWords,
  removeOptionalWords,
} from '../venues/venueKeys.js';
import { isGenericWord, isOrdinaryWord } from '../venues/vocabulary.js';
import { isTag, type Span } from './extractSpans.js';
import { AREA_ABBREVIATIONS, getNameRarity, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';
import { segmentTag } from './segmentTag.js';
import { sumWeights, type Features } from './weights.js';

const MAX_JOINED_WORD_COUNT = 3;
/** Beyond this, a name is as unlikely to occur by chance as it can usefully be. */
const MAX_NAME_RARITY = 9;
const MIN_MISSPELLED_LENGTH = 5;
const MAX_EDIT_RATE = 0.2;
const MAX_PHONETIC_EDIT_RATE = 0.4;

/** The words that are in no run of words that `isMatch` accepts, written without spaces. */
function removeMatchingRuns(words: string[], isMatch: (run: string) => boolean): string[] {
  const isRemoved = words.map(() => false);
  words.forEach((_, start) => {
    for (
      let end = start + 1;
      end <= Math.min(words.length, start + MAX_JOINED_WORD_COUNT);
      end += 1
    ) {
      if (isMatch(words.slice(start, end).join(''))) isRemoved.fill(true, start, end);
    }
  });
  return words.filter((_, index) => !isRemoved[index]);
}

export function removeAreaWords(words: string[], areaKeys: Set<string>): string[] {
  return removeMatchingRuns(words, run => areaKeys.has(run));
}

/** Splits a tag at the venue's words, longest first, and the rest by the dictionary. */
function splitTag(text: string, venueWords: string[]): string[] {
  const isInText = (word: string): boolean =>
    word.length > 2 ? text.includes(word) : text.startsWith(word);
  const word = maxBy(venueWords.filter(isInText), ({ length }) => length);
  if (!word) return segmentTag(text);
  const start = text.indexOf(word);
  const otherWords = venueWords.toSpliced(venueWords.indexOf(word), 1);
  return [
    ...splitTag(text.slice(0, start), otherWords),
    word,
    ...splitTag(text.slice(start + word.length), otherWords),
  ];
}

function getEditRate(first: string, second: string): number {
  return getEditDistance(first, second) / Math.max(first.length, second.length);
}

/** A plural, a possessive or a typo, but not another word such as "batter" for "butter". */
function isSpellingVariant(first: string, second: string): boolean {
  if (first === `${second}s` || second === `${first}s`) return true;
  if (Math.min(first.length, second.length) < MIN_MISSPELLED_LENGTH) return false;
  return (
    getEditRate(first, second) <= MAX_EDIT_RATE &&
    !(isOrdinaryWord(first) && isOrdinaryWord(second))
  );
}

function removeSharedWords(words: string[], otherWords: string[]): string[] {
  if (words.join('') === otherWords.join('')) return [];
  const otherRuns = new Set(listNgrams(otherWords, MAX_JOINED_WORD_COUNT).map(run => run.join('')));
  return removeMatchingRuns(words, run => otherRuns.has(run));
}

function scaleRarity(words: string[]): number {
  return Math.min(1, getNameRarity(words) / MAX_NAME_RARITY);
}

function describeSharedWords(spanWords: string[], venueWords: string[]): Features {
  return {
    nameRarity: Math.min(scaleRarity(spanWords), scaleRarity(venueWords)),
    topicWordsOnly: spanWords.every(isTopicWord) || venueWords.every(isTopicWord),
  };
}

function compareByWords(
  span: Span,
  venueWords: string[],
  areaKeys: Set<string>,
): Features | undefined {
  const isUnspaced = isTag(span) || span.words.some(hasSyllabicScript);
  const spanWords = isUnspaced ? splitTag(span.words.join(''), venueWords) : span.words;
  const unequalSpanWords = removeSharedWords(spanWords, venueWords);
  const unequalVenueWords = removeSharedWords(venueWords, spanWords);
  const spanRest = differenceWith(unequalSpanWords, unequalVenueWords, isSpellingVariant);
  const venueRest = differenceWith(unequalVenueWords, unequalSpanWords, isSpellingVariant);
  const sharedWords = removeOptionalWords(difference(venueWords, venueRest));
  const identifyingWords = removeAreaWords(sharedWords, areaKeys);
  if (identifyingWords.length === 0) return undefined;

  const listSignificant = (words: string[]): string[] =>
    removeOptionalWords(removeAreaWords(words, areaKeys)).filter(
      word => !AREA_ABBREVIATIONS.has(word),
    );
  const addedWords = listSignificant(spanRest).filter(
    word => !(span.form === 'handle' && HANDLE_AFFIXES.has(word)),
  );
  const omittedWords = listSignificant(venueRest);
  const isDescriptive = (word: string): boolean => isGenericWord(word) || /^\d+$/.test(word);
  const addedNameWords = addedWords.filter(word => !isDescriptive(word));
  const omittedNameWords = omittedWords.filter(word => !isDescriptive(word));
  return {
    ...describeSharedWords(
      removeAreaWords(difference(spanWords, spanRest), areaKeys),
      identifyingWords,
    ),
    severalWords: sharedWords.length > 1,
    exactName: addedWords.length === 0 && omittedWords.length === 0,
    spellingVariant: venueRest.length < unequalVenueWords.length,
    addedWords: addedNameWords.length > 0,
    addedFirstWord: addedNameWords.includes(removeGenericWords(spanWords)[0] ?? ''),
    omittedWords: omittedNameWords.length > 0,
    omittedFirstWord: omittedNameWords.includes(removeGenericWords(venueWords)[0] ?? ''),
    differingRarity: scaleRarity([...addedNameWords, ...omittedNameWords]),
    conflictingWords: addedWords.length > 0 && omittedWords.length > 0,
  };
}

/** Compares the letters as one string, which survives errors that move the spaces. */
function compareBySpelling(
  span: Span,
  venueWords: string[],
  areaKeys: Set<string>,
): Features | undefined {
  const spanWords = removeOptionalWords(removeAreaWords(span.words, areaKeys));
  const requiredWords = removeOptionalWords(venueWords);
  const [spanText, venueText] = [spanWords.join(''), requiredWords.join('')];
  const isRecognized = span.channel === 'speech' || span.channel === 'subtitles';
  if (spanText.length < MIN_MISSPELLED_LENGTH || (!isRecognized && spanWords.every(isOrdinaryWord)))
    return undefined;

  const editRate = getEditRate(spanText, venueText);
  if (editRate === 0 || editRate > MAX_PHONETIC_EDIT_RATE) return undefined;
  const soundsAlike =
    isRecognized &&
    getEditRate(encodePhonetically(spanWords), encodePhonetically(requiredWords)) <= MAX_EDIT_RATE;
  if (editRate > MAX_EDIT_RATE && !soundsAlike) return undefined;
  // A shared "restaurant" does not make two short names more alike.
  const identifyingLength = Math.max(1, removeGenericWords(venueWords).join('').length);
  return {
    ...describeSharedWords(spanWords, requiredWords),
    severalWords: requiredWords.length > 1,
    spellingVariant: true,
    editRate: getEditDistance(spanText, venueText) / identifyingLength,
    soundsAlike,
  };
}

/** How `span` resembles one name of a venue; undefined when it does not. */
export function compareNames(
  span: Span,
  venueWords: string[],
  areaKeys: Set<string>,
): Features | undefined {
  const comparisons = [
    compareByWords(span, venueWords, areaKeys),
    compareBySpelling(span, venueWords, areaKeys),
  ];
  return maxBy(compact(comparisons), sumWeights);
}
