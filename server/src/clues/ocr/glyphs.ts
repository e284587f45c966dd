import type { Box } from './boxes.js';
import type { Band } from './edgeBands.js';
import type { Frame } from './frames.js';
import { cv, runWithCleanup, type Mat } from './openCv.js';

const MIN_GLYPH_HEIGHT_PX = 9;
const MAX_GLYPH_HEIGHT_PX = 220;
/** The letters of a word in a script or a tightly set font form one shape. */
const MAX_GLYPH_ASPECT_RATIO = 8;
const MIN_EDGE_CONTRAST = 45;

export type Polarity = 'light' | 'dark';

/** A shape that may be a character. */
export interface Glyph extends Box {
  polarity: Polarity;
  /** The shape's outline, as offsets into its frame's `pixels`. */
  outline: number[];
  /** The mean luma step across the outline. Rendered text has sharper edges than a photo. */
  edgeContrast: number;
}

function measureEdgeContrast({ pixels, width }: Frame, outline: number[]): number {
  const getStep = (offset: number, stride: number): number =>
    Math.abs((pixels[offset + stride] ?? 0) - (pixels[offset - stride] ?? 0));
  let total = 0;
  for (const offset of outline) total += Math.max(getStep(offset, 1), getStep(offset, width));
  return total / outline.length;
}

function createGlyph(frame: Frame, contour: Mat): Glyph | null {
  // Most contours are noise, and their point count is cheaper to read than their bounds.
  if (contour.rows < 2 * (MIN_GLYPH_HEIGHT_PX - 1)) return null;
  const { x, y, width, height } = cv.boundingRect(contour);
  if (height < MIN_GLYPH_HEIGHT_PX || height > MAX_GLYPH_HEIGHT_PX) return null;
  if (width > height * MAX_GLYPH_ASPECT_RATIO) return null;

  const coordinates = contour.data32S;
  const outline: number[] = [];
  for (let index = 0; index < coordinates.length; index += 2) {
    outline.push((coordinates[index + 1] ?? 0) * frame.width + (coordinates[index] ?? 0));
  }
  const edgeContrast = measureEdgeContrast(frame, outline);
  if (edgeContrast < MIN_EDGE_CONTRAST) return null;

  // A dark shape is a hole in the mask, and OpenCV traces holes in the opposite direction.
  const polarity = cv.contourArea(contour, true) > 0 ? 'dark' : 'light';
  return { left: x, top: y, right: x + width, bottom: y + height, polarity, outline, edgeContrast };
}

/** Finds the sharp-edged shapes in `band` that are lighter or darker than `lumaThreshold`. */
export function findGlyphs(
  frame: Frame,
  frameMat: Mat,
  band: Band,
  lumaThreshold: number,
): Glyph[] {
  return runWithCleanup(track => {
    const mask = track(new cv.Mat());
    const bandMat = track(frameMat.rowRange(band.top, band.bottom));
    cv.threshold(bandMat, mask, lumaThreshold, 255, cv.THRESH_BINARY);

    const contours = track(new cv.MatVector());
    const hierarchy = track(new cv.Mat());
    const origin = new cv.Point(0, band.top);
    cv.findContours(mask, contours, hierarchy, cv.RETR_LIST, cv.CHAIN_APPROX_NONE, origin);
    return Array.from({ length: contours.size() }, (_, index) =>
      createGlyph(frame, track(contours.get(index))),
    ).filter(glyph => glyph !== null);
  });
}
