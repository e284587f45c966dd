import { QueryClientProvider } from '@tanstack/react-query';
import { t } from 'i18next';
import {
  useCallback,
  useEffect,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { ACCOUNT_QUERY_KEY } from '../api/account';
import { createApiClient } from '../api/client';
import { createQueryClient } from '../api/queryClient';
import { showToast } from '../components/layout/Toast';
import { DOCUMENTS_DIRECTORY } from '../services/files';
import { useServices } from '../services/ServicesContext';
import { openSession } from './openSession';
import { SessionContext, type AuthState, type Credentials, type Session } from './SessionContext';

function showStorageError(): void {
  showToast({ message: t('sync.storageFailed'), isError: true });
}

/** Provides the session and its query client. Renders nothing until the stored session is read. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement | null {
  const services = useServices();
  const { apiBaseUrl, tokenStore, fileStorage } = services;
  const [session, setSession] = useState<Session | null>();
  const [signedOutClients] = useState(() => ({
    client: createApiClient(apiBaseUrl),
    queryClient: createQueryClient(),
  }));
  const { client, queryClient } = session ?? signedOutClients;
  /** Lets a late 401 for an earlier token be ignored. */
  const currentTokenRef = useRef<string | null>(null);

  const forgetToken = useCallback(async (): Promise<void> => {
    currentTokenRef.current = null;
    setSession(null);
    await tokenStore.clear();
  }, [tokenStore]);

  const openSessionFor = useCallback(
    (credentials: Credentials): Promise<Session> => {
      currentTokenRef.current = credentials.token;
      return openSession(credentials, services, {
        onStorageError: showStorageError,
        // The cache and the write queue stay on the device for the user's next sign-in.
        onTokenRejected() {
          if (currentTokenRef.current !== credentials.token) return;
          forgetToken().catch(showStorageError);
          showToast({ message: t('errors.unauthorized'), isError: true });
        },
      });
    },
    [forgetToken, services],
  );

  useEffect(() => {
    tokenStore
      .read()
      .then(storedValue => (storedValue ? openSessionFor(JSON.parse(storedValue)) : null))
      // An unreadable keychain entry, as after restoring a backup, only costs a new sign-in.
      .then(setSession, () => setSession(null));
  }, [openSessionFor, tokenStore]);

  useEffect(() => session?.close, [session]);

  const authState = useMemo<AuthState>(
    () => ({
      session: session ?? null,
      client,
      async startSession({ token, account }) {
        const credentials: Credentials = { token, userId: account.id };
        await tokenStore.write(JSON.stringify(credentials));
        const newSession = await openSessionFor(credentials);
        newSession.queryClient.setQueryData(ACCOUNT_QUERY_KEY, account);
        setSession(newSession);
      },
      async endSession() {
        if (!session) return;
        session.close();
        // Other files under uploads/ belong to the queue of a user whose token was rejected.
        const uploadPaths = session.writeQueue.store
          .getState()
          .entries.flatMap(({ write }) => ('file' in write ? write.file.path : []));
        await Promise.all([
          forgetToken(),
          session.storage.clear(),
          ...[DOCUMENTS_DIRECTORY, ...uploadPaths].map(path => fileStorage.remove(path)),
        ]);
      },
    }),
    [client, fileStorage, forgetToken, openSessionFor, session, tokenStore],
  );

  if (session === undefined) return null;
  return (
    // The key remounts every screen and sheet, so that none renders with another user's session.
    <SessionContext key={session?.token} value={authState}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
