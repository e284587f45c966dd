import type { Coordinates, Region } from '../services/map';

/** About 900 m from north to south. */
const MIN_DELTA_DEGREES = 0.008;
/** Leaves room for the outermost markers. */
const PADDING_FACTOR = 1.6;

export const WORLD_REGION: Region = { lat: 25, lon: 0, latDelta: 120, lonDelta: 180 };

function getRange(values: number[]): { center: number; span: number } {
  const min = values.reduce((a, b) => Math.min(a, b));
  const max = values.reduce((a, b) => Math.max(a, b));
  return { center: (min + max) / 2, span: max - min };
}

/** The smallest region that shows all of `points`, across the antimeridian if that is shorter. */
export function fitRegion(points: Coordinates[]): Region {
  if (points.length === 0) return WORLD_REGION;

  const latRange = getRange(points.map(({ lat }) => lat));
  const directRange = getRange(points.map(({ lon }) => lon));
  const wrappedRange = getRange(points.map(({ lon }) => (lon < 0 ? lon + 360 : lon)));
  const lonRange =
    directRange.span > 180 && wrappedRange.span < directRange.span ? wrappedRange : directRange;
  return {
    lat: latRange.center,
    lon: lonRange.center > 180 ? lonRange.center - 360 : lonRange.center,
    latDelta: Math.min(Math.max(latRange.span * PADDING_FACTOR, MIN_DELTA_DEGREES), 170),
    lonDelta: Math.min(Math.max(lonRange.span * PADDING_FACTOR, MIN_DELTA_DEGREES), 350),
  };
}
