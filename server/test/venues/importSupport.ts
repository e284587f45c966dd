// Importing this module gives each test an index with three cities and no venues.
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach } from 'vitest';
import { areas, publishers, venueKeys, venues } from '../../src/db/schema/venues.js';
import { importGazetteer } from '../../src/venues/import/gazetteer.js';
import { importVenues } from '../../src/venues/import/importVenues.js';
import { getVenuesByExternalRefs } from '../../src/venues/lookup.js';
import { searchVenues } from '../../src/venues/search.js';
import { db } from '../support/testDatabase.js';

export const VENUE = { externalRef: 'osm:n1', name: 'Kumo Ramen', lat: 45.5179, lon: -122.6614 };

const directory = await mkdtemp(join(tmpdir(), 'bitepin-test-'));
afterAll(() => rm(directory, { recursive: true }));
await importGazetteer(db, ({ name }) => ['Portland', 'New York City', 'Tokyo'].includes(name));

beforeEach(async () => {
  for (const table of [venues, venueKeys, publishers]) await db.delete(table);
  await db.delete(areas).where(eq(areas.kind, 'neighborhood'));
});

export function formatLines(rows) {
  return rows.map(row => (typeof row === 'string' ? row : JSON.stringify(row))).join('\n');
}

export async function writeInput(content, extension = '.ndjson') {
  const path = join(directory, randomUUID() + extension);
  await writeFile(path, content);
  return path;
}

export async function importRows(rows, options) {
  return importVenues(db, await writeInput(formatLines(rows)), options);
}

export async function searchNames(query) {
  const { results } = await searchVenues(db, { query, limit: 5 });
  return results.map(({ name }) => name);
}

export async function getVenue(externalRef) {
  const [venue] = await getVenuesByExternalRefs(db, [externalRef]);
  return venue;
}
