import { useMutation, useQuery, type UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import { useApiClient, useSession } from '../../auth/SessionContext';
import type { Loadable } from '../loadable';
import type { List, ListCollection } from '../schema';
import { updateCachedQuery } from '../updateCachedQuery';
import { useEnqueueWrite, useQueryWithWrites } from '../writeHooks';
import { listsCache } from './listsCache';

export type ListFields = Pick<List, 'name' | 'kind'>;
export type NamedList = Pick<List, 'id' | 'name'>;

export function useLists(): Loadable<List[]> {
  const client = useApiClient();
  const query = useQuery({
    queryKey: listsCache.queryKey,
    queryFn: async ({ signal }) =>
      (await client.get<ListCollection>('/lists', { signal })).data.lists,
  });
  return useQueryWithWrites(query, listsCache);
}

export function useCreateList(): (fields: ListFields) => NamedList {
  const enqueueWrite = useEnqueueWrite();
  return ({ name, kind }) => {
    const newId = createUuid();
    enqueueWrite({ type: 'createList', newId, name, kind, createdAt: new Date().toISOString() });
    return { id: newId, name };
  };
}

export function useSetListMembership(): (
  list: NamedList,
  placeId: string,
  isMember: boolean,
) => void {
  const enqueueWrite = useEnqueueWrite();
  return (list, placeId, isMember) => {
    const type = isMember ? 'addPlaceToList' : 'removePlaceFromList';
    enqueueWrite({ type, listId: list.id, listName: list.name, placeId });
  };
}

/** Takes whether the list is shared. It needs a connection, so that a revocation is never pending. */
export function useSetListSharing(listId: string): UseMutationResult<List, Error, boolean> {
  const { client, queryClient, writeQueue } = useSession();
  const url = `/lists/${listId}/share`;
  return useMutation({
    async mutationFn(isShared) {
      if (!isShared) return (await client.delete<List>(url)).data;
      // The list, or a removal from it, may exist only on the device so far.
      await writeQueue.flushWrites();
      return (await client.put<List>(url, {})).data;
    },
    onSuccess: savedList =>
      updateCachedQuery<List[]>(queryClient, listsCache.queryKey, lists =>
        lists.map(list => (list.id === savedList.id ? savedList : list)),
      ),
  });
}
