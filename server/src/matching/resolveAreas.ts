import { maxBy, partition, sumBy, uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import type { Area } from '../db/schema/venues.js';
import { getMetroScope } from '../venues/areas.js';
import { isInCircle } from '../venues/geo.js';
import { findRegions } from '../venues/regions.js';
import { findAreaReferences, type AreaReference } from './areaReferences.js';
import { isTag, type Span } from './extractSpans.js';
import type { Post } from './post.js';
import { AREA_VOTES } from './weights.js';

const MAX_METRO_COUNT = 8;
const MAX_REFERENCE_COUNT = 100;
const MAX_REGION_CODE_LENGTH = 3;
const AREA_GAP_PATTERN = /^(?:[ ,(|·–—-]{0,3}|,? (?:located )?in (?:the )?)$/i;

export interface AreaVote {
  span: Span;
  key: string;
  area: Area;
  vote: number;
  /** `area` and the others of its name in the same metropolitan area. */
  namesakes: Area[];
}

/** A metropolitan area that the post refers to, by its city, its neighborhoods or its suburbs. */
export interface Metro {
  /** The most populous of the areas named. */
  area: Area;
  votes: AreaVote[];
}

/** Hashtags are capped, because creators paste their home city's under every post. */
export function sumVotes(votes: AreaVote[]): number {
  const [hashtagVotes, otherVotes] = partition(votes, ({ span }) => span.form === 'hashtag');
  const hashtagTotal = sumBy(hashtagVotes, ({ vote }) => vote);
  return Math.min(AREA_VOTES.maxHashtagTotal, hashtagTotal) + sumBy(otherVotes, ({ vote }) => vote);
}

function collectVotes(center: Area, references: AreaReference[]): AreaVote[] {
  const scope = getMetroScope(center);
  return references.flatMap(({ span, key, votes }) => {
    const nearbyVotes = votes.filter(({ area }) => isInCircle(area, scope));
    const bestVote = maxBy(nearbyVotes, ({ vote }) => vote);
    return bestVote
      ? { span, key, ...bestVote, namesakes: nearbyVotes.map(({ area }) => area) }
      : [];
  });
}

/** Step 2: the metropolitan areas that the post refers to, likeliest first. */
export async function resolveAreas(db: Queryable, post: Post, spans: Span[]): Promise<Metro[]> {
  const metros: Metro[] = [];
  let references = (await findAreaReferences(db, post, spans)).slice(-MAX_REFERENCE_COUNT);
  while (metros.length < MAX_METRO_COUNT) {
    const centers = uniqBy(
      references.flatMap(({ votes }) => votes),
      ({ area }) => area.id,
    );
    const votes =
      maxBy(
        centers.map(({ area }) => collectVotes(area, references)),
        sumVotes,
      ) ?? [];
    const area = maxBy(votes, vote => vote.area.population)?.area;
    if (!area) break;
    metros.push({ area, votes });
    // A name has one meaning in a post: after "Portland, Maine", #portland is not in Oregon.
    references = references.filter(({ key }) => !votes.some(vote => vote.key === key));
  }
  return metros;
}

/** Whether an area ends or follows `span`, as in "Kumo Ramen, Portland" or "Kumo Ramen in Buckman". */
export function isBeforeArea(post: Post, metros: Metro[], span: Span): boolean {
  const followsSpan = ({ span: areaSpan }: AreaVote): boolean =>
    areaSpan.start > span.start &&
    areaSpan.end >= span.end &&
    areaSpan.form !== 'hashtag' &&
    AREA_GAP_PATTERN.test(post.text.slice(span.end, areaSpan.start));
  return metros.some(({ votes }) => votes.some(followsSpan));
}

/** Whether `span` names a country or a state, or lies within the name of one of the post's areas. */
export function isAreaName(metros: Metro[], { start, end, words }: Span): boolean {
  const key = words.join('');
  if (key.length > MAX_REGION_CODE_LENGTH && findRegions(key).length > 0) return true;
  return metros.some(({ votes }) =>
    votes.some(({ span }) => span.start <= start && end <= span.end && !isTag(span)),
  );
}
