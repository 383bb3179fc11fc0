import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import { Pool } from 'pg';
import type { Logger } from 'pino';
import { convertDatabaseError, createOutageError } from './database-errors.ts';

export type Database = NodePgDatabase & { $client: Pool };
/** The database or one of its transactions. */
export type QueryExecutor = PgDatabase<NodePgQueryResultHKT>;

const DRIZZLE_CONFIG = { casing: 'snake_case' } as const;

/** Close it with `database.$client.end()`. */
export function createDatabase(databaseUrl: string, poolSize: number, logger: Logger): Database {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    connectionTimeoutMillis: 10_000,
    query_timeout: 30_000,
    // Frees the row locks of a replica that lost its power or network inside a transaction.
    idle_in_transaction_session_timeout: 30_000,
  });
  // Without both listeners a lost connection is an uncaught exception. The pool replaces it on demand.
  pool.on('error', () => logger.debug('idle database connection removed'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ err: error }, 'database connection lost'));
  });

  const database = drizzle(pool, DRIZZLE_CONFIG);
  // Drizzle's own method never releases a connection whose BEGIN fails, so each outage would shrink the pool.
  database.transaction = async (runQueries, transactionConfig) => {
    const client = await pool.connect().catch((error: unknown) => Promise.reject(createOutageError(error)));
    try {
      const result = await drizzle(client, DRIZZLE_CONFIG).transaction(runQueries, transactionConfig);
      client.release();
      return result;
    } catch (error) {
      const shouldDestroyClient = convertDatabaseError(error)?.code === 'database_unavailable';
      client.release(shouldDestroyClient);
      throw error;
    }
  };
  return database;
}
