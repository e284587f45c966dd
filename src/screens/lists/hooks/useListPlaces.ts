import { useMemo } from 'react';
import { useLists } from '../../../api/lists/listQueries';
import type { Loadable } from '../../../api/loadable';
import { usePlaces } from '../../../api/places/placeQueries';
import type { List, Place } from '../../../api/schema';
import { selectPlaces } from '../../../places/filterPlaces';

interface ListWithPlaces {
  list: List;
  /** In the list's order. */
  places: Place[];
}

/** `data` is null when the user has no such list. */
export function useListPlaces(listId: string): Loadable<ListWithPlaces | null> {
  const { data: collection, ...query } = useCollection();
  const data = useMemo(() => {
    if (!collection) return undefined;
    const list = collection.lists.find(({ id }) => id === listId);
    return list ? { list, places: selectPlaces(collection.places, list.placeIds) } : null;
  }, [collection, listId]);
  return { ...query, data };
}

/** The user's lists and places as one query. */
export function useCollection(): Loadable<{ lists: List[]; places: Place[] }> {
  const { data: lists, ...listsQuery } = useLists();
  const { data: places, ...placesQuery } = usePlaces();
  return {
    data: useMemo(() => lists && places && { lists, places }, [lists, places]),
    error: listsQuery.error ?? placesQuery.error,
    refetch: () => Promise.all([listsQuery.refetch(), placesQuery.refetch()]),
  };
}
