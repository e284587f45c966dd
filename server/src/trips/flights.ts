import { tz } from '@date-fns/tz';
import { differenceInMinutes, parseISO } from 'date-fns';
import { eq } from 'drizzle-orm';
import type { Queryable } from '../db/client.js';
import { tripFlights, type TripFlightRow } from '../db/schema/trips.js';
import { ApiError } from '../http/errors.js';
import { findAirport } from './airports.js';
import { requireWithinLimit } from './limits.js';
import type { FlightEndpoints, FlightFields, FlightSchedule, TripFlight } from './schemas.js';

type FlightEndpoint = FlightFields['depart'];

function findTimeZone({ airportCode }: FlightEndpoint): string | null {
  return findAirport(airportCode ?? '')?.timeZone ?? null;
}

function findInstant(endpoint: FlightEndpoint): Date | null {
  const timeZone = findTimeZone(endpoint);
  if (!endpoint.date || !endpoint.time || !timeZone) return null;
  return parseISO(`${endpoint.date}T${endpoint.time}`, { in: tz(timeZone) });
}

/** Null unless both ends have a date, a time and a known airport. */
export function getFlightDurationMinutes(flight: FlightEndpoints): number | null {
  const departure = findInstant(flight.depart);
  const arrival = findInstant(flight.arrive);
  return departure && arrival && differenceInMinutes(arrival, departure);
}

export function getFlightSchedule({ depart, arrive }: FlightEndpoints): FlightSchedule {
  return {
    depart: { ...depart, timeZone: findTimeZone(depart) },
    arrive: { ...arrive, timeZone: findTimeZone(arrive) },
    durationMinutes: getFlightDurationMinutes({ depart, arrive }),
  };
}

export function convertFlightRow(row: TripFlightRow): TripFlight {
  const depart = { airportCode: row.departAirportCode, date: row.departDate, time: row.departTime };
  const arrive = { airportCode: row.arriveAirportCode, date: row.arriveDate, time: row.arriveTime };
  return {
    id: row.id,
    carrier: row.carrier,
    flightNo: row.flightNo,
    ...getFlightSchedule({ depart, arrive }),
    note: row.note,
  };
}

function getDepartureSortKey({ depart }: TripFlight): number {
  if (!depart.date) return Number.MAX_SAFE_INTEGER;
  const localTime = `${depart.date}T${depart.time ?? '00:00'}`;
  return parseISO(localTime, { in: tz(depart.timeZone ?? 'UTC') }).getTime();
}

/** Compares instants: after the date line, a connection can leave at an earlier local time. */
export function compareDepartures(first: TripFlight, second: TripFlight): number {
  return getDepartureSortKey(first) - getDepartureSortKey(second);
}

/** Inserts the flight, or replaces the one that has this `id`. */
export async function saveFlight(
  tx: Queryable,
  tripId: string,
  { id, depart, arrive, ...fields }: FlightFields & { id: string },
): Promise<void> {
  const durationMinutes = getFlightDurationMinutes({ depart, arrive });
  if (durationMinutes !== null && durationMinutes <= 0) {
    throw new ApiError(
      'validation_failed',
      `The flight from ${depart.airportCode} to ${arrive.airportCode} does not arrive after it departs: durationMinutes=${durationMinutes}`,
      { reason: 'arrival_before_departure' },
    );
  }
  const values = {
    ...fields,
    departAirportCode: depart.airportCode,
    departDate: depart.date,
    departTime: depart.time,
    arriveAirportCode: arrive.airportCode,
    arriveDate: arrive.date,
    arriveTime: arrive.time,
  };
  await tx
    .insert(tripFlights)
    .values({ ...values, tripId, id })
    .onConflictDoUpdate({ target: [tripFlights.tripId, tripFlights.id], set: values });
  requireWithinLimit(
    'flightsPerTrip',
    await tx.$count(tripFlights, eq(tripFlights.tripId, tripId)),
  );
}
