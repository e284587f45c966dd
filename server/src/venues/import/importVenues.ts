import { sql } from 'drizzle-orm';
import { groupBy, partition } from 'es-toolkit';
import type { Queryable } from '../../db/client.js';
import { publishers } from '../../db/schema/venues.js';
import { getPublisherId } from '../attributions.js';
import { listAliases } from './aliases.js';
import { createCityResolver, type CityResolver } from './cityResolver.js';
import { formatAddressCase, formatNameCase } from '../displayCase.js';
import { saveNeighborhoods } from './importAreas.js';
import { runWithInputFile } from './inputFile.js';
import type { NewVenue } from './mergeVenues.js';
import { readNdjsonRows } from './ndjson.js';
import { readOsmRows } from './osm.js';
import { convertOvertureFeature, isGeoJson } from './overture.js';
import {
  areaRecordSchema,
  parseRow,
  readBatches,
  venueRecordSchema,
  type ImportListener,
  type InputRow,
  type VenueRecord,
} from './records.js';
import { saveVenues, type SaveOutcome } from './saveVenues.js';

const BARE_DOMAIN_PATTERN = /^[\w-]+(?:\.[\w-]+)+(?:\/|$)/;

type VenueImportCounts = Record<SaveOutcome | 'neighborhoods' | 'skipped', number>;

interface VenueImportOptions extends ImportListener {
  /** The credit that the app shows for the publishers in this input. */
  attribution?: string;
}

async function* readVenueRows(path: string): AsyncGenerator<InputRow> {
  if (/\.pbf$/i.test(path)) return yield* readOsmRows(path);
  for await (const row of readNdjsonRows(path, 'venue')) {
    const isFeature = row.kind === 'venue' && isGeoJson(row.value);
    const venueRow = isFeature ? convertOvertureFeature(row.value, row.position) : row;
    if (venueRow) yield venueRow;
  }
}

/** The app opens a website, so any scheme other than HTTP is dropped. */
function normalizeWebsite(website: string): string | null {
  if (/^https?:\/\//i.test(website)) return website;
  return BARE_DOMAIN_PATTERN.test(website) ? `https://${website}` : null;
}

async function convertRecords(
  records: VenueRecord[],
  resolveCity: CityResolver,
): Promise<NewVenue[]> {
  const newVenues: NewVenue[] = [];
  for (const record of records) {
    const { altNames, instagram, ...fields } = record;
    newVenues.push({
      ...fields,
      name: formatNameCase(record.name),
      aliases: await listAliases(record),
      address: record.address && formatAddressCase(record.address),
      city: (await resolveCity(record))?.name ?? record.city,
      website: record.website && normalizeWebsite(record.website),
    });
  }
  return newVenues;
}

async function savePublisher(db: Queryable, id: string, attribution?: string): Promise<void> {
  await db
    .insert(publishers)
    .values({ id, attribution })
    .onConflictDoUpdate({
      target: publishers.id,
      set: { attribution: sql`coalesce(excluded.attribution, ${publishers.attribution})` },
    });
}

/**
 * Imports an NDJSON, Overture GeoJSONSeq or `.osm.pbf` file or URL, one transaction per batch.
 * Call `importGazetteer` before the first input and `finishImport` after the last.
 */
export function importVenues(
  db: Queryable,
  input: string,
  options: VenueImportOptions = {},
): Promise<VenueImportCounts> {
  return runWithInputFile(input, async path => {
    const counts = { added: 0, updated: 0, merged: 0, unchanged: 0, neighborhoods: 0, skipped: 0 };
    const resolveCity = createCityResolver(db);
    for await (const rows of readBatches(readVenueRows(path), options)) {
      const [areaRows, venueRows] = partition(rows, row => row.kind === 'area');
      const areaRecords = areaRows.flatMap(row => parseRow(row, areaRecordSchema, options) ?? []);
      const records = venueRows.flatMap(row => parseRow(row, venueRecordSchema, options) ?? []);
      counts.neighborhoods += areaRecords.length;
      counts.skipped += rows.length - areaRecords.length - records.length;

      await saveNeighborhoods(db, areaRecords, resolveCity);
      const newVenues = await convertRecords(records, resolveCity);
      const venuesByPublisher = groupBy(newVenues, venue => getPublisherId(venue.externalRef));
      for (const [publisherId, publisherVenues] of Object.entries(venuesByPublisher)) {
        await savePublisher(db, publisherId, options.attribution);
        for (const outcome of await saveVenues(db, publisherVenues)) counts[outcome] += 1;
      }
    }
    return counts;
  });
}
