/** The log-odds of a venue about which nothing is known. */
const PRIOR_SCORE = -8;

/** What each feature adds to the log-odds that a post is about a venue. */
const WEIGHTS = {
  // The span's form and channel
  handle: 2.6,
  hashtag: 0.4,
  delimited: 1.3,
  locationTag: 2.1,
  onScreen: 0.6,
  subtitles: 1,
  recognizedSpeech: -1,
  spokenIntroduction: 2.5,
  onScreenLabel: 1.5,
  lowerCase: -1.8,
  uncasedPhrase: 0.8,
  insideCompound: -1,
  startOfLongerName: -0.8,
  endOfLongerName: -1.5,
  creatorHandle: -3,

  // The text around the span
  pinned: 2.1,
  listItem: -0.3,
  numbered: 1,
  firstHashtag: 1,
  bracketed: 1,
  atLineStart: 0.3,
  wholeLine: 0,
  beforeArea: 1,
  introduced: 1.6,
  afterPreposition: 0.6,
  afterLocative: -2,
  beforePredicate: 0.7,
  beforePrice: -2,
  namedAsContext: -4,
  insideAddress: -5,

  // The span against the venue's name. Rarities and editRate range from 0 to 1.
  nameRarity: 4,
  topicWordsOnly: -1.5,
  severalWords: 0.8,
  exactName: 1,
  inflected: -0.5,
  misspelled: -1.2,
  addedFoodWord: -0.8,
  editRate: -4,
  misheard: 1.5,
  misread: 1.2,
  shortName: -0.7,
  areaNameOnly: -4,
  areaAndTopicOnly: -1.5,
  explicitCommonName: 2,
  omittedWordElsewhere: 0,
  addedWords: -0.8,
  addedFirstWord: -1.2,
  omittedWords: -0.8,
  omittedFirstWord: -1.2,
  differingRarity: -1,
  conflictingWords: -1,
  secondaryName: -0.7,
  unnamed: -0.5,

  // The venue's address
  sameAddress: 5,
  nearbyAddress: 3,
  sameDistrict: 1,
  sameStreet: 1.5,
  differentAddress: -4.5,

  // The venue's position. inArea, outsideArea and nearDistrict range from 0 to 1.
  inArea: 1,
  inNamedCity: 1.3,
  outsideArea: -5.5,
  handleOfOtherArea: -2,
  inSavedCity: 1.2,
  nearDistrict: 1.3,
  farFromDistrict: -0.5,
  districtInName: 0.7,

  // The rest of the post
  repeated: 0.8,
  noFoodWords: -0.8,
  otherTopic: -2,
  nearOtherMention: 1.5,
  severalSources: 0.6,
  likeliestName: 1,
  outranked: -0.8,
  crowdedName: -1.5,
  inVenueList: 2.8,
  otherNameMarked: -2,
  nearerRival: -1.2,
  closerNamedRival: -0.8,
  unlikeLeader: -1.2,
  recipe: -3,

  // A name that the index lacks
  spelledOutHandle: 3,
  hasLandmarkWord: -2,
  hasTypeWord: 0.8,
  ordinaryWordsOnly: -1.2,
};

/** A flag counts as 0 or 1. */
export type Features = Partial<Record<keyof typeof WEIGHTS, number | boolean>>;

export const THRESHOLDS = {
  // Confidences
  mention: 0.4,
  confident: 0.75,
  maxUncertainConfidence: 0.7,
  runnerUpFactor: 0.5,
  maxConfidence: 0.99,
  // Log-odds
  possibleNameScore: -9,
  possibleScore: -6,
  likelyScore: -1.5,
  suggestionScore: -7,
  tieScoreMargin: 1,
  mentionScore: -2,
  confidentScore: 0.6,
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

export function sumWeights(features: Features): number {
  let score = PRIOR_SCORE;
  for (const name of Object.keys(features) as (keyof Features)[]) {
    score += WEIGHTS[name] * Number(features[name] ?? 0);
  }
  return score;
}
