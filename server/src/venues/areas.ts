import { and, desc, eq, sql } from 'drizzle-orm';
import { orderBy, uniq } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { areaKeys, areas, venues, type Area } from '../db/schema/venues.js';
import { buildBoxCondition, buildDistanceOrder, type Circle, type Coordinates } from './geo.js';
import { listNgramKeys, normalizeName, splitWords } from './names.js';
import { memoizePreparedQuery } from './preparedQuery.js';
import { findRegions, isInRegion } from './regions.js';
import { createTypoKeys } from './venueKeys.js';

export const MAX_AREA_WORD_COUNT = 4;
/** People name a city for its suburbs too. */
const METRO_RADIUS_METERS = 40_000;
const MIN_TYPO_KEY_LENGTH = 5;
const MAX_TYPO_KEY_LENGTH = 20;
/** The population that a neighborhood counts for against a town of the same name. */
const NEIGHBORHOOD_POPULATION = 20_000;
const COVERED_POPULATION_FACTOR = 10;

interface AreaHit {
  key: string;
  area: Area;
}

// The subselect hides the array's length from the planner, which keeps it on the indexes.
const getAreaQuery = memoizePreparedQuery(db =>
  db
    .select({ key: areaKeys.key, area: areas })
    .from(areaKeys)
    .innerJoin(areas, eq(areas.id, areaKeys.areaId))
    .where(sql`${areaKeys.key} = any((select ${sql.placeholder('keys')}::text[])::text[])`)
    .prepare('areas_by_keys'),
);

export async function findAreasByKeys(db: Queryable, keys: string[]): Promise<AreaHit[]> {
  return keys.length > 0 ? getAreaQuery(db).execute({ keys: uniq(keys) }) : [];
}

/** How likely `area` is meant among its namesakes, on the scale of a population. */
export function getProminence({ kind, population, isCovered }: Area): number {
  const size = kind === 'city' ? population : Math.max(population, NEIGHBORHOOD_POPULATION);
  return isCovered ? size * COVERED_POPULATION_FACTOR : size;
}

/** The circle in which a venue counts as being in the city at `center`. */
export function getMetroScope({ lat, lon }: Coordinates): Circle {
  return { lat, lon, radiusMeters: METRO_RADIUS_METERS };
}

/** Whether one of `keys` names the city, state or country of the hit's area. */
function isQualified({ key, area }: AreaHit, keys: string[], hits: AreaHit[]): boolean {
  const isCityNamed = hits.some(other => !key.includes(other.key) && other.area.name === area.city);
  const regions = keys.filter(other => other !== key).flatMap(findRegions);
  return isCityNamed || regions.some(region => isInRegion(area, region));
}

/** Resolves typed text such as "pdx", "Portland, Maine" or "Shibuya, Tokyo". Tolerates one typo. */
export async function resolveArea(db: Queryable, text: string): Promise<Area | null> {
  const words = splitWords(text);
  const wholeKey = words.join('');
  const keys = listNgramKeys(words, MAX_AREA_WORD_COUNT);
  let hits = await findAreasByKeys(db, keys);
  const canHaveTypo =
    wholeKey.length >= MIN_TYPO_KEY_LENGTH && wholeKey.length <= MAX_TYPO_KEY_LENGTH;
  if (hits.length === 0 && canHaveTypo) {
    const spellings = createTypoKeys('name', wholeKey).map(({ key }) => key);
    hits = await findAreasByKeys(db, spellings);
  }
  const firstPartKey = normalizeName(text.split(',')[0] ?? '');
  const criteria = [
    (hit: AreaHit) => Number(hit.key === wholeKey || hit.key === firstPartKey),
    (hit: AreaHit) => Number(isQualified(hit, keys, hits)),
    (hit: AreaHit) => getProminence(hit.area),
  ];
  return orderBy(hits, criteria, ['desc'])[0]?.area ?? null;
}

/** The distinct names of the `limit` venues nearest to `center`, within its metropolitan area. */
export async function listVenueNames(
  db: Queryable,
  center: Coordinates,
  limit: number,
): Promise<string[]> {
  const rows = await db
    .select({ name: venues.name })
    .from(venues)
    .where(buildBoxCondition(venues, getMetroScope(center)))
    .orderBy(buildDistanceOrder(venues, center))
    .limit(limit);
  return uniq(rows.map(({ name }) => name));
}

/** The name as people say it: "New York" for "New York City". */
export function getShortName({ name }: Pick<Area, 'name'>): string {
  return name.replace(/(?<= \S+) City$|,.*/, '');
}

/** The short names of the cities that have venues, by descending population. */
export async function listCoveredCityNames(db: Queryable, limit: number): Promise<string[]> {
  const cities = await db
    .select({ name: areas.name })
    .from(areas)
    .where(and(eq(areas.kind, 'city'), eq(areas.isCovered, true)))
    .orderBy(desc(areas.population))
    .limit(limit);
  return uniq(cities.map(getShortName));
}
