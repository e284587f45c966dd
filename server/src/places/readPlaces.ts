import { and, avg, desc, eq, gt, inArray, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { places, placeSources, type PlaceRow } from '../db/schema/places.js';
import { sources } from '../db/schema/sources.js';
import { createNotFoundError } from '../http/errors.js';
import { getSourceTitle } from '../sources/sourceTitle.js';
import { extractKeywords } from './keywords.js';
import type { LinkedSource, Place } from './schemas.js';

export const PLACES_PAGE_SIZE = 500;

async function attachSources(db: Queryable, rows: PlaceRow[]): Promise<Place[]> {
  const sourcesByPlaceId = new Map<string, LinkedSource[]>(rows.map(row => [row.id, []]));
  const links = await db
    .select({
      placeId: placeSources.placeId,
      id: sources.id,
      kind: sources.kind,
      platform: sources.platform,
      url: sources.url,
      thumbnailKey: sources.thumbnailKey,
      imageKey: sources.imageKey,
      clues: sources.clues,
    })
    .from(placeSources)
    .innerJoin(sources, eq(sources.id, placeSources.sourceId))
    // One array parameter: inArray() would build and bind one for each place of a page.
    .where(sql`${placeSources.placeId} = ANY(${sql.param([...sourcesByPlaceId.keys()])})`)
    .orderBy(desc(sources.createdAt));
  for (const { placeId, clues, imageKey, ...source } of links) {
    sourcesByPlaceId.get(placeId)?.push({
      ...source,
      title: getSourceTitle(clues),
      imageKeys: imageKey ? [imageKey] : [],
      keywords: clues ? extractKeywords(clues) : '',
    });
  }
  return rows.map(({ userId, nameKey, createdAt, ...place }) => ({
    ...place,
    sources: sourcesByPlaceId.get(place.id) ?? [],
    createdAt: createdAt.toISOString(),
  }));
}

/** Pages are ordered by id, so that a write between two requests shifts no row. */
export async function listPlacesPage(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<{ places: Place[]; nextCursor: string | null }> {
  const rows = await db
    .select()
    .from(places)
    .where(and(eq(places.userId, userId), cursor ? gt(places.id, cursor) : undefined))
    .orderBy(places.id)
    .limit(PLACES_PAGE_SIZE);
  return {
    places: await attachSources(db, rows),
    nextCursor: rows[PLACES_PAGE_SIZE - 1]?.id ?? null,
  };
}

/** Returns the places in the order of `placeIds`. Throws `not_found` unless the user owns all. */
export async function getPlaces(
  db: Queryable,
  userId: string,
  placeIds: string[],
): Promise<Place[]> {
  const rows = await db
    .select()
    .from(places)
    .where(and(eq(places.userId, userId), inArray(places.id, placeIds)));
  const placesById = new Map((await attachSources(db, rows)).map(place => [place.id, place]));
  return placeIds.map(placeId => {
    const place = placesById.get(placeId);
    if (!place) throw createNotFoundError('place', placeId);
    return place;
  });
}

export async function getPlace(db: Queryable, userId: string, placeId: string): Promise<Place> {
  const rows = await db.select().from(places).where(matchOwnPlace(userId, placeId));
  const [place] = await attachSources(db, rows);
  if (!place) throw createNotFoundError('place', placeId);
  return place;
}

/** The SQL condition for one place of one user. */
export function matchOwnPlace(userId: string, placeId: string): SQL | undefined {
  return and(eq(places.userId, userId), eq(places.id, placeId));
}

/** The cities of the user's places, each at the mean position of its places. */
export function listSavedCities(
  db: Queryable,
  userId: string,
): Promise<{ city: string; lat: number; lon: number }[]> {
  return (
    db
      .select({
        city: sql<string>`${places.city}`,
        lat: avg(places.lat).mapWith(Number),
        lon: avg(places.lon).mapWith(Number),
      })
      .from(places)
      .where(and(eq(places.userId, userId), isNotNull(places.city)))
      // The one-degree cell separates homonyms such as Portland, Oregon and Portland, Maine.
      .groupBy(places.city, sql`floor(${places.lat})`, sql`floor(${places.lon})`)
  );
}
