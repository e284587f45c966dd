import { TRIP_LIMITS } from '../../trips/limits.js';
import { createUnreadableError } from '../errors.js';
import type { ParsedDay, ParsedItinerary } from '../parsedItinerary.js';
import { readFlight, readHotel } from './bookings.js';
import { readDayStops } from './dayStops.js';
import { isTitleLine, readBlocks, type Line } from './lines.js';
import { isSentence, trimSeparators, truncateText } from './punctuation.js';
import { findDaySections, isAppendixTitle, isSameDay, type DaySection } from './sections.js';
import { hasTimeOrLabel } from './stopPrefix.js';
import { convertTableToLines } from './tables.js';

// Both bound the time that the regular expressions and the date parser take.
const MAX_LINE_COUNT = 1000;
const MAX_LINE_LENGTH = 2000;
const NAME_LIST_SEPARATOR = /(?:,(?: and| y)?| [·•|/]) (?=[\p{Lu}\p{Lo}\d])(?![^(]*\))/gu;

function readLines(text: string): Line[] {
  const lines = readBlocks(text).flatMap(block =>
    block.kind === 'table' ? convertTableToLines(block) : block,
  );
  if (lines.length > MAX_LINE_COUNT || lines.some(line => line.text.length > MAX_LINE_LENGTH)) {
    throw createUnreadableError(
      'too_long',
      `Expected at most ${MAX_LINE_COUNT} lines of ${MAX_LINE_LENGTH} characters`,
    );
  }
  return lines;
}

/** Returns a section's lines, preceded by the rest of its heading if that holds stops. */
function listStopLines({ heading: { remainder }, headingLine, lines }: DaySection): Line[] {
  const remainderLine: Line = {
    ...headingLine,
    kind: 'listItem',
    depth: Infinity,
    text: remainder,
  };
  if (!remainder) return lines;
  if (hasTimeOrLabel(remainder) || (isSentence(remainder) && !isTitleLine(headingLine))) {
    return [remainderLine, ...lines];
  }
  if (readDayStops(lines).stops.length > 0) return lines;
  return [{ ...remainderLine, text: remainder.replace(NAME_LIST_SEPARATOR, '; ') }, ...lines];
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
  const days: ParsedDay[] = [];
  const usedLines = new Set<Line>();
  for (const section of findDaySections(lines)) {
    const { remainder, ...marker } = section.heading;
    const stopLines = listStopLines(section);
    const { stops, skippedLines } = readDayStops(stopLines);
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay, marker)) lastDay.stops.push(...stops);
    else days.push({ ...marker, theme: remainder, stops });

    // A trip has no field for a day's theme, so a heading that has one counts as skipped.
    const isRemainderRead = stopLines.some(
      line => !section.lines.includes(line) && !skippedLines.includes(line),
    );
    const headingLines =
      !remainder || isRemainderRead ? [section.headingLine, section.dateLine] : [];
    for (const line of [...headingLines, ...section.lines]) {
      if (line && !skippedLines.includes(line)) usedLines.add(line);
    }
  }

  const introduction = lines.slice(
    0,
    lines.findIndex(line => usedLines.has(line)),
  );
  const titleLine = findTitleLine(introduction);
  const otherLines = lines.filter(line => !usedLines.has(line) && line !== titleLine);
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
