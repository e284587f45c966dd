import { fitRegion } from '../../geo/regions';
import type { Coordinates } from '../../services/map';

const METERS_PER_DEGREE = 111_195;
const METERS_PER_MILE = 1_609.344;
const METERS_PER_KILOMETER = 1_000;
/** Keeps pins clear of the edges, the north arrow and the scale bar. */
const MARGIN_POINTS = { horizontal: 52, vertical: 36 };
/** The closest zoom, at which the scale bar is still 0.1 mi or more. */
const MIN_METERS_PER_POINT = 2.5;
const MAX_SCALE_BAR_POINTS = 90;
const ROUND_MULTIPLIERS = [5, 2, 1];

export interface Size {
  width: number;
  height: number;
}

interface DayMapLayout<Stop> {
  pins: { stop: Stop; x: number; y: number }[];
  scaleBar: { meters: number; lengthPoints: number };
}

/** The largest of 1, 2 or 5 times a power of ten that does not exceed `value`. */
function roundDownToScaleStep(value: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(value));
  return magnitude * (ROUND_MULTIPLIERS.find(multiplier => multiplier * magnitude <= value) ?? 1);
}

/** Projects `stops` north up, with one scale on both axes, so that they fill `size`. */
export function layOutDayMap<Stop extends Coordinates>(
  stops: Stop[],
  { width, height }: Size,
  usesMetricSystem: boolean,
): DayMapLayout<Stop> {
  const center = fitRegion(stops);
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos((center.lat * Math.PI) / 180);
  const offsets = stops.map(stop => {
    const wrappedLonOffset = ((stop.lon - center.lon + 540) % 360) - 180;
    return {
      stop,
      eastMeters: wrappedLonOffset * metersPerLonDegree,
      northMeters: (stop.lat - center.lat) * METERS_PER_DEGREE,
    };
  });
  const metersPerPoint = Math.max(
    MIN_METERS_PER_POINT,
    ...offsets.map(
      ({ eastMeters }) => Math.abs(eastMeters) / (width / 2 - MARGIN_POINTS.horizontal),
    ),
    ...offsets.map(
      ({ northMeters }) => Math.abs(northMeters) / (height / 2 - MARGIN_POINTS.vertical),
    ),
  );
  const unitMeters = usesMetricSystem ? METERS_PER_KILOMETER : METERS_PER_MILE;
  const meters =
    unitMeters * roundDownToScaleStep((MAX_SCALE_BAR_POINTS * metersPerPoint) / unitMeters);

  return {
    pins: offsets.map(({ stop, eastMeters, northMeters }) => ({
      stop,
      x: width / 2 + eastMeters / metersPerPoint,
      y: height / 2 - northMeters / metersPerPoint,
    })),
    scaleBar: { meters, lengthPoints: meters / metersPerPoint },
  };
}
