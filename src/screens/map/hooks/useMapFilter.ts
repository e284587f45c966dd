import { useDeferredValue, useMemo, useState } from 'react';
import type { List, Place } from '../../../api/schema';
import { filterPlaces, type PlaceFilter } from '../../../places/filterPlaces';

export interface MapFilter extends Omit<PlaceFilter, 'placeIds'> {
  listId?: string;
}

interface MapFilterState {
  filter: MapFilter;
  setFilter(filter: MapFilter): void;
  matchingPlaces: Place[];
}

export function applyMapFilter(
  places: Place[],
  lists: List[],
  { listId, ...filter }: MapFilter,
): Place[] {
  return filterPlaces(places, {
    ...filter,
    placeIds: lists.find(({ id }) => id === listId)?.placeIds,
  });
}

export function useMapFilter(places: Place[], lists: List[]): MapFilterState {
  const [filter, setFilter] = useState<MapFilter>({});
  // The chip offers only cities that have a place, so it could not show or clear this criterion.
  if (filter.city && !places.some(({ city }) => city === filter.city)) {
    setFilter({ ...filter, city: undefined });
  }
  // Deferred, so that typing never waits for the markers.
  const deferredFilter = useDeferredValue(filter);
  const matchingPlaces = useMemo(
    () => applyMapFilter(places, lists, deferredFilter),
    [deferredFilter, lists, places],
  );
  return { filter, setFilter, matchingPlaces };
}
