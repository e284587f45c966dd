import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uuid,
} from 'drizzle-orm/pg-core';
import { places } from './places.js';
import { users } from './users.js';

export const listKind = pgEnum('list_kind', ['city', 'trip', 'date_night', 'weekend', 'custom']);

export const lists = pgTable(
  'lists',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    kind: listKind().notNull(),
    /** Null while the list is private. */
    shareSlug: text().unique(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);

export const listEntries = pgTable(
  'list_places',
  {
    listId: uuid()
      .notNull()
      .references(() => lists.id, { onDelete: 'cascade' }),
    placeId: uuid()
      .notNull()
      .references(() => places.id, { onDelete: 'cascade' }),
    /** Ascending in the list's order. Removals leave gaps. */
    position: integer().notNull(),
  },
  table => [primaryKey({ columns: [table.listId, table.placeId] }), index().on(table.placeId)],
);
