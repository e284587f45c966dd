import { sql, type AnyColumn, type SQL } from 'drizzle-orm';
import getHaversineDistance from 'haversine-distance';

const METERS_PER_DEGREE = 111_320;

export interface Coordinates {
  lat: number;
  lon: number;
}

export interface Circle extends Coordinates {
  radiusMeters: number;
}

/** `Shape` with each number given as a value, a column or an expression. */
type Operands<Shape> = Record<keyof Shape, number | AnyColumn | SQL>;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getHaversineDistance([from.lon, from.lat], [to.lon, to.lat]);
}

export function isInCircle(point: Coordinates, circle: Circle): boolean {
  return getDistanceMeters(point, circle) <= circle.radiusMeters;
}

/** The condition that `point` is in the bounding box of `circle`, which a btree index can serve. */
export function buildBoxCondition(point: Operands<Coordinates>, circle: Operands<Circle>): SQL {
  const latDelta = sql`(${circle.radiusMeters}::float8 / ${METERS_PER_DEGREE})`;
  const lonDelta = sql`(${latDelta} / cos(radians(${circle.lat})))`;
  return sql`${point.lat} between ${circle.lat} - ${latDelta} and ${circle.lat} + ${latDelta}
    and ${point.lon} between ${circle.lon} - ${lonDelta} and ${circle.lon} + ${lonDelta}`;
}

/** An expression that grows with the distance from `point` to `origin`, for ORDER BY. */
export function buildDistanceOrder(
  point: Operands<Coordinates>,
  origin: Operands<Coordinates>,
): SQL {
  return sql`(${point.lat} - ${origin.lat}::float8) ^ 2
    + ((${point.lon} - ${origin.lon}::float8) * cos(radians(${origin.lat}))) ^ 2`;
}
