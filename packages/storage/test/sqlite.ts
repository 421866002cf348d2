import initSqlJs from 'sql.js';
import type { ExecuteSql } from '../src/connection';
import { openStore } from '../src/store';

/** An in-memory connection to real SQLite. */
export async function createTestConnection() {
  const { Database } = await initSqlJs();
  const database = new Database();
  const executeSql: ExecuteSql = async (sql, params) => database.exec(sql, params)[0]?.values ?? [];
  return { executeSql, exportFile: () => Buffer.from(database.export()) };
}

export async function createTestStore() {
  return openStore((await createTestConnection()).executeSql);
}
