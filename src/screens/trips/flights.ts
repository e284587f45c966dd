import { t } from 'i18next';
import type { FlightFields, FlightSchedule } from '../../api/schema';
import type { FlightEndpoints } from '../../api/trips/flightSchedule';
import { countDaysBetween } from '../../dates/calendarDates';
import { parseTime } from '../../dates/parseTime';
import { joinDetails } from '../../places/describePlace';

const AIRPORT_CODE_PATTERN = /^[A-Z]{3}$/;
/** A flight across the date line can land on the date before its departure, but no earlier. */
const MIN_ARRIVAL_OFFSET_DAYS = -1;

export interface EndpointValues {
  airportCode: string;
  date: string | null;
  time: string;
}

export interface FlightFormValues {
  carrier: string;
  flightNo: string;
  depart: EndpointValues;
  arrive: EndpointValues;
  note: string;
}

export function parseAirportCode(text: string): string | null {
  const code = text.trim().toUpperCase();
  return AIRPORT_CODE_PATTERN.test(code) ? code : null;
}

export function parseEndpoints({ depart, arrive }: FlightFormValues): FlightEndpoints {
  const parseEndpoint = ({ airportCode, date, time }: EndpointValues) => ({
    airportCode: parseAirportCode(airportCode),
    date,
    time: parseTime(time),
  });
  return { depart: parseEndpoint(depart), arrive: parseEndpoint(arrive) };
}

/** The schedule of a flight that is saved offline. The server adds the rest when it receives it. */
export function createUnresolvedSchedule({ depart, arrive }: FlightEndpoints): FlightSchedule {
  return {
    depart: { ...depart, timeZone: null },
    arrive: { ...arrive, timeZone: null },
    durationMinutes: null,
  };
}

export function isArrivalTooEarly({ depart, arrive, durationMinutes }: FlightSchedule): boolean {
  if (durationMinutes !== null) return durationMinutes <= 0;
  if (!depart.date || !arrive.date) return false;
  return countDaysBetween(depart.date, arrive.date) < MIN_ARRIVAL_OFFSET_DAYS;
}

export function formatFlightName({ carrier, flightNo }: FlightFields): string {
  return joinDetails(carrier, flightNo) || t('trips.flight.title');
}

export function formatFlightDuration(minutes: number): string {
  return t('trips.flight.duration', { hours: Math.floor(minutes / 60), minutes: minutes % 60 });
}

/** "New York" for `America/New_York`. */
export function getTimeZoneCity(timeZone: string): string {
  return timeZone.slice(timeZone.lastIndexOf('/') + 1).replaceAll('_', ' ');
}
