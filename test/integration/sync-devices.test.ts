import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createTestUser } from '../../apps/server/test/test-user.ts';
import { startSyncServer, TestDevice } from './support/test-device.ts';

const server = await startSyncServer();
afterAll(() => server.close());

let deviceA, deviceB;

beforeEach(async () => {
  const user = await createTestUser(server);
  [deviceA, deviceB] = [await TestDevice.create(server, user), await TestDevice.create(server, user)];
});

async function syncInOrder(...devices) {
  for (const device of devices) expect(await device.sync()).toBeNull();
}

it('downloads a photo when it is viewed, and removes its file when another device removes it', async () => {
  const meal = await deviceA.saveMealWithPhotos(2);
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.listMeals()).toEqual([meal]);
  expect(deviceB.photoFiles.files).toEqual([]);
  expect(await deviceB.loadPhotoUri(meal)).toContain(meal.photos[0].id);

  await deviceB.repositories.meals.save({ ...meal, photos: meal.photos.slice(0, 1) });
  await syncInOrder(deviceB, deviceA);
  expect(deviceA.photoFiles.files).toMatchObject([{ photoId: meal.photos[0].id }]);

  await deviceA.repositories.meals.remove(meal.id);
  await syncInOrder(deviceA, deviceB);
  expect([...deviceA.photoFiles.files, ...deviceB.photoFiles.files]).toEqual([]);
});

it('saves an unfinished edit, with its photo, after another device deleted the meal', async () => {
  const meal = await deviceA.saveMealWithPhotos();
  await syncInOrder(deviceA, deviceB);
  await deviceA.repositories.drafts.put({ meal });
  await deviceB.repositories.meals.remove(meal.id);
  await syncInOrder(deviceB, deviceA);
  await server.runJob('delete-due-photos');
  expect(await deviceA.listMeals()).toEqual([]);

  await deviceA.repositories.meals.save(meal);
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.listMeals()).toEqual([meal]);
  expect(await deviceB.loadPhotoUri(meal)).not.toBeNull();
});

it('uploads a photo again when a concurrent edit restores it after its file was deleted', async () => {
  const meal = await deviceA.saveMealWithPhotos();
  await syncInOrder(deviceA, deviceB);
  await deviceA.repositories.meals.save({ ...meal, slot: 'snack' });
  await deviceB.repositories.meals.save({ ...meal, photos: [] });
  await syncInOrder(deviceB);
  await server.runJob('delete-due-photos');
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.loadPhotoUri(meal)).not.toBeNull();
});

it('keeps an invalid and an oversized meal on the device, marked as rejected, and syncs the others', async () => {
  const invalidMeal = createTestMeal({ foods: [] });
  const oversizedMeal = createTestMeal({ foods: [createTestFood({ name: 'x'.repeat(2 ** 20) })] });
  const validMeal = createTestMeal();
  await deviceA.repositories.records.putAll('meal', [invalidMeal, oversizedMeal, validMeal]);
  await syncInOrder(deviceA, deviceB);
  expect(await deviceB.listMeals()).toEqual([validMeal]);
  expect(await deviceA.listMeals()).toHaveLength(3);
  expect((await deviceA.repositories.backup.getRejections()).count).toBe(2);
  expect(await deviceA.getMealState(invalidMeal)).toBe('rejected');

  await deviceA.repositories.meals.save({ ...invalidMeal, foods: validMeal.foods });
  await deviceB.repositories.meals.remove(oversizedMeal.id);
  await syncInOrder(deviceB, deviceA);
  expect(await deviceA.listMeals()).toHaveLength(2);
  expect(await deviceA.repositories.backup.countUnsyncedData()).toMatchObject({ meals: 0 });
});

it('notifies the screens of a record type only when its data changes', async () => {
  await deviceA.repositories.meals.save(createTestMeal());
  const topics = [];
  deviceA.session.database.subscribe((changedTopics) => topics.push(...changedTopics));
  await syncInOrder(deviceA, deviceA);
  expect(topics).not.toContain('meal');
  await deviceB.repositories.meals.save(createTestMeal());
  await syncInOrder(deviceB, deviceA);
  expect(topics.filter((topic) => topic === 'meal')).toHaveLength(1);
});

it("has today's meals after one response, and reports the diary complete after the last", async () => {
  const todayMeal = createTestMeal({ localDate: new Date().toISOString().slice(0, 10) });
  const oldMeals = Array.from({ length: 210 }, () => createTestMeal({ localDate: '2020-01-01' }));
  await deviceA.repositories.records.putAll('meal', [...oldMeals, todayMeal]);
  await syncInOrder(deviceA);

  await deviceB.syncOnePage();
  expect(await deviceB.listMeals()).toEqual([todayMeal]);
  expect(await deviceB.repositories.backup.isDiaryComplete()).toBe(false);

  await syncInOrder(deviceB);
  expect(await deviceB.listMeals()).toHaveLength(211);
  expect(await deviceB.repositories.backup.isDiaryComplete()).toBe(true);
});
