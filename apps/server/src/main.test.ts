import { createTestMeal } from '@meal-logging/domain/test';
import { afterAll, expect, it } from 'vitest';
import { startSmtpInbox } from '../dev/fakes/smtp-inbox.ts';
import { fetchAnalysis, getUsage, injectAnalysis } from '../test/analysis-client.ts';
import { countStatusCodes } from '../test/api-assertions.ts';
import { createAuthClient } from '../test/auth-client.ts';
import { waitForBlockedQueries } from '../test/blocked-queries.ts';
import { spawnServer, stopServer, waitForUrl } from '../test/server-process.ts';
import { createSyncClient } from '../test/sync-client.ts';
import { createTestApp } from '../test/test-app.ts';
import { createTestDatabase } from '../test/test-database.ts';
import { createTestEmail, createTestUser } from '../test/test-user.ts';
import { LEASE_DURATION_MS } from './modules/quota/reservations.ts';
import { lockSyncCounter } from './modules/sync/sync-counter.ts';

const inbox = await startSmtpInbox();
// The two processes start together on an empty database, so both try to migrate it.
const testDatabase = await createTestDatabase({ isMigrated: false });
const testApp = await createTestApp({
  environment: { DATABASE_URL: testDatabase.url, SMTP_URL: inbox.url, PORT: '0' },
});
const { clock, config, database, modelServer } = testApp;
// The signal tests end these processes, so they follow the tests that need both.
const servers = [spawnServer(config, 'exec npm start --silent --no-update-notifier'), spawnServer(config)];
clock.setTime(new Date());

afterAll(async () => {
  await Promise.all(servers.map(stopServer));
  await Promise.all([testApp.close(), inbox.close()]);
  await testDatabase.drop();
});

/** Leaves one analysis waiting for the model. */
async function startPendingAnalysis(server) {
  const url = await waitForUrl(server);
  const user = await createTestUser(testApp);
  const { receivedRequest, sendResponse } = modelServer.deferResponse();
  const response = fetchAnalysis(url, user, { idempotencyKey: 'draft-1' });
  await receivedRequest;
  return { url, user, response, sendResponse };
}

it('accepts exactly 3 of 20 parallel analyses across two processes', async () => {
  const urls = await Promise.all(servers.map(waitForUrl));
  // The processes use the real clock, so the user's midnight must not be near.
  const user = await createTestUser(testApp, {
    timezone: new Date().getUTCHours() === 23 ? 'Asia/Seoul' : 'UTC',
  });
  const responses = await Promise.all(
    Array.from({ length: 20 }, (_, index) => fetchAnalysis(urls[index % 2], user)),
  );

  expect(countStatusCodes(responses.map(({ status }) => ({ statusCode: status })))).toEqual({
    200: 3,
    429: 17,
  });
  expect((await getUsage(testApp, user)).analyses).toBe(3);
});

it('sends a code by SMTP that another replica verifies', async () => {
  const email = createTestEmail();
  const response = await fetch(`${await waitForUrl(servers[0])}/auth/request-code`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify({ email, timezone: 'UTC' }),
  });
  const challenge = { ...(await response.json()), code: inbox.getLatestCode(email) };
  expect((await createAuthClient(testApp).post('verify-code', challenge)).json().user.email).toBe(email);
});

it('finishes an analysis and a push after SIGTERM reaches `npm start`, then exits with code 0', async () => {
  const [server] = servers;
  const { url, user, response, sendResponse } = await startPendingAnalysis(server);
  const client = createSyncClient(testApp, user);
  const mutation = client.createWrite('meal', createTestMeal());
  const [pushResponse] = await database.transaction(async (transaction) => {
    await lockSyncCounter(transaction, user.id);
    const push = fetch(`${url}/sync`, {
      method: 'POST',
      headers: { ...user.headers, 'content-type': 'application/json' },
      body: JSON.stringify({ deviceId: user.id, mutations: [mutation] }),
    });
    await waitForBlockedQueries(database, 1);
    server.childProcess.kill('SIGTERM');
    await expect.poll(() => server.output).toContain('shutting down');
    return [push];
  });
  // A terminal and a parent process, such as npm, each deliver Ctrl-C.
  server.childProcess.kill('SIGINT');
  sendResponse();

  expect((await (await response).json()).foods).toHaveLength(2);
  expect((await (await pushResponse).json()).acknowledgements).toHaveLength(1);
  expect(await server.exitCode).toBe(0);
  expect((await client.sync()).changes).toMatchObject([{ id: mutation.id }]);
  const logEntries = server.output
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  const requestId = (await pushResponse).headers.get('x-request-id');
  expect(logEntries).toContainEqual(expect.objectContaining({ requestId, route: '/sync', statusCode: 200 }));
});

it('charges nothing for an analysis whose process is killed', async () => {
  const { user, response } = await startPendingAnalysis(servers[1]);
  servers[1].childProcess.kill('SIGKILL');
  await expect(response).rejects.toThrow();
  expect((await getUsage(testApp, user)).analyses).toBe(0);

  clock.setTime(new Date(Date.now() + LEASE_DURATION_MS));
  for (const idempotencyKey of ['draft-1', 'draft-2', 'draft-3']) {
    expect((await injectAnalysis(testApp, user, { idempotencyKey })).statusCode).toBe(200);
  }
});

it('exits with one message and no stack trace for an unusable setting', async () => {
  const server = spawnServer({ ...config, APP_SECRET: '' });
  expect(await server.exitCode).toBe(1);
  expect(server.output).toMatch(/^Invalid configuration.*\n {2}APP_SECRET is a required field\n$/);
});
