import { isDeepStrictEqual } from 'node:util';
import { tz } from '@date-fns/tz';
import { addDays, differenceInCalendarDays, formatISO, getDay } from 'date-fns';
import { compact, minBy, uniq } from 'es-toolkit';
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

interface Schedule {
  dateStatus: (typeof DATE_STATUSES)[number];
  /** Null when the user has to choose it. */
  startDate: string | null;
  suggestedStartDates: string[];
  dayOffsets: number[];
}

export interface ScheduledDays<Day> extends Omit<Schedule, 'dayOffsets'> {
  days: (Day & { dayOffset: number })[];
}

const DAYS_PER_WEEK = 7;
const MAX_BOOKING_DAYS_BEFORE_TRIP = 14;
const IN_UTC = { in: tz('UTC') };

export function shiftDate(date: string | Date, dayCount: number): string {
  return formatISO(addDays(date, dayCount, IN_UTC), { representation: 'date' });
}

function countDaysUntilWeekday(fromWeekday: number, toWeekday: number): number {
  return (toWeekday - fromWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
}

/** Whether two headings agree on every part that both state, and state at least one. */
export function isSameDay(first: DayMarker, second: DayMarker): boolean {
  const sharedKeys = (['dayNumber', 'date', 'weekday'] as const).filter(
    key => first[key] !== undefined && second[key] !== undefined,
  );
  return (
    sharedKeys.length > 0 && sharedKeys.every(key => isDeepStrictEqual(first[key], second[key]))
  );
}

function countDaysBetween(previous: DayMarker, current: DayMarker): number {
  if (isSameDay(previous, current)) return 0;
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
  // A date without a year is in the past only while the trip may still be under way.
  const anchorDate =
    anchorParts && completeDate(anchorParts, shiftDate(new Date(), -markers.length));
  if (!anchorDate) return undefined;

  const earliestDate = shiftDate(anchorDate, -TRIP_LIMITS.daysPerTrip);
  const dates: string[] = [];
  const anchorOffset = getSequentialOffsets(markers)[anchorIndex] ?? 0;
  let date: string | undefined = shiftDate(anchorDate, -anchorOffset);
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

function createUnresolvedSchedule(
  dateStatus: Schedule['dateStatus'],
  dayOffsets: number[],
  startDates: string[],
): Schedule {
  const suggestedStartDates = uniq(startDates).toSorted();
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
    return createUnresolvedSchedule('conflicting', sequentialOffsets, startDates);
  }
  if (new Set(startDates).size > 1)
    return createUnresolvedSchedule('ambiguous', reading.dayOffsets, startDates);

  const alignedStartDate = alignWithWeekdays(markers, reading);
  if (alignedStartDate !== reading.startDate) {
    return createUnresolvedSchedule('conflicting', reading.dayOffsets, [
      reading.startDate,
      alignedStartDate,
    ]);
  }
  const endDate = shiftDate(reading.startDate, Math.max(...reading.dayOffsets));
  if (endDate < shiftDate(new Date(), -1))
    return { ...reading, dateStatus: 'past', suggestedStartDates: [] };

  const hasYear = markers.find(marker => marker.date)?.date?.dayFirst.year !== undefined;
  return { ...reading, dateStatus: hasYear ? 'stated' : 'assumed', suggestedStartDates: [] };
}

function resolveSchedule(markers: DayMarker[], titleDate?: WrittenDate): Schedule {
  const anchorIndex = markers.findIndex(marker => marker.date);
  const anchor = markers[anchorIndex];
  if (anchor?.date) {
    const year = anchor.date.dayFirst.year ?? titleDate?.dayFirst.year;
    const date = {
      monthFirst: { ...anchor.date.monthFirst, year },
      dayFirst: { ...anchor.date.dayFirst, year },
    };
    return resolveDatedSchedule(markers.with(anchorIndex, { ...anchor, date }));
  }
  if (titleDate) {
    const [firstMarker, ...otherMarkers] = markers;
    const schedule = resolveDatedSchedule([{ ...firstMarker, date: titleDate }, ...otherMarkers]);
    return schedule.dateStatus === 'stated' ? { ...schedule, dateStatus: 'assumed' } : schedule;
  }
  const upcomingDates = suggestUpcomingDates(markers[0]?.weekday);
  return createUnresolvedSchedule('missing', getSequentialOffsets(markers), upcomingDates);
}

/** Resolves the start date and each day's offset. `titleDate` supplies what `days` omit. */
export function scheduleDays<Day extends DayMarker>(
  days: Day[],
  titleDate?: WrittenDate,
): ScheduledDays<Day> {
  const { dayOffsets, ...dates } = resolveSchedule(days, titleDate);
  const scheduledDays = days.map((day, index) => ({ ...day, dayOffset: dayOffsets[index] ?? 0 }));
  return { ...dates, days: scheduledDays };
}

/** Takes a missing year, and the order of day and month, from the trip's `startDate`. */
export function resolveBookingDate(
  date: WrittenDate,
  startDate: string | null,
): string | undefined {
  const earliestDate = shiftDate(startDate ?? new Date(), -MAX_BOOKING_DAYS_BEFORE_TRIP);
  const readings = [date.monthFirst, date.dayFirst].map(parts => completeDate(parts, earliestDate));
  const dates = uniq(compact(readings));
  if (!startDate) return dates.length === 1 ? dates[0] : undefined;
  return minBy(dates, reading => Math.abs(differenceInCalendarDays(reading, startDate)));
}
