import { memoize, uniq } from 'es-toolkit';
import { open } from 'node:fs/promises';

/** Maps a word to its pronunciations in ARPAbet phonemes. */
export type Dictionary = Map<string, string[]>;

const DICTIONARY_LINE = /^(?<word>[^ (]+)\S* (?<phonemes>.+)$/;

// prettier-ignore
const CONSONANTS_AND_DIGRAPHS = {
  sch: 'SH', tch: 'CH', igh: 'AY', ch: 'CH', sh: 'SH', th: 'TH', ph: 'F', ng: 'NG', ck: 'K',
  kh: 'K', gh: 'G', qu: 'K W', ee: 'IY', ea: 'IY', oo: 'UW', ou: 'UW', ai: 'AY', ay: 'EY',
  ei: 'EY', au: 'AW', ao: 'AW', oi: 'OY', oy: 'OY', ah: 'AA', oh: 'OW',
  b: 'B', c: 'K', d: 'D', f: 'F', g: 'G', h: 'HH', j: 'JH', k: 'K', l: 'L', m: 'M', n: 'N',
  p: 'P', q: 'K', r: 'R', s: 'S', t: 'T', v: 'V', w: 'W', x: 'K S', y: 'IY', z: 'Z',
};

/** A name outside the dictionary is said with Spanish, Italian or Japanese vowels, or English ones. */
const SPELLING_TABLES: Record<string, string>[] = [
  { ...CONSONANTS_AND_DIGRAPHS, a: 'AA', e: 'EH', i: 'IY', o: 'OW', u: 'UW' },
  { ...CONSONANTS_AND_DIGRAPHS, a: 'AE', e: 'AH', i: 'IH', o: 'AA', u: 'AH' },
];
const GRAPHEME = new RegExp(`${Object.keys(CONSONANTS_AND_DIGRAPHS).join('|')}|[aeiou]`, 'g');
const DOUBLED_LETTER = /([^eo])\1/g;

/** Reads a dictionary in CMUdict's format, once per `path`. */
export const loadDictionary = memoize(async (path: string): Promise<Dictionary> => {
  const dictionary: Dictionary = new Map();
  for await (const line of (await open(path)).readLines()) {
    const { word, phonemes } = DICTIONARY_LINE.exec(line)?.groups ?? {};
    if (word && phonemes) dictionary.set(word, (dictionary.get(word) ?? []).concat(phonemes));
  }
  return dictionary;
});

function guessPronunciations(word: string): string[] {
  const graphemes = word.replace(DOUBLED_LETTER, '$1').match(GRAPHEME) ?? [];
  return SPELLING_TABLES.map(table => graphemes.map(grapheme => table[grapheme]).join(' '));
}

/** Returns the first and, where a word has one, the second pronunciation of lower-case `words`. */
export function pronounceWords(words: string[], dictionary: Dictionary): string[] {
  const variantsByWord = words.map(word => dictionary.get(word) ?? guessPronunciations(word));
  const joinVariant = (index: number): string =>
    variantsByWord.map(variants => variants[index] ?? variants[0]).join(' ');
  return uniq([joinVariant(0), joinVariant(1)]);
}
