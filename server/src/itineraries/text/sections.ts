import { isSameDay } from '../schedule.js';
import { isBookingTitle } from './bookings.js';
import { readDayHeading, type DayHeading } from './dayHeadings.js';
import { isTitleLine, type Line } from './lines.js';
import { isSentence } from './punctuation.js';
import { hasTimeOrLabel, splitPrefix } from './stopPrefix.js';
import { APPENDIX_QUALIFIERS, APPENDIX_WORDS, matchWords } from './vocabulary.js';

export interface DaySection {
  heading: DayHeading;
  headingLine: Line;
  /** The line below `headingLine` that holds the date, if there is one. */
  dateLine?: Line;
  lines: Line[];
}

const MIN_STOPS_WITHOUT_DAY_HEADING = 2;

// "A few quick tips" and "Tips for first-timers" are titles, and "Notes Coffee" is a place.
const APPENDIX_TITLE = new RegExp(
  String.raw`^(?:\S+ ){0,3}${matchWords(APPENDIX_WORDS)}(?::?$| [&(]| ${matchWords(APPENDIX_QUALIFIERS)})`,
  'iu',
);

export function isAppendixTitle(line: Line): boolean {
  if (line.kind === 'listItem') return false;
  const looksLikeTitle = isTitleLine(line) || (line.followsBlankLine && !isSentence(line.text));
  return looksLikeTitle && !hasTimeOrLabel(line.text) && APPENDIX_TITLE.test(line.text);
}

/** Whether `line` is the title of something other than a part of `section`. */
function endsSection(line: Line, { headingLine }: DaySection): boolean {
  const isPeerHeading =
    line.kind === 'heading' && headingLine.kind === 'heading' && line.depth <= headingLine.depth;
  return isAppendixTitle(line) || (isPeerHeading && !hasTimeOrLabel(line.text));
}

/** Whether `heading` is the date on the line below "Day 1". */
function completesHeading(heading: DayHeading, section: DaySection): boolean {
  const lacksDate = section.heading.dayNumber !== undefined && !section.heading.date;
  const isOnlyDate =
    heading.dayNumber === undefined && (heading.date ?? heading.weekday) !== undefined;
  return section.lines.length === 0 && lacksDate && isOnlyDate;
}

/** Whether a line of an appendix only mentions a day, as "Day 1: $80" does under "Budget". */
function isDayReference(line: Line, heading: DayHeading, sections: DaySection[]): boolean {
  if (isTitleLine(line)) return false;
  return (
    line.kind === 'listItem' ||
    sections.some(section => section.lines.length > 0 && isSameDay(section.heading, heading))
  );
}

function splitIntoSections(lines: Line[]): DaySection[] {
  const sections: DaySection[] = [];
  let isInAppendix = false;
  for (const line of lines) {
    const lastSection = sections.at(-1);
    // Outside the days, "Return – April 8" is the title of a flight.
    const isBooking = (isInAppendix || !lastSection) && isBookingTitle(line.text);
    const heading = isBooking ? undefined : readDayHeading(line);

    if (heading && lastSection && completesHeading(heading, lastSection)) {
      const { dayNumber, remainder: theme } = lastSection.heading;
      const remainder = `${theme} ${heading.remainder}`.trim();
      lastSection.heading = { ...heading, dayNumber, remainder };
      lastSection.dateLine = line;
    } else if (heading && !(isInAppendix && isDayReference(line, heading, sections))) {
      sections.push({ heading, headingLine: line, lines: [] });
      isInAppendix = false;
    } else if (lastSection) {
      // A line such as "Afternoon" returns from a list of tips to its day.
      const resumesDay = !splitPrefix(line.text).body;
      isInAppendix = isInAppendix ? !resumesDay : endsSection(line, lastSection);
      if (!isInAppendix) lastSection.lines.push(line);
    }
  }
  return sections;
}

/** Whether `section` is a row of an "At a glance" list, and a titled section has its details. */
function isOverview(section: DaySection, sections: DaySection[]): boolean {
  const detailsIndex = sections.findLastIndex(
    ({ heading, headingLine, lines }) =>
      isTitleLine(headingLine) && lines.length > 0 && isSameDay(heading, section.heading),
  );
  return !isTitleLine(section.headingLine) && detailsIndex > sections.indexOf(section);
}

/** Reads a plan for one day, which has no day heading, from its first timed or labelled line on. */
function createOnlySection(lines: Line[]): DaySection[] {
  const [firstLine, ...otherLines] = lines.filter(line => hasTimeOrLabel(line.text));
  if (!firstLine || otherLines.length + 1 < MIN_STOPS_WITHOUT_DAY_HEADING) return [];
  const headingLine: Line = { ...firstLine, kind: 'paragraph', text: 'Day 1', highlights: [] };
  return splitIntoSections([headingLine, ...lines.slice(lines.indexOf(firstLine))]);
}

/** Whether `section` is a title such as "Tokyo, April 3–5", which reads like a day heading. */
function isTripTitle(section: DaySection, index: number, sections: DaySection[]): boolean {
  const nextSection = sections[index + 1];
  if (index > 0 || !nextSection || section.heading.dayNumber !== undefined) return false;
  const { kind, depth } = section.headingLine;
  const outranksNext =
    kind === 'heading' &&
    (nextSection.headingLine.kind !== kind || nextSection.headingLine.depth > depth);
  const isOnlyEmptySection = section.lines.length === 0 && nextSection.lines.length > 0;
  return outranksNext || isOnlyEmptySection || nextSection.heading.dayNumber === 1;
}

/** Finds the days. An introduction, an overview and sections such as "Tips" belong to none. */
export function findDaySections(lines: Line[]): DaySection[] {
  const sections = splitIntoSections(lines);
  if (sections.length === 0) return createOnlySection(lines);
  return sections.filter(
    (section, index) => !isTripTitle(section, index, sections) && !isOverview(section, sections),
  );
}
