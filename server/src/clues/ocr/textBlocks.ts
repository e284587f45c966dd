import { getCenterX, getHeight, getHeightRatio, getVerticalOverlap, type Box } from './boxes.js';
import { joinReadings, type Reading } from './readings.js';

// In multiples of the line height. An emoji, which is not part of its line, shifts the center.
const MAX_LINE_GAP = 1.3;
const MAX_CENTER_OFFSET = 1.3;
/** A line with ascenders and descenders is almost twice as high as one without. */
const MAX_HEIGHT_RATIO = 2;
/** A caption starts within this fraction of the frame's width from the left edge. */
const CAPTION_MARGIN = 0.06;
const LIST_ITEM = /^#?\d{1,2}[.)] /;

interface PositionedReading {
  line: Box;
  reading: Reading;
}

function compareReadingOrder(a: Box, b: Box): number {
  const isSameRow = getVerticalOverlap(a, b) > Math.min(getHeight(a), getHeight(b)) / 2;
  return isSameRow ? a.left - b.left : a.top - b.top;
}

function continuesOverlay(upper: Box, lower: Box, frameWidth: number): boolean {
  const height = Math.max(getHeight(upper), getHeight(lower));
  const isCaption = Math.min(upper.left, lower.left) < CAPTION_MARGIN * frameWidth;
  return (
    !isCaption &&
    -getVerticalOverlap(upper, lower) < MAX_LINE_GAP * height &&
    Math.abs(getCenterX(upper) - getCenterX(lower)) < MAX_CENTER_OFFSET * height &&
    getHeightRatio(upper, lower) < MAX_HEIGHT_RATIO
  );
}

/** Orders a frame's lines from the top, and joins those of a centered overlay, where a name may wrap. */
export function joinWrappedLines(lines: PositionedReading[], frameWidth: number): Reading[] {
  const blocks: { lastLine: Box; readings: Reading[] }[] = [];
  for (const { line, reading } of lines.toSorted((a, b) => compareReadingOrder(a.line, b.line))) {
    const block = blocks.find(({ lastLine }) => continuesOverlay(lastLine, line, frameWidth));
    if (block && !LIST_ITEM.test(reading.text)) {
      block.lastLine = line;
      block.readings.push(reading);
    } else {
      blocks.push({ lastLine: line, readings: [reading] });
    }
  }
  return blocks.map(block => joinReadings(block.readings));
}
