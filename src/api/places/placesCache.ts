import type { QueryClient } from '@tanstack/react-query';
import { isEqual, orderBy, uniqBy } from 'es-toolkit';
import type { Place, PlaceChangesInput } from '../schema';
import { updateCachedQuery } from '../updateCachedQuery';
import type { WritableCache } from '../writeTypes';

/** The server's timestamps share one format, so they compare as text. */
export function sortNewestFirst(places: Place[]): Place[] {
  return orderBy(places, ['createdAt'], ['desc']);
}

/** Returns `places` itself when the place already has `changes`, which avoids a refetch. */
function applyChanges(
  places: Place[],
  placeId: string,
  { coordinates, ...changes }: PlaceChangesInput,
): Place[] {
  const place = places.find(({ id }) => id === placeId);
  if (!place) return places;
  const changedPlace = { ...place, ...changes, ...coordinates };
  return isEqual(place, changedPlace)
    ? places
    : places.map(other => (other === place ? changedPlace : other));
}

function unlinkSource(place: Place, sourceId: string): Place {
  const sources = place.sources.filter(({ id }) => id !== sourceId);
  return sources.length === place.sources.length ? place : { ...place, sources };
}

/** All of the user's places, newest first. */
export const placesCache: WritableCache<Place[]> = {
  queryKey: ['places'],
  applyWrite(places, write) {
    switch (write.type) {
      case 'updatePlace':
        return applyChanges(places, write.placeId, write.changes);
      case 'deletePlace':
        return places.filter(({ id }) => id !== write.placeId);
      case 'deleteSource':
        return places.map(place => unlinkSource(place, write.sourceId));
      default:
        return places;
    }
  },
};

/** Puts places that the server answered with into the cache. */
export function storePlaces(queryClient: QueryClient, savedPlaces: Place[]): void {
  updateCachedQuery<Place[]>(queryClient, placesCache.queryKey, places => {
    const updatedPlaces = places.map(
      place => savedPlaces.find(({ id }) => id === place.id) ?? place,
    );
    return sortNewestFirst(uniqBy([...updatedPlaces, ...savedPlaces], ({ id }) => id));
  });
}
