import { t } from 'i18next';
import { v4 as createUuid } from 'uuid';
import type { NewPlaceInput, Venue } from '../../api/schema';
import { formatAddress } from '../../places/describePlace';

export const MAX_VENUE_NAME_LENGTH = 200;

type VenueAddress = Pick<Venue, 'address' | 'neighborhood' | 'city'>;

/** A venue of the index, or, without an `externalRef`, a name with the user's own pin. */
export interface VenueChoice extends VenueAddress, Pick<Venue, 'name' | 'lat' | 'lon' | 'cuisine'> {
  externalRef: string | null;
}

export function convertToNewPlace({ externalRef, name, lat, lon }: VenueChoice): NewPlaceInput {
  const id = createUuid();
  return externalRef ? { id, externalRef } : { id, name, lat, lon };
}

/** The street, or else the neighborhood, with the city: enough to tell two branches apart. */
export function formatVenueAddress({ address, neighborhood, city }: VenueAddress): string | null {
  return formatAddress({ address: address ?? neighborhood, city });
}

export function formatChoiceLocation(choice: VenueChoice): string | null {
  return choice.externalRef ? formatVenueAddress(choice) : t('venueSearch.ownPin');
}
