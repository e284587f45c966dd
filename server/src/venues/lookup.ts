import { and, eq, getTableColumns, sql, type SQL } from 'drizzle-orm';
import { omit } from 'es-toolkit';
import type { Queryable } from '../db/client.js';
import { areas, venueKeys, venues, type VenueRow } from '../db/schema/venues.js';
import { buildBoxCondition, buildDistanceOrder, type Circle } from './geo.js';
import { memoizePreparedQuery } from './preparedQuery.js';
import type { Venue } from './schemas.js';
import { removeDuplicateKeys, type VenueKey } from './venueKeys.js';

/** Bounds the work for a key that thousands of venues share, such as `pizza`. */
const MAX_SCANNED_ENTRIES_PER_KEY = 1000;
const LAST_CODE_POINT = '\u{10FFFF}';
const NEIGHBORHOOD_RANGE_METERS = 1500;

/** The columns that ranking reads. `getVenuesByExternalRefs` loads the rest for the results. */
const summaryColumns = {
  externalRef: venues.externalRef,
  name: venues.name,
  aliases: venues.aliases,
  lat: venues.lat,
  lon: venues.lon,
  address: venues.address,
  city: venues.city,
};

export type VenueSummary = Pick<VenueRow, keyof typeof summaryColumns>;

export interface VenueHit extends VenueSummary {
  /** The requested keys that led to this venue. */
  keys: string[];
}

export interface KeyQuery {
  /** A key's own `limit` overrides `limitPerKey`. Of two equal keys, the first counts. */
  keys: (VenueKey & { limit?: number })[];
  /** Restricts the look-up, and prefers the venues nearest to its center. */
  scope?: Circle;
  limitPerKey: number;
  isPrefix?: boolean;
}

type KeyMatch = 'exact' | 'prefix';
type Extent = 'global' | 'scoped';

function buildEntryQuery(keyMatch: KeyMatch, extent: Extent): SQL {
  const keyCondition =
    keyMatch === 'prefix'
      ? sql`${venueKeys.key} ~>=~ probe.key and ${venueKeys.key} ~<~ (probe.key || ${LAST_CODE_POINT})`
      : sql`${venueKeys.key} = probe.key`;
  const entries = sql`select venue_id, lat, lon from ${venueKeys}
    where ${venueKeys.kind} = probe.kind and ${keyCondition}`;
  if (extent === 'global') return sql`${entries} limit probe.max_count`;
  const scope = {
    lat: sql`${sql.placeholder('lat')}::float8`,
    lon: sql`${sql.placeholder('lon')}::float8`,
    radiusMeters: sql`${sql.placeholder('radiusMeters')}`,
  };
  return sql`select venue_id from (
      ${entries} and ${buildBoxCondition(venueKeys, scope)} limit ${MAX_SCANNED_ENTRIES_PER_KEY}
    ) ${venueKeys} order by ${buildDistanceOrder(venueKeys, scope)} limit probe.max_count`;
}

function prepareKeyQuery(db: Queryable, keyMatch: KeyMatch, extent: Extent) {
  // The subselects hide the arrays' length from the planner, which would otherwise expect every
  // probe to reach its limit, and choose JIT compilation and a sequential scan of venues.
  const hits = sql`(
    select entry.venue_id, array_agg(probe.key) as keys
    from unnest(
      (select ${sql.placeholder('kinds')}::venue_key_kind[]),
      (select ${sql.placeholder('keys')}::text[]),
      (select ${sql.placeholder('limits')}::int[])
    ) as probe(kind, key, max_count)
    cross join lateral (${buildEntryQuery(keyMatch, extent)}) entry
    group by entry.venue_id
  ) hit`;
  return db
    .select({ ...summaryColumns, keys: sql<string[]>`hit.keys` })
    .from(venues)
    .innerJoin(hits, sql`hit.venue_id = ${venues.id}`)
    .prepare(`venues_by_${keyMatch}_keys_${extent}`);
}

const getKeyQueries = memoizePreparedQuery(db => ({
  exact: {
    global: prepareKeyQuery(db, 'exact', 'global'),
    scoped: prepareKeyQuery(db, 'exact', 'scoped'),
  },
  prefix: {
    global: prepareKeyQuery(db, 'prefix', 'global'),
    scoped: prepareKeyQuery(db, 'prefix', 'scoped'),
  },
}));

/** Looks up all `keys` in one statement, with one index probe each. */
export async function findVenuesByKeys(
  db: Queryable,
  { keys, scope, limitPerKey, isPrefix }: KeyQuery,
): Promise<VenueHit[]> {
  const probes = removeDuplicateKeys(keys);
  if (probes.length === 0) return [];
  const query = getKeyQueries(db)[isPrefix ? 'prefix' : 'exact'][scope ? 'scoped' : 'global'];
  return query.execute({
    ...scope,
    kinds: probes.map(probe => probe.kind),
    keys: probes.map(probe => probe.key),
    limits: probes.map(probe => probe.limit ?? limitPerKey),
  });
}

/** The venues in the bounding box of `circle`, nearest to its center first. */
export function findVenuesNear(
  db: Queryable,
  circle: Circle,
  limit: number,
): Promise<VenueSummary[]> {
  return db
    .select(summaryColumns)
    .from(venues)
    .where(buildBoxCondition(venues, circle))
    .orderBy(buildDistanceOrder(venues, circle))
    .limit(limit);
}

const getVenueQuery = memoizePreparedQuery(db => {
  const searchCircle = {
    lat: venues.lat,
    lon: venues.lon,
    radiusMeters: NEIGHBORHOOD_RANGE_METERS,
  };
  const neighborhood = db
    .select({ name: areas.name })
    .from(areas)
    .where(and(eq(areas.kind, 'neighborhood'), buildBoxCondition(areas, searchCircle)))
    .orderBy(buildDistanceOrder(areas, venues))
    .limit(1)
    .as('neighborhood');
  return db
    .select({
      ...omit(getTableColumns(venues), ['id', 'aliases']),
      neighborhood: neighborhood.name,
    })
    .from(venues)
    .leftJoinLateral(neighborhood, sql`true`)
    .where(sql`${venues.externalRef} = any(${sql.placeholder('externalRefs')})`)
    .prepare('venues_by_external_refs');
});

/** Returns the venues in the order of `externalRefs`, omitting those that the index lacks. */
export async function getVenuesByExternalRefs(
  db: Queryable,
  externalRefs: string[],
): Promise<Venue[]> {
  if (externalRefs.length === 0) return [];
  const rows = await getVenueQuery(db).execute({ externalRefs });
  const venuesByRef = new Map(rows.map(venue => [venue.externalRef, venue]));
  return externalRefs.flatMap(externalRef => venuesByRef.get(externalRef) ?? []);
}
