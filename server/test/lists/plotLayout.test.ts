import { expect, it } from 'vitest';
import {
  MAX_PIN_COUNT,
  PIN_RADIUS,
  PLOT_HEIGHT,
  PLOT_WIDTH,
  projectPlaces,
  separatePins,
} from '../../src/lists/sharedPage/plotLayout.js';

it('centers a single place', () => {
  const { points } = projectPlaces([{ lat: 45.5, lon: -122.6 }]);

  expect(points).toEqual([{ x: PLOT_WIDTH / 2, y: PLOT_HEIGHT / 2 }]);
});

it('draws north up and east to the right', () => {
  const [southwest, northeast] = projectPlaces([
    { lat: 45, lon: -123 },
    { lat: 46, lon: -122 },
  ]).points;

  expect(northeast.x).toBeGreaterThan(southwest.x);
  expect(northeast.y).toBeLessThan(southwest.y);
});

it('keeps places on both sides of the antimeridian adjacent', () => {
  const [west, east] = projectPlaces([
    { lat: -17, lon: 179.9 },
    { lat: -17, lon: -179.9 },
  ]).points;

  expect(east.x).toBeGreaterThan(west.x);
});

it('separates the pins of places at one position', () => {
  const points = Array.from({ length: MAX_PIN_COUNT }, () => ({ x: 56, y: 56 }));

  const pins = separatePins(points);

  const distances = pins.flatMap((pin, index) =>
    pins.slice(index + 1).map(other => Math.hypot(pin.x - other.x, pin.y - other.y)),
  );
  expect(Math.min(...distances)).toBeGreaterThanOrEqual(2 * PIN_RADIUS);
});
