// How the text around a span marks it as a restaurant's name, or as something else.
import { doRangesOverlap, hasSyllabicScript, type TextRange } from '../venues/names.js';
import type { Post } from './post.js';
import type { Features } from './weights.js';

const CONTEXT_LENGTH = 60;

const PIN = String.raw`(?:📍|📌|🏠|🏡|🗺|🚩|(?:\b(?:location|where|name|restaurant|place|spot|venue|address|adresse)|店名|店舗名|場所|住所|상호|위치|주소) ?[:：】])`;
export const PINNED_LINE_PATTERN = new RegExp(`${PIN}[^\n#]*$`, 'iu');
const PUNCTUATION = String.raw`[^\p{L}\d\n]`;

/** The rest of the clause names other restaurants than the post's subject. */
const CLAUSE_CONTEXTS = [
  '(?:team|people|folks|minds?|chefs?|owners?|creators?|founders?|group) (?:behind|of|from)',
  String.raw`(?:sister|sibling)(?: \w+)? (?:of|to)`,
  String.raw`formerly|previously|alum\w* of|worked at|used to (?:be|run|own|work)`,
  String.raw`inspired by|copycat|(?!oth|rath)\w{2,8}er than|similar to|reminds me of|compared? (?:to|with)`,
];
/** The next name is a neighbor, a predecessor or a credit. */
const NAME_CONTEXTS = [
  String.raw`\b(?:near|next to|next door to|opposite|across from|walk from|steps from|right by|past)`,
  String.raw`\b(?:ex|former|credits?(?: to)?|follow|photo by|video by)`,
  String.raw`\b(?:the old|move over|forget|alternatives|instead of|(?:just|tastes?) like|if you (?:love|like)d?)`,
  '📸|📷|🎥|🎧|♫',
];

/** Patterns of the text that precedes a span. */
const BEFORE = {
  pin: new RegExp(`${PIN}${PUNCTUATION}{0,8}$|店舗?名[^\n]{0,14}】\\s*$`, 'iu'),
  pinnedName: new RegExp(`${PIN} ?(\\p{L}[\\p{L}\\d '’&-]{1,30})[(（/|]? ?$`, 'iu'),
  lineStart: new RegExp(`\n${PUNCTUATION}{0,12}$`, 'u'),
  itemNumber: new RegExp(
    String.raw`(?:(?<![\d$£€.:/])\d{1,2}(?:[.)]|\uFE0F?\u20E3)|[①-⑳])${PUNCTUATION}{0,4}$`,
    'u',
  ),
  bullet: new RegExp(`(?:[•▪◦]|\n ?[-*–])${PUNCTUATION}{0,4}$`, 'u'),
  // A parenthesis after Japanese or Korean text holds the name in Latin letters.
  openingBracket: /[【「『《[]\s?$|[^\0-\u2fff] ?[(（]$/u,
  introduction: /(?:\b(?<!located )(?:at|called|named|chez|bei)|@) (?:the )?[“"]?$/i,
  enumeration: /(?:[,:、]| and| &|\p{Extended_Pictographic}) ?$/u,
  locative: /\b(?:in|inside|heart of) (?:the )?$/i,
  preposition:
    /\b(?:from|to|by|try|tried|trying|visit|visited|visiting|out|is|its|it['’]s) (?:the )?$/i,
  context: new RegExp(
    `(?:\\b(?:${CLAUSE_CONTEXTS.join('|')})\\b[^.!?:;,–—)\n📍]{0,40}|(?:${NAME_CONTEXTS.join('|')})[: -]{0,3}(?:the )?)$`,
    'iu',
  ),
};

/** Patterns of the text that follows a span. */
const AFTER = {
  lineEnd: new RegExp(`^${PUNCTUATION}{0,12}\n`, 'u'),
  closingBracket: /^\s?[】」』》\])）]/u,
  predicate:
    /^(?:['’]s)?,? (?:is|has|serves|offers|opened|just|located|in|on|brings|specializes)\b/i,
  // Japanese and Korean put "at" and "to" after the noun.
  postposition: /^(?:さん|[にへ]行|にて|で(?![すしきも])|에서|에? 다녀)/,
  enumeration: /^(?:[,、.!\n]| and | & | \(| #)/,
  price: /^[ (/:–-]{1,4}[$£€¥]\d/,
  addressGap: /^[^\p{L}\d]{0,8}(?:address|adresse|at)?[^\p{L}\d]{0,4}$/iu,
};

export function getTextBefore(post: Post, { start }: TextRange): string {
  const text = post.text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  return start < CONTEXT_LENGTH ? `\n${text}` : text;
}

export function getTextAfter(post: Post, { end }: TextRange): string {
  return post.text.slice(end, end + CONTEXT_LENGTH);
}

function isBesideAddress(post: Post, range: TextRange, address: TextRange): boolean {
  // Apart from a handle, what follows an address is its locality.
  const canBeLocality = range.start > address.start && post.text[range.start] !== '@';
  if (canBeLocality || doRangesOverlap(address, range)) return false;
  const gap = post.text.slice(
    Math.min(address.end, range.end),
    Math.max(address.start, range.start),
  );
  return AFTER.addressGap.test(gap);
}

/** The pinned name that `range` repeats in another script, as in "📍 Haneul Guksu 하늘국수". */
export function findTranslatedName(post: Post, range: TextRange): string | undefined {
  const pinnedName = BEFORE.pinnedName.exec(getTextBefore(post, range))?.[1];
  if (!pinnedName) return undefined;
  const isSyllabic = hasSyllabicScript(post.text.charAt(range.start));
  return hasSyllabicScript(pinnedName) === isSyllabic ? undefined : pinnedName.trim();
}

export function isIntroduced(post: Post, range: TextRange): boolean {
  const before = getTextBefore(post, range);
  return BEFORE.introduction.test(before) || BEFORE.preposition.test(before);
}

export function detectCues(post: Post, range: TextRange): Features {
  const before = getTextBefore(post, range);
  const after = getTextAfter(post, range);
  const addresses = [...post.addresses, ...post.blockAddresses];
  const isAtLineStart = BEFORE.lineStart.test(before);
  return {
    pinned:
      BEFORE.pin.test(before) ||
      !!findTranslatedName(post, range) ||
      addresses.some(address => isBesideAddress(post, range, address)),
    listItem: BEFORE.itemNumber.test(before) || BEFORE.bullet.test(before),
    numbered: BEFORE.itemNumber.test(before),
    bracketed: BEFORE.openingBracket.test(before) && AFTER.closingBracket.test(after),
    atLineStart: isAtLineStart,
    wholeLine: isAtLineStart && AFTER.lineEnd.test(after),
    introduced: BEFORE.introduction.test(before),
    afterPreposition: BEFORE.preposition.test(before) || AFTER.postposition.test(after),
    enumerated: BEFORE.enumeration.test(before) && AFTER.enumeration.test(after),
    afterColon: before.endsWith(': '),
    afterLocative: BEFORE.locative.test(before),
    beforePredicate: AFTER.predicate.test(after),
    beforePrice: AFTER.price.test(after),
    namedAsContext: BEFORE.context.test(before),
    insideAddress: addresses.some(({ start, end }) => start <= range.start && range.start < end),
  };
}
