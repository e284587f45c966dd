import * as chrono from 'chrono-node';
import { calendarDateSchema } from '../trips/schemas.js';

interface DateParts {
  year?: number;
  month: number;
  day: number;
}

/** A date as an itinerary spells it. The two readings differ only for a form such as 03/04. */
export interface WrittenDate {
  monthFirst: DateParts;
  dayFirst: DateParts;
}

interface DateMatch {
  date: WrittenDate;
  text: string;
  index: number;
}

const YEAR_FIRST_DATE = /(?<!\d)(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const YEAR_LAST_DATE = /(?<![\d:.])(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?![\d:]|\.\d)/;
const YEARLESS_DATE = /(?<![\d.])(\d{1,2})\/(\d{1,2})(?!\d)/;
const FOUR_DIGIT_YEAR = /\b20\d\d\b/;
const CENTURY_START_YEAR = 2000;

function findYearFirstDate(text: string): DateMatch | undefined {
  const match = YEAR_FIRST_DATE.exec(text);
  if (!match) return undefined;
  const parts = { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) };
  const date = { monthFirst: parts, dayFirst: parts };
  return { date, text: match[0], index: match.index };
}

function findAmbiguousDate(text: string): DateMatch | undefined {
  const match = YEAR_LAST_DATE.exec(text) ?? YEARLESS_DATE.exec(text);
  if (!match) return undefined;
  const [first, second] = [Number(match[1]), Number(match[2])];
  const year = match[3] ? CENTURY_START_YEAR + (Number(match[3]) % 100) : undefined;
  const date = {
    monthFirst: { year, month: first, day: second },
    dayFirst: { year, month: second, day: first },
  };
  return { date, text: match[0], index: match.index };
}

function findNamedMonthDate(text: string): DateMatch | undefined {
  const result = [chrono.en, chrono.es]
    .flatMap(language => language.strict.parse(text))
    .filter(candidate => !findAmbiguousDate(candidate.text))
    .find(({ start }) => start.isCertain('month') && start.isCertain('day'));
  // A relative date, such as "in 3 days", is a duration in an itinerary.
  if (!result || result.tags().has('result/relativeDate')) return undefined;

  // chrono omits the year of "April 3–5, 2027", and reads "3 de abril, 10 paradas" as 2010.
  const yearText = FOUR_DIGIT_YEAR.exec(text.slice(result.index))?.[0];
  const parts = {
    year: yearText ? Number(yearText) : undefined,
    month: Number(result.start.get('month')),
    day: Number(result.start.get('day')),
  };
  const date = { monthFirst: parts, dayFirst: parts };
  return { date, text: result.text.trim(), index: result.index };
}

/** Finds a calendar date in `text`, in English, Spanish or digits. */
export function findDate(text: string): DateMatch | undefined {
  if (!/\d/.test(text)) return undefined;
  return findYearFirstDate(text) ?? findNamedMonthDate(text) ?? findAmbiguousDate(text);
}

/** Returns `YYYY-MM-DD`, or undefined if the year is missing or the date does not exist. */
function formatDateParts({ year, month, day }: DateParts): string | undefined {
  const text = [year, month, day].map(value => String(value).padStart(2, '0')).join('-');
  return calendarDateSchema.safeParse(text).data;
}

/** Like `formatDateParts`. A missing year is the first that is not before `earliestDate`. */
export function completeDate(parts: DateParts, earliestDate: string): string | undefined {
  if (parts.year !== undefined) return formatDateParts(parts);
  const earliestYear = Number.parseInt(earliestDate, 10);
  return [earliestYear, earliestYear + 1]
    .map(year => formatDateParts({ ...parts, year }))
    .find(date => date && date >= earliestDate);
}

/** Returns `YYYY-MM-DD` if `date` has a year and exactly one possible reading. */
export function getStatedDate({ monthFirst, dayFirst }: WrittenDate): string | undefined {
  const [reading, ...otherReadings] = new Set(
    [monthFirst, dayFirst].flatMap(parts => formatDateParts(parts) ?? []),
  );
  return otherReadings.length === 0 ? reading : undefined;
}
