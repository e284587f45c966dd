import type { Coordinates, Region } from '../services/map';

/** About 17 km each way at the equator. */
const CITY_SPAN_DEGREES = 0.3;
const NEIGHBOR_COUNT = 15;

/** From 0 to 180, the short way around the globe. */
function getLongitudeDistance(first: Coordinates, second: Coordinates): number {
  const difference = Math.abs(first.lon - second.lon);
  return difference > 180 ? 360 - difference : difference;
}

export function filterByRegion<Point extends Coordinates>(
  points: Point[],
  region: Region,
): Point[] {
  return points.filter(
    point =>
      Math.abs(point.lat - region.lat) <= region.latDelta / 2 &&
      getLongitudeDistance(point, region) <= region.lonDelta / 2,
  );
}

export function scaleRegion(region: Region, factor: number): Region {
  return { ...region, latDelta: region.latDelta * factor, lonDelta: region.lonDelta * factor };
}

/** The first of `points` and those in the same city, which a map can show at a useful zoom. */
export function selectAroundFirst<Point extends Coordinates>(points: Point[]): Point[] {
  if (!points[0]) return [];
  const { lat, lon } = points[0];
  return filterByRegion(points, {
    lat,
    lon,
    latDelta: CITY_SPAN_DEGREES,
    lonDelta: CITY_SPAN_DEGREES,
  });
}

/** The first of `points` and its nearest neighbors: few enough to appear as separate pins. */
export function selectNearestToFirst<Point extends Coordinates>(points: Point[]): Point[] {
  if (!points[0]) return [];
  return sortByDistance(selectAroundFirst(points), points[0]).slice(0, NEIGHBOR_COUNT);
}

/** Nearest first, by the equirectangular approximation, which is enough to rank. */
export function sortByDistance<Point extends Coordinates>(
  points: Point[],
  origin: Coordinates,
): Point[] {
  const lonScale = Math.cos((origin.lat * Math.PI) / 180);
  return points
    .map(point => ({
      point,
      distance: Math.hypot(point.lat - origin.lat, getLongitudeDistance(point, origin) * lonScale),
    }))
    .sort((a, b) => a.distance - b.distance)
    .map(({ point }) => point);
}
