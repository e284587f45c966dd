import { index, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** The store transactions that have been redeemed. */
export const purchases = pgTable(
  'purchases',
  {
    transactionId: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    redeemedAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
  },
  table => [index().on(table.userId)],
);
