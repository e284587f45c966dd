import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryOptions,
} from '@tanstack/react-query';
import { useApiClient, useSession } from '../../auth/SessionContext';
import { useIsOnline } from '../../offline/connectivity';
import type { QueuedWrite } from '../../offline/queuedWrites';
import { ACCOUNT_QUERY_KEY } from '../account';
import type { Loadable } from '../loadable';
import { storePlaces } from '../places/placesCache';
import { UNPERSISTED_QUERY_OPTIONS } from '../queryClient';
import type { ConfirmResult, NewPlaceInput, Source } from '../schema';
import { useQueryWithWrites, useQueuedWrites } from '../writeHooks';
import type { Write } from '../writeTypes';
import {
  fetchNextSourcePage,
  fetchSourceList,
  SOURCES_QUERY_KEY,
  storeSource,
  type SourceList,
} from './sourceList';
import { sourcesCache } from './sourcesCache';
import { isBlockedByQuota, isInProgress, isWaitingForUser } from './sourceStatus';

const POLL_INTERVAL_MS = 1_000;
/** For a source whose platform is throttling the server. */
const SLOW_POLL_INTERVAL_MS = 15_000;
const EMPTY_LIST: SourceList = { sources: [], nextCursor: null, pageCount: 1 };

function useSourceListOptions(): UseQueryOptions<SourceList> {
  const client = useApiClient();
  return {
    queryKey: SOURCES_QUERY_KEY,
    async queryFn({ client: queryClient }) {
      const previousList = queryClient.getQueryData<SourceList>(SOURCES_QUERY_KEY);
      const list = await fetchSourceList(client, previousList);
      // A source that started or finished may have changed the monthly count.
      if (previousList && list !== previousList)
        void queryClient.invalidateQueries({ queryKey: ACCOUNT_QUERY_KEY });
      return list;
    },
  };
}

export function useSources(): Loadable<SourceList> {
  const { data, error, refetch } = useQuery(useSourceListOptions());
  // Unsent sources show even when the list has never been loaded.
  const query = useQueryWithWrites({ data: data ?? EMPTY_LIST, error, refetch }, sourcesCache);
  return data || query.data?.sources.length ? query : { data, error, refetch };
}

export function getPollInterval(sources: Source[]): number | false {
  const activeSources = sources.filter(source => isInProgress(source) && !isBlockedByQuota(source));
  if (activeSources.length === 0) return false;
  return activeSources.every(({ step }) => step === 'waiting_to_retry')
    ? SLOW_POLL_INTERVAL_MS
    : POLL_INTERVAL_MS;
}

/** Polls while a source is being worked on. react-query pauses the interval in the background. */
export function useSourcePolling(): void {
  const isOnline = useIsOnline();
  useQuery({
    ...useSourceListOptions(),
    refetchInterval: query => isOnline && getPollInterval(query.state.data?.sources ?? []),
  });
}

/** The sources that wait for the user's decision, newest first. */
export function useWaitingSources(): Source[] {
  return useSources().data?.sources.filter(isWaitingForUser) ?? [];
}

/** Reads a source from the list, or from the server when it is older than the loaded pages. */
export function useSource(sourceId: string): Loadable<Source> {
  const client = useApiClient();
  const listedSource = useSources().data?.sources.find(({ id }) => id === sourceId);
  const { data, error, refetch } = useQuery({
    ...UNPERSISTED_QUERY_OPTIONS,
    queryKey: [...SOURCES_QUERY_KEY, sourceId],
    queryFn: async () => (await client.get<Source>(`/sources/${sourceId}`)).data,
    enabled: !listedSource,
  });
  return { data: listedSource ?? data, error, refetch };
}

/** The queued write that creates `sourceId`, while that source exists only on the device. */
export function useUnsentWrite(sourceId: string): QueuedWrite<Write> | undefined {
  return useQueuedWrites().find(({ write }) => 'newId' in write && write.newId === sourceId);
}

export function useLoadOlderSources(): UseMutationResult<void, Error, void> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    async mutationFn() {
      const list = queryClient.getQueryData<SourceList>(SOURCES_QUERY_KEY);
      if (!list?.nextCursor) return;
      queryClient.setQueryData(SOURCES_QUERY_KEY, await fetchNextSourcePage(client, list));
      // The first page may have changed during the request.
      void queryClient.invalidateQueries({ queryKey: SOURCES_QUERY_KEY });
    },
  });
}

export function useRetrySource(): UseMutationResult<Source, Error, string> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async sourceId =>
      (await client.post<Source>(`/sources/${sourceId}/retry`, {})).data,
    onSuccess: source => storeSource(queryClient, source),
  });
}

export function useConfirmSource(
  sourceId: string,
): UseMutationResult<ConfirmResult, Error, NewPlaceInput[]> {
  const { client, queryClient, writeQueue } = useSession();
  return useMutation({
    async mutationFn(places) {
      // A queued deletion would otherwise remove a place that this request merges into.
      await writeQueue.flushWrites();
      return (await client.post<ConfirmResult>(`/sources/${sourceId}/confirm`, { places })).data;
    },
    onSuccess({ source, places }) {
      storePlaces(queryClient, places);
      storeSource(queryClient, source);
    },
  });
}
