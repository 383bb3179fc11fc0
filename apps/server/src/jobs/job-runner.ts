import { EventEmitter, once } from 'node:events';
import { setTimeout } from 'node:timers/promises';
import { sql } from 'drizzle-orm';
import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type RunnerOptions,
  type Task,
  type WorkerEvents,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from '../database/database.ts';

export interface BackgroundJob {
  /** The graphile-worker task identifier. */
  name: string;
  /** A crontab pattern in UTC. Each occurrence runs on one replica. Omit it for a job that `enqueueJob` adds. */
  schedule?: string;
  /** Must be safe to repeat, since an outage can interrupt it at any point. */
  run: Task;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** A module pushes its jobs here while it registers. */
    backgroundJobs: BackgroundJob[];
  }
}

const RESTART_DELAY_MS = 1000;

/** graphile-worker stores and logs a failure's message, which for a failed query includes its parameters. */
function redactFailures(job: BackgroundJob, logger: Logger): Task {
  return async (payload, helpers) => {
    try {
      await job.run(payload, helpers);
    } catch (error) {
      logger.error({ err: error, jobName: job.name, jobId: helpers.job.id }, 'background job failed');
      throw new Error(`${job.name} failed; see the log entry with jobId ${helpers.job.id}`);
    }
  };
}

export function createRunnerOptions(
  jobs: BackgroundJob[],
  database: Database,
  logger: Logger,
): RunnerOptions {
  return {
    pgPool: database.$client,
    concurrency: 2,
    noHandleSignals: true,
    // Unless outcomes are batched, a failure to record one is an unhandled rejection, which ends the process.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    logger: new WorkerLogger(() => (level, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, redactFailures(job, logger)])),
    parsedCronItems: parseCronItems(
      // With a key, an occurrence replaces the retry of the previous one, so a failing job does not accumulate.
      jobs.flatMap(({ name, schedule }) =>
        schedule ? [{ task: name, match: schedule, options: { jobKey: name } }] : [],
      ),
    ),
  };
}

/**
 * Runs the jobs until `stopSignal` aborts, then waits for those in progress. A graphile-worker runner exits when it
 * cannot record a job's outcome, and leaves that job locked for four hours, so each restart unlocks it first.
 */
export async function runJobs(
  jobs: BackgroundJob[],
  { database, logger }: { database: Database; logger: Logger },
  stopSignal: AbortSignal,
): Promise<void> {
  const stopped = once(stopSignal, 'abort');
  let workerPoolId = '';

  async function runUntilExit(): Promise<void> {
    await database.execute(sql`select graphile_worker.force_unlock_workers(array[${workerPoolId}])`);
    const events: WorkerEvents = new EventEmitter();
    events.on('pool:create', ({ workerPool }) => (workerPoolId = workerPool.id));
    const runner = await run({ ...createRunnerOptions(jobs, database, logger), events });
    if (await Promise.race([stopped, runner.promise])) await runner.stop();
  }

  while (!stopSignal.aborted) {
    await runUntilExit().catch((error: unknown) => logger.warn({ err: error }, 'job runner failed'));
    await Promise.race([stopped, setTimeout(RESTART_DELAY_MS, undefined, { ref: false })]);
  }
}
