import { expect } from 'vitest';
import type { Database } from '../src/database/database.ts';

const BLOCKED_QUERIES =
  "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'";

/** Waits until `expectedCount` queries are waiting for a lock. */
export async function waitForBlockedQueries(database: Database, expectedCount: number) {
  await expect.poll(async () => (await database.$client.query(BLOCKED_QUERIES)).rowCount).toBe(expectedCount);
}
