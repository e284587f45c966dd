import { maxBy, orderBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import type { Area } from '../db/schema/venues.js';
import { listAddressKeys } from './addresses.js';
import { getMetroScope, resolveArea } from './areas.js';
import { getDistanceMeters, isInCircle, type Circle, type Coordinates } from './geo.js';
import {
  findVenuesByKeys,
  getVenuesByExternalRefs,
  type KeyQuery,
  type VenueSummary,
} from './lookup.js';
import { hasSyllabicScript, splitWords } from './names.js';
import type { Venue } from './schemas.js';
import { SCORES, scoreSearchResult } from './searchScore.js';
import {
  createAddressKeys,
  createNameKeys,
  createPhoneticKeys,
  createTypoKeys,
  createWordKeys,
  removeOptionalWords,
  type VenueKey,
} from './venueKeys.js';
import { getWordRarity } from './vocabulary.js';

const MAX_QUERY_WORD_COUNT = 10;
/** A shorter prefix would scan a large part of the index to find the venues of one area. */
const MIN_PREFIX_LENGTH = 2;
const TYPO_KEY_PATTERN = /^[a-z]{3,24}$/;
const LIMIT_PER_MISSPELLING = 4;

interface VenueSearch {
  query: string;
  /** A city or neighborhood as typed. It takes precedence over `near`. */
  area?: string;
  near?: Coordinates;
  limit: number;
}

interface Match {
  venue: VenueSummary;
  score: number;
}

function listPrefixKeys(words: string[]): VenueKey[] {
  return createNameKeys(words)
    .filter(({ key }) => key.length >= MIN_PREFIX_LENGTH || hasSyllabicScript(key))
    .flatMap((nameKey): VenueKey[] => [nameKey, { ...nameKey, kind: 'part' }]);
}

/** A typo can be in the whole name, or in the rarest word of a name that has further words. */
function listMisspellingKeys(words: string[]): VenueKey[] {
  const typedKeys: VenueKey[] = [
    { kind: 'name', key: removeOptionalWords(words).join('') },
    { kind: 'part', key: maxBy(words, getWordRarity) ?? '' },
  ];
  return [
    ...createPhoneticKeys(words),
    ...typedKeys
      .filter(({ key }) => TYPO_KEY_PATTERN.test(key))
      .flatMap(({ kind, key }) => createTypoKeys(kind, key)),
  ];
}

/** Widens the search, from the area to the world and to misspellings, only as far as necessary. */
async function findMatches(
  db: Queryable,
  { query, limit }: VenueSearch,
  areaScope?: Circle,
): Promise<Match[]> {
  const words = splitWords(query).slice(0, MAX_QUERY_WORD_COUNT);
  const addressKeys = listAddressKeys(query);
  const matchesByRef = new Map<string, Match>();
  let bestScore = 0;

  async function addMatches(keyQuery: KeyQuery): Promise<void> {
    for (const venue of await findVenuesByKeys(db, keyQuery)) {
      if (matchesByRef.has(venue.externalRef)) continue;
      const isAtAddress = venue.keys.some(key => addressKeys.includes(key));
      const score = Math.max(scoreSearchResult(words, venue), isAtAddress ? SCORES.address : 0);
      if (score >= SCORES.minimum) matchesByRef.set(venue.externalRef, { venue, score });
      bestScore = Math.max(bestScore, score);
    }
  }

  for (const scope of areaScope ? [areaScope, undefined] : [undefined]) {
    const keys = [...createWordKeys(words), ...createAddressKeys(query)];
    if (bestScore < SCORES.typo) await addMatches({ keys, scope, limitPerKey: limit });
    await addMatches({ keys: listPrefixKeys(words), scope, limitPerKey: limit, isPrefix: true });
    if (bestScore < SCORES.typo) {
      await addMatches({
        keys: listMisspellingKeys(words),
        scope,
        limitPerKey: LIMIT_PER_MISSPELLING,
      });
    }
    if (matchesByRef.size >= limit) break;
  }
  return [...matchesByRef.values()];
}

/** Finds venues by a name, its beginning or its misspelling. Venues in the area rank first. */
export async function searchVenues(
  db: Queryable,
  search: VenueSearch,
): Promise<{ results: Venue[]; area: Area | null }> {
  const area = search.area ? await resolveArea(db, search.area) : null;
  const center = area ?? search.near;
  const scope = center && getMetroScope(center);
  const rankedMatches = orderBy(
    await findMatches(db, search, scope),
    [
      ({ venue, score }) => score + (scope && isInCircle(venue, scope) ? SCORES.inScope : 0),
      ({ venue }) => (scope ? getDistanceMeters(venue, scope) : venue.name.length),
    ],
    ['desc', 'asc'],
  );
  const externalRefs = rankedMatches.slice(0, search.limit).map(({ venue }) => venue.externalRef);
  return { results: await getVenuesByExternalRefs(db, externalRefs), area };
}
