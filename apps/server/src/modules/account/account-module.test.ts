import { PassThrough } from 'node:stream';
import { createTestMeal } from '@meal-logging/domain/test';
import { afterAll, expect, it } from 'vitest';
import { injectAnalysis } from '../../../test/analysis-client.ts';
import { expectApiError } from '../../../test/api-assertions.ts';
import {
  createMealWithPhotos,
  createSyncClient,
  getPhotoUrl,
  listPhotoPaths,
} from '../../../test/sync-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createFormData, createTestPhoto } from '../../../test/test-photo.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { waitForBlockedQueries } from '../../../test/blocked-queries.ts';
import { applySubscriptionState } from '../billing/subscriptions.ts';
import { lockSyncCounter } from '../sync/sync-counter.ts';

const password = 'plum-tractor-violin';
const testApp = await createTestApp();
const { app, clock, database, mailer } = testApp;
afterAll(() => testApp.close());

async function deleteAccount({ headers }, body) {
  return app.inject({ method: 'DELETE', url: '/account', headers, body });
}

async function requestCode({ email }) {
  const response = await app.inject({
    method: 'POST',
    url: '/auth/request-code',
    body: { email, timezone: 'UTC' },
  });
  return { ...response.json(), code: mailer.getLatestCode(email) };
}

/** Reads the catalog, so that a table which is added later is checked too. */
async function countRowsByTable() {
  const { rows } = await database.$client.query(
    "select tablename from pg_tables where schemaname = 'public'",
  );
  const rowCounts = {};
  for (const tableName of [...rows.map((row) => row.tablename), 'graphile_worker.jobs']) {
    rowCounts[tableName] = (await database.$client.query(`select from ${tableName}`)).rowCount;
  }
  return rowCounts;
}

it('leaves no row or file but the token hashes, with uploads and a push in flight', async () => {
  const initialRowCounts = await countRowsByTable();
  const user = await createTestUser(testApp, { password });
  const client = createSyncClient(testApp, user);
  const meal = createMealWithPhotos(3);
  await client.push(client.createWrite('meal', meal));
  await client.putPhoto(getPhotoUrl(user.id, meal));
  await client.putPhoto(getPhotoUrl(user.id, createMealWithPhotos()));
  expect((await injectAnalysis(testApp, user)).statusCode).toBe(200);
  await requestCode(user);
  const state = { id: 'purchase', accountId: user.id, purchasedAt: clock.now(), observedAt: clock.now() };
  await applySubscriptionState(database, 'apple', { ...state, expiresAt: new Date('2027-01-01') });
  await applySubscriptionState(database, 'google', { ...state, expiresAt: null });
  expectApiError(await deleteAccount(user, { password: 'incorrect' }), 'invalid_credentials');

  const slowBody = new PassThrough();
  const form = new Response(createFormData({ photo: await createTestPhoto() }));
  const headers = {
    ...user.headers,
    'content-type': form.headers.get('content-type'),
    'transfer-encoding': 'chunked',
  };
  const slowUpload = app
    .inject({ method: 'PUT', url: getPhotoUrl(user.id, meal, 1), headers, body: slowBody })
    .end();
  // An upload and a push are inside their transactions when the deletion starts.
  const pendingResponses = await database.transaction(async (transaction) => {
    await lockSyncCounter(transaction, user.id);
    const writes = [
      client.putPhoto(getPhotoUrl(user.id, meal, 2)),
      client.push(client.createWrite('meal', createTestMeal())),
    ];
    await waitForBlockedQueries(database, 2);
    const deletion = deleteAccount(user, { password });
    await waitForBlockedQueries(database, 3);
    return [deletion, ...writes];
  });
  expect((await Promise.all(pendingResponses))[0].statusCode).toBe(204);
  slowBody.end(Buffer.from(await form.arrayBuffer()));
  expectApiError(await slowUpload, 'account_deleted', /^the account was deleted/);

  expect(await listPhotoPaths(testApp, user.id)).toEqual([]);
  await testApp.runJob('delete-account-files', { userId: user.id });
  expect(await countRowsByTable()).toEqual({
    ...initialRowCounts,
    deleted_account_tokens: initialRowCounts.deleted_account_tokens + 1,
  });
  expectApiError(await client.inject(), 'account_deleted');
});

it("requires the account's own password or code, and leaves other accounts intact", async () => {
  const [user, otherUser] = [await createTestUser(testApp), await createTestUser(testApp, { password })];
  const otherClient = createSyncClient(testApp, otherUser);
  const otherPhotoUrl = getPhotoUrl(otherUser.id, createMealWithPhotos());
  await otherClient.putPhoto(otherPhotoUrl);

  expectApiError(await deleteAccount(user, {}), 'invalid_request');
  expectApiError(await deleteAccount(user, { challengeId: '1', code: '123456' }), 'invalid_request', /UUID/);
  expectApiError(await deleteAccount(user, { password }), 'invalid_credentials');
  expectApiError(await deleteAccount(user, await requestCode(otherUser)), 'invalid_code');
  expect((await deleteAccount(user, await requestCode(user))).statusCode).toBe(204);

  expectApiError(await deleteAccount(user, { password }), 'account_deleted');
  expect((await otherClient.getPhoto(otherPhotoUrl)).statusCode).toBe(200);
});
