import { compact, maxBy, orderBy, uniq } from 'es-toolkit';
import type { VenueSummary } from '../venues/lookup.js';
import { doRangesOverlap, type TextRange } from '../venues/names.js';
import { listNameVariants } from '../venues/venueKeys.js';
import { compareNames, removeAreaWords } from './compareNames.js';
import { isTag, type Span } from './extractSpans.js';
import { compareAddresses, compareAreas } from './locationFeatures.js';
import type { Lead } from './lookUpVenues.js';
import type { MatchContext } from './matchContext.js';
import { isRecipe } from './postType.js';
import { listReferenceKeys } from './resolveAreas.js';
import { sumWeights, THRESHOLDS, type Features } from './weights.js';

const MIN_VENUE_LIST_LENGTH = 3;

export interface ScoredVenue {
  venue: VenueSummary;
  features: Features;
  /** The log-odds that the post is about this venue. */
  score: number;
  /** The spans that name it, best first. */
  spans: Span[];
  addressRanges: TextRange[];
  areaRanges: TextRange[];
}

/** The lead's spans that resemble a name of its venue, best first. */
function matchSpans(
  { venue, spans }: Lead,
  areaKeys: Set<string>,
): { span: Span; features: Features }[] {
  const variants = listNameVariants(venue);
  const matches = spans.flatMap(span => {
    const comparisons = variants.map(({ words, isSecondary }) => {
      const comparison = compareNames(span, words, areaKeys);
      return comparison && { ...comparison, secondaryName: isSecondary };
    });
    const comparison = maxBy(compact(comparisons), sumWeights);
    return comparison ? { span, features: { ...span.getFeatures(), ...comparison } } : [];
  });
  return orderBy(matches, [({ features }) => sumWeights(features)], ['desc']);
}

function scoreLead(context: MatchContext, lead: Lead, areaKeys: Set<string>): ScoredVenue {
  const { venue } = lead;
  const matches = matchSpans(lead, areaKeys).filter(
    ({ features }, index) =>
      index === 0 ||
      !(features.addedFirstWord || features.omittedFirstWord || features.topicWordsOnly),
  );
  const spans = matches.map(({ span }) => span);
  const sourceCount = uniq(spans.map(span => (isTag(span) ? span.form : span.channel))).length;
  const address = compareAddresses(context.post, venue);
  const area = compareAreas(context, venue, spans);
  const features: Features = {
    ...(matches[0]?.features ?? { unnamed: true }),
    ...address.features,
    ...area.features,
    namedAsContext:
      matches.some(match => match.features.namedAsContext) && !matches[0]?.features.pinned,
    secondSource: sourceCount >= 2,
    thirdSource: sourceCount >= 3,
  };
  return {
    venue,
    features,
    score: sumWeights(features),
    spans,
    addressRanges: address.ranges,
    areaRanges: area.ranges,
  };
}

export function isNamedBy({ spans }: ScoredVenue, range: TextRange): boolean {
  return spans.some(span => doRangesOverlap(span, range));
}

function isMarked({ pinned, locationTag }: Features): boolean {
  return Boolean(pinned || locationTag);
}

/** The items of one list are written alike. */
function getLayout({ features }: ScoredVenue): string {
  return (
    (['pinned', 'listItem', 'handle', 'hashtag', 'onScreen'] as const).find(
      name => features[name],
    ) ?? 'prose'
  );
}

/** Step 4: scores each venue on its own evidence, then against the rest of the post. Best first. */
export function scoreVenues(context: MatchContext, leads: Lead[]): ScoredVenue[] {
  const areaKeys = listReferenceKeys(context.metros);
  const scoredVenues = leads.map(lead => scoreLead(context, lead, areaKeys));
  const likelyVenues = scoredVenues.filter(({ score }) => score > THRESHOLDS.likelyScore);
  const leader = maxBy(likelyVenues, ({ score }) => score);
  const listedVenues = likelyVenues.filter(
    ({ features }) => features.listItem || features.wholeLine,
  );
  const isVenueList =
    uniq(listedVenues.map(({ spans }) => spans[0]?.start)).length >= MIN_VENUE_LIST_LENGTH;
  const markedSpans = context.spans.filter(
    span =>
      span.form !== 'fragment' &&
      isMarked(span.getFeatures()) &&
      !span.getFeatures().insideAddress &&
      removeAreaWords(span.words, areaKeys).length > 0,
  );
  const recipe = isRecipe(context.post.text);

  const rescoredVenues = scoredVenues.map(scored => {
    const [span] = scored.spans;
    const isExplicit = isMarked(scored.features) || scored.features.sameAddress;
    const features: Features = {
      ...scored.features,
      recipe: recipe && !isExplicit,
      inVenueList: isVenueList && (scored.features.listItem || scored.features.wholeLine),
      otherNameMarked:
        !isExplicit &&
        markedSpans.length > 0 &&
        !markedSpans.some(marked => isNamedBy(scored, marked)),
      unlikeLeader:
        !!leader && !!span && !isNamedBy(leader, span) && getLayout(leader) !== getLayout(scored),
    };
    return { ...scored, features, score: sumWeights(features) };
  });
  return orderBy(rescoredVenues, ['score', ({ venue }) => venue.externalRef], ['desc', 'asc']);
}
