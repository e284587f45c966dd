import { z } from 'zod';
import { runWithUserLock } from '../account/users.js';
import type { RoutePlugin } from '../dependencies.js';
import { idParamsSchema, noContentSchema } from '../http/schemas.js';
import { placeIdSchema } from '../places/schemas.js';
import {
  addPlacesToList,
  MAX_PLACES_PER_LIST,
  movePlaceInList,
  removePlaceFromList,
} from './listEntries.js';
import { createList, deleteList, getLists, updateList, type StoredList } from './lists.js';
import { listChangesSchema, listSchema, newListSchema, type List } from './schemas.js';
import { sharedPageRoutes } from './sharedPage/routes.js';
import { buildShareUrl, shareList, unshareList } from './sharing.js';

const entryParamsSchema = idParamsSchema.extend({ placeId: placeIdSchema });
const listCollectionSchema = z
  .object({ lists: z.array(listSchema) })
  .meta({ id: 'ListCollection' });
const response = { 200: listSchema };

export const listRoutes: RoutePlugin = async (app, dependencies) => {
  const { db, config } = dependencies;
  await app.register(sharedPageRoutes, dependencies);

  function addShareUrl(list: StoredList): List {
    return {
      ...list,
      shareUrl: list.shareSlug && buildShareUrl(config.PUBLIC_URL, list.shareSlug),
    };
  }

  app.get(
    '/lists',
    { schema: { operationId: 'getLists', response: { 200: listCollectionSchema } } },
    async ({ user }) => ({ lists: (await getLists(db, user.id)).map(addShareUrl) }),
  );

  app.post(
    '/lists',
    { schema: { operationId: 'createList', body: newListSchema, response } },
    ({ user, body }) =>
      runWithUserLock(db, user.id, tx => createList(tx, user.id, body)).then(addShareUrl),
  );

  app.patch(
    '/lists/:id',
    {
      schema: {
        operationId: 'updateList',
        params: idParamsSchema,
        body: listChangesSchema,
        response,
      },
    },
    ({ user, params, body }) => updateList(db, user.id, params.id, body).then(addShareUrl),
  );

  app.delete(
    '/lists/:id',
    {
      schema: {
        operationId: 'deleteList',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async ({ user, params }, reply) => {
      await runWithUserLock(db, user.id, tx => deleteList(tx, user.id, params.id));
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/lists/:id/places',
    {
      schema: {
        operationId: 'addPlacesToList',
        params: idParamsSchema,
        body: z.object({ placeIds: z.array(placeIdSchema).min(1).max(MAX_PLACES_PER_LIST) }),
        response,
      },
    },
    ({ user, params, body }) =>
      runWithUserLock(db, user.id, tx =>
        addPlacesToList(tx, user.id, params.id, body.placeIds),
      ).then(addShareUrl),
  );

  app.patch(
    '/lists/:id/places/:placeId',
    {
      schema: {
        operationId: 'movePlaceInList',
        params: entryParamsSchema,
        body: z.object({ index: z.int().min(0).max(MAX_PLACES_PER_LIST) }),
        response,
      },
    },
    ({ user, params: { id, placeId }, body: { index } }) =>
      runWithUserLock(db, user.id, tx => movePlaceInList(tx, user.id, id, { placeId, index })).then(
        addShareUrl,
      ),
  );

  app.delete(
    '/lists/:id/places/:placeId',
    { schema: { operationId: 'removePlaceFromList', params: entryParamsSchema, response } },
    ({ user, params: { id, placeId } }) =>
      runWithUserLock(db, user.id, tx => removePlaceFromList(tx, user.id, id, placeId)).then(
        addShareUrl,
      ),
  );

  app.put(
    '/lists/:id/share',
    { schema: { operationId: 'shareList', params: idParamsSchema, response } },
    ({ user, params }) => shareList(db, user.id, params.id).then(addShareUrl),
  );

  app.delete(
    '/lists/:id/share',
    { schema: { operationId: 'unshareList', params: idParamsSchema, response } },
    ({ user, params }) => unshareList(db, user.id, params.id).then(addShareUrl),
  );
};
