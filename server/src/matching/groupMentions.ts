import { sumBy } from 'es-toolkit';
import { doRangesOverlap } from '../venues/names.js';
import { isNamedBy, type ScoredVenue } from './scoreVenues.js';
import { THRESHOLDS } from './weights.js';

const MAX_CANDIDATE_COUNT = 3;
const MAX_MENTION_COUNT = 30;

/** The venues that compete for one name or address in the post. */
export interface VenueGroup {
  leader: ScoredVenue;
  isConfident: boolean;
  candidates: { externalRef: string; confidence: number }[];
}

function getProbability({ score }: ScoredVenue): number {
  return 1 / (1 + Math.exp(-score));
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

function createGroup(leader: ScoredVenue, rivals: ScoredVenue[]): VenueGroup {
  const members = [leader, ...rivals];
  const totalOdds = sumBy(members, ({ score }) => Math.exp(score));
  // Speech recognition mishears too often, and an address outlives its tenants.
  const canBeConfident =
    leader.spans.some(span => span.channel !== 'speech') && leader.features.outsideArea !== 1;
  const maxConfidence = canBeConfident
    ? THRESHOLDS.maxConfidence
    : THRESHOLDS.maxUnverifiedConfidence;
  const candidates = members.slice(0, MAX_CANDIDATE_COUNT).map(member => {
    // Rivals divide only what exceeds the threshold, so that a chain stays a Mention.
    const probability = Math.min(maxConfidence, getProbability(member));
    const excess = Math.max(0, probability - THRESHOLDS.mention);
    const confidence = probability - excess * (1 - Math.exp(member.score) / totalOdds);
    return { externalRef: member.venue.externalRef, confidence: Math.ceil(confidence * 100) / 100 };
  });
  const isUnrivaled = rivals.every(
    rival => leader.score - rival.score >= THRESHOLDS.rivalScoreMargin,
  );
  const isConfident =
    isUnrivaled && candidates.some(({ confidence }) => confidence >= THRESHOLDS.confident);
  return { leader, isConfident, candidates };
}

/** Step 5: groups `scoredVenues`, which are sorted best first, in the order of the post. */
export function groupMentions(scoredVenues: ScoredVenue[]): VenueGroup[] {
  const groups: { leader: ScoredVenue; rivals: ScoredVenue[] }[] = [];
  for (const scored of scoredVenues) {
    const probability = getProbability(scored);
    if (probability < THRESHOLDS.candidate) break;
    const group = groups.find(({ leader }) => areRivals(leader, scored));
    if (group) group.rivals.push(scored);
    else if (probability > THRESHOLDS.mention) groups.push({ leader: scored, rivals: [] });
  }
  const getOffset = ({ spans, addressRanges }: ScoredVenue): number =>
    (spans[0] ?? addressRanges[0])?.start ?? 0;
  return groups
    .slice(0, MAX_MENTION_COUNT)
    .sort((first, second) => getOffset(first.leader) - getOffset(second.leader))
    .map(({ leader, rivals }) => createGroup(leader, rivals));
}
