import {
  Logger as WorkerLogger,
  parseCronItems,
  run,
  type Runner,
  type RunnerOptions,
  type Task,
} from 'graphile-worker';
import type { Logger } from 'pino';
import type { Database } from '../database/database.ts';

export interface BackgroundJob {
  /** The graphile-worker task identifier. */
  name: string;
  /** A crontab pattern in UTC. Each occurrence runs on one replica. Omit it for a job that `addJob` enqueues. */
  schedule?: string;
  run: Task;
}

declare module 'fastify' {
  interface FastifyInstance {
    /** A module pushes its jobs here while it registers. */
    backgroundJobs: BackgroundJob[];
  }
}

const RESTART_DELAY_MS = 5000;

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
    logger: new WorkerLogger(() => (level, message) => {
      logger[['error', 'warning'].includes(level) ? 'warn' : 'debug'](message);
    }),
    taskList: Object.fromEntries(jobs.map((job) => [job.name, redactFailures(job, logger)])),
    parsedCronItems: parseCronItems(
      jobs.flatMap(({ name, schedule }) => (schedule ? [{ task: name, match: schedule }] : [])),
    ),
  };
}

/** A graphile-worker runner exits when it cannot record a job's outcome, so it is restarted until `stop`. */
export function startJobRunner(
  jobs: BackgroundJob[],
  database: Database,
  logger: Logger,
): { stop(): Promise<void> } {
  let activeRunner: Promise<Runner> | undefined;
  let restartTimer: NodeJS.Timeout | undefined;
  let isStopped = false;

  const logFailure = (error: unknown): void => logger.error({ err: error }, 'job runner failed');
  function startRunner(): void {
    activeRunner = run(createRunnerOptions(jobs, database, logger));
    void activeRunner
      .then((runner) => runner.promise)
      .catch(logFailure)
      .finally(() => {
        activeRunner = undefined;
        if (!isStopped) restartTimer = setTimeout(startRunner, RESTART_DELAY_MS);
      });
  }

  startRunner();
  return {
    async stop() {
      isStopped = true;
      clearTimeout(restartTimer);
      await activeRunner?.then((runner) => runner.stop()).catch(logFailure);
    },
  };
}
