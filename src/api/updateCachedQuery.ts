import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Applies the server's answer to a write to a cached query, without downloading the query again. */
export function updateCachedQuery<Data>(
  queryClient: QueryClient,
  queryKey: QueryKey,
  updateData: (data: Data) => Data,
): void {
  const data = queryClient.setQueryData<Data>(
    queryKey,
    cachedData => cachedData && updateData(cachedData),
  );
  if (data && !queryClient.isFetching({ queryKey })) return;
  // A fetch that started before the write would overwrite it with older data, so it starts again.
  void queryClient.cancelQueries({ queryKey });
  void queryClient.invalidateQueries({ queryKey });
}
