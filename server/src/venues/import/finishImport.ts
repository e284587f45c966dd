import { and, eq, exists, sql } from 'drizzle-orm';
import type { Database } from '../../db/client.js';
import { areaKeys, areas, venueKeys, venues } from '../../db/schema/venues.js';
import { buildBoxCondition } from '../geo.js';

/** Marks the areas that now have venues, and prepares the tables for index-only scans. */
export async function finishImport(db: Database): Promise<void> {
  await db.execute(sql`vacuum analyze ${venues}, ${venueKeys}, ${areas}, ${areaKeys}`);
  const venuesInArea = db
    .select({ lat: venues.lat })
    .from(venues)
    .where(buildBoxCondition(venues, areas));
  await db
    .update(areas)
    .set({ isCovered: true })
    .where(and(eq(areas.isCovered, false), exists(venuesInArea)));
}
