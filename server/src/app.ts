import Fastify, { type FastifyBaseLogger, type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { accountRoutes } from './account/routes.js';
import { assistantRoutes } from './assistant/routes.js';
import { requireAuthentication } from './auth/authentication.js';
import { authRoutes } from './auth/routes.js';
import { billingRoutes } from './billing/routes.js';
import type { AppDependencies } from './dependencies.js';
import { fileRoutes } from './files/routes.js';
import { guideRoutes } from './guides/routes.js';
import { sendError } from './http/errorHandler.js';
import { ApiError } from './http/errors.js';
import { registerOpenApi } from './http/openApi.js';
import { addSecurityHeadersHook } from './http/securityHeaders.js';
import { itineraryRoutes } from './itineraries/routes.js';
import { listRoutes } from './lists/routes.js';
import { RequestLogController } from './operations/requestLog.js';
import { healthRoutes } from './operations/routes.js';
import { placeRoutes } from './places/routes.js';
import { sourceRoutes } from './sources/routes.js';
import { tripRoutes } from './trips/routes.js';
import { venueRoutes } from './venues/routes.js';

/** Allows a 20 MB upload at about 0.5 Mbit/s. */
const REQUEST_TIMEOUT_MS = 300_000;

const ROUTE_PLUGINS = [
  healthRoutes,
  authRoutes,
  accountRoutes,
  billingRoutes,
  fileRoutes,
  sourceRoutes,
  venueRoutes,
  placeRoutes,
  listRoutes,
  tripRoutes,
  itineraryRoutes,
  guideRoutes,
  assistantRoutes,
];

/**
 * Builds the HTTP app without listening, so that tests can inject requests into it. The hooks
 * that `addHooks` adds run before authentication.
 */
export async function buildApp(
  dependencies: AppDependencies,
  addHooks?: (app: FastifyInstance) => Promise<void>,
): Promise<FastifyInstance> {
  const loggerInstance: FastifyBaseLogger = dependencies.logger;
  const app = Fastify({
    loggerInstance,
    logController: new RequestLogController(),
    trustProxy: dependencies.config.TRUSTED_PROXIES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: sendError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(request => {
    throw new ApiError('not_found', `No ${request.method} route matches the path`);
  });
  // Otherwise a connection whose request is in progress at shutdown stays open for 72 s after it.
  app.addHook('preClose', async () => {
    app.server.keepAliveTimeout = 1;
  });
  addSecurityHeadersHook(app);
  await addHooks?.(app);
  requireAuthentication(app, dependencies.db);
  await registerOpenApi(app);
  for (const routePlugin of ROUTE_PLUGINS) {
    await app.register(routePlugin, dependencies);
  }
  return app;
}
