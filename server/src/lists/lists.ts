import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { listEntries, lists } from '../db/schema/lists.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import type { List, ListChanges, NewList } from './schemas.js';

export const MAX_LISTS_PER_USER = 200;

/** A List without the field that depends on the server's address. */
export type StoredList = Omit<List, 'shareUrl'>;

/** The SQL condition for one list of one user. */
export function buildListCondition(userId: string, listId: string): SQL | undefined {
  return and(eq(lists.userId, userId), eq(lists.id, listId));
}

async function selectLists(db: Queryable, condition: SQL | undefined): Promise<StoredList[]> {
  const placeIds = sql<
    string[]
  >`array_remove(array_agg(${listEntries.placeId} order by ${listEntries.position}), null)`;
  const rows = await db
    .select({ ...getTableColumns(lists), placeIds })
    .from(lists)
    .leftJoin(listEntries, eq(listEntries.listId, lists.id))
    .where(condition)
    .groupBy(lists.id)
    .orderBy(lists.createdAt, lists.id);
  return rows.map(({ userId, createdAt, ...list }) => ({
    ...list,
    isShared: list.shareSlug !== null,
    createdAt: createdAt.toISOString(),
  }));
}

/** Oldest first. */
export function getLists(db: Queryable, userId: string): Promise<StoredList[]> {
  return selectLists(db, eq(lists.userId, userId));
}

/** Oldest first. Unlike `getLists`, it reads no entries. */
export function getListNames(db: Queryable, userId: string): Promise<Pick<List, 'id' | 'name'>[]> {
  return db
    .select({ id: lists.id, name: lists.name })
    .from(lists)
    .where(eq(lists.userId, userId))
    .orderBy(lists.createdAt, lists.id);
}

export async function getList(db: Queryable, userId: string, listId: string): Promise<StoredList> {
  const [list] = await selectLists(db, buildListCondition(userId, listId));
  if (!list) throw createNotFoundError('list', listId);
  return list;
}

/** Returns the list unchanged if `newList.id` exists. The caller holds the lock on the user's row. */
export async function createList(
  tx: Queryable,
  userId: string,
  newList: NewList,
): Promise<StoredList> {
  const [existingList] = await selectLists(tx, buildListCondition(userId, newList.id));
  if (existingList) return existingList;
  if ((await tx.$count(lists, eq(lists.userId, userId))) >= MAX_LISTS_PER_USER) {
    throw new ApiError('limit_exceeded', `A user has at most ${MAX_LISTS_PER_USER} lists`, {
      reason: 'too_many_lists',
    });
  }
  await tx
    .insert(lists)
    .values({ ...newList, userId, createdAt: new Date() })
    .onConflictDoNothing();
  return getList(tx, userId, newList.id);
}

export async function updateList(
  db: Queryable,
  userId: string,
  listId: string,
  changes: ListChanges,
): Promise<StoredList> {
  await db.update(lists).set(changes).where(buildListCondition(userId, listId));
  return getList(db, userId, listId);
}

export async function deleteList(db: Queryable, userId: string, listId: string): Promise<void> {
  const { rowCount } = await db.delete(lists).where(buildListCondition(userId, listId));
  if (rowCount === 0) throw createNotFoundError('list', listId);
}
