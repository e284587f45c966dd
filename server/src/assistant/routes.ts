import formBody from '@fastify/formbody';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { deleteConnection, listConnections } from './connections.js';
import { consentRoutes } from './consent/routes.js';
import { getEndpointUrl } from './endpoints.js';
import { mcpRoutes } from './mcp/routes.js';
import { discoveryRoutes } from './oauth/discoveryRoutes.js';
import { oauthRoutes } from './oauth/routes.js';
import { assistantConnectionsSchema } from './schemas.js';

export const assistantRoutes: RoutePlugin = async (app, dependencies) => {
  const { db, config } = dependencies;

  app.get(
    '/assistant/connections',
    {
      schema: {
        operationId: 'listAssistantConnections',
        response: { 200: assistantConnectionsSchema },
      },
    },
    async request => ({
      mcpUrl: getEndpointUrl(config.PUBLIC_URL, 'mcp'),
      connections: await listConnections(db, request.user.id),
    }),
  );

  app.delete(
    '/assistant/connections/:id',
    {
      schema: {
        operationId: 'deleteAssistantConnection',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteConnection(db, request.user.id, request.params.id);
      return reply.status(204).send(null);
    },
  );

  await app.register(formBody);
  for (const routePlugin of [discoveryRoutes, oauthRoutes, consentRoutes, mcpRoutes]) {
    await app.register(routePlugin, dependencies);
  }
};
