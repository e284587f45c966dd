import { requireActivePlan } from '../billing/plans.js';
import type { Queryable } from '../db/client.js';
import { tripStops, type TripRow } from '../db/schema/trips.js';
import { ApiError, createNotFoundError } from '../http/errors.js';
import { savePlaces } from '../places/savePlaces.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { buildStopCondition } from './stops.js';

/** Links the stop to a Place: a new one with `newPlaceId`, or the one that it merges into. */
export async function saveStopAsPlace(
  tx: Queryable,
  trip: TripRow,
  stopId: string,
  newPlaceId: string,
): Promise<void> {
  const [stop] = await tx.select().from(tripStops).where(buildStopCondition(trip.id, stopId));
  if (!stop) throw createNotFoundError('stop', stopId);
  if (stop.placeId) return;
  const { name, address, lat, lon, externalRef } = stop;
  if (lat === null || lon === null) {
    throw new ApiError('conflict', `The stop with id=${stopId} has no coordinates`, {
      reason: 'stop_not_located',
    });
  }
  await requireActivePlan(tx, trip.userId);

  // A re-import of the index can have removed the venue since the stop was added.
  const [venue] = await getVenuesByExternalRefs(tx, externalRef ? [externalRef] : []);
  const fields = venue ? { externalRef: venue.externalRef } : { name, address, lat, lon };
  const [place] = await savePlaces(tx, trip.userId, [{ id: newPlaceId, ...fields }]);
  await tx.update(tripStops).set({ placeId: place?.id }).where(buildStopCondition(trip.id, stopId));
}
