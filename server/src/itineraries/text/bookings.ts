import { findAirport } from '../../trips/airports.js';
import { getFlightDurationMinutes } from '../../trips/flights.js';
import type { FlightFields } from '../../trips/schemas.js';
import { itineraryFlightSchema, itineraryHotelSchema, type ItineraryHotel } from '../format.js';
import { shiftDate } from '../schedule.js';
import { findDate, getStatedDate } from '../writtenDates.js';
import { findTime, formatMinuteOfDay } from '../writtenTimes.js';
import type { Line } from './lines.js';
import { trimSeparators } from './punctuation.js';
import { getLeadingPhrase } from './stopNames.js';

const FLIGHT_NUMBER = /\b(?![AP]M)(?:[A-Z]{2}|[A-Z]\d) ?\d{1,4}\b(?![:.]\d)/;
const AIRPORT_CODE = /\b[A-Z]{3}\b/g;
/** In "Land at BKK from NRT" the first airport is not the origin. */
const ORIGIN_AFTER_DESTINATION = /\b[A-Z]{3}\b.* (?:from|desde) /;
const HOTEL_LINE = /^(?:hotel|stay|staying at|accommodation|alojamiento) ?: (.+)/i;

function listTimes(text: string): string[] {
  const match = findTime(text);
  if (!match) return [];
  const remainingText = text.slice(match.index + match.text.length);
  return [formatMinuteOfDay(match.time.minuteOfDay), ...listTimes(remainingText)];
}

/** Returns the first two dates in `text`. One that lacks a year or has two readings is unknown. */
function findDatePair(text: string): (string | undefined)[] {
  const first = findDate(text);
  const second = first && findDate(text.slice(first.index + first.text.length));
  return [first, second].map(match => match && getStatedDate(match.date));
}

/** Reads "UA 79, NRT 19:53 → EWR 18:59, April 8, 2027". The note keeps the whole line. */
export function readFlight({ text }: Line): FlightFields | undefined {
  const flightNo = FLIGHT_NUMBER.exec(text)?.[0];
  const airportCodes = text.match(AIRPORT_CODE)?.filter(findAirport) ?? [];
  if (!flightNo || airportCodes.length !== 2 || ORIGIN_AFTER_DESTINATION.test(text))
    return undefined;

  // One time could be either end of the flight, and a third could be the check-in.
  const times = listTimes(text);
  const [departTime, arriveTime] = times.length === 2 ? times : [];
  const [departDate, arriveDate] = findDatePair(text);
  const flight = itineraryFlightSchema.safeParse({
    flightNo,
    depart: { airportCode: airportCodes[0], date: departDate, time: departTime },
    arrive: { airportCode: airportCodes[1], date: arriveDate, time: arriveTime },
    note: text,
  }).data;
  if (!flight || !departDate || arriveDate) return flight;

  const datedArrival = [-1, 0, 1, 2]
    .map(dayCount => ({ ...flight.arrive, date: shiftDate(departDate, dayCount) }))
    .find(arrive => (getFlightDurationMinutes({ ...flight, arrive }) ?? 0) > 0);
  return { ...flight, arrive: datedArrival ?? flight.arrive };
}

/** Reads "Hotel: Hotel Kawabe, April 4 to 8". The note keeps what follows the name. */
export function readHotel({ text }: Line): ItineraryHotel | undefined {
  const description = HOTEL_LINE.exec(text)?.[1];
  if (!description) return undefined;
  const hotelName = getLeadingPhrase(description);
  const note = trimSeparators(description.slice(hotelName.length));
  return itineraryHotelSchema.safeParse({ hotelName, note }).data;
}
