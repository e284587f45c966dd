import { getDistance } from 'geolib';
import { layOutDayMap } from '../dayMapLayout';

const SIZE = { width: 358, height: 210 };
const OSLO = { lat: 59.91, lon: 10.75 };

it.each([
  ['east', { lat: 59.91, lon: 10.8 }],
  ['north', { lat: 59.95, lon: 10.75 }],
])('draws a distance to the %s true to the scale bar', (_, otherStop) => {
  const {
    pins: [first, second],
    scaleBar,
  } = layOutDayMap([OSLO, otherStop], SIZE, true);

  const scaleBarCount = Math.hypot(second.x - first.x, second.y - first.y) / scaleBar.lengthPoints;
  expect(scaleBarCount).toBeCloseTo(getDistance(OSLO, otherStop) / scaleBar.meters, 1);
});

it.each([
  ['in a city', OSLO, { lat: 59.92, lon: 10.76 }],
  ['across the antimeridian', { lat: -16.8, lon: 179.99 }, { lat: -16.79, lon: -179.99 }],
])('draws north up and east right %s', (_, southWestStop, northEastStop) => {
  const [southWest, northEast] = layOutDayMap([southWestStop, northEastStop], SIZE, true).pins;

  expect(northEast.x).toBeGreaterThan(southWest.x);
  expect(northEast.y).toBeLessThan(southWest.y);
});

it('centers a single stop', () => {
  expect(layOutDayMap([OSLO], SIZE, true).pins).toMatchObject([{ x: 179, y: 105 }]);
});

it.each([
  ['200 m', true, 200],
  ['0.1 mi', false, 160.9344],
])('rounds the scale bar to %s', (_, usesMetricSystem, expectedMeters) => {
  expect(layOutDayMap([OSLO], SIZE, usesMetricSystem).scaleBar.meters).toBeCloseTo(expectedMeters);
});
