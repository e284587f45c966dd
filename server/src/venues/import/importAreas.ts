import transliterate from 'any-ascii';
import type { Queryable } from '../../db/client.js';
import { normalizeName } from '../names.js';
import { createCityResolver, type CityResolver } from './cityResolver.js';
import { formatNameCase } from '../displayCase.js';
import { runWithInputFile } from './inputFile.js';
import { readNdjsonRows } from './ndjson.js';
import {
  areaRecordSchema,
  parseRow,
  readBatches,
  type AreaRecord,
  type ImportListener,
} from './records.js';
import { saveAreas, type NewArea } from './saveAreas.js';

/** Separates the members of a combined district: "Castro/Upper Market", "Midtown-Murray Hill". */
const NAME_SEPARATOR_PATTERN = /\/| - |(?<=[^-]{6})-(?=[^-]{6})/;

/** The words for "quarter" that posts omit. */
const QUARTER_PATTERN = /^Quartier (?:de la |de l'|des |du |de |d')?|(?<=[가-힣]{2})동(?:\d가)?$/;

function listShortNames(name: string): string[] {
  const names = name.replace(QUARTER_PATTERN, '').split(NAME_SEPARATOR_PATTERN);
  return /[가-힣]/.test(name)
    ? names.flatMap(shortName => [shortName, transliterate(shortName)])
    : names;
}

export async function saveNeighborhoods(
  db: Queryable,
  records: AreaRecord[],
  resolveCity: CityResolver,
): Promise<void> {
  const neighborhoods: NewArea[] = [];
  for (const record of records) {
    const { name, altNames, lat, lon } = record;
    const city = await resolveCity(record);
    neighborhoods.push({
      id: `${normalizeName(name)}@${lat.toFixed(1)},${lon.toFixed(1)}`,
      kind: 'neighborhood',
      name: formatNameCase(name),
      altNames: [...altNames, ...listShortNames(name)],
      city: city?.name ?? record.city,
      countryCode: city?.countryCode ?? null,
      regionCode: city?.regionCode ?? null,
      population: 0,
      lat,
      lon,
    });
  }
  await saveAreas(db, neighborhoods);
}

/** Imports neighborhoods from an NDJSON file or URL of `{name, city, lat, lon}`. */
export function importAreas(
  db: Queryable,
  input: string,
  listener: ImportListener = {},
): Promise<{ neighborhoods: number; skipped: number }> {
  return runWithInputFile(input, async path => {
    const counts = { neighborhoods: 0, skipped: 0 };
    const resolveCity = createCityResolver(db);
    for await (const rows of readBatches(readNdjsonRows(path, 'area'), listener)) {
      const records = rows.flatMap(row => parseRow(row, areaRecordSchema, listener) ?? []);
      await saveNeighborhoods(db, records, resolveCity);
      counts.neighborhoods += records.length;
      counts.skipped += rows.length - records.length;
    }
    return counts;
  });
}
