import { expect, it } from 'vitest';
import { db } from '../support/testDatabase.js';

it('indexes every foreign key, so that no deletion scans a whole table', async () => {
  const { rows: unindexedForeignKeys } = await db.$client.query(`
    SELECT conname FROM pg_constraint
    WHERE contype = 'f' AND connamespace = 'public'::regnamespace AND NOT EXISTS (
      SELECT FROM pg_index WHERE indrelid = conrelid AND indkey[0] = conkey[1] AND indpred IS NULL
    )`);

  expect(unindexedForeignKeys).toEqual([]);
});
