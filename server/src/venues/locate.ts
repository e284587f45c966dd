import { intersection } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { compareStreetAddresses, parseStreetAddresses } from './addresses.js';
import { getMetroScope, resolveArea } from './areas.js';
import { isInCircle, type Coordinates } from './geo.js';
import { findVenuesByKeys, getVenuesByExternalRefs, type VenueSummary } from './lookup.js';
import { splitWords } from './names.js';
import type { Venue } from './schemas.js';
import { createWordKeys, listNameVariants, removeOptionalWords } from './venueKeys.js';
import { VENUE_TYPE_WORDS } from './vocabulary.js';

const MAX_BRANCH_COUNT = 200;

interface VenueDescription {
  name: string;
  area?: string | null;
  near?: Coordinates | null;
  address?: string | null;
}

/** Whether the names are equal, or differ in a type word that one of them omits. */
function hasName(venue: VenueSummary, words: string[]): boolean {
  const listForms = (nameWords: string[]): string[] => {
    const requiredWords = removeOptionalWords(nameWords);
    const untypedWords = requiredWords.filter(word => !VENUE_TYPE_WORDS.has(word));
    return [requiredWords.join(''), untypedWords.join('')];
  };
  const forms = listForms(words);
  return listNameVariants(venue).some(variant => {
    const variantForms = listForms(variant.words);
    const sharedForms = intersection(forms, variantForms);
    return (
      !variant.isSecondary && sharedForms.some(form => [forms[0], variantForms[0]].includes(form))
    );
  });
}

function compareAddress(venue: VenueSummary, address: string): string | undefined {
  const [expectedAddress] = parseStreetAddresses(address);
  const [venueAddress] = parseStreetAddresses(venue.address ?? '');
  return expectedAddress && venueAddress && compareStreetAddresses(expectedAddress, venueAddress);
}

/** The one venue that fits the description; null when there is none or there are several. */
export async function locateVenue(
  db: Queryable,
  description: VenueDescription,
): Promise<Venue | null> {
  const area = description.area ? await resolveArea(db, description.area) : null;
  const center = area ?? description.near;
  if (description.area && !center) return null;

  const words = splitWords(description.name);
  const hits = await findVenuesByKeys(db, {
    keys: createWordKeys(words),
    scope: center ? getMetroScope(center) : undefined,
    limitPerKey: MAX_BRANCH_COUNT,
  });
  const address = description.address ?? '';
  const namesakes = hits.filter(
    venue => hasName(venue, words) && compareAddress(venue, address) !== 'different',
  );
  const [match] =
    [
      namesakes,
      namesakes.filter(venue => compareAddress(venue, address) === 'same'),
      namesakes.filter(venue => area && isInCircle(venue, area)),
    ].find(subset => subset.length === 1) ?? [];
  const [venue] = await getVenuesByExternalRefs(db, match ? [match.externalRef] : []);
  return venue ?? null;
}
