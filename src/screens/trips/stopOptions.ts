import { t } from 'i18next';
import type { Place, Trip, TripStop, Venue } from '../../api/schema';
import { listStops, listStopsOn } from '../../api/trips/tripDays';
import { selectFoodArt } from '../../components/art/selectFoodArt';
import type { ThumbnailContent } from '../../components/art/Thumbnail';
import {
  formatAddress,
  formatCuisine,
  getPlaceThumbnail,
  joinDetails,
} from '../../places/describePlace';
import type { Coordinates } from '../../services/map';
import { formatVenueAddress, type VenueChoice } from '../venueSearch/venueChoice';
import { hasCoordinates } from './stops';

type StopLocation = Omit<TripStop, 'id' | 'name' | 'time' | 'note'>;

/** Something that the user can select to become a stop. */
export interface StopOption {
  key: string;
  name: string;
  subtitle: string | null;
  /** Null for plain text. */
  thumbnail: ThumbnailContent | null;
  location: StopLocation;
}

export function createStopLocation(venue: VenueChoice): StopLocation {
  const { lat, lon, externalRef } = venue;
  return {
    address: formatAddress(venue),
    lat,
    lon,
    externalRef,
    isApproximate: false,
    placeId: null,
  };
}

export function createPlaceOption(place: Place): StopOption {
  return {
    key: place.externalRef ?? place.id,
    name: place.name,
    subtitle: joinDetails(formatCuisine(place), place.neighborhood, place.city),
    thumbnail: getPlaceThumbnail(place),
    location: { ...createStopLocation(place), placeId: place.id },
  };
}

export function createVenueOption(venue: Venue): StopOption {
  return {
    key: venue.externalRef,
    name: venue.name,
    subtitle: formatVenueAddress(venue),
    thumbnail: { art: selectFoodArt(venue.cuisine, venue.name, venue.category) },
    location: createStopLocation(venue),
  };
}

export function createTextOption(text: string): StopOption {
  return {
    key: `text:${text}`,
    name: text,
    subtitle: t('trips.search.addTextHint'),
    thumbnail: null,
    location: {
      address: null,
      lat: null,
      lon: null,
      externalRef: null,
      isApproximate: false,
      placeId: null,
    },
  };
}

/** Where to search from: the last located stop of `date`, or else of the trip. */
export function findSearchOrigin(trip: Trip, date: string): Coordinates | undefined {
  return [...listStops(trip), ...listStopsOn(trip, date)].filter(hasCoordinates).pop();
}
