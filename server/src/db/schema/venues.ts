import {
  boolean,
  doublePrecision,
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  real,
  text,
} from 'drizzle-orm/pg-core';

export const venues = pgTable(
  'venues',
  {
    id: integer().primaryKey().generatedByDefaultAsIdentity(),
    /** `<publisher>:<the publisher's id>`. */
    externalRef: text().notNull().unique(),
    name: text().notNull(),
    /** Translations, romanizations, the Instagram handle and the website's domain label. */
    aliases: text().array().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    address: text(),
    city: text(),
    category: text(),
    cuisine: text(),
    website: text(),
    openingHours: text(),
  },
  table => [index().on(table.lat, table.lon)],
);

export const venueKeyKind = pgEnum('venue_key_kind', ['name', 'part', 'phonetic', 'address']);

/**
 * The inverted index of `venues`. It repeats the coordinates, so that a look-up within an area is
 * one index-only scan. It has no foreign key, whose per-row check would dominate an import.
 */
export const venueKeys = pgTable(
  'venue_keys',
  {
    kind: venueKeyKind().notNull(),
    key: text().notNull(),
    lat: real().notNull(),
    lon: real().notNull(),
    venueId: integer().notNull(),
  },
  table => [
    // text_pattern_ops orders by bytes, so that prefix ranges work under any database collation.
    index('venue_keys_lookup_index').on(
      table.kind,
      table.key.op('text_pattern_ops'),
      table.lat,
      table.lon,
      table.venueId,
    ),
    index().on(table.venueId),
  ],
);

export const areaKind = pgEnum('area_kind', ['city', 'neighborhood']);

/** The gazetteer. An area is approximated by a circle. */
export const areas = pgTable(
  'areas',
  {
    id: text().primaryKey(),
    kind: areaKind().notNull(),
    name: text().notNull(),
    /** The city that contains a neighborhood; a city's own name. */
    city: text(),
    countryCode: text(),
    /** GeoNames' first-level division, such as `OR`. */
    regionCode: text(),
    population: integer().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    radiusMeters: integer().notNull(),
    /** Whether `venues` has a row in the area. Every import refreshes it. */
    isCovered: boolean().notNull().default(false),
  },
  table => [index().on(table.kind, table.lat, table.lon)],
);

export const areaKeys = pgTable(
  'area_keys',
  {
    /** A normalized name. */
    key: text().notNull(),
    areaId: text().notNull(),
  },
  table => [primaryKey({ columns: [table.key, table.areaId] })],
);

/** The publishers whose data has been imported, by the prefix of their `externalRef`. */
export const publishers = pgTable('publishers', {
  id: text().primaryKey(),
  /** The operator's `--attribution`, which overrides the built-in text. */
  attribution: text(),
});

export type VenueRow = typeof venues.$inferSelect;
export type Area = typeof areas.$inferSelect;
