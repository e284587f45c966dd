import { compact, difference, maxBy, partition } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import { hasSyllabicScript } from '../venues/names.js';
import { normalizeKoreanConsonants, shortenLongVowels } from '../venues/romanization.js';
import {
  encodePhonetically,
  removeGenericWords,
  removeOptionalWords,
  type NameVariant,
} from '../venues/venueKeys.js';
import { FOOD_WORDS, isGenericWord, isOrdinaryWord, OPTIONAL_WORDS } from '../venues/vocabulary.js';
import {
  alignNames,
  getEditRate,
  MAX_EDIT_RATE,
  MIN_MISSPELLED_LENGTH,
  removeRuns,
  removeTopicWords,
} from './alignNames.js';
import { isHeard, isTag, type Span } from './extractSpans.js';
import {
  AREA_ABBREVIATIONS,
  CONNECTING_WORDS,
  getNameRarity,
  HANDLE_AFFIXES,
  isKoreanBranchLabel,
  NEUTRAL_TYPE_WORDS,
} from './lexicon.js';
import type { MatchContext } from './matchContext.js';
import { mergeFeatures, sumWeights, type Features } from './weights.js';

/** Beyond this, a name is as unlikely to occur by chance as it can usefully be. */
const MAX_NAME_RARITY = 9;
const MIN_BRANCH_WORD_RARITY = 4.5;
const MIN_SHARED_LENGTH = 3;
const MAX_SHORT_NAME_LENGTH = 3;
const MAX_MISHEARD_EDIT_RATE = 0.45;

type PostVocabulary = Pick<MatchContext, 'areaKeys' | 'postWords'>;

function scaleRarity(words: string[]): number {
  // The words of "dim sum" or "hot pot" are rare, and the dish is not.
  const otherWords = removeRuns(words, FOOD_WORDS);
  return Math.min(
    1,
    (getNameRarity(otherWords) + words.length - otherWords.length) / MAX_NAME_RARITY,
  );
}

function describeSharedWords(spanWords: string[], venueWords: string[]): Features {
  const text = venueWords.join('');
  return {
    nameRarity: Math.min(scaleRarity(spanWords), scaleRarity(venueWords)),
    topicWordsOnly: [spanWords, venueWords].some(words => removeTopicWords(words).length === 0),
    severalWords: venueWords.length > 1 && !hasSyllabicScript(text),
    // NFD splits a Korean syllable into its letters.
    shortName: text.normalize('NFD').length <= MAX_SHORT_NAME_LENGTH,
  };
}

function listIdentifyingWords(words: string[]): string[] {
  return removeRuns(words, { has: isGenericWord }).filter(word => !/^\d+$/.test(word));
}

/** Filler that may as well belong to the name: `@zelmoto` is not "Zelmo" and "to". */
function isSyllable(word: string): boolean {
  return /^(?:.|ch)?[aeiou]$/.test(word);
}

/** Removes the words whose presence or absence says nothing about a name. */
function removeFillerWords(words: string[], areaKeys: Set<string>): string[] {
  return removeRuns(words, areaKeys).filter(
    word =>
      !OPTIONAL_WORDS.has(word) && !CONNECTING_WORDS.has(word) && !AREA_ABBREVIATIONS.has(word),
  );
}

function compareByWords(
  span: Span,
  venueWords: string[],
  { areaKeys, postWords }: PostVocabulary,
): Features | undefined {
  const isSyllabic = span.words.some(hasSyllabicScript);
  const alignment = alignNames(span.words, venueWords, isTag(span) || isSyllabic);
  const sharedWords = removeOptionalWords(alignment.sharedWords);
  if (sharedWords.join('').length < 2) return undefined;

  const addedWords = removeFillerWords(alignment.addedWords, areaKeys).filter(
    word => !(span.form === 'handle' ? HANDLE_AFFIXES.has(word) : word === 's'),
  );
  const [branchWords, omittedWords] = partition(
    removeFillerWords(alignment.omittedWords, areaKeys),
    word =>
      word !== venueWords[0] &&
      postWords.has(word) &&
      getNameRarity([word]) >= MIN_BRANCH_WORD_RARITY,
  );
  const addedNameWords = listIdentifyingWords(addedWords);
  const omittedNameWords = listIdentifyingWords(omittedWords).filter(
    // Words in another script are usually the same name again.
    word => hasSyllabicScript(word) === isSyllabic && !isKoreanBranchLabel(word),
  );
  const wordsBesideArea = removeRuns(sharedWords, areaKeys).filter(
    word => !AREA_ABBREVIATIONS.has(word),
  );
  // "Kumo Sushi" contradicts "Kumo Ramen", and "Kumo Restaurant" does not.
  const isConflicting = [addedWords, omittedWords].every(words =>
    words.some(word => !NEUTRAL_TYPE_WORDS.has(word)),
  );
  const sharedSpanWords = difference(alignment.spanWords, alignment.addedWords);
  return mergeFeatures(describeSharedWords(sharedSpanWords, sharedWords), {
    areaNameOnly: wordsBesideArea.length === 0,
    areaAndTopicOnly:
      wordsBesideArea.length < sharedWords.length && removeTopicWords(wordsBesideArea).length === 0,
    exactName: addedWords.length === 0 && omittedWords.length === 0 && !alignment.isMisspelled,
    sameCoreName:
      addedNameWords.length === 0 &&
      omittedNameWords.length === 0 &&
      !isConflicting &&
      !alignment.isMisspelled,
    unmatchedSyllable: isTag(span) && removeRuns(alignment.addedWords, areaKeys).some(isSyllable),
    inflected: alignment.isInflected,
    misspelled: alignment.isMisspelled,
    addedFoodWord: addedWords.some(word => FOOD_WORDS.has(word)),
    omittedFoodWord: omittedWords.some(word => FOOD_WORDS.has(word) && !postWords.has(word)),
    addedWords: addedNameWords.length > 0,
    addedFirstWord: addedNameWords.includes(listIdentifyingWords(alignment.spanWords)[0] ?? ''),
    omittedWords: omittedNameWords.length > 0,
    omittedFirstWord: omittedNameWords.includes(listIdentifyingWords(venueWords)[0] ?? ''),
    omittedWordElsewhere: branchWords.length > 0,
    differingRarity: scaleRarity([...addedNameWords, ...omittedNameWords]),
    conflictingWords: isConflicting,
  });
}

function normalizeRomanization(text: string): string {
  return normalizeKoreanConsonants(shortenLongVowels(text));
}

/** Compares the letters as one string, which tolerates errors that move the spaces. */
function compareBySpelling(
  span: Span,
  venueWords: string[],
  { areaKeys }: PostVocabulary,
  isRomanized: boolean,
): Features | undefined {
  const requiredWords = removeOptionalWords(venueWords);
  const venueText = requiredWords.join('');
  const areasOutsideName = { has: (run: string) => areaKeys.has(run) && !venueText.includes(run) };
  const spanWords = removeOptionalWords(removeRuns(span.words, areasOutsideName));
  const spanText = spanWords.join('');
  const editRate = getEditRate(spanText, venueText);
  if (editRate === 0 || editRate > (isHeard(span) ? MAX_MISHEARD_EDIT_RATE : MAX_EDIT_RATE))
    return undefined;
  if (spanText.length < MIN_MISSPELLED_LENGTH || hasSyllabicScript(spanText)) return undefined;
  if (!isHeard(span) && spanWords.every(isOrdinaryWord)) return undefined;

  const soundsAlike =
    getEditRate(encodePhonetically(spanWords), encodePhonetically(requiredWords)) <= MAX_EDIT_RATE;
  if (editRate > MAX_EDIT_RATE && !soundsAlike) return undefined;
  // A shared "restaurant" does not make two short names more alike.
  const identifyingLength = removeGenericWords(venueWords).join('').length;
  const identifyingEditRate = Math.min(1, getEditDistance(spanText, venueText) / identifyingLength);
  if (!isHeard(span) && span.channel !== 'ocr' && identifyingEditRate > MAX_EDIT_RATE)
    return undefined;
  return {
    ...describeSharedWords(spanWords, requiredWords),
    misspelled: true,
    editRate: identifyingEditRate,
    misheard: isHeard(span) && soundsAlike,
    otherRomanization:
      isRomanized && normalizeRomanization(spanText) === normalizeRomanization(venueText),
    misread: span.channel === 'ocr',
  };
}

/** A cheap filter: `spanText` has part of the name's first identifying word, or of half the name. */
function canResemble(spanText: string, venueWords: string[]): boolean {
  const identifyingWords = removeGenericWords(venueWords);
  const words = identifyingWords.length > 0 ? identifyingWords : venueWords;
  const sharedWords = words.filter(
    word =>
      spanText.includes(word.slice(0, MIN_SHARED_LENGTH)) ||
      spanText.includes(word.slice(-MIN_SHARED_LENGTH)),
  );
  return sharedWords[0] === words[0] || sharedWords.join('').length >= words.join('').length / 2;
}

/** How `span` resembles the closest of a venue's names; undefined when it resembles none. */
export function compareNames(
  span: Span,
  variants: NameVariant[],
  vocabulary: PostVocabulary,
): Features | undefined {
  const spanText = span.words.join('');
  const isRomanized = variants[0]?.words.some(hasSyllabicScript) ?? false;
  const comparisons = variants
    .filter(({ words }) => canResemble(spanText, words))
    .flatMap(({ words, isSecondary }) =>
      compact([
        compareByWords(span, words, vocabulary),
        compareBySpelling(span, words, vocabulary, isRomanized),
      ]).map(comparison => Object.assign(comparison, { secondaryName: isSecondary })),
    );
  return maxBy(comparisons, sumWeights);
}
