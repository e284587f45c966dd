import { omit } from 'es-toolkit';
import { readFileContent } from '../../src/files/files.js';
import { dependencies } from '../support/testApp.js';

const PLACE_INDEX_TABLES = ['venues', 'venue_keys', 'areas', 'area_keys'];
/** Unique only within a trip, so another user's trip may hold the same ids. */
const TRIP_ITEM_NAMES = ['stop', 'flight', 'hotel', 'document'];

const pool = dependencies.db.$client;
const { rows: tables } = await pool.query(
  "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
  [PLACE_INDEX_TABLES],
);
const allRowsQuery = tables
  .map(
    ({ tablename }) =>
      `SELECT '${tablename}' AS table_name, ${tablename}::text AS row_text FROM ${tablename}`,
  )
  .join(' UNION ALL ');

/**
 * The account's PDF, and each row of any table that holds one of the account's ids. That includes
 * another user's row that refers to a record of the account.
 */
export async function readStoredData({ userId, email, ids }) {
  const identifiers = [userId, email, ...Object.values(omit(ids, TRIP_ITEM_NAMES))];
  const { rows } = await pool.query(
    `SELECT * FROM (${allRowsQuery}) AS all_rows WHERE row_text ~ $1 ORDER BY table_name, row_text`,
    [identifiers.join('|')],
  );
  const pdf = await readFileContent(dependencies.fileStore, { userId, key: ids.pdf });
  return { rows, pdf };
}
