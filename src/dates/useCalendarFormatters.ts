import { isSameMonth } from 'date-fns/isSameMonth';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useFormatters } from '../i18n/formatters';
import type { DateRange } from './calendarDates';

const OPTIONS_BY_STYLE = {
  day: { day: 'numeric' },
  weekday: { weekday: 'short' },
  weekdayInitial: { weekday: 'narrow' },
  monthDay: { month: 'short', day: 'numeric' },
  monthDayYear: { month: 'short', day: 'numeric', year: 'numeric' },
  monthYear: { month: 'long', year: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { weekday: 'long', month: 'long', day: 'numeric', year: 'numeric' },
  time: { hour: 'numeric', minute: '2-digit' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const LEADING_DIGIT_PATTERN = /^\d/;

type DateStyle = keyof typeof OPTIONS_BY_STYLE;

interface CalendarFormatters {
  formatCalendarDate(date: string, style: DateStyle): string;
  /** Such as "Apr 3 – 8", with the year when that is not the current one. */
  formatDateRange(range: DateRange): string;
  /** Formats `HH:mm` on the locale's 12- or 24-hour clock. */
  formatTime(time: string): string;
}

/** Constructing a format is slow on Hermes, and a calendar needs one for every cell. */
const formatsByKey = new Map<string, Intl.DateTimeFormat>();

function getFormat(locale: string, style: DateStyle): Intl.DateTimeFormat {
  const key = `${locale}:${style}`;
  // Values are parsed and formatted in UTC, so the device's time zone has no effect.
  const format =
    formatsByKey.get(key) ??
    new Intl.DateTimeFormat(locale, { ...OPTIONS_BY_STYLE[style], timeZone: 'UTC' });
  formatsByKey.set(key, format);
  return format;
}

export function createCalendarFormatters(locale: string): CalendarFormatters {
  const formatCalendarDate = (date: string, style: DateStyle): string =>
    getFormat(locale, style).format(new Date(`${date}T00:00Z`));

  // Hermes has no DateTimeFormat.formatRange.
  function formatDateRange({ startDate, endDate }: DateRange): string {
    const isCurrentYear = isThisYear(parseISO(endDate));
    const start = formatCalendarDate(startDate, 'monthDay');
    const end = formatCalendarDate(endDate, isCurrentYear ? 'monthDay' : 'monthDayYear');
    if (startDate === endDate) return end;
    if (!isSameMonth(parseISO(startDate), parseISO(endDate))) return `${start} – ${end}`;
    const isDayBeforeMonth = LEADING_DIGIT_PATTERN.test(start);
    if (isDayBeforeMonth) return `${formatCalendarDate(startDate, 'day')} – ${end}`;
    const yearSuffix = isCurrentYear ? '' : `, ${parseISO(endDate).getFullYear()}`;
    return `${start} – ${formatCalendarDate(endDate, 'day')}${yearSuffix}`;
  }

  return {
    formatCalendarDate,
    formatDateRange,
    formatTime: time => getFormat(locale, 'time').format(new Date(`1970-01-01T${time}Z`)),
  };
}

export function useCalendarFormatters(): CalendarFormatters {
  const { locale } = useFormatters();
  return useMemo(() => createCalendarFormatters(locale), [locale]);
}
