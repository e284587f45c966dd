// Queries for callers that need some of a user's places and none of their sources.
import { and, desc, eq, inArray, or } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { listEntries } from '../db/schema/lists.js';
import { places, type PlaceRow } from '../db/schema/places.js';
import { buildBoxCondition, type Circle } from '../venues/geo.js';
import { getNameKey } from './nameKey.js';

interface PlaceFilter {
  listIds?: string[];
  /** Matches a place in one of `cityNames`, or in the bounding box of `scope`. */
  area?: { cityNames: string[]; scope?: Circle };
  offset: number;
  limit: number;
}

/** The user's places that have one of `ids`, `names` (compared normalized) or `externalRefs`. */
export function findPlaceRows(
  db: Queryable,
  userId: string,
  {
    ids = [],
    names = [],
    externalRefs = [],
  }: Partial<Record<'ids' | 'names' | 'externalRefs', string[]>>,
): Promise<PlaceRow[]> {
  const hasIdentifier = or(
    inArray(places.id, ids),
    inArray(places.nameKey, names.map(getNameKey)),
    inArray(places.externalRef, externalRefs),
  );
  return db
    .select()
    .from(places)
    .where(and(eq(places.userId, userId), hasIdentifier))
    .orderBy(places.createdAt);
}

/** Newest first. */
export function listPlaceRows(
  db: Queryable,
  userId: string,
  { listIds, area, offset, limit }: PlaceFilter,
): Promise<PlaceRow[]> {
  const isInLists =
    listIds &&
    inArray(
      places.id,
      db
        .select({ id: listEntries.placeId })
        .from(listEntries)
        .where(inArray(listEntries.listId, listIds)),
    );
  const isInArea =
    area &&
    or(inArray(places.city, area.cityNames), area.scope && buildBoxCondition(places, area.scope));
  return db
    .select()
    .from(places)
    .where(and(eq(places.userId, userId), isInLists, isInArea))
    .orderBy(desc(places.createdAt), places.id)
    .offset(offset)
    .limit(limit);
}

export async function listCityNames(db: Queryable, userId: string): Promise<string[]> {
  const rows = await db
    .selectDistinct({ city: places.city })
    .from(places)
    .where(eq(places.userId, userId))
    .orderBy(places.city);
  return rows.flatMap(({ city }) => city ?? []);
}
