export interface WrittenTime {
  minuteOfDay: number;
  /** True for a time such as "7:30", which could be in the morning or in the evening. */
  isAmbiguous: boolean;
}

interface TimeMatch {
  time: WrittenTime;
  text: string;
  index: number;
}

const MINUTES_PER_HOUR = 60;
const MINUTES_PER_HALF_DAY = 12 * MINUTES_PER_HOUR;

const CLOCK = String.raw`(\d{1,2})(?:([:.h])([0-5]\d)(?::\d\d)?)?`;
const SUFFIX = String.raw`(?: ?([ap]\.? ?m\b\.?|de la (?:mañana|tarde|noche))| ?(h(?:rs?|s)?)\b)?`;
const AFTER_NOON_MERIDIEM = /^p|tarde|noche/i;
const PREPOSITION = String.raw`((?:at|around|a las?|sobre las?|de) |~ ?)?`;
const TIME_OR_RANGE = new RegExp(
  String.raw`(?<![\p{L}\p{N}\p{Sc}.,/])${PREPOSITION}${CLOCK}${SUFFIX}` +
    String.raw`(?:(?: ?[-–—] ?| to | a )(?=\d\d?(?:[:.h]\d\d| ?[ap]\.? ?m\b))${CLOCK}${SUFFIX})?` +
    String.raw`(?![\p{L}\p{N}]| ?\p{Sc}(?!\d))`,
  'giu',
);
const LEADING_NOON = /^(?:12 )?noon\b/i;
const NOON = { minuteOfDay: MINUTES_PER_HALF_DAY, isAmbiguous: false };

function applyMeridiem(minuteOfDay: number, isAfterNoon: boolean): number {
  const offset = isAfterNoon ? MINUTES_PER_HALF_DAY : 0;
  return (minuteOfDay % MINUTES_PER_HALF_DAY) + offset;
}

function readTime(match: RegExpExecArray): WrittenTime | undefined {
  const [, preposition, hourText = '', separator, minuteText, meridiem, hourSuffix] = match;
  const [endHourText, , endMinuteText, endMeridiem] = match.slice(7);
  const hour = Number(hourText);
  const minuteOfDay = hour * MINUTES_PER_HOUR + Number(minuteText ?? 0);
  if (hour > 23) return undefined;

  if (meridiem && hour <= 12) {
    const isAfterNoon = AFTER_NOON_MERIDIEM.test(meridiem);
    return { minuteOfDay: applyMeridiem(minuteOfDay, isAfterNoon), isAmbiguous: false };
  }
  if (endMeridiem && hour <= 12) {
    // "1–2:30 pm" starts at 13:00, and "11–1 pm" at 11:00.
    const endMinute = Number(endHourText) * MINUTES_PER_HOUR + Number(endMinuteText ?? 0);
    const crossesHalfDay = minuteOfDay % MINUTES_PER_HALF_DAY > endMinute % MINUTES_PER_HALF_DAY;
    const isAfterNoon = AFTER_NOON_MERIDIEM.test(endMeridiem) !== crossesHalfDay;
    return { minuteOfDay: applyMeridiem(minuteOfDay, isAfterNoon), isAmbiguous: false };
  }
  // Inside a sentence, "9.50" is a price and "2h" is a duration.
  const isTimePosition =
    match.index === 0 || /^(?:at|a las?|sobre las?) $/i.test(preposition ?? '');
  if (separator !== ':' && !(isTimePosition && (separator ?? hourSuffix))) return undefined;
  return { minuteOfDay, isAmbiguous: hour < 12 && !hourText.startsWith('0') && !hourSuffix };
}

/** Finds the first time of day in `text`. Of a range, it returns the start. */
export function findTime(text: string): TimeMatch | undefined {
  const noonText = LEADING_NOON.exec(text)?.[0];
  if (noonText) return { time: NOON, text: noonText, index: 0 };
  for (const match of text.matchAll(TIME_OR_RANGE)) {
    const time = readTime(match);
    if (time) return { time, text: match[0], index: match.index };
  }
  return undefined;
}

/** Reads an ambiguous `time` as p.m. when only that puts it at or after `earliestMinute`. */
export function resolveMinuteOfDay(time: WrittenTime, earliestMinute: number): number {
  const afterNoonMinute = time.minuteOfDay + MINUTES_PER_HALF_DAY;
  const isAfterNoon =
    time.isAmbiguous && time.minuteOfDay < earliestMinute && afterNoonMinute >= earliestMinute;
  return isAfterNoon ? afterNoonMinute : time.minuteOfDay;
}

/** Formats as `HH:mm`. */
export function formatMinuteOfDay(minuteOfDay: number): string {
  return [Math.floor(minuteOfDay / MINUTES_PER_HOUR), minuteOfDay % MINUTES_PER_HOUR]
    .map(value => String(value).padStart(2, '0'))
    .join(':');
}
