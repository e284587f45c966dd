import { boolean, index, pgEnum, pgTable, text, timestamp, uuid } from 'drizzle-orm/pg-core';
import { users } from './users.js';

/** A dynamically registered OAuth client. All are public clients, so none has a secret. */
export const assistantClients = pgTable('assistant_clients', {
  id: uuid().primaryKey().defaultRandom(),
  name: text().notNull(),
  redirectUris: text().array().notNull(),
  wasApproved: boolean().notNull().default(false),
  createdAt: timestamp({ withTimezone: true }).notNull(),
});

/** One consent of one user to one client. Deleting it revokes all of its tokens. */
export const assistantConnections = pgTable(
  'assistant_connections',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    clientId: uuid()
      .notNull()
      .references(() => assistantClients.id, { onDelete: 'cascade' }),
    redirectUri: text().notNull(),
    codeChallenge: text().notNull(),
    createdAt: timestamp({ withTimezone: true }).notNull(),
    lastUsedAt: timestamp({ withTimezone: true }),
  },
  table => [index().on(table.userId), index().on(table.clientId)],
);

export const assistantTokenKind = pgEnum('assistant_token_kind', ['code', 'access', 'refresh']);

export const assistantTokens = pgTable(
  'assistant_tokens',
  {
    tokenHash: text().primaryKey(),
    connectionId: uuid()
      .notNull()
      .references(() => assistantConnections.id, { onDelete: 'cascade' }),
    kind: assistantTokenKind().notNull(),
    expiresAt: timestamp({ withTimezone: true }).notNull(),
    /** Set when a code or a refresh token is exchanged. The row stays, to detect a replay. */
    redeemedAt: timestamp({ withTimezone: true }),
  },
  table => [index().on(table.connectionId), index().on(table.expiresAt)],
);

export type AssistantClientRow = typeof assistantClients.$inferSelect;
export type AssistantConnectionRow = typeof assistantConnections.$inferSelect;
export type AssistantTokenRow = typeof assistantTokens.$inferSelect;
