import { useMemo } from 'react';
import { useLists } from '../../../api/lists/listQueries';
import type { Loadable } from '../../../api/loadable';
import { usePlaces } from '../../../api/places/placeQueries';
import type { List, Place } from '../../../api/schema';

/** The user's lists and places as one query. */
export function useListsAndPlaces(): Loadable<{ lists: List[]; places: Place[] }> {
  const { data: lists, ...listsQuery } = useLists();
  const { data: places, ...placesQuery } = usePlaces();
  return {
    data: useMemo(() => lists && places && { lists, places }, [lists, places]),
    error: listsQuery.error ?? placesQuery.error,
    refetch: () => Promise.all([listsQuery.refetch(), placesQuery.refetch()]),
  };
}
