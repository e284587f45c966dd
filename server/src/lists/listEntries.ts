// Each write names only the places that it changes, so it is safe to repeat and to interleave with
// another device's writes. Every caller holds the lock on the user's row.
import { and, eq, max, sql } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { listEntries } from '../db/schema/lists.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { getPlaces } from '../places/readPlaces.js';
import { getList, type StoredList } from './lists.js';

export const MAX_PLACES_PER_LIST = 1000;

/** Appends those of `placeIds` that the list lacks. */
export async function addPlacesToList(
  tx: Queryable,
  userId: string,
  listId: string,
  placeIds: string[],
): Promise<StoredList> {
  const list = await getList(tx, userId, listId);
  const missingIds = [...new Set(placeIds)].filter(placeId => !list.placeIds.includes(placeId));
  if (missingIds.length === 0) return list;
  if (list.placeIds.length + missingIds.length > MAX_PLACES_PER_LIST) {
    throw new ApiError('limit_exceeded', `A list has at most ${MAX_PLACES_PER_LIST} places`, {
      reason: 'list_full',
    });
  }

  const addedPlaces = await getPlaces(tx, userId, missingIds);
  const [lastEntry] = await tx
    .select({ position: max(listEntries.position) })
    .from(listEntries)
    .where(eq(listEntries.listId, listId));
  const nextPosition = (lastEntry?.position ?? -1) + 1;
  await tx
    .insert(listEntries)
    .values(
      addedPlaces.map(({ id }, index) => ({ listId, placeId: id, position: nextPosition + index })),
    );
  return { ...list, placeIds: [...list.placeIds, ...missingIds] };
}

export async function removePlaceFromList(
  tx: Queryable,
  userId: string,
  listId: string,
  placeId: string,
): Promise<StoredList> {
  const list = await getListWithout(tx, userId, listId, placeId);
  await tx
    .delete(listEntries)
    .where(and(eq(listEntries.listId, listId), eq(listEntries.placeId, placeId)));
  return list;
}

/** Moves the place to `index`, or to the end when the list has become shorter than that. */
export async function movePlaceInList(
  tx: Queryable,
  userId: string,
  listId: string,
  { placeId, index }: { placeId: string; index: number },
): Promise<StoredList> {
  const list = await getListWithout(tx, userId, listId, placeId);
  const placeIds = list.placeIds.toSpliced(index, 0, placeId);
  await tx
    .update(listEntries)
    .set({ position: sql`array_position(${sql.param(placeIds)}::uuid[], ${listEntries.placeId})` })
    .where(eq(listEntries.listId, listId));
  return { ...list, placeIds };
}

/** Returns the list with `placeId` left out. Throws `not_found` unless the list holds the place. */
async function getListWithout(
  db: Queryable,
  userId: string,
  listId: string,
  placeId: string,
): Promise<StoredList> {
  const list = await getList(db, userId, listId);
  if (!list.placeIds.includes(placeId)) throw createNotFoundError('listed place', placeId);
  return { ...list, placeIds: list.placeIds.filter(id => id !== placeId) };
}
