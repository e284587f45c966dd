// Importing this module gives the test file the real app on its own database.
import { randomUUID } from 'node:crypto';
import { addYears } from 'date-fns';
import { afterAll } from 'vitest';
import { buildApp } from '../../src/app.js';
import { issueToken } from '../../src/auth/tokens.js';
import { parseConfig } from '../../src/config.js';
import { users } from '../../src/db/schema/users.js';
import { databaseUrl, db, logger } from './testDatabase.js';

export const sentEmails = [];

export const dependencies = {
  config: parseConfig({
    DATABASE_URL: databaseUrl,
    SMTP_URL: 'smtp://127.0.0.1',
    PUBLIC_URL: 'http://localhost:3000',
  }),
  logger,
  db,
  mailer: { sendEmail: async email => void sentEmails.push(email) },
};

export const app = await buildApp(dependencies);

afterAll(() => app.close());

/** Inserts a user, by default with an active monthly plan, and returns its row with a `token`. */
export async function createUser(overrides = {}) {
  const [user] = await db
    .insert(users)
    .values({
      email: `${randomUUID()}@example.com`,
      planTier: 'monthly',
      planExpiresAt: addYears(new Date(), 1),
      quotaMonth: new Date().toISOString().slice(0, 'YYYY-MM'.length),
      ...overrides,
    })
    .returning();
  return { ...user, token: await issueToken(db, user.id) };
}

export function sendRequest(user, method, url, payload) {
  return app.inject({ method, url, payload, headers: { authorization: `Bearer ${user.token}` } });
}
