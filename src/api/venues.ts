import {
  keepPreviousData,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient } from '../auth/SessionContext';
import type { Coordinates } from '../services/map';
import { UNPERSISTED_QUERY_OPTIONS } from './queryClient';
import type { MapsLocation, operations } from './schema';

export type VenueSearchResult =
  operations['searchVenues']['responses'][200]['content']['application/json'];

interface VenueSearchParams extends Partial<Coordinates> {
  q: string;
  area: string;
}

export function useVenueSearch(params: VenueSearchParams): UseQueryResult<VenueSearchResult> {
  const client = useApiClient();
  return useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: ['venueSearch', params],
    queryFn: async ({ signal }) =>
      (await client.get<VenueSearchResult>('/places/search', { params, signal })).data,
    enabled: params.q !== '',
    placeholderData: keepPreviousData,
  });
}

/** Reads the coordinates of a pasted maps link. */
export function useParseMapsLink(): UseMutationResult<MapsLocation, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async text => (await client.post<MapsLocation>('/places/maps-link', { text })).data,
  });
}
