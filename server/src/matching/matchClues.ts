import { pick, sumBy, uniq, uniqWith } from 'es-toolkit';
import type { Clues } from '../clues/clues.js';
import type { Queryable } from '../db/client.js';
import type { Coordinates } from '../venues/geo.js';
import { getVenuesByExternalRefs } from '../venues/lookup.js';
import { doRangesOverlap, hasSyllabicScript } from '../venues/names.js';
import { extractSpans, isTag } from './extractSpans.js';
import { groupMentions, type VenueGroup } from './groupMentions.js';
import { inferDistricts } from './inferDistricts.js';
import { lookUpVenues } from './lookUpVenues.js';
import { createMatchContext, type MatchContext } from './matchContext.js';
import type { MatchResult, Mention } from './matchResult.js';
import { createPost, type Post } from './post.js';
import { parseAnnouncedPlaceCount } from './postType.js';
import { resolveAreas, type Metro } from './resolveAreas.js';
import type { ScoredVenue } from './scoredVenue.js';
import { scoreVenues } from './scoreVenues.js';
import { formatSuggestedName } from './suggestName.js';

interface MatchOptions {
  /** The cities of the user's places: a weak prior when the clues name no area. */
  savedCities?: Coordinates[];
}

async function loadMentions(db: Queryable, groups: VenueGroup[]): Promise<Mention[]> {
  const externalRefs = groups.flatMap(group =>
    group.candidates.map(({ externalRef }) => externalRef),
  );
  const venues = await getVenuesByExternalRefs(db, externalRefs);
  return groups.map(({ isConfident, candidates }) => ({
    isConfident,
    candidates: candidates.flatMap(({ externalRef, confidence }) => {
      const venue = venues.find(candidate => candidate.externalRef === externalRef);
      return venue ? { ...venue, confidence } : [];
    }),
  }));
}

function getStatus(groups: VenueGroup[]): MatchResult['status'] {
  if (groups.some(group => group.isConfident)) return 'needs_review';
  return groups.length > 0 ? 'needs_correction' : 'no_place';
}

function listMatchedTexts(post: Post, groups: VenueGroup[]): string[] {
  const ranges = groups.flatMap(({ best }) => [
    ...uniqWith(best.spans, doRangesOverlap),
    ...best.addressRanges,
    ...best.areaRanges,
  ]);
  return uniq(ranges.map(({ start, end }) => post.text.slice(start, end)));
}

function suggestName(
  { post, likeliestName, areaKeys }: MatchContext,
  mentions: Mention[],
  best: ScoredVenue | undefined,
): string | null {
  const venueName = mentions[0]?.candidates[0]?.name ?? null;
  if (!likeliestName || mentions[0]?.isConfident) return venueName;
  // The indexed name has the spaces that a tag lacks.
  const isKnownTag =
    isTag(likeliestName) && best?.features.exactName && best.spans[0] === likeliestName;
  if (isKnownTag && !hasSyllabicScript(best.venue.name)) return venueName;
  return formatSuggestedName(post, likeliestName, areaKeys) || venueName;
}

function countVotes(metros: Metro[]): number {
  return sumBy(metros, ({ votes }) => votes.length);
}

/** Finds the restaurants that `clues` refer to. docs/matching.md explains the steps. */
export async function matchClues(
  db: Queryable,
  clues: Clues,
  { savedCities = [] }: MatchOptions = {},
): Promise<MatchResult> {
  const post = createPost(clues);
  const spans = extractSpans(post);
  const metros = await resolveAreas(db, post, spans);
  const initialContext = createMatchContext({ post, spans, metros, savedCities });
  const initialResults = await lookUpVenues(db, initialContext);
  const inferredMetros = inferDistricts(initialContext, initialResults);
  const context =
    countVotes(inferredMetros) > countVotes(metros)
      ? createMatchContext({ ...initialContext, metros: inferredMetros })
      : initialContext;
  const hasNewArea = context.metros.length > metros.length;
  const results = hasNewArea ? await lookUpVenues(db, context) : initialResults;
  const groups = groupMentions(scoreVenues(context, results));
  const mentions = await loadMentions(db, groups);
  return {
    status: getStatus(groups),
    mentions,
    matchedTexts: listMatchedTexts(post, groups),
    suggestedName: suggestName(context, mentions, groups[0]?.best),
    area: metros[0] ? pick(metros[0].area, ['name', 'lat', 'lon', 'isCovered']) : null,
    announcedPlaceCount: parseAnnouncedPlaceCount(post.text),
  };
}
