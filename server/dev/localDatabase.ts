import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';
const HOMEBREW_SOCKET_DIRECTORY = '/tmp';
const DEV_DATABASE_NAME = 'bitepin_dev';

function getDefaultServerUrl(): string {
  const host = existsSync(DEBIAN_SOCKET_DIRECTORY)
    ? DEBIAN_SOCKET_DIRECTORY
    : HOMEBREW_SOCKET_DIRECTORY;
  return `postgresql:///postgres?${new URLSearchParams({ host, user: userInfo().username })}`;
}

/** The URL of `databaseName` on the server of `DATABASE_URL`, or else on the local Unix socket. */
export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? getDefaultServerUrl());
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runAdminQuery(statement: string, values: string[] = []): Promise<pg.QueryResult> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    throw new Error(
      `Cannot use PostgreSQL at ${client.host}:${client.port} as role "${client.user}": ${error}\n` +
        'Start PostgreSQL and give your user a role that may create databases ' +
        '(on Debian: sudo -u postgres createuser --createdb $USER), or set DATABASE_URL.',
    );
  } finally {
    await client.end();
  }
}

/** Creates `databaseName` as a copy of `templateName` and returns its URL. */
export async function createDatabase(
  databaseName: string,
  templateName = 'template0',
): Promise<string> {
  const [name, template] = [databaseName, templateName].map(pg.escapeIdentifier);
  await runAdminQuery(`CREATE DATABASE ${name} TEMPLATE ${template} ENCODING 'UTF8'`);
  return getDatabaseUrl(databaseName);
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runAdminQuery(`DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)}`);
}

/** Returns `DATABASE_URL`, or else the URL of the local dev database, which it creates once. */
export async function prepareDevDatabase(): Promise<string> {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;

  const { rowCount } = await runAdminQuery('SELECT FROM pg_database WHERE datname = $1', [
    DEV_DATABASE_NAME,
  ]);
  return rowCount ? getDatabaseUrl(DEV_DATABASE_NAME) : createDatabase(DEV_DATABASE_NAME);
}
