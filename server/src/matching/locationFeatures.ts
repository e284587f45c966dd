import { minBy } from 'es-toolkit';
import {
  compareStreetAddresses,
  parsePostcodes,
  parseStreetAddresses,
} from '../venues/addresses.js';
import { getMetroScope } from '../venues/areas.js';
import { getDistanceMeters, isInCircle } from '../venues/geo.js';
import type { VenueSummary } from '../venues/lookup.js';
import { doRangesOverlap, normalizeName, type TextRange } from '../venues/names.js';
import type { MatchContext } from './matchContext.js';
import type { Post } from './post.js';
import { sumVotes, type AreaVote } from './resolveAreas.js';
import { AREA_VOTES, type Features } from './weights.js';

export const MAPS_LINK_RADIUS_METERS = 60;

export interface LocationEvidence {
  features: Features;
  /** The parts of the post that agree with the venue's location. */
  ranges: TextRange[];
}

export function compareAddresses(post: Post, venue: VenueSummary): LocationEvidence {
  const [venueAddress] = parseStreetAddresses(venue.address ?? '');
  const venuePostcode = parsePostcodes(venue.address ?? '').at(-1);
  const relations = venueAddress
    ? post.addresses.map(address => compareStreetAddresses(address, venueAddress))
    : [];
  const sameAddresses = post.addresses.filter((_, index) => relations[index] === 'same');
  const comparablePostcodes = post.postcodes.filter(
    ({ isPrecise }) => isPrecise === venuePostcode?.isPrecise,
  );
  const samePostcodes = comparablePostcodes.filter(({ code }) => code === venuePostcode?.code);
  const ranges = [...sameAddresses, ...samePostcodes.filter(({ isPrecise }) => isPrecise)];
  const linkDistance = post.mapsLocation ? getDistanceMeters(venue, post.mapsLocation) : undefined;

  if (
    ranges.length > 0 ||
    (linkDistance !== undefined && linkDistance <= MAPS_LINK_RADIUS_METERS)
  ) {
    return { features: { sameAddress: true }, ranges };
  }
  if (relations.includes('nearby')) return { features: { nearbyAddress: true }, ranges };
  const isComparable =
    relations.length > 0 || comparablePostcodes.length > 0 || linkDistance !== undefined;
  return {
    features: {
      sameDistrict: samePostcodes.length > 0,
      sameStreet: !!venueAddress && post.streets.includes(venueAddress.street),
      differentAddress: isComparable,
    },
    ranges,
  };
}

/** From 1 at the center of a named neighborhood or suburb to 0 at twice its radius. */
function getProximity(venue: VenueSummary, { area, span }: AreaVote): number {
  const proximity = Math.max(0, 1 - getDistanceMeters(venue, area) / (2 * area.radiusMeters));
  return span.form === 'hashtag' ? proximity * AREA_VOTES.hashtagProximityFactor : proximity;
}

export function compareAreas(
  { metros, savedCities }: MatchContext,
  venue: VenueSummary,
  nameRanges: TextRange[],
): LocationEvidence {
  const venueKey = normalizeName(venue.name);
  const containingMetros = metros.filter(({ area }) => isInCircle(venue, getMetroScope(area)));
  const ownMetro = minBy(containingMetros, ({ area }) => getDistanceMeters(venue, area));
  // "Seoul" in "Seoul Kitchen" is not a statement about where the venue is.
  const isInName = ({ key, span }: AreaVote): boolean =>
    venueKey.includes(key) && nameRanges.some(range => doRangesOverlap(range, span));
  const otherTotal = Math.max(
    0,
    ...metros
      .filter(metro => metro !== ownMetro)
      .map(({ votes }) => sumVotes(votes.filter(vote => !isInName(vote)))),
  );
  if (!ownMetro) {
    const features = {
      outsideArea: Math.min(1, otherTotal / AREA_VOTES.hashtag),
      inSavedCity:
        otherTotal === 0 && savedCities.some(city => isInCircle(venue, getMetroScope(city))),
    };
    return { features, ranges: [] };
  }

  const ownTotal = sumVotes(ownMetro.votes);
  const districtVotes = ownMetro.votes.filter(
    ({ area }) => area.id !== ownMetro.area.id || area.kind === 'neighborhood',
  );
  const proximity = Math.max(0, ...districtVotes.map(vote => getProximity(venue, vote)));
  const agreeingVotes = ownMetro.votes.filter(
    vote => vote.area.city === venue.city || getProximity(venue, vote) > 0,
  );
  return {
    features: {
      inArea: ownTotal / Math.max(ownTotal, otherTotal, AREA_VOTES.hashtag),
      outsideArea: Math.max(0, 1 - ownTotal / otherTotal),
      inNamedCity: ownMetro.votes.some(
        ({ area }) => area.city === venue.city || isInCircle(venue, area),
      ),
      nearDistrict: proximity,
      farFromDistrict: proximity === 0 && districtVotes.some(({ span }) => span.form !== 'hashtag'),
      districtInName: districtVotes.some(({ key }) => venueKey.includes(key)),
    },
    ranges: agreeingVotes.map(({ span }) => span),
  };
}
