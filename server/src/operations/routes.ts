import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { checkDatabase } from './checks.js';

const healthSchema = z.object({ status: z.literal('ok') });

/** Fastify also answers HEAD on both routes. */
export const healthRoutes: RoutePlugin = async (app, { db }) => {
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  app.get(
    '/health',
    {
      config: { isPublic: true },
      logLevel: 'silent',
      schema: { operationId: 'getHealth', response: { 200: healthSchema } },
    },
    async () => ({ status: 'ok' as const }),
  );

  app.get(
    '/ready',
    {
      config: { isPublic: true },
      schema: { operationId: 'getReadiness', response: { 200: healthSchema } },
    },
    async request => {
      await checkDatabase(db).catch((error: Error) => {
        request.log.error(error);
        throw new ApiError('service_unavailable', 'The database is unreachable or not migrated');
      });
      return { status: 'ok' as const };
    },
  );
};
