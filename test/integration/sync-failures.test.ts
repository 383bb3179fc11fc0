import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdir, rm, symlink, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestMeal } from '@meal-logging/domain/test';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { lockSyncCounter } from '../../apps/server/src/modules/sync/sync-counter.ts';
import { waitForBlockedQueries } from '../../apps/server/test/blocked-queries.ts';
import { spawnServer, waitForUrl } from '../../apps/server/test/server-process.ts';
import { listPhotoPaths } from '../../apps/server/test/sync-client.ts';
import { createTestUser } from '../../apps/server/test/test-user.ts';
import { startSyncServer, TestDevice } from './support/test-device.ts';

const server = await startSyncServer();
const { DATABASE_URL, PHOTO_DIRECTORY } = server.config;
afterAll(() => server.close());

let user, deviceA, deviceB;

beforeEach(async () => {
  user = await createTestUser(server);
  [deviceA, deviceB] = [await TestDevice.create(server, user), await TestDevice.create(server, user)];
});

function createMeals(length) {
  return Array.from({ length }, () => createTestMeal({ localDate: '2020-01-01' }));
}

async function prepareTemporaryPath(meal) {
  const mealDirectory = join(PHOTO_DIRECTORY, user.id, meal.id);
  await mkdir(mealDirectory, { recursive: true });
  return join(mealDirectory, `${meal.photos[0].id}.jpg.tmp`);
}

async function expectUploadToRecover(meal) {
  await deviceB.sync();
  expect(await deviceA.getMealState(meal)).toBe('photoFailed');
  expect(await deviceB.listMeals()).toEqual([meal]);
  expect(await deviceB.loadPhotoUri(meal)).toBeNull();

  await deviceA.sync();
  expect(await deviceA.getMealState(meal)).toBe('photoUploaded');
  expect(await deviceB.loadPhotoUri(meal)).not.toBeNull();
  expect(await listPhotoPaths(server, meal.photos[0].id)).toEqual([expect.stringMatching(/\.jpg$/)]);
}

describe('a restore from an older pg_dump', () => {
  /** Returns the function that restores the dump. */
  function dumpDatabase() {
    const input = execFileSync('pg_dump', ['--clean', '--table=public.*', DATABASE_URL], {
      maxBuffer: Infinity,
    });
    return () => execFileSync('psql', ['--no-psqlrc', '--set=ON_ERROR_STOP=1', DATABASE_URL], { input });
  }

  it('recovers later meals, edits, deletions and photos, after the version has passed the old cursors', async () => {
    const [editedMeal, deletedMeal, offlineMeal] = createMeals(3);
    await deviceA.repositories.records.putAll('meal', [editedMeal, deletedMeal]);
    await deviceA.sync();
    const restoreDatabase = dumpDatabase();

    await deviceA.repositories.meals.save({ ...editedMeal, slot: 'dinner' });
    await deviceA.sync();
    await deviceB.sync();
    await deviceA.repositories.meals.save({ ...editedMeal, slot: 'snack' });
    await deviceA.repositories.meals.remove(deletedMeal.id);
    const photoMeal = await deviceA.saveMealWithPhotos();
    await deviceA.sync();
    await deviceB.repositories.meals.save(offlineMeal);

    restoreDatabase();
    await rm(join(PHOTO_DIRECTORY, user.id), { recursive: true });
    const deviceC = await TestDevice.create(server, user);
    const laterMeals = createMeals(10);
    await deviceC.repositories.records.putAll('meal', laterMeals);
    // deviceB resends its outdated copies last.
    const devices = [deviceC, deviceA, deviceB];
    for (const device of [...devices, ...devices]) expect(await device.sync()).toBeNull();

    const expectedMeals = new Set([{ ...editedMeal, slot: 'snack' }, photoMeal, offlineMeal, ...laterMeals]);
    for (const device of devices) expect(new Set(await device.listMeals())).toEqual(expectedMeals);
    expect(await deviceC.loadPhotoUri(photoMeal)).not.toBeNull();
  });

  it('recovers a meal that was acknowledged while its device was still pulling older pages', async () => {
    await deviceA.repositories.records.putAll('meal', createMeals(210));
    await deviceA.sync();
    const restoreDatabase = dumpDatabase();
    const meal = createTestMeal();
    await deviceB.repositories.meals.save(meal);
    await deviceB.syncOnePage();
    expect(await deviceB.getMealState(meal)).toBe('backedUp');

    restoreDatabase();
    await deviceB.sync();
    await deviceA.sync();
    expect(await deviceA.listMeals()).toContainEqual(meal);
  });
});

it('accepts the edits of a phone whose own database was restored to older sequences', async () => {
  const meal = createTestMeal();
  for (const slot of ['breakfast', 'lunch', 'dinner'])
    await deviceA.repositories.meals.save({ ...meal, slot });
  await deviceA.sync();
  await deviceA.driver.execute('UPDATE sqlite_sequence SET seq = 0');
  await deviceA.restart();
  await deviceA.sync();
  await deviceA.repositories.meals.save({ ...meal, slot: 'snack' });
  await deviceA.sync();
  await deviceB.sync();
  expect(await deviceB.listMeals()).toMatchObject([{ slot: 'snack' }]);
});

it('completes an upload after the server was killed during it', async () => {
  const replica = spawnServer({ ...server.config, PORT: '0' });
  onTestFinished(() => void replica.childProcess.kill('SIGKILL'));
  const replicaUrl = await waitForUrl(replica);
  // The process uses the real clock.
  server.clock.setTime(new Date());
  for (const device of [deviceA, deviceB]) await device.signIn(user);
  const meal = await deviceA.saveMealWithPhotos();

  deviceA.fetchResponse = async (url, init) => {
    if (init.method !== 'PUT') return fetch(url, init);
    return server.database.transaction(async (transaction) => {
      await lockSyncCounter(transaction, user.id);
      const killReplica = waitForBlockedQueries(server.database, 1).then(() =>
        replica.childProcess.kill('SIGKILL'),
      );
      const [response] = await Promise.all([fetch(url.replace(server.url, replicaUrl), init), killReplica]);
      return response;
    });
  };
  await deviceA.sync();
  await replica.exitCode;
  expect(replica.childProcess.signalCode).toBe('SIGKILL');
  // A kill a moment later would leave this.
  await writeFile(await prepareTemporaryPath(meal), 'partial');

  deviceA.fetchResponse = fetch;
  await deviceA.restart();
  await expectUploadToRecover(meal);
});

describe('a full disk', () => {
  it.skipIf(!existsSync('/dev/full'))(
    'on the photo volume returns 507 and leaves no partial file',
    async () => {
      const meal = await deviceA.saveMealWithPhotos();
      await symlink('/dev/full', await prepareTemporaryPath(meal));
      const statusCodes = [];
      deviceA.fetchResponse = async (url, init) => {
        const response = await fetch(url, init);
        statusCodes.push(response.status);
        return response;
      };
      await deviceA.sync();
      expect(statusCodes).toEqual([200, 507]);
      expect(await listPhotoPaths(server, meal.id)).toEqual([]);
      await expectUploadToRecover(meal);
    },
  );

  it('under PostgreSQL leaves the meal pending', async () => {
    await server.database.$client.query(`
      create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger disk_full before insert on sync_commits execute function raise_disk_full()
    `);
    const meal = createTestMeal();
    await deviceA.repositories.meals.save(meal);
    expect(await deviceA.sync()).toBe('storage_full');
    expect(await deviceA.getMealState(meal)).toBe('pending');

    await server.database.$client.query('drop function raise_disk_full cascade');
    await deviceA.sync();
    await deviceB.sync();
    expect(await deviceB.listMeals()).toEqual([meal]);
  });

  it('on the device stores neither the page nor its cursor', async () => {
    await deviceA.repositories.records.putAll('meal', createMeals(50));
    await deviceA.sync();
    await deviceB.driver.execute('PRAGMA max_page_count = 1');
    expect(await deviceB.sync()).toBe('storage_failed');
    expect(await deviceB.listMeals()).toEqual([]);

    await deviceB.driver.execute('PRAGMA max_page_count = 100000');
    expect(await deviceB.sync()).toBeNull();
    expect(await deviceB.listMeals()).toHaveLength(50);
  });
});
