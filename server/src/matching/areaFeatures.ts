import { minBy, orderBy, sumBy, uniqBy } from 'es-toolkit';
import { getMetroScope } from '../venues/areas.js';
import { listCityAbbreviations } from '../venues/cityAbbreviations.js';
import { getDistanceMeters, isInCircle } from '../venues/geo.js';
import type { VenueSummary } from '../venues/lookup.js';
import { doRangesOverlap, normalizeName } from '../venues/names.js';
import { isTag, type Span } from './extractSpans.js';
import type { MatchContext } from './matchContext.js';
import { sumVotes, type AreaVote, type Metro } from './resolveAreas.js';
import type { Evidence } from './scoredVenue.js';
import { AREA_VOTES, type Features } from './weights.js';

/** A district that starts this many characters after a name, or fewer, belongs to that name. */
const MAX_DISTRICT_OFFSET = 40;
/** A district among the post's first characters applies to every item of a list. */
const TITLE_LENGTH = 40;
const MAX_CITY_OFFSET = 4;
const FAR_DISTANCE_METERS = 2500;

function isFollowedBy(name: Span, area: Span, maxOffset: number): boolean {
  return name.form !== 'hashtag' && name.start <= area.start && area.start - name.end <= maxOffset;
}

function isFarFrom(venue: VenueSummary, { namesakes, span }: AreaVote): boolean {
  return (
    span.form !== 'hashtag' &&
    namesakes.every(
      area => getDistanceMeters(venue, area) > area.radiusMeters + FAR_DISTANCE_METERS,
    )
  );
}

/** From 1 at the center of a named neighborhood or suburb to 0 at twice its radius. */
function getProximity(venue: VenueSummary, { namesakes, span }: AreaVote): number {
  const proximity = Math.max(
    0,
    ...namesakes.map(area => 1 - getDistanceMeters(venue, area) / (2 * area.radiusMeters)),
  );
  return span.form === 'hashtag' ? proximity * AREA_VOTES.hashtagProximityFactor : proximity;
}

function compareDistricts(metro: Metro, venue: VenueSummary, nameSpans: Span[]): Features {
  const votes = metro.votes.filter(
    ({ area }) => area.id !== metro.area.id || area.kind === 'neighborhood',
  );
  const adjacentVotes = votes.filter(({ span }) =>
    nameSpans.some(name => isFollowedBy(name, span, MAX_DISTRICT_OFFSET)),
  );
  const relevantVotes = adjacentVotes.length > 0 ? adjacentVotes : votes;
  const districts = uniqBy(orderBy(relevantVotes, ['vote'], ['desc']), ({ key }) => key);
  const proximity = sumBy(districts, vote => getProximity(venue, vote));
  const titleVotes =
    districts.length === 1 ? votes.filter(({ span }) => span.start < TITLE_LENGTH) : [];
  const names = [venue.name, ...venue.aliases];
  return {
    nearDistrict: proximity / Math.sqrt(Math.max(1, districts.length)),
    farFromDistrict: proximity === 0 && districts.some(({ span }) => span.form !== 'hashtag'),
    farFromOwnDistrict:
      proximity === 0 && [...adjacentVotes, ...titleVotes].some(vote => isFarFrom(venue, vote)),
    districtInName: districts.some(({ key }) =>
      names.some(name => normalizeName(name).includes(key)),
    ),
  };
}

/** The "ny" of `@zelmony` casts no vote, but it confirms a Zelmo in New York. */
export function isNameWithCity({ form, words }: Span, { name, city }: VenueSummary): boolean {
  return (
    form === 'handle' &&
    listCityAbbreviations(city ?? '').some(
      suffix => words.join('') === normalizeName(name) + suffix,
    )
  );
}

/** Compares the venue's position with the areas that the post names. */
export function compareAreas(
  { metros, savedCities }: MatchContext,
  venue: VenueSummary,
  nameSpans: Span[],
): Evidence {
  const containingMetros = metros.filter(({ area }) => isInCircle(venue, getMetroScope(area)));
  const ownMetro = minBy(containingMetros, ({ area }) => getDistanceMeters(venue, area));
  // "Seoul" in "Seoul Kitchen" is not a statement about where the venue is.
  const isInName = ({ key, span }: AreaVote): boolean =>
    nameSpans.some(name => doRangesOverlap(name, span)) && normalizeName(venue.name).includes(key);
  const otherVotes = metros
    .filter(metro => metro !== ownMetro)
    .map(({ votes }) => votes.filter(vote => !isInName(vote)));
  // In a list that spans cities, the city beside a name overrides the others.
  const isLabeled = ownMetro?.votes.some(
    ({ span }) =>
      !isTag(span) &&
      nameSpans.some(
        name => isFollowedBy(name, span, MAX_CITY_OFFSET) && !doRangesOverlap(name, span),
      ),
  );
  const otherTotal = isLabeled ? 0 : Math.max(0, ...otherVotes.map(sumVotes));
  const ownTotal = sumVotes(ownMetro?.votes ?? []);
  const maxTotal = Math.max(ownTotal, otherTotal, AREA_VOTES.hashtag);
  const outsideArea =
    Math.max(0, otherTotal - ownTotal) / Math.max(otherTotal, AREA_VOTES.decisiveTotal);
  if (!ownMetro) {
    const inSavedCity =
      otherTotal === 0 && savedCities.some(city => isInCircle(venue, getMetroScope(city)));
    const cityInHandle = nameSpans.some(span => isNameWithCity(span, venue));
    return { features: { outsideArea, inSavedCity, cityInHandle }, ranges: [] };
  }

  const agreeingVotes = ownMetro.votes.filter(
    ({ area }) => area.city === venue.city || isInCircle(venue, area),
  );
  return {
    features: {
      inArea: ownTotal / maxTotal,
      outsideArea,
      inNamedCity: agreeingVotes.length > 0,
      handleOfOtherArea: otherVotes
        .flat()
        .some(({ span, vote }) => span === nameSpans[0] && vote === AREA_VOTES.handle),
      ...compareDistricts(ownMetro, venue, nameSpans),
    },
    ranges: agreeingVotes.map(({ span }) => span),
  };
}
