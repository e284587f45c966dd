import { groupBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import type { Area } from '../db/schema/venues.js';
import { findAreasByKeys, getProminence, MAX_AREA_WORD_COUNT } from '../venues/areas.js';
import { doRangesOverlap, hasSyllabicScript, listNgrams, normalizeName } from '../venues/names.js';
import { findRegions, isInRegion, type Region } from '../venues/regions.js';
import { FOOD_WORDS, isOrdinaryWord } from '../venues/vocabulary.js';
import { getTextAfter, getTextBefore, PINNED_LINE_PATTERN } from './cues.js';
import { isTag, type Span } from './extractSpans.js';
import { AREA_ABBREVIATIONS, DISTRICT_KEYS_BY_ABBREVIATION, isTopicWord } from './lexicon.js';
import type { Post } from './post.js';
import { isKnownWord } from './segmentTag.js';
import { AREA_VOTES } from './weights.js';

const MIN_LARGE_CITY_POPULATION = 250_000;
const MIN_POSSESSIVE_POPULATION = 500_000;
const MIN_KEY_LENGTH = 4;
const MAX_ADDRESS_TAIL_LENGTH = 25;
const SYLLABIC_PREFIX_LENGTHS = [2, 3];
const LOCATIVE_PATTERN = /\b(?:in|in the|downtown)[^\p{L}\d\n]{1,6}$/iu;
/** The state or country after a city, as in "Portland, Maine" or "Austin TX". */
const QUALIFIER_PATTERN =
  /^,? (?:([A-Z]{2,3})\b|([A-Z][a-z]{3,})|((?:New|North|South) [A-Z][a-z]+))/;
/** What follows a city that names a dish's origin or a street. */
const ATTRIBUTIVE_PATTERN = /^[- ](?:style|based|inspired|born|st|street|ave|avenue|rd|road)\b/i;
/** Abbreviations that are also syllables of ordinary words: "la", "chi", "ny". */
const PRONOUNCEABLE_PATTERN = /[aeiou]|y$/;

/** One occurrence of an area's name. */
export interface AreaReference {
  span: Span;
  key: string;
  /** The areas that it may mean, with its vote for each. */
  votes: { area: Area; vote: number }[];
}

function isUpperCase({ text }: Post, { start }: Span, key: string): boolean {
  return text.startsWith(key.toUpperCase(), start);
}

function isAbbreviation(post: Post, span: Span, key: string): boolean {
  if (!AREA_ABBREVIATIONS.has(key)) return false;
  if (!PRONOUNCEABLE_PATTERN.test(key)) return true;
  if (!isTag(span)) return isUpperCase(post, span, key);
  const text = post.text.slice(span.start, span.end);
  const isSeparated = text.toLowerCase().split(/[_.]/).at(-1) === key;
  return (
    isSeparated ||
    (span.words.every(
      word => word === key || (word.length >= MIN_KEY_LENGTH && isKnownWord(word)),
    ) &&
      span.words.some(isTopicWord))
  );
}

function isPossessive({ text }: Post, { end }: Span): boolean {
  return /['’]s/i.test(text.slice(end - 2, end));
}

function listAreaKeys(post: Post, span: Span): string[] {
  const ngrams = isTag(span) ? listNgrams(span.words, MAX_AREA_WORD_COUNT) : [span.words];
  return ngrams.flatMap(words => {
    const key = isPossessive(post, span) ? words.join('').slice(0, -1) : words.join('');
    if (words.length > MAX_AREA_WORD_COUNT || words.every(isTopicWord)) return [];
    // Korean attaches particles and compounds to a name without a space. A compound with a
    // dish states its origin.
    if (/^\p{sc=Hangul}+$/u.test(key) && words.length === 1) {
      return [
        key,
        ...SYLLABIC_PREFIX_LENGTHS.filter(
          length => length < key.length && !FOOD_WORDS.has(key.slice(length)),
        ).map(length => key.slice(0, length)),
      ];
    }
    const isLongEnough = key.length >= (hasSyllabicScript(key) ? 2 : MIN_KEY_LENGTH);
    const districtKey = DISTRICT_KEYS_BY_ABBREVIATION.get(key);
    if (districtKey && (isLongEnough || isUpperCase(post, span, key))) return [districtKey];
    return isLongEnough || isAbbreviation(post, span, key) ? [key] : [];
  });
}

function getPositionVote(post: Post, span: Span): number {
  if (span.form === 'hashtag' || span.form === 'handle') return AREA_VOTES[span.form];
  const isStreetName = post.addresses.some(address => doRangesOverlap(address, span));
  if (isStreetName || ATTRIBUTIVE_PATTERN.test(getTextAfter(post, span))) return 0;
  const before = getTextBefore(post, span);
  const followsAddress =
    post.addresses.some(
      ({ end }) => end <= span.start && span.start - end <= MAX_ADDRESS_TAIL_LENGTH,
    ) || post.blockAddresses.some(address => doRangesOverlap(address, span));
  const isLocationLine = span.channel === 'locationTag' || PINNED_LINE_PATTERN.test(before);
  if (followsAddress || (isLocationLine && span.form === 'name')) return AREA_VOTES.locationLine;
  if (LOCATIVE_PATTERN.test(before)) return AREA_VOTES.locative;
  return span.getFeatures().lowerCase ? AREA_VOTES.lowerCaseProse : AREA_VOTES.prose;
}

function findQualifiers(post: Post, span: Span): Region[] {
  const qualifier = QUALIFIER_PATTERN.exec(getTextAfter(post, span))?.[0];
  return qualifier && !isTag(span) ? findRegions(normalizeName(qualifier)) : [];
}

/** From 0 to 1. Thousands of small towns are named like a word, a person or a restaurant. */
function getPlausibility(span: Span, key: string, area: Area, positionVote: number): number {
  const isLocative = positionVote >= AREA_VOTES.locative && span.form === 'name';
  if (isOrdinaryWord(key) && !AREA_ABBREVIATIONS.has(key) && !isLocative) return 0;
  if (area.population >= MIN_LARGE_CITY_POPULATION) return 1;
  if (findRegions(key).length > 0) return 0;
  return area.isCovered || isLocative ? AREA_VOTES.smallAreaFactor : 0;
}

function castVotes(post: Post, span: Span, key: string, namesakes: Area[]): AreaReference['votes'] {
  const positionVote = getPositionVote(post, span);
  const qualifiers = findQualifiers(post, span);
  const qualifiedAreas = namesakes.filter(area =>
    qualifiers.some(region => isInRegion(area, region)),
  );
  if (qualifiers.length > 0)
    return qualifiedAreas.map(area => ({ area, vote: AREA_VOTES.locationLine }));

  // A possessive is a person's name more often than a small town's.
  const candidates = isPossessive(post, span)
    ? namesakes.filter(({ population }) => population >= MIN_POSSESSIVE_POPULATION)
    : namesakes;
  const maxProminence = Math.max(...namesakes.map(getProminence));
  return candidates
    .map(area => {
      const namesakeFactor =
        getProminence(area) === maxProminence ? 1 : AREA_VOTES.lesserNamesakeFactor;
      return {
        area,
        vote: positionVote * getPlausibility(span, key, area, positionVote) * namesakeFactor,
      };
    })
    .filter(({ vote }) => vote > 0);
}

function isPartOf(inner: AreaReference, outer: AreaReference): boolean {
  const isInside = outer.span.start <= inner.span.start && inner.span.end <= outer.span.end;
  return isInside && outer.key !== inner.key && outer.key.includes(inner.key);
}

export async function findAreaReferences(
  db: Queryable,
  post: Post,
  spans: Span[],
): Promise<AreaReference[]> {
  const occurrences = spans.flatMap(span => listAreaKeys(post, span).map(key => ({ span, key })));
  const hits = await findAreasByKeys(
    db,
    occurrences.map(({ key }) => key),
  );
  const hitsByKey = new Map(Object.entries(groupBy(hits, hit => hit.key)));
  const references = occurrences.flatMap(({ span, key }) => {
    const namesakes = hitsByKey.get(key)?.map(hit => hit.area);
    const votes = namesakes ? castVotes(post, span, key, namesakes) : [];
    return votes.length > 0 ? { span, key, votes } : [];
  });
  return references.filter(reference => !references.some(other => isPartOf(reference, other)));
}
