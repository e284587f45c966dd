/** Hours, then optional minutes with or without a separator, then an optional suffix. */
const TIME_PATTERN =
  /^(\d{1,2})(?:\s*[:.,h]?\s*(\d{2})(?::00)?)?\s*(?:([ap])\.?\s*(?:m\.?)?|h|hs|hrs?)?$/;

const TIMES_BY_WORD = new Map([
  ['noon', '12:00'],
  ['midday', '12:00'],
  ['mediodía', '12:00'],
  ['mediodia', '12:00'],
  ['midnight', '00:00'],
  ['medianoche', '00:00'],
]);

/**
 * Converts a typed time ("7pm", "19.00", "0730") to `HH:mm`, reading the 24-hour clock unless am or
 * pm is given. Returns null for blank or unreadable `text`.
 */
export function parseTime(text: string): string | null {
  const normalizedText = text.normalize('NFKC').trim().toLowerCase();
  const match = TIME_PATTERN.exec(normalizedText);
  if (!match) return TIMES_BY_WORD.get(normalizedText) ?? null;

  const [, hoursText, minutes = '00', dayPeriod] = match;
  let hours = Number(hoursText);
  const contradictsDayPeriod =
    (dayPeriod === 'a' && hours > 12) || (dayPeriod === 'p' && hours === 0);
  if (hours > 23 || Number(minutes) > 59 || contradictsDayPeriod) return null;
  if (dayPeriod) hours = (hours % 12) + (dayPeriod === 'p' ? 12 : 0);
  return `${String(hours).padStart(2, '0')}:${minutes}`;
}
