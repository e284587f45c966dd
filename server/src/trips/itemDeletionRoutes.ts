import { and, eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { tripFlights, tripHotels, tripStops, type TripRow } from '../db/schema/trips.js';
import type { RoutePlugin } from '../dependencies.js';
import { createNotFoundError } from '../http/errors.js';
import { noContentSchema } from '../http/schemas.js';
import { deleteDocument } from './documents.js';
import { itemParamsSchema } from './schemas.js';
import { runWithTripLock } from './writeTrips.js';

function createRowDeleter(table: typeof tripStops | typeof tripFlights | typeof tripHotels) {
  return async (tx: Queryable, trip: TripRow, itemId: string) => {
    const { rowCount } = await tx
      .delete(table)
      .where(and(eq(table.tripId, trip.id), eq(table.id, itemId)));
    if (!rowCount) throw createNotFoundError('trip item', itemId);
  };
}

const COLLECTIONS = [
  { path: 'stops', operationId: 'deleteTripStop', deleteItem: createRowDeleter(tripStops) },
  { path: 'flights', operationId: 'deleteTripFlight', deleteItem: createRowDeleter(tripFlights) },
  { path: 'hotels', operationId: 'deleteTripHotel', deleteItem: createRowDeleter(tripHotels) },
  { path: 'documents', operationId: 'deleteTripDocument', deleteItem: deleteDocument },
];

export const itemDeletionRoutes: RoutePlugin = async (app, { db }) => {
  for (const { path, operationId, deleteItem } of COLLECTIONS) {
    app.delete(
      `/trips/:id/${path}/:itemId`,
      { schema: { operationId, params: itemParamsSchema, response: { 204: noContentSchema } } },
      async ({ user, params }, reply) => {
        await runWithTripLock(db, user.id, params.id, (tx, trip) =>
          deleteItem(tx, trip, params.itemId),
        );
        return reply.status(204).send(null);
      },
    );
  }
};
