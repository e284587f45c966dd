import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient, useSession } from '../auth/SessionContext';
import { getErrorCode } from './errors';
import type { AssistantConnections } from './schema';
import { updateCachedQuery } from './updateCachedQuery';

const QUERY_KEY = ['assistantConnections'];

export function useAssistantConnections(): UseQueryResult<AssistantConnections> {
  const client = useApiClient();
  return useQuery({
    queryKey: QUERY_KEY,
    queryFn: async ({ signal }) =>
      (await client.get<AssistantConnections>('/assistant/connections', { signal })).data,
    // Connections are made outside the app.
    staleTime: 0,
  });
}

/** Takes a connection's id. It is never queued, so that a revocation is never pending. */
export function useDisconnectAssistant(
  onDisconnected: () => void,
): UseMutationResult<void, Error, string> {
  const { client, queryClient } = useSession();
  return useMutation({
    async mutationFn(connectionId) {
      try {
        await client.delete(`/assistant/connections/${connectionId}`);
      } catch (error) {
        if (getErrorCode(error) !== 'not_found') throw error;
      }
    },
    onSuccess(_, connectionId) {
      updateCachedQuery<AssistantConnections>(queryClient, QUERY_KEY, data => ({
        ...data,
        connections: data.connections.filter(({ id }) => id !== connectionId),
      }));
      onDisconnected();
    },
  });
}
