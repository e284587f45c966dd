import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useSession } from '../auth/SessionContext';
import type { QueuedWrite } from '../offline/queuedWrites';
import type { Loadable } from './loadable';
import type { WritableCache, Write } from './writeTypes';

/** Returns the function that applies a write at once and sends it when the server is reachable. */
export function useEnqueueWrite(): (write: Write) => void {
  const { writeQueue } = useSession();
  return useMemo(() => write => writeQueue.enqueueWrite(write), [writeQueue]);
}

/** Every write that the server has not accepted yet, oldest first. */
export function useQueuedWrites(): QueuedWrite<Write>[] {
  return useStore(useSession().writeQueue.store, state => state.entries);
}

/** From 0 to 1 while the write that creates `newId` is uploading its file; otherwise null. */
export function useUploadProgress(newId: string): number | null {
  return useStore(useSession().writeQueue.store, ({ upload }) =>
    upload?.newId === newId ? upload.fraction : null,
  );
}

/** The server's id for `id`, which differs after the server answered with an existing record. */
export function useServerId(id: string): string {
  return useStore(useSession().writeQueue.store, state => state.serverIdsByNewId[id] ?? id);
}

/** Applies the queued writes to `query`, so that they stay visible across a refetch. */
export function useQueryWithWrites<Data>(
  query: Loadable<Data>,
  { applyWrite }: WritableCache<Data>,
): Loadable<Data> {
  const entries = useQueuedWrites();
  const { data: serverData, error, refetch } = query;
  const data = useMemo(() => {
    if (serverData === undefined) return undefined;
    return entries
      .filter(entry => entry.state !== 'refused')
      .reduce<Data>((result, entry) => applyWrite(result, entry.write), serverData);
  }, [applyWrite, entries, serverData]);
  return { data, error, refetch };
}
