import { maxBy, partition, uniq, uniqWith } from 'es-toolkit';
import { getMetroScope } from '../venues/areas.js';
import { isInCircle } from '../venues/geo.js';
import { doRangesOverlap } from '../venues/names.js';
import { removeRuns } from './alignNames.js';
import type { Span } from './extractSpans.js';
import type { MatchContext } from './matchContext.js';
import { describePostType } from './postType.js';
import { addFeatures, isMarked, isNamedBy, isVerbatim, type ScoredVenue } from './scoredVenue.js';
import { THRESHOLDS, type Features } from './weights.js';

const MIN_VENUE_LIST_LENGTH = 3;
const DECISIVE_PROXIMITY_MARGIN = 0.4;
/** With this many different names around one word, the word identifies none of them. */
const AMBIGUOUS_NAME_COUNT = 5;
/** Names that start alike count once, because they are usually branches of one chain. */
const CHAIN_PREFIX_LENGTH = 6;
const EMPHASIS_CUES = [
  'handle',
  'hashtag',
  'listItem',
  'bracketed',
  'wholeLine',
  'introduced',
  'afterPreposition',
  'beforePredicate',
  'beforeArea',
  'repeated',
  'afterColon',
  'enumerated',
  'atLineStart',
] as const;
const LAYOUT_CUES = [
  'pinned',
  'listItem',
  'handle',
  'onScreen',
  'introduced',
  'bracketed',
  'afterColon',
  'enumerated',
  'beforeArea',
] as const;

/** The items of one list are written alike. */
function haveSameLayout(
  { features: first }: ScoredVenue,
  { features: second }: ScoredVenue,
): boolean {
  const areHeadings = [first, second].every(
    ({ atLineStart, delimited, listItem }) => atLineStart && delimited && !listItem,
  );
  return areHeadings || LAYOUT_CUES.some(name => first[name] && second[name]);
}

/** A list item has few cues of its own, so a matching name in the area suffices. */
function canBeListItem({ score, features }: ScoredVenue): boolean {
  const isWholeName = features.sameCoreName && !features.topicWordsOnly && !features.addedFoodWord;
  return score > THRESHOLDS.likelyScore || (!!isWholeName && score > THRESHOLDS.listItemScore);
}

/** The names that the post presents as its location, whether or not the index has them. */
function listMarkedSpans({ spans, areaKeys }: MatchContext): Span[] {
  return spans.filter(span => {
    if (span.form === 'fragment') return false;
    const features = span.getFeatures();
    return (
      isMarked(features) &&
      !features.insideAddress &&
      removeRuns(span.words, areaKeys).length > 0 &&
      !features.lowerCase
    );
  });
}

/** `alternatives` are the venues that the same span may name, `scored` among them. */
function compareWithAlternatives(scored: ScoredVenue, alternatives: ScoredVenue[]): Features {
  const betterAlternatives = alternatives.filter(alternative => alternative.score > scored.score);
  const getProximity = ({ features }: ScoredVenue): number => Number(features.nearDistrict ?? 0);
  const proximityDifference =
    Math.max(...[scored, ...betterAlternatives].map(getProximity)) - getProximity(scored);
  const isPartial =
    (!scored.features.exactName || scored.features.secondaryName) && !scored.features.sameAddress;
  const equalAlternatives = alternatives.filter(
    ({ features }) => Number(features.nameRarity) >= Number(scored.features.nameRarity ?? 0),
  );
  const nameCount = isPartial
    ? uniq(equalAlternatives.map(({ coreName }) => coreName.slice(0, CHAIN_PREFIX_LENGTH))).length
    : 0;
  return {
    nearerAlternative: Math.min(1, proximityDifference / DECISIVE_PROXIMITY_MARGIN),
    verbatimAlternative: !isVerbatim(scored) && betterAlternatives.some(isVerbatim),
    ambiguousName: Math.min(1, Math.max(0, nameCount - 1) / AMBIGUOUS_NAME_COUNT),
  };
}

/** `others` are the venues that other spans name. */
function compareWithOthers(
  { post, metros }: MatchContext,
  scored: ScoredVenue,
  others: ScoredVenue[],
): Features {
  const likelyOthers = others.filter(({ score }) => score > THRESHOLDS.likelyScore);
  const peers = others.filter(other => canBeListItem(other) && haveSameLayout(other, scored));
  const peerNames = uniqWith(
    peers.flatMap(({ spans }) => spans.slice(0, 1)),
    doRangesOverlap,
  );
  const inVenueList = peerNames.length + 1 >= MIN_VENUE_LIST_LENGTH;
  const best = maxBy(
    likelyOthers.filter(({ features }) => !features.hashtag),
    ({ score }) => score,
  );
  const isWeak = scored.features.hashtag || scored.features.unnamed;
  const isOutranked = !!best && (best.score > scored.score || !!isWeak);
  const addressedCount = likelyOthers.filter(other => other.features.sameAddress).length;
  const areAddressesMatched = addressedCount >= Math.max(1, post.addresses.length);
  return {
    differentAddress:
      scored.features.differentAddress && !(areAddressesMatched && peers.length > 0),
    nearbyAddress: scored.features.nearbyAddress && !areAddressesMatched,
    inVenueList,
    nearOtherMention:
      metros.length === 0 &&
      peers.some(peer => isInCircle(scored.venue, getMetroScope(peer.venue))),
    outranked: isOutranked,
    differentLayout: isOutranked && !haveSameLayout(best, scored),
  };
}

/** Whether the post emphasizes this venue or another name. */
function describeProminence(
  { likeliestName, metros }: MatchContext,
  scored: ScoredVenue,
  markedSpans: Span[],
): Features {
  const { features, spans } = scored;
  const isLikeliest = spans.some(span => span === likeliestName);
  const isNamed = spans.length > 0;
  const isExplicit =
    isMarked(features) ||
    (isNamed && features.sameAddress) ||
    markedSpans.some(span => isNamedBy(scored, span));
  // A post that gives a restaurant's location is about that restaurant, recipe or not.
  if (isExplicit) return { likeliestName: isLikeliest, recipe: false };

  const isOtherNameLikelier =
    isNamed &&
    markedSpans.length === 0 &&
    !features.inVenueList &&
    !features.handle &&
    !!likeliestName &&
    !isNamedBy(scored, likeliestName);
  return {
    likeliestName: isLikeliest,
    otherNameMarked: markedSpans.length > 0,
    otherNameLikelier: isOtherNameLikelier,
    lacksCues: isNamed && !isLikeliest && !EMPHASIS_CUES.some(name => features[name]),
    unmarkedWithoutArea: metros.length === 0 && !features.onScreen && !features.cityInHandle,
  };
}

/** Adds the features that depend on the type of post and on the other venues that it may name. */
export function addPostFeatures(context: MatchContext, scoredVenues: ScoredVenue[]): ScoredVenue[] {
  const namedVenues = scoredVenues.filter(({ spans }) => spans.length > 0);
  const possibleVenues = scoredVenues.filter(({ score }) => score > THRESHOLDS.possibleScore);
  if (possibleVenues.length === 0) return [];
  const markedSpans = listMarkedSpans(context);
  const postType = describePostType(context);

  return possibleVenues.map(scored => {
    const [span] = scored.spans;
    const [alternatives, others] = partition(
      namedVenues,
      other => !!span && isNamedBy(other, span),
    );
    const compared = addFeatures(scored, {
      ...postType,
      ...compareWithAlternatives(scored, alternatives),
      ...compareWithOthers(context, scored, others),
      partialWithoutFood:
        postType.noFoodWords &&
        !!span &&
        !scored.features.sameCoreName &&
        !scored.features.otherRomanization,
    });
    return addFeatures(compared, describeProminence(context, compared, markedSpans));
  });
}
