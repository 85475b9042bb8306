import type { SqlStatement } from './database';

/**
 * Returns a statement that inserts or updates `rows`. They are bound as one JSON parameter, so any
 * row count costs one native call. Arrays are stored as JSON text, and booleans as 0 or 1.
 */
export function buildUpsert<Row>(
  tableName: string,
  columnNames: readonly (keyof Row & string)[],
  rows: Row[]
): SqlStatement {
  const values = columnNames.map((name) => `value ->> '${name}'`);
  const assignments = columnNames.map((name) => `${name} = excluded.${name}`);
  return {
    // SQLite's grammar requires a WHERE clause between SELECT and ON CONFLICT.
    sql: `INSERT INTO ${tableName} (${columnNames.join()})
      SELECT ${values.join()} FROM json_each(?) WHERE true
      ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    parameters: [JSON.stringify(rows)],
  };
}
