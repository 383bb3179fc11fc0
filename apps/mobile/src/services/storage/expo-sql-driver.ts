import type { SqlDriver } from '../../database/sql-driver';
import { openConnection } from './open-connection';

/** Uses only the asynchronous API: the synchronous one truncates results on the web. */
export async function openExpoSqlDriver(onBlocked: () => void): Promise<SqlDriver> {
  const connection = await openConnection('records.db', onBlocked);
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
