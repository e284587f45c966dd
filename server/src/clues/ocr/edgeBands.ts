import { cv, runWithCleanup, type Mat } from './openCv.js';

const ROW_STEP_PX = 4;
const MIN_LUMA_STEP = 45;
/** A row through two letters crosses at least this many pixels of their edges. */
const MIN_EDGE_PIXELS_PER_ROW = 10;
/** Ascenders and descenders have too few edges to count. */
const MARGIN_PX = 32;
/** OpenCV.js does not declare this member of cv::ReduceTypes. */
const REDUCE_SUM = 0;

export interface Band {
  top: number;
  bottom: number;
}

function countEdgePixelsPerSampledRow(image: Mat): number[] {
  return runWithCleanup(track => {
    const rows = track(new cv.Mat());
    const sums = track(new cv.Mat());
    const size = new cv.Size(image.cols, Math.ceil(image.rows / ROW_STEP_PX));
    cv.resize(image, rows, size, 0, 0, cv.INTER_NEAREST);
    cv.morphologyEx(rows, rows, cv.MORPH_GRADIENT, track(cv.Mat.ones(1, 3, cv.CV_8U)));
    cv.threshold(rows, rows, MIN_LUMA_STEP, 1, cv.THRESH_BINARY);
    cv.reduce(rows, sums, 1, REDUCE_SUM, cv.CV_32S);
    return [...sums.data32S];
  });
}

/** Returns the horizontal bands of `image` that have enough sharp edges to hold text. */
export function findEdgeBands(image: Mat): Band[] {
  const bands: Band[] = [];
  for (const [index, edgePixelCount] of countEdgePixelsPerSampledRow(image).entries()) {
    if (edgePixelCount < MIN_EDGE_PIXELS_PER_ROW) continue;
    const top = Math.max(0, index * ROW_STEP_PX - MARGIN_PX);
    const bottom = Math.min(image.rows, index * ROW_STEP_PX + MARGIN_PX);
    const lastBand = bands.at(-1);
    if (lastBand && top <= lastBand.bottom) lastBand.bottom = bottom;
    else bands.push({ top, bottom });
  }
  return bands;
}
