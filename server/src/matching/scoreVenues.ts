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
function isRepetition({ features, span }: SpanMatch): boolean {
  const isPartial =
    features.addedFirstWord || features.omittedFirstWord || features.endOfLongerName;
  const isVague =
    features.topicWordsOnly || features.areaAndTopicOnly || features.omittedWordElsewhere;
  const joinsOtherName = features.addedWords && span.words.includes('and');
  return !isPartial && !isVague && !joinsOtherName && !features.insideAddress;
}

/** The span's cues, its comparison with a name, and the features that combine the two. */
function describeMatch({ post, metros }: MatchContext, span: Span, name: Features): Features {
  const cues = span.getFeatures();
  const beforeArea = isBeforeArea(post, metros, span);
  const isLabel =
    cues.delimited && (cues.wholeLine || cues.listItem || (cues.atLineStart && beforeArea));
  const onScreenLabel = cues.onScreen && isLabel;
  const hasLandmarkWord = span.words.some(word => LANDMARK_WORDS.has(word));
  // An ordinary word is no coincidence when it is the whole of a handle or of a pinned name.
  const isExplicit =
    cues.handle || onScreenLabel || (cues.delimited && (isMarked(cues) || cues.introduced));
  const isWholeName = name.sameCoreName && !name.addedFoodWord;
  return Object.assign({}, cues, name, {
    pinned: cues.pinned && !cues.endOfLongerName,
    caseless: cues.caseless && !cues.delimited && !cues.insideCompound,
    beforeArea,
    onScreenLabel,
    spokenIntroduction:
      cues.recognizedSpeech && (cues.introduced || cues.afterPreposition || beforeArea),
    hasLandmarkWord,
    partialLandmark: hasLandmarkWord && (!name.exactName || name.secondaryName),
    partialHashtag: cues.hashtag && !name.exactName,
    areaNameOnly: name.areaNameOnly || (!isTag(span) && isAreaName(metros, span)),
    explicitCommonName: isExplicit && isWholeName ? 1 - Number(name.nameRarity) : 0,
  });
}

/** The lead's spans that resemble a name of its venue, best first. */
function matchSpans(context: MatchContext, { venue, spans, isFoundByPosition }: Lead): SpanMatch[] {
  const variants = listNameVariants(venue);
  const matches = spans.flatMap(span => {
    const comparison = compareNames(span, variants, context);
    if (!comparison) return [];
    const isClose =
      comparison.sameCoreName || sumWeights(comparison) > THRESHOLDS.possibleNameScore;
    if (!isClose && !isFoundByPosition) return [];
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
  const isNamed = bestMatch && bestMatch.score > THRESHOLDS.possibleNameScore;
  if (!isNamed && !lead.isFoundByPosition) return undefined;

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
