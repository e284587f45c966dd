import lookUpTimeZone from '@photostructure/tz-lookup';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { tripHotels, type TripHotelRow } from '../db/schema/trips.js';
import { ApiError } from '../http/errors.js';
import { requireWithinLimit } from './limits.js';
import type { HotelFields, Trip, TripHotel } from './schemas.js';

type Itinerary = Pick<Trip, 'days' | 'flights'>;

/** From the hotel's coordinates, else the last flight that lands by check-in, else the next stop. */
function findTimeZone(hotel: TripHotelRow, { days, flights }: Itinerary): string | null {
  const findTimeZoneAt = ({ lat, lon }: Pick<TripHotel, 'lat' | 'lon'>) =>
    lat === null || lon === null ? null : lookUpTimeZone(lat, lon);
  const checkInDate = hotel.checkInDate ?? '';
  const inboundFlight = flights.findLast(({ arrive }) => arrive.date && arrive.date <= checkInDate);
  const nextStop = days
    .filter(day => day.date >= checkInDate)
    .flatMap(day => day.stops)
    .find(stop => stop.lat !== null);
  return (
    findTimeZoneAt(hotel) ??
    inboundFlight?.arrive.timeZone ??
    (nextStop ? findTimeZoneAt(nextStop) : null)
  );
}

export function convertHotelRow(row: TripHotelRow, itinerary: Itinerary): TripHotel {
  return {
    id: row.id,
    hotelName: row.hotelName,
    address: row.address,
    lat: row.lat,
    lon: row.lon,
    checkIn: { date: row.checkInDate, time: row.checkInTime },
    checkOut: { date: row.checkOutDate, time: row.checkOutTime },
    timeZone: findTimeZone(row, itinerary),
    note: row.note,
  };
}

/** Inserts the hotel, or replaces the one that has this `id`. */
export async function saveHotel(
  tx: Queryable,
  tripId: string,
  { id, checkIn, checkOut, ...fields }: HotelFields & { id: string },
): Promise<void> {
  if (checkIn.date && checkOut.date && checkOut.date < checkIn.date) {
    throw new ApiError(
      'validation_failed',
      `checkOut.date=${checkOut.date} is before checkIn.date=${checkIn.date}`,
      { reason: 'check_out_before_check_in' },
    );
  }
  const values = {
    ...fields,
    checkInDate: checkIn.date,
    checkInTime: checkIn.time,
    checkOutDate: checkOut.date,
    checkOutTime: checkOut.time,
  };
  await tx
    .insert(tripHotels)
    .values({ ...values, tripId, id })
    .onConflictDoUpdate({ target: [tripHotels.tripId, tripHotels.id], set: values });
  requireWithinLimit('hotelsPerTrip', await tx.$count(tripHotels, eq(tripHotels.tripId, tripId)));
}
