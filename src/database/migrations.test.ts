import { openSqlJsConnection } from '@/testing/sqlJsConnection';

import { migrateSchema } from './migrations';

it('retains stored rows when the schema is current', async () => {
  const connection = await openSqlJsConnection();
  await migrateSchema(connection);
  await connection.execAsync("INSERT INTO usageCounters VALUES ('2027-01-08', 1)");

  await migrateSchema(connection);

  expect(await connection.getAllAsync('SELECT * FROM usageCounters', [])).toHaveLength(1);
});

it('rejects a database written by a later release', async () => {
  const connection = await openSqlJsConnection();
  await connection.execAsync('PRAGMA user_version = 999');

  await expect(migrateSchema(connection)).rejects.toThrow('schema version 999 is newer');
});
