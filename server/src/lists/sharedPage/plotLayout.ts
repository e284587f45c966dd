export const PLOT_WIDTH = 400;
export const PLOT_HEIGHT = 340;
export const PIN_RADIUS = 14;

/** The numbered pins that fit on the plot. Later places are drawn as dots. */
export const MAX_PIN_COUNT = 50;

const PADDING = 56;
const METERS_PER_DEGREE = 111_320;
const MIN_METERS_PER_UNIT = 2;
const GOLDEN_ANGLE_RADIANS = Math.PI * (3 - Math.sqrt(5));
const SPIRAL_STEP = 3;

export interface Point {
  x: number;
  y: number;
}

interface Coordinates {
  lat: number;
  lon: number;
}

function getSpan(values: number[]): number {
  return Math.max(...values) - Math.min(...values);
}

function getMidpoint(values: number[]): number {
  return (Math.max(...values) + Math.min(...values)) / 2;
}

/** Shifts longitudes to 0..360 when the places lie closer together across the antimeridian. */
function unwrapLongitudes(places: Coordinates[]): Coordinates[] {
  const shiftedPlaces = places.map(({ lat, lon }) => ({ lat, lon: lon < 0 ? lon + 360 : lon }));
  const getLonSpan = (coordinates: Coordinates[]) => getSpan(coordinates.map(({ lon }) => lon));
  return getLonSpan(shiftedPlaces) < getLonSpan(places) ? shiftedPlaces : places;
}

/** An equirectangular projection that fits `places` (at least one) into the plot, north up. */
export function projectPlaces(places: Coordinates[]): { points: Point[]; metersPerUnit: number } {
  const lonScale = Math.cos((getMidpoint(places.map(({ lat }) => lat)) * Math.PI) / 180);
  const pointsInMeters = unwrapLongitudes(places).map(({ lat, lon }) => ({
    x: lon * lonScale * METERS_PER_DEGREE,
    y: -lat * METERS_PER_DEGREE,
  }));
  const xValues = pointsInMeters.map(({ x }) => x);
  const yValues = pointsInMeters.map(({ y }) => y);
  const metersPerUnit = Math.max(
    getSpan(xValues) / (PLOT_WIDTH - 2 * PADDING),
    getSpan(yValues) / (PLOT_HEIGHT - 2 * PADDING),
    MIN_METERS_PER_UNIT,
  );
  const center = { x: getMidpoint(xValues), y: getMidpoint(yValues) };
  const points = pointsInMeters.map(({ x, y }) => ({
    x: PLOT_WIDTH / 2 + (x - center.x) / metersPerUnit,
    y: PLOT_HEIGHT / 2 + (y - center.y) / metersPerUnit,
  }));
  return { points, metersPerUnit };
}

function isFreePosition({ x, y }: Point, pins: Point[]): boolean {
  const edgeDistance = Math.min(x, y, PLOT_WIDTH - x, PLOT_HEIGHT - y);
  return (
    edgeDistance > PIN_RADIUS &&
    pins.every(pin => Math.hypot(pin.x - x, pin.y - y) >= 2 * PIN_RADIUS)
  );
}

/** Moves each of the first `MAX_PIN_COUNT` points along a spiral until its pin covers no other. */
export function separatePins(points: Point[]): Point[] {
  const pins: Point[] = [];
  for (const point of points.slice(0, MAX_PIN_COUNT)) {
    let pin = point;
    for (let step = 1, radius = 0; !isFreePosition(pin, pins) && radius < PLOT_WIDTH; step++) {
      const angle = step * GOLDEN_ANGLE_RADIANS;
      radius = SPIRAL_STEP * Math.sqrt(step);
      pin = { x: point.x + radius * Math.cos(angle), y: point.y + radius * Math.sin(angle) };
    }
    pins.push(pin);
  }
  return pins;
}
