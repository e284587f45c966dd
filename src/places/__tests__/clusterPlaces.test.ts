import { sumBy } from 'es-toolkit';
import { clusterPlaces, MAX_MARKER_COUNT } from '../clusterPlaces';

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1366;
const NEIGHBORS = [
  { lat: 0, lon: 0 },
  { lat: 0, lon: 0.002 },
];

const buildRegion = (delta, lon = 0) => ({ lat: 0, lon, latDelta: delta, lonDelta: delta });

it('clusters pins that would overlap', () => {
  const [cluster] = clusterPlaces(NEIGHBORS, buildRegion(0.1), PHONE_WIDTH);

  expect(cluster.listPlaces()).toEqual(NEIGHBORS);
});

it('separates the same pins at a closer zoom', () => {
  expect(clusterPlaces(NEIGHBORS, buildRegion(0.01), PHONE_WIDTH)).toEqual(NEIGHBORS);
});

it('keeps a cluster a marker width away from the next pin', () => {
  const places = [0, 40, 50].map(x => ({ lat: 0, lon: x / PHONE_WIDTH }));

  const [first, second] = clusterPlaces(places, buildRegion(1), PHONE_WIDTH);

  expect(Math.abs(first.lon - second.lon) * PHONE_WIDTH).toBeGreaterThan(46);
});

it('leaves out places outside the region', () => {
  expect(clusterPlaces(NEIGHBORS, buildRegion(0.1, 50), PHONE_WIDTH)).toEqual([]);
});

it('includes places across the antimeridian', () => {
  const places = [
    { lat: 0, lon: 179.8 },
    { lat: 0, lon: -179.8 },
  ];

  expect(clusterPlaces(places, buildRegion(1, 179.9), PHONE_WIDTH)).toHaveLength(2);
});

it('represents 5,000 places in fewer than MAX_MARKER_COUNT markers on a tablet', () => {
  const places = Array.from({ length: 5_000 }, (_, index) => ({
    lat: (index % 71) / 71 - 0.5,
    lon: index / 5_000 - 0.5,
  }));

  const groups = clusterPlaces(places, buildRegion(1), TABLET_WIDTH);

  expect(groups.length).toBeLessThan(MAX_MARKER_COUNT);
  expect(sumBy(groups, group => group.count ?? 1)).toBe(5_000);
});
