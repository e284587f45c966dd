import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, formatISO, getDay } from 'date-fns';
import { TRIP_LIMITS } from '../trips/limits.js';
import { completeDate, type WrittenDate } from './writtenDates.js';

export const DATE_STATUSES = [
  'stated',
  'assumed',
  'past',
  'missing',
  'ambiguous',
  'conflicting',
] as const;

/** What an itinerary says about when a day is. */
export interface DayMarker {
  dayNumber?: number;
  date?: WrittenDate;
  /** 0 for Sunday. */
  weekday?: number;
}

interface Reading {
  startDate: string;
  /** For each marker, the number of days since the start. */
  dayOffsets: number[];
}

export interface Schedule {
  dateStatus: (typeof DATE_STATUSES)[number];
  /** Null when the user has to choose it. */
  startDate: string | null;
  suggestedStartDates: string[];
  dayOffsets: number[];
}

const DAYS_PER_WEEK = 7;
/** A date without a year may be this far in the past, since the trip may have begun. */
const MAX_ELAPSED_DAYS = 14;
const IN_UTC = { in: tz('UTC') };

export function shiftDate(date: string | Date, dayCount: number): string {
  return formatISO(addDays(date, dayCount, IN_UTC), { representation: 'date' });
}

function countDaysUntilWeekday(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

function countDaysBetween(previous: DayMarker, current: DayMarker): number {
  if (previous.dayNumber !== undefined && current.dayNumber !== undefined) {
    return Math.max(current.dayNumber - previous.dayNumber, 1);
  }
  if (previous.weekday === undefined || current.weekday === undefined) return 1;
  return countDaysUntilWeekday(previous.weekday, current.weekday) || DAYS_PER_WEEK;
}

/** The offsets that follow from day numbers, weekdays and order, ignoring dates. */
function getSequentialOffsets(markers: DayMarker[]): number[] {
  let offset = 0;
  return markers.map((marker, index) => {
    const previous = markers[index - 1];
    offset += previous ? countDaysBetween(previous, marker) : 0;
    return offset;
  });
}

/** Returns undefined if a date does not exist in this `order`, or the trip would be too long. */
function readDates(markers: DayMarker[], order: keyof WrittenDate): Reading | undefined {
  const anchorIndex = markers.findIndex(marker => marker.date);
  const anchorParts = markers[anchorIndex]?.date?.[order];
  const anchorDate =
    anchorParts && completeDate(anchorParts, shiftDate(new Date(), -MAX_ELAPSED_DAYS));
  if (!anchorDate) return undefined;

  const earliestDate = shiftDate(anchorDate, -TRIP_LIMITS.daysPerTrip);
  const dates: string[] = [];
  let date: string | undefined = shiftDate(
    anchorDate,
    -(getSequentialOffsets(markers)[anchorIndex] ?? 0),
  );
  for (const [index, marker] of markers.entries()) {
    const previous = markers[index - 1];
    if (marker.date) date = completeDate(marker.date[order], earliestDate);
    else if (previous) date = shiftDate(date, countDaysBetween(previous, marker));
    if (!date) return undefined;
    dates.push(date);
  }

  const [startDate = anchorDate] = dates.toSorted();
  const dayOffsets = dates.map(day => differenceInCalendarDays(day, startDate, IN_UTC));
  return Math.max(...dayOffsets) < TRIP_LIMITS.daysPerTrip ? { startDate, dayOffsets } : undefined;
}

/** Returns the nearest start date on which the first named weekday is right. */
function alignWithWeekdays(markers: DayMarker[], { startDate, dayOffsets }: Reading): string {
  const index = markers.findIndex(marker => marker.weekday !== undefined);
  const weekday = markers[index]?.weekday;
  if (weekday === undefined) return startDate;
  const actualWeekday = getDay(shiftDate(startDate, dayOffsets[index] ?? 0), IN_UTC);
  const dayCount = countDaysUntilWeekday(actualWeekday, weekday);
  return shiftDate(startDate, dayCount > DAYS_PER_WEEK / 2 ? dayCount - DAYS_PER_WEEK : dayCount);
}

function suggestUpcomingDates(weekday: number | undefined): string[] {
  if (weekday === undefined) return [];
  const dayCount = countDaysUntilWeekday(getDay(new Date(), IN_UTC), weekday);
  return [dayCount, dayCount + DAYS_PER_WEEK].map(count => shiftDate(new Date(), count));
}

function createQuestion(
  dateStatus: Schedule['dateStatus'],
  dayOffsets: number[],
  startDates: string[],
): Schedule {
  const suggestedStartDates = [...new Set(startDates)].toSorted();
  return { dateStatus, startDate: null, suggestedStartDates, dayOffsets };
}

function resolveDatedSchedule(markers: DayMarker[]): Schedule {
  const sequentialOffsets = getSequentialOffsets(markers);
  const readings = [readDates(markers, 'monthFirst'), readDates(markers, 'dayFirst')]
    .filter(reading => reading !== undefined)
    .toSorted((first, second) => Math.max(...first.dayOffsets) - Math.max(...second.dayOffsets));
  // 03/04 followed by 04/04 is unambiguous: only one reading makes them consecutive days.
  const sequentialReadings = readings.filter(({ dayOffsets }) =>
    dayOffsets.every((offset, index) => offset === sequentialOffsets[index]),
  );
  const likelyReadings = sequentialReadings.length > 0 ? sequentialReadings : readings;
  const startDates = likelyReadings.map(({ startDate }) => startDate);
  const [reading] = likelyReadings;

  const isNumbered = markers.every(marker => marker.dayNumber !== undefined);
  if (!reading || (isNumbered && sequentialReadings.length === 0)) {
    return createQuestion('conflicting', sequentialOffsets, startDates);
  }
  if (new Set(startDates).size > 1)
    return createQuestion('ambiguous', reading.dayOffsets, startDates);

  const alignedStartDate = alignWithWeekdays(markers, reading);
  if (alignedStartDate !== reading.startDate) {
    return createQuestion('conflicting', reading.dayOffsets, [reading.startDate, alignedStartDate]);
  }
  const endDate = shiftDate(reading.startDate, Math.max(...reading.dayOffsets));
  if (endDate < shiftDate(new Date(), -1))
    return { ...reading, dateStatus: 'past', suggestedStartDates: [] };

  const hasYear = markers.find(marker => marker.date)?.date?.dayFirst.year !== undefined;
  return { ...reading, dateStatus: hasYear ? 'stated' : 'assumed', suggestedStartDates: [] };
}

/** Puts the days on the calendar. `introductionDate` stands in for what their headings omit. */
export function resolveSchedule(markers: DayMarker[], introductionDate?: WrittenDate): Schedule {
  const anchorIndex = markers.findIndex(marker => marker.date);
  const anchor = markers[anchorIndex];
  if (anchor?.date) {
    const year = anchor.date.dayFirst.year ?? introductionDate?.dayFirst.year;
    const date = {
      monthFirst: { ...anchor.date.monthFirst, year },
      dayFirst: { ...anchor.date.dayFirst, year },
    };
    return resolveDatedSchedule(markers.with(anchorIndex, { ...anchor, date }));
  }
  if (introductionDate) {
    const schedule = resolveDatedSchedule(
      markers.with(0, { ...markers[0], date: introductionDate }),
    );
    return schedule.dateStatus === 'stated' ? { ...schedule, dateStatus: 'assumed' } : schedule;
  }
  return createQuestion(
    'missing',
    getSequentialOffsets(markers),
    suggestUpcomingDates(markers[0]?.weekday),
  );
}
