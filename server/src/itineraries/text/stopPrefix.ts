import { findTime, type WrittenTime } from '../writtenTimes.js';
import { trimSeparators } from './punctuation.js';
import { matchWords, STOP_LABELS } from './vocabulary.js';

/** A line split as "12:30 – Lunch: Kumo Ramen, cash only": time, label, body. */
export interface PrefixedText {
  time?: WrittenTime;
  label?: string;
  body: string;
}

const STOP_NUMBER = /^(?:\d{1,2}[.)] |(?:stop|parada) \d{1,2}\b)/i;
const LABEL = `(?:(?:early|late|mid|quick|light|por la|media)[- ])?${matchWords(STOP_LABELS)}`;
// Punctuation, a time or a preposition must follow: "Breakfast Club" and "Night Market" are names.
const LEADING_LABEL = new RegExp(
  String.raw`^(${LABEL}(?:(?: ?[/&] ?| and | y | )${LABEL})?(?: break| stop| options)?)` +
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
  const body = trimSeparators(text.replace(STOP_NUMBER, ''));
  const afterFirstLabel = removeLeadingLabel(removeLeadingTime({ body }));
  return removeLeadingLabel(removeLeadingTime(afterFirstLabel));
}

export function hasTimeOrLabel(text: string): boolean {
  const { time, label } = splitPrefix(text);
  return Boolean(time ?? label);
}
