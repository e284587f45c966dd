import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../auth/SessionContext';
import type { Loadable } from './loadable';
import type { Account } from './schema';

export const ACCOUNT_QUERY_KEY = ['account'];

export function useAccount(): Loadable<Account> {
  const client = useApiClient();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => (await client.get<Account>('/account', { signal })).data,
  });
}
