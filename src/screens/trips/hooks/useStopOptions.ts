import { useMemo } from 'react';
import { useDebounce } from 'use-debounce';
import { usePlaces } from '../../../api/places/placeQueries';
import type { Place, Trip } from '../../../api/schema';
import { useVenueSearch } from '../../../api/venues';
import { filterPlaces } from '../../../places/filterPlaces';
import { sortByDistance } from '../../../places/placeGeometry';
import type { Coordinates } from '../../../services/map';
import {
  createPlaceOption,
  createVenueOption,
  findSearchOrigin,
  type StopOption,
} from '../stopOptions';

const DEBOUNCE_DELAY_MS = 150;
/** The rows are not virtualized; `query` filters before this limit applies. */
const MAX_PLACE_OPTION_COUNT = 30;

interface StopOptions {
  placeOptions: StopOption[];
  venueOptions: StopOption[];
  isSearching: boolean;
  searchError: Error | null;
}

/** Nearest to `origin` first; without one, those in `destination` first. */
function rankPlaces(
  places: Place[],
  origin: Coordinates | undefined,
  destination: string | null,
): Place[] {
  if (origin) return sortByDistance(places, origin);
  return [...new Set([...filterPlaces(places, { query: destination ?? '' }), ...places])];
}

/** The saved places, and the other venues of the index, that match `query`. */
export function useStopOptions(trip: Trip, date: string, query: string): StopOptions {
  const { data: places } = usePlaces();
  const origin = findSearchOrigin(trip, date);
  const rankedPlaces = useMemo(
    () => rankPlaces(places ?? [], origin, trip.destination),
    [origin, places, trip.destination],
  );
  const placeOptions = filterPlaces(rankedPlaces, { query })
    .slice(0, MAX_PLACE_OPTION_COUNT)
    .map(createPlaceOption);

  const [debouncedQuery] = useDebounce(query, DEBOUNCE_DELAY_MS);
  const search = useVenueSearch({
    q: debouncedQuery,
    area: trip.destination ?? '',
    lat: origin?.lat,
    lon: origin?.lon,
  });
  const venueOptions = (search.data?.results ?? [])
    .map(createVenueOption)
    .filter(({ key }) => !placeOptions.some(option => option.key === key));

  return { placeOptions, venueOptions, isSearching: search.isPending, searchError: search.error };
}
