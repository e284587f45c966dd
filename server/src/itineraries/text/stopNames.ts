import { uniq } from 'es-toolkit';
import { trimSeparators } from './punctuation.js';
import { splitPrefix } from './stopPrefix.js';
import {
  DISH_INTRODUCERS,
  matchWords,
  NAME_PARTICLES,
  PLACE_INTRODUCERS,
  VISIT_VERBS,
} from './vocabulary.js';

// \p{Lo} covers scripts without case, such as Japanese.
const NAME_WORD = String.raw`(?:St\.|Mt\.|Dr\.|Mrs?\.|\p{Lu}\.|[\p{Lu}\p{Lo}][\p{L}\p{N}\p{M}'’&-]*)`;
const NAME_NUMBER = String.raw`\d+(?=$|[,;)]|\.$| [-–—(])`;
const PROPER_NAME = `${NAME_WORD}(?: (?:(?:${NAME_PARTICLES}) ){0,2}(?:${NAME_WORD}|${NAME_NUMBER}))*`;
const LEADING_PROPER_NAME = new RegExp(`^(?:(?:the|el|la|los|las) )?(${PROPER_NAME})`, 'u');
const ONLY_PROPER_NAMES = new RegExp(`^${PROPER_NAME}(?: (?:and|y) ${PROPER_NAME})?$`, 'u');
const PLACE_INTRODUCER = new RegExp(`(?:${matchWords(PLACE_INTRODUCERS)}|@) `, 'giu');
const LEADING_VISIT_VERB = new RegExp(`^(?:${VISIT_VERBS}) (?:the )?`, 'i');
const DISH_INTRODUCER = new RegExp(matchWords(DISH_INTRODUCERS), 'iu');
const NAME_LIST_MARKER = / (?:\+|or|o) |, .*\b(?:and|y) /;
const NAME_LIST_SEPARATOR = /,? (?:\+|or|o|and|y) |, /;
const DESCRIPTION_SEPARATOR = / [-–|·] | ?— ?|: /;
const NAME_END = new RegExp(
  String.raw`${DESCRIPTION_SEPARATOR.source}| ?\(|, |[.!]$| (?:(?:at|a las?) )?(?=\d\d?(?::\d\d| ?[ap]m\b| de la ))`,
  'i',
);

/** Returns the start of `text`, up to the punctuation or time that follows a name. */
export function getLeadingPhrase(text: string): string {
  return text.split(NAME_END, 1)[0] || text;
}

function findIntroducedName(text: string): string | undefined {
  for (const introducer of text.matchAll(PLACE_INTRODUCER)) {
    const name = LEADING_PROPER_NAME.exec(text.slice(introducer.index + introducer[0].length))?.[1];
    if (name) return name;
  }
  return undefined;
}

/** Finds the name in "Kumo Ramen, cash only", "Walk to Kumo Ramen" or "Kumo Ramen for lunch". */
function findPlainName(text: string): string | undefined {
  const phrase = getLeadingPhrase(text).replace(LEADING_VISIT_VERB, '');
  if (ONLY_PROPER_NAMES.test(phrase)) return phrase;

  // The first word of any sentence is capitalized, so one word does not make a name.
  const leadingName = LEADING_PROPER_NAME.exec(phrase)?.[1];
  const hasLeadingName = leadingName && /^\S+ (?!the )/.test(leadingName);
  const hasVenuePreposition = phrase.startsWith(`${leadingName} at `);
  const introducedName = findIntroducedName(text);
  return hasLeadingName && !(hasVenuePreposition && introducedName) ? leadingName : introducedName;
}

/** Finds the names in "Pujol or Contramar" and "Roscioli, Pantheon and Giolitti". */
function findListedNames(text: string): string[] {
  if (!NAME_LIST_MARKER.test(text)) return [];
  const phrases = text
    .split(NAME_LIST_SEPARATOR)
    .map(getLeadingPhrase)
    .map(phrase => phrase.replace(LEADING_VISIT_VERB, ''));
  return phrases.every(phrase => ONLY_PROPER_NAMES.test(phrase)) ? phrases : [];
}

function findHighlightedNames(text: string, highlights: string[]): string[] {
  return highlights
    .map(highlight => splitPrefix(highlight).body.replace(/\.$/, ''))
    .filter(name => /\p{L}/u.test(name) && text.includes(name))
    .filter(name => text.startsWith(name) || /[\p{Lu}\p{Lo}]/u.test(name))
    .map(name => (name.includes(' at ') ? (findIntroducedName(name) ?? name) : name))
    .map(name => name.replace(LEADING_VISIT_VERB, ''));
}

function findNames(text: string, highlights: string[]): string[] {
  const plainName = findPlainName(trimSeparators(text));
  const candidates = [
    uniq(findHighlightedNames(text, highlights)),
    findListedNames(text),
    plainName ? [plainName] : [],
  ];
  return candidates.find(names => names.length > 0) ?? [];
}

/** Finds the places that `clause` names: those in `highlights`, or else its proper names. */
export function findStopNames(clause: string, highlights: string[]): string[] {
  const [beforeDishes = ''] = clause.split(DISH_INTRODUCER, 1);
  const [head = '', description = ''] = beforeDishes.split(DESCRIPTION_SEPARATOR, 2);

  // In "Hidden gem: Kissa Aoi" the head is a label that the vocabulary lacks.
  const headNames = findNames(head, highlights);
  const isHeadLabel = headNames.length === 0 || (headNames[0] === head && !findPlainName(head));
  const descriptionNames = isHeadLabel ? findNames(description, highlights) : [];
  return descriptionNames.length > 0 ? descriptionNames : headNames;
}
