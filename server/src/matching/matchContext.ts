import { getShortName } from '../venues/areas.js';
import type { Coordinates } from '../venues/geo.js';
import { normalizeName, splitWords } from '../venues/names.js';
import { listCountryNames } from '../venues/regions.js';
import { isTag, type Span } from './extractSpans.js';
import { getNameRarity } from './lexicon.js';
import type { Post } from './post.js';
import { sumVotes, type Metro } from './resolveAreas.js';
import { findLikeliestName } from './suggestName.js';

const MIN_DISTRICT_RARITY = 3.5;

/** What is known about a post before any venue is looked up. */
export interface MatchContext {
  post: Post;
  spans: Span[];
  metros: Metro[];
  savedCities: Coordinates[];
  /** The normalized names of the post's areas and their countries, which a name may add or omit. */
  areaKeys: Set<string>;
  postWords: Set<string>;
  likeliestName: Span | undefined;
}

function collectWords(spans: Span[]): Set<string> {
  // A longer run of prose only repeats the one-word spans.
  const shortestSpans = spans.filter(span => isTag(span) || span.words.length === 1);
  return new Set(shortestSpans.flatMap(span => span.words));
}

export function createMatchContext(
  inputs: Pick<MatchContext, 'post' | 'spans' | 'metros' | 'savedCities'>,
): MatchContext {
  const minVoteTotal = sumVotes(inputs.metros[0]?.votes ?? []) / 2;
  const metroKeys = inputs.metros
    .filter(
      ({ area, votes }, index) =>
        index === 0 || (area.isCovered && sumVotes(votes) >= minVoteTotal),
    )
    .flatMap(({ area, votes }) => [
      ...votes.map(({ key }) => key),
      normalizeName(getShortName(area)),
      ...(area.countryCode ? listCountryNames(area.countryCode).map(normalizeName) : []),
    ]);
  const { text, blockAddresses } = inputs.post;
  // The gazetteer may lack the districts that an address names.
  const districtKeys = blockAddresses
    .flatMap(({ start, end }) => splitWords(text.slice(start, end)))
    .filter(word => getNameRarity([word]) >= MIN_DISTRICT_RARITY);
  const areaKeys = new Set([...metroKeys, ...districtKeys]);
  return {
    ...inputs,
    areaKeys,
    likeliestName: findLikeliestName({ ...inputs, areaKeys }),
    postWords: collectWords(inputs.spans),
  };
}
