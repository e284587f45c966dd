import { LRUCache } from 'lru-cache';
import type { Queryable } from '../../db/client.js';
import type { Area } from '../../db/schema/venues.js';
import { getShortName } from '../areas.js';
import { findCitiesAround, selectCity } from '../cities.js';
import type { AreaRecord } from './records.js';

const MAX_CACHED_CITY_COUNT = 100_000;

export type CityResolver = (record: AreaRecord) => Promise<Area | undefined>;

/**
 * Creates a function that returns a record's city in the gazetteer: the nearby city that the record
 * names, or else the one at its coordinates. It queries once per tile of 0.1°.
 */
export function createCityResolver(db: Queryable): CityResolver {
  const citiesByTile = new LRUCache<string, Area[]>({
    maxSize: MAX_CACHED_CITY_COUNT,
    sizeCalculation: cities => cities.length + 1,
  });
  return async record => {
    const tile = `${record.lat.toFixed(1)},${record.lon.toFixed(1)}`;
    const cities = citiesByTile.get(tile) ?? (await findCitiesAround(db, record));
    citiesByTile.set(tile, cities);
    const isStated = (city: Area): boolean =>
      city.name === record.city || getShortName(city) === record.city;
    return cities.find(isStated) ?? selectCity(cities, record);
  };
}
