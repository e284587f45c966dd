// Importing this module gives the test file its own migrated database.
import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase } from '../../dev/localDatabase.js';
import { connectDatabase } from '../../src/db/client.js';

const databaseName = `bitepin_test_${randomUUID()}`;

export const logger = pino({ level: process.env.LOG_LEVEL ?? 'silent' });
export const databaseUrl = await createDatabase(databaseName, inject('templateName'));
export const db = connectDatabase(databaseUrl, logger);

afterAll(async () => {
  await db.$client.end();
  await dropDatabase(databaseName);
});
