import { and, between, eq, or } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { places } from '../db/schema/places.js';
import { getDistanceMeters } from '../venues/geo.js';
import { normalizeName } from '../venues/names.js';

const MERGE_RADIUS_METERS = 50;

/** 111 m: a latitude band that contains `MERGE_RADIUS_METERS`. */
const SEARCH_BAND_DEGREES = 0.001;

export interface PlaceIdentity {
  id: string;
  externalRef?: string | null;
  name: string;
  lat: number;
  lon: number;
}

/** Returns the place in `savedPlaces` that is the same restaurant as `newPlace`. */
export function findMergeTarget(
  newPlace: PlaceIdentity,
  savedPlaces: PlaceIdentity[],
): PlaceIdentity | undefined {
  return (
    savedPlaces.find(place => place.id === newPlace.id) ??
    savedPlaces.find(place => place.externalRef && place.externalRef === newPlace.externalRef) ??
    savedPlaces.find(
      place =>
        getDistanceMeters(place, newPlace) <= MERGE_RADIUS_METERS &&
        normalizeName(place.name) === normalizeName(newPlace.name),
    )
  );
}

/** Loads, in one query, every saved place that one of `newPlaces` could merge into. */
export function listMergeCandidates(
  db: Queryable,
  userId: string,
  newPlaces: PlaceIdentity[],
): Promise<PlaceIdentity[]> {
  const conditions = newPlaces.flatMap(({ id, externalRef, lat }) => [
    eq(places.id, id),
    externalRef ? eq(places.externalRef, externalRef) : undefined,
    between(places.lat, lat - SEARCH_BAND_DEGREES, lat + SEARCH_BAND_DEGREES),
  ]);
  return db
    .select()
    .from(places)
    .where(and(eq(places.userId, userId), or(...conditions)))
    .orderBy(places.createdAt);
}
