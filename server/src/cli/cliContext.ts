import { destination, pino } from 'pino';
import { connectDatabase, type Database } from '../db/client.js';

/** Writes to stderr, because stdout carries a command's result. */
export const cliLogger = pino({ level: 'warn' }, destination(process.stderr.fd));

export async function runWithDatabase(action: (db: Database) => Promise<void>): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is not set');

  const db = connectDatabase(databaseUrl, cliLogger);
  try {
    await action(db);
  } finally {
    await db.$client.end();
  }
}
