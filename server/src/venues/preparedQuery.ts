import type { Queryable } from '../db/client.js';

/**
 * Memoizes `prepare` per database or transaction. Building and planning a look-up's SQL takes longer
 * than executing it.
 */
export function memoizePreparedQuery<Query>(
  prepare: (db: Queryable) => Query,
): (db: Queryable) => Query {
  const queriesByDatabase = new WeakMap<Queryable, Query>();
  return db => {
    const query = queriesByDatabase.get(db) ?? prepare(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
