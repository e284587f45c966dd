import { maxBy, partition, uniq, uniqWith } from 'es-toolkit';
import { getMetroScope } from '../venues/areas.js';
import { isInCircle } from '../venues/geo.js';
import { doRangesOverlap } from '../venues/names.js';
import { removeRuns } from './alignNames.js';
import type { Span } from './extractSpans.js';
import type { MatchContext } from './matchContext.js';
import { describePostType } from './postType.js';
import { addFeatures, isMarked, isNamedBy, type ScoredVenue } from './scoredVenue.js';
import { THRESHOLDS, type Features } from './weights.js';

const MIN_VENUE_LIST_LENGTH = 3;
const DECISIVE_PROXIMITY_LEAD = 0.4;
/** With this many different names around one word, the word identifies none of them. */
const CROWDED_NAME_COUNT = 5;
/** Names that start alike count once, because they are usually branches of one chain. */
const CHAIN_PREFIX_LENGTH = 6;
const EMPHASES = [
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
const LAYOUTS = [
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
  return areHeadings || LAYOUTS.some(name => first[name] && second[name]);
}

/** A list item has few cues of its own, so a matching name in the area suffices. */
function canBeListItem({ score, features }: ScoredVenue): boolean {
  const isWholeName = features.sameCoreName && !features.topicWordsOnly && !features.addedFoodWord;
  return score > THRESHOLDS.likelyScore || (!!isWholeName && score > THRESHOLDS.listItemScore);
}

function isVerbatim({ features }: ScoredVenue): boolean {
  return !!features.exactName && !features.inflected;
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

/** `rivals` are the venues that the same span may name, `scored` among them. */
function compareWithRivals(scored: ScoredVenue, rivals: ScoredVenue[]): Features {
  const betterRivals = rivals.filter(rival => rival.score > scored.score);
  const getProximity = ({ features }: ScoredVenue): number => Number(features.nearDistrict ?? 0);
  const proximityDeficit =
    Math.max(...[scored, ...betterRivals].map(getProximity)) - getProximity(scored);
  const isPartial =
    (!scored.features.exactName || scored.features.secondaryName) && !scored.features.sameAddress;
  const equalRivals = rivals.filter(
    ({ features }) => Number(features.nameRarity) >= Number(scored.features.nameRarity),
  );
  const nameCount = isPartial
    ? uniq(equalRivals.map(({ coreName }) => coreName.slice(0, CHAIN_PREFIX_LENGTH))).length
    : 0;
  return {
    nearerRival: Math.min(1, proximityDeficit / DECISIVE_PROXIMITY_LEAD),
    closerNamedRival: !isVerbatim(scored) && betterRivals.some(isVerbatim),
    crowdedName: Math.min(1, Math.max(0, nameCount - 1) / CROWDED_NAME_COUNT),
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
  const leader = maxBy(
    likelyOthers.filter(({ features }) => !features.hashtag),
    ({ score }) => score,
  );
  const isWeak = scored.features.hashtag || scored.features.unnamed;
  const isOutranked = !!leader && (leader.score > scored.score || !!isWeak);
  const addressedCount = likelyOthers.filter(other => other.features.sameAddress).length;
  const areAddressesTaken = addressedCount >= Math.max(1, post.addresses.length);
  return {
    differentAddress: scored.features.differentAddress && !(areAddressesTaken && peers.length > 0),
    nearbyAddress: scored.features.nearbyAddress && !areAddressesTaken,
    inVenueList,
    nearOtherMention:
      metros.length === 0 &&
      peers.some(peer => isInCircle(scored.venue, getMetroScope(peer.venue))),
    outranked: isOutranked,
    unlikeLeader: isOutranked && !haveSameLayout(leader, scored),
  };
}

/** Whether the post puts this venue forward, or another name instead. */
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
    isNamed && markedSpans.length === 0 && !!likeliestName && !isNamedBy(scored, likeliestName);
  return {
    likeliestName: isLikeliest,
    otherNameMarked: markedSpans.length > 0,
    otherNameLikelier: isOtherNameLikelier && !features.inVenueList && !features.handle,
    passingMention: isNamed && !isLikeliest && !EMPHASES.some(name => features[name]),
    unmarkedWithoutArea: metros.length === 0 && !features.onScreen,
  };
}

/** Adds the features that depend on the type of post and on the other venues that it may name. */
export function addPostFeatures(context: MatchContext, scoredVenues: ScoredVenue[]): ScoredVenue[] {
  const namedVenues = scoredVenues.filter(({ spans }) => spans.length > 0);
  const markedSpans = listMarkedSpans(context);
  const postType = describePostType(context);

  return scoredVenues
    .filter(({ score }) => score > THRESHOLDS.possibleScore)
    .map(scored => {
      const [span] = scored.spans;
      const [rivals, others] = partition(namedVenues, other => !!span && isNamedBy(other, span));
      const compared = addFeatures(scored, {
        ...postType,
        ...compareWithRivals(scored, rivals),
        ...compareWithOthers(context, scored, others),
        partialWithoutFood: postType.noFoodWords && !!span && !scored.features.sameCoreName,
      });
      return addFeatures(compared, describeProminence(context, compared, markedSpans));
    });
}
