import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { DEFAULT_SETTINGS } from '@meal-logging/domain';
import { addDays } from 'date-fns/addDays';
import { eq, sql } from 'drizzle-orm';
import { afterAll, afterEach, expect, it } from 'vitest';
import { expectApiError } from '../test/api-assertions.ts';
import { createMealWithPhotos, createSyncClient, listPhotoPaths } from '../test/sync-client.ts';
import { createTestApp } from '../test/test-app.ts';
import { createTestUser } from '../test/test-user.ts';
import { deletedAccountTokens } from './database/schema/account.ts';
import { storeSubscriptions } from './database/schema/billing.ts';
import { orphanedDirectories } from './database/schema/photos.ts';
import { syncCommits, syncCounters } from './database/schema/sync.ts';
import { writePhotoFile } from './modules/photos/photo-files.ts';

const testApp = await createTestApp();
const { app, clock, config, database, logLines, runJob } = testApp;
afterAll(() => testApp.close());
afterEach(() => expect(logLines.filter((line) => line.includes('background job failed'))).toEqual([]));

it('deletes files that the database does not know 30 days after it finds them, and no others', async () => {
  const user = await createTestUser(testApp);
  const client = createSyncClient(testApp, user);
  const [knownMeal, resentMeal, lostMeal] = Array.from({ length: 3 }, () => createMealWithPhotos());
  const lostUserId = randomUUID();
  await client.push(client.createWrite('meal', knownMeal));
  for (const userId of [user.id, lostUserId]) {
    for (const { id: mealId, photos } of [knownMeal, resentMeal, lostMeal]) {
      await writePhotoFile(
        config.PHOTO_DIRECTORY,
        { userId, mealId, photoId: photos[0].id },
        Buffer.alloc(100_000),
      );
    }
  }
  await mkdir(join(config.PHOTO_DIRECTORY, 'lost+found'));
  async function countFilesAfter(days) {
    clock.advanceTime({ days });
    for (const name of ['delete-due-photos', 'scan-photo-volume']) await runJob(name);
    return (await listPhotoPaths(testApp, '.jpg')).length;
  }

  expect(await countFilesAfter(0)).toBe(6);
  await client.push(client.createWrite('meal', resentMeal));
  expect(await countFilesAfter(29)).toBe(6);
  expect(await countFilesAfter(1)).toBe(2);
  for (const meal of [knownMeal, resentMeal]) {
    expect(await listPhotoPaths(testApp, join(user.id, meal.id, meal.photos[0].id))).toHaveLength(1);
  }
  expect(await listPhotoPaths(testApp, 'lost+found')).toHaveLength(1);
  expect(await database.$count(orphanedDirectories)).toBe(0);
  expect(await database.select().from(syncCounters)).toMatchObject([{ photoBytes: 200_000 }]);
});

it("keeps a user's newest 1,000 commits, and resets a cursor that is older", async () => {
  const user = await createTestUser(testApp);
  const client = createSyncClient(testApp, user);
  const pushSettings = () => client.push(client.createWrite('settings', DEFAULT_SETTINGS));
  const cursors = [(await pushSettings()).cursor, (await pushSettings()).cursor];
  await database.execute(
    sql`insert into sync_commits select ${user.id}, generate_series(3, 1000), ${user.id}`,
  );
  await database.update(syncCounters).set({ version: 1000 }).where(eq(syncCounters.userId, user.id));
  await pushSettings();

  expect(await database.$count(syncCommits, eq(syncCommits.userId, user.id))).toBe(1000);
  const responses = await Promise.all(cursors.map((cursor) => client.sync({ cursor })));
  expect(responses.map((response) => response.isResetRequired)).toEqual([true, false]);
});

it("deletes a deleted account's token hashes after a year, in as many batches as needed", async () => {
  const body = { password: 'plum-tractor-violin' };
  const { headers } = await createTestUser(testApp, body);
  await app.inject({ method: 'DELETE', url: '/account', headers, body });
  await database.execute(
    sql`insert into deleted_account_tokens select generate_series(1, 10001), ${clock.now()}`,
  );

  for (const [days, code, rowCount] of [
    [364, 'account_deleted', 1],
    [1, 'unauthorized', 0],
  ]) {
    clock.advanceTime({ days });
    await runJob('delete-expired-auth-rows');
    expectApiError(await app.inject({ url: '/usage', headers }), code);
    expect(await database.$count(deletedAccountTokens)).toBe(rowCount);
  }
});

it('keeps a subscription without an account only while it can be claimed or replayed', async () => {
  const { id: userId } = await createTestUser(testApp);
  const row = {
    storeName: 'apple',
    purchasedAt: clock.now(),
    observedAt: clock.now(),
    expiresAt: clock.now(),
  };
  await database.insert(storeSubscriptions).values([
    { ...row, id: 'active', expiresAt: addDays(clock.now(), 30) },
    { ...row, id: 'expired' },
    { ...row, id: 'expired on Google Play', storeName: 'google', expiresAt: null },
    { ...row, id: 'owned', userId },
    { ...row, id: 'refunded', expiresAt: null },
    { ...row, id: 'replaced', isReplaced: true },
  ]);
  async function listIdsAfter(days) {
    clock.advanceTime({ days });
    await runJob('delete-unowned-subscriptions');
    return (await database.select().from(storeSubscriptions)).map(({ id }) => id).sort();
  }
  expect(await listIdsAfter(1)).toEqual(['active', 'owned', 'refunded', 'replaced']);
  expect(await listIdsAfter(400)).toEqual(['owned']);
});

it('deletes a job that has used all its attempts, and keeps one that will be retried', async () => {
  for (const attemptCount of [24, 25]) {
    const { rows } = await database.execute(sql`select id from graphile_worker.add_job('unregistered')`);
    await database.execute(
      sql`select from graphile_worker.reschedule_jobs(array[${rows[0].id}::bigint], attempts => ${attemptCount})`,
    );
  }
  await runJob('delete-failed-jobs');
  expect((await database.execute(sql`select attempts from graphile_worker.jobs`)).rows).toEqual([
    { attempts: 24 },
  ]);
});
