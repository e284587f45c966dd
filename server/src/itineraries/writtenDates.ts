import * as chrono from 'chrono-node';
import { compact } from 'es-toolkit';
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
  /** The second date of a range such as "April 3–5". */
  endDate?: WrittenDate;
  text: string;
  index: number;
}

const YEAR_FIRST_DATE = /(?<!\d)(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})(?!\d)/;
const YEAR_LAST_DATE = /(?<![\d:.])(\d{1,2})[-/.](\d{1,2})[-/.](\d{4}|\d{2})(?![\d:]|\.\d)/;
const YEARLESS_DATE = /(?<![\d.])(\d{1,2})\/(\d{1,2})(?!\d)/;
/** Not in a flight number such as "UA 2031". */
const FOUR_DIGIT_YEAR = /(?<!\b(?!DE)[A-Z]{2} )\b20\d\d\b/;
const YEAR_INSIDE_RANGE = /\b20\d\d\b.*\d/;
/** As in "April 3–5" and "7 al 9 de mayo", which chrono reads as ranges only with a hyphen. */
const RANGE_SEPARATOR = /(?<=\d)(?:–| al )(?=\d)/g;
const CLOCK_TIME = /\b\d\d?(?::\d\d(?: ?[ap]m\b)?| ?[ap]m\b)/gi;
const CENTURY_START_YEAR = 2000;

function createUnambiguousDate(parts: DateParts): WrittenDate {
  return { monthFirst: parts, dayFirst: parts };
}

function findYearFirstDate(text: string): DateMatch | undefined {
  const match = YEAR_FIRST_DATE.exec(text);
  if (!match) return undefined;
  const parts = { year: Number(match[1]), month: Number(match[2]), day: Number(match[3]) };
  return { date: createUnambiguousDate(parts), text: match[0], index: match.index };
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

function getMonthAndDay(components: chrono.ParsedComponents): DateParts {
  return { month: Number(components.get('month')), day: Number(components.get('day')) };
}

function findNamedMonthDate(text: string): DateMatch | undefined {
  // The padding preserves the indexes into `text`.
  const hyphenatedText = text.replace(RANGE_SEPARATOR, separator => '-'.padEnd(separator.length));
  const result = [chrono.en, chrono.es]
    .flatMap(language => language.strict.parse(hyphenatedText))
    .filter(candidate => !findAmbiguousDate(candidate.text))
    .find(({ start }) => start.isCertain('month') && start.isCertain('day'));
  // A relative date, such as "in 3 days", is a duration in an itinerary.
  if (!result || result.tags().has('result/relativeDate')) return undefined;

  // chrono omits the year of "April 3–5, 2027", and reads "3 de abril, 10 paradas" as 2010.
  const yearText = FOUR_DIGIT_YEAR.exec(text.slice(result.index))?.[0];
  const start = getMonthAndDay(result.start);
  const end = result.end ? getMonthAndDay(result.end) : undefined;
  // The only year in "Dec 30 – Jan 1, 2028" is the end's.
  const isYearOfEnd = end && end.month < start.month && !YEAR_INSIDE_RANGE.test(result.text);
  const year = yearText ? Number(yearText) - (isYearOfEnd ? 1 : 0) : undefined;
  return {
    date: createUnambiguousDate({ ...start, year }),
    endDate: end && createUnambiguousDate(end),
    text: text.slice(result.index, result.index + result.text.length).trim(),
    index: result.index,
  };
}

/** Finds a calendar date in `text`, in English, Spanish or digits. */
export function findDate(text: string): DateMatch | undefined {
  if (!/\d/.test(text)) return undefined;
  return findYearFirstDate(text) ?? findNamedMonthDate(text) ?? findAmbiguousDate(text);
}

/** Returns the first date in `text`, and the end of its range or else the next date. */
export function findDatePair(text: string): WrittenDate[] {
  // chrono would read "April 5, 5:15 PM – 4:55 PM" as a range that ends on April 6.
  const timelessText = text.replace(CLOCK_TIME, ';');
  const match = findDate(timelessText);
  if (!match) return [];
  const remainingText = timelessText.slice(match.index + match.text.length);
  return compact([match.date, match.endDate ?? findDate(remainingText)?.date]);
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
