import { cp, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it, onTestFinished } from 'vitest';
import { createTestApp } from '../../test/test-app.ts';
import { createTestUser } from '../../test/test-user.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from './migrate.ts';

const testApp = await createTestApp();
const { config, database } = testApp;
afterAll(() => testApp.close());

async function runUpgrade(statements) {
  const directory = await mkdtemp(join(tmpdir(), 'meal-logging-migrations-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  await cp(MIGRATIONS_DIRECTORY, directory, { recursive: true });
  const journalPath = join(directory, 'meta/_journal.json');
  const journal = JSON.parse(await readFile(journalPath, 'utf8'));
  journal.entries.push({ tag: 'upgrade', when: journal.entries.at(-1).when + 1 });
  await writeFile(journalPath, JSON.stringify(journal));
  await writeFile(join(directory, 'upgrade.sql'), statements.join('--> statement-breakpoint\n'));
  await migrateDatabase(config.DATABASE_URL, directory);
}

it('rolls back an interrupted upgrade and keeps every row when it is retried', async () => {
  const { email } = await createTestUser(testApp);
  const renameColumn = 'alter table users rename email to address';

  await expect(runUpgrade([renameColumn, 'select pg_terminate_backend(pg_backend_pid())'])).rejects.toThrow();
  await Promise.all([runUpgrade([renameColumn]), runUpgrade([renameColumn])]);
  expect((await database.execute(sql`select address from users`)).rows).toEqual([{ address: email }]);
});
