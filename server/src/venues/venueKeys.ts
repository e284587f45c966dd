import { doubleMetaphone } from 'double-metaphone';
import { uniq, uniqBy } from 'es-toolkit';
import type { venueKeyKind, VenueRow } from '../db/schema/venues.js';
import { listAddressKeys } from './addresses.js';
import { hasSyllabicScript, listNgramKeys, splitWords } from './names.js';
import { isGenericWord, OPTIONAL_WORDS } from './vocabulary.js';

/** Keeps a key within the size limit of a btree entry. */
const MAX_KEY_LENGTH = 200;
const MIN_PHONETIC_KEY_LENGTH = 3;
const ALPHABET = [...'abcdefghijklmnopqrstuvwxyz'];
/** Separates two names in one permit, or a name from its branch or translation. */
const NAME_SEPARATOR_PATTERN = /\b(?:d\/?b\/?a|t\/a|aka)\b|\s[-–]\s|[/|;,@()（）]/i;

export interface VenueKey {
  kind: (typeof venueKeyKind.enumValues)[number];
  key: string;
}

export interface NameVariant {
  words: string[];
  /** True for what follows a separator, which is as often a branch or a building as a name. */
  isSecondary: boolean;
}

/** The venue's name, its aliases and their separated parts. */
export function listNameVariants(venue: Pick<VenueRow, 'name' | 'aliases'>): NameVariant[] {
  const variants = [venue.name, ...venue.aliases].flatMap(name =>
    uniq([name, ...name.split(NAME_SEPARATOR_PATTERN)]).map((part, index) => ({
      words: splitWords(part),
      isSecondary: index > 1,
    })),
  );
  return uniqBy(variants, ({ words }) => words.join('')).filter(({ words }) => words.length > 0);
}

function createKeys(kind: VenueKey['kind'], keys: string[]): VenueKey[] {
  return uniq(keys)
    .filter(key => key !== '' && key.length <= MAX_KEY_LENGTH)
    .map(key => ({ kind, key }));
}

export function removeOptionalWords(words: string[]): string[] {
  return words.filter(word => !OPTIONAL_WORDS.has(word));
}

export function removeGenericWords(words: string[]): string[] {
  return words.filter(word => !isGenericWord(word));
}

export function removeDuplicateKeys<Key extends VenueKey>(keys: Key[]): Key[] {
  return uniqBy(keys, ({ kind, key }) => `${kind} ${key}`);
}

/** The Double Metaphone code of `words`, which does not depend on where the spaces are. */
export function encodePhonetically(words: string[]): string {
  const text = words.join('');
  return hasSyllabicScript(text) ? '' : doubleMetaphone(text)[0];
}

/** The whole name, with and without its optional words. */
export function createNameKeys(words: string[]): VenueKey[] {
  return createKeys('name', [words.join(''), removeOptionalWords(words).join('')]);
}

/** Single words, adjacent pairs and the identifying words, which find a name that differs. */
export function createPartKeys(words: string[]): VenueKey[] {
  const parts = [
    ...listNgramKeys(removeOptionalWords(words), 2),
    removeGenericWords(words).join(''),
  ];
  return createKeys(
    'part',
    parts.filter(key => key.length > 1),
  );
}

/** The whole name and its identifying parts. */
export function createWordKeys(words: string[]): VenueKey[] {
  return [
    ...createNameKeys(words),
    ...createPartKeys(words).filter(({ key }) => !isGenericWord(key)),
  ];
}

export function createPhoneticKeys(words: string[]): VenueKey[] {
  const codes = [removeOptionalWords(words), removeGenericWords(words)].map(encodePhonetically);
  return createKeys(
    'phonetic',
    codes.filter(code => code.length >= MIN_PHONETIC_KEY_LENGTH),
  );
}

export function createAddressKeys(text: string): VenueKey[] {
  return createKeys('address', listAddressKeys(text));
}

/** The keys at one deletion, transposition, substitution or insertion from `key`. */
export function createTypoKeys(kind: VenueKey['kind'], key: string): VenueKey[] {
  const spellings = [...key, ''].flatMap((_, index) => {
    const [head, tail] = [key.slice(0, index), key.slice(index)];
    return [
      head + tail.slice(1),
      head + tail.charAt(1) + tail.charAt(0) + tail.slice(2),
      ...ALPHABET.flatMap(letter => [head + letter + tail.slice(1), head + letter + tail]),
    ];
  });
  return createKeys(kind, spellings);
}

/** Every key under which the index stores `venue`. */
export function listVenueKeys(venue: Pick<VenueRow, 'name' | 'aliases' | 'address'>): VenueKey[] {
  return removeDuplicateKeys([
    ...listNameVariants(venue).flatMap(({ words }) => [
      ...createNameKeys(words),
      ...createPartKeys(words),
      ...createPhoneticKeys(words),
    ]),
    ...createAddressKeys(venue.address ?? ''),
  ]);
}
