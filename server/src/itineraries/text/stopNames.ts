import { uniq } from 'es-toolkit';
import { trimSeparators } from './punctuation.js';
import { splitPrefix } from './stopPrefix.js';
import {
  ITEM_INTRODUCERS,
  matchWords,
  NAME_PARTICLES,
  PLACE_INTRODUCERS,
  VISIT_VERBS,
  WEAK_PLACE_INTRODUCERS,
} from './vocabulary.js';

// \p{Lo} covers scripts without case, such as Japanese.
const NAME_WORD = String.raw`(?:St\.|Mt\.|Dr\.|Mrs?\.|\p{Lu}\.|[\p{Lu}\p{Lo}][\p{L}\p{N}\p{M}'’&-]*)`;
const NAME_NUMBER = String.raw`\d+(?=$|[,;)]|\.$| [-–—(]| de \p{Lu})`;
const PROPER_NAME = `${NAME_WORD}(?: (?:(?:${NAME_PARTICLES}) ){0,2}(?:${NAME_WORD}|${NAME_NUMBER}))*`;
const ARTICLE = '(?:(?:the|el|la|los|las) )?';
const LIST_SEPARATOR = String.raw`(?:,? (?:\+|or|o|and|y) |, )${ARTICLE}`;
/** One name, or several as in "Roscioli, Pantheon and Giolitti". */
const NAME_LIST = `(?:(?<=the )de )?${PROPER_NAME}(?:${LIST_SEPARATOR}${PROPER_NAME})*`;
const LEADING_NAME_LIST = new RegExp(`^${ARTICLE}(${NAME_LIST})`, 'u');
// A conjunction beside a single word is in a name: "Salt & Straw", "Victoria and Albert Museum".
const NAME_SEPARATOR = new RegExp(
  String.raw`(?:,? (?:\+|or|o) |, (?:and |y )?| (?:and|y) (?<=, [^,]+))${ARTICLE}|` +
    String.raw`(?:(?<=\S \S+) (?:and|y|&) ${ARTICLE}| and the | y (?:el|la) )(?=\p{Lu}\S* )`,
  'u',
);
const NAME_WITH_DISTRICT = /^([^,]+), (?!.*(?:,| and | or | y | o ))/;
const PLACE_INTRODUCER = new RegExp(`(?:${matchWords(PLACE_INTRODUCERS)}|@) `, 'giu');
const WEAK_PLACE_INTRODUCER = new RegExp(`${matchWords(WEAK_PLACE_INTRODUCERS)} `, 'giu');
const LEADING_VISIT_VERB = new RegExp(`^(?:${VISIT_VERBS})(?: (?!of )(?:the )?|$)`, 'i');
const ITEM_PHRASE = new RegExp(`${matchWords(ITEM_INTRODUCERS)}.*?(?= (?:at|en) |$)`, 'iu');
const DESCRIPTION_SEPARATOR = / [-–|·] | ?— ?|: /;
const NAME_END = new RegExp(
  String.raw`${DESCRIPTION_SEPARATOR.source}| ?\(|, |[.!]$| (?:(?:at|a las?) )?(?=\d\d?(?::\d\d| ?[ap]m\b| de la ))`,
  'i',
);

/** Returns the start of `text`, up to the punctuation or time that follows a name. */
export function getLeadingPhrase(text: string): string {
  return text.split(NAME_END, 1)[0] || text;
}

export function removeVisitVerb(text: string): string {
  return text.replace(LEADING_VISIT_VERB, '');
}

/** Of "Jumbo Seafood, Riverside Point", which is not a list, it returns the first name. */
function readLeadingNames(text: string): string[] {
  const nameList = LEADING_NAME_LIST.exec(text)?.[1];
  if (!nameList) return [];
  return (NAME_WITH_DISTRICT.exec(nameList)?.[1] ?? nameList).split(NAME_SEPARATOR);
}

function findNamesAfter(introducer: RegExp, text: string): string[] {
  for (const match of text.matchAll(introducer)) {
    const names = readLeadingNames(text.slice(match.index + match[0].length));
    if (names.length > 0) return names;
  }
  return [];
}

/** Finds the name in "Kumo Ramen, cash only", "Walk to Kumo Ramen" or "Kumo Ramen for lunch". */
function findPlainNames(text: string): string[] {
  const subject = removeVisitVerb(text);
  const leadingNames = readLeadingNames(subject);
  const [firstName = ''] = leadingNames;
  const introducedNames = findNamesAfter(PLACE_INTRODUCER, text);
  if (/ at (?:the )?\p{Lu}/u.test(getLeadingPhrase(subject))) return introducedNames;
  // The first word of any sentence is capitalized, so one word before others is not a name.
  const isName = /^\S+ (?!the )/.test(firstName) || getLeadingPhrase(subject) === firstName;
  return isName || leadingNames.length > 1 ? leadingNames : introducedNames;
}

function findHighlightedNames(text: string, highlights: string[]): string[] {
  return highlights
    .map(highlight => splitPrefix(highlight).body.replace(/\.$/, ''))
    .filter(name => /\p{L}/u.test(name) && text.includes(name))
    .filter(name => text.startsWith(name) || /[\p{Lu}\p{Lo}]/u.test(name))
    .map(name => (name.includes(' at ') ? (findPlainNames(name)[0] ?? name) : name))
    .flatMap(name => removeVisitVerb(name) || []);
}

function findNames(text: string, highlights: string[]): string[] {
  const highlightedNames = uniq(findHighlightedNames(text, highlights));
  return highlightedNames.length > 0 ? highlightedNames : findPlainNames(trimSeparators(text));
}

/** For a clause whose body has no name: "Lunch at Oink for pork", "Street food on Yaowarat Road". */
export function findFallbackNames(clause: string): string[] {
  const phrase = getLeadingPhrase(splitPrefix(clause).body);
  if (/ (?:at|en|@) $/.test(clause.slice(0, clause.indexOf(phrase))))
    return readLeadingNames(phrase);
  return findNamesAfter(WEAK_PLACE_INTRODUCER, phrase).filter(name => name.includes(' '));
}

/** Finds the places that `clause` names: those in `highlights`, or else its proper names. */
export function findStopNames(clause: string, highlights: string[]): string[] {
  const placeText = clause.replace(ITEM_PHRASE, '');
  const [head = '', description = ''] = placeText.split(DESCRIPTION_SEPARATOR);

  // In "Hidden gem: Kissa Aoi" the head is a label that the vocabulary lacks.
  const headNames = findNames(head, highlights);
  const isHeadLabel = headNames.length === 0 || (headNames[0] === head && !findPlainNames(head)[0]);
  const descriptionNames = isHeadLabel ? findNames(description, highlights) : [];
  return descriptionNames.length > 0 ? descriptionNames : headNames;
}
