import {
  useMutation,
  useQuery,
  type QueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useApiClient, useSession } from '../../auth/SessionContext';
import type { Loadable } from '../loadable';
import { placesCache } from '../places/placesCache';
import type { Trip } from '../schema';
import { updateCachedQuery } from '../updateCachedQuery';
import { useQueryWithWrites } from '../writeHooks';
import { tripsCache } from './tripsCache';

/** The server's trips, without the queued writes. */
export function useServerTrips(): UseQueryResult<Trip[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: tripsCache.queryKey,
    queryFn: async ({ signal }) =>
      (await client.get<{ trips: Trip[] }>('/trips', { signal })).data.trips,
  });
}

export function useTrips(): Loadable<Trip[]> {
  return useQueryWithWrites(useServerTrips(), tripsCache);
}

/** Puts a trip that the server has just returned into the cache. */
export function storeTrip(queryClient: QueryClient, trip: Trip): void {
  updateCachedQuery<Trip[]>(queryClient, tripsCache.queryKey, trips => [
    ...trips.filter(({ id }) => id !== trip.id),
    trip,
  ]);
}

/** Takes a stop's id. It needs a connection, because the server decides whether places merge. */
export function useSaveStopAsPlace(tripId: string): UseMutationResult<void, Error, string> {
  const { client, queryClient, writeQueue } = useSession();
  return useMutation({
    async mutationFn(stopId) {
      await writeQueue.flushWrites();
      const response = await client.post<Trip>(`/trips/${tripId}/stops/${stopId}/place`, {
        newPlaceId: createUuid(),
      });
      storeTrip(queryClient, response.data);
      await queryClient.invalidateQueries({ queryKey: placesCache.queryKey });
    },
  });
}
