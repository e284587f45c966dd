import type { ProxyOptions } from 'vite';

export const API_PATH_PREFIX = '/api';
export const OFFLINE_COOKIE_NAME = 'preview-offline';

/**
 * Forwards `API_PATH_PREFIX` to `serverUrl`. While the offline cookie is set or the server is
 * down it closes the socket, so that the app gets a network error and not an HTTP status.
 */
export function createApiProxy(serverUrl: string): Record<string, ProxyOptions> {
  return {
    [`${API_PATH_PREFIX}/`]: {
      target: serverUrl,
      rewrite: path => path.slice(API_PATH_PREFIX.length),
      bypass(request) {
        if (!request.headers.cookie?.includes(`${OFFLINE_COOKIE_NAME}=true`)) return undefined;
        request.socket.destroy();
        return false;
      },
      configure(proxy) {
        proxy.on('error', (_error, request) => request.socket.destroy());
      },
    },
    // The controls keep working while the phone is offline.
    '/dev/': { target: serverUrl },
  };
}
