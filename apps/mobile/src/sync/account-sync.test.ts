import { randomUUID } from 'node:crypto';
import { EMPTY_SYNC_RESPONSE } from '@meal-logging/domain/sync';
import { createTestMeal } from '@meal-logging/domain/test';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { FakeNetworkMonitor } from '../../test/fakes/fake-network-monitor';
import { FakePhotoFiles } from '../../test/fakes/fake-photo-files';
import { FakePhotoStore } from '../../test/fakes/fake-photo-store';
import { openSqlJsDriver } from '../../test/fakes/sql-js-driver';
import { Database } from '../database/database';
import { createRepositories } from '../database/repositories';
import { ApiClient } from '../services/api/api-client';
import { AccountSync } from './account-sync';

const MINUTE_MS = 60_000;
const userId = randomUUID();
const meal = createTestMeal({ photos: [{ id: randomUUID(), width: 1, height: 1 }] });
let context, services, repositories, stopScheduler, server;

async function acknowledgeMutations(_url, { body }) {
  server.requestCount += 1;
  if (server.isDown) throw new TypeError('Network request failed');
  const acknowledgements = JSON.parse(body).mutations.map(({ sequence }) => ({
    sequence,
    writtenAt: new Date(),
    record: null,
  }));
  return { ok: true, text: async () => JSON.stringify({ ...EMPTY_SYNC_RESPONSE, acknowledgements }) };
}

async function saveMeal() {
  await services.photoFiles.write({ userId, mealId: meal.id, photoId: meal.photos[0].id }, new Uint8Array(1));
  await repositories.meals.save(meal);
}

async function getMealStateAfter(delayMs) {
  await vi.advanceTimersByTimeAsync(delayMs);
  return repositories.backup.getMealState(meal.id);
}

beforeEach(async () => {
  const database = await Database.open(await openSqlJsDriver());
  vi.useFakeTimers();
  server = { requestCount: 0, isDown: false };
  services = {
    apiClient: new ApiClient('', acknowledgeMutations),
    photoStore: new FakePhotoStore(),
    photoFiles: new FakePhotoFiles(),
    networkMonitor: new FakeNetworkMonitor(),
    createId: randomUUID,
  };
  repositories = createRepositories(database, services.photoFiles, userId);
  context = { database, services, userId, getToken: () => 'token' };
  stopScheduler = new AccountSync(context).startScheduler();
  await vi.advanceTimersByTimeAsync(0);
});

afterEach(() => {
  stopScheduler();
  const timerCount = vi.getTimerCount();
  vi.useRealTimers();
  expect(timerCount).toBe(0);
});

it('leaves a photo pending while offline, and uploads it on reconnect', async () => {
  services.networkMonitor.setOnline(false);
  await saveMeal();
  expect(await getMealStateAfter(10 * MINUTE_MS)).toBe('photoPending');
  services.networkMonitor.setOnline(true);
  expect(await getMealStateAfter(0)).toBe('photoUploaded');
  expect(services.photoStore.uploadAttemptCount).toBe(1);
});

it('retries a failed upload after 1, 5 and 30 minutes, then every 30', async () => {
  const { photoStore } = services;
  photoStore.uploadErrorCode = 'internal_error';
  await saveMeal();
  expect(await getMealStateAfter(300)).toBe('photoFailed');
  for (const [retryIndex, delayMinutes] of [1, 5, 30, 30].entries()) {
    await vi.advanceTimersByTimeAsync(delayMinutes * MINUTE_MS - 1);
    expect(photoStore.uploadAttemptCount).toBe(retryIndex + 1);
    await vi.advanceTimersByTimeAsync(1);
    expect(photoStore.uploadAttemptCount).toBe(retryIndex + 2);
  }
});

it.each([
  ['on reconnect', () => services.networkMonitor.setOnline(true)],
  [
    'on the next launch',
    () => {
      stopScheduler();
      stopScheduler = new AccountSync(context).startScheduler();
    },
  ],
])('retries a failed upload %s', async (_description, triggerRetry) => {
  services.photoStore.uploadErrorCode = 'request_timeout';
  await saveMeal();
  expect(await getMealStateAfter(1000)).toBe('photoFailed');
  services.photoStore.uploadErrorCode = null;
  triggerRetry();
  expect(await getMealStateAfter(0)).toBe('photoUploaded');
});

it('backs off while the server is down, and catches up within a minute of its return', async () => {
  server = { requestCount: 0, isDown: true };
  await saveMeal();
  expect(await getMealStateAfter(10 * MINUTE_MS)).toBe('photoPending');
  // The first attempt, retries after 2, 4, 8, 16 and 32 s, then one a minute.
  expect(server.requestCount).toBe(14);
  server.isDown = false;
  expect(await getMealStateAfter(MINUTE_MS)).toBe('photoUploaded');
});
