import { capitalize, dropRightWhile, maxBy } from 'es-toolkit';
import { formatNameCase } from '../venues/displayCase.js';
import { hasSyllabicScript, tokenizeText } from '../venues/names.js';
import { findRegions } from '../venues/regions.js';
import { removeOptionalWords } from '../venues/venueKeys.js';
import { isGenericWord, isOrdinaryWord, VENUE_TYPE_WORDS } from '../venues/vocabulary.js';
import { removeRuns } from './alignNames.js';
import { isTag, type Span } from './extractSpans.js';
import { AREA_ABBREVIATIONS, HANDLE_AFFIXES, isTopicWord, LANDMARK_WORDS } from './lexicon.js';
import type { Post } from './post.js';
import { isBeforeArea, type Metro } from './resolveAreas.js';
import { sumWeights, THRESHOLDS, type Features } from './weights.js';

const MIN_ECHOED_KEY_LENGTH = 5;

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
    hasLandmarkWord: words.some(word => LANDMARK_WORDS.has(word)),
    severalWords: !isTag(span) && words.length > 1,
    repeated: echoes.length > 0,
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
  if (isTag(span)) return words.map(capitalize).join(' ').replace(/ S\b/, 's');
  const text = post.text.slice(span.start, span.end);
  return formatNameCase(text.slice(0, tokenizeText(text)[words.length - 1]?.end).normalize('NFKC'));
}

/** The span that reads most like a restaurant's name, judged without the index. */
export function findLikeliestName(context: NameContext): Span | undefined {
  const spans = context.spans.filter(span => span.form !== 'fragment');
  const names = spans
    .filter(span => span.form !== 'hashtag' && span.channel !== 'speech')
    .filter(
      ({ words }) =>
        removeRuns(words, context.areaKeys).length > 0 && findRegions(words.join('')).length === 0,
    )
    .map(span => ({ span, score: sumWeights(describeName({ ...context, spans }, span)) }));
  const bestName = maxBy(names, ({ score }) => score);
  return bestName && bestName.score >= THRESHOLDS.suggestionScore ? bestName.span : undefined;
}
