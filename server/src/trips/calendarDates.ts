import { tz } from '@date-fns/tz';
import { differenceInCalendarDays, eachDayOfInterval, formatISO } from 'date-fns';
import { ApiError } from '../http/errors.js';
import { requireWithinLimit } from './limits.js';

/** Both bounds are inclusive `YYYY-MM-DD` strings, which sort in date order. */
interface DateRange {
  startDate: string;
  endDate: string;
}

// A date-only string parses as UTC midnight, so the arithmetic runs in UTC too.
const IN_UTC = { in: tz('UTC') };

export function listDates({ startDate, endDate }: DateRange): string[] {
  return eachDayOfInterval({ start: startDate, end: endDate }, IN_UTC).map(day =>
    formatISO(day, { representation: 'date' }),
  );
}

export function requireValidRange({ startDate, endDate }: DateRange): void {
  if (endDate < startDate) {
    throw new ApiError('validation_failed', `endDate=${endDate} is before startDate=${startDate}`, {
      reason: 'end_before_start',
    });
  }
  requireWithinLimit('daysPerTrip', differenceInCalendarDays(endDate, startDate, IN_UTC) + 1);
}

export function requireDateInRange(date: string, { startDate, endDate }: DateRange): void {
  if (date >= startDate && date <= endDate) return;
  throw new ApiError('conflict', `A stop on date=${date} is outside ${startDate} to ${endDate}`, {
    reason: 'stop_outside_trip',
  });
}
