import { escapeIdentifier, type Client } from 'pg';
import { runWithAdvisoryLock } from '../src/database/advisory-lock.ts';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  return Object.assign(new URL(databaseUrl), { pathname: `/${databaseName}` }).href;
}

/** Connects to the server's maintenance database. Callers that pass the same `lockName` run one at a time. */
export function runAdminQueries<Result>(
  databaseUrl: string,
  lockName: string,
  runQueries: (client: Client) => Promise<Result>,
): Promise<Result> {
  return runWithAdvisoryLock(replaceDatabaseName(databaseUrl, 'postgres'), lockName, runQueries);
}

export async function listDatabaseNames(client: Client): Promise<string[]> {
  const { rows } = await client.query<{ datname: string }>('select datname from pg_database');
  return rows.map((row) => row.datname);
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
  await runAdminQueries(databaseUrl, databaseName, async (client) => {
    // Without a name, PostgreSQL uses the role's own database.
    if (!databaseName || (await listDatabaseNames(client)).includes(databaseName)) return;
    await client.query(`create database ${escapeIdentifier(databaseName)}`);
  });
}
