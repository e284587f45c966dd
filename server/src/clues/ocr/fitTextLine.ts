import { median, minBy, sumBy } from 'es-toolkit';
import { getCenterX, getHeight, type Box } from './boxes.js';
import type { Glyph, Polarity } from './glyphs.js';

/** How far a glyph on the baseline may deviate from it, as a fraction of the glyph height. */
const BASELINE_TOLERANCE = 0.11;
/** In multiples of the glyph height. A taller shape is a letter fused with the background. */
const MAX_ASCENT = 1.8;
/** How far descenders reach below the baseline, as a fraction of the height above it. */
const MAX_DESCENT = 0.4;

/** A line of text. `top`, `baseline` and `bottom` are measured at its horizontal center. */
export interface TextLine extends Box {
  baseline: number;
  slope: number;
  polarity: Polarity;
  glyphs: Glyph[];
  baselineGlyphCount: number;
}

/** Returns the slope that puts the most glyphs on one baseline, so descenders do not tilt it. */
function estimateSlope(glyphs: Glyph[], tolerancePx: number): number {
  const getMedianSlope = (origin: Glyph): number =>
    median(
      glyphs
        .map(glyph => (glyph.bottom - origin.bottom) / (getCenterX(glyph) - getCenterX(origin)))
        .filter(Number.isFinite),
    );
  const getError = (slope: number): number => {
    const intercepts = glyphs.map(glyph => glyph.bottom - slope * getCenterX(glyph));
    const medianIntercept = median(intercepts);
    return sumBy(intercepts, value => Math.min(Math.abs(value - medianIntercept), tolerancePx));
  };
  return minBy([0, ...glyphs.map(getMedianSlope).filter(Number.isFinite)], getError);
}

export function fitTextLine(glyphs: Glyph[], polarity: Polarity): TextLine {
  const left = Math.min(...glyphs.map(glyph => glyph.left));
  const right = Math.max(...glyphs.map(glyph => glyph.right));
  const glyphHeight = median(glyphs.map(getHeight));
  const tolerancePx = BASELINE_TOLERANCE * glyphHeight;
  const slope = estimateSlope(glyphs, tolerancePx);

  const leveledGlyphs = glyphs.map(glyph => {
    const rise = slope * (getCenterX(glyph) - (left + right) / 2);
    return { top: glyph.top - rise, bottom: glyph.bottom - rise };
  });
  const bottoms = leveledGlyphs.map(glyph => glyph.bottom);
  const baseline = median(bottoms);
  const baselineGlyphs = leveledGlyphs.filter(
    glyph => Math.abs(glyph.bottom - baseline) <= tolerancePx,
  );
  const highestTop = Math.min(baseline - glyphHeight, ...baselineGlyphs.map(glyph => glyph.top));
  const top = Math.max(baseline - MAX_ASCENT * glyphHeight, highestTop);
  const bottom = Math.min(baseline + MAX_DESCENT * (baseline - top), Math.max(...bottoms));
  const baselineGlyphCount = baselineGlyphs.length;
  return { left, right, top, bottom, baseline, slope, polarity, glyphs, baselineGlyphCount };
}
