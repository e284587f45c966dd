import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { ApiError } from '../http/errors.js';
import { consumeRateLimit } from '../http/rateLimit.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { newPlaceSchema, placeSchema } from '../places/schemas.js';
import { createSource } from './createSource.js';
import { getSource, listSources } from './readSources.js';
import { confirmSource, deleteSource, discardSource, retrySource } from './review.js';
import { newSourceSchema, sourcePageSchema, sourceSchema } from './schemas.js';

const SOURCE_RATE_LIMIT = { name: 'sources_per_user', maxRequests: 600, windowSeconds: 600 };
const MAX_PLACES_PER_CONFIRM = 50;
const CURSOR_PATTERN = /^\d{1,15}$/;

const confirmResultSchema = z
  .object({ source: sourceSchema, places: z.array(placeSchema) })
  .meta({ id: 'ConfirmResult' });

export const sourceRoutes: RoutePlugin = async (app, dependencies) => {
  const { db } = dependencies;

  app.post(
    '/sources',
    {
      schema: {
        operationId: 'createSource',
        description:
          'A 429 with the code `quota_exceeded` means that the link is stored as queued.',
        body: newSourceSchema,
        response: { 200: sourceSchema },
      },
    },
    async ({ user, body }) => {
      await consumeRateLimit(db, SOURCE_RATE_LIMIT, user.id);
      const source = await createSource(dependencies, user.id, body);
      if (source.errorCode === 'quota_exceeded') {
        throw new ApiError(
          'quota_exceeded',
          `Monthly limit reached; source id=${source.id} stays queued`,
        );
      }
      return source;
    },
  );

  app.get(
    '/sources',
    {
      schema: {
        operationId: 'listSources',
        querystring: z.object({ cursor: z.string().regex(CURSOR_PATTERN).optional() }),
        response: { 200: sourcePageSchema, 304: z.undefined().describe('Not modified') },
      },
    },
    async ({ user, query, headers }, reply) => {
      const etag = `W/"${user.id}.${user.sourcesVersion}"`;
      const cacheHeaders = { etag, 'cache-control': 'private, no-cache' };
      if (headers['if-none-match'] === etag) {
        return reply.status(304).headers(cacheHeaders).send(undefined);
      }

      const page = await listSources(db, user.id, query.cursor);
      return reply.headers(cacheHeaders).send(page);
    },
  );

  app.get(
    '/sources/:id',
    {
      schema: { operationId: 'getSource', params: idParamsSchema, response: { 200: sourceSchema } },
    },
    ({ user, params }) => getSource(db, user.id, params.id),
  );

  app.delete(
    '/sources/:id',
    {
      schema: {
        operationId: 'deleteSource',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteSource(db, user.id, params.id);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/sources/:id/retry',
    {
      schema: {
        operationId: 'retrySource',
        params: idParamsSchema,
        response: { 200: sourceSchema },
      },
    },
    ({ user, params }) => retrySource(db, user.id, params.id),
  );

  app.post(
    '/sources/:id/discard',
    {
      schema: {
        operationId: 'discardSource',
        params: idParamsSchema,
        response: { 200: sourceSchema },
      },
    },
    ({ user, params }) => discardSource(db, user.id, params.id),
  );

  app.post(
    '/sources/:id/confirm',
    {
      schema: {
        operationId: 'confirmSource',
        params: idParamsSchema,
        body: z.object({ places: z.array(newPlaceSchema).min(1).max(MAX_PLACES_PER_CONFIRM) }),
        response: { 200: confirmResultSchema },
      },
    },
    ({ user, params, body }) => confirmSource(db, user.id, params.id, body.places),
  );
};
