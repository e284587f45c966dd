import { sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import type { Queryable } from '../../db/client.js';
import { areaKeys, areas, type Area } from '../../db/schema/venues.js';
import { normalizeName } from '../names.js';
import { buildBulkInsert } from './bulkInsert.js';

const MIN_RADIUS_METERS = 1200;
/** Gives Portland a radius of 8 km and London one of 27 km. */
const RADIUS_METERS_PER_SQRT_POPULATION = 10;

export interface NewArea extends Omit<Area, 'radiusMeters' | 'isCovered'> {
  altNames: string[];
}

/** Inserts the areas and their keys. An area that exists is left as it is. */
export async function saveAreas(db: Queryable, newAreas: NewArea[]): Promise<void> {
  const rows = newAreas.map(({ altNames, ...area }) => {
    const radiusMeters = RADIUS_METERS_PER_SQRT_POPULATION * Math.sqrt(area.population);
    return { ...area, radiusMeters: Math.round(Math.max(MIN_RADIUS_METERS, radiusMeters)) };
  });
  const keyRows = newAreas.flatMap(({ id, name, altNames }) =>
    uniq([name, ...altNames].map(normalizeName)).map(key => ({ key, areaId: id })),
  );
  await db.transaction(async tx => {
    await tx.execute(sql`${buildBulkInsert(areas, rows)} on conflict do nothing`);
    await tx.execute(sql`${buildBulkInsert(areaKeys, keyRows)} on conflict do nothing`);
  });
}
