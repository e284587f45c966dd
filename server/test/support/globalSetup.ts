import { randomUUID } from 'node:crypto';
import { pino } from 'pino';
import { createDatabase, dropDatabase } from '../../dev/localDatabase.js';
import { connectDatabase } from '../../src/db/client.js';
import { migrateDatabase } from '../../src/db/migrate.js';

/** Migrates one template database, which every test file copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateName = `bitepin_test_${randomUUID()}`;
  const db = connectDatabase(await createDatabase(templateName), pino({ enabled: false }));
  await migrateDatabase(db);
  await db.$client.end();
  provide('templateName', templateName);
  return () => dropDatabase(templateName);
}
