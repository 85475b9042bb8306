import initSqlJs from 'sql.js';

/** Opens an in-memory SQLite database behind the `SqlConnection` interface. */
export async function openSqlJsConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(sql) {
      database.exec(sql);
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
    },
    async getAllAsync(sql, parameters) {
      const rows = [];
      database.each(sql, parameters, (row) => rows.push(row));
      return rows;
    },
    async withTransactionAsync(task) {
      database.exec('BEGIN');
      try {
        await task();
        database.exec('COMMIT');
      } catch (error) {
        database.exec('ROLLBACK');
        throw error;
      }
    },
  };
}
