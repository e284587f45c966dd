import { stripVTControlCharacters } from 'node:util';
import { countBy, sortBy } from 'es-toolkit';
import { sanitizeText } from '../http/schemas.js';
import { TRIP_LIMITS } from '../trips/limits.js';
import { createUnreadableError, requireAtMost } from './errors.js';
import { parseJsonItinerary } from './json/parseJsonItinerary.js';
import type { ParsedItinerary } from './parsedItinerary.js';
import { parseTextItinerary } from './text/parseTextItinerary.js';

export const MAX_TEXT_LENGTH = 50_000;
const ZERO_WIDTH_CHARACTERS = /[\u200B\u200E\u200F\u2060\uFEFF]/g;
const SPACE_CHARACTERS = /\p{Zs}/gu;
const ONLY_A_LINK = /^\s*https?:\/\/\S+\s*$/i;

function cleanPastedText(text: string): string {
  return stripVTControlCharacters(sanitizeText(text))
    .normalize('NFC')
    .replace(ZERO_WIDTH_CHARACTERS, '')
    .replace(SPACE_CHARACTERS, ' ');
}

/** Refuses in the preview what saving would refuse. */
function requireWithinTripLimits({ days, flights = [], hotels = [] }: ParsedItinerary): void {
  const stopDayOffsets = days.flatMap(day => day.stops.map(() => day.dayOffset));
  const counts = [
    ['daysPerTrip', Math.max(days.length, ...days.map(day => day.dayOffset + 1))],
    ['stopsPerTrip', stopDayOffsets.length],
    ['stopsPerDay', Math.max(...Object.values(countBy(stopDayOffsets, dayOffset => dayOffset)))],
    ['flightsPerTrip', flights.length],
    ['hotelsPerTrip', hotels.length],
  ] as const;
  for (const [name, count] of counts) requireAtMost(name, count, TRIP_LIMITS[name]);
}

/** Reads an assistant's answer, or throws `unreadable_itinerary` with the cause as its reason. */
export function parseItinerary(pastedText: string): ParsedItinerary {
  requireAtMost('textLength', pastedText.length, MAX_TEXT_LENGTH);
  const text = cleanPastedText(pastedText);
  if (ONLY_A_LINK.test(text)) throw createUnreadableError('link_only', 'The text is only a URL');

  const parsed = parseJsonItinerary(text) ?? parseTextItinerary(text);
  if (parsed.days.every(day => day.stops.length === 0)) {
    throw createUnreadableError('no_stops', `Found ${parsed.days.length} days and no stop`);
  }
  requireWithinTripLimits(parsed);
  return { ...parsed, days: sortBy(parsed.days, ['dayOffset']) };
}
