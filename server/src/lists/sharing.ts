import { randomBytes } from 'node:crypto';
import { and, eq, isNull } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { listEntries, lists } from '../db/schema/lists.js';
import { places } from '../db/schema/places.js';
import { buildListCondition, getList, type StoredList } from './lists.js';

export const SHARE_PATH_PREFIX = '/l/';

// Hexadecimal, because messaging apps drop a trailing "-" or "_" of base64url from a link.
const SLUG_BYTES = 16;
const SLUG_PATTERN = /^[0-9a-f]{32}$/;

export interface SharedPlace {
  name: string;
  lat: number;
  lon: number;
}

/** Everything that a share link discloses. */
export interface SharedList {
  name: string;
  places: SharedPlace[];
}

export function buildShareUrl(publicUrl: string, shareSlug: string): string {
  return new URL(SHARE_PATH_PREFIX + shareSlug, publicUrl).href;
}

/** Gives a private list a new slug. A shared list keeps its slug, so a repeated request is safe. */
export async function shareList(
  db: Queryable,
  userId: string,
  listId: string,
): Promise<StoredList> {
  await db
    .update(lists)
    .set({ shareSlug: randomBytes(SLUG_BYTES).toString('hex') })
    .where(and(buildListCondition(userId, listId), isNull(lists.shareSlug)));
  return getList(db, userId, listId);
}

export async function unshareList(
  db: Queryable,
  userId: string,
  listId: string,
): Promise<StoredList> {
  await db.update(lists).set({ shareSlug: null }).where(buildListCondition(userId, listId));
  return getList(db, userId, listId);
}

export async function findSharedList(db: Queryable, shareSlug: string): Promise<SharedList | null> {
  if (!SLUG_PATTERN.test(shareSlug)) return null;
  const rows = await db
    .select({ name: lists.name, place: { name: places.name, lat: places.lat, lon: places.lon } })
    .from(lists)
    .leftJoin(listEntries, eq(listEntries.listId, lists.id))
    .leftJoin(places, eq(places.id, listEntries.placeId))
    .where(eq(lists.shareSlug, shareSlug))
    .orderBy(listEntries.position);
  return rows[0] ? { name: rows[0].name, places: rows.flatMap(row => row.place ?? []) } : null;
}
