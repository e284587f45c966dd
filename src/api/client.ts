import axios, { type AxiosInstance } from 'axios';
import { reportRequestOutcome } from '../offline/connectivity';
import { getErrorCode } from './errors';

const REQUEST_TIMEOUT_MS = 15_000;

interface Authorization {
  token: string;
  /** Called when the server no longer accepts `token`. */
  onTokenRejected(): void;
}

export function getAuthorizationHeaders(token: string): Record<string, string> {
  return { Authorization: `Bearer ${token}` };
}

export function createApiClient(baseURL: string, authorization?: Authorization): AxiosInstance {
  const client = axios.create({
    baseURL,
    timeout: REQUEST_TIMEOUT_MS,
    headers: authorization && getAuthorizationHeaders(authorization.token),
    transitional: { clarifyTimeoutError: true },
  });
  client.interceptors.response.use(
    response => {
      reportRequestOutcome({ wasAnswered: true });
      return response;
    },
    (error: unknown) => {
      const code = getErrorCode(error);
      if (code === 'offline' || code === 'timeout') reportRequestOutcome({ wasAnswered: false });
      if (code === 'unauthorized') authorization?.onTokenRejected();
      throw error;
    },
  );
  return client;
}
