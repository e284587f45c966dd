import { stripVTControlCharacters } from 'node:util';
import { sanitizeText } from '../http/schemas.js';
import { TRIP_LIMITS } from '../trips/limits.js';
import { createUnreadableError, requireAtMost } from './errors.js';
import { parseJsonItinerary } from './json/parseJsonItinerary.js';
import type { ParsedDay, ParsedItinerary } from './parsedItinerary.js';
import { resolveSchedule, type Schedule } from './schedule.js';
import { parseTextItinerary } from './text/parseTextItinerary.js';
import { findDate } from './writtenDates.js';

interface ScheduledItinerary extends ParsedItinerary, Omit<Schedule, 'dayOffsets'> {
  days: (ParsedDay & { dayOffset: number })[];
}

const MAX_TEXT_LENGTH = 50_000;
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
function requireWithinTripLimits({ days, flights = [], hotels = [] }: ScheduledItinerary): void {
  const countStops = (selectedDays: ParsedDay[]): number =>
    selectedDays.flatMap(day => day.stops).length;
  const counts = [
    ['daysPerTrip', Math.max(days.length, ...days.map(day => day.dayOffset + 1))],
    ['stopsPerTrip', countStops(days)],
    [
      'stopsPerDay',
      Math.max(
        ...days.map(({ dayOffset }) => countStops(days.filter(day => day.dayOffset === dayOffset))),
      ),
    ],
    ['flightsPerTrip', flights.length],
    ['hotelsPerTrip', hotels.length],
  ] as const;
  for (const [name, count] of counts) requireAtMost(name, count, TRIP_LIMITS[name]);
}

/** Reads an assistant's answer, or throws `unreadable_itinerary` with the cause as its reason. */
export function parseItinerary(pastedText: string): ScheduledItinerary {
  requireAtMost('textLength', pastedText.length, MAX_TEXT_LENGTH);
  const text = cleanPastedText(pastedText);
  if (ONLY_A_LINK.test(text)) throw createUnreadableError('link_only', 'The text is only a URL');

  const parsed = parseJsonItinerary(text) ?? parseTextItinerary(text);
  if (parsed.days.every(day => day.stops.length === 0)) {
    throw createUnreadableError('no_stops', `Found ${parsed.days.length} days and no stop`);
  }

  const introductionDate = parsed.introduction.map(findDate).find(Boolean)?.date;
  const { dayOffsets, ...dates } = resolveSchedule(parsed.days, introductionDate);
  const days = parsed.days
    .map((day, index) => ({ ...day, dayOffset: dayOffsets[index] ?? index }))
    .toSorted((first, second) => first.dayOffset - second.dayOffset);
  const itinerary = { ...parsed, ...dates, days };
  requireWithinTripLimits(itinerary);
  return itinerary;
}
