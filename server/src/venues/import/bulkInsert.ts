import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';

/**
 * An INSERT that passes `rows` as one JSON parameter. Drizzle's `values()` binds each value
 * separately, which is several times slower and limited to 65,535 values.
 */
export function buildBulkInsert<Table extends PgTable>(
  table: Table,
  rows: Table['$inferInsert'][],
): SQL {
  const columns = Object.entries(getTableColumns(table)).filter(([, column]) => !column.hasDefault);
  const columnNames = columns.map(([property]) => sql.identifier(toSnakeCase(property)));
  const definitions = columns.map(
    ([property, column]) => sql`${sql.identifier(property)} ${sql.raw(column.getSQLType())}`,
  );
  return sql`insert into ${table} ${columnNames}
    select * from json_to_recordset(${JSON.stringify(rows)}) as input ${definitions}`;
}
