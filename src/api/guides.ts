import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient, useSession } from '../auth/SessionContext';
import { useBilling } from '../billing/useBilling';
import { listsCache } from './lists/listsCache';
import type { Loadable } from './loadable';
import { storePlaces } from './places/placesCache';
import type { Guide, GuideCopyInput, GuidePlace, Place } from './schema';

export const GUIDES_QUERY_KEY = ['guides'];

export function useGuides(): Loadable<Guide[]> {
  const billing = useBilling();
  return useQuery({ queryKey: GUIDES_QUERY_KEY, queryFn: () => billing.listGuides() });
}

export function useGuidePlaces(guideId: string): Loadable<GuidePlace[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: [...GUIDES_QUERY_KEY, guideId, 'places'],
    async queryFn({ signal }) {
      const { data } = await client.get<{ places: GuidePlace[] }>(`/guides/${guideId}/places`, {
        signal,
      });
      return data.places;
    },
  });
}

export function useCopyGuidePlaces(
  guideId: string,
): UseMutationResult<void, Error, GuideCopyInput> {
  const { client, queryClient, writeQueue } = useSession();
  return useMutation({
    async mutationFn(body) {
      // The list may exist only on the device so far.
      await writeQueue.flushWrites();
      const { data } = await client.post<{ places: Place[] }>(`/guides/${guideId}/copy`, body);
      storePlaces(queryClient, data.places);
      await queryClient.invalidateQueries({ queryKey: listsCache.queryKey });
    },
    onError() {
      // Publishing a guide again gives its places new ids.
      void queryClient.invalidateQueries({ queryKey: GUIDES_QUERY_KEY });
    },
  });
}
