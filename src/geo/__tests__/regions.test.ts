import { fitRegion, WORLD_REGION } from '../regions';

it('shows the world when there are no points', () => {
  expect(fitRegion([])).toBe(WORLD_REGION);
});

it('centers on a single point at street level', () => {
  expect(fitRegion([{ lat: 45.5, lon: -122.6 }])).toEqual({
    lat: 45.5,
    lon: -122.6,
    latDelta: 0.008,
    lonDelta: 0.008,
  });
});

it('spans the Pacific for points on both sides of the antimeridian', () => {
  const region = fitRegion([
    { lat: 45, lon: -120 },
    { lat: 35, lon: 140 },
  ]);

  expect(region).toMatchObject({ lon: -170, lonDelta: 160 });
});
