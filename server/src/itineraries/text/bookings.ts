import { uniq } from 'es-toolkit';
import { resolveBookingDate, shiftDate } from '../schedule.js';
import { findDatePair } from '../writtenDates.js';
import type { Line } from './lines.js';
import { joinNotes } from './punctuation.js';
import { BOOKING_FIELD_LABELS, FLIGHT_LABELS, HOTEL_LABELS } from './vocabulary.js';

/** Consecutive lines that may describe one flight or hotel. */
export interface BookingBlock {
  lines: Line[];
  text: string;
  /** The first two dates in `text`, or else the date of the day that contains the block. */
  dates: (string | undefined)[];
}

const FIELD_LINE = new RegExp(`^(?:${BOOKING_FIELD_LABELS}) ?:`, 'iu');
const FLIGHT_TITLE = new RegExp(`^(?:${FLIGHT_LABELS})\\b`, 'iu');
const HOTEL_TITLE = new RegExp(`^(?:${HOTEL_LABELS}):?$`, 'iu');
export const AIRPORT_CODE = /\b[A-Z]{3}\b/g;

export function isBookingTitle(text: string): boolean {
  return HOTEL_TITLE.test(text) || (FLIGHT_TITLE.test(text) && !text.match(AIRPORT_CODE));
}

/** Joins a title such as "Hotel", the line below it, and fields such as "Check-in: April 3". */
export function findBookingBlocks(
  lines: Line[],
  days: { lines: Line[]; dayOffset: number }[],
  startDate: string | null,
): BookingBlock[] {
  const groups: [Line, ...Line[]][] = [];
  for (const [index, line] of lines.entries()) {
    const continuesGroup =
      FIELD_LINE.test(line.text) || isBookingTitle(lines[index - 1]?.text ?? '');
    if (index > 0 && continuesGroup) groups.at(-1)?.push(line);
    else groups.push([line]);
  }
  return groups.map(group => {
    const text = joinNotes(group.map(line => line.text));
    const day = days.find(candidate => candidate.lines.includes(group[0]));
    const dayDate = day && startDate ? shiftDate(startDate, day.dayOffset) : undefined;
    const statedDates = findDatePair(text).map(date => resolveBookingDate(date, startDate));
    return { lines: group, text, dates: statedDates.length > 0 ? uniq(statedDates) : [dayDate] };
  });
}
