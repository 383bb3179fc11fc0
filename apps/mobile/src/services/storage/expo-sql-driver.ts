import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlDriver } from '../../database/sql-driver';
import { acquireStorage } from './acquire-storage';

/** Uses only the asynchronous API: the synchronous one truncates results on the web. */
export async function openExpoSqlDriver(onBlocked: () => void): Promise<SqlDriver> {
  await acquireStorage(onBlocked);
  const connection = await openDatabaseAsync('records.db');
  return {
    execute: (sql) => connection.execAsync(sql),
    async query(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
  };
}
