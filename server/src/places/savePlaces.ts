import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { places, placeSources } from '../db/schema/places.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { findCityAt } from '../venues/cities.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { findMergeTarget, listMergeCandidates } from './mergeRule.js';
import { addNameKey } from './nameKey.js';
import { getPlaces } from './readPlaces.js';
import type { NewPlace, Place } from './schemas.js';

export const MAX_PLACES_PER_USER = 10_000;

type PlaceValues = Omit<typeof places.$inferInsert, 'nameKey'>;

/** Completes each new place from the index: its Venue's details, or else the city around its pin. */
async function resolvePlaceValues(
  db: Queryable,
  userId: string,
  newPlaces: NewPlace[],
): Promise<PlaceValues[]> {
  const externalRefs = newPlaces.flatMap(place =>
    'externalRef' in place ? place.externalRef : [],
  );
  const venues = await getVenuesByExternalRefs(db, externalRefs);
  const createdAt = new Date();
  const resolvedValues: PlaceValues[] = [];
  for (const newPlace of newPlaces) {
    if ('externalRef' in newPlace) {
      const venue = venues.find(({ externalRef }) => externalRef === newPlace.externalRef);
      if (!venue) throw createNotFoundError('venue', newPlace.externalRef);
      resolvedValues.push({ ...venue, ...newPlace, userId, createdAt });
    } else {
      const city = await findCityAt(db, newPlace);
      resolvedValues.push({
        ...newPlace,
        address: newPlace.address || null,
        city,
        userId,
        createdAt,
      });
    }
  }
  return resolvedValues;
}

async function insertPlaces(tx: Queryable, userId: string, values: PlaceValues[]): Promise<void> {
  if (values.length === 0) return;
  const placeCount = await tx.$count(places, eq(places.userId, userId));
  if (placeCount + values.length > MAX_PLACES_PER_USER) {
    throw new ApiError('limit_exceeded', `A user has at most ${MAX_PLACES_PER_USER} places`, {
      reason: 'too_many_places',
    });
  }
  const { rowCount } = await tx.insert(places).values(values.map(addNameKey)).onConflictDoNothing();
  if (rowCount !== values.length) {
    throw new ApiError('not_found', 'A place id is not available to this user');
  }
}

/**
 * Creates each of `newPlaces`, or merges it into the saved place for the same restaurant, which
 * keeps its own details. Returns one Place per input, in input order.
 * The caller holds the lock on the user's row, which serializes concurrent merges.
 */
export async function savePlaces(
  tx: Queryable,
  userId: string,
  newPlaces: NewPlace[],
  { sourceId }: { sourceId?: string } = {},
): Promise<Place[]> {
  if (newPlaces.length === 0) return [];
  const resolvedValues = await resolvePlaceValues(tx, userId, newPlaces);
  const savedPlaces = await listMergeCandidates(tx, userId, resolvedValues);

  const insertedValues: PlaceValues[] = [];
  const placeIds: string[] = [];
  for (const values of resolvedValues) {
    const mergeTarget = findMergeTarget(values, [...savedPlaces, ...insertedValues]);
    if (!mergeTarget) insertedValues.push(values);
    placeIds.push((mergeTarget ?? values).id);
  }
  await insertPlaces(tx, userId, insertedValues);

  if (sourceId) {
    await tx
      .insert(placeSources)
      .values(placeIds.map(placeId => ({ placeId, sourceId })))
      .onConflictDoNothing();
  }
  return getPlaces(tx, userId, placeIds);
}
