import { capitalize, dropRightWhile, dropWhile, maxBy } from 'es-toolkit';
import { formatNameCase } from '../venues/displayCase.js';
import { hasSyllabicScript, tokenizeText } from '../venues/names.js';
import { removeOptionalWords } from '../venues/venueKeys.js';
import { isGenericWord, isOrdinaryWord, VENUE_TYPE_WORDS } from '../venues/vocabulary.js';
import { removeRuns } from './alignNames.js';
import { isTag, type Span } from './extractSpans.js';
import { AREA_ABBREVIATIONS, HANDLE_AFFIXES, isTopicWord, LANDMARK_WORDS } from './lexicon.js';
import type { Post } from './post.js';
import { isAreaName, isBeforeArea, type Metro } from './resolveAreas.js';
import { isKnownWord } from './segmentTag.js';
import { sumWeights, THRESHOLDS, type Features } from './weights.js';

const MIN_ECHOED_KEY_LENGTH = 5;
const OPENING_LENGTH = 400;
/** Two lower-case words that are too long to be connecting words. */
const SENTENCE_CASE_PATTERN = /(?:^| )\p{Ll}{4}.* \p{Ll}{4}/u;

interface NameContext {
  post: Post;
  spans: Span[];
  metros: Metro[];
  areaKeys: Set<string>;
}

function describeName({ post, spans, metros, areaKeys }: NameContext, span: Span): Features {
  const words = removeOptionalWords(removeRuns(span.words, areaKeys));
  const key = words.join('');
  const isEchoed = (other: Span): boolean =>
    other !== span &&
    key.length >= MIN_ECHOED_KEY_LENGTH &&
    removeOptionalWords(other.words).join('').startsWith(key);
  const topicWordsOnly = words.every(isTopicWord);
  const echoes = topicWordsOnly ? [] : spans.filter(isEchoed);
  const lastWord = words.at(-1) ?? '';
  return {
    ...span.getFeatures(),
    topicWordsOnly,
    beforeArea: isBeforeArea(post, metros, span),
    hasLandmarkWord: !isGenericWord(lastWord) && words.some(word => LANDMARK_WORDS.has(word)),
    severalWords: !isTag(span) && words.length > 1,
    echoedName: echoes.length > 0,
    nearPostStart: Math.max(0, 1 - span.start / OPENING_LENGTH),
    sentenceCase:
      span.channel !== 'locationTag' &&
      SENTENCE_CASE_PATTERN.test(post.text.slice(span.start, span.end)),
    spelledOutHandle: !isTag(span) && echoes.some(other => other.form === 'handle'),
    hasTypeWord:
      words.length > 1 &&
      (isGenericWord(lastWord) || words.some(word => VENUE_TYPE_WORDS.has(word))),
    ordinaryWordsOnly:
      !isTag(span) &&
      words.every(
        word =>
          isOrdinaryWord(word) || isTopicWord(word) || /^\d/.test(word) || hasSyllabicScript(word),
      ),
  };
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
  const nameWords = removeRuns(span.words, areaKeys);
  const words = dropRightWhile(
    span.words,
    word =>
      !nameWords.includes(word) ||
      AREA_ABBREVIATIONS.has(word) ||
      (isTag(span) && word !== 's' && HANDLE_AFFIXES.has(word)),
  );
  if (isTag(span)) return formatHandleWords(words);
  const text = post.text.slice(span.start, span.end);
  return formatNameCase(text.slice(0, tokenizeText(text)[words.length - 1]?.end).normalize('NFKC'));
}

/** The span that reads most like a restaurant's name, judged without the index. */
export function findLikeliestName(context: NameContext): Span | undefined {
  const spans = context.spans.filter(span => span.form !== 'fragment');
  const names = spans
    .filter(span => span.form !== 'hashtag' && span.channel !== 'speech')
    .filter(
      span =>
        removeRuns(span.words, context.areaKeys).length > 0 && !isAreaName(context.metros, span),
    )
    .map(span => ({ span, score: sumWeights(describeName({ ...context, spans }, span)) }));
  const bestName = maxBy(names, ({ score }) => score);
  return bestName && bestName.score >= THRESHOLDS.suggestionScore ? bestName.span : undefined;
}
