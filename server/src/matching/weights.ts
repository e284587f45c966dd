/** The log-odds of a venue about which nothing is known. */
const PRIOR_SCORE = -7;

/** What each feature adds to the log-odds that a post is about a venue. */
const WEIGHTS = {
  // The span's form and channel
  handle: 2.6,
  hashtag: 0.6,
  delimited: 0.8,
  locationTag: 2.5,
  onScreen: 1.2,
  spoken: 1.5,
  lowerCase: -1.5,
  startOfLongerName: -0.8,
  endOfLongerName: -1.5,
  creatorHandle: -3,

  // The text around the span
  pinned: 2.5,
  listItem: 0.2,
  bracketed: 1,
  wholeLine: 0.3,
  introduced: 1.6,
  afterPreposition: 0.6,
  beforePredicate: 0.7,
  beforePrice: -2,
  namedAsContext: -4,
  insideAddress: -5,

  // The span against the venue's name. Rarities and editRate range from 0 to 1.
  nameRarity: 4,
  topicWordsOnly: -1.5,
  severalWords: 0.8,
  exactName: 1,
  spellingVariant: -1,
  editRate: -4,
  soundsAlike: 1.5,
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
  outsideArea: -4,
  inSavedCity: 1.2,
  nearDistrict: 1.8,
  farFromDistrict: -0.5,
  districtInName: 0.7,

  // The rest of the post
  secondSource: 1,
  thirdSource: 0.5,
  inVenueList: 1.5,
  otherNameMarked: -2,
  unlikeLeader: -2,
  recipe: -3,
};

/** A flag counts as 0 or 1. */
export type Features = Partial<Record<keyof typeof WEIGHTS, number | boolean>>;

export const THRESHOLDS = {
  // Confidences
  candidate: 0.1,
  mention: 0.4,
  confident: 0.75,
  maxUnverifiedConfidence: 0.7,
  maxConfidence: 0.99,
  // Log-odds
  likelyScore: 0.5,
  rivalScoreMargin: 1,
};

/** How much one reference to an area counts, by where it stands. */
export const AREA_VOTES = {
  locationLine: 6,
  locative: 3,
  handle: 2.5,
  prose: 1.5,
  hashtag: 1,
  maxHashtagTotal: 4,
  smallAreaFactor: 0.5,
  lesserNamesakeFactor: 0.5,
  hashtagProximityFactor: 0.5,
};

export function sumWeights(features: Features): number {
  let score = PRIOR_SCORE;
  for (const name of Object.keys(features) as (keyof Features)[]) {
    score += WEIGHTS[name] * Number(features[name] ?? 0);
  }
  return score;
}
