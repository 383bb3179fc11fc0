import { fileURLToPath } from 'node:url';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { runWithAdvisoryLock } from './advisory-lock.ts';

export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('./migrations', import.meta.url));

/** Replicas that start together migrate one at a time. An interrupted run rolls back, and the next start repeats it. */
export async function migrateDatabase(
  databaseUrl: string,
  migrationsDirectory: string = MIGRATIONS_DIRECTORY,
): Promise<void> {
  await runWithAdvisoryLock(databaseUrl, 'migrations', async (client) => {
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ connectionString: databaseUrl });
  });
}
