import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import { createContext, useContext } from 'react';
import type { SignInResult } from '../api/schema';
import type { Write } from '../api/writeTypes';
import type { JsonStorage } from '../offline/jsonStorage';
import type { WriteQueue } from '../offline/writeQueue';

/** What the token store holds, as JSON. */
export interface Credentials {
  token: string;
  userId: string;
}

/** Everything on the device that belongs to the signed-in user. */
export interface Session extends Credentials {
  client: AxiosInstance;
  queryClient: QueryClient;
  writeQueue: WriteQueue<Write>;
  storage: JsonStorage;
  /** Stops sending and persisting. The stored data stays. */
  close(): void;
}

export interface AuthState {
  session: Session | null;
  /** Sends the token when there is a session. */
  client: AxiosInstance;
  startSession(result: SignInResult): Promise<void>;
  /** Clears the token, the cache, the write queue and the files. It makes no request. */
  endSession(): Promise<void>;
}

export const SessionContext = createContext<AuthState | null>(null);

export function useAuthState(): AuthState {
  const authState = useContext(SessionContext);
  if (!authState) throw new Error('useAuthState requires a SessionProvider');
  return authState;
}

export function useSession(): Session {
  const { session } = useAuthState();
  if (!session) throw new Error('useSession requires a signed-in user');
  return session;
}

export function useApiClient(): AxiosInstance {
  return useAuthState().client;
}

export function useIsSignedIn(): boolean {
  return useAuthState().session !== null;
}
