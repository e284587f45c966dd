import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { useApiClient, useSession } from '../../auth/SessionContext';
import type { Loadable } from '../loadable';
import type {
  NewPlaceInput,
  Place,
  PlaceChangesInput,
  PlacesPage,
  VenueReferenceInput,
} from '../schema';
import { useEnqueueWrite, useQueryWithWrites } from '../writeHooks';
import { placesCache, sortNewestFirst, storePlaces } from './placesCache';

/** Long, because many screens mount this query. Focus and reconnection refetch it regardless. */
const STALE_TIME_MS = 5 * 60_000;

async function fetchPlaces(
  client: AxiosInstance,
  signal: AbortSignal,
  cursor?: string,
): Promise<Place[]> {
  const { data } = await client.get<PlacesPage>('/places', { params: { cursor }, signal });
  const remainingPlaces = data.nextCursor ? await fetchPlaces(client, signal, data.nextCursor) : [];
  return [...data.places, ...remainingPlaces];
}

/** All of the user's places, newest first. */
export function usePlaces(): Loadable<Place[]> {
  const client = useApiClient();
  const query = useQuery({
    queryKey: placesCache.queryKey,
    queryFn: async ({ signal }) => sortNewestFirst(await fetchPlaces(client, signal)),
    staleTime: STALE_TIME_MS,
  });
  return useQueryWithWrites(query, placesCache);
}

/** `data` is null when the user has no such place. */
export function usePlace(placeId: string): Loadable<Place | null> {
  const query = usePlaces();
  return { ...query, data: query.data && (query.data.find(({ id }) => id === placeId) ?? null) };
}

export function useUpdatePlace(place: Place): (changes: PlaceChangesInput) => void {
  const enqueueWrite = useEnqueueWrite();
  return changes =>
    enqueueWrite({ type: 'updatePlace', placeId: place.id, placeName: place.name, changes });
}

/** Adds a place without a source. A merge resolves to the existing place, whose id differs. */
export function useCreatePlace(): UseMutationResult<Place, Error, NewPlaceInput> {
  const { client, queryClient, writeQueue } = useSession();
  return useMutation({
    async mutationFn(newPlace) {
      // A queued deletion would otherwise remove the place that this request merges into.
      await writeQueue.flushWrites();
      return (await client.post<Place>('/places', newPlace)).data;
    },
    onSuccess: place => storePlaces(queryClient, [place]),
  });
}

export function useReplacePlaceVenue(
  placeId: string,
): UseMutationResult<Place, Error, VenueReferenceInput> {
  const { client, queryClient, writeQueue } = useSession();
  return useMutation({
    async mutationFn(reference) {
      await writeQueue.flushWrites();
      return (await client.put<Place>(`/places/${placeId}/venue`, reference)).data;
    },
    onSuccess: place => storePlaces(queryClient, [place]),
  });
}
