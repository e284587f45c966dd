import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema } from '../http/schemas.js';
import { attachDocument, renameDocument } from './documents.js';
import {
  documentChangesSchema,
  itemParamsSchema,
  newDocumentSchema,
  tripSchema,
} from './schemas.js';
import { editTrip } from './writeTrips.js';

export const documentRoutes: RoutePlugin = async (app, { db }) => {
  app.post(
    '/trips/:id/documents',
    {
      schema: {
        operationId: 'attachTripDocument',
        params: idParamsSchema,
        body: newDocumentSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) => attachDocument(tx, trip, body)),
  );

  app.patch(
    '/trips/:id/documents/:itemId',
    {
      schema: {
        operationId: 'renameTripDocument',
        params: itemParamsSchema,
        body: documentChangesSchema,
        response: { 200: tripSchema },
      },
    },
    ({ user, params, body }) =>
      editTrip(db, user.id, params.id, (tx, trip) =>
        renameDocument(tx, trip, params.itemId, body.name),
      ),
  );
};
