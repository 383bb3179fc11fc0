import { createHash, randomBytes } from 'node:crypto';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import type { Client } from 'pg';
import { listDatabaseNames, replaceDatabaseName, runAdminQueries } from '../dev/database-admin.ts';
import { parseDevConfig } from '../dev/dev-config.ts';
import { migrateDatabase, MIGRATIONS_DIRECTORY } from '../src/database/migrate.ts';

export interface TestDatabase {
  url: string;
  drop(): Promise<void>;
}

const TEMPLATE_PREFIX = 'meal_logging_template_';

export function getServerUrl() {
  return parseDevConfig({ DATABASE_URL: process.env.DATABASE_URL }).DATABASE_URL;
}

/** The name depends on the migrations, so checkouts with different schemas can share one PostgreSQL server. */
function getTemplateName() {
  const migrations = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  return TEMPLATE_PREFIX + createHash('sha256').update(JSON.stringify(migrations)).digest('hex').slice(0, 16);
}

async function prepareTemplate(client: Client) {
  const templateName = getTemplateName();
  if ((await listDatabaseNames(client)).includes(templateName)) return templateName;

  // Renamed last, so that an interrupted run leaves no half-migrated template.
  const partialName = `${TEMPLATE_PREFIX}partial`;
  await client.query(`drop database if exists ${partialName} with (force)`);
  await client.query(`create database ${partialName}`);
  await migrateDatabase(replaceDatabaseName(getServerUrl(), partialName));
  await client.query(`alter database ${partialName} rename to ${templateName}`);
  return templateName;
}

/** Safe while other runs are active: the next `createTestDatabase` builds the template again. */
export async function dropTemplate() {
  await runAdminQueries(getServerUrl(), TEMPLATE_PREFIX, (client) =>
    client.query(`drop database if exists ${getTemplateName()}`),
  );
}

/** Creates a database with a unique name on the server at DATABASE_URL. */
export async function createTestDatabase({ isMigrated = true } = {}): Promise<TestDatabase> {
  const serverUrl = getServerUrl();
  const name = `meal_logging_test_${randomBytes(8).toString('hex')}`;
  await runAdminQueries(serverUrl, TEMPLATE_PREFIX, async (client) => {
    await client.query(
      `create database ${name} template ${isMigrated ? await prepareTemplate(client) : 'template0'}`,
    );
  });
  return {
    url: replaceDatabaseName(serverUrl, name),
    async drop() {
      await runAdminQueries(serverUrl, name, (client) => client.query(`drop database ${name} with (force)`));
    },
  };
}
