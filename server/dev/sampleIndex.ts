import { fileURLToPath } from 'node:url';
import type { Database } from '../src/db/client.js';
import { finishImport } from '../src/venues/import/finishImport.js';
import { importGazetteer } from '../src/venues/import/gazetteer.js';
import { importAreas } from '../src/venues/import/importAreas.js';
import { importVenues } from '../src/venues/import/importVenues.js';

const VENUES_PATH = fileURLToPath(new URL('samples/venues.ndjson', import.meta.url));
const AREAS_PATH = fileURLToPath(new URL('samples/areas.ndjson', import.meta.url));
const MIN_CITY_POPULATION = 500_000;
const MIN_US_CITY_POPULATION = 60_000;

/**
 * Imports the invented venues of Portland and Tokyo. It takes only the large cities of the
 * gazetteer, to stay quick; `import-venues` adds the others.
 */
export async function importSampleIndex(db: Database): Promise<void> {
  await importGazetteer(
    db,
    ({ population, countryCode }) =>
      population >= (countryCode === 'US' ? MIN_US_CITY_POPULATION : MIN_CITY_POPULATION),
  );
  await importAreas(db, AREAS_PATH);
  await importVenues(db, VENUES_PATH, { attribution: 'Invented sample venues' });
  await finishImport(db);
}
