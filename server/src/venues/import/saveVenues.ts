import { inArray, sql } from 'drizzle-orm';
import { isEqual, omit } from 'es-toolkit';
import type { Queryable } from '../../db/client.js';
import { venueKeys, venues } from '../../db/schema/venues.js';
import { listVenueKeys } from '../venueKeys.js';
import { buildBulkInsert } from './bulkInsert.js';
import { fillMissingFields, findDuplicates, type NewVenue } from './mergeVenues.js';

export type SaveOutcome = 'added' | 'updated' | 'merged' | 'unchanged';

async function upsertVenues(db: Queryable, venuesByRef: Map<string, NewVenue>): Promise<void> {
  const { rows } = await db.execute<{ id: number; external_ref: string }>(sql`
    ${buildBulkInsert(venues, [...venuesByRef.values()])}
    on conflict (external_ref) do update set
      name = excluded.name, aliases = excluded.aliases, lat = excluded.lat, lon = excluded.lon,
      address = excluded.address, city = excluded.city, category = excluded.category,
      cuisine = excluded.cuisine, website = excluded.website, opening_hours = excluded.opening_hours
    returning id, external_ref`);
  const keyRows = rows.flatMap(({ id: venueId, external_ref: externalRef }) => {
    const venue = venuesByRef.get(externalRef);
    if (!venue) throw new Error(`The upsert returned the unknown externalRef=${externalRef}`);
    const { lat, lon } = venue;
    return listVenueKeys(venue).map(({ kind, key }) => ({ kind, key, lat, lon, venueId }));
  });
  const venueIds = rows.map(({ id }) => id);
  await db.delete(venueKeys).where(inArray(venueKeys.venueId, venueIds));
  await db.execute(buildBulkInsert(venueKeys, keyRows));
}

/** Adds, updates or merges `newVenues`, which are of one publisher, and returns their outcomes. */
export async function saveVenues(db: Queryable, newVenues: NewVenue[]): Promise<SaveOutcome[]> {
  const externalRefs = newVenues.map(venue => venue.externalRef);
  const storedRows = await db
    .select()
    .from(venues)
    .where(inArray(venues.externalRef, externalRefs));
  const storedByRef = new Map(storedRows.map(row => [row.externalRef, omit(row, ['id'])]));
  const duplicates = await findDuplicates(db, newVenues);
  const changesByRef = new Map<string, NewVenue>();

  const outcomes = newVenues.map((newVenue, index): SaveOutcome => {
    const { externalRef } = newVenue;
    const stored = changesByRef.get(externalRef) ?? storedByRef.get(externalRef);
    const duplicate = duplicates[index];
    if (!stored && duplicate) {
      changesByRef.set(duplicate.externalRef, fillMissingFields(duplicate, newVenue));
      return 'merged';
    }
    // What other publishers contributed stays, unless another business has taken the premises.
    const venue = stored?.name === newVenue.name ? fillMissingFields(newVenue, stored) : newVenue;
    if (isEqual(venue, stored)) return 'unchanged';
    changesByRef.set(externalRef, venue);
    return stored ? 'updated' : 'added';
  });
  await db.transaction(tx => upsertVenues(tx, changesByRef));
  return outcomes;
}
