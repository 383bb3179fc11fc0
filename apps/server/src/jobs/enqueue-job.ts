import { sql } from 'drizzle-orm';
import type { QueryExecutor } from '../database/database.ts';

/** The job exists if and only if `transaction` commits. */
export async function enqueueJob(transaction: QueryExecutor, name: string, payload: object): Promise<void> {
  await transaction.execute(
    sql`select from graphile_worker.add_job(${name}, ${JSON.stringify(payload)}::json)`,
  );
}
