import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { attachDocument, deleteDocument, renameDocument } from './documents.js';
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

  app.delete(
    '/trips/:id/documents/:itemId',
    {
      schema: {
        operationId: 'deleteTripDocument',
        params: itemParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await editTrip(db, user.id, params.id, (tx, trip) => deleteDocument(tx, trip, params.itemId));
      return reply.status(204).send(null);
    },
  );
};
