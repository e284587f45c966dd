import { t } from 'i18next';
import type { ListChangesInput, ListKind } from '../schema';
import type { WriteHandlers } from '../writeHandler';

interface ListReference {
  listId: string;
  listName: string;
}

export type ListWrite =
  | { type: 'createList'; newId: string; name: string; kind: ListKind; createdAt: string }
  | ({ type: 'updateList'; changes: ListChangesInput } & ListReference)
  | ({ type: 'deleteList' } & ListReference)
  | ({ type: 'addPlaceToList'; placeId: string } & ListReference)
  | ({ type: 'removePlaceFromList'; placeId: string } & ListReference)
  | ({ type: 'movePlaceInList'; placeId: string; index: number } & ListReference);

export const listWriteHandlers: WriteHandlers<ListWrite> = {
  createList: {
    describe: ({ name }) => t('lists.writes.create', { name }),
    async send({ newId, name, kind }, { client }) {
      await client.post('/lists', { id: newId, name, kind });
    },
  },
  updateList: {
    describe: ({ listName }) => t('lists.writes.update', { name: listName }),
    async send({ listId, changes }, { client }) {
      await client.patch(`/lists/${listId}`, changes);
    },
  },
  deleteList: {
    isRemoval: true,
    describe: ({ listName }) => t('lists.writes.delete', { name: listName }),
    async send({ listId }, { client }) {
      await client.delete(`/lists/${listId}`);
    },
  },
  addPlaceToList: {
    describe: ({ listName }) => t('lists.writes.addPlace', { name: listName }),
    async send({ listId, placeId }, { client }) {
      await client.post(`/lists/${listId}/places`, { placeIds: [placeId] });
    },
  },
  removePlaceFromList: {
    isRemoval: true,
    describe: ({ listName }) => t('lists.writes.removePlace', { name: listName }),
    async send({ listId, placeId }, { client }) {
      await client.delete(`/lists/${listId}/places/${placeId}`);
    },
  },
  movePlaceInList: {
    describe: ({ listName }) => t('lists.writes.movePlace', { name: listName }),
    async send({ listId, placeId, index }, { client }) {
      await client.patch(`/lists/${listId}/places/${placeId}`, { index });
    },
  },
};
