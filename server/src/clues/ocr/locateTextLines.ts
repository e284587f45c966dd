import { maxBy, medianBy, orderBy, sumBy } from 'es-toolkit';
import {
  getCenterX,
  getCoveredFraction,
  getHeight,
  getHeightRatio,
  getHorizontalOverlap,
  getVerticalOverlap,
  getWidth,
  type Box,
} from './boxes.js';
import { findEdgeBands } from './edgeBands.js';
import { fitTextLine, type TextLine } from './fitTextLine.js';
import type { Frame } from './frames.js';
import { findGlyphs, type Glyph } from './glyphs.js';
import { createMat, runWithCleanup } from './openCv.js';

/** One of these separates text of any color from its outline, shadow, box or background. */
const LUMA_THRESHOLDS = [70, 125, 170, 205, 232];
const POLARITIES = ['light', 'dark'] as const;

// Neighbors in a line. Distances are in multiples of their height.
const MAX_GAP = 1.6;
const MIN_VERTICAL_OVERLAP = 0.55;
const MAX_GLYPH_HEIGHT_RATIO = 2.2;
const MAX_CONTRAST_RATIO = 1.6;

// Two detections of one line.
const MAX_LINE_HEIGHT_RATIO = 1.7;
const MAX_BASELINE_OFFSET = 0.2;
const MAX_COVERED_FRACTION = 0.4;

// Text, as opposed to a row of seeds or highlights.
const MAX_SLOPE = Math.tan((15 * Math.PI) / 180);
const MIN_LINE_ASPECT_RATIO = 1.3;
const MIN_BASELINE_GLYPH_FRACTION = 0.5;
const MIN_OUTLINE_LENGTH_PER_WIDTH = 2.2;
/** Glyphs on the baseline times their edge contrast: 2 glyphs at high contrast, or 7 at low. */
const MIN_TOTAL_CONTRAST = 300;

function canFollow(previous: Glyph, glyph: Glyph): boolean {
  const heights = [getHeight(previous), getHeight(glyph)];
  const contrasts = [previous.edgeContrast, glyph.edgeContrast];
  return (
    getVerticalOverlap(previous, glyph) > MIN_VERTICAL_OVERLAP * Math.min(...heights) &&
    glyph.left - previous.right < MAX_GAP * Math.max(...heights) &&
    getHeightRatio(previous, glyph) < MAX_GLYPH_HEIGHT_RATIO &&
    Math.max(...contrasts) < MAX_CONTRAST_RATIO * Math.min(...contrasts)
  );
}

function chainGlyphs(glyphs: Glyph[]): Glyph[][] {
  const chains: Glyph[][] = [];
  for (const glyph of glyphs.toSorted((a, b) => a.left - b.left)) {
    // A chain's last shape may be noise, so the one before it counts too.
    const continued = chains.filter(chain => chain.slice(-2).some(last => canFollow(last, glyph)));
    const longestChain = maxBy(continued, chain => chain.length);
    if (longestChain) longestChain.push(glyph);
    else chains.push([glyph]);
  }
  return chains.filter(chain => chain.length > 1);
}

function resemblesText(line: TextLine): boolean {
  const { glyphs, baselineGlyphCount } = line;
  return (
    Math.abs(line.slope) < MAX_SLOPE &&
    getWidth(line) > MIN_LINE_ASPECT_RATIO * getHeight(line) &&
    baselineGlyphCount >= MIN_BASELINE_GLYPH_FRACTION * glyphs.length &&
    sumBy(glyphs, glyph => glyph.outline.length) > MIN_OUTLINE_LENGTH_PER_WIDTH * getWidth(line) &&
    baselineGlyphCount * medianBy(glyphs, glyph => glyph.edgeContrast) > MIN_TOTAL_CONTRAST
  );
}

function groupIntoLines(glyphs: Glyph[]): TextLine[] {
  return POLARITIES.flatMap(polarity =>
    chainGlyphs(glyphs.filter(glyph => glyph.polarity === polarity))
      .map(chain => fitTextLine(chain, polarity))
      .filter(resemblesText),
  );
}

function getEdgeEnergy(line: TextLine): number {
  return sumBy(line.glyphs, glyph => glyph.edgeContrast ** 2 * glyph.outline.length);
}

function sharesBaseline(line: TextLine, other: TextLine): boolean {
  const extendedBaseline = line.baseline + line.slope * (getCenterX(other) - getCenterX(line));
  return (
    line.polarity === other.polarity &&
    getHeightRatio(line, other) < MAX_LINE_HEIGHT_RATIO &&
    -getHorizontalOverlap(line, other) < MAX_GAP * getHeight(line) &&
    Math.abs(extendedBaseline - other.baseline) < MAX_BASELINE_OFFSET * getHeight(line)
  );
}

function overlapsAny(box: Box, others: Box[]): boolean {
  return others.some(other => getCoveredFraction(box, other) > MAX_COVERED_FRACTION);
}

/**
 * Reduces detections to one per line. On an uneven background, each threshold finds a part of the
 * line. The gaps between letters form a weaker detection of the opposite polarity.
 */
function mergeDetections(detections: TextLine[]): TextLine[] {
  const lines: TextLine[] = [];
  for (const detection of orderBy(detections, [getEdgeEnergy], ['desc'])) {
    const line = lines.find(other => sharesBaseline(other, detection));
    if (line) {
      const newGlyphs = detection.glyphs.filter(glyph => !overlapsAny(glyph, line.glyphs));
      if (newGlyphs.length === 0) continue;
      lines[lines.indexOf(line)] = fitTextLine([...line.glyphs, ...newGlyphs], line.polarity);
    } else if (!overlapsAny(detection, lines)) {
      lines.push(detection);
    }
  }
  return lines.filter((line, index) => !overlapsAny(line, lines.slice(0, index)));
}

/** Finds the lines of rendered text in `frame`, the most prominent first. */
export function locateTextLines(frame: Frame): TextLine[] {
  const detections = runWithCleanup(track => {
    const frameMat = track(createMat(frame));
    const bands = findEdgeBands(frameMat);
    return LUMA_THRESHOLDS.flatMap(threshold =>
      groupIntoLines(bands.flatMap(band => findGlyphs(frame, frameMat, band, threshold))),
    );
  });
  return mergeDetections(detections);
}
