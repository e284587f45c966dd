import type { VenueSummary } from '../venues/lookup.js';
import { doRangesOverlap, type TextRange } from '../venues/names.js';
import type { Span } from './extractSpans.js';
import { mergeFeatures, sumWeights, type Features } from './weights.js';

export interface Evidence {
  features: Features;
  /** The parts of the post that agree with the venue. */
  ranges: TextRange[];
}

export interface ScoredVenue {
  venue: VenueSummary;
  /** The identifying words of its name, which its branches share. */
  coreName: string;
  features: Features;
  /** The log-odds that the post is about this venue. */
  score: number;
  /** The part of `score` that is due to its address and position. */
  locationScore: number;
  /** The spans that name it, best first. */
  spans: Span[];
  addressRanges: TextRange[];
  areaRanges: TextRange[];
}

export function isNamedBy({ spans }: ScoredVenue, range: TextRange): boolean {
  return spans.some(span => doRangesOverlap(span, range));
}

export function isVerbatim({ features }: ScoredVenue): boolean {
  return !!features.exactName && !features.inflected;
}

/** Whether the post presents a span as its location. */
export function isMarked({ pinned, locationTag }: Features): boolean {
  return Boolean(pinned || locationTag);
}

export function addFeatures(scored: ScoredVenue, additions: Features): ScoredVenue {
  const features = mergeFeatures(scored.features, additions);
  return { ...scored, features, score: sumWeights(features) };
}
