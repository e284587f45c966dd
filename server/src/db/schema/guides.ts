import {
  doublePrecision,
  index,
  integer,
  numeric,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { users } from './users.js';

export const guides = pgTable('guides', {
  id: uuid().primaryKey().defaultRandom(),
  /** The store's product id. Publishing the same one again replaces the guide's content. */
  priceId: text().notNull().unique(),
  priceAmount: numeric({ precision: 12, scale: 3, mode: 'number' }).notNull(),
  priceCurrency: text().notNull(),
  title: text().notNull(),
  creator: text().notNull(),
  description: text().notNull(),
  /** Selects the cover art. The operator writes it, so it reveals nothing of the places. */
  coverCuisines: text().array().notNull(),
  placeCount: integer().notNull(),
  publishedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

/** Holds a copy of each venue's fields, so that a guide outlives changes to the place index. */
export const guidePlaces = pgTable(
  'guide_places',
  {
    id: uuid().primaryKey().defaultRandom(),
    guideId: uuid()
      .notNull()
      .references(() => guides.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    externalRef: text(),
    name: text().notNull(),
    lat: doublePrecision().notNull(),
    lon: doublePrecision().notNull(),
    address: text(),
    cuisine: text(),
    tip: text().notNull(),
  },
  table => [index().on(table.guideId, table.position)],
);

export const guideUnlocks = pgTable(
  'guide_unlocks',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    guideId: uuid()
      .notNull()
      .references(() => guides.id),
    purchasedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [primaryKey({ columns: [table.userId, table.guideId] }), index().on(table.guideId)],
);
