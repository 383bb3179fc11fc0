import { once } from 'node:events';
import { request } from 'node:http';
import { json } from 'node:stream/consumers';
import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { afterAll, expect, it, vi } from 'vitest';
import { array, object } from 'yup';
import { fetchAnalysis } from '../test/analysis-client.ts';
import { countStatusCodes, expectApiError } from '../test/api-assertions.ts';
import { createBillingClient } from '../test/billing-client.ts';
import { createMealWithPhotos, createSyncClient, getPhotoUrl } from '../test/sync-client.ts';
import { createTestApp } from '../test/test-app.ts';
import { createTestUser } from '../test/test-user.ts';
import { syncCounters } from './database/schema/sync.ts';
import { parseInput } from './http/parse-input.ts';

const verifyPurchase = vi.fn(async () => null);
const testApp = await createTestApp({
  environment: { ACCOUNT_PHOTO_LIMIT_MB: '1', ACCOUNT_RECORD_LIMIT_MB: '1' },
  stores: [{ name: 'test', verifyPurchase }],
});
const serverUrl = await testApp.app.listen({ host: '127.0.0.1', port: 0 });
const user = await createTestUser(testApp);
afterAll(() => testApp.close());

const FORM_TYPE = 'multipart/form-data; boundary=b';
const PART_HEADER = '--b\r\nContent-Disposition: form-data; name="photos"; filename="a.jpg"\r\n\r\n';

/** Sends the start of a body and never its end. */
function startRequest(path, contentType, bodyStart) {
  const headers = { ...user.headers, 'content-type': contentType };
  const clientRequest = request(serverUrl + path, { method: 'POST', headers });
  clientRequest.write(bodyStart);
  return clientRequest;
}

it.each([
  ['payload_too_large', /1 MB/, '/sync', 'application/json', ' '.repeat(2 ** 20 + 1)],
  ['image_too_large', /10 MB/, '/analyze', FORM_TYPE, PART_HEADER + 'a'.repeat(11 * 2 ** 20)],
  ['too_many_photos', /at most 3/, '/analyze', FORM_TYPE, `${PART_HEADER}${'a'.repeat(100)}\r\n`.repeat(4)],
])('returns %s without waiting for the end of the body', async (code, expectedMessage, ...args) => {
  const clientRequest = startRequest(...args);
  const [response] = await once(clientRequest, 'response');
  expect(await json(response)).toEqual({ error: { code, message: expect.stringMatching(expectedMessage) } });
  clientRequest.destroy();
});

it('rejects a meal with 51 foods or a food over 20,000 kcal, and accepts one at both limits', async () => {
  const client = createSyncClient(testApp, user);
  const createMutation = (length, kcal) =>
    client.createWrite(
      'meal',
      createTestMeal({ foods: Array.from({ length }, () => createTestFood({ kcal })) }),
    );
  expect(
    await client.push(createMutation(51, 1), createMutation(1, 20_001), createMutation(50, 20_000)),
  ).toMatchObject({
    rejections: [
      { message: 'foods must have at most 50 items' },
      { message: expect.stringMatching(/kcal.*20000/) },
    ],
    acknowledgements: [{ sequence: 3 }],
  });
});

it('rejects an array over its limit before it casts any item', () => {
  const transformItem = vi.fn();
  const schema = object({ meals: array(object({ foods: array(object().transform(transformItem)).max(2) })) });
  expect(() => parseInput(schema, { meals: [{ foods: [{}, {}, {}] }] })).toThrow(
    'foods must have at most 2 items',
  );
  expect(transformItem).not.toHaveBeenCalled();
});

it('refuses an eleventh large upload, serves small ones meanwhile, and frees the slots on disconnect', async () => {
  const { largeUploadQueue } = testApp.app;
  const body = PART_HEADER + 'a'.repeat(3 * 2 ** 20);
  const clientRequests = Array.from({ length: 11 }, () => startRequest('/analyze', FORM_TYPE, body));
  const [response] = await Promise.race(
    clientRequests.map((clientRequest) => once(clientRequest, 'response')),
  );
  expect((await json(response)).error.code).toBe('model_busy');
  expect((await fetchAnalysis(serverUrl, user)).status).toBe(200);

  for (const clientRequest of clientRequests) clientRequest.destroy();
  await expect.poll(() => largeUploadQueue.size + largeUploadQueue.pending).toBe(0);
});

it('refuses photos beyond ACCOUNT_PHOTO_LIMIT_MB, but not a replay, until one is deleted', async () => {
  const client = createSyncClient(testApp, user);
  const meals = Array.from({ length: 18 }, () => createMealWithPhotos());
  const putPhoto = (meal) => client.putPhoto(getPhotoUrl(user.id, meal));
  const [firstMeal, lastMeal, ...otherMeals] = meals;
  await putPhoto(firstMeal);
  expect(countStatusCodes(await Promise.all(otherMeals.map(putPhoto)))).toEqual({ 204: 15, 507: 1 });
  expectApiError(await putPhoto(lastMeal), 'storage_full', /1 MB/);
  expect((await putPhoto(firstMeal)).statusCode).toBe(204);

  await client.push(client.createWrite('meal', firstMeal));
  await client.push(client.createDeletion('meal', firstMeal.id));
  await testApp.runJob('delete-due-photos');
  expect((await putPhoto(lastMeal)).statusCode).toBe(204);
});

it('rejects only the records beyond ACCOUNT_RECORD_LIMIT_MB, until a deletion makes room', async () => {
  const client = createSyncClient(testApp, await createTestUser(testApp));
  const [first, second] = [1, 2].map(() =>
    client.createWrite('meal', createTestMeal({ foods: [createTestFood(), createTestFood()] })),
  );
  await client.push(first);
  await testApp.database.update(syncCounters).set({ recordBytes: 2 ** 20 - 1000 });

  const smallMutation = client.createWrite('pet', { accessories: [] });
  expect(await client.push(second, smallMutation)).toMatchObject({
    rejections: [{ sequence: second.sequence, message: expect.stringContaining('1 MB') }],
    acknowledgements: [{ sequence: smallMutation.sequence }],
  });
  expect((await client.push(second)).rejections).toHaveLength(1);
  await client.push(client.createDeletion('meal', first.id));
  expect((await client.push(second)).acknowledgements).toHaveLength(1);
});

it("asks a store about 60 of a user's purchases an hour", async () => {
  const postPurchase = () => createBillingClient(testApp, 'test').postPurchase(user, 'token');
  expect(countStatusCodes(await Promise.all(Array.from({ length: 62 }, postPurchase)))).toEqual({
    400: 60,
    429: 2,
  });
  expect(verifyPurchase).toHaveBeenCalledTimes(60);
  testApp.clock.advanceTime({ hours: 1 });
  expectApiError(await postPurchase(), 'invalid_purchase');
});
