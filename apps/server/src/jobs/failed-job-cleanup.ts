import { sql } from 'drizzle-orm';
import type { Database } from '../database/database.ts';
import type { BackgroundJob } from './job-runner.ts';

/** graphile-worker keeps a job that has used all its attempts. The log already holds each failure. */
export function createFailedJobCleanup(database: Database): BackgroundJob {
  const failedJobIds = sql`select id from graphile_worker.jobs where attempts >= max_attempts`;
  return {
    name: 'delete-failed-jobs',
    schedule: '53 3 * * *',
    async run() {
      await database.execute(sql`select from graphile_worker.complete_jobs(array(${failedJobIds}))`);
    },
  };
}
