import { useQuery } from '@tanstack/react-query';
import { useApiClient } from '../auth/SessionContext';
import type { Loadable } from './loadable';
import type { Attribution } from './schema';

export function useAttributions(): Loadable<Attribution[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['attributions'],
    async queryFn({ signal }) {
      const { data } = await client.get<{ attributions: Attribution[] }>('/places/attributions', {
        signal,
      });
      return data.attributions;
    },
  });
}
