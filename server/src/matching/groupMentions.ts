import { round } from 'es-toolkit';
import { getDistanceMeters } from '../venues/geo.js';
import { doRangesOverlap } from '../venues/names.js';
import { isNamedBy, type ScoredVenue } from './scoredVenue.js';
import { isVerifiable } from './verifiability.js';
import { convertToConfidence, THRESHOLDS } from './weights.js';

const MAX_CANDIDATE_COUNT = 3;
const MAX_MENTION_COUNT = 30;
const SAME_VENUE_RADIUS_METERS = 100;
const MIN_CHAIN_NAME_RARITY = 0.6;

/** The venues that compete for one name or address in the post. */
export interface VenueGroup {
  leader: ScoredVenue;
  isConfident: boolean;
  candidates: { externalRef: string; confidence: number }[];
}

/** One publisher can list a venue twice, for two permits or for a node and its building. */
function isSameVenue(first: ScoredVenue, second: ScoredVenue): boolean {
  return (
    first.coreName === second.coreName &&
    getDistanceMeters(first.venue, second.venue) <= SAME_VENUE_RADIUS_METERS
  );
}

function areRivals(leader: ScoredVenue, other: ScoredVenue): boolean {
  // Branches are separate Mentions when the post gives the address of each.
  if (leader.addressRanges.length > 0 && other.addressRanges.length > 0) {
    return leader.addressRanges.some(range =>
      other.addressRanges.some(otherRange => doRangesOverlap(range, otherRange)),
    );
  }
  const [span] = other.spans;
  return span
    ? isNamedBy(leader, span)
    : Boolean(leader.features.sameAddress && other.features.sameAddress);
}

/** Whether the name only adds words at the end, as "Kumo Ramen Uptown" does. */
function canBeBranch({ features }: ScoredVenue, leader: ScoredVenue): boolean {
  const differs =
    features.addedWords ||
    features.endOfLongerName ||
    (features.startOfLongerName && !leader.features.startOfLongerName) ||
    features.addedFoodWord ||
    features.omittedFirstWord ||
    features.misspelled ||
    features.inflected;
  const minRarity = Math.max(MIN_CHAIN_NAME_RARITY, Number(leader.features.nameRarity));
  return !differs && Number(features.nameRarity) >= minRarity;
}

/** Only the location separates branches, however their permits spell the name. */
function areTied(leader: ScoredVenue, rival: ScoredVenue): boolean {
  const locationLead = leader.locationScore - rival.locationScore;
  return (
    leader.score - rival.score < THRESHOLDS.tieScoreMargin ||
    (canBeBranch(rival, leader) && locationLead < THRESHOLDS.branchScoreMargin)
  );
}

function createGroup(leader: ScoredVenue, rivals: ScoredVenue[]): VenueGroup {
  const canBeConfident = isVerifiable(leader) && !rivals.some(rival => areTied(leader, rival));
  const maxConfidence = canBeConfident
    ? THRESHOLDS.maxConfidence
    : THRESHOLDS.maxUncertainConfidence;
  const scale = Math.min(1, maxConfidence / convertToConfidence(leader.score));
  const candidates = [leader, ...rivals]
    .map(member => {
      const confidence =
        convertToConfidence(member.score) *
        scale *
        (areTied(leader, member) ? 1 : THRESHOLDS.runnerUpFactor);
      return { externalRef: member.venue.externalRef, confidence: round(confidence, 2) };
    })
    .filter(({ confidence }) => confidence >= THRESHOLDS.candidate)
    .sort((first, second) => second.confidence - first.confidence)
    .slice(0, MAX_CANDIDATE_COUNT);
  const isConfident = candidates.some(({ confidence }) => confidence >= THRESHOLDS.confident);
  return { leader, isConfident, candidates };
}

/** Step 6: groups `scoredVenues`, which are sorted best first, in the order of the post. */
export function groupMentions(scoredVenues: ScoredVenue[]): VenueGroup[] {
  const groups: { leader: ScoredVenue; rivals: ScoredVenue[] }[] = [];
  for (const scored of scoredVenues) {
    const group = groups.find(({ leader }) => areRivals(leader, scored));
    if (group && isSameVenue(group.leader, scored)) continue;
    if (group) group.rivals.push(scored);
    else if (round(convertToConfidence(scored.score), 2) > THRESHOLDS.mention)
      groups.push({ leader: scored, rivals: [] });
  }
  const getOffset = ({ spans, addressRanges }: ScoredVenue): number =>
    (spans[0] ?? addressRanges[0])?.start ?? 0;
  return groups
    .slice(0, MAX_MENTION_COUNT)
    .sort((first, second) => getOffset(first.leader) - getOffset(second.leader))
    .map(({ leader, rivals }) => createGroup(leader, rivals));
}
