import { and, eq } from 'drizzle-orm';
import { maxBy, minBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { areas, type Area } from '../db/schema/venues.js';
import { buildBoxCondition, getDistanceMeters, type Coordinates } from './geo.js';

const CITY_SEARCH_RADIUS_METERS = 50_000;

export function findCitiesAround(db: Queryable, { lat, lon }: Coordinates): Promise<Area[]> {
  const searchCircle = { lat, lon, radiusMeters: CITY_SEARCH_RADIUS_METERS };
  return db
    .select()
    .from(areas)
    .where(and(eq(areas.kind, 'city'), buildBoxCondition(areas, searchCircle)));
}

/**
 * The most populous of `cities` that contains `point` without crossing a regional border, so that
 * Brooklyn is New York City and Jersey City is not; otherwise the nearest, relative to its radius.
 */
export function selectCity(cities: Area[], point: Coordinates): Area | undefined {
  const distances = cities.map(city => ({
    city,
    radiusCount: getDistanceMeters(point, city) / city.radiusMeters,
  }));
  const nearestCity = minBy(distances, ({ radiusCount }) => radiusCount)?.city;
  const containingCities = distances
    .filter(
      ({ city, radiusCount }) => radiusCount <= 1 && city.regionCode === nearestCity?.regionCode,
    )
    .map(({ city }) => city);
  return maxBy(containingCities, city => city.population) ?? nearestCity;
}

/** The name of the city at `point`, or null when the gazetteer has none within 50 km. */
export async function findCityAt(db: Queryable, point: Coordinates): Promise<string | null> {
  return selectCity(await findCitiesAround(db, point), point)?.name ?? null;
}
