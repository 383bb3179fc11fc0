import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { loadCatalog } from '@meal-logging/foods/node';
import { addJobAdhoc, runOnce } from 'graphile-worker';
import { parseDevConfig } from '../dev/dev-config.ts';
import { buildApp } from '../src/app.ts';
import type { Environment } from '../src/config.ts';
import { closeDependencies, createDependencies, type DependencyOverrides } from '../src/dependencies.ts';
import { createRunnerOptions } from '../src/jobs/job-runner.ts';
import { createLogger } from '../src/logger.ts';
import { FakeClock } from './fakes/fake-clock.ts';
import { FakeMailer } from './fakes/fake-mailer.ts';
import { startFakeModelServer } from './fakes/fake-model-server.ts';
import { createTestDatabase } from './test-database.ts';

interface TestAppOptions extends DependencyOverrides {
  /** With another app's DATABASE_URL, this app is a replica of it and creates no database. */
  environment?: Environment;
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

const catalog = await loadCatalog();

/** Builds the app on a database and a photo directory of its own, with fakes that the test controls. */
export async function createTestApp({ environment = {}, ...overrides }: TestAppOptions = {}) {
  const testDatabase = environment.DATABASE_URL ? null : await createTestDatabase();
  const photoDirectory = await mkdtemp(join(tmpdir(), 'meal-logging-photos-'));
  const modelServer = await startFakeModelServer();
  const config = parseDevConfig({
    DATABASE_URL: testDatabase?.url,
    DATABASE_POOL_SIZE: '5',
    PHOTO_DIRECTORY: photoDirectory,
    ...modelServer.environment,
    ...environment,
  });
  const clock = new FakeClock();
  const mailer = new FakeMailer();
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = await createDependencies(config, {
    now: clock.now,
    catalog,
    mailer,
    logger,
    ...overrides,
  });
  const { database } = dependencies;
  const app = await buildApp(dependencies);

  return {
    app,
    config,
    database,
    dependencies,
    clock,
    mailer,
    modelServer,
    logLines,

    /** Runs a background job, and the jobs that it enqueues, on graphile-worker. Failures go to `logLines`. */
    async runJob(name: string, payload: object = {}) {
      if (!app.backgroundJobs.some((job) => job.name === name)) throw new Error(`no job is named ${name}`);
      const runnerOptions = createRunnerOptions(app.backgroundJobs, database, logger);
      await addJobAdhoc(runnerOptions, name, payload);
      await runOnce({ ...runnerOptions, concurrency: 1 });
    },

    async close() {
      await app.close();
      await closeDependencies(dependencies);
      await Promise.all([
        modelServer.close(),
        testDatabase?.drop(),
        rm(photoDirectory, { recursive: true, force: true }),
      ]);
    },
  };
}
