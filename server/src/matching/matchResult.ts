import type { Venue } from '../venues/schemas.js';

export interface Candidate extends Venue {
  /** From 0 to 1. */
  confidence: number;
}

/** One restaurant that the clues refer to. */
export interface Mention {
  isConfident: boolean;
  /** One to three, by descending `confidence`. */
  candidates: Candidate[];
}

export interface MatchedArea {
  name: string;
  lat: number;
  lon: number;
  /** Whether the index holds venues in this area. */
  isCovered: boolean;
}

export interface MatchResult {
  status: 'needs_review' | 'needs_correction' | 'no_place';
  mentions: Mention[];
  /** Substrings of the clues, verbatim, that named a venue, its address or its area. */
  matchedTexts: string[];
  /** The likeliest restaurant name in the clues, also when the index lacks it. */
  suggestedName: string | null;
  area: MatchedArea | null;
  /** The number of places that the post announces, as in "top 5". */
  announcedPlaceCount: number | null;
}
