import { QueryClient } from '@tanstack/react-query';
import { getErrorCode } from './errors';

const STALE_TIME_MS = 30_000;
const MAX_RETRY_COUNT = 2;

/** Spread into a query, such as a search, whose result is not worth keeping on the device. */
export const UNPERSISTED_QUERY_OPTIONS = { gcTime: 60_000, meta: { isPersisted: false } };

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // networkMode 'always' makes a request fail with its cause offline, instead of pausing.
      queries: {
        networkMode: 'always',
        gcTime: Infinity,
        staleTime: STALE_TIME_MS,
        refetchOnReconnect: 'always',
        refetchOnWindowFocus: 'always',
        retry: (failureCount, error) =>
          getErrorCode(error) === 'service_unavailable' && failureCount < MAX_RETRY_COUNT,
      },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}
