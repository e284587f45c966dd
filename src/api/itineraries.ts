import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient, useSession } from '../auth/SessionContext';
import type { ItineraryPreview, Trip, TripImportInput } from './schema';
import { storeTrip } from './trips/tripQueries';

interface PromptParams {
  language: string;
  listId?: string;
}

export function useFetchPrompt(): (params: PromptParams) => Promise<string> {
  const { client, writeQueue } = useSession();
  return async params => {
    // The list, or a place in it, may exist only on the device so far.
    if (params.listId) await writeQueue.flushWrites();
    return (await client.get<{ prompt: string }>('/itineraries/prompt', { params })).data.prompt;
  };
}

/** Takes an assistant's answer. Nothing is saved. */
export function usePreviewItinerary(): UseMutationResult<ItineraryPreview, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: async text =>
      (await client.post<ItineraryPreview>('/itineraries/preview', { text })).data,
  });
}

export function useImportTrip(): UseMutationResult<Trip, Error, TripImportInput> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: async tripImport =>
      (await client.post<Trip>('/itineraries/import', tripImport)).data,
    onSuccess: trip => storeTrip(queryClient, trip),
  });
}
