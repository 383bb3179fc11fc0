import { Client } from 'pg';
import { StartupError } from '../startup-error.ts';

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
