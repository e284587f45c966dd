import type { OAuthClientInformationFull } from '@modelcontextprotocol/sdk/shared/auth.js';
import OAuth2Server from '@node-oauth/oauth2-server';
import { getUnixTime } from 'date-fns';
import { z } from 'zod';
import type { RoutePlugin } from '../../dependencies.js';
import { consumeIpRateLimit } from '../../http/rateLimit.js';
import { ENDPOINT_PATHS, PROTOCOL_ROUTE_OPTIONS } from '../endpoints.js';
import { clientMetadataSchema, registerClient } from './clients.js';
import { sendOAuthError } from './errorHandler.js';
import { createOAuthServer, GRANT_TYPES, SCOPE } from './oauthServer.js';
import { createResourceSchema } from './resource.js';
import { revokeConnectionByToken } from './tokens.js';

/** A hosted assistant registers once per user, from addresses that all of its users share. */
const REGISTRATION_RATE_LIMIT = {
  name: 'oauth_registrations_per_ip',
  maxRequests: 60,
  windowSeconds: 600,
};

export const oauthRoutes: RoutePlugin = async (app, { db, config }) => {
  const oauthServer = createOAuthServer(db);
  const tokenRequestSchema = z.object({
    grant_type: z.string(),
    client_id: z.string().optional(),
    code: z.string().optional(),
    code_verifier: z.string().optional(),
    redirect_uri: z.string().optional(),
    refresh_token: z.string().optional(),
    resource: createResourceSchema(config.PUBLIC_URL),
  });
  app.setErrorHandler(sendOAuthError);

  app.post(
    ENDPOINT_PATHS.registration,
    { ...PROTOCOL_ROUTE_OPTIONS, schema: { hide: true, body: clientMetadataSchema } },
    async (request, reply) => {
      await consumeIpRateLimit(db, REGISTRATION_RATE_LIMIT, request.ip);
      const client = await registerClient(db, request.body);
      const clientInformation: OAuthClientInformationFull = {
        client_id: client.id,
        client_id_issued_at: getUnixTime(client.createdAt),
        client_name: client.name,
        redirect_uris: client.redirectUris,
        grant_types: GRANT_TYPES,
        response_types: ['code'],
        token_endpoint_auth_method: 'none',
        scope: SCOPE,
      };
      return reply.status(201).send(clientInformation);
    },
  );

  app.post(
    ENDPOINT_PATHS.token,
    { ...PROTOCOL_ROUTE_OPTIONS, schema: { hide: true, body: tokenRequestSchema } },
    async ({ method, headers, body }, reply) => {
      const response = new OAuth2Server.Response();
      await oauthServer.token(
        new OAuth2Server.Request({ method, headers, body, query: {} }),
        response,
      );
      return reply.headers(response.headers ?? {}).send(response.body);
    },
  );

  app.post(
    ENDPOINT_PATHS.revocation,
    { ...PROTOCOL_ROUTE_OPTIONS, schema: { hide: true, body: z.object({ token: z.string() }) } },
    async request => {
      await revokeConnectionByToken(db, request.body.token);
      return {};
    },
  );
};
