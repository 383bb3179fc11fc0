import { access, constants, mkdir } from 'node:fs/promises';
import { buildApp } from './app.ts';
import type { Config } from './config.ts';
import { migrateDatabase } from './database/migrate.ts';
import {
  closeDependencies,
  createDependencies,
  type AppDependencies,
  type DependencyOverrides,
} from './dependencies.ts';
import { runJobs } from './jobs/job-runner.ts';
import { StartupError } from './startup-error.ts';

export interface RunningServer {
  url: string;
  dependencies: AppDependencies;
  /** Waits for the requests and jobs in progress. */
  close(): Promise<void>;
}

const SHUTDOWN_MARGIN_MS = 8000;

async function preparePhotoDirectory(photoDirectory: string): Promise<void> {
  try {
    await mkdir(photoDirectory, { recursive: true, mode: 0o700 });
    await access(photoDirectory, constants.W_OK);
  } catch (error) {
    throw new StartupError(`PHOTO_DIRECTORY must be a writable directory (${(error as Error).message}).`);
  }
}

/** Migrates the database, listens, and runs the background jobs. */
export async function startServer(
  config: Config,
  overrides: DependencyOverrides = {},
): Promise<RunningServer> {
  await preparePhotoDirectory(config.PHOTO_DIRECTORY);
  await migrateDatabase(config.DATABASE_URL);
  const dependencies = await createDependencies(config, overrides);
  const app = await buildApp(dependencies);
  const url = await app.listen({ host: config.HOST, port: config.PORT }).catch(async (error: Error) => {
    await closeDependencies(dependencies);
    throw new StartupError(`Cannot listen (${error.message}). Check HOST and PORT.`);
  });
  const stopController = new AbortController();
  const jobRun = runJobs(app.backgroundJobs, dependencies, stopController.signal);

  return {
    url,
    dependencies,
    async close() {
      stopController.abort();
      await Promise.all([app.close(), jobRun]);
      await closeDependencies(dependencies);
    },
  };
}

/**
 * On a termination signal or an uncaught error, lets the longest analysis finish and then exits. A repeated signal
 * is ignored, because the terminal and npm each deliver Ctrl-C.
 */
export function enableGracefulShutdown(server: RunningServer): void {
  const { config, logger } = server.dependencies;
  let isShuttingDown = false;

  async function shutDown(reason: string): Promise<void> {
    if (isShuttingDown) return;
    isShuttingDown = true;
    logger.info({ reason }, 'shutting down');
    setTimeout(() => {
      logger.error('shutdown timed out');
      process.exit(1);
    }, config.ANALYSIS_TIMEOUT_MS + SHUTDOWN_MARGIN_MS);
    await server.close();
    process.exit();
  }

  process.on('SIGINT', shutDown).on('SIGTERM', shutDown);
  process.on('uncaughtException', (error, origin) => {
    logger.error({ err: error }, origin);
    process.exitCode = 1;
    void shutDown(origin);
  });
}
