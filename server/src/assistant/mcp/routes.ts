import { McpServer } from '@modelcontextprotocol/sdk/server/mcp.js';
import { StreamableHTTPServerTransport } from '@modelcontextprotocol/sdk/server/streamableHttp.js';
import OAuth2Server from '@node-oauth/oauth2-server';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { RoutePlugin } from '../../dependencies.js';
import { ApiError } from '../../http/errors.js';
import { consumeRateLimit } from '../../http/rateLimit.js';
import { setSecurityHeaders } from '../../http/securityHeaders.js';
import { recordConnectionUse } from '../connections.js';
import { ENDPOINT_PATHS, getEndpointUrl, PROTOCOL_ROUTE_OPTIONS } from '../endpoints.js';
import { sendOAuthError } from '../oauth/errorHandler.js';
import { createOAuthServer, SCOPE } from '../oauth/oauthServer.js';
import { registerPlaceTools } from './placeTools.js';
import type { ToolContext } from './toolResult.js';
import { registerTripTools } from './tripTools.js';

const RATE_LIMIT = { name: 'mcp_requests_per_user', maxRequests: 120, windowSeconds: 60 };

function createMcpServer(context: ToolContext): McpServer {
  const server = new McpServer({ name: 'bitepin', title: 'Bitepin', version: '1.0.0' });
  registerPlaceTools(server, context);
  registerTripTools(server, context);
  return server;
}

export const mcpRoutes: RoutePlugin = async (app, { db, config }) => {
  const oauthServer = createOAuthServer(db);
  const metadataUrl = getEndpointUrl(config.PUBLIC_URL, 'resourceMetadata') + ENDPOINT_PATHS.mcp;
  app.setErrorHandler(sendOAuthError);

  async function authenticateRequest(
    { method, headers }: FastifyRequest,
    reply: FastifyReply,
  ): Promise<OAuth2Server.Token> {
    try {
      const oauthRequest = new OAuth2Server.Request({ method, headers, query: {} });
      return await oauthServer.authenticate(oauthRequest, new OAuth2Server.Response());
    } catch (error) {
      reply.header(
        'www-authenticate',
        `Bearer resource_metadata="${metadataUrl}", scope="${SCOPE}"`,
      );
      throw error;
    }
  }

  app.route({
    ...PROTOCOL_ROUTE_OPTIONS,
    method: ['GET', 'POST', 'DELETE'],
    url: ENDPOINT_PATHS.mcp,
    async handler(request, reply) {
      const { user } = await authenticateRequest(request, reply);
      // There are no sessions, so there is no stream to open with GET or to end with DELETE.
      if (request.method !== 'POST') return reply.status(405).header('allow', 'POST').send();
      // MCP dropped JSON-RPC batches, but the SDK still runs them, past the per-request rate limit.
      if (Array.isArray(request.body)) {
        throw new ApiError('validation_failed', 'Expected one JSON-RPC message, not a batch');
      }
      await consumeRateLimit(db, RATE_LIMIT, user.id);
      await recordConnectionUse(db, user.connectionId);

      const server = createMcpServer({ db, userId: user.id, logger: request.log });
      const transport = new StreamableHTTPServerTransport({
        sessionIdGenerator: undefined,
        enableJsonResponse: true,
      });
      reply.raw.on('close', () => server.close());
      await server.connect(transport);
      setSecurityHeaders(reply);
      reply.hijack();
      return transport.handleRequest(request.raw, reply.raw, request.body);
    },
  });
};
