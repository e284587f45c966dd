import { trimEnd, trimStart } from 'es-toolkit';

const LEADING_SEPARATORS = [...' -–—:;,.|·•)]'];
const TRAILING_SEPARATORS = [...' -–—:;,|·•(['];
const EMPTY_BRACKETS = /[([] ?[)\]]/g;
const SEPARATOR_AFTER_SENTENCE = /(?<=[.!?]) · /g;
const ENCLOSING_PARENTHESES = /^\(([^()]*)\)\.?$/;
const LISTED_NAME_SEPARATOR =
  /(?<=[\p{Lu}\p{Lo})]\S{0,30})(?:,(?: and| y)?| [·•|/]) (?=[\p{Lu}\p{Lo}\d])(?![^(]*\))/gu;

/** Rewrites "Roscioli, Pantheon" with semicolons, which always separate stops. */
export function separateListedNames(text: string): string {
  return text.replace(LISTED_NAME_SEPARATOR, '; ');
}

/** Removes the punctuation that remains around `text` after a date, time or name is cut out. */
export function trimSeparators(text: string): string {
  const startTrimmedText = trimStart(text.replace(EMPTY_BRACKETS, ''), LEADING_SEPARATORS);
  return trimEnd(startTrimmedText, TRAILING_SEPARATORS).replace(ENCLOSING_PARENTHESES, '$1');
}

export function isSentence(text: string): boolean {
  return /[.!?]$/.test(text);
}

export function joinNotes(notes: (string | undefined)[]): string {
  return notes.filter(Boolean).join(' · ').replace(SEPARATOR_AFTER_SENTENCE, ' ');
}

export function truncateText(text: string, maxLength: number): string {
  return text.length > maxLength ? `${text.slice(0, maxLength - 1).toWellFormed()}…` : text;
}
