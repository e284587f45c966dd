import { and, eq, ne } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { places } from '../db/schema/places.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { findCityAt } from '../venues/cities.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import type { Venue } from '../venues/schemas.js';
import { addNameKey, getNameKey } from './nameKey.js';
import { getPlace, matchOwnPlace } from './readPlaces.js';
import type { Place, PlaceChanges, VenueReference } from './schemas.js';

const UNINDEXED_DETAILS = {
  externalRef: null,
  address: null,
  neighborhood: null,
  category: null,
  cuisine: null,
  website: null,
  openingHours: null,
};

export async function updatePlace(
  db: Queryable,
  userId: string,
  placeId: string,
  { coordinates, ...changes }: PlaceChanges,
): Promise<Place> {
  const location = coordinates && {
    ...coordinates,
    city: await findCityAt(db, coordinates),
    neighborhood: null,
  };
  await db
    .update(places)
    .set({ ...changes, ...location, nameKey: changes.name && getNameKey(changes.name) })
    .where(matchOwnPlace(userId, placeId));
  return getPlace(db, userId, placeId);
}

/** Throws `conflict` when a place other than `placeId` already has the Venue. */
async function getUnsavedVenue(
  tx: Queryable,
  userId: string,
  placeId: string,
  externalRef: string,
): Promise<Venue> {
  const [venue] = await getVenuesByExternalRefs(tx, [externalRef]);
  if (!venue) throw createNotFoundError('venue', externalRef);
  const duplicateCount = await tx.$count(
    places,
    and(eq(places.userId, userId), eq(places.externalRef, externalRef), ne(places.id, placeId)),
  );
  if (duplicateCount > 0) {
    throw new ApiError('conflict', `Another place has externalRef=${externalRef}`, {
      reason: 'venue_already_saved',
    });
  }
  return venue;
}

/**
 * Replaces the place's details with another Venue's. Its note, visit state, sources and lists stay.
 * The caller holds the lock on the user's row.
 */
export async function replacePlaceVenue(
  tx: Queryable,
  userId: string,
  placeId: string,
  reference: VenueReference,
): Promise<Place> {
  const venue =
    'externalRef' in reference
      ? await getUnsavedVenue(tx, userId, placeId, reference.externalRef)
      : { ...UNINDEXED_DETAILS, ...reference, city: await findCityAt(tx, reference) };
  await tx.update(places).set(addNameKey(venue)).where(matchOwnPlace(userId, placeId));
  return getPlace(tx, userId, placeId);
}

export async function deletePlace(db: Queryable, userId: string, placeId: string): Promise<void> {
  const { rowCount } = await db.delete(places).where(matchOwnPlace(userId, placeId));
  if (rowCount === 0) throw createNotFoundError('place', placeId);
}
