import { difference, takeWhile } from 'es-toolkit';
import { TRIP_LIMITS } from '../../trips/limits.js';
import { requireAtMost } from '../errors.js';
import type { ItineraryStop } from '../format.js';
import type { ParsedDay, ParsedItinerary } from '../parsedItinerary.js';
import { readFlight, readHotel } from './bookings.js';
import { readDayStops } from './dayStops.js';
import { isTitleLine, readBlocks, type Line } from './lines.js';
import { isSentence, trimSeparators, truncateText } from './punctuation.js';
import { findDaySections, isAppendixTitle, isSameDay, type DaySection } from './sections.js';
import { hasTimeOrLabel } from './stopPrefix.js';
import { convertCsvTables, convertTableToLines } from './tables.js';

// These bound the time that the regular expressions and the date parser take.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 2000;
const MAX_CELL_COUNT = 2000;

/** The punctuation between capitalized names in "Day 1: Roscioli, Pantheon". */
const INLINE_STOP_SEPARATOR =
  /(?<=[\p{Lu}\p{Lo})]\S{0,30})(?:,(?: and| y)?| [·•|/]) (?=[\p{Lu}\p{Lo}\d])(?![^(]*\))/gu;

function readLines(text: string): Line[] {
  const sourceLines = text.match(/.+/g) ?? [];
  requireAtMost('lineCount', sourceLines.length, MAX_LINE_COUNT);
  requireAtMost('lineLength', Math.max(...sourceLines.map(line => line.length)), MAX_LINE_LENGTH);

  const blocks = readBlocks(convertCsvTables(text));
  const cells = blocks.flatMap(block => (block.kind === 'table' ? block.rows.flat() : []));
  requireAtMost('cellCount', cells.length, MAX_CELL_COUNT);
  return blocks.flatMap(block => (block.kind === 'table' ? convertTableToLines(block) : block));
}

/** Reads a day's stops, also from the rest of its heading unless that is only the day's theme. */
function readSection({ heading, headingLine, dateLine, lines }: DaySection): {
  stops: ItineraryStop[];
  usedLines: Line[];
} {
  const { remainder } = heading;
  const headingLines = dateLine ? [headingLine, dateLine] : [headingLine];
  const isProse = isSentence(remainder) && !isTitleLine(headingLine);
  const isTheme = !hasTimeOrLabel(remainder) && !isProse && readDayStops(lines).stops.length > 0;
  const remainderLine: Line = {
    ...headingLine,
    kind: 'listItem',
    depth: Infinity,
    text: remainder.replace(INLINE_STOP_SEPARATOR, '; '),
  };

  const { stops, skippedLines } = readDayStops(
    remainder && !isTheme ? [remainderLine, ...lines] : lines,
  );
  // A trip has no field for a theme, so its heading is listed as skipped.
  const isHeadingSkipped = remainder && (isTheme || skippedLines.includes(remainderLine));
  return {
    stops,
    usedLines: [...(isHeadingSkipped ? [] : headingLines), ...difference(lines, skippedLines)],
  };
}

function findTitleLine(introduction: Line[]): Line | undefined {
  const candidates = introduction.filter(
    line => line.kind !== 'listItem' && !isAppendixTitle(line),
  );
  return (
    candidates.find(isTitleLine) ??
    candidates.find(
      line =>
        !isSentence(line.text) && !line.text.endsWith(':') && !readFlight(line) && !readHotel(line),
    )
  );
}

/** Reads a Markdown or plain-text itinerary, in English or Spanish. */
export function parseTextItinerary(text: string): ParsedItinerary {
  const lines = readLines(text);
  const sections = findDaySections(lines);
  const days: ParsedDay[] = [];
  const dayLines: Line[] = [];
  for (const section of sections) {
    const { remainder, ...marker } = section.heading;
    const { stops, usedLines } = readSection(section);
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay, marker)) lastDay.stops.push(...stops);
    else days.push({ ...marker, theme: remainder, stops });
    dayLines.push(...usedLines);
  }

  const introduction = takeWhile(
    lines,
    line => line !== sections[0]?.headingLine && line !== sections[0]?.lines[0],
  );
  const titleLine = findTitleLine(introduction);
  const otherLines = difference(lines, dayLines).filter(line => line !== titleLine);
  return {
    title: titleLine && truncateText(trimSeparators(titleLine.text), TRIP_LIMITS.titleLength),
    introduction: introduction.map(line => line.text),
    days,
    flights: lines.flatMap(line => readFlight(line) ?? []),
    hotels: otherLines.flatMap(line => readHotel(line) ?? []),
    skippedTexts: otherLines
      .filter(line => !readFlight(line) && !readHotel(line))
      .map(line => line.text),
  };
}
