import { findTime, type WrittenTime } from '../writtenTimes.js';
import { trimSeparators } from './punctuation.js';
import { matchWords, NAME_LABELS, STOP_LABELS } from './vocabulary.js';

/** A line split as "12:30 – Lunch: Kumo Ramen, cash only": time, label, body. */
export interface PrefixedText {
  time?: WrittenTime;
  label?: string;
  body: string;
}

/** "2.", "Stop 2", "Option B" and "Restaurant:" say nothing about the stop that follows. */
const STOP_MARKER = new RegExp(
  String.raw`^(?:\d\d?[.)] |(?:stop|parada|option|opci[oó]n) (?:\d\d?|[a-d])\b|(?:${NAME_LABELS}):)`,
  'i',
);
const LABEL = `(?:(?:early|late|mid|quick|light|por la|media)[- ])?${matchWords(STOP_LABELS)}`;
const LABEL_SUFFIX = '(?:break|stop|option|idea|pick|recommendation|suggestion)s?';
// Punctuation, a time or a preposition must follow: "Breakfast Club" and "Night Market" are names.
const LEADING_LABEL = new RegExp(
  String.raw`^(${LABEL}(?:(?: ?[/&] ?| and | y | )${LABEL})?(?: ${LABEL_SUFFIX})?)` +
    String.raw`(?:$|(?= ?[:(|·–—,]| [-\d]| at \d| a las? \d)| (?:at|en|@) )`,
  'iu',
);

function removeLeadingTime(prefixed: PrefixedText): PrefixedText {
  const text = prefixed.body.replace(/^[([]/, '');
  const match = findTime(text);
  if (prefixed.time || match?.index !== 0) return prefixed;
  return { ...prefixed, time: match.time, body: trimSeparators(text.slice(match.text.length)) };
}

function removeLeadingLabel(prefixed: PrefixedText): PrefixedText {
  const match = LEADING_LABEL.exec(prefixed.body);
  if (!match) return prefixed;
  return {
    ...prefixed,
    label: match[1],
    body: trimSeparators(prefixed.body.slice(match[0].length)),
  };
}

/** Of two labels, as in "Evening: dinner at Luigi's", the second is kept. */
export function splitPrefix(text: string): PrefixedText {
  const body = trimSeparators(text.replace(STOP_MARKER, ''));
  const afterFirstLabel = removeLeadingLabel(removeLeadingTime({ body }));
  return removeLeadingLabel(removeLeadingTime(afterFirstLabel));
}

export function hasTimeOrLabel(text: string): boolean {
  const { time, label } = splitPrefix(text);
  return Boolean(time ?? label);
}
