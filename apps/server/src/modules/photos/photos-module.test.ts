import { createTestMeal } from '@meal-logging/domain/test';
import sharp from 'sharp';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { expectApiError } from '../../../test/api-assertions.ts';
import {
  createMealWithPhotos,
  createSyncClient,
  getPhotoUrl,
  listPhotoPaths,
} from '../../../test/sync-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestPhoto } from '../../../test/test-photo.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { DELETE_PHOTOS_JOB } from './photo-deletions.ts';

const testApp = await createTestApp();
afterAll(() => testApp.close());

let user, client, meal, url;

beforeEach(async () => {
  user = await createTestUser(testApp);
  client = createSyncClient(testApp, user);
  meal = createMealWithPhotos(2);
  url = getPhotoUrl(user.id, meal);
});

async function countFilesAfterCleanup() {
  await testApp.runJob(DELETE_PHOTOS_JOB);
  return (await listPhotoPaths(testApp, user.id)).filter((path) => path.includes('.jpg')).length;
}

it('stores an upright JPEG without EXIF or GPS data', async () => {
  const photo = await sharp(await createTestPhoto())
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1' } })
    .toBuffer();
  expect((await sharp(photo).metadata()).exif).toBeDefined();
  expect((await client.putPhoto(url, photo)).statusCode).toBe(204);

  const response = await client.getPhoto(url);
  const { format, width, height, exif, xmp } = await sharp(response.rawPayload).metadata();
  expect({ format, width, height, exif, xmp }).toEqual({ format: 'jpeg', width: 48, height: 64 });
  expect(response.headers).toMatchObject({ 'content-type': 'image/jpeg', 'cache-control': 'no-store' });
});

it('stores one file for a replayed PUT, and reports the photo that is still missing', async () => {
  const responses = await Promise.all([1, 2, 3].map(() => client.putPhoto(url)));
  expect(responses.map((response) => response.statusCode)).toEqual([204, 204, 204]);
  const { missingPhotos } = await client.push(client.createWrite('meal', meal));
  expect(missingPhotos).toEqual([{ mealId: meal.id, photoId: meal.photos[1].id }]);
  expect(await countFilesAfterCleanup()).toBe(1);
});

it('rejects an undecodable photo and one over 10 MB', async () => {
  expectApiError(await client.putPhoto(url, new Uint8Array(100)), 'invalid_image');
  expectApiError(await client.putPhoto(url, new Uint8Array(10 * 2 ** 20 + 1)), 'image_too_large', /10 MB/);
  expect(await listPhotoPaths(testApp, user.id)).toEqual([]);
});

it("refuses a second user's token, and a request without one", async () => {
  await client.putPhoto(url);
  const otherUser = await createTestUser(testApp);
  const otherClient = createSyncClient(testApp, otherUser);
  const anonymousClient = createSyncClient(testApp, { headers: {} });
  for (const method of ['getPhoto', 'putPhoto']) {
    expectApiError(await otherClient[method](url), 'forbidden');
    expectApiError(await anonymousClient[method](url), 'unauthorized');
  }
  await otherClient.push(otherClient.createWrite('meal', meal));
  expectApiError(await otherClient.getPhoto(getPhotoUrl(otherUser.id, meal)), 'not_found');
  await otherClient.push(otherClient.createDeletion('meal', meal.id));
  expect(await countFilesAfterCleanup()).toBe(1);
});

it.each(['1', '..%2F..%2Fphoto', '%00', 'A0000000-0000-4000-8000-000000000000'])(
  'returns 400 for the id %s in each path segment',
  async (invalidId) => {
    for (const id of [user.id, meal.id, meal.photos[0].id]) {
      expectApiError(await client.putPhoto(url.replace(id, invalidId)), 'invalid_request', /UUID/);
      expectApiError(await client.getPhoto(url.replace(id, invalidId)), 'invalid_request', /UUID/);
    }
    expect(await listPhotoPaths(testApp, user.id)).toEqual([]);
  },
);

it('deletes the file of a removed photo, then those of the deleted meal', async () => {
  await client.push(client.createWrite('meal', meal));
  for (const photoIndex of [0, 1]) await client.putPhoto(getPhotoUrl(user.id, meal, photoIndex));

  await client.push(client.createWrite('meal', { ...meal, photos: meal.photos.slice(1) }));
  expectApiError(await client.getPhoto(url), 'not_found');
  expect(await countFilesAfterCleanup()).toBe(1);

  await client.push(client.createDeletion('meal', meal.id));
  expect(await countFilesAfterCleanup()).toBe(0);
  expectApiError(await client.putPhoto(url), 'not_found', /was deleted/);
  expect(await listPhotoPaths(testApp, meal.id)).toEqual([]);
});

it('keeps the file when a deletion is undone before the cleanup', async () => {
  await client.putPhoto(url);
  await client.push(client.createWrite('meal', meal));
  await client.push(client.createDeletion('meal', meal.id));
  await client.push(client.createWrite('meal', meal));
  expect((await client.getPhoto(url)).statusCode).toBe(200);
  expect(await countFilesAfterCleanup()).toBe(1);
});

it('keeps a photo for 30 days when it has no meal, or when a concurrent edit lacks it', async () => {
  const [referencedMeal, unsentMeal] = [createMealWithPhotos(), createMealWithPhotos()];
  for (const photoMeal of [meal, referencedMeal, unsentMeal])
    await client.putPhoto(getPhotoUrl(user.id, photoMeal));
  await client.push(client.createWrite('meal', meal), client.createWrite('meal', referencedMeal));
  const staleClient = createSyncClient(testApp, user);
  await staleClient.push(staleClient.createWrite('meal', createTestMeal({ id: meal.id })));

  testApp.clock.advanceTime({ days: 29 });
  expect(await countFilesAfterCleanup()).toBe(3);
  testApp.clock.advanceTime({ days: 1 });
  expect(await countFilesAfterCleanup()).toBe(1);
  expect(await listPhotoPaths(testApp, referencedMeal.photos[0].id)).toHaveLength(1);
});
