import { listDatabaseNames, runAdminQueries } from '../dev/database-admin.ts';
import { exitOnStartupError } from '../src/startup-error.ts';
import { dropTemplate, getServerUrl } from './test-database.ts';

/** Reports a missing PostgreSQL once, not in every test file. Returns the teardown function. */
export default async function setUpDatabaseTests() {
  try {
    await runAdminQueries(getServerUrl(), 'connection-check', listDatabaseNames);
  } catch (error) {
    exitOnStartupError(error);
  }
  return dropTemplate;
}
