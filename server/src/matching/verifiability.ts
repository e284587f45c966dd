// The kinds of evidence that never make a Mention confident, however high their score.
import { isMarked, type ScoredVenue } from './scoredVenue.js';
import { THRESHOLDS, type Features } from './weights.js';

function isElsewhere(features: Features): boolean {
  const isOutsideArea = features.outsideArea && !features.inArea;
  // The other districts of a list belong to its other items.
  const isOutsideDistrict = features.inVenueList
    ? features.farFromOwnDistrict
    : features.farFromDistrict;
  return Boolean(
    isOutsideArea || isOutsideDistrict || features.differentAddress || features.handleOfOtherArea,
  );
}

/** Whether the post gives the venue's address, its street or a district close to it. */
export function isLocated(features: Features): boolean {
  return Boolean(
    features.sameAddress ||
    features.nearbyAddress ||
    features.sameStreet ||
    features.sameDistrict ||
    features.districtInName ||
    Number(features.nearDistrict) >= THRESHOLDS.branchProximity,
  );
}

function isUnconfirmedPartialName(features: Features): boolean {
  const isPartial = features.addedWords || features.addedFoodWord || features.conflictingWords;
  // A name that the post shortens in the same way twice is the venue's public name.
  const isShortened = features.omittedWords && !features.severalSources;
  return Boolean((isPartial || isShortened) && !features.districtInName);
}

/** Whether the names share only an area or their later words, as those of two tenants may. */
function isOtherName(features: Features): boolean {
  return Boolean(
    (features.areaNameOnly && !features.exactName) ||
    (features.addedFirstWord && features.omittedFirstWord),
  );
}

function isGenericName(features: Features): boolean {
  const isExplicit = features.exactName && (isMarked(features) || features.onScreenLabel);
  return Boolean(features.topicWordsOnly && !isExplicit);
}

/** Hotels, markets and museums hold food permits too. */
function canBeLandmark(features: Features): boolean {
  return Boolean(features.endsInLandmarkWord || features.sightseeing || features.otherTopic);
}

function isIncidental(features: Features): boolean {
  if (isMarked(features) || features.onScreenLabel || features.numbered) return false;
  // Dishes and sights are enumerated too, and many of them resemble several venues' names.
  const isListedName =
    features.delimited &&
    features.exactName &&
    (features.atLineStart || features.introduced || features.distinctiveName);
  const isSetApart =
    features.listItem ||
    features.handle ||
    features.bracketed ||
    features.wholeLine ||
    isListedName;
  if (features.inVenueList && isSetApart)
    return Boolean(features.ambiguousName && !features.handle && !features.districtInName);
  // A list in which one item matches a venue is usually a list of dishes.
  const isLoneListItem = features.listItem && !features.handle && !features.likeliestName;
  return Boolean(features.outranked || features.lacksCues || isLoneListItem);
}

export function isVerifiable({ spans, features }: ScoredVenue): boolean {
  // Speech recognition mishears too often, and the tenant of an address may have changed.
  if (spans.every(span => span.channel === 'speech')) return false;
  if (features.sameAddress || features.nearbyAddress) return !isOtherName(features);
  // The index may hold only another branch, or another of the many venues with a generic name.
  if ((features.announcesBranches || isGenericName(features)) && !isLocated(features)) return false;
  return (
    !isElsewhere(features) &&
    !canBeLandmark(features) &&
    !isUnconfirmedPartialName(features) &&
    !isIncidental(features)
  );
}
