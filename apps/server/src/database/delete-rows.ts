import { sql, type SQL } from 'drizzle-orm';
import type { PgTable } from 'drizzle-orm/pg-core';
import type { Database } from './database.ts';

const BATCH_SIZE = 5000;

/** For cleanup jobs. One statement for a large backlog would exceed the query timeout at every attempt. */
export async function deleteInBatches(
  database: Database,
  table: PgTable,
  condition: SQL | undefined,
): Promise<void> {
  const batch = sql`select ctid from ${table} where ${condition} limit ${BATCH_SIZE} for update skip locked`;
  for (;;) {
    const { rowCount } = await database.delete(table).where(sql`ctid = any(array(${batch}))`);
    if (rowCount !== BATCH_SIZE) return;
  }
}
