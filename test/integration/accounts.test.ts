import { createTestMeal } from '@meal-logging/domain/test';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { revokeSession } from '../../apps/server/src/modules/auth/sessions.ts';
import { listRecords } from '../../apps/server/src/modules/sync/read-records.ts';
import { listPhotoPaths } from '../../apps/server/test/sync-client.ts';
import { createTestUser } from '../../apps/server/test/test-user.ts';
import { startSyncServer, TestDevice } from './support/test-device.ts';

const password = 'plum-tractor-violin';
const server = await startSyncServer();
afterAll(() => server.close());

let user, device, meal;

beforeEach(async () => {
  user = await createTestUser(server, { password });
  device = await TestDevice.create(server, user);
  meal = await device.saveMealWithPhotos();
});

/** Returns the names of the tables and stores that contain `user.id`. */
async function listStoresWithUserData({ driver, photoFiles, tokenStorage }) {
  const storeNames = [];
  for (const [name] of await driver.query("SELECT name FROM sqlite_schema WHERE type = 'table'", [])) {
    if (JSON.stringify(await driver.query(`SELECT * FROM ${name}`, [])).includes(user.id))
      storeNames.push(name);
  }
  if (photoFiles.files.some((file) => file.userId === user.id)) storeNames.push('photoFiles');
  if (await tokenStorage.find(user.id)) storeNames.push('tokenStorage');
  return storeNames;
}

it('finishes the sync and the upload that are in flight during a switch as their own account', async () => {
  const otherUser = await createTestUser(server);
  device.fetchResponse = async (url, init) => {
    device.fetchResponse = fetch;
    await device.signIn(otherUser);
    return fetch(url, init);
  };
  await device.sync();
  await device.sync();

  expect(device.account.userId).toBe(otherUser.id);
  expect(await device.listMeals()).toEqual([]);
  expect(await device.loadPhotoUri(meal)).toBeNull();
  expect(await listRecords(server.database, otherUser.id, 'meal')).toEqual([]);
  expect(await listPhotoPaths(server, otherUser.id)).toEqual([]);
  await device.session.switchAccount(user.id);
  expect(await device.getMealState(meal)).toBe('photoUploaded');
});

it('erases a synced account on sign-out, and discards the writes that were in flight', async () => {
  await device.sync();
  const otherDevice = await TestDevice.create(server, user);
  await otherDevice.repositories.meals.save(createTestMeal());
  await otherDevice.sync();
  const { localValues } = device.repositories;
  device.fetchResponse = async (url, init) => {
    const body = await (await fetch(url, init)).text();
    device.fetchResponse = fetch;
    await device.session.signOut(device.account);
    return new Response(body);
  };
  expect(await device.sync()).toBe('canceled');
  expect(await listStoresWithUserData(device)).toEqual(['pendingErasures']);

  await localValues.put('lateResponse', true);
  await device.restart();
  expect(await listStoresWithUserData(device)).toEqual([]);
});

it('keeps what is written after signing out and in again across a restart', async () => {
  await device.sync();
  await device.session.signOut(device.account);
  await device.signIn(user);
  const newMeal = await device.saveMealWithPhotos();
  await device.restart();
  expect(await device.listMeals()).toEqual([newMeal]);
  expect(device.photoFiles.files).toHaveLength(1);
});

it.each([
  ['meal', () => device.sync().then(() => device.repositories.meals.save(meal))],
  ['photo', () => device.syncOnePage()],
  ['draft', () => device.sync().then(() => device.repositories.drafts.put({ meal }))],
])('keeps the diary on sign-out with an unsynced %s', async (kind, prepareDevice) => {
  await prepareDevice();
  await device.session.signOut(device.account);
  await device.restart();
  expect(device.session.accounts).toEqual([]);

  await device.signIn(user);
  expect(await device.repositories.backup.countUnsyncedData()).toEqual({
    meals: 0,
    photos: 0,
    drafts: 0,
    otherRecords: 0,
    [`${kind}s`]: 1,
  });
  await device.sync();
  expect(await device.getMealState(meal)).toBe('photoUploaded');
});

it('keeps every record after a 401, and sends them after the next sign-in', async () => {
  await revokeSession(server.dependencies, device.account.token);
  expect(await device.sync()).toBe('unauthorized');
  await expect.poll(() => device.account.token).toBeNull();
  expect(await device.listMeals()).toEqual([meal]);
  await device.signIn(user);
  await device.sync();
  expect(await listRecords(server.database, user.id, 'meal')).toEqual([meal]);
});

it('erases a deleted account here, and on a device where it is inactive and has unsynced data', async () => {
  await device.sync();
  const otherDevice = await TestDevice.create(server, user);
  await otherDevice.repositories.drafts.put({ meal: await otherDevice.saveMealWithPhotos() });
  await otherDevice.signIn(await createTestUser(server));
  const retainedMeal = await otherDevice.saveMealWithPhotos();

  await device.session.deleteAccount(device.account.token, { password });
  expect(device.session.deletedEmail).toBe(user.email);
  await otherDevice.session.accounts[1].sync.syncNow();
  await expect.poll(() => otherDevice.session.accounts.length).toBe(1);

  for (const erasedDevice of [device, otherDevice]) {
    expect(await listStoresWithUserData(erasedDevice)).toEqual(['pendingErasures']);
  }
  expect(await otherDevice.listMeals()).toEqual([retainedMeal]);
  expect(await otherDevice.loadPhotoUri(retainedMeal)).not.toBeNull();
});

it('erases nothing when the deletion cannot reach the server', async () => {
  device.fetchResponse = () => Promise.reject(new TypeError('Network request failed'));
  await expect(device.session.deleteAccount(device.account.token, { password })).rejects.toMatchObject({
    code: 'server_unreachable',
  });
  expect(await device.listMeals()).toEqual([meal]);
});
