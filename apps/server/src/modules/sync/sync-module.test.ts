import { randomUUID } from 'node:crypto';
import { DEFAULT_SETTINGS } from '@meal-logging/domain';
import { MAX_PAGE_BYTES } from '@meal-logging/domain/sync';
import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { expectApiError } from '../../../test/api-assertions.ts';
import { createSyncClient } from '../../../test/sync-client.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { listRecords } from './read-records.ts';
import { writeRecords } from './write-records.ts';

const testApp = await createTestApp();
afterAll(() => testApp.close());

const meal = createTestMeal();
const editedMeal = { ...meal, slot: 'snack' };
let user, deviceA, deviceB;

beforeEach(async () => {
  user = await createTestUser(testApp);
  [deviceA, deviceB] = [createSyncClient(testApp, user), createSyncClient(testApp, user)];
});

function listStored(type = 'meal') {
  return listRecords(testApp.database, user.id, type);
}

describe('conflicts', () => {
  it('keeps the last write to arrive, whatever the device clocks say', async () => {
    const futureInstant = '2099-01-01T00:00:00.000Z';
    const { rejections } = await deviceA.push(
      deviceA.createWrite('meal', { ...meal, eatenAt: futureInstant, updatedAt: futureInstant }),
    );
    await deviceB.push(deviceB.createWrite('meal', editedMeal));
    expect(rejections).toEqual([]);
    expect(await listStored()).toEqual([editedMeal]);
  });

  it("ignores a repeated mutation, and acknowledges it with the other device's later write", async () => {
    const mutation = deviceA.createWrite('meal', meal);
    await deviceA.push(mutation);
    await deviceB.push(deviceB.createWrite('meal', editedMeal));
    expect(await deviceA.push(mutation)).toMatchObject({
      acknowledgements: [{ sequence: mutation.sequence, record: { data: editedMeal } }],
      cursor: { version: 2 },
    });
  });

  it('replaces a tombstone only with a write that was made after seeing it', async () => {
    await deviceA.push(deviceA.createDeletion('meal', meal.id));
    const [{ record }] = (await deviceB.push(deviceB.createWrite('meal', meal))).acknowledgements;
    expect(record.data).toBeNull();
    await deviceB.push(deviceB.createWrite('meal', editedMeal, { baseWrittenAt: record.writtenAt }));
    expect(await listStored()).toEqual([editedMeal]);
  });

  it('lets a device undo its own deletion before the acknowledgement arrives', async () => {
    await deviceB.push(deviceB.createDeletion('meal', meal.id));
    await deviceA.push(deviceA.createDeletion('meal', meal.id));
    await deviceA.push(deviceA.createWrite('meal', meal));
    expect(await listStored()).toEqual([meal]);
  });

  it('keeps an edit when a device that has not pulled it imports the same meal again', async () => {
    await deviceA.push(deviceA.createWrite('meal', editedMeal));
    const { acknowledgements } = await deviceB.push(
      deviceB.createWrite('meal', { ...meal, isImported: true }),
    );
    expect(acknowledgements[0].record.data).toEqual(editedMeal);
  });

  it('keeps the first firstLogDate', async () => {
    await deviceA.push(deviceA.createWrite('firstLog', { firstLogDate: '2026-06-10' }));
    await deviceB.push(deviceB.createWrite('firstLog', { firstLogDate: '2026-06-09' }));
    expect(await listStored('firstLog')).toEqual([{ firstLogDate: '2026-06-10' }]);
  });
});

describe('validation', () => {
  it.each([
    ['a meal without foods', { data: { ...meal, foods: [] } }, /foods/],
    ['an id that is not a UUID', { id: 'meal-1', data: null }, /UUID/],
    ['an id with a path separator', { id: '../meal' }, /id must match/],
    ['an id that differs from the data', { id: randomUUID() }, /id must be/],
    ['an unknown type', { type: 'constructor' }, /type must be one of/],
    ['data of the wrong type', { data: 'text' }, /object/],
    ['a NUL character', { data: { ...meal, foods: [createTestFood({ name: 'a\0b' })] } }, /NUL/],
    ['a lone surrogate', { data: { ...meal, foods: [createTestFood({ name: 'a\ud83c' })] } }, /malformed/],
  ])('rejects %s and stores the next record', async (_description, changes, messagePattern) => {
    const validMeal = createTestMeal({ foods: [createTestFood({ name: '김치찌개 🍲 \\u0000 "2%"' })] });
    const invalidMutation = deviceA.createWrite('meal', meal, changes);
    const { rejections } = await deviceA.push(invalidMutation, deviceA.createWrite('meal', validMeal));
    expect(rejections).toEqual([
      { sequence: invalidMutation.sequence, message: expect.stringMatching(messagePattern) },
    ]);
    expect(await listStored()).toEqual([validMeal]);
  });

  it('returns a record that validation normalized', async () => {
    const data = { ...meal, foods: [{ ...meal.foods[0], name: ' Rice ' }] };
    const { acknowledgements } = await deviceA.push(deviceA.createWrite('meal', data));
    expect(acknowledgements[0].record.data).toEqual(meal);
  });

  it.each([
    [{ deviceId: 'phone' }, /deviceId/],
    [{ cursor: { version: 1, head: { version: 1, mutationId: '1' } } }, /mutationId/],
    [{ mutations: [{}] }, /mutations/],
    [{ mutations: Array(201).fill({ sequence: 1 }) }, /200/],
  ])('returns 400 for the invalid envelope %#', async (request, messagePattern) => {
    expectApiError(await deviceA.inject(request), 'invalid_request', messagePattern);
  });
});

describe('pull', () => {
  it('returns the goals, settings and recent meals first, then pages of 200 records', async () => {
    const oldMeals = Array.from({ length: 210 }, () => createTestMeal({ localDate: '2026-01-01' }));
    await writeRecords(testApp.dependencies, user.id, 'meal', [...oldMeals, meal]);
    await deviceA.push(
      deviceA.createWrite('goal', createTestGoal()),
      deviceA.createWrite('settings', DEFAULT_SETTINGS),
    );

    const priorityPage = await deviceB.sync({ priority: { startDate: '2026-06-03' } });
    expect(priorityPage.changes.map((change) => change.data)).toEqual([
      meal,
      createTestGoal(),
      DEFAULT_SETTINGS,
    ]);
    const firstPage = await deviceB.sync({ cursor: priorityPage.cursor });
    const lastPage = await deviceB.sync({ cursor: firstPage.cursor });
    expect([priorityPage, firstPage, lastPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
      [3, true],
      [200, true],
      [13, false],
    ]);
  });

  it('ends a page at 512 KB', async () => {
    const foods = Array(50).fill(
      createTestFood({ units: Array(12).fill({ name: '찌'.repeat(60), grams: 1 }) }),
    );
    await writeRecords(
      testApp.dependencies,
      user.id,
      'meal',
      Array.from({ length: 5 }, () => createTestMeal({ foods })),
    );
    const response = await deviceA.inject();
    expect(response.rawPayload.length).toBeLessThanOrEqual(MAX_PAGE_BYTES);
    expect(response.json()).toMatchObject({ hasMore: true, cursor: { version: 3 } });
  });

  it('misses no record while other devices push in parallel', async () => {
    const pulledIds = new Set();
    let cursor = null;
    let isPushing = true;
    const pushes = Promise.all(
      Array.from({ length: 40 }, () => deviceA.push(deviceA.createWrite('meal', createTestMeal()))),
    ).finally(() => (isPushing = false));
    async function pullPage() {
      const page = await deviceB.sync({ cursor });
      cursor = page.cursor;
      for (const { id } of page.changes) pulledIds.add(id);
    }
    while (isPushing) await pullPage();
    await pushes;
    await pullPage();
    expect([pulledIds.size, cursor.version]).toEqual([40, 40]);
  });

  it('requires a reset, and applies nothing, for a cursor from another history', async () => {
    const { cursor } = await deviceA.push(deviceA.createWrite('meal', meal));
    cursor.head.mutationId = randomUUID();
    const response = await deviceA.sync({ cursor, mutations: [deviceA.createDeletion('meal', meal.id)] });
    expect(response).toMatchObject({ isResetRequired: true, acknowledgements: [] });
    expect(await listStored()).toEqual([meal]);
  });
});

it("neither reads nor changes a user's records with a second user's token", async () => {
  const { cursor } = await deviceA.push(deviceA.createWrite('meal', meal));
  const otherDevice = createSyncClient(testApp, await createTestUser(testApp));
  expect((await otherDevice.sync()).changes).toEqual([]);
  expect((await otherDevice.sync({ cursor: { ...cursor, version: 0 } })).changes).toEqual([]);
  await otherDevice.push(otherDevice.createWrite('meal', editedMeal));
  await otherDevice.push(otherDevice.createDeletion('meal', meal.id));
  expect(await listStored()).toEqual([meal]);
  expectApiError(await createSyncClient(testApp, { headers: {} }).inject(), 'unauthorized');
});

it('rolls a push back when a meal listener fails, and logs no meal contents', async () => {
  testApp.app.mealListeners.push(() => Promise.reject(new Error('listener failure')));
  onTestFinished(() => void testApp.app.mealListeners.pop());
  expectApiError(await deviceA.inject({ mutations: [deviceA.createWrite('meal', meal)] }), 'internal_error');
  expect(await deviceB.sync()).toMatchObject({ changes: [], cursor: null });
  expect(testApp.logLines.join()).not.toContain('Rice');
});
