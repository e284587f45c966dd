import { union, without } from 'es-toolkit';
import type { List } from '../schema';
import type { WritableCache } from '../writeTypes';

function changeList(
  lists: List[],
  listId: string,
  getChanges: (list: List) => Partial<List>,
): List[] {
  return lists.map(list => (list.id === listId ? { ...list, ...getChanges(list) } : list));
}

function movePlaceId(placeIds: string[], placeId: string, index: number): string[] {
  if (!placeIds.includes(placeId)) return placeIds;
  const otherIds = without(placeIds, placeId);
  return [...otherIds.slice(0, index), placeId, ...otherIds.slice(index)];
}

/** All of the user's lists, oldest first. */
export const listsCache: WritableCache<List[]> = {
  queryKey: ['lists'],
  applyWrite(lists, write) {
    switch (write.type) {
      case 'createList': {
        const { newId: id, name, kind, createdAt } = write;
        if (lists.some(list => list.id === id)) return lists;
        const sharing = { isShared: false, shareSlug: null, shareUrl: null };
        return [...lists, { id, name, kind, createdAt, placeIds: [], ...sharing }];
      }
      case 'updateList':
        return changeList(lists, write.listId, () => write.changes);
      case 'deleteList':
        return lists.filter(({ id }) => id !== write.listId);
      case 'addPlaceToList':
        return changeList(lists, write.listId, list => ({
          placeIds: union(list.placeIds, [write.placeId]),
        }));
      case 'removePlaceFromList':
        return changeList(lists, write.listId, list => ({
          placeIds: without(list.placeIds, write.placeId),
        }));
      case 'movePlaceInList':
        return changeList(lists, write.listId, list => ({
          placeIds: movePlaceId(list.placeIds, write.placeId, write.index),
        }));
      case 'deletePlace':
        return lists.map(list => ({ ...list, placeIds: without(list.placeIds, write.placeId) }));
      default:
        return lists;
    }
  },
};
