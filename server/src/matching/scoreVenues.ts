import { orderBy, uniq } from 'es-toolkit';
import { getDistanceMeters } from '../venues/geo.js';
import { doRangesOverlap, splitWords } from '../venues/names.js';
import { listNameVariants, removeGenericWords } from '../venues/venueKeys.js';
import { compareAddresses } from './addressFeatures.js';
import { compareAreas } from './areaFeatures.js';
import { compareNames } from './compareNames.js';
import { isTag, type Span } from './extractSpans.js';
import { LANDMARK_WORDS } from './lexicon.js';
import type { Lead } from './lookUpVenues.js';
import type { MatchContext } from './matchContext.js';
import { addPostFeatures } from './postFeatures.js';
import { isAreaName, isBeforeArea } from './resolveAreas.js';
import { isMarked, type ScoredVenue } from './scoredVenue.js';
import { sumWeights, THRESHOLDS, type Features } from './weights.js';

interface SpanMatch {
  span: Span;
  features: Features;
  score: number;
}

/** Whether a match is close enough to count as one more occurrence of the name. */
function isRepetition({ features }: SpanMatch): boolean {
  const isPartial =
    features.addedFirstWord || features.omittedFirstWord || features.endOfLongerName;
  const isVague =
    features.topicWordsOnly || features.areaAndTopicOnly || features.omittedWordElsewhere;
  return !isPartial && !isVague && !features.insideAddress;
}

function describeMatch({ post, metros }: MatchContext, span: Span, comparison: Features): Features {
  const features = { ...span.getFeatures(), ...comparison };
  const { delimited, introduced, afterPreposition, wholeLine, listItem, atLineStart } = features;
  features.pinned &&= !features.endOfLongerName;
  features.caseless &&= !delimited && !features.insideCompound;
  features.beforeArea = isBeforeArea(post, metros, span);
  features.onScreenLabel =
    features.onScreen &&
    delimited &&
    (wholeLine || listItem || (atLineStart && features.beforeArea));
  features.spokenIntroduction =
    features.recognizedSpeech && (introduced || afterPreposition || features.beforeArea);
  features.hasLandmarkWord = span.words.some(word => LANDMARK_WORDS.has(word));
  features.partialLandmark =
    features.hasLandmarkWord && (!features.exactName || features.secondaryName);
  features.partialHashtag = features.hashtag && !features.exactName;
  features.areaNameOnly ||= !isTag(span) && isAreaName(metros, span);
  // An ordinary word is no coincidence when it is the whole of a handle or of a pinned name.
  const isExplicit =
    features.handle || features.onScreenLabel || (delimited && (isMarked(features) || introduced));
  features.explicitCommonName =
    isExplicit && features.sameCoreName && !features.addedFoodWord
      ? 1 - Number(features.nameRarity)
      : 0;
  return features;
}

/** The lead's spans that resemble a name of its venue, best first. */
function matchSpans(context: MatchContext, { venue, spans }: Lead): SpanMatch[] {
  const variants = listNameVariants(venue);
  const matches = spans.flatMap(span => {
    const comparison = compareNames(span, variants, context);
    if (!comparison) return [];
    const features = describeMatch(context, span, comparison);
    return { span, features, score: sumWeights(features) };
  });
  return orderBy(matches, ['score'], ['desc']).filter(
    (match, index) => index === 0 || isRepetition(match),
  );
}

function scoreLead(context: MatchContext, lead: Lead): ScoredVenue | undefined {
  const { venue } = lead;
  const matches = matchSpans(context, lead);
  const [bestMatch] = matches;
  if (!lead.isFoundByPosition && !(bestMatch && bestMatch.score > THRESHOLDS.possibleNameScore))
    return undefined;

  const spans = matches.map(({ span }) => span);
  const sourceCount = uniq(spans.map(span => (isTag(span) ? span.form : span.channel))).length;
  const address = compareAddresses(context, venue);
  const area = compareAreas(context, venue, spans);
  const locationFeatures = { ...address.features, ...area.features };
  const features: Features = {
    ...(bestMatch?.features ?? { unnamed: true }),
    ...locationFeatures,
    namedAsContext:
      matches.some(match => match.features.namedAsContext) && !bestMatch?.features.pinned,
    repeated: !!bestMatch && spans.some(span => !doRangesOverlap(span, bestMatch.span)),
    severalChannels: uniq(spans.map(span => span.channel)).length > 1,
    severalSources: sourceCount > 1,
  };
  return {
    venue,
    coreName: removeGenericWords(splitWords(venue.name)).join(''),
    features,
    score: sumWeights(features),
    locationScore: sumWeights(locationFeatures),
    spans,
    addressRanges: address.ranges,
    areaRanges: area.ranges,
  };
}

/** Step 5: scores each venue on its own evidence, then against the rest of the post. Best first. */
export function scoreVenues(context: MatchContext, leads: Lead[]): ScoredVenue[] {
  const scoredVenues = addPostFeatures(
    context,
    leads.flatMap(lead => scoreLead(context, lead) ?? []),
  );
  // Among equally likely branches, the one nearest to the center is the best guess.
  const center = context.metros[0]?.area ?? context.savedCities[0];
  return orderBy(
    scoredVenues,
    ['score', ({ venue }) => (center ? getDistanceMeters(venue, center) : venue.externalRef)],
    ['desc', 'asc'],
  );
}
