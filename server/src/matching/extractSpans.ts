import { once, partition } from 'es-toolkit';
import {
  getMatchRange,
  hasSyllabicScript,
  listNgrams,
  splitWords,
  type TextRange,
} from '../venues/names.js';
import { detectCues } from './cues.js';
import { isFunctionWord } from './lexicon.js';
import { findProperNouns, splitPhrases, type Word } from './phrases.js';
import { getChannelAt, type Channel, type Post } from './post.js';
import { segmentTag } from './segmentTag.js';
import { mergeFeatures, type Features } from './weights.js';

const MIN_CASELESS_NAME_LENGTH = 4;
const MAX_TAG_COUNT = 100;
const MAX_NAME_COUNT = 200;
const MAX_REPETITION_COUNT = 5;
const MAX_FRAGMENT_WORD_COUNT = 5;
const MAX_NAME_WORD_COUNT = 8;
const HANDLE = String.raw`(?<![\p{L}\d])@[\p{L}\d_](?:[\p{L}\d_.]{0,28}[\p{L}\d_])?`;
const HASHTAG = String.raw`[#＃][\p{L}\p{M}\d_]{1,60}`;
const LINK = String.raw`(?:https?://|www\.)\S+`;
const PRICE_OR_RATING = String.raw`[$£€¥]\d[\d.,]*|\d[\d.]{0,3}/\d+`;
const NON_PROSE_PATTERN = new RegExp(`${HANDLE}|${HASHTAG}|${LINK}|${PRICE_OR_RATING}`, 'gu');
/** TikTok writes a tagged account's display name, which can go on for several words. */
const DISPLAY_NAME_PATTERN = /^@\p{Lu}/u;

/** A part of the post that may be a name. */
export interface Span extends TextRange {
  /** A `name` is delimited by capitalization or layout; a `fragment` is any run of words. */
  form: 'handle' | 'hashtag' | 'name' | 'fragment';
  channel: Channel;
  /** The normalized words. Those of a handle or hashtag are a guess. */
  words: string[];
  /** Computed on demand, because few of a post's spans match anything. */
  getFeatures(): Features;
}

export function isTag(span: Span): boolean {
  return span.form === 'handle' || span.form === 'hashtag';
}

export function isHeard(span: Span): boolean {
  return span.channel === 'speech' || span.channel === 'subtitles';
}

function extractTagSpans(post: Post): Span[] {
  return [...post.text.matchAll(NON_PROSE_PATTERN)]
    .filter(([tag]) => /^[@#＃]/.test(tag))
    .slice(0, MAX_TAG_COUNT)
    .map(match => {
      const [tag] = match;
      const range = getMatchRange(match);
      const form = tag.startsWith('@') ? 'handle' : 'hashtag';
      const words = splitWords(tag).flatMap(segmentTag);
      const getFeatures = (): Features =>
        form === 'hashtag'
          ? { hashtag: true, firstHashtag: range.start === post.text.indexOf('#') }
          : mergeFeatures(detectCues(post, range), {
              handle: true,
              creatorHandle: words.join('') === post.creatorKey,
            });
      return {
        ...range,
        form,
        channel: getChannelAt(post, range.start),
        words,
        getFeatures: once(getFeatures),
      };
    });
}

function getRange(words: Word[]): TextRange {
  return { start: words[0]?.start ?? 0, end: words.at(-1)?.end ?? 0 };
}

function continuesName(word: Word | undefined): boolean {
  return !!word?.isCapitalized && !isFunctionWord(word.word);
}

function isLowerCase(words: Word[]): boolean {
  return words.every(({ isCapitalized, word }) => !isCapitalized && !hasSyllabicScript(word));
}

/** Japanese ends a noun with hiragana or punctuation; other characters continue it. */
function isInsideCompound(text: string, { start, end }: TextRange): boolean {
  return (
    hasSyllabicScript(text.charAt(start)) &&
    /[\p{sc=Han}\p{sc=Katakana}]/u.test(text.charAt(start - 1) + text.charAt(end))
  );
}

function describeWords(post: Post, phrase: Word[], words: Word[]): Features {
  const range = getRange(words);
  const channel = getChannelAt(post, range.start);
  const firstIndex = phrase.findIndex(word => word === words[0]);
  return mergeFeatures(detectCues(post, range), {
    locationTag: channel === 'locationTag',
    onScreen: channel === 'ocr',
    subtitles: channel === 'subtitles',
    recognizedSpeech: channel === 'speech',
    lowerCase: channel !== 'locationTag' && isLowerCase(words),
    uncasedPhrase: channel !== 'locationTag' && isLowerCase(phrase),
    caseless:
      hasSyllabicScript(post.text.charAt(range.start)) &&
      range.end - range.start >= MIN_CASELESS_NAME_LENGTH,
    insideCompound: isInsideCompound(post.text, range),
    endOfLongerName: continuesName(phrase[firstIndex - 1]),
    startOfLongerName: continuesName(phrase[firstIndex + words.length]),
  });
}

function createWordSpan(
  post: Post,
  phrase: Word[],
  words: Word[],
  form: 'name' | 'fragment',
): Span {
  const { start, end } = getRange(words);
  return {
    start,
    end,
    form,
    channel: getChannelAt(post, start),
    words: words.map(({ word }) => word),
    getFeatures: once(() =>
      mergeFeatures(describeWords(post, phrase, words), { delimited: form === 'name' }),
    ),
  };
}

/** Whether the layout marks the whole of `phrase` as a name. */
function isSetApart(post: Post, phrase: Word[]): boolean {
  if (phrase.length > MAX_NAME_WORD_COUNT) return false;
  const range = getRange(phrase);
  if (getChannelAt(post, range.start) === 'locationTag') return true;
  const { pinned, listItem, bracketed, wholeLine } = detectCues(post, range);
  return Boolean(pinned || listItem || bracketed || wholeLine);
}

function extractPhraseSpans(post: Post, phrase: Word[]): Span[] {
  const properNouns = findProperNouns(phrase);
  const names = (
    properNouns[0]?.length !== phrase.length && isSetApart(post, phrase)
      ? [phrase, ...properNouns]
      : properNouns
  ).filter(words => words.length <= MAX_NAME_WORD_COUNT);
  const fragments = listNgrams(phrase, MAX_FRAGMENT_WORD_COUNT).filter(
    words => !names.some(name => name[0] === words[0] && name.length === words.length),
  );
  return [
    ...names.map(words => createWordSpan(post, phrase, words, 'name')),
    ...fragments.map(words => createWordSpan(post, phrase, words, 'fragment')),
  ];
}

/** Further repetitions add no evidence, and later steps compare spans pairwise. */
function limitRepetitions(spans: Span[]): Span[] {
  const countsByText = new Map<string, number>();
  return spans.filter(span => {
    const text = span.channel + span.form + span.words.join('');
    const count = (countsByText.get(text) ?? 0) + 1;
    countsByText.set(text, count);
    return count <= MAX_REPETITION_COUNT;
  });
}

/** Step 1: every handle, hashtag, delimited name and short run of words in the post. */
export function extractSpans(post: Post): Span[] {
  const prose = post.text.replace(NON_PROSE_PATTERN, tag =>
    DISPLAY_NAME_PATTERN.test(tag) ? tag : '|'.repeat(tag.length),
  );
  const wordSpans = splitPhrases({ ...post, text: prose }).flatMap(phrase =>
    extractPhraseSpans(post, phrase),
  );
  const [names, fragments] = partition(wordSpans, span => span.form === 'name');
  return [
    ...limitRepetitions(extractTagSpans(post)),
    // The location tags come last, and must not be truncated.
    ...limitRepetitions(names).slice(-MAX_NAME_COUNT),
    ...limitRepetitions(fragments),
  ];
}
