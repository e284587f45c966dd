import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema } from '../http/schemas.js';
import { placeSchema } from '../places/schemas.js';
import { listGuidePlaces, listGuides } from './catalog.js';
import { copyGuidePlaces } from './copyPlaces.js';
import { guideCopySchema, guidePlaceSchema, guideSchema } from './schemas.js';

export const guideRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/guides',
    {
      schema: {
        operationId: 'listGuides',
        response: { 200: z.object({ guides: z.array(guideSchema) }) },
      },
    },
    async request => ({ guides: await listGuides(db, request.user.id) }),
  );

  app.get(
    '/guides/:id/places',
    {
      schema: {
        operationId: 'listGuidePlaces',
        params: idParamsSchema,
        response: { 200: z.object({ places: z.array(guidePlaceSchema) }) },
      },
    },
    async request => ({ places: await listGuidePlaces(db, request.user.id, request.params.id) }),
  );

  app.post(
    '/guides/:id/copy',
    {
      schema: {
        operationId: 'copyGuidePlaces',
        params: idParamsSchema,
        body: guideCopySchema,
        response: { 200: z.object({ places: z.array(placeSchema) }) },
      },
    },
    async ({ user, params, body }) => ({
      places: await copyGuidePlaces(db, user.id, params.id, body),
    }),
  );
};
