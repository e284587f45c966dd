import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { bookingRoutes } from './bookingRoutes.js';
import { documentRoutes } from './documentRoutes.js';
import { itemDeletionRoutes } from './itemDeletionRoutes.js';
import { getTrip, listTrips } from './readTrips.js';
import { newTripSchema, tripChangesSchema, tripSchema } from './schemas.js';
import { stopRoutes } from './stopRoutes.js';
import { createTrip, deleteTrip, editTrip, updateTrip } from './writeTrips.js';

/** A trip is read in several queries, which must not straddle a change of its dates. */
const SNAPSHOT_READ = { isolationLevel: 'repeatable read', accessMode: 'read only' } as const;

export const tripRoutes: RoutePlugin = async (app, dependencies) => {
  const { db } = dependencies;

  app.get(
    '/trips',
    {
      schema: {
        operationId: 'listTrips',
        response: { 200: z.object({ trips: z.array(tripSchema) }) },
      },
    },
    async ({ user }) => ({
      trips: await db.transaction(tx => listTrips(tx, user.id), SNAPSHOT_READ),
    }),
  );

  app.get(
    '/trips/:id',
    { schema: { operationId: 'getTrip', params: idParamsSchema, response: { 200: tripSchema } } },
    ({ user, params }) => db.transaction(tx => getTrip(tx, user.id, params.id), SNAPSHOT_READ),
  );

  app.post(
    '/trips',
    { schema: { operationId: 'createTrip', body: newTripSchema, response: { 201: tripSchema } } },
    async ({ user, body }, reply) => reply.status(201).send(await createTrip(db, user.id, body)),
  );

  app.patch(
    '/trips/:id',
    {
      schema: {
        operationId: 'updateTrip',
        params: idParamsSchema,
        body: tripChangesSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) => updateTrip(tx, trip, body)),
  );

  app.delete(
    '/trips/:id',
    {
      schema: {
        operationId: 'deleteTrip',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await deleteTrip(db, user.id, params.id);
      return reply.status(204).send(null);
    },
  );

  await app.register(stopRoutes, dependencies);
  await app.register(bookingRoutes, dependencies);
  await app.register(documentRoutes, dependencies);
  await app.register(itemDeletionRoutes, dependencies);
};
