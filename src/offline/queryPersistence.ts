import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';
import type { JsonStorage } from './jsonStorage';

const QUERY_KEY_PREFIX = 'query:';

interface StoredQuery {
  queryKey: QueryKey;
  data: unknown;
}

/** Loads every stored query as stale data, so that it shows at once and is refetched. */
export async function restoreQueries(
  queryClient: QueryClient,
  storage: JsonStorage,
): Promise<void> {
  const storageKeys = (await storage.listKeys()).filter(key => key.startsWith(QUERY_KEY_PREFIX));
  for (const storageKey of storageKeys) {
    const query = await storage.read<StoredQuery>(storageKey);
    if (query) queryClient.setQueryData(query.queryKey, query.data, { updatedAt: 0 });
  }
}

/** The data that a restart would restore for `queryKey`. */
export async function readStoredQueryData(
  storage: JsonStorage,
  queryKey: QueryKey,
): Promise<unknown> {
  return (await storage.read<StoredQuery>(QUERY_KEY_PREFIX + hashKey(queryKey)))?.data;
}

/** Stores each query under its own key whenever its data changes. Returns the unsubscriber. */
export function persistQueries(
  queryClient: QueryClient,
  storage: JsonStorage,
  onStorageError: (error: unknown) => void,
): () => void {
  const queryCache = queryClient.getQueryCache();
  const storedDataByHash = new Map(
    queryCache.getAll().map(query => [query.queryHash, query.state.data]),
  );
  return queryCache.subscribe(({ type, query }) => {
    const { queryKey, queryHash, meta, state } = query;
    if (type !== 'updated' || meta?.isPersisted === false) return;
    // Structural sharing keeps the reference when a refetch returns equal data.
    if (state.data === storedDataByHash.get(queryHash)) return;
    storedDataByHash.set(queryHash, state.data);
    const storedQuery: StoredQuery = { queryKey, data: state.data };
    storage.write(QUERY_KEY_PREFIX + queryHash, storedQuery).catch(onStorageError);
  });
}
