import { orderBy, uniq } from 'es-toolkit';
import { getDistanceMeters } from '../venues/geo.js';
import { doRangesOverlap, splitWords } from '../venues/names.js';
import { removeGenericWords } from '../venues/venueKeys.js';
import { compareAddresses } from './addressFeatures.js';
import { compareAreas, isNameWithCity } from './areaFeatures.js';
import { isTag } from './extractSpans.js';
import { isKoreanBranchLabel } from './lexicon.js';
import type { LookupResult } from './lookUpVenues.js';
import type { MatchContext } from './matchContext.js';
import { createSpanMatcher, type SpanMatch } from './matchSpans.js';
import { addPostFeatures } from './postFeatures.js';
import type { ScoredVenue } from './scoredVenue.js';
import { mergeFeatures, sumWeights, THRESHOLDS } from './weights.js';

function scoreVenue(
  context: MatchContext,
  result: LookupResult,
  matches: SpanMatch[],
): ScoredVenue | undefined {
  const { venue } = result;
  const [bestMatch] = matches;
  const isNamed = bestMatch && bestMatch.score > THRESHOLDS.possibleNameScore;
  if (!isNamed && !result.isFoundByPosition) return undefined;

  const spans = matches.map(({ span }) => span);
  const sourceCount = uniq(spans.map(span => (isTag(span) ? span.form : span.channel))).length;
  const address = compareAddresses(context, venue);
  const area = compareAreas(context, venue, spans);
  // A name and its address do not recur in another city, so they override the post's areas.
  const isIdentified = isNamed && address.features.sameAddress;
  const locationFeatures = mergeFeatures(address.features, area.features, {
    outsideArea: !isIdentified && area.features.outsideArea,
  });
  const features = mergeFeatures(bestMatch?.features ?? { unnamed: true }, locationFeatures, {
    areaNameOnly: bestMatch?.features.areaNameOnly && !isNameWithCity(bestMatch.span, venue),
    namedAsContext:
      matches.some(match => match.features.namedAsContext) && !bestMatch?.features.pinned,
    repeated: !!bestMatch && spans.some(span => !doRangesOverlap(span, bestMatch.span)),
    severalChannels: uniq(spans.map(span => span.channel)).length > 1,
    severalSources: sourceCount > 1,
  });
  return {
    venue,
    coreName: removeGenericWords(splitWords(venue.name))
      .filter((word, index) => index === 0 || !isKoreanBranchLabel(word))
      .join(''),
    features,
    score: sumWeights(features),
    locationScore: sumWeights(locationFeatures),
    spans,
    addressRanges: address.ranges,
    areaRanges: area.ranges,
  };
}

/** Step 5: scores each venue on its own evidence, then against the rest of the post. Best first. */
export function scoreVenues(context: MatchContext, results: LookupResult[]): ScoredVenue[] {
  const matchSpans = createSpanMatcher(context);
  const scoredVenues = addPostFeatures(
    context,
    results.flatMap(result => scoreVenue(context, result, matchSpans(result)) ?? []),
  );
  // Among equally likely branches, the one nearest to the center is the best guess.
  const center = context.metros[0]?.area ?? context.savedCities[0];
  return orderBy(
    scoredVenues,
    ['score', ({ venue }) => (center ? getDistanceMeters(venue, center) : venue.externalRef)],
    ['desc', 'asc'],
  );
}
