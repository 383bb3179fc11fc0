import { loadCatalog } from '@meal-logging/foods/node';
import { createDatabase } from '../src/database/database.ts';
import { migrateDatabase } from '../src/database/migrate.ts';
import { createLogger } from '../src/logger.ts';
import { exitOnStartupError } from '../src/startup-error.ts';
import { createDatabaseIfAbsent } from './database-admin.ts';
import { parseDevConfig } from './dev-config.ts';
import { DEMO_CREDENTIALS, seedDemoAccount } from './seed-data/seed-demo-account.ts';

async function runSeed(): Promise<void> {
  const { DATABASE_URL, DATABASE_POOL_SIZE, LOG_LEVEL } = parseDevConfig(process.env);
  await createDatabaseIfAbsent(DATABASE_URL);
  await migrateDatabase(DATABASE_URL);
  const options = {
    timezone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    catalog: await loadCatalog(),
  };
  const database = createDatabase(DATABASE_URL, DATABASE_POOL_SIZE, createLogger(LOG_LEVEL));
  try {
    const addedMealCount = await seedDemoAccount({ database, now: () => new Date() }, options);
    console.log(`The demo account is ready. Meals added: ${addedMealCount}.
Run \`npm run dev\`, open the app and choose Sign in:

  Email     ${DEMO_CREDENTIALS.email}
  Password  ${DEMO_CREDENTIALS.password}
`);
  } finally {
    await database.$client.end();
  }
}

await runSeed().catch(exitOnStartupError);
