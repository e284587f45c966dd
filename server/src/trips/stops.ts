import { and, count, eq, inArray, max, sql, type SQL } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { places } from '../db/schema/places.js';
import { tripStops, type TripRow } from '../db/schema/trips.js';
import { createNotFoundError } from '../http/errors.js';
import { requireDateInRange } from './calendarDates.js';
import { requireWithinLimit } from './limits.js';
import type { DayOrder, StopChanges, TripDay } from './schemas.js';

export function buildStopCondition(tripId: string, stopId: string): SQL | undefined {
  return and(eq(tripStops.tripId, tripId), eq(tripStops.id, stopId));
}

async function requireOwnPlaces(
  tx: Queryable,
  userId: string,
  stops: { placeId: string | null }[],
): Promise<void> {
  const placeIds = stops.flatMap(stop => stop.placeId ?? []);
  const ownPlaces = await tx
    .select({ id: places.id })
    .from(places)
    .where(and(eq(places.userId, userId), inArray(places.id, placeIds)))
    .for('key share');
  const missingId = placeIds.find(id => !ownPlaces.some(place => place.id === id));
  if (missingId) throw createNotFoundError('place', missingId);
}

/** Runs after a write, in its transaction, so that a failure rolls the write back. */
async function requireStopsFitTrip(tx: Queryable, trip: TripRow): Promise<void> {
  const days = await tx
    .select({ date: tripStops.date, stopCount: count() })
    .from(tripStops)
    .where(eq(tripStops.tripId, trip.id))
    .groupBy(tripStops.date);
  for (const day of days) {
    requireDateInRange(day.date, trip);
    requireWithinLimit('stopsPerDay', day.stopCount);
  }
  const totalStopCount = sumBy(days, day => day.stopCount);
  requireWithinLimit('stopsPerTrip', totalStopCount);
}

/** Appends each day's stops to that day, skipping the ids that the trip already has. */
export async function appendStops(tx: Queryable, trip: TripRow, days: TripDay[]): Promise<void> {
  const stops = days.flatMap(day => day.stops.map(stop => ({ ...stop, date: day.date })));
  if (stops.length === 0) return;
  requireWithinLimit('stopsPerTrip', stops.length);
  await requireOwnPlaces(tx, trip.userId, stops);
  const [lastStop] = await tx
    .select({ position: max(tripStops.position) })
    .from(tripStops)
    .where(eq(tripStops.tripId, trip.id));
  const firstPosition = (lastStop?.position ?? 0) + 1;
  await tx
    .insert(tripStops)
    .values(
      stops.map((stop, index) => ({ ...stop, tripId: trip.id, position: firstPosition + index })),
    )
    .onConflictDoNothing();
  await requireStopsFitTrip(tx, trip);
}

export async function updateStop(
  tx: Queryable,
  trip: TripRow,
  stopId: string,
  { location, ...fields }: StopChanges,
): Promise<void> {
  if (location) await requireOwnPlaces(tx, trip.userId, [location]);
  const { rowCount } = await tx
    .update(tripStops)
    // `id` keeps the SET clause valid when there are no changes.
    .set({ id: stopId, ...fields, ...location })
    .where(buildStopCondition(trip.id, stopId));
  if (!rowCount) throw createNotFoundError('stop', stopId);
}

/**
 * Moves the listed stops to the start of their `date`, in the listed order. An order that was
 * queued offline can be stale, so unknown ids are ignored and unlisted stops follow the listed ones.
 */
export async function orderStops(
  tx: Queryable,
  trip: TripRow,
  dayOrders: DayOrder[],
): Promise<void> {
  const rows = await tx.select().from(tripStops).where(eq(tripStops.tripId, trip.id));
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const datesByStopId = new Map(
    dayOrders.flatMap(({ date, stopIds }) => stopIds.map(stopId => [stopId, date])),
  );
  const firstPosition = Math.min(...rows.map(row => row.position)) - rows.length;
  const movedRows = [...datesByStopId]
    .flatMap(([stopId, date]) => {
      const row = rowsById.get(stopId);
      return row ? [{ ...row, date }] : [];
    })
    .map((row, index) => ({ ...row, position: firstPosition + index }));
  if (movedRows.length > 0) {
    await tx
      .insert(tripStops)
      .values(movedRows)
      .onConflictDoUpdate({
        target: [tripStops.tripId, tripStops.id],
        set: { date: sql`excluded.date`, position: sql`excluded.position` },
      });
  }
  await requireStopsFitTrip(tx, trip);
}
