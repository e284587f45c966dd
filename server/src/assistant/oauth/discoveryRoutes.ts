import type {
  OAuthMetadata,
  OAuthProtectedResourceMetadata,
} from '@modelcontextprotocol/sdk/shared/auth.js';
import type { RoutePlugin } from '../../dependencies.js';
import { ENDPOINT_PATHS, getEndpointUrl, PROTOCOL_ROUTE_OPTIONS } from '../endpoints.js';
import { GRANT_TYPES, SCOPE } from './oauthServer.js';

export const discoveryRoutes: RoutePlugin = async (app, { config: { PUBLIC_URL } }) => {
  const resourceMetadata: OAuthProtectedResourceMetadata = {
    resource: getEndpointUrl(PUBLIC_URL, 'mcp'),
    resource_name: 'Bitepin',
    authorization_servers: [PUBLIC_URL],
    scopes_supported: [SCOPE],
    bearer_methods_supported: ['header'],
  };
  const serverMetadata: OAuthMetadata = {
    issuer: PUBLIC_URL,
    authorization_endpoint: getEndpointUrl(PUBLIC_URL, 'authorization'),
    token_endpoint: getEndpointUrl(PUBLIC_URL, 'token'),
    registration_endpoint: getEndpointUrl(PUBLIC_URL, 'registration'),
    revocation_endpoint: getEndpointUrl(PUBLIC_URL, 'revocation'),
    scopes_supported: [SCOPE],
    response_types_supported: ['code'],
    grant_types_supported: GRANT_TYPES,
    code_challenge_methods_supported: ['S256'],
    token_endpoint_auth_methods_supported: ['none'],
    revocation_endpoint_auth_methods_supported: ['none'],
    authorization_response_iss_parameter_supported: true,
  };

  // RFC 9728 appends the resource's path; some clients ask without it.
  for (const suffix of [ENDPOINT_PATHS.mcp, '']) {
    app.get(
      ENDPOINT_PATHS.resourceMetadata + suffix,
      PROTOCOL_ROUTE_OPTIONS,
      () => resourceMetadata,
    );
  }
  app.get(ENDPOINT_PATHS.serverMetadata, PROTOCOL_ROUTE_OPTIONS, () => serverMetadata);
};
