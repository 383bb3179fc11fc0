import { runTransaction, type SqlDriver } from './sql-driver';

/** Each migration commits together with its version number, so an interrupted one is rolled back and retried. */
export async function applyMigrations(driver: SqlDriver, migrations: readonly string[]): Promise<void> {
  const rows = await driver.query('PRAGMA user_version', []);
  const storedVersion = Number(rows[0]?.[0]);
  if (storedVersion > migrations.length) {
    throw new Error(`user_version ${storedVersion} is newer than the supported version ${migrations.length}`);
  }
  for (let index = storedVersion; index < migrations.length; index++) {
    await runTransaction(driver, () =>
      driver.execute(`${migrations[index]}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
