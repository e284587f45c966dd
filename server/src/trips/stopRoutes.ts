import { z } from 'zod';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema } from '../http/schemas.js';
import { placeIdSchema } from '../places/schemas.js';
import { saveStopAsPlace } from './saveStopAsPlace.js';
import {
  itemParamsSchema,
  newStopsSchema,
  stopChangesSchema,
  stopOrderSchema,
  tripSchema,
} from './schemas.js';
import { appendStops, orderStops, updateStop } from './stops.js';
import { editTrip } from './writeTrips.js';

export const stopRoutes: RoutePlugin = async (app, { db }) => {
  app.post(
    '/trips/:id/stops',
    {
      schema: {
        operationId: 'addTripStops',
        params: idParamsSchema,
        body: newStopsSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) => appendStops(tx, trip, [body])),
  );

  app.put(
    '/trips/:id/stop-order',
    {
      schema: {
        operationId: 'orderTripStops',
        params: idParamsSchema,
        body: stopOrderSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) => orderStops(tx, trip, body.dayOrders)),
  );

  app.patch(
    '/trips/:id/stops/:itemId',
    {
      schema: {
        operationId: 'updateTripStop',
        params: itemParamsSchema,
        body: stopChangesSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) => updateStop(tx, trip, params.itemId, body)),
  );

  app.post(
    '/trips/:id/stops/:itemId/place',
    {
      schema: {
        operationId: 'saveTripStopAsPlace',
        params: itemParamsSchema,
        body: z.object({ newPlaceId: placeIdSchema }),
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) =>
        saveStopAsPlace(tx, trip, params.itemId, body.newPlaceId),
      ),
  );
};
