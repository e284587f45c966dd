import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

// A calendar date is a `YYYY-MM-DD` string, which sorts in date order. `parseISO` reads it as local
// midnight; `new Date(text)` would read UTC midnight, the previous day west of Greenwich.

/** Both bounds are inclusive. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

export function toCalendarDate(date: Date): string {
  return lightFormat(date, 'yyyy-MM-dd');
}

export function getToday(): string {
  return toCalendarDate(new Date());
}

export function addCalendarDays(date: string, dayCount: number): string {
  return toCalendarDate(addDays(parseISO(date), dayCount));
}

export function countDaysBetween(fromDate: string, toDate: string): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

export function countDates({ startDate, endDate }: DateRange): number {
  return countDaysBetween(startDate, endDate) + 1;
}

export function listDates(range: DateRange): string[] {
  return Array.from({ length: countDates(range) }, (_, index) =>
    addCalendarDays(range.startDate, index),
  );
}

export function clampDate(date: string, { startDate, endDate }: DateRange): string {
  if (date < startDate) return startDate;
  return date > endDate ? endDate : date;
}
