import { sql } from 'drizzle-orm';
import { afterAll, expect, it } from 'vitest';
import { parseDevConfig } from '../dev/dev-config.ts';
import { startSmtpInbox } from '../dev/fakes/smtp-inbox.ts';
import { FakeClock } from '../test/fakes/fake-clock.ts';
import { startTcpProxy } from '../test/tcp-proxy.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { createTestEmail, createTestUser } from '../test/test-user.ts';
import { sessions } from './database/schema/auth.ts';
import { startServer } from './server.ts';

const testDatabase = await createTestDatabase();
const inbox = await startSmtpInbox();
const databaseProxy = await startTcpProxy(testDatabase.url);
const smtpProxy = await startTcpProxy(inbox.url);
const clock = new FakeClock();
const config = parseDevConfig({
  DATABASE_URL: databaseProxy.url,
  DATABASE_POOL_SIZE: '3',
  SMTP_URL: smtpProxy.url,
  PORT: '0',
  LOG_LEVEL: 'silent',
});
const overrides = { now: clock.now, analysisEngine: { getStatus: async () => 'ready' } };
const server = await startServer(config, overrides);
const { database } = server.dependencies;

afterAll(async () => {
  await server.close();
  await Promise.all([databaseProxy.close(), smtpProxy.close(), inbox.close(), testDatabase.drop()]);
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

it('returns database_unavailable during an outage, then serves requests and runs jobs again', async () => {
  const { headers } = await createTestUser(server);
  const fetchOutcomes = () =>
    Promise.all([fetchOutcome('/health'), fetchOutcome('/usage', { headers }), requestCode()]);

  databaseProxy.setOnline(false);
  expect(await fetchOutcomes()).toEqual(Array(3).fill('database_unavailable'));
  databaseProxy.setOnline(true);
  expect(await fetchOutcomes()).toEqual([200, 200, 200]);

  clock.advanceTime({ days: 31 });
  await database.execute(sql`select graphile_worker.add_job('delete-expired-auth-rows')`);
  await expect.poll(() => database.$count(sessions)).toBe(0);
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

it('names HOST and PORT when the port is in use', async () => {
  const conflictingConfig = { ...config, PORT: Number(new URL(server.url).port) };
  await expect(startServer(conflictingConfig, overrides)).rejects.toThrow(/EADDRINUSE.*HOST and PORT/);
});
