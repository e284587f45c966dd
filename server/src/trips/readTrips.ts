import { and, eq, inArray } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { files } from '../db/schema/files.js';
import {
  tripDocuments,
  tripFlights,
  tripHotels,
  trips,
  tripStops,
  type TripRow,
} from '../db/schema/trips.js';
import { createNotFoundError } from '../http/errors.js';
import { listDates } from './calendarDates.js';
import { compareDepartures, convertFlightRow } from './flights.js';
import { convertHotelRow } from './hotels.js';
import type { Trip } from './schemas.js';

/** Runs four queries, whatever the number of trips. */
async function loadTrips(db: Queryable, tripRows: TripRow[]): Promise<Trip[]> {
  const tripIds = tripRows.map(trip => trip.id);
  const stopRows = await db
    .select()
    .from(tripStops)
    .where(inArray(tripStops.tripId, tripIds))
    .orderBy(tripStops.position);
  const flightRows = await db
    .select()
    .from(tripFlights)
    .where(inArray(tripFlights.tripId, tripIds))
    .orderBy(tripFlights.id);
  const hotelRows = await db
    .select()
    .from(tripHotels)
    .where(inArray(tripHotels.tripId, tripIds))
    .orderBy(tripHotels.checkInDate, tripHotels.hotelName);
  const documentRows = await db
    .select({
      tripId: tripDocuments.tripId,
      id: tripDocuments.id,
      fileKey: tripDocuments.fileKey,
      name: tripDocuments.name,
      mime: files.mime,
      sizeBytes: files.sizeBytes,
    })
    .from(tripDocuments)
    .innerJoin(files, eq(files.key, tripDocuments.fileKey))
    .where(inArray(tripDocuments.tripId, tripIds))
    .orderBy(tripDocuments.createdAt);

  return tripRows.map(({ userId, createdAt, ...trip }) => {
    const belongsToTrip = (row: { tripId: string }) => row.tripId === trip.id;
    const stops = stopRows.filter(belongsToTrip);
    const days = listDates(trip).map(dayDate => ({
      date: dayDate,
      stops: stops
        .filter(stop => stop.date === dayDate)
        .map(({ tripId, date, position, ...stop }) => stop),
    }));
    const flights = flightRows.filter(belongsToTrip).map(convertFlightRow).sort(compareDepartures);
    return {
      ...trip,
      days,
      flights,
      hotels: hotelRows.filter(belongsToTrip).map(row => convertHotelRow(row, { days, flights })),
      documents: documentRows.filter(belongsToTrip).map(({ tripId, ...document }) => document),
    };
  });
}

export async function listTrips(db: Queryable, userId: string): Promise<Trip[]> {
  const tripRows = await db
    .select()
    .from(trips)
    .where(eq(trips.userId, userId))
    .orderBy(trips.startDate, trips.createdAt);
  return loadTrips(db, tripRows);
}

export async function getTrip(db: Queryable, userId: string, tripId: string): Promise<Trip> {
  const tripRows = await db
    .select()
    .from(trips)
    .where(and(eq(trips.id, tripId), eq(trips.userId, userId)));
  const [trip] = await loadTrips(db, tripRows);
  if (!trip) throw createNotFoundError('trip', tripId);
  return trip;
}
