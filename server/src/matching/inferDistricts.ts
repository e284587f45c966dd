import { medianBy, uniq, uniqWith } from 'es-toolkit';
import type { Area } from '../db/schema/venues.js';
import { getMetroScope } from '../venues/areas.js';
import { isInCircle } from '../venues/geo.js';
import type { VenueSummary } from '../venues/lookup.js';
import { doRangesOverlap, hasSyllabicScript, normalizeName } from '../venues/names.js';
import { removeOptionalWords } from '../venues/venueKeys.js';
import { isTag, type Span } from './extractSpans.js';
import { getNameRarity, isTopicWord } from './lexicon.js';
import type { LookupResult } from './lookUpVenues.js';
import type { MatchContext } from './matchContext.js';
import { isAreaName, type AreaVote, type Metro } from './resolveAreas.js';
import { AREA_VOTES } from './weights.js';

const MIN_NAME_RARITY = 4.5;
const MIN_BUSINESS_COUNT = 3;
const MIN_LEADING_NAME_COUNT = 10;
const MIN_CLUSTERED_SHARE = 0.65;
const DISTRICT_RADIUS_METERS = 800;
const BUSINESS_PREFIX_LENGTH = 4;

/** The branches of a chain start with its name, so a leading `key` requires more names. */
function areSeveralBusinesses(venues: VenueSummary[], key: string): boolean {
  const names = venues.flatMap(
    ({ name, aliases }) =>
      [name, ...aliases].map(normalizeName).find(form => form.includes(key)) ?? [],
  );
  const prefixes = names
    .filter(name => !name.startsWith(key))
    .map(name => name.slice(0, BUSINESS_PREFIX_LENGTH));
  return (
    uniq(prefixes).length >= MIN_BUSINESS_COUNT || uniq(names).length >= MIN_LEADING_NAME_COUNT
  );
}

function canBeDistrict({ metros }: MatchContext, span: Span): boolean {
  const { words } = span;
  if (isTag(span) || words[0] === 'the' || words.every(isTopicWord) || isAreaName(metros, span))
    return false;
  if (metros.length === 0 && span.getFeatures().lowerCase) return false;
  return getNameRarity(words) >= MIN_NAME_RARITY || words.some(hasSyllabicScript);
}

function inferDistrict(
  { post }: MatchContext,
  span: Span,
  results: LookupResult[],
): AreaVote | undefined {
  const key = removeOptionalWords(span.words).join('');
  const venues = results.filter(result => result.keys.includes(key)).map(({ venue }) => venue);
  if (venues.length < MIN_BUSINESS_COUNT) return undefined;

  const circle = {
    lat: medianBy(venues, ({ lat }) => lat),
    lon: medianBy(venues, ({ lon }) => lon),
    radiusMeters: DISTRICT_RADIUS_METERS,
  };
  const clusteredVenues = venues.filter(venue => isInCircle(venue, circle));
  if (clusteredVenues.length < venues.length * MIN_CLUSTERED_SHARE) return undefined;
  if (!areSeveralBusinesses(clusteredVenues, key)) return undefined;

  const area: Area = {
    ...circle,
    id: key,
    kind: 'neighborhood',
    name: post.text.slice(span.start, span.end),
    city: clusteredVenues[0]?.city ?? null,
    countryCode: null,
    regionCode: null,
    population: 0,
    isCovered: true,
  };
  return { span, key, area, namesakes: [area], vote: AREA_VOTES.prose };
}

/**
 * Step 4: adds the districts, markets and malls that the gazetteer lacks. Words are one of those
 * when several businesses close to each other have them in their names.
 */
export function inferDistricts(context: MatchContext, results: LookupResult[]): Metro[] {
  const spans = uniq(results.flatMap(result => result.spans)).filter(span =>
    canBeDistrict(context, span),
  );
  const longestFirst = spans.sort((first, second) => second.words.length - first.words.length);
  const votes = uniqWith(
    longestFirst.flatMap(span => inferDistrict(context, span, results) ?? []),
    (first, second) => doRangesOverlap(first.span, second.span),
  );

  const metros = context.metros.map(metro => ({ area: metro.area, votes: [...metro.votes] }));
  for (const vote of votes) {
    const metro = metros.find(({ area }) => isInCircle(vote.area, getMetroScope(area)));
    if (metro) metro.votes.push(vote);
    else if (metros.length === 0) metros.push({ area: vote.area, votes: [vote] });
  }
  return metros;
}
