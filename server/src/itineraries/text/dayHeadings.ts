import type { DayMarker } from '../schedule.js';
import { findDate } from '../writtenDates.js';
import { findTime } from '../writtenTimes.js';
import { isTitleLine, type Line } from './lines.js';
import { isSentence, trimSeparators } from './punctuation.js';
import { findWordIndex, matchWords, SPELLED_DAYS, STOP_LABELS, WEEKDAYS } from './vocabulary.js';

export interface DayHeading extends DayMarker {
  /** The text beside the marker: the day's theme, or its stops. */
  remainder: string;
}

/** A marker is near the start of its line; a later date belongs to a stop's description. */
const MAX_MARKER_LENGTH = 70;
/** Stands for a marker that has been read. The parser's input has no NUL. */
const MARKER = '\0';

const DAY_NUMBER = new RegExp(
  matchWords(
    String.raw`(?:days|d[ií]as) (\d{1,2}) ?(?:[-–—&]|to|and|y|al?) ?\d{1,2}|` +
      String.raw`(?:day|d[ií]a) ?(\d{1,3})(?! de )|` +
      `(${SPELLED_DAYS.join('|')})|(?:next|last|final) day|[uú]ltimo d[ií]a`,
  ),
  'iu',
);
const WEEKDAY = new RegExp(matchWords(WEEKDAYS.join('|')), 'iu');
// "Saturday Market" and "Sun Noodle" are places: a weekday is a marker only if no word follows it.
const WEEKDAY_MARKER = new RegExp(
  String.raw`${WEEKDAY.source}\.?(?: \d\d?(?:st|nd|rd|th)?(?![\d:.]))?` +
    String.raw`(?=$|[,:)]| ?[(|·–—${MARKER}]| [-\d]| ${matchWords(`${STOP_LABELS}|por la`)}(?! \p{L}+ ?$))`,
  'iu',
);
const PROSE_WEEKDAY_MARKER = new RegExp(`(?<=^(?:on|el) )${WEEKDAY.source}`, 'iu');
const LEADING_MARKER = new RegExp(
  `^[^\\p{L}\\p{N}]*(?:(on|el|date|fecha|mar)[:.]? (?:the |your )?)?${MARKER}`,
  'iu',
);
const MARKER_AS_SUBJECT = new RegExp(`^${MARKER} (?!${STOP_LABELS})\\p{Ll}`, 'u');
const MARKER_BEFORE_WORD = new RegExp(`^${MARKER} \\p{L}`, 'u');
const MARKER_RUN = new RegExp(`[(]?${MARKER}(?:[^\\p{L}\\p{N}]*${MARKER})*[)]?`, 'gu');

function readDayNumber([, rangeStart, digits, spelledDay]: RegExpExecArray): number | undefined {
  if (spelledDay) return findWordIndex(SPELLED_DAYS, spelledDay) + 1;
  const numberText = rangeStart ?? digits;
  return numberText ? Number(numberText) : undefined;
}

/** Reads the day number, date and weekday in `text`, and replaces each with `MARKER`. */
function extractMarker(text: string): { marker: DayMarker; maskedText: string } {
  const numberMatch = DAY_NUMBER.exec(text);
  let maskedText = text.replace(DAY_NUMBER, MARKER);

  const dateMatch = findDate(maskedText);
  if (dateMatch) maskedText = maskedText.replace(dateMatch.text, MARKER);

  const weekdayMatch = WEEKDAY_MARKER.exec(maskedText) ?? PROSE_WEEKDAY_MARKER.exec(maskedText);
  if (weekdayMatch) maskedText = maskedText.replace(weekdayMatch[0], MARKER);
  const weekdayName = WEEKDAY.exec(`${dateMatch?.text ?? ''} ${weekdayMatch?.[0] ?? ''}`)?.[0];

  const marker = {
    dayNumber: numberMatch ? readDayNumber(numberMatch) : undefined,
    date: dateMatch?.date,
    weekday: weekdayName ? findWordIndex(WEEKDAYS, weekdayName) : undefined,
  };
  return { marker, maskedText };
}

/** Reads a line that starts a day, such as "Day 1 – April 3: Asakusa" or "Sábado". */
export function readDayHeading(line: Line): DayHeading | undefined {
  // A time ends the marker, so that it stays with its stop. "03.04.2027" starts like a time.
  const markerLength = Math.min(findTime(line.text)?.index || Infinity, MAX_MARKER_LENGTH);
  const { marker, maskedText } = extractMarker(line.text.slice(0, markerLength));

  const isNumberedOrDated = marker.dayNumber !== undefined || marker.date !== undefined;
  const isDayTitle = line.kind !== 'listItem' && isTitleLine(line) && isNumberedOrDated;
  if (!LEADING_MARKER.test(maskedText) && !isDayTitle) return undefined;
  // "Day 2 is the busiest, so book ahead." is a tip, and "24/7 Mustafa Centre" is a stop.
  const isTip = MARKER_AS_SUBJECT.test(maskedText) && isSentence(line.text);
  const isStop =
    MARKER_BEFORE_WORD.test(maskedText) && (marker.dayNumber ?? marker.weekday) === undefined;
  if (line.kind === 'listItem' && (isTip || isStop)) return undefined;

  const unmarkedText = maskedText.replace(LEADING_MARKER, MARKER).replace(MARKER_RUN, '');
  return { ...marker, remainder: trimSeparators(unmarkedText + line.text.slice(markerLength)) };
}
