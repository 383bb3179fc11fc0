import type { SQLiteStatement } from 'expo-sqlite';
import type { SqlDriver } from '../../database/sql-driver';
import { openConnection } from './open-connection';

/** A statement with more is a batch, whose text varies with its size. Leaving those out bounds the cache. */
const MAX_CACHED_PARAMETER_COUNT = 16;

/** Uses only the asynchronous API: the synchronous one truncates results on the web. */
export async function openExpoSqlDriver(onBlocked: () => void): Promise<SqlDriver> {
  const connection = await openConnection('records.db', onBlocked);
  // Preparing and finalizing are each a round trip to SQLite's thread.
  const statementsBySql = new Map<string, SQLiteStatement>();
  return {
    execute: (sql) => connection.execAsync(sql),
    async query(sql, parameters) {
      const statement = statementsBySql.get(sql) ?? (await connection.prepareAsync(sql));
      // A statement that has failed reports the error again on its next use, so only a success stores it.
      statementsBySql.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        const rows = await result.getAllAsync();
        if (parameters.length <= MAX_CACHED_PARAMETER_COUNT) statementsBySql.set(sql, statement);
        return rows;
      } finally {
        if (!statementsBySql.has(sql)) await statement.finalizeAsync();
      }
    },
  };
}
