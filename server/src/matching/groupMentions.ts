import { round } from 'es-toolkit';
import { getDistanceMeters } from '../venues/geo.js';
import { doRangesOverlap } from '../venues/names.js';
import { isNamedBy, isVerbatim, type ScoredVenue } from './scoredVenue.js';
import { isLocated, isVerifiable } from './verifiability.js';
import { convertToConfidence, THRESHOLDS } from './weights.js';

const MAX_CANDIDATE_COUNT = 3;
const MAX_MENTION_COUNT = 30;
const SAME_VENUE_RADIUS_METERS = 100;
const MIN_CHAIN_NAME_RARITY = 0.6;

/** The venues that compete for one name or address in the post. */
export interface VenueGroup {
  best: ScoredVenue;
  isConfident: boolean;
  candidates: { externalRef: string; confidence: number }[];
}

/** Whether one span is the exact name of both, in whichever script or with whichever city. */
function areNamesakes(first: ScoredVenue, second: ScoredVenue): boolean {
  return first.spans[0] === second.spans[0] && isVerbatim(first) && isVerbatim(second);
}

/** One publisher can list a venue twice, for two permits or for a node and its building. */
function isSameVenue(first: ScoredVenue, second: ScoredVenue): boolean {
  return (
    first.coreName === second.coreName &&
    getDistanceMeters(first.venue, second.venue) <= SAME_VENUE_RADIUS_METERS
  );
}

function areAlternatives(best: ScoredVenue, other: ScoredVenue): boolean {
  // Branches are separate Mentions when the post gives the address of each.
  if (best.addressRanges.length > 0 && other.addressRanges.length > 0) {
    return best.addressRanges.some(range =>
      other.addressRanges.some(otherRange => doRangesOverlap(range, otherRange)),
    );
  }
  const [span] = other.spans;
  return span
    ? isNamedBy(best, span)
    : Boolean(best.features.sameAddress && other.features.sameAddress);
}

/** Whether the name only adds words at the end, as "Kumo Ramen Uptown" does. */
function canBeBranch({ features }: ScoredVenue, best: ScoredVenue): boolean {
  const differs =
    features.addedWords ||
    features.endOfLongerName ||
    (features.startOfLongerName && !best.features.startOfLongerName) ||
    features.addedFoodWord ||
    features.omittedFirstWord ||
    features.misspelled ||
    features.inflected;
  const minRarity = Math.max(MIN_CHAIN_NAME_RARITY, Number(best.features.nameRarity ?? 0));
  return !differs && Number(features.nameRarity) >= minRarity;
}

/** Only the location separates branches, however their permits spell the name. */
function areTied(best: ScoredVenue, alternative: ScoredVenue): boolean {
  const minLocationMargin = isLocated(best.features)
    ? THRESHOLDS.locatedBranchScoreMargin
    : THRESHOLDS.branchScoreMargin;
  const isBranch = areNamesakes(best, alternative) || canBeBranch(alternative, best);
  return (
    best.score - alternative.score < THRESHOLDS.tieScoreMargin ||
    (isBranch && best.locationScore - alternative.locationScore < minLocationMargin)
  );
}

function createGroup(best: ScoredVenue, alternatives: ScoredVenue[]): VenueGroup {
  const canBeConfident =
    isVerifiable(best) && !alternatives.some(alternative => areTied(best, alternative));
  const maxConfidence = canBeConfident
    ? THRESHOLDS.maxConfidence
    : THRESHOLDS.maxUncertainConfidence;
  const scale = Math.min(1, maxConfidence / convertToConfidence(best.score));
  const candidates = [best, ...alternatives]
    .map(member => {
      const confidence =
        convertToConfidence(member.score) *
        scale *
        (areTied(best, member) ? 1 : THRESHOLDS.runnerUpFactor);
      return { externalRef: member.venue.externalRef, confidence: round(confidence, 2) };
    })
    .filter(({ confidence }) => confidence >= THRESHOLDS.candidate)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
  const isConfident = candidates.some(({ confidence }) => confidence >= THRESHOLDS.confident);
  return { best, isConfident, candidates };
}

/** Step 6: groups `scoredVenues`, which are sorted best first, in the order of the post. */
export function groupMentions(scoredVenues: ScoredVenue[]): VenueGroup[] {
  const groups: { best: ScoredVenue; alternatives: ScoredVenue[] }[] = [];
  for (const scored of scoredVenues) {
    const group = groups.find(({ best }) => areAlternatives(best, scored));
    if (group && isSameVenue(group.best, scored)) continue;
    if (group) group.alternatives.push(scored);
    else if (round(convertToConfidence(scored.score), 2) > THRESHOLDS.mention)
      groups.push({ best: scored, alternatives: [] });
  }
  const getOffset = ({ spans, addressRanges }: ScoredVenue): number =>
    (spans[0] ?? addressRanges[0])?.start ?? 0;
  return groups
    .slice(0, MAX_MENTION_COUNT)
    .sort((first, second) => getOffset(first.best) - getOffset(second.best))
    .map(({ best, alternatives }) => createGroup(best, alternatives));
}
