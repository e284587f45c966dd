/** The log-odds of a venue about which nothing is known. */
const PRIOR_SCORE = -8.1;

/**
 * What each feature adds to the log-odds that a post is about a venue. Most features are flags; the
 * others range from 0 to about 1. A feature of weight 0 only serves a rule, such as those of
 * verifiability.ts. docs/matching.md says how the weights were set.
 */
const WEIGHTS = {
  // The span's form and channel (extractSpans.ts)
  handle: 2.4,
  hashtag: 0.6,
  delimited: 1.6,
  locationTag: 1.9,
  onScreen: 0.5,
  subtitles: 0.8,
  recognizedSpeech: -1.1,
  spokenIntroduction: 2.5,
  onScreenLabel: 1.6,
  lowerCase: -1.9,
  uncasedPhrase: 1,
  caseless: 1.5,
  insideCompound: -1,
  startOfLongerName: -0.8,
  endOfLongerName: -1.5,
  creatorHandle: -4.5,

  // The text around the span (cues.ts)
  pinned: 1.7,
  listItem: -0.4,
  numbered: 0.6,
  firstHashtag: 1.7,
  bracketed: 0.9,
  atLineStart: 0.5,
  wholeLine: -0.4,
  beforeArea: 1,
  introduced: 1.5,
  afterPreposition: 0.9,
  enumerated: -0.2,
  afterColon: 0.4,
  afterLocative: -2,
  beforePredicate: 0.5,
  beforePrice: -2,
  namedAsContext: -5,
  insideAddress: -7,

  // The span against the venue's name (compareNames.ts)
  nameRarity: 3.7,
  topicWordsOnly: -1.2,
  severalWords: 1.2,
  exactName: 0.4,
  sameCoreName: 0.4,
  inflected: -0.6,
  misspelled: -1.6,
  omittedFoodWord: -0.6,
  addedFoodWord: -0.6,
  editRate: -4,
  misheard: 1.5,
  misread: 1,
  otherRomanization: 2.5,
  shortName: -0.9,
  areaNameOnly: -3.9,
  areaAndTopicOnly: -1.5,
  explicitCommonName: 1.7,
  distinctiveName: 0,
  distinctiveLowerCaseName: 1.6,
  omittedWordElsewhere: 0,
  addedWords: -0.8,
  addedFirstWord: -1.3,
  omittedWords: -0.9,
  omittedFirstWord: -1.2,
  differingRarity: -1.2,
  conflictingWords: -1.5,
  secondaryName: -1.3,
  hasLandmarkWord: -0.8,
  endsInLandmarkWord: 0,
  partialLandmark: -1.5,
  partialHashtag: -0.8,
  unmatchedSyllable: -1.2,
  unnamed: -1.1,

  // The venue's address (addressFeatures.ts)
  sameAddress: 5.6,
  atMapsLink: 2.5,
  nearbyAddress: 3,
  sameDistrict: 1,
  sameStreet: 1.2,
  differentAddress: -4.8,

  // The venue's position (areaFeatures.ts)
  inArea: 1.2,
  inNamedCity: 1.7,
  outsideArea: -5.6,
  handleOfOtherArea: -2,
  cityInHandle: 2.5,
  inSavedCity: 1.2,
  nearDistrict: 1,
  farFromDistrict: -0.9,
  farFromOwnDistrict: -0.9,
  districtInName: 1,

  // The rest of the post (postFeatures.ts, postType.ts)
  repeated: 0.4,
  sightseeing: -3.5,
  noFoodWords: -0.3,
  partialWithoutFood: -1.2,
  otherTopic: -4,
  nearOtherMention: 1.5,
  severalChannels: 0.7,
  severalSources: 0.3,
  likeliestName: 0.5,
  lacksCues: -1.4,
  unmarkedWithoutArea: -0.6,
  otherNameLikelier: -0.7,
  outranked: -0.7,
  ambiguousName: -2.2,
  inVenueList: 2.7,
  otherNameMarked: -1.7,
  nearerAlternative: -1.3,
  verbatimAlternative: -1.2,
  differentLayout: -1.5,
  recipe: -6,
  announcesBranches: 0,
};

/** What makes a span read like a restaurant's name when no venue confirms it. */
const NAME_WEIGHTS = {
  handle: 2.7,
  hashtag: -1,
  firstHashtag: 1,
  locationTag: 5.2,
  onScreen: 0.5,
  lowerCase: -2.2,
  creatorHandle: -4,
  pinned: 3.7,
  listItem: -1,
  numbered: 1.8,
  bracketed: 2,
  atLineStart: 0.7,
  wholeLine: 0.4,
  introduced: 2.5,
  afterPreposition: 1.3,
  afterColon: 1.4,
  afterLocative: -1.8,
  beforePredicate: 1.5,
  beforeArea: 1.1,
  beforePrice: -2.2,
  namedAsContext: -3.1,
  insideAddress: -5.6,
  nearPostStart: 1.2,
  repeatedInProse: 0.6,
  repeatedInHandle: 4.2,
  repeatedInHashtag: 1.3,
  severalWords: 1,
  manyWords: -1,
  sentenceCase: -2.5,
  topicWordsOnly: -1.6,
  ordinaryWordsOnly: -1.3,
  hasFunctionWord: -0.9,
  hasTypeWord: 1,
  endsInFoodWord: 0.5,
  hasLandmarkWord: -1.8,
};

/** A flag counts as 0 or 1. */
type FeatureValues<Name extends string> = Partial<Record<Name, number | boolean>>;
export type Features = FeatureValues<keyof typeof WEIGHTS>;
export type NameFeatures = FeatureValues<keyof typeof NAME_WEIGHTS>;

export const THRESHOLDS = {
  // Confidences
  candidate: 0.08,
  mention: 0.4,
  confident: 0.75,
  maxUncertainConfidence: 0.7,
  runnerUpFactor: 0.5,
  maxConfidence: 0.99,
  // Log-odds. Below the first two, a name or a venue is dropped without further work.
  possibleNameScore: -8.2,
  possibleScore: -6,
  listItemScore: -3,
  likelyScore: -1.5,
  suggestionScore: 1,
  tieScoreMargin: 1,
  locatedBranchScoreMargin: 0.25,
  branchScoreMargin: 1.5,
  mentionScore: -2.2,
  confidentScore: 1,
  // Values of `nameRarity` and `nearDistrict`
  distinctiveRarity: 0.7,
  branchProximity: 0.3,
};

/** How much one reference to an area counts, by where it stands. */
export const AREA_VOTES = {
  locationLine: 6,
  locative: 3,
  handle: 2.5,
  prose: 1.5,
  hashtag: 1,
  lowerCaseProse: 0.7,
  decisiveTotal: 2,
  maxHashtagTotal: 4,
  smallAreaFactor: 0.5,
  lesserNamesakeFactor: 0.5,
  hashtagProximityFactor: 0.5,
};

const getLogOdds = (probability: number): number => Math.log(probability / (1 - probability));

/** The logistic curve that maps `mentionScore` and `confidentScore` to their confidences. */
export function convertToConfidence(score: number): number {
  const { mention, confident, mentionScore, confidentScore } = THRESHOLDS;
  const slope = (getLogOdds(confident) - getLogOdds(mention)) / (confidentScore - mentionScore);
  return 1 / (1 + Math.exp(-getLogOdds(mention) - slope * (score - mentionScore)));
}

const weightsByFeature = new Map(Object.entries(WEIGHTS));
const nameWeightsByFeature = new Map(Object.entries(NAME_WEIGHTS));

function sumProducts(weights: Map<string, number>, values: FeatureValues<string>): number {
  let sum = 0;
  for (const name in values) {
    const value = values[name];
    if (value) sum += (weights.get(name) ?? 0) * Number(value);
  }
  return sum;
}

/**
 * Merges `sources`, of which the later take precedence, and omits the features that are unset.
 * Most are, and V8 copies and iterates an object with dozens of properties many times slower.
 */
export function mergeFeatures<Values extends FeatureValues<string>>(...sources: Values[]): Values {
  const merged = {} as Values;
  for (const source of sources) {
    for (const name in source) {
      const value = source[name];
      if (value || merged[name]) merged[name] = value;
    }
  }
  return merged;
}

export function sumWeights(features: Features): number {
  return PRIOR_SCORE + sumProducts(weightsByFeature, features);
}

export function sumNameWeights(features: NameFeatures): number {
  return sumProducts(nameWeightsByFeature, features);
}
