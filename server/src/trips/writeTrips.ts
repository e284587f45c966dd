import { randomUUID } from 'node:crypto';
import { and, eq } from 'drizzle-orm';
import { lockUser, runWithUserLock } from '../account/users.js';
import { requireActivePlan } from '../billing/plans.js';
import type { Queryable } from '../db/client.js';
import {
  tripDocuments,
  tripFlights,
  tripHotels,
  trips,
  tripStops,
  type TripRow,
} from '../db/schema/trips.js';
import { deleteFiles } from '../files/fileDeletion.js';
import { createNotFoundError } from '../http/errors.js';
import { requireValidRange } from './calendarDates.js';
import { saveFlight } from './flights.js';
import { saveHotel } from './hotels.js';
import { requireWithinLimit, TRIP_LIMITS } from './limits.js';
import { getTrip } from './readTrips.js';
import type { NewTrip, StopFields, Trip, TripChanges, TripPlan } from './schemas.js';
import { appendStops, orderStops } from './stops.js';

async function findTripRow(
  tx: Queryable,
  userId: string,
  tripId: string,
): Promise<TripRow | undefined> {
  const [trip] = await tx
    .select()
    .from(trips)
    .where(and(eq(trips.id, tripId), eq(trips.userId, userId)));
  return trip;
}

/** Runs `write` on the user's trip, under the lock on the user's row. */
export function runWithTripLock<Result>(
  db: Queryable,
  userId: string,
  tripId: string,
  write: (tx: Queryable, trip: TripRow) => Promise<Result>,
): Promise<Result> {
  return runWithUserLock(db, userId, async tx => {
    const trip = await findTripRow(tx, userId, tripId);
    if (!trip) throw createNotFoundError('trip', tripId);
    return write(tx, trip);
  });
}

/** Runs `edit` as `runWithTripLock` does, and returns the edited trip. */
export function editTrip(
  db: Queryable,
  userId: string,
  tripId: string,
  edit: (tx: Queryable, trip: TripRow) => Promise<unknown>,
): Promise<Trip> {
  return runWithTripLock(db, userId, tripId, async (tx, trip) => {
    await edit(tx, trip);
    return getTrip(tx, userId, tripId);
  });
}

/** The caller holds the user's row lock, which makes the `tripsPerUser` count exact. */
async function insertTrip(tx: Queryable, values: typeof trips.$inferInsert): Promise<TripRow> {
  await requireActivePlan(tx, values.userId);
  requireValidRange(values);
  const [trip] = await tx.insert(trips).values(values).onConflictDoNothing().returning();
  if (!trip) throw createNotFoundError('trip', values.id);
  requireWithinLimit('tripsPerUser', await tx.$count(trips, eq(trips.userId, values.userId)));
  return trip;
}

export function createTrip(db: Queryable, userId: string, newTrip: NewTrip): Promise<Trip> {
  return runWithUserLock(db, userId, async tx => {
    const existingTrip = await findTripRow(tx, userId, newTrip.id);
    if (!existingTrip) await insertTrip(tx, { ...newTrip, userId, importedFrom: 'manual' });
    return getTrip(tx, userId, newTrip.id);
  });
}

/** Fails unless `dayOrders` moves every stop that the new dates would leave outside the trip. */
export async function updateTrip(
  tx: Queryable,
  trip: TripRow,
  { dayOrders = [], ...fields }: TripChanges,
): Promise<TripRow> {
  const updatedTrip = { ...trip, ...fields };
  const { title, destination, startDate, endDate } = updatedTrip;
  requireValidRange(updatedTrip);
  await tx
    .update(trips)
    .set({ title, destination, startDate, endDate })
    .where(eq(trips.id, trip.id));
  await orderStops(tx, updatedTrip, dayOrders);
  return updatedTrip;
}

/** A located stop has its venue's address, which can be longer than `tripSchema` allows. */
function truncateAddress(stop: StopFields): StopFields {
  return { ...stop, address: stop.address?.slice(0, TRIP_LIMITS.addressLength) ?? null };
}

/**
 * Creates the trip `plan.id`, or replaces its title, destination, dates, stops, flights and hotels.
 * An existing trip keeps its documents and its `importedFrom`.
 */
export async function saveTripPlan(tx: Queryable, userId: string, plan: TripPlan): Promise<Trip> {
  const { id, importedFrom, days, flights, hotels, ...fields } = plan;
  const addId = <Item>(item: Item) => ({ ...item, id: randomUUID() });

  await lockUser(tx, userId);
  let trip = await findTripRow(tx, userId, id);
  if (trip) {
    for (const table of [tripStops, tripFlights, tripHotels]) {
      await tx.delete(table).where(eq(table.tripId, id));
    }
    trip = await updateTrip(tx, trip, fields);
  } else {
    trip = await insertTrip(tx, { ...fields, id, userId, importedFrom });
  }

  await appendStops(
    tx,
    trip,
    days.map(day => ({ ...day, stops: day.stops.map(truncateAddress).map(addId) })),
  );
  for (const flight of flights) await saveFlight(tx, id, addId(flight));
  for (const hotel of hotels) await saveHotel(tx, id, addId(hotel));
  return getTrip(tx, userId, id);
}

export function deleteTrip(db: Queryable, userId: string, tripId: string): Promise<void> {
  return runWithTripLock(db, userId, tripId, async tx => {
    const documents = await tx.select().from(tripDocuments).where(eq(tripDocuments.tripId, tripId));
    await tx.delete(trips).where(eq(trips.id, tripId));
    await deleteFiles(
      tx,
      userId,
      documents.map(document => document.fileKey),
    );
  });
}
