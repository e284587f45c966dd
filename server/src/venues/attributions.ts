import { uniqBy } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { publishers } from '../db/schema/venues.js';
import type { Attribution } from './schemas.js';

/** The data that the server's packages bring. */
const BUNDLED_ATTRIBUTIONS = [
  { text: 'City names: GeoNames (CC BY)', url: 'https://www.geonames.org' },
  {
    text: 'Airport time zones: Open Travel Data (CC BY)',
    url: 'https://github.com/opentraveldata/opentraveldata',
  },
];
const OSM_ATTRIBUTION = {
  text: '© OpenStreetMap contributors (ODbL)',
  url: 'https://www.openstreetmap.org/copyright',
};

const ATTRIBUTIONS_BY_PUBLISHER = new Map<string, Attribution>([
  ['osm', OSM_ATTRIBUTION],
  ['osm-derived', OSM_ATTRIBUTION],
  [
    'overture',
    { text: 'Overture Maps Foundation (CDLA-Permissive-2.0)', url: 'https://overturemaps.org' },
  ],
  ['chicago-cdph', { text: 'City of Chicago food inspections', url: null }],
  ['fr-sirene', { text: 'INSEE SIRENE', url: null }],
  ['kr-mois', { text: 'Ministry of the Interior and Safety, Republic of Korea', url: null }],
  ['melbourne-clue', { text: 'City of Melbourne CLUE', url: null }],
  ['nyc-dohmh', { text: 'NYC Department of Health and Mental Hygiene', url: null }],
  ['sf-dph', { text: 'San Francisco Department of Public Health', url: null }],
  ['sg-nea', { text: 'National Environment Agency, Singapore', url: null }],
  ['toronto-dinesafe', { text: 'Toronto Public Health DineSafe', url: null }],
  ['uk-fhrs', { text: 'UK Food Standards Agency', url: null }],
]);

/** The part of `externalRef` before its colon; empty when it has none. */
export function getPublisherId(externalRef: string): string {
  return externalRef.slice(0, Math.max(0, externalRef.indexOf(':')));
}

/** The credits of the data that the index holds. */
export async function listAttributions(db: Queryable): Promise<Attribution[]> {
  const rows = await db.select().from(publishers).orderBy(publishers.id);
  const attributions = rows.flatMap(({ id, attribution }) =>
    attribution ? { text: attribution, url: null } : (ATTRIBUTIONS_BY_PUBLISHER.get(id) ?? []),
  );
  return uniqBy([...attributions, ...BUNDLED_ATTRIBUTIONS], ({ text }) => text);
}
