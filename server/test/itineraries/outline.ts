import { readFileSync } from 'node:fs';
import { parseItinerary } from '../../src/itineraries/parseItinerary.js';

/** A Saturday. Dates without a year, and dates in the past, are relative to it. */
export const TODAY = new Date('2027-01-09T12:00:00Z');

export function readAnswer(name) {
  return readFileSync(new URL(`answers/${name}.txt`, import.meta.url), 'utf8');
}

/** Parses `text` into one array per day of "HH:mm name" strings. */
export function parseOutline(text) {
  return parseItinerary(text).days.map(day =>
    day.stops.map(({ time, name }) => (time ? `${time} ${name}` : name)),
  );
}

export function getRefusalReason(text) {
  try {
    parseItinerary(text);
    return undefined;
  } catch (error) {
    if (error.code !== 'unreadable_itinerary') throw error;
    return error.details.reason;
  }
}
