import { index, integer, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

export const FILE_MIMES = ['image/jpeg', 'image/png', 'image/webp', 'application/pdf'] as const;

/** A row exists only after the file's content is complete in the file store. */
export const files = pgTable(
  'files',
  {
    key: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    mime: text({ enum: FILE_MIMES }).notNull(),
    sizeBytes: integer().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);

export type FileRow = typeof files.$inferSelect;
