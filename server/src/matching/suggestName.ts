import { capitalize, dropRightWhile, dropWhile, maxBy } from 'es-toolkit';
import { formatNameCase } from '../venues/displayCase.js';
import { tokenizeText } from '../venues/names.js';
import { removeOptionalWords } from '../venues/venueKeys.js';
import {
  FOOD_WORDS,
  isGenericWord,
  isOrdinaryWord,
  VENUE_TYPE_WORDS,
} from '../venues/vocabulary.js';
import { removeRuns, removeTopicWords } from './alignNames.js';
import { findTranslatedName } from './cues.js';
import { isTag, type Span } from './extractSpans.js';
import {
  AREA_ABBREVIATIONS,
  CONNECTING_WORDS,
  HANDLE_AFFIXES,
  isFunctionWord,
  isTopicWord,
  LANDMARK_WORDS,
} from './lexicon.js';
import type { Post } from './post.js';
import { isAreaName, isBeforeArea, type Metro } from './resolveAreas.js';
import { isKnownWord } from './segmentTag.js';
import { mergeFeatures, sumNameWeights, THRESHOLDS, type NameFeatures } from './weights.js';

const MIN_REPEATED_KEY_LENGTH = 4;
const OPENING_LENGTH = 400;
const MAX_TYPICAL_WORD_COUNT = 4;
/** A lower-case word that is too long to be a connecting word. */
const SENTENCE_CASE_PATTERN = / \p{Ll}{4}/u;

interface NameContext {
  post: Post;
  spans: Span[];
  metros: Metro[];
  areaKeys: Set<string>;
}

function startsWithKey({ words }: Span, key: string): boolean {
  if (!words.some(word => word[0] === key[0])) return false;
  return words.join('').startsWith(key) || removeOptionalWords(words).join('').startsWith(key);
}

function describeName({ post, spans, metros, areaKeys }: NameContext, span: Span): NameFeatures {
  const words = removeOptionalWords(removeRuns(span.words, areaKeys));
  const key = words.join('');
  const lastWord = words.at(-1) ?? '';
  const topicWordsOnly = removeTopicWords(words).every(word => /^\d+$/.test(word));
  const repetitionForms =
    topicWordsOnly || key.length < MIN_REPEATED_KEY_LENGTH
      ? []
      : spans.filter(other => other !== span && startsWithKey(other, key)).map(other => other.form);
  const isProse = !isTag(span);
  return mergeFeatures<NameFeatures>(span.getFeatures(), {
    topicWordsOnly,
    beforeArea: isProse && isBeforeArea(post, metros, span),
    nearPostStart: Math.max(0, 1 - span.start / OPENING_LENGTH),
    repeatedInProse: isProse && repetitionForms.includes('name'),
    repeatedInHandle: isProse && repetitionForms.includes('handle'),
    repeatedInHashtag: repetitionForms.includes('hashtag'),
    severalWords: isProse && words.length > 1,
    manyWords: words.length > MAX_TYPICAL_WORD_COUNT,
    sentenceCase: SENTENCE_CASE_PATTERN.test(post.text.slice(span.start, span.end)),
    ordinaryWordsOnly: words.every(
      word => isOrdinaryWord(word) || isTopicWord(word) || /^\d/.test(word),
    ),
    hasFunctionWord:
      isProse &&
      words.some(
        word => isFunctionWord(word) && !CONNECTING_WORDS.has(word) && !isGenericWord(word),
      ),
    hasTypeWord: words.length > 1 && words.some(word => VENUE_TYPE_WORDS.has(word)),
    endsInFoodWord: FOOD_WORDS.has(lastWord),
    hasLandmarkWord: !isGenericWord(lastWord) && words.some(word => LANDMARK_WORDS.has(word)),
  });
}

/** The span that reads most like a restaurant's name, judged without the index. */
export function findLikeliestName(context: NameContext): Span | undefined {
  const spans = context.spans.filter(span => span.form !== 'fragment');
  const names = spans
    .filter(span => span.channel !== 'speech')
    .filter(
      span =>
        removeRuns(span.words, context.areaKeys).length > 0 &&
        !isAreaName(context.metros.slice(0, 1), span),
    )
    .map(span => ({ span, score: sumNameWeights(describeName({ ...context, spans }, span)) }));
  const bestName = maxBy(names, ({ score }) => score);
  return bestName && bestName.score >= THRESHOLDS.suggestionScore ? bestName.span : undefined;
}

/** Keeps a space only between known words or beside a food word, because the others are a guess. */
function formatHandleWords(words: string[]): string {
  const nameWords = dropWhile(words, word => HANDLE_AFFIXES.has(word));
  const parts = nameWords.map((word, index) => {
    const pair = [nameWords[index - 1] ?? word, word];
    const isBoundary = pair.every(isKnownWord) || pair.some(isTopicWord);
    return index === 0 || (isBoundary && word !== 's') ? ` ${capitalize(word)}` : word;
  });
  return parts.join('').trim();
}

/** Drops what follows the name proper: "Kumo Ramen Portland" and `@kumoramenpdx` are "Kumo Ramen". */
export function formatSuggestedName(post: Post, span: Span, areaKeys: Set<string>): string {
  const text = post.text.slice(span.start, span.end);
  if (span.channel === 'locationTag') return formatNameCase(text);
  const translatedName = findTranslatedName(post, span);
  if (translatedName) return formatNameCase(translatedName);

  const otherWords = removeRuns(span.words, areaKeys);
  const nameWords = otherWords.every(isGenericWord) ? span.words : otherWords;
  const isAreaWord = (word: string): boolean =>
    !nameWords.includes(word) ||
    (AREA_ABBREVIATIONS.has(word) && (!/[aeiou]$/.test(word) || span.words.every(isKnownWord)));
  if (isTag(span)) {
    return formatHandleWords(
      dropRightWhile(
        span.words,
        word => isAreaWord(word) || (word !== 's' && HANDLE_AFFIXES.has(word)),
      ),
    );
  }
  const lastToken = tokenizeText(text)[dropRightWhile(span.words, isAreaWord).length - 1];
  return formatNameCase(text.slice(0, lastToken?.end).normalize('NFKC'));
}
