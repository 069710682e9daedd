import initSqlJs from 'sql.js';

import type { SqlDatabase, SqlValue } from '@/services/appServices';

/** Opens an empty in-memory SQLite database. */
export async function openFakeDatabase(): Promise<SqlDatabase> {
  const { Database } = await initSqlJs();
  const database = new Database();

  return {
    async execAsync(source) {
      database.exec(source);
    },
    async runAsync(source, params) {
      database.run(source, params);
    },
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const statement = database.prepare(source, params);
      const rows: Row[] = [];
      while (statement.step()) rows.push(statement.getAsObject() as Row);
      statement.free();
      return rows;
    },
  };
}
