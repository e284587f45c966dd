// The kinds of evidence that never make a Mention confident, however high their score.
import { isMarked, type ScoredVenue } from './scoredVenue.js';
import type { Features } from './weights.js';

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

function isUnconfirmedPartialName(features: Features): boolean {
  const isPartial = features.addedWords || features.addedFoodWord || features.conflictingWords;
  // A name that the post shortens in the same way twice is the venue's public name.
  const isShortened = features.omittedWords && !features.severalSources;
  return Boolean((isPartial || isShortened) && !features.districtInName);
}

function isIncidental(features: Features): boolean {
  if (isMarked(features) || features.onScreenLabel || features.numbered) return false;
  // Dishes and sights are enumerated too, and many of them resemble several venues' names.
  const isSetApart =
    features.listItem || features.handle || features.bracketed || features.wholeLine;
  if (features.inVenueList && isSetApart)
    return Boolean(features.crowdedName && !features.handle && !features.districtInName);
  return Boolean(features.outranked || features.passingMention);
}

export function isVerifiable({ spans, features }: ScoredVenue): boolean {
  // Speech recognition mishears too often, and an address alone outlives its tenants.
  if (spans.every(span => span.channel === 'speech')) return false;
  if (features.sameAddress || features.nearbyAddress) return true;
  return !isElsewhere(features) && !isUnconfirmedPartialName(features) && !isIncidental(features);
}
