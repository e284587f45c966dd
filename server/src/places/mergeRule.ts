import type { Queryable } from '../db/client.js';
import { getDistanceMeters } from '../venues/geo.js';
import { normalizeName } from '../venues/names.js';
import { findPlaceRows } from './findPlaces.js';

const MERGE_RADIUS_METERS = 50;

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
  return findPlaceRows(db, userId, {
    ids: newPlaces.map(place => place.id),
    names: newPlaces.map(place => place.name),
    externalRefs: newPlaces.flatMap(place => place.externalRef ?? []),
  });
}
