import type { QueryClient } from '@tanstack/react-query';
import { replaceId } from '../offline/queuedWrites';
import { getErrorCode } from './errors';
import { listsCache } from './lists/listsCache';
import { listWriteHandlers } from './lists/listWrites';
import { placesCache } from './places/placesCache';
import { placeWriteHandlers } from './places/placeWrites';
import { sourcesCache } from './sources/sourcesCache';
import { sourceWriteHandlers } from './sources/sourceWrites';
import { tripsCache } from './trips/tripsCache';
import { tripWriteHandlers } from './trips/tripWrites';
import type { WriteContext, WriteHandler, WriteHandlers } from './writeHandler';
import type { WritableCache, Write } from './writeTypes';

const WRITE_HANDLERS: WriteHandlers<Write> = {
  ...sourceWriteHandlers,
  ...placeWriteHandlers,
  ...listWriteHandlers,
  ...tripWriteHandlers,
};

const WRITABLE_CACHES: WritableCache<unknown>[] = [
  sourcesCache,
  placesCache,
  listsCache,
  tripsCache,
];

function getWriteHandler(write: Write): WriteHandler<Write> {
  return WRITE_HANDLERS[write.type];
}

/** Applies an accepted write to each cached query that it changes, and marks those stale. */
function storeAcceptedWrite(queryClient: QueryClient, write: Write): void {
  for (const { queryKey, applyWrite } of WRITABLE_CACHES) {
    const data = queryClient.getQueryData(queryKey);
    const updatedData = data && applyWrite(data, write);
    if (data && updatedData === data) continue;
    // A fetch that started before the write would overwrite it with older data.
    void queryClient.cancelQueries({ queryKey, exact: true });
    queryClient.setQueryData(queryKey, updatedData);
    void queryClient.invalidateQueries({ queryKey, exact: true, refetchType: 'none' });
  }
}

/** Sends `write`. Resolves to the server's id when that replaces the write's `newId`. */
export async function sendWrite(write: Write, context: WriteContext): Promise<string | undefined> {
  const handler = getWriteHandler(write);
  const serverId = await handler.send(write, context).catch((error: unknown) => {
    if (!handler.isRemoval || getErrorCode(error) !== 'not_found') throw error;
  });
  if (serverId && 'newId' in write && serverId !== write.newId) {
    storeAcceptedWrite(context.queryClient, replaceId(write, write.newId, serverId));
    return serverId;
  }
  storeAcceptedWrite(context.queryClient, write);
  return undefined;
}

/** Refetches the queries that accepted writes have marked stale. */
export function refetchWrittenQueries(queryClient: QueryClient): void {
  void queryClient.refetchQueries(
    { type: 'active', predicate: query => query.state.isInvalidated },
    { cancelRefetch: false },
  );
}

export function describeWrite(write: Write): string {
  return getWriteHandler(write).describe(write);
}
