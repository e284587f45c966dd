export const ENDPOINT_PATHS = {
  mcp: '/mcp',
  resourceMetadata: '/.well-known/oauth-protected-resource',
  serverMetadata: '/.well-known/oauth-authorization-server',
  registration: '/oauth/register',
  authorization: '/oauth/authorize',
  token: '/oauth/token',
  revocation: '/oauth/revoke',
} as const;

/** For routes that assistants call: exempt from the app's token check and absent from OpenAPI. */
export const PROTOCOL_ROUTE_OPTIONS = { config: { isPublic: true }, schema: { hide: true } };

export function getEndpointUrl(publicUrl: string, endpoint: keyof typeof ENDPOINT_PATHS): string {
  return `${publicUrl}${ENDPOINT_PATHS[endpoint]}`;
}
