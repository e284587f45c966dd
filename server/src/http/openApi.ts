import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorBodySchema } from './errors.js';

/** Collects the route schemas for `app.swagger()`, adding the error body and the security rule. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  app.addHook('onRoute', route => {
    if (!route.schema?.response) return;
    route.schema = {
      ...route.schema,
      response: { default: errorBodySchema, ...route.schema.response },
      security: route.config?.isPublic ? [] : [{ bearerToken: [] }],
    };
  });
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Bitepin API', version: '1.0.0' },
      components: { securitySchemes: { bearerToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
    transformObject: jsonSchemaTransformObject,
  });
}
