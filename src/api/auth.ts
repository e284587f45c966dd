import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useApiClient, useAuthState } from '../auth/SessionContext';
import { getCurrentLanguage } from '../i18n/language';
import { useServices } from '../services/ServicesContext';
import type { Account, SignInResult } from './schema';

type SignInCredential = { email: string } & ({ code: string } | { password: string });

type SignInMutation = UseMutationResult<void, Error, SignInCredential>;

/** Takes the email address. */
export function useRequestSignInCode(): UseMutationResult<unknown, Error, string> {
  const client = useApiClient();
  return useMutation({
    mutationFn: email =>
      client.post('/auth/code/request', { email, language: getCurrentLanguage() }),
  });
}

/** Calls `onAuthenticated` before the session starts, which unmounts the calling screen. */
export function useSignIn(onAuthenticated: (account: Account) => void): SignInMutation {
  const { client, startSession } = useAuthState();
  const { getDeviceLocale } = useServices();
  return useMutation({
    async mutationFn(credential) {
      const url = 'code' in credential ? '/auth/code/verify' : '/auth/login';
      const { timeZone } = getDeviceLocale();
      const { data } = await client.post<SignInResult>(url, { ...credential, timeZone });
      onAuthenticated(data.account);
      await startSession(data);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { client, endSession } = useAuthState();
  return useMutation({
    async mutationFn() {
      // Signing out must work offline, so the outcome of the revocation is not awaited.
      void Promise.allSettled([client.post('/auth/logout', {})]);
      await endSession();
    },
  });
}
