import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useApiClient, useAuthState, useSession } from '../auth/SessionContext';
import { deleteStoredReceipts } from '../billing/storedReceipts';
import { getCurrentLanguage } from '../i18n/language';
import { getErrorCode } from './errors';
import type { Account, PlanId } from './schema';

export const ACCOUNT_QUERY_KEY = ['account'];

export function getActivePlanId({ hasActivePlan, planTier }: Account): PlanId | null {
  return hasActivePlan && planTier !== 'none' ? planTier : null;
}

export function useAccount(): UseQueryResult<Account> {
  const client = useApiClient();
  return useQuery({
    queryKey: ACCOUNT_QUERY_KEY,
    queryFn: async ({ signal }) => (await client.get<Account>('/account', { signal })).data,
  });
}

export function useUpdateTimeZone(): UseMutationResult<Account, Error, string> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: async timeZone => (await client.patch<Account>('/account', { timeZone })).data,
    onSuccess: account => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

export function useRequestPasswordCode(): UseMutationResult<unknown, Error, void> {
  const client = useApiClient();
  return useMutation({
    mutationFn: () => client.post('/account/password/code', { language: getCurrentLanguage() }),
  });
}

export function useSetPassword(): UseMutationResult<
  Account,
  Error,
  { code: string; password: string }
> {
  const { client, queryClient } = useSession();
  return useMutation({
    mutationFn: async body => (await client.put<Account>('/account/password', body)).data,
    onSuccess: account => queryClient.setQueryData(ACCOUNT_QUERY_KEY, account),
  });
}

/** Deletes the account and clears the device. `onDeleted` runs after the calling screen has unmounted. */
export function useDeleteAccount(onDeleted: () => void): UseMutationResult<void, Error, void> {
  const { endSession } = useAuthState();
  const { client, userId } = useSession();
  return useMutation({
    async mutationFn() {
      await client.delete('/account');
      await Promise.all([endSession(), deleteStoredReceipts(userId)]);
    },
    onSuccess: onDeleted,
    async onError(error) {
      // A retry answers 401 when the first request deleted the account but its response was lost.
      if (getErrorCode(error) === 'unauthorized') await endSession();
    },
  });
}
