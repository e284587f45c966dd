import { groupBy, uniq, uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { getMetroScope } from '../venues/areas.js';
import type { Coordinates } from '../venues/geo.js';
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
  type VenueKey,
} from '../venues/venueKeys.js';
import { removeRuns } from './alignNames.js';
import { isTag, type Span } from './extractSpans.js';
import { getNameRarity, HANDLE_AFFIXES, isTopicWord } from './lexicon.js';
import { MAPS_LINK_RADIUS_METERS } from './addressFeatures.js';
import type { MatchContext } from './matchContext.js';
import type { Post } from './post.js';

const SCOPED_LIMIT_PER_KEY = 25;
const GLOBAL_LIMIT_PER_KEY = 6;
const MAX_SCOPE_COUNT = 3;
const MIN_NAME_RARITY = 3;
const MIN_PART_RARITY = 3;
const MIN_FRAGMENT_PART_RARITY = 5.4;
const MIN_PREFIX_LENGTH = 3;

/** A venue and the spans whose keys led to it. */
export interface Lead {
  venue: VenueSummary;
  spans: Span[];
  /** Whether an address or a maps link led to it. */
  isFoundByPosition: boolean;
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

function isIntroduced(span: Span): boolean {
  const { introduced, afterPreposition } = span.getFeatures();
  return Boolean(introduced || afterPreposition);
}

/** The likelier a span is to be a name, the more ways in which the indexed name may differ. */
function listSpanKeys(span: Span, areaKeys: Set<string>): VenueKey[] {
  const words = removeRuns(span.words, areaKeys);
  const isIdentifying = ({ kind, key }: VenueKey): boolean =>
    kind !== 'part' || (getNameRarity([key]) >= MIN_PART_RARITY && !areaKeys.has(key));
  const nameKeys = [...createNameKeys(span.words), ...createNameKeys(words)];

  if (
    span.form === 'handle' ||
    span.form === 'name' ||
    (span.channel === 'speech' && isIntroduced(span))
  ) {
    return [
      ...nameKeys,
      ...createPartKeys(words),
      ...createPhoneticKeys(words),
      ...(isTag(span) ? listPrefixKeys(span) : []),
    ].filter(key => isIdentifying(key) || (isTag(span) && key.key === words.join('')));
  }
  const rarity = getNameRarity(words);
  if (words.every(isTopicWord) || (rarity < MIN_NAME_RARITY && words.length === 1)) return [];
  const isRare = rarity >= MIN_FRAGMENT_PART_RARITY || span.form === 'hashtag';
  return isRare
    ? [...nameKeys, { kind: 'part' as const, key: words.join('') }].filter(isIdentifying)
    : nameKeys;
}

async function findVenuesAtMapsLink(db: Queryable, { mapsLocation }: Post): Promise<VenueHit[]> {
  if (!mapsLocation) return [];
  const circle = { ...mapsLocation, radiusMeters: MAPS_LINK_RADIUS_METERS };
  const venues = await findVenuesNear(db, circle, GLOBAL_LIMIT_PER_KEY);
  return venues.map(venue => ({ ...venue, keys: [] }));
}

/** Step 3: the venues that share a key with a span or an address of the post. */
export async function lookUpVenues(
  db: Queryable,
  { post, spans, metros, savedCities, areaKeys }: MatchContext,
): Promise<Lead[]> {
  const spanKeys = spans.flatMap(span =>
    listSpanKeys(span, areaKeys).map(key => ({ ...key, span })),
  );
  const addressKeys = createAddressKeys(post.text);
  const isNameOrHandle = ({ form }: Span): boolean => form === 'name' || form === 'handle';

  const centers: Coordinates[] =
    metros.length > 0 ? metros.map(({ area }) => area).filter(area => area.isCovered) : savedCities;
  const globalKeys = spanKeys.filter(({ kind, span }) =>
    kind === 'name'
      ? metros.length === 0 || isNameOrHandle(span)
      : metros.length === 0 && span.form !== 'hashtag',
  );
  const hits = [
    ...(await findVenuesAtMapsLink(db, post)),
    ...(await findVenuesByKeys(db, {
      keys: [...globalKeys, ...addressKeys],
      limitPerKey: GLOBAL_LIMIT_PER_KEY,
    })),
  ];
  for (const center of centers.slice(0, MAX_SCOPE_COUNT)) {
    const keys = [...spanKeys, ...addressKeys];
    hits.push(
      ...(await findVenuesByKeys(db, {
        keys,
        scope: getMetroScope(center),
        limitPerKey: SCOPED_LIMIT_PER_KEY,
      })),
    );
  }

  const spanKeysByKey = new Map(Object.entries(groupBy(spanKeys, ({ key }) => key)));
  const hitsByRef = groupBy(hits, hit => hit.externalRef);
  return uniqBy(hits, hit => hit.externalRef).map(venue => {
    const keys = (hitsByRef[venue.externalRef] ?? []).flatMap(hit => hit.keys);
    const keyedSpans = keys.flatMap(key => spanKeysByKey.get(key) ?? []).map(({ span }) => span);
    // A venue found by its position may go by any name in the post.
    const isFoundByPosition =
      venue.keys.length === 0 || addressKeys.some(({ key }) => keys.includes(key));
    return {
      venue,
      isFoundByPosition,
      spans: uniq([...keyedSpans, ...(isFoundByPosition ? spans.filter(isNameOrHandle) : [])]),
    };
  });
}
