import { Mutex } from 'async-mutex';

import type { SqlConnection, SqlValue } from './connection';
import { migrateSchema } from './migrations';

export interface SqlStatement {
  sql: string;
  parameters: SqlValue[];
}

export interface Database {
  queryRows<Row>(sql: string, ...parameters: SqlValue[]): Promise<Row[]>;
  runTransaction(...statements: SqlStatement[]): Promise<void>;
}

/** Configures and migrates `connection`, and serializes all access to it. */
export async function initializeDatabase(connection: SqlConnection): Promise<Database> {
  await connection.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  await migrateSchema(connection);

  // An open expo-sqlite transaction includes every concurrent statement on its connection.
  const mutex = new Mutex();
  return {
    queryRows: (sql, ...parameters) =>
      mutex.runExclusive(() => connection.getAllAsync(sql, parameters)),

    runTransaction: (...statements) =>
      mutex.runExclusive(() =>
        connection.withTransactionAsync(async () => {
          for (const { sql, parameters } of statements) await connection.runAsync(sql, parameters);
        })
      ),
  };
}
