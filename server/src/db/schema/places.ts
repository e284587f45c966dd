import {
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { sources } from './sources.js';
import { users } from './users.js';

export const visitState = pgEnum('visit_state', ['want', 'visited']);

/** A Place copies its Venue's details, so that it outlives a re-import of the index. */
export const places = pgTable(
  'places',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    externalRef: text(),
    name: text().notNull(),
    /** From `getNameKey(name)`. */
    nameKey: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    address: text(),
    neighborhood: text(),
    city: text(),
    category: text(),
    cuisine: text(),
    website: text(),
    openingHours: text(),
    visitState: visitState().notNull().default('want'),
    note: text().notNull().default(''),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [
    index().on(table.userId, table.id),
    index().on(table.userId, table.nameKey),
    index().on(table.userId, table.city),
    index().on(table.userId, table.createdAt),
    uniqueIndex().on(table.userId, table.externalRef),
  ],
);

export const placeSources = pgTable(
  'place_sources',
  {
    placeId: uuid()
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    sourceId: uuid()
      .notNull()
      .references(() => sources.id, { onDelete: 'cascade' }),
  },
  table => [primaryKey({ columns: [table.placeId, table.sourceId] }), index().on(table.sourceId)],
);

export type PlaceRow = typeof places.$inferSelect;
