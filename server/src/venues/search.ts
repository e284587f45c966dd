import { orderBy, sumBy, uniqBy } from 'es-toolkit';
import { distance as getEditDistance } from 'fastest-levenshtein';
import type { Queryable } from '../db/client.js';
import type { Area } from '../db/schema/venues.js';
import { listAddressKeys } from './addresses.js';
import { getMetroScope, resolveArea } from './areas.js';
import { getDistanceMeters, isInCircle, type Circle, type Coordinates } from './geo.js';
import {
  findVenuesByKeys,
  getVenuesByExternalRefs,
  type VenueHit,
  type VenueSummary,
} from './lookup.js';
import { hasSyllabicScript, splitWords } from './names.js';
import type { Venue } from './schemas.js';
import {
  createAddressKeys,
  createNameKeys,
  createPartKeys,
  createPhoneticKeys,
  createTypoKeys,
  listNameVariants,
  removeGenericWords,
  removeOptionalWords,
  type VenueKey,
} from './venueKeys.js';
import { getWordRarity, isGenericWord } from './vocabulary.js';

const MAX_QUERY_WORD_COUNT = 10;
const MIN_SCOPED_PREFIX_LENGTH = 2;
const TYPO_WORD_PATTERN = /^[a-z]{4,16}$/;
const MAX_TYPO_WORD_COUNT = 2;
const LETTERS_PER_TYPO = 4;

/** Relevance, from 0 to 1 before `inScope` is added. */
const SCORES = {
  exact: 1,
  prefix: 0.9,
  typo: 0.75,
  address: 0.7,
  /** The maximum for a query that matches word by word instead of as a whole. */
  words: 0.85,
  minimum: 0.45,
  inScope: 0.4,
};

export interface VenueSearch {
  query: string;
  /** A city or neighborhood as typed. It takes precedence over `near`. */
  area?: string;
  near?: Coordinates;
  limit: number;
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

function scoreSpelling(typed: string, expected: string): number {
  if (typed === expected) return SCORES.exact;
  if (expected.startsWith(typed)) return SCORES.prefix;
  const editCount = Math.min(
    getEditDistance(typed, expected),
    getEditDistance(typed, expected.slice(0, typed.length)) + 1,
  );
  const isTransposition = editCount === 2 && sortLetters(typed) === sortLetters(expected);
  const typoCount = isTransposition ? 1 : editCount;
  const maxTypoCount = Math.min(2, Math.max(typed.length, expected.length) / LETTERS_PER_TYPO);
  return typoCount <= maxTypoCount ? SCORES.typo ** typoCount : 0;
}

function scoreVenue(queryWords: string[], venue: VenueSummary): number {
  const addressWords = splitWords(`${venue.address ?? ''} ${venue.city ?? ''}`);
  const getWeight = (word: string): number => 1 + getWordRarity(word);
  const requiredKey = removeOptionalWords(queryWords).join('');
  const scores = listNameVariants(venue).flatMap(({ words }) => {
    const scoreWord = (queryWord: string): number =>
      Math.max(
        ...words.map((word, index) => {
          const isPrefix = words.slice(index).join('').startsWith(queryWord);
          return Math.max(scoreSpelling(queryWord, word), isPrefix ? SCORES.prefix : 0);
        }),
        addressWords.includes(queryWord) ? SCORES.address : 0,
      );
    const matchedWeight = sumBy(queryWords, word => scoreWord(word) * getWeight(word));
    return [
      scoreSpelling(queryWords.join(''), words.join('')),
      requiredKey ? scoreSpelling(requiredKey, removeOptionalWords(words).join('')) : 0,
      (SCORES.words * matchedWeight) / sumBy(queryWords, getWeight),
    ];
  });
  return Math.max(0, ...scores);
}

function listExactKeys(query: string, words: string[]): VenueKey[] {
  const typoWords = removeGenericWords(words)
    .filter(word => TYPO_WORD_PATTERN.test(word))
    .sort((first, second) => getWordRarity(second) - getWordRarity(first))
    .slice(0, MAX_TYPO_WORD_COUNT);
  return [
    ...createNameKeys(words),
    ...createPartKeys(words).filter(({ key }) => !isGenericWord(key)),
    ...createPhoneticKeys(words),
    ...createAddressKeys(query),
    ...typoWords.flatMap(word => createTypoKeys('part', word)),
  ];
}

async function findMatches(
  db: Queryable,
  { query, limit }: VenueSearch,
  scope?: Circle,
): Promise<{ venue: VenueSummary; score: number }[]> {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const prefixKeys = createNameKeys(words)
    .filter(({ key }) => !scope || key.length >= MIN_SCOPED_PREFIX_LENGTH || hasSyllabicScript(key))
    .flatMap((nameKey): VenueKey[] => [nameKey, { ...nameKey, kind: 'part' }]);
  const hits = [
    ...(await findVenuesByKeys(db, {
      keys: prefixKeys,
      scope,
      limitPerKey: limit,
      isPrefix: true,
    })),
    ...(await findVenuesByKeys(db, {
      keys: listExactKeys(query, words),
      scope,
      limitPerKey: limit,
    })),
  ];
  const addressKeys = listAddressKeys(query);
  const isAtAddress = (hit: VenueHit): boolean => hit.keys.some(key => addressKeys.includes(key));
  return hits
    .map(venue => ({
      venue,
      score: Math.max(scoreVenue(words, venue), isAtAddress(venue) ? SCORES.address : 0),
    }))
    .filter(({ score }) => score >= SCORES.minimum);
}

/** Finds venues by a name, its beginning or its misspelling. Venues in the area rank first. */
export async function searchVenues(
  db: Queryable,
  search: VenueSearch,
): Promise<{ results: Venue[]; area: Area | null }> {
  const area = search.area ? await resolveArea(db, search.area) : null;
  const center = area ?? search.near;
  const scope = center && getMetroScope(center);
  const matches = scope ? await findMatches(db, search, scope) : [];
  if (matches.length < search.limit) matches.push(...(await findMatches(db, search)));

  const rankedMatches = orderBy(
    uniqBy(matches, ({ venue }) => venue.externalRef),
    [
      ({ venue, score }) => score + (scope && isInCircle(venue, scope) ? SCORES.inScope : 0),
      ({ venue }) => (scope ? getDistanceMeters(venue, scope) : venue.name.length),
    ],
    ['desc', 'asc'],
  );
  const externalRefs = rankedMatches.slice(0, search.limit).map(({ venue }) => venue.externalRef);
  return { results: await getVenuesByExternalRefs(db, externalRefs), area };
}
