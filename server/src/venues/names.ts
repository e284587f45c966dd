import transliterate from 'any-ascii';
import { LRUCache } from 'lru-cache';
import { toHiragana } from 'wanakana';

const MAX_CACHED_TEXT_COUNT = 5000;
const UNSPACED_SCRIPTS = String.raw`\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}\p{sc=Thai}ーｰﾞﾟ`;
const HANGUL_SCRIPT = String.raw`\p{sc=Hangul}`;
const SPACED_LETTER = String.raw`(?![${UNSPACED_SCRIPTS}${HANGUL_SCRIPT}])[\p{Alphabetic}\p{Nd}\u0300-\u036f]`;
/** A run of one script. An apostrophe inside a word belongs to the word. */
const WORD_PATTERN = new RegExp(
  `[${UNSPACED_SCRIPTS}]{1,200}|${HANGUL_SCRIPT}{1,200}|(?:${SPACED_LETTER})+(?:['’‘\`´](?:${SPACED_LETTER})+)*|[&＆]`,
  'gu',
);
const UNSPACED_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}]`, 'u');
const SYLLABIC_PATTERN = new RegExp(`[${UNSPACED_SCRIPTS}${HANGUL_SCRIPT}]`, 'u');

const wordSegmenter = new Intl.Segmenter('ja', { granularity: 'word' });

/** Offsets in a text; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface Token extends TextRange {
  /** The normalized form. */
  word: string;
}

/** Whether `text` has Chinese, Japanese, Korean or Thai characters, which have no letter case. */
export function hasSyllabicScript(text: string): boolean {
  return SYLLABIC_PATTERN.test(text);
}

export function getMatchRange(match: RegExpExecArray): TextRange {
  return { start: match.index, end: match.index + match[0].length };
}

export function doRangesOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

function normalizeWord(rawWord: string): string {
  if (/^[a-z\d]+$/i.test(rawWord)) return rawWord.toLowerCase();
  const word = rawWord.normalize('NFKC');
  if (word === '&') return 'and';
  if (/\p{sc=Katakana}/u.test(word))
    return toHiragana(word, { convertLongVowelMark: false, passRomaji: true });
  if (hasSyllabicScript(word)) return word;
  return transliterate(word)
    .toLowerCase()
    .replace(/[^a-z0-9]/g, '');
}

/** Splits `text` into words without case, accents, apostrophes or Unicode styling. */
export function tokenizeText(text: string): Token[] {
  const tokens: Token[] = [];
  for (const { 0: run, index: runStart } of text.matchAll(WORD_PATTERN)) {
    const segments = UNSPACED_PATTERN.test(run)
      ? wordSegmenter.segment(run)
      : [{ segment: run, index: 0 }];
    for (const { segment, index } of segments) {
      const word = normalizeWord(segment);
      const start = runStart + index;
      if (word) tokens.push({ word, start, end: start + segment.length });
    }
  }
  return tokens;
}

/** A venue's name is split in several steps, and the branches of a chain share theirs. */
const wordsByText = new LRUCache<string, string[]>({
  max: MAX_CACHED_TEXT_COUNT,
  memoMethod: text => tokenizeText(text).map(token => token.word),
});

export function splitWords(text: string): string[] {
  return [...wordsByText.memo(text)];
}

/** The form in which names are compared: "Luigi’s Café" and "LUIGIS CAFE" are both `luigiscafe`. */
export function normalizeName(name: string): string {
  return splitWords(name).join('') || name.trim();
}

/** Every run of up to `maxLength` consecutive `items`. */
export function listNgrams<Item>(items: Item[], maxLength: number): Item[][] {
  return items.flatMap((_, start) =>
    items
      .slice(start, start + maxLength)
      .map((_, offset) => items.slice(start, start + offset + 1)),
  );
}

/** Every run of up to `maxLength` consecutive `words`, written without spaces. */
export function listNgramKeys(words: string[], maxLength: number): string[] {
  const keys: string[] = [];
  for (let start = 0; start < words.length; start += 1) {
    let key = '';
    for (const word of words.slice(start, start + maxLength)) {
      key += word;
      keys.push(key);
    }
  }
  return keys;
}
