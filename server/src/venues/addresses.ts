import transliterate from 'any-ascii';
import { doRangesOverlap, getMatchRange, splitWords, type TextRange } from './names.js';
import { normalizeKoreanConsonants } from './romanization.js';
import { createWordSet } from './vocabulary.js';

/** House numbers this close are taken for one building, which can have several entrances. */
const NEARBY_NUMBER_DIFFERENCE = 12;

const TRAILING_TYPES =
  'street|st|avenue|ave|av|road|rd|boulevard|blvd|drive|dr|lane|ln|place|pl|parkway|pkwy|highway|hwy|square|sq|plaza|terrace|crescent|turnpike|tpke|way|row|quay|yards|yard|mews|parade|court|crt|circle|plz|promenade|esplanade|concourse';
const LEADING_TYPES =
  'rue|avenue|ave|av|boulevard|bd|quai|chaussée|passage|via|viale|piazza|calle|carrer|avenida|rua|jalan|highway|hwy';
const HOUSE_NUMBER = String.raw`(?<![\p{L}\d$£€#.:/-])(?<number>\d{1,5}(?:-\d{1,4})?)[a-z]?`;
const STREET_WORD = String.raw`(?!(?:of|in|at|on|to|for|and|from|this|best|mins?|minutes?) )[\p{L}\d'’]{1,20}\.?`;
const WORD_END = String.raw`(?![\p{L}\d])`;

const STREET_ADDRESS_PATTERNS = [
  // 418 SE Alder St
  String.raw`${HOUSE_NUMBER},? +(?<street>(?:${STREET_WORD} +){1,3}?)(?:${TRAILING_TYPES})${WORD_END}(?! food)`,
  // 1271 Broadway
  String.raw`${HOUSE_NUMBER} +(?<street>(?:${STREET_WORD} )?(?:[a-z]{5,12}(?<!a)way|bowery))${WORD_END}`,
  // 12 rue de Rivoli
  String.raw`${HOUSE_NUMBER}(?: bis)?,? +(?:${LEADING_TYPES})\.? +(?<street>(?:(?:de|du|des|la|del|della|of|the) )*[\p{L}\d'’]{1,20})`,
  // Kronenstraße 66
  String.raw`(?<!\p{L})(?<street>\p{L}{3,25}?)[ -]?(?:straße|strasse|str\.?|platz|allee|damm|ufer|gasse|weg|straat|laan) (?<number>\d{1,3}(?:-\d{1,3})?)`,
  // 29 Myeongdong 10-gil
  String.raw`${HOUSE_NUMBER},? +(?<street>[a-z]{3,20}(?:-(?:dae)?ro)?(?: \d{1,3}[a-z]{0,2})?-(?:gil|daero|ro))${WORD_END}`,
  // 도화길 43
  String.raw`(?<![가-힣])(?<street>[가-힣]{1,10}\d{0,3}[로길](?: ?\d{1,3}[가-힣]?길)?) ?(?<number>\d{1,4}(?:-\d{1,3})?)(?![\d가-힣])`,
].map(pattern => new RegExp(pattern, 'giu'));

const STREET_PATTERN = new RegExp(
  String.raw`(?<![\p{L}\d])[\p{L}\d]{2,20}(?= (?:${TRAILING_TYPES})${WORD_END})|(?<=\bon )\p{L}{4,20}`,
  'giu',
);

/** How an address starts in Japan and Korea: with a postcode, a floor, a block or a ward. */
const BLOCK_ADDRESS_STARTS = [
  '〒',
  String.raw`\bB?\d{1,2}F\b`,
  String.raw`\d{1,2}[ -]?(?:ch[oō]me|丁目)`,
  String.raw`(?<![\d-])\d{1,2}[-−]\d{1,3}[-−]\d{1,2}\b`,
  String.raw`(?:\b\d[\d-]{0,6} (?:\w{2,20},? ){0,2})?\b\w{2,20}-(?:cho|machi|ku|shi|gu|gil)\b`,
  String.raw`\p{sc=Han}{2,8}[市区](?=\p{sc=Han}{1,8}[\d０-９])`,
  String.raw`(?:[가-힣]{2,5} )?[가-힣]{1,3}구(?= [가-힣\d]{1,12}[로길동])`,
];
const BLOCK_ADDRESS_PATTERN = new RegExp(
  String.raw`(?:${BLOCK_ADDRESS_STARTS.join('|')})[^\n#@(（|｜\p{Extended_Pictographic}]{0,100}`,
  'giu',
);

/** British and Canadian postcodes, each of which covers a few buildings. */
const PRECISE_POSTCODE_PATTERN =
  /\b(?:[A-Z]{1,2}\d[A-Z\d]? ?\d[A-Z]{2}|[A-Z]\d[A-Z] ?\d[A-Z]\d)\b/g;
/** Five-digit postcodes, each of which covers a district. */
const DISTRICT_POSTCODE_PATTERN = /(?<![\d$¥₩.-])\b\d{5}\b/g;

const STREET_MODIFIERS = createWordSet(`
  n s e w ne nw se sw north south east west northeast northwest southeast southwest
  st saint de du des la del della of the
`);
const KOREAN_STREET_PATTERN = /(?:[로길]|-(?:gil|daero|ro))$/i;
const ORDINAL_WORDS = 'first second third fourth fifth sixth seventh eighth ninth tenth'.split(' ');

export interface StreetAddress extends TextRange {
  /** Digits, or a hyphenated pair such as `72-74`. */
  number: string;
  /** The street's first identifying word: `35` for "West 35th Street". */
  street: string;
}

export interface Postcode extends TextRange {
  code: string;
  isPrecise: boolean;
}

function normalizeStreet(streetName: string): string {
  const words = splitWords(streetName);
  if (KOREAN_STREET_PATTERN.test(streetName)) {
    return normalizeKoreanConsonants(transliterate(words.join('')).toLowerCase());
  }
  const word = words.find(candidate => !STREET_MODIFIERS.has(candidate)) ?? words.join('');
  if (ORDINAL_WORDS.includes(word)) return String(ORDINAL_WORDS.indexOf(word) + 1);
  return word.replace(/(?<=^\d+)(st|nd|rd|th)$/, '');
}

export function parseStreetAddresses(text: string): StreetAddress[] {
  const addresses: StreetAddress[] = [];
  if (!/\d/.test(text)) return addresses;
  for (const match of STREET_ADDRESS_PATTERNS.flatMap(pattern => [...text.matchAll(pattern)])) {
    const { number = '', street = '' } = match.groups ?? {};
    const range = getMatchRange(match);
    if (addresses.some(address => doRangesOverlap(address, range))) continue;
    addresses.push({ ...range, number, street: normalizeStreet(street) });
  }
  return addresses;
}

/** The streets that `text` may name without a house number: "Alder St", "on Hawthorne". */
export function parseStreets(text: string): string[] {
  return [...text.matchAll(STREET_PATTERN)].map(([streetName]) => normalizeStreet(streetName));
}

/** The addresses that have blocks instead of streets. Few venues have one to compare with. */
export function findBlockAddresses(text: string): TextRange[] {
  return [...text.matchAll(BLOCK_ADDRESS_PATTERN)].map(getMatchRange);
}

/** Whether `words` hold the number and street of `address`, as "418 Alder" does, in any form. */
export function containsAddress(words: string[], address: StreetAddress): boolean {
  const index = words.indexOf(address.number);
  return index >= 0 && normalizeStreet(words.slice(index + 1).join(' ')) === address.street;
}

export function parsePostcodes(text: string): Postcode[] {
  return [PRECISE_POSTCODE_PATTERN, DISTRICT_POSTCODE_PATTERN].flatMap(pattern =>
    [...text.matchAll(pattern)].map(match => ({
      ...getMatchRange(match),
      code: match[0].replace(' ', ''),
      isPrecise: pattern === PRECISE_POSTCODE_PATTERN,
    })),
  );
}

export function compareStreetAddresses(
  first: StreetAddress,
  second: StreetAddress,
): 'same' | 'nearby' | 'different' {
  if (first.street !== second.street) return 'different';
  const [firstDigits, secondDigits] = [
    first.number.replace('-', ''),
    second.number.replace('-', ''),
  ];
  const isRangeEnd =
    first.number.split('-').includes(second.number) ||
    second.number.split('-').includes(first.number);
  if (firstDigits === secondDigits || isRangeEnd) return 'same';
  const difference = Math.abs(Number(firstDigits) - Number(secondDigits));
  return difference <= NEARBY_NUMBER_DIFFERENCE ? 'nearby' : 'different';
}

/** The index keys of the street addresses and precise postcodes in `text`. */
export function listAddressKeys(text: string): string[] {
  return [
    ...parseStreetAddresses(text).map(({ number, street }) => `${parseInt(number)} ${street}`),
    ...parsePostcodes(text).flatMap(({ code, isPrecise }) => (isPrecise ? [code] : [])),
  ];
}
