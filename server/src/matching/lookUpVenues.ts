import { compact, groupBy, partition, uniq, uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { getMetroScope } from '../venues/areas.js';
import type { Circle } from '../venues/geo.js';
import {
  findVenuesByKeys,
  findVenuesNear,
  type VenueHit,
  type VenueSummary,
} from '../venues/lookup.js';
import {
  createAddressKeys,
  createNameKeys,
  createPartKeys,
  createPhoneticKeys,
  createTypoKeys,
  removeGenericWords,
  type VenueKey,
} from '../venues/venueKeys.js';
import { removeRuns } from './alignNames.js';
import { isIntroduced } from './cues.js';
import { isHeard, isTag, type Span } from './extractSpans.js';
import { CONNECTING_WORDS, getNameRarity, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';
import { MAPS_LINK_RADIUS_METERS } from './addressFeatures.js';
import type { MatchContext } from './matchContext.js';
import type { Post } from './post.js';
import { sumVotes } from './resolveAreas.js';
import { isKnownWord } from './segmentTag.js';
import { AREA_VOTES } from './weights.js';

/** Enough for the branches of a local chain. */
const SCOPED_LIMIT_PER_KEY = 25;
const SMALL_LIMIT_PER_KEY = 6;
const MAX_SCOPE_COUNT = 3;
const MIN_NAME_RARITY = 3;
const MIN_PART_RARITY = 3;
/** A commoner word of a longer name finds dozens of venues that differ in their other words. */
const MIN_LONG_NAME_PART_RARITY = 4.5;
const MIN_FRAGMENT_PART_RARITY = 5.4;
const MAX_PART_WORD_COUNT = 3;
const MISREAD_WORD_PATTERN = /^\w{5,14}$/;
const MAX_MISREAD_WORD_COUNT = 3;
const MIN_PREFIX_LENGTH = 3;

/** A venue and the spans whose keys led to it. */
export interface LookupResult {
  venue: VenueSummary;
  spans: Span[];
  keys: string[];
  /** Whether an address or a maps link led to it. */
  isFoundByPosition: boolean;
}

interface SpanKey extends VenueKey {
  span: Span;
  limit?: number;
}

/** A tag's word boundaries are a guess, so the name may end at any of its letters. */
function listPrefixKeys(span: Span): VenueKey[] {
  const nameStart = span.words.findIndex(word => !HANDLE_AFFIXES.has(word) && word !== 'the');
  return uniq([span.words.join(''), span.words.slice(nameStart).join('')])
    .flatMap(text => [...text].map((_, index, letters) => letters.slice(0, index + 1).join('')))
    .filter(key => key.length >= MIN_PREFIX_LENGTH)
    .flatMap((key): VenueKey[] => [
      { kind: 'name', key },
      { kind: 'part', key },
    ]);
}

function isIdentifyingPart(
  key: string,
  areaKeys: Set<string>,
  minRarity = MIN_PART_RARITY,
): boolean {
  return getNameRarity([key]) >= minRarity && !areaKeys.has(key);
}

/** Keys that also find a name with other words or another spelling. */
function listLooseKeys(span: Span, areaKeys: Set<string>): VenueKey[] {
  const words = removeRuns(span.words, areaKeys);
  const tagKey = isTag(span) ? words.join('') : undefined;
  const identifyingWords = removeGenericWords(words);
  const isLongName = span.channel === 'caption' && !isTag(span) && identifyingWords.length > 1;
  const minRarity = isLongName ? MIN_LONG_NAME_PART_RARITY : MIN_PART_RARITY;
  return [
    ...createNameKeys(span.words),
    ...createNameKeys(words),
    ...(isLongName ? createNameKeys(identifyingWords.slice(0, 1)) : []),
    ...createPartKeys(words),
    ...createPhoneticKeys(words),
    ...(isTag(span) ? listPrefixKeys(span) : []),
  ].filter(
    ({ kind, key }) =>
      kind !== 'part' || key === tagKey || isIdentifyingPart(key, areaKeys, minRarity),
  );
}

/** Keys that find only a name that contains the whole span. */
function listStrictKeys({ post, areaKeys }: MatchContext, span: Span): VenueKey[] {
  const words = isTag(span) ? removeRuns(span.words, areaKeys) : span.words;
  const isOpenEnded = CONNECTING_WORDS.has(words.at(-1) ?? '') && !isTag(span);
  if (isOpenEnded || words.every(isTopicWord)) return [];
  const rarity = getNameRarity(words);
  if (rarity < MIN_NAME_RARITY && words.length === 1) return [];
  const keys = isTag(span) ? [span.words, words].flatMap(createNameKeys) : createNameKeys(words);
  const key = words.join('');
  const isRare = rarity >= MIN_FRAGMENT_PART_RARITY && words.length <= MAX_PART_WORD_COUNT;
  // Rare lower-case words are mostly dishes, or the words of another language.
  const isLowerCase = /\p{Ll}/u.test(post.text.charAt(span.start));
  const canBePart = isTag(span) || (isRare && (!isLowerCase || isIntroduced(post, span)));
  if (canBePart && isIdentifyingPart(key, areaKeys)) keys.push({ kind: 'part', key });
  return keys;
}

function isNameOrHandle({ form }: Span): boolean {
  return form === 'name' || form === 'handle';
}

function listSpanKeys(context: MatchContext, span: Span): SpanKey[] {
  const isLikelyName = isNameOrHandle(span) || (isHeard(span) && isIntroduced(context.post, span));
  const keys = isLikelyName ? listLooseKeys(span, context.areaKeys) : listStrictKeys(context, span);
  return keys.map(({ kind, key }) => {
    const isSpeculative = kind === 'phonetic' || (kind === 'part' && !isLikelyName);
    return { kind, key, span, limit: isSpeculative ? SMALL_LIMIT_PER_KEY : undefined };
  });
}

/** The spellings at one edit from the first unknown words of on-screen names. */
function listMisreadingKeys(spans: Span[]): SpanKey[] {
  return spans
    .filter(span => span.channel === 'ocr' && span.form === 'name')
    .flatMap(span =>
      span.words
        .filter(word => MISREAD_WORD_PATTERN.test(word) && !isKnownWord(word))
        .map(word => ({ span, word })),
    )
    .slice(0, MAX_MISREAD_WORD_COUNT)
    .flatMap(({ span, word }) =>
      createTypoKeys('part', word).map(({ kind, key }) => ({ kind, key, span })),
    );
}

async function findVenuesAtMapsLink(db: Queryable, { mapsLocation }: Post): Promise<VenueHit[]> {
  if (!mapsLocation) return [];
  const circle = { ...mapsLocation, radiusMeters: MAPS_LINK_RADIUS_METERS };
  const venues = await findVenuesNear(db, circle, SMALL_LIMIT_PER_KEY);
  return venues.map(venue => ({ ...venue, keys: [] }));
}

/** A passing reference to an uncovered area, as in "buffalo wings", does not restrict the look-up. */
function hasArea({ metros }: MatchContext): boolean {
  return metros.some(
    ({ area, votes }) => area.isCovered || sumVotes(votes) >= AREA_VOTES.decisiveTotal,
  );
}

/** Without an area, any span may name a venue anywhere; with one, only a whole name may. */
function selectGlobalKeys(context: MatchContext, spanKeys: SpanKey[]): SpanKey[] {
  return hasArea(context)
    ? spanKeys.filter(({ kind, span }) => kind === 'name' && isNameOrHandle(span))
    : spanKeys.filter(({ kind, span }) => kind === 'name' || span.form !== 'hashtag');
}

function listScopes({ post, metros, savedCities }: MatchContext): Circle[] {
  const coveredAreas = metros.map(({ area }) => area).filter(area => area.isCovered);
  const centers = metros.length > 0 ? coveredAreas : compact([post.mapsLocation, ...savedCities]);
  return centers.slice(0, MAX_SCOPE_COUNT).map(getMetroScope);
}

/** Step 3: the venues that share a key with a span or an address of the post. */
export async function lookUpVenues(db: Queryable, context: MatchContext): Promise<LookupResult[]> {
  const [names, otherSpans] = partition(context.spans, isNameOrHandle);
  const spanKeys = [
    ...[...names, ...otherSpans].flatMap(span => listSpanKeys(context, span)),
    ...listMisreadingKeys(names),
  ];
  const addressKeys = createAddressKeys(context.post.text);
  const globalKeys = [...selectGlobalKeys(context, spanKeys), ...addressKeys];
  const scopedKeys = [...spanKeys, ...addressKeys];

  const hitLists = await Promise.all([
    findVenuesAtMapsLink(db, context.post),
    findVenuesByKeys(db, { keys: globalKeys, limitPerKey: SMALL_LIMIT_PER_KEY }),
    ...listScopes(context).map(scope =>
      findVenuesByKeys(db, { keys: scopedKeys, scope, limitPerKey: SCOPED_LIMIT_PER_KEY }),
    ),
  ]);

  const hits = hitLists.flat();
  const foundKeys = new Set(hits.flatMap(hit => hit.keys));
  const foundSpanKeys = spanKeys.filter(({ key }) => foundKeys.has(key));
  const hitsByRef = groupBy(hits, hit => hit.externalRef);
  return uniqBy(hits, hit => hit.externalRef).map(venue => {
    const keys = (hitsByRef[venue.externalRef] ?? []).flatMap(hit => hit.keys);
    const spans = foundSpanKeys.filter(({ key }) => keys.includes(key)).map(({ span }) => span);
    const isFoundByPosition =
      venue.keys.length === 0 || addressKeys.some(({ key }) => keys.includes(key));
    // A venue found by its position may go by any name in the post.
    return {
      venue,
      keys,
      isFoundByPosition,
      spans: uniq(isFoundByPosition ? [...spans, ...names] : spans),
    };
  });
}
