import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { parseDevConfig } from '../dev/dev-config.ts';
import { startSmtpInbox } from '../dev/fakes/smtp-inbox.ts';
import { fetchAnalysis } from '../test/analysis-client.ts';
import { waitForBlockedQueries } from '../test/blocked-queries.ts';
import { FakeClock } from '../test/fakes/fake-clock.ts';
import { startFakeModelServer } from '../test/fakes/fake-model-server.ts';
import { startTcpProxy } from '../test/tcp-proxy.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { createTestEmail, createTestUser } from '../test/test-user.ts';
import { runWithAdvisoryLock } from './database/advisory-lock.ts';
import { sessions } from './database/schema/auth.ts';
import { enqueueJob } from './jobs/enqueue-job.ts';
import { createLogger } from './logger.ts';
import { startServer } from './server.ts';
import { StartupError } from './startup-error.ts';

const testDatabase = await createTestDatabase();
const inbox = await startSmtpInbox();
const databaseProxy = await startTcpProxy(testDatabase.url);
const smtpProxy = await startTcpProxy(inbox.url);
const modelServer = await startFakeModelServer();
const modelProxy = await startTcpProxy(modelServer.environment.MODEL_BASE_URL);
const photoDirectory = await mkdtemp(join(tmpdir(), 'meal-logging-photos-'));
const clock = new FakeClock();
const config = parseDevConfig({
  ...modelServer.environment,
  MODEL_BASE_URL: modelProxy.url,
  DATABASE_URL: databaseProxy.url,
  DATABASE_POOL_SIZE: '3',
  SMTP_URL: smtpProxy.url,
  PORT: '0',
  PHOTO_DIRECTORY: photoDirectory,
});
const logLines = [];
const overrides = { now: clock.now, logger: createLogger('warn', { write: (line) => logLines.push(line) }) };
const server = await startServer(config, overrides);
const { database } = server.dependencies;

afterAll(async () => {
  await server.close();
  for (const service of [databaseProxy, smtpProxy, modelProxy, modelServer, inbox]) await service.close();
  await Promise.all([testDatabase.drop(), rm(photoDirectory, { recursive: true })]);
});

/** Returns the error code, or the status of a success. */
async function fetchOutcome(path, options) {
  const response = await fetch(server.url + path, options);
  return (await response.json()).error?.code ?? response.status;
}

function requestCode() {
  const body = JSON.stringify({ email: createTestEmail(), timezone: 'UTC' });
  return fetchOutcome('/auth/request-code', {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

it('returns mail_unavailable during an SMTP outage and recovers', async () => {
  smtpProxy.setOnline(false);
  expect(await requestCode()).toBe('mail_unavailable');
  smtpProxy.setOnline(true);
  expect(await requestCode()).toBe(200);
});

it('returns database_unavailable during an outage, and recovers', async () => {
  const { headers } = await createTestUser(server);
  const fetchOutcomes = () =>
    Promise.all([fetchOutcome('/health'), fetchOutcome('/usage', { headers }), requestCode()]);

  databaseProxy.setOnline(false);
  expect(await fetchOutcomes()).toEqual(Array(3).fill('database_unavailable'));
  databaseProxy.setOnline(true);
  expect(await fetchOutcomes()).toEqual([200, 200, 200]);
});

it('completes a job that an outage interrupts', async () => {
  await createTestUser(server);
  clock.advanceTime({ days: 31 });
  await runWithAdvisoryLock(testDatabase.url, 'unproxied', async (client) => {
    await client.query('begin; lock table sessions');
    await enqueueJob(database, 'delete-expired-auth-rows', {});
    await waitForBlockedQueries(database, 1);
    logLines.length = 0;
    databaseProxy.setOnline(false);
    await expect.poll(() => logLines.join()).toContain('job runner failed');
    // PostgreSQL would otherwise complete the waiting statement of the lost connection.
    await client.query(
      'select pg_terminate_backend(pid) from pg_stat_activity where pg_backend_pid() = any(pg_blocking_pids(pid))',
    );
  });
  databaseProxy.setOnline(true);

  await expect.poll(() => database.$count(sql`graphile_worker.jobs`)).toBe(0);
  expect(await database.$count(sessions)).toBe(0);
});

it('returns model_unavailable during a model outage, charges nothing, and recovers', async () => {
  const user = await createTestUser(server);
  const analyzePhoto = async () =>
    (await fetchAnalysis(server.url, user, { idempotencyKey: 'draft' })).json();
  const fetchJson = async (path) => (await fetch(server.url + path, { headers: user.headers })).json();

  modelProxy.setOnline(false);
  expect((await analyzePhoto()).error.code).toBe('model_unavailable');
  expect(await fetchJson('/health')).toEqual({ modelStatus: 'unavailable' });
  modelProxy.setOnline(true);
  expect((await analyzePhoto()).foods).toHaveLength(2);
  expect(await fetchJson('/usage')).toMatchObject({ analyses: 1 });
});

it('releases a connection that fails at BEGIN', async () => {
  const runTransaction = () => database.transaction((transaction) => transaction.execute(sql`select 1`));
  for (let outageCount = 0; outageCount <= config.DATABASE_POOL_SIZE; outageCount++) {
    await expect.poll(runTransaction).toMatchObject({ rowCount: 1 });
    databaseProxy.setOnline(false);
    await expect(runTransaction()).rejects.toThrow();
    databaseProxy.setOnline(true);
  }
});

it.each([
  [/EADDRINUSE.*HOST and PORT/, { PORT: Number(new URL(server.url).port) }],
  [/^PHOTO_DIRECTORY must be a writable/, { PHOTO_DIRECTORY: import.meta.filename }],
  [/^Cannot connect to PostgreSQL/, { DATABASE_URL: `${testDatabase.url}_absent` }],
])('fails to start with the StartupError %s', async (expectedMessage, changes) => {
  const error = await startServer({ ...config, ...changes }, overrides).catch((reason) => reason);
  expect(error).toBeInstanceOf(StartupError);
  expect(error.message).toMatch(expectedMessage);
});
