import { TRIP_LIMITS } from '../../trips/limits.js';
import type { ItineraryStop } from '../format.js';
import { formatMinuteOfDay, resolveMinuteOfDay } from '../writtenTimes.js';
import { readFieldLine } from './fieldLines.js';
import { isTitleLine, type Line } from './lines.js';
import { readNamedStops, readPhraseAsStop, type LineStop } from './lineStops.js';
import { isSentence, joinNotes, truncateText } from './punctuation.js';
import { hasTimeOrLabel, splitPrefix, type PrefixedText } from './stopPrefix.js';
import { AFTER_NOON_LABELS, CLOSING_PHRASES, DETAIL_LABELS, matchWords } from './vocabulary.js';

/** 11:00, so that lunch at "11:30" stays in the morning and lunch at "1:00" does not. */
const EARLIEST_LUNCH_MINUTE = 11 * 60;
const DETAIL_LINE = new RegExp(`^(?:${DETAIL_LABELS}) ?:`, 'iu');
const CLOSING_LINE = new RegExp(`^¡?(?:${CLOSING_PHRASES})|\\?$`, 'iu');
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
  if (hasTimeOrLabel(line.text) || readFieldLine(line).name || !isNestedUnder(line, parent))
    return false;

  const names = readNamedStops(line).map(stop => stop.name);
  if (line.kind === 'listItem') return names.length === 0;
  const isParentTimed = splitPrefix(parent.text).time !== undefined;
  return isParentTimed || !names.some(name => line.highlights.includes(name));
}

/** Whether a line that holds only `prefix` belongs to `nextLine`, unlike "13:00 Lunch" in a list. */
function introducesLine(line: Line, prefix: PrefixedText, nextLine: Line | undefined): boolean {
  if (!nextLine) return false;
  if (isNestedUnder(nextLine, line)) return true;
  return line.kind !== 'listItem' && !(prefix.time && splitPrefix(nextLine.text).time);
}

/** A stop nested under a timed or labelled one does not become the parent of its siblings. */
function selectParentLine(line: Line, parent: Line | undefined): Line {
  return parent &&
    hasTimeOrLabel(parent.text) &&
    line.kind === 'listItem' &&
    !hasTimeOrLabel(line.text) &&
    isNestedUnder(line, parent)
    ? parent
    : line;
}

function startsNewBlock(line: Line, parent: Line): boolean {
  return line.followsBlankLine && line.kind === parent.kind;
}

/** Returns no stop for a sentence of commentary. */
function readLineStops(line: Line, prefixed: PrefixedText): LineStop[] {
  const { name } = readFieldLine(line);
  if (name) return [readPhraseAsStop({ body: name })];

  const isProse = line.kind === 'paragraph' && !prefixed.time && !prefixed.label;
  if (DETAIL_LINE.test(line.text) || (isProse && CLOSING_LINE.test(line.text))) return [];

  const namedStops = readNamedStops(line);
  if (namedStops.length > 0) return namedStops;
  const isCommentary = isProse && (isSentence(line.text) || line.text.endsWith(':'));
  return isCommentary ? [] : [readPhraseAsStop(prefixed)];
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

/** Reads the lines of one day. Each becomes a stop, a part of one, or one of `skippedLines`. */
export function readDayStops(lines: Line[]): { stops: ItineraryStop[]; skippedLines: Line[] } {
  const stops: LineStop[] = [];
  const skippedLines: Line[] = [];
  let previous: { line: Line; stop: LineStop } | undefined;
  // From a line such as "9:00 – Breakfast", whose stop is on the next line.
  let pendingPrefix: PrefixedText | undefined;

  for (const [index, line] of lines.entries()) {
    const prefixed = splitPrefix(line.text);
    const { time, address } = readFieldLine(line);

    if (!prefixed.body && prefixed.label && !introducesLine(line, prefixed, lines[index + 1])) {
      previous = { line, stop: { name: prefixed.label, time: prefixed.time, note: '' } };
      stops.push(previous.stop);
    } else if (!prefixed.body) {
      pendingPrefix = prefixed;
      previous = undefined;
    } else if (time && previous && !previous.stop.time && !startsNewBlock(line, previous.line)) {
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
      previous = {
        line: selectParentLine(line, previous?.line),
        stop: otherStops.at(-1) ?? firstStop,
      };
      pendingPrefix = undefined;
    }
  }
  return { stops: convertToItineraryStops(stops), skippedLines };
}
