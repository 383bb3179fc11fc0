import initSqlJs from 'sql.js';
import type { SqlDriver } from '../../src/database/sql-driver';

/** Real SQLite in memory, for Node, where expo-sqlite does not run. */
export async function openSqlJsDriver(): Promise<SqlDriver> {
  const connection = new (await initSqlJs()).Database();
  return {
    execute: async (sql) => void connection.exec(sql),
    query: async (sql, parameters) => connection.exec(sql, parameters)[0]?.values ?? [],
  };
}
