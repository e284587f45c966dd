import transliterate from 'any-ascii';
import {
  compareStreetAddresses,
  containsAddress,
  parsePostcodes,
  parseStreetAddresses,
  type Postcode,
  type StreetAddress,
} from '../venues/addresses.js';
import { getDistanceMeters } from '../venues/geo.js';
import type { VenueSummary } from '../venues/lookup.js';
import { normalizeName, type TextRange } from '../venues/names.js';
import { isOrdinaryWord } from '../venues/vocabulary.js';
import { getNameRarity } from './lexicon.js';
import type { MatchContext } from './matchContext.js';
import type { Evidence } from './scoredVenue.js';

export const MAPS_LINK_RADIUS_METERS = 60;
const MIN_STREET_RARITY = 4;
/** The last characters of a British postcode select a building within its sector and district. */
const POSTCODE_UNIT_LENGTH = 2;
const POSTCODE_INWARD_LENGTH = 3;
/** The stems of the wards, quarters and streets in a Korean or Japanese address. */
const LOCALITY_PATTERN = /[가-힣]{2,4}?(?=\d*(?:[구동]|대?로))|\p{sc=Han}{2,4}?(?=[区町\d]|$)/gu;

function isStreetNamed(
  { post, postWords }: MatchContext,
  venue: VenueSummary,
  street: string,
): boolean {
  if (normalizeName(venue.name).startsWith(street)) return false;
  const isProperName = getNameRarity([street]) >= MIN_STREET_RARITY && !isOrdinaryWord(street);
  return post.streets.includes(street) || (isProperName && postWords.has(street));
}

/** People often omit "Street", without which an address is recognizable only by comparison. */
function findShortAddress({ spans, postWords }: MatchContext, address: StreetAddress): TextRange[] {
  if (!postWords.has(address.number) || /^\d/.test(address.street)) return [];
  return spans
    .filter(({ words }) => words[0] === address.number && containsAddress(words, address))
    .slice(0, 1);
}

function isDistrictNamed(
  { post, postWords }: MatchContext,
  address: string,
  postcode?: Postcode,
): boolean {
  const districtCode = postcode?.isPrecise
    ? postcode.code.slice(0, -POSTCODE_INWARD_LENGTH)
    : postcode?.code;
  if (districtCode) return postWords.has(districtCode.toLowerCase());
  return (address.match(LOCALITY_PATTERN) ?? []).some(
    locality =>
      post.text.includes(locality) || postWords.has(transliterate(locality).toLowerCase()),
  );
}

/** Compares the venue's address with the post's addresses, postcodes and maps link. */
export function compareAddresses(context: MatchContext, venue: VenueSummary): Evidence {
  const { post } = context;
  if (post.mapsLocation && getDistanceMeters(venue, post.mapsLocation) <= MAPS_LINK_RADIUS_METERS) {
    return { features: { sameAddress: true, atMapsLink: true }, ranges: [] };
  }
  const addressText = venue.address ?? '';
  const [address] = parseStreetAddresses(addressText);
  const postcode = parsePostcodes(addressText).at(-1);
  const relations = address
    ? post.addresses.map(other => compareStreetAddresses(other, address))
    : [];
  const postcodes = post.postcodes.filter(({ isPrecise }) => isPrecise === postcode?.isPrecise);
  // A postcode stands in for the street address only when one side lacks that.
  const precisePostcodes = relations.length === 0 && postcode?.isPrecise ? postcodes : [];

  const ranges: TextRange[] = [
    ...(address && relations.length === 0 ? findShortAddress(context, address) : []),
    ...post.addresses.filter((_, index) => relations[index] === 'same'),
    ...precisePostcodes.filter(({ code }) => code === postcode?.code),
  ];
  if (ranges.length > 0) return { features: { sameAddress: true }, ranges };

  const isSameSector = precisePostcodes.some(({ code }) =>
    postcode?.code.startsWith(code.slice(0, -POSTCODE_UNIT_LENGTH)),
  );
  if (isSameSector || relations.includes('nearby'))
    return { features: { nearbyAddress: true }, ranges };
  return {
    features: {
      differentAddress: relations.length > 0 || postcodes.length > 0 || !!post.mapsLocation,
      sameStreet:
        !!address && relations.length === 0 && isStreetNamed(context, venue, address.street),
      sameDistrict: isDistrictNamed(context, addressText, postcode),
    },
    ranges,
  };
}
