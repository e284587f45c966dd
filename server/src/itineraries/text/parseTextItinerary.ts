import { difference, takeWhile, uniqBy, uniqWith } from 'es-toolkit';
import { TRIP_LIMITS } from '../../trips/limits.js';
import { requireAtMost } from '../errors.js';
import type { ParsedDay, ParsedItinerary } from '../parsedItinerary.js';
import { scheduleDays } from '../schedule.js';
import { findDate } from '../writtenDates.js';
import { findBookingBlocks } from './bookings.js';
import { readDayStops } from './dayStops.js';
import { isFlightText, readFlight } from './flights.js';
import { isSameStay, readHotel } from './hotels.js';
import { isTitleLine, readBlocks, type Line } from './lines.js';
import { isSentence, separateListedNames, trimSeparators, truncateText } from './punctuation.js';
import { findDaySections, isAppendixTitle, type DaySection } from './sections.js';
import { hasTimeOrLabel, splitPrefix } from './stopPrefix.js';
import { convertTableToLines } from './tables.js';

interface TextDay extends ParsedDay {
  lines: Line[];
  /** The lines that became a part of the trip. */
  usedLines: Line[];
}

// These bound the time that the regular expressions and the date parser take.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 2000;
const MAX_CELL_COUNT = 2000;

function readLines(text: string): Line[] {
  const sourceLines = text.match(/.+/g) ?? [];
  requireAtMost('lineCount', sourceLines.length, MAX_LINE_COUNT);
  requireAtMost('lineLength', Math.max(...sourceLines.map(line => line.length)), MAX_LINE_LENGTH);

  const blocks = readBlocks(text);
  const cells = blocks.flatMap(block => (block.kind === 'table' ? block.rows.flat() : []));
  requireAtMost('cellCount', cells.length, MAX_CELL_COUNT);
  return blocks.flatMap(block => (block.kind === 'table' ? convertTableToLines(block) : block));
}

/** Reads a day's stops, also from the rest of its heading unless that is only the day's theme. */
function readDay({ heading, headingLine, dateLine, lines }: DaySection): TextDay {
  const { remainder, ...marker } = heading;
  const headingLines = dateLine ? [headingLine, dateLine] : [headingLine];
  const isProse = isSentence(remainder) && !isTitleLine(headingLine);
  const isTheme = !hasTimeOrLabel(remainder) && !isProse && readDayStops(lines).stops.length > 0;
  const text = separateListedNames(remainder);
  // In "Friday morning" the remainder labels the next line.
  const kind = splitPrefix(text).body ? 'listItem' : 'paragraph';
  const remainderLine: Line = { ...headingLine, kind, depth: Infinity, text };

  const { stops, skippedLines } = readDayStops(
    remainder && !isTheme ? [remainderLine, ...lines] : lines,
  );
  // A trip has no field for a theme, so its heading is listed as skipped.
  const isHeadingSkipped = remainder && (isTheme || skippedLines.includes(remainderLine));
  const usedLines = [...(isHeadingSkipped ? [] : headingLines), ...difference(lines, skippedLines)];
  return { ...marker, theme: remainder, stops, lines: [...headingLines, ...lines], usedLines };
}

function findTitleLine(introduction: Line[]): Line | undefined {
  const candidates = introduction.filter(
    line => line.kind !== 'listItem' && !isAppendixTitle(line),
  );
  return (
    candidates.find(isTitleLine) ??
    candidates.find(line => !isSentence(line.text) && !line.text.endsWith(':'))
  );
}

/**
 * Reads a Markdown or plain-text itinerary, in English or Spanish: first its lines, then its days
 * and their stops, then their dates, and last the bookings, whose dates depend on the days'.
 */
export function parseTextItinerary(text: string): ParsedItinerary {
  const lines = readLines(text);
  const textDays = findDaySections(lines).map(readDay);
  const introductionLines = takeWhile(lines, line => !textDays[0]?.lines.includes(line));
  const introduction = introductionLines.map(line => line.text);
  const dateMatches = introduction.filter(lineText => !isFlightText(lineText)).map(findDate);
  const { days, ...dates } = scheduleDays(textDays, dateMatches.find(Boolean)?.date);

  const blocks = findBookingBlocks(lines, days, dates.startDate);
  const bookings = blocks.filter(block => readFlight(block) ?? readHotel(block, blocks));
  const hotels = bookings.flatMap(block => readHotel(block, blocks) ?? []);

  const bookingLines = bookings.flatMap(block => block.lines);
  const titleLine = findTitleLine(difference(introductionLines, bookingLines));
  const usedLines = new Set([titleLine, ...bookingLines, ...days.flatMap(day => day.usedLines)]);
  return {
    ...dates,
    title: titleLine && truncateText(trimSeparators(titleLine.text), TRIP_LIMITS.titleLength),
    introduction,
    days: uniqBy(days, day => day.dayOffset).map(({ dayOffset, theme }) => ({
      dayOffset,
      theme,
      stops: days.filter(day => day.dayOffset === dayOffset).flatMap(day => day.stops),
    })),
    flights: bookings.flatMap(block => readFlight(block) ?? []),
    hotels: uniqWith(hotels, isSameStay),
    skippedTexts: lines.filter(line => !usedLines.has(line)).map(line => line.text),
  };
}
