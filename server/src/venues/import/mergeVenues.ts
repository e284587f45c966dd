import { sql } from 'drizzle-orm';
import { groupBy, minBy } from 'es-toolkit';
import type { Queryable } from '../../db/client.js';
import { venueKeys, venues, type VenueRow } from '../../db/schema/venues.js';
import { getPublisherId } from '../attributions.js';
import { buildBoxCondition, getDistanceMeters } from '../geo.js';
import { splitWords } from '../names.js';
import { removeOptionalWords } from '../venueKeys.js';
import { removeRedundantAliases } from './aliases.js';

/** One publisher geocodes the address, and another maps the building. */
const MERGE_RADIUS_METERS = 75;

export type NewVenue = Omit<VenueRow, 'id'>;

function getMergeKey(name: string): string {
  return removeOptionalWords(splitWords(name)).join('');
}

/** `venue` with its missing fields taken from `fallback`, and the names of both. */
export function fillMissingFields(venue: NewVenue, fallback: NewVenue): NewVenue {
  return {
    ...venue,
    aliases: removeRedundantAliases(venue.name, [
      ...venue.aliases,
      fallback.name,
      ...fallback.aliases,
    ]),
    address: venue.address ?? fallback.address,
    category: venue.category ?? fallback.category,
    cuisine: venue.cuisine ?? fallback.cuisine,
    website: venue.website ?? fallback.website,
    openingHours: venue.openingHours ?? fallback.openingHours,
  };
}

/**
 * For each of `newVenues`, the stored venue of another publisher with the same name within
 * `MERGE_RADIUS_METERS`, if there is one.
 */
export async function findDuplicates(
  db: Queryable,
  newVenues: NewVenue[],
): Promise<(VenueRow | undefined)[]> {
  const probes = newVenues.map(({ name, lat, lon }, index) => ({
    index,
    key: getMergeKey(name),
    lat,
    lon,
  }));
  const searchCircle = {
    lat: sql`probe.lat`,
    lon: sql`probe.lon`,
    radiusMeters: MERGE_RADIUS_METERS,
  };
  const hits = sql`(
    select probe.index, entry.venue_id
    from json_to_recordset(${JSON.stringify(probes)}) as probe(index int, key text, lat float8, lon float8)
    cross join lateral (
      select distinct venue_id from ${venueKeys}
      where kind = 'name' and key = probe.key and ${buildBoxCondition(venueKeys, searchCircle)}
    ) entry
  ) hit`;
  const rows = await db
    .select({ index: sql<number>`hit.index`, venue: venues })
    .from(venues)
    .innerJoin(hits, sql`hit.venue_id = ${venues.id}`);
  const rowsByIndex = groupBy(rows, row => row.index);

  return newVenues.map((newVenue, index) => {
    const duplicates = (rowsByIndex[index] ?? [])
      .map(row => row.venue)
      .filter(venue => getPublisherId(venue.externalRef) !== getPublisherId(newVenue.externalRef))
      .filter(venue => getDistanceMeters(venue, newVenue) <= MERGE_RADIUS_METERS);
    return minBy(duplicates, venue => getDistanceMeters(venue, newVenue));
  });
}
