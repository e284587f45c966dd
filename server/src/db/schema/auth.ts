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
import { users } from './users.js';

export const authTokens = pgTable(
  'auth_tokens',
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [index().on(table.userId), index().on(table.expiresAt)],
);

export const challengePurpose = pgEnum('challenge_purpose', ['sign_in', 'password_change']);

/**
 * The current code and the failure count of an address. It does not reference `users`, so that
 * an address behaves the same with and without an account.
 */
export const authChallenges = pgTable(
  'auth_challenges',
  {
    email: text().notNull(),
    purpose: challengePurpose().notNull(),
    codeHash: text(),
    codeExpiresAt: timestamp({ withTimezone: true }),
    failureCount: integer().notNull().default(0),
    lockedUntil: timestamp({ withTimezone: true }),
    updatedAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.email, table.purpose] })],
);

export type ChallengeRow = typeof authChallenges.$inferSelect;

/** One fixed window per rule and subject: an email address, an IP address or a user id. */
export const rateLimits = pgTable(
  'rate_limits',
  {
    subject: text().notNull(),
    ruleName: text().notNull(),
    requestCount: integer().notNull(),
    resetsAt: timestamp({ withTimezone: true }).notNull(),
  },
  table => [primaryKey({ columns: [table.subject, table.ruleName] })],
);
