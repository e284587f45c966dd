import { TRIP_LIMITS } from '../../trips/limits.js';
import type { ItineraryStop } from '../format.js';
import { findTime, formatMinuteOfDay, resolveMinuteOfDay } from '../writtenTimes.js';
import { isFlightText } from './flights.js';
import { isTitleLine, type Line } from './lines.js';
import { readNamedStops, readPhraseAsStop, type LineStop } from './lineStops.js';
import { isSentence, joinNotes, truncateText } from './punctuation.js';
import { removeVisitVerb } from './stopNames.js';
import { hasTimeOrLabel, splitPrefix, type PrefixedText } from './stopPrefix.js';
import { AFTER_NOON_LABELS, CLOSING_PHRASES, DETAIL_LABELS, matchWords } from './vocabulary.js';

/** 11:00, so that lunch at "11:30" stays in the morning and lunch at "1:00" does not. */
const EARLIEST_LUNCH_MINUTE = 11 * 60;
const DETAIL_LINE = new RegExp(`^(?:${DETAIL_LABELS}) ?:`, 'iu');
const TIME_LINE = /^(?:time|when|hora) ?: (.+)/i;
const ADDRESS_LINE = /^(?:address|location|where|direcci[oó]n|ubicaci[oó]n|d[oó]nde) ?: (.+)/i;
const CLOSING_LINE = new RegExp(`^¡?(?:${CLOSING_PHRASES})|\\?$`, 'iu');
/** A sentence, the introduction of a list, or a source's label such as "reddit" or "+2". */
const COMMENTARY_LINE = /[.!?:]$|^[\p{Ll}+]\S*$/u;
const AFTER_NOON_LABEL = new RegExp(matchWords(AFTER_NOON_LABELS), 'iu');

/** Whether the layout puts `line` under `parent`. */
function isNestedUnder(line: Line, parent: Line): boolean {
  if (line.kind === 'heading') return false;
  if (parent.kind === 'heading' || line.depth > parent.depth) return true;
  if (parent.kind === 'paragraph' && isTitleLine(parent)) return !isTitleLine(line);
  if (line.followsBlankLine) return false;
  if (line.kind !== parent.kind) return true;
  return line.kind === 'paragraph' && isSentence(line.text) && !isSentence(parent.text);
}

/** Whether `line` describes the stop on the line `parent` and is not a stop itself. */
function isDescriptionOf(line: Line, parent: Line): boolean {
  if (DETAIL_LINE.test(line.text)) return true;
  if (hasTimeOrLabel(line.text) || !isNestedUnder(line, parent)) return false;

  const names = readNamedStops(line).map(stop => stop.name);
  const hasHighlightedName = names.some(name => line.highlights.includes(name));
  const isParentTimed = splitPrefix(parent.text).time !== undefined;
  if (line.kind !== 'listItem') return isParentTimed || !hasHighlightedName;
  // "Arrive early to see the Mona Lisa." has a name, but not as its subject.
  const hasLeadingName = names.some(name => removeVisitVerb(line.text).startsWith(name));
  return isSentence(line.text) ? !hasHighlightedName && !hasLeadingName : names.length === 0;
}

/** Whether a line that holds only `prefix` belongs to `nextLine`, unlike "13:00 Lunch" in a list. */
function introducesLine(line: Line, prefix: PrefixedText, nextLine: Line | undefined): boolean {
  if (!nextLine) return false;
  if (isNestedUnder(nextLine, line)) return true;
  return line.kind !== 'listItem' && !(prefix.time && splitPrefix(nextLine.text).time);
}

/** A stop that is nested under another does not become the parent of its siblings. */
function selectParentLine(line: Line, parent: Line | undefined): Line {
  const isPlainItem = line.kind === 'listItem' && !hasTimeOrLabel(line.text);
  return parent && isPlainItem && isNestedUnder(line, parent) ? parent : line;
}

/** Returns no stop for a flight or for commentary. */
function readLineStops(line: Line, prefixed: PrefixedText): LineStop[] {
  if (isFlightText(line.text)) return [];
  const isProse = line.kind === 'paragraph' && !prefixed.time && !prefixed.label;
  if (DETAIL_LINE.test(line.text) || (isProse && CLOSING_LINE.test(line.text))) return [];

  const namedStops = readNamedStops(line);
  if (namedStops.length > 0) return namedStops;
  return isProse && COMMENTARY_LINE.test(line.text) ? [] : [readPhraseAsStop(prefixed)];
}

/** Resolves each time without a.m. or p.m. from the stop's label and the previous time. */
function convertToItineraryStops(stops: LineStop[]): ItineraryStop[] {
  let previousMinute = 0;
  return stops.map(({ name, time, label, note, address }) => {
    const stop = {
      name: truncateText(name, TRIP_LIMITS.nameLength),
      note: truncateText(joinNotes([label, note]), TRIP_LIMITS.noteLength),
      address: address && truncateText(address, TRIP_LIMITS.addressLength),
    };
    if (!time) return stop;
    const labelMinute = AFTER_NOON_LABEL.test(label ?? name) ? EARLIEST_LUNCH_MINUTE : 0;
    previousMinute = resolveMinuteOfDay(time, Math.max(previousMinute, labelMinute));
    return { ...stop, time: formatMinuteOfDay(previousMinute) };
  });
}

/** Reads the lines of one day. Each is a stop, a part of one, a flight or in `skippedLines`. */
export function readDayStops(lines: Line[]): { stops: ItineraryStop[]; skippedLines: Line[] } {
  const stops: LineStop[] = [];
  const skippedLines: Line[] = [];
  let previous: { line: Line; stop: LineStop } | undefined;
  // From a line such as "9:00 – Breakfast", whose stop is on the next line.
  let pendingPrefix: PrefixedText | undefined;

  for (const [index, line] of lines.entries()) {
    const prefixed = splitPrefix(line.text);
    const { label, body } = prefixed;
    const time = findTime(TIME_LINE.exec(line.text)?.[1] ?? '')?.time;
    const address = ADDRESS_LINE.exec(line.text)?.[1];

    if (!body && label && !introducesLine(line, prefixed, lines[index + 1])) {
      previous = { line, stop: { name: label, time: prefixed.time, note: '' } };
      stops.push(previous.stop);
    } else if (!body) {
      pendingPrefix = prefixed;
      previous = undefined;
    } else if (time && previous && !previous.stop.time) {
      previous.stop.time = time;
    } else if (time) {
      pendingPrefix = { time, body: '' };
    } else if (previous && address) {
      previous.stop.address = address;
    } else if (previous && !CLOSING_LINE.test(line.text) && isDescriptionOf(line, previous.line)) {
      previous.stop.note = joinNotes([previous.stop.note, line.text]);
    } else {
      const [firstStop, ...otherStops] = readLineStops(line, prefixed);
      if (!firstStop) {
        skippedLines.push(line);
        continue;
      }
      firstStop.time ??= pendingPrefix?.time;
      firstStop.label ??= pendingPrefix?.label;
      stops.push(firstStop, ...otherStops);
      const lastStop = otherStops.at(-1) ?? firstStop;
      previous = { line: selectParentLine(line, previous?.line), stop: lastStop };
      pendingPrefix = undefined;
    }
  }
  return { stops: convertToItineraryStops(stops), skippedLines };
}
