import { bigint, integer, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';

export const planTier = pgEnum('plan_tier', ['none', 'weekly', 'monthly', 'yearly']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  passwordHash: text(),
  timeZone: text().notNull().default('UTC'),
  planTier: planTier().notNull().default('none'),
  planExpiresAt: timestamp({ withTimezone: true }),
  /** `YYYY-MM` in `timeZone`: the month that `quotaUsed` counts. It only moves forward. */
  quotaMonth: text().notNull(),
  quotaUsed: integer().notNull().default(0),
  /** Incremented on every change to the user's sources; the ETag of `GET /sources`. */
  sourcesVersion: bigint({ mode: 'number' }).notNull().default(0),
  createdAt: timestamp({ withTimezone: true }).notNull().defaultNow(),
});

export type UserRow = typeof users.$inferSelect;
