import { z } from 'zod';
import { lockUser } from '../account/users.js';
import { requireActivePlan } from '../billing/plans.js';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { incrementSourcesVersion } from '../sources/sourcesVersion.js';
import { deletePlace, replacePlaceVenue, updatePlace } from './editPlaces.js';
import { getPlace, listPlacesPage } from './readPlaces.js';
import { savePlaces } from './savePlaces.js';
import {
  newPlaceSchema,
  placeChangesSchema,
  placeSchema,
  venueReferenceSchema,
} from './schemas.js';

const placesPageSchema = z
  .object({ places: z.array(placeSchema), nextCursor: z.string().nullable() })
  .meta({ id: 'PlacesPage' });

export const placeRoutes: RoutePlugin = async (app, { db }) => {
  app.get(
    '/places',
    {
      schema: {
        operationId: 'listPlaces',
        querystring: z.object({ cursor: z.uuid().optional() }),
        response: { 200: placesPageSchema },
      },
    },
    ({ user, query }) => listPlacesPage(db, user.id, query.cursor),
  );

  app.post(
    '/places',
    {
      schema: {
        operationId: 'createPlace',
        description: 'Adds a place without a source. A merge answers with the existing place.',
        body: newPlaceSchema,
        response: { 200: placeSchema },
      },
    },
    ({ user, body }) =>
      db.transaction(async tx => {
        await lockUser(tx, user.id);
        await requireActivePlan(tx, user.id);
        const [place] = await savePlaces(tx, user.id, [body]);
        return place;
      }),
  );

  app.get(
    '/places/:id',
    { schema: { operationId: 'getPlace', params: idParamsSchema, response: { 200: placeSchema } } },
    ({ user, params }) => getPlace(db, user.id, params.id),
  );

  app.patch(
    '/places/:id',
    {
      schema: {
        operationId: 'updatePlace',
        params: idParamsSchema,
        body: placeChangesSchema,
        response: { 200: placeSchema },
      },
    },
    ({ user, params, body }) => updatePlace(db, user.id, params.id, body),
  );

  app.put(
    '/places/:id/venue',
    {
      schema: {
        operationId: 'replacePlaceVenue',
        params: idParamsSchema,
        body: venueReferenceSchema,
        response: { 200: placeSchema },
      },
    },
    ({ user, params, body }) =>
      db.transaction(async tx => {
        await lockUser(tx, user.id);
        return replacePlaceVenue(tx, user.id, params.id, body);
      }),
  );

  app.delete(
    '/places/:id',
    {
      schema: {
        operationId: 'deletePlace',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await db.transaction(async tx => {
        await incrementSourcesVersion(tx, user.id);
        await deletePlace(tx, user.id, params.id);
      });
      return reply.status(204).send(null);
    },
  );
};
