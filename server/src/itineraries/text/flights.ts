import { uniq } from 'es-toolkit';
import { findAirport } from '../../trips/airports.js';
import { getFlightDurationMinutes } from '../../trips/flights.js';
import type { FlightFields } from '../../trips/schemas.js';
import { itineraryFlightSchema } from '../format.js';
import { shiftDate } from '../schedule.js';
import { findTime, formatMinuteOfDay } from '../writtenTimes.js';
import { AIRPORT_CODE, type BookingBlock } from './bookings.js';

const FLIGHT_NUMBER = /\b(?![AP]M)(?:[A-Z]{2}|[A-Z]\d) ?\d{1,4}\b(?![:.]\d)/;
const RANGE_SEPARATOR = /[-–—]| to /;
/** In "Land at BKK from NRT" the first airport is not the origin. */
const ORIGIN_AFTER_DESTINATION = /\b[A-Z]{3}\b.* (?:from|desde) /;

function listTimes(text: string): string[] {
  const match = findTime(text);
  if (!match) return [];
  const remainingText = text.slice(match.index + match.text.length);
  return [formatMinuteOfDay(match.time.minuteOfDay), ...listTimes(remainingText)];
}

function findAirportCodes(text: string): string[] {
  return uniq(text.match(AIRPORT_CODE) ?? []).filter(findAirport);
}

export function isFlightText(text: string): boolean {
  if (!FLIGHT_NUMBER.test(text) || ORIGIN_AFTER_DESTINATION.test(text)) return false;
  return findAirportCodes(text).length === 2;
}

/** Reads "UA 79, NRT 19:53 → EWR 18:59, April 8". The note keeps the whole text. */
export function readFlight({ text, dates }: BookingBlock): FlightFields | undefined {
  if (!isFlightText(text)) return undefined;
  const [origin, destination] = findAirportCodes(text);
  const [departDate, arriveDate] = dates;
  const times = text.split(RANGE_SEPARATOR).flatMap(listTimes);
  // One time could be either end of the flight, and a third could be the check-in.
  const [departTime, arriveTime] = times.length === 2 ? times : [];
  const flight = itineraryFlightSchema.safeParse({
    flightNo: FLIGHT_NUMBER.exec(text)?.[0],
    depart: { airportCode: origin, date: departDate, time: departTime },
    arrive: { airportCode: destination, date: arriveDate, time: arriveTime },
    note: text,
  }).data;
  if (!flight || !departDate || arriveDate) return flight;

  const datedArrival = [-1, 0, 1, 2]
    .map(dayCount => ({ ...flight.arrive, date: shiftDate(departDate, dayCount) }))
    .find(arrive => (getFlightDurationMinutes({ ...flight, arrive }) ?? 0) > 0);
  return { ...flight, arrive: datedArrival ?? flight.arrive };
}
