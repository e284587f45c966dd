import { memoize, orderBy } from 'es-toolkit';
import type { VenueSummary } from '../venues/lookup.js';
import { listNameVariants } from '../venues/venueKeys.js';
import { removeRuns } from './alignNames.js';
import { compareNames } from './compareNames.js';
import { isTag, type Span } from './extractSpans.js';
import { LANDMARK_WORDS } from './lexicon.js';
import type { LookupResult } from './lookUpVenues.js';
import type { MatchContext } from './matchContext.js';
import { isAreaName, isBeforeArea } from './resolveAreas.js';
import { isMarked } from './scoredVenue.js';
import { mergeFeatures, sumWeights, THRESHOLDS, type Features } from './weights.js';

/** In `@zelmo.to`, the last syllable is no part of the name. */
const SEPARATED_SUFFIX_PATTERN = /[._][a-z]{2,3}_*$/i;

export interface SpanMatch {
  span: Span;
  features: Features;
  score: number;
}

/** Whether a match is close enough to count as one more occurrence of the name. */
function isRepetition({ features, span }: SpanMatch): boolean {
  const isPartial =
    features.addedFirstWord || features.omittedFirstWord || features.endOfLongerName;
  const isVague =
    features.topicWordsOnly || features.areaAndTopicOnly || features.omittedWordElsewhere;
  const joinsOtherName = features.addedWords && span.words.includes('and');
  return !isPartial && !isVague && !joinsOtherName && !features.insideAddress;
}

/** The span's cues, its comparison with a name, and the features that combine the two. */
function describeMatch(
  { post, metros, areaKeys }: MatchContext,
  span: Span,
  name: Features,
): Features {
  const cues = span.getFeatures();
  const beforeArea = isBeforeArea(post, metros, span);
  const isLabel =
    cues.delimited && (cues.wholeLine || cues.listItem || (cues.atLineStart && beforeArea));
  const onScreenLabel = cues.onScreen && isLabel;
  const hasLandmarkWord = span.words.some(word => LANDMARK_WORDS.has(word));
  // An ordinary word is no coincidence when it is the whole of a handle or of a pinned name.
  const isExplicit =
    cues.handle || onScreenLabel || (cues.delimited && (isMarked(cues) || cues.introduced));
  const isWholeName = name.sameCoreName && !name.addedFoodWord;
  const isUncased = !cues.delimited && (cues.lowerCase || cues.caseless);
  const distinctiveName =
    name.exactName && !name.inflected && Number(name.nameRarity) >= THRESHOLDS.distinctiveRarity;
  return mergeFeatures(cues, name, {
    distinctiveName,
    distinctiveLowerCaseName:
      distinctiveName && isUncased && (cues.introduced || cues.afterPreposition),
    pinned: cues.pinned && !cues.endOfLongerName,
    caseless: cues.caseless && !cues.delimited && !cues.insideCompound,
    beforeArea,
    beforePrice: cues.beforePrice && !cues.handle && !cues.pinned,
    onScreenLabel,
    spokenIntroduction:
      cues.recognizedSpeech && (cues.introduced || cues.afterPreposition || beforeArea),
    hasLandmarkWord,
    endsInLandmarkWord: LANDMARK_WORDS.has(removeRuns(span.words, areaKeys).at(-1) ?? ''),
    partialLandmark: hasLandmarkWord && (!name.exactName || name.secondaryName),
    unmatchedSyllable:
      name.unmatchedSyllable &&
      !SEPARATED_SUFFIX_PATTERN.test(post.text.slice(span.start, span.end)),
    partialHashtag: cues.hashtag && !name.exactName,
    areaNameOnly: name.areaNameOnly || (!isTag(span) && isAreaName(metros, span)),
    explicitCommonName: isExplicit && isWholeName ? 1 - Number(name.nameRarity ?? 0) : 0,
  });
}

function getComparisonKey([span, venue]: [Span, VenueSummary]): string {
  return [span.channel, isTag(span) && span.form, span.words, venue.name, venue.aliases].join('\n');
}

/** Creates a function that lists the spans of a result that resemble its venue's name, best first. */
export function createSpanMatcher(context: MatchContext): (result: LookupResult) => SpanMatch[] {
  const getNameVariants = memoize(listNameVariants);
  // A post repeats a name, and the branches of a chain share theirs.
  const getComparison = memoize(
    ([span, venue]: [Span, VenueSummary]) => compareNames(span, getNameVariants(venue), context),
    { getCacheKey: getComparisonKey },
  );
  return ({ venue, spans, isFoundByPosition }) => {
    const matches = spans.flatMap(span => {
      const comparison = getComparison([span, venue]);
      if (!comparison) return [];
      const isClose =
        comparison.sameCoreName || sumWeights(comparison) > THRESHOLDS.possibleNameScore;
      if (!isClose && !isFoundByPosition) return [];
      const features = describeMatch(context, span, comparison);
      return { span, features, score: sumWeights(features) };
    });
    return orderBy(matches, ['score'], ['desc']).filter(
      (match, index) => index === 0 || isRepetition(match),
    );
  };
}
