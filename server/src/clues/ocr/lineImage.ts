import { getCenterX, getHeight, getWidth } from './boxes.js';
import type { TextLine } from './fitTextLine.js';
import type { Frame } from './frames.js';
import { createMat, cv, runWithCleanup, type Mat, type Track } from './openCv.js';

const TEXT_HEIGHT_PX = 40;
const VERTICAL_MARGIN_PX = 14;
/** Wide enough for a first or last letter that the line's glyphs lack. */
const HORIZONTAL_MARGIN_PX = 42;

const WHITE = 255;
const MID_GRAY = 128;
const MIN_LUMA_CONTRAST = 20;
/** Tesseract reads a ramp from black to white around the cutoff better than a hard threshold. */
const RAMP_WIDTH_PER_CUTOFF = 1.4;
/** The text's surroundings vary; this quantile stands for the part that is most like the ink. */
const BACKGROUND_QUANTILE = 0.1;
/** A fraction of the contrast between ink and background. */
const INK_TOLERANCE = 0.08;
const FAINT_INK_QUANTILE = 0.8;
/** A shape is a letter when at least this fraction of it is ink. */
const MIN_INK_FRACTION = 0.03;

/** Luma values after inversion of light text, so the ink is always the darker. */
interface Levels {
  ink: number;
  /** The lightest luma that counts as ink. Thin strokes do not reach the ink's own. */
  faintInk: number;
  contrast: number;
}

function getQuantile(lumas: Uint8Array, fraction: number): number {
  return lumas.toSorted()[Math.floor(lumas.length * fraction)] ?? 0;
}

function measureLevels({ pixels, width }: Frame, line: TextLine): Levels {
  const strides = [0, -1, 1, -2, 2, -width, width, -2 * width, 2 * width];
  const getLuma = (offset: number): number => {
    const luma = pixels[offset] ?? MID_GRAY;
    return line.polarity === 'light' ? WHITE - luma : luma;
  };
  const neighborhoods = line.glyphs
    .flatMap(glyph => glyph.outline)
    .map(offset => strides.map(stride => getLuma(offset + stride)));
  const darkest = Uint8Array.from(neighborhoods, lumas => Math.min(...lumas));
  const lightest = Uint8Array.from(neighborhoods, lumas => Math.max(...lumas));

  const ink = getQuantile(darkest, 0.5);
  const contrast = Math.max(MIN_LUMA_CONTRAST, getQuantile(lightest, BACKGROUND_QUANTILE) - ink);
  const faintInk = Math.max(
    ink + INK_TOLERANCE * contrast,
    getQuantile(darkest, FAINT_INK_QUANTILE),
  );
  return { ink, faintInk, contrast };
}

/** Returns `line` level, TEXT_HEIGHT_PX high and dark on light. */
function cropLine(track: Track, frame: Frame, line: TextLine): Mat {
  const scale = TEXT_HEIGHT_PX / getHeight(line);
  const angle = Math.atan(line.slope);
  const width = Math.round((getWidth(line) / Math.cos(angle)) * scale) + 2 * HORIZONTAL_MARGIN_PX;
  const height = TEXT_HEIGHT_PX + 2 * VERTICAL_MARGIN_PX;
  const [x, y] = [getCenterX(line), (line.top + line.bottom) / 2];
  const [cos, sin] = [scale * Math.cos(angle), scale * Math.sin(angle)];
  const coefficients = [
    [cos, sin, width / 2 - cos * x - sin * y],
    [-sin, cos, height / 2 + sin * x - cos * y],
  ];

  const transform = track(cv.matFromArray(2, 3, cv.CV_64F, coefficients.flat()));
  const crop = track(new cv.Mat());
  const size = new cv.Size(width, height);
  cv.warpAffine(
    track(createMat(frame)),
    crop,
    transform,
    size,
    cv.INTER_LINEAR,
    cv.BORDER_REPLICATE,
  );
  if (line.polarity === 'light') cv.bitwise_not(crop, crop);
  return crop;
}

function eraseShapesAtBorder(track: Track, mask: Mat): void {
  const origin = new cv.Point(0, 0);
  cv.rectangle(mask, origin, new cv.Point(mask.cols - 1, mask.rows - 1), new cv.Scalar(WHITE));
  cv.floodFill(mask, track(new cv.Mat()), origin, new cv.Scalar(0));
}

/** Erases the pieces of background that show between and inside outlined letters. */
function eraseShapesWithoutInk(track: Track, mask: Mat, crop: Mat, maxInkLuma: number): void {
  const labelMat = track(new cv.Mat());
  const inkSurpluses = new Float32Array(cv.connectedComponents(mask, labelMat, 4));
  const [labels, lumas, maskPixels] = [labelMat.data32S, crop.data, mask.data];
  labels.forEach((label, offset) => {
    const isInk = (lumas[offset] ?? WHITE) <= maxInkLuma;
    inkSurpluses[label] = (inkSurpluses[label] ?? 0) + Number(isInk) - MIN_INK_FRACTION;
  });
  labels.forEach((label, offset) => {
    if ((inkSurpluses[label] ?? 0) < 0) maskPixels[offset] = 0;
  });
}

/**
 * Returns `line` as level, black text on white, which is what Tesseract is trained on. `cutoff`
 * is the luma at which text ends, from 0 for the ink's to 1 for the background's.
 */
export function extractLineImage(frame: Frame, line: TextLine, cutoff: number): Frame {
  const { ink, faintInk, contrast } = measureLevels(frame, line);
  return runWithCleanup(track => {
    const crop = cropLine(track, frame, line);

    const stretched = track(new cv.Mat());
    const gain = WHITE / (RAMP_WIDTH_PER_CUTOFF * cutoff * contrast);
    crop.convertTo(stretched, cv.CV_8U, gain, MID_GRAY - gain * (ink + cutoff * contrast));

    const mask = track(new cv.Mat());
    cv.threshold(stretched, mask, MID_GRAY, WHITE, cv.THRESH_BINARY_INV);
    eraseShapesAtBorder(track, mask);
    eraseShapesWithoutInk(track, mask, crop, faintInk);
    // Keeps the antialiased edges.
    cv.dilate(mask, mask, track(cv.Mat.ones(3, 3, cv.CV_8U)));

    const result = track(new cv.Mat(crop.rows, crop.cols, cv.CV_8UC1, new cv.Scalar(WHITE)));
    stretched.copyTo(result, mask);
    return { width: result.cols, height: result.rows, pixels: result.data.slice() };
  });
}
