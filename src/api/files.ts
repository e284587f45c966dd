import { useCallback } from 'react';
import { useSession } from '../auth/SessionContext';
import { useServices } from '../services/ServicesContext';
import { getAuthorizationHeaders } from './client';

/** Returns a function that gives the URL and the headers for reading one of the user's files. */
export function useFileRequest(): (fileKey: string) => {
  url: string;
  headers: Record<string, string>;
} {
  const { apiBaseUrl } = useServices();
  const { token } = useSession();
  return useCallback(
    fileKey => ({ url: `${apiBaseUrl}/files/${fileKey}`, headers: getAuthorizationHeaders(token) }),
    [apiBaseUrl, token],
  );
}
