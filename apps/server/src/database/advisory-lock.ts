import { sql } from 'drizzle-orm';
import { Client } from 'pg';
import { StartupError } from '../startup-error.ts';
import type { QueryExecutor } from './database.ts';

/** Holds the advisory lock `lockName` until `transaction` ends. */
export async function acquireTransactionLock(transaction: QueryExecutor, lockName: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${lockName}, 0))`);
}

/**
 * Runs `runQueries` on a connection of its own while holding the advisory lock `lockName`, which ends with the
 * connection. A failure to connect is a StartupError.
 */
export async function runWithAdvisoryLock<Result>(
  databaseUrl: string,
  lockName: string,
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    const { message, code } = error as NodeJS.ErrnoException;
    throw new StartupError(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} (${message || code}). ` +
        'Start PostgreSQL, or set DATABASE_URL to the address of a running server.',
    );
  }
  try {
    // Without a listener, a lost connection would be an uncaught exception.
    const connectionFailure = new Promise<never>((_resolve, reject) => client.on('error', reject));
    const lock = client.query('select pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    return await Promise.race([connectionFailure, lock.then(() => runQueries(client))]);
  } finally {
    await client.end();
  }
}
