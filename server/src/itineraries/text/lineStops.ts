import { findTime, type WrittenTime } from '../writtenTimes.js';
import type { InlineText } from './lines.js';
import { joinNotes, trimSeparators } from './punctuation.js';
import { findFallbackNames, findStopNames, getLeadingPhrase } from './stopNames.js';
import { splitPrefix, type PrefixedText } from './stopPrefix.js';
import { matchWords, SEQUENCE_WORDS, VISIT_VERBS } from './vocabulary.js';

export interface LineStop {
  name: string;
  time?: WrittenTime;
  label?: string;
  note: string;
  address?: string;
}

// A period after a short capitalized word or a single letter is an abbreviation: "St. John", "p.m."
const SENTENCE_END =
  /(?<=[.!?])(?<!(?:^|\P{L})(?:\p{Lu}\p{Ll}?|Mrs|\p{Ll})\.|^\d+\.) (?=[\p{Lu}¡¿])/u;
const SEQUENCE_SEPARATOR = new RegExp(
  `; | ?→ ?|,? (?:and |y )?${matchWords(SEQUENCE_WORDS)},? `,
  'iu',
);
/** The conjunction in "lunch at Luigi's and dinner at Kumo Ramen". */
const CLAUSE_CONJUNCTION = new RegExp(
  String.raw`,? (?:and|y) (?=(?:(?:\p{Ll}+ ){1,4}(?:at|to|en)|${VISIT_VERBS}) (?:the |el |la )?\p{Lu})`,
  'u',
);
const OPENING_HOURS_WORD = new RegExp(
  matchWords('opens?|closes?|until|till|before|after|by|hours|abre|cierra|hasta|antes|despu[eé]s'),
  'iu',
);

/** Finds when a stop is visited, which the time in "closes at 5 pm" is not. */
function findVisitTime(text: string): WrittenTime | undefined {
  const match = findTime(text);
  return match && !OPENING_HOURS_WORD.test(text.slice(0, match.index)) ? match.time : undefined;
}

function createStop(name: string, { time, label, body }: PrefixedText): LineStop {
  if (!body.startsWith(name)) return { name, label, time: time ?? findVisitTime(body), note: body };

  const description = trimSeparators(body.slice(name.length));
  if (time) return { name, label, time, note: description };
  const suffix = splitPrefix(description);
  const suffixTime = suffix.time ?? findVisitTime(description);
  return { name, label: label ?? suffix.label, time: suffixTime, note: suffix.body };
}

function splitClauses(text: string): string[] {
  return text
    .split(SENTENCE_END)
    .flatMap(sentence => sentence.split(SEQUENCE_SEPARATOR))
    .flatMap(step => step.split(CLAUSE_CONJUNCTION));
}

/** Reads the stops that `line` names. A clause without a name becomes part of a note. */
export function readNamedStops(line: InlineText): LineStop[] {
  const stops: LineStop[] = [];
  const leadingClauses: PrefixedText[] = [];
  for (const [index, clause] of splitClauses(line.text).entries()) {
    const prefixed = splitPrefix(clause);
    const names = findStopNames(prefixed.body, line.highlights);
    const [name, ...otherNames] = names[0] || index > 0 ? names : findFallbackNames(clause);
    const lastStop = stops.at(-1);
    // A one-word sentence, such as "Unmissable.", is capitalized without being a name.
    const isRemark = lastStop && /^\S+[.!]$/.test(clause) && line.text.includes(`. ${clause}`);

    if (name && !isRemark) {
      const stop = createStop(name, prefixed);
      stops.push(otherNames.length > 0 ? { ...stop, note: prefixed.body } : stop);
      stops.push(...otherNames.map(otherName => ({ name: otherName, note: '' })));
    } else if (lastStop) {
      lastStop.note = joinNotes([lastStop.note, clause]);
    } else {
      leadingClauses.push(prefixed);
    }
  }

  const [firstStop] = stops;
  if (firstStop) {
    firstStop.time ??= leadingClauses[0]?.time;
    firstStop.label ??= leadingClauses[0]?.label;
    firstStop.note = joinNotes([...leadingClauses.map(clause => clause.body), firstStop.note]);
  }
  return stops;
}

/** Reads text such as "10:00 Free time" as one stop, whose name is its first phrase. */
export function readPhraseAsStop(prefixed: PrefixedText): LineStop {
  return createStop(getLeadingPhrase(prefixed.body), prefixed);
}
