import { addHours } from 'date-fns/addHours';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { fetchAnalysis, getUsage, injectAnalysis } from '../../../test/analysis-client.ts';
import { countStatusCodes, expectApiError } from '../../../test/api-assertions.ts';
import { createAuthClient } from '../../../test/auth-client.ts';
import { createErrorResponse, createFoodsCompletion } from '../../../test/fakes/fake-model-server.ts';
import { createTestApp } from '../../../test/test-app.ts';
import { createTestPhoto } from '../../../test/test-photo.ts';
import { createTestUser } from '../../../test/test-user.ts';
import { users } from '../../database/schema/auth.ts';
import { meteredRequests } from '../../database/schema/quota.ts';
import { chargeQuota, reserveQuota } from './reservations.ts';

const testApp = await createTestApp();
const { app, clock, database, dependencies, modelServer } = testApp;
const idempotencyKey = 'draft-1';
let user;

beforeEach(async () => {
  clock.setTime('2026-06-10T12:00:00Z');
  user = await createTestUser(testApp, { timezone: 'Asia/Seoul' });
  modelServer.requests.length = 0;
});
afterAll(() => testApp.close());

const postAnalysis = (options) => injectAnalysis(testApp, user, options);
const getAnalysisCount = async () => (await getUsage(testApp, user)).analyses;
const listRequestRows = () =>
  database.select().from(meteredRequests).where(eq(meteredRequests.userId, user.id));

async function postAnalyses(length) {
  return countStatusCodes(await Promise.all(Array.from({ length }, () => postAnalysis())));
}

/** Returns once the request has reached the model server. */
async function startAnalysis(options) {
  const { receivedRequest, sendResponse } = modelServer.deferResponse();
  const response = postAnalysis(options);
  await receivedRequest;
  return function finishAnalysis() {
    sendResponse();
    return response;
  };
}

describe('daily limit', () => {
  it('returns 429 without calling the model when analyses reaches dailyLimit', async () => {
    expect(await postAnalyses(3)).toEqual({ 200: 3 });
    expectApiError(await postAnalysis(), 'quota_exceeded');
    expect(modelServer.requests).toHaveLength(3);
    expect(await getUsage(testApp, user)).toEqual({
      date: '2026-06-10',
      analyses: 3,
      recommendations: 0,
      dailyLimit: 3,
      resetAt: '2026-06-10T15:00:00.000Z',
      analysisTimeoutMs: 20_000,
    });
  });

  it('gives each of several concurrent users their own counter', async () => {
    await postAnalyses(2);
    const otherUser = await createTestUser(testApp);
    const usages = await Promise.all(
      [otherUser, user, otherUser].map((testUser) => getUsage(testApp, testUser)),
    );
    expect(usages.map((usage) => usage.analyses)).toEqual([0, 2, 0]);
  });

  it('counts recommendations separately', async () => {
    await postAnalyses(3);
    const { reservation } = await reserveQuota(dependencies, {
      userId: user.id,
      kind: 'recommendations',
      bodyHash: '',
    });
    await chargeQuota(dependencies, reservation, {});
    expect(await getUsage(testApp, user)).toMatchObject({ analyses: 3, recommendations: 1 });
  });

  it('applies a time zone change only after resetAt', async () => {
    await postAnalyses(3);
    await createAuthClient(testApp).post('refresh', { timezone: 'Pacific/Kiritimati' }, user.token);
    expectApiError(await postAnalysis(), 'quota_exceeded');

    clock.setTime('2026-06-10T15:00:00Z');
    expect(await getUsage(testApp, user)).toMatchObject({ analyses: 0, resetAt: '2026-06-11T10:00:00.000Z' });
    expect(await postAnalyses(4)).toEqual({ 200: 3, 429: 1 });
  });

  it('charges an analysis that spans midnight to the day it started on', async () => {
    clock.setTime('2026-06-10T14:59:59Z');
    const finishAnalysis = await startAnalysis();
    clock.advanceTime({ seconds: 2 });
    await postAnalysis();
    expect((await finishAnalysis()).statusCode).toBe(200);
    expect(await getAnalysisCount()).toBe(1);
  });

  it('has no limit until premiumExpiresAt', async () => {
    const getEntitlement = async () =>
      (await app.inject({ url: '/entitlement', headers: user.headers })).json();
    expect(await getEntitlement()).toEqual({ isPremium: false, premiumExpiresAt: null });

    user = await createTestUser(testApp, { premiumExpiresAt: addHours(clock.now(), 1) });
    expect(await getEntitlement()).toEqual({ isPremium: true, premiumExpiresAt: '2026-06-10T13:00:00.000Z' });
    expect(await postAnalyses(11)).toEqual({ 200: 11 });

    clock.advanceTime({ hours: 1 });
    expect((await getEntitlement()).isPremium).toBe(false);
    expectApiError(await postAnalysis(), 'quota_exceeded');
  });
});

describe('Idempotency-Key', () => {
  it('returns the stored result, charged once, even when the quota is exhausted', async () => {
    const firstResponse = await postAnalysis({ idempotencyKey });
    await postAnalyses(2);
    expect(await postAnalysis({ idempotencyKey })).toMatchObject({
      statusCode: 200,
      body: firstResponse.body,
    });
    expect([await getAnalysisCount(), modelServer.requests.length]).toEqual([3, 3]);
  });

  it('belongs to one user and one body', async () => {
    await postAnalysis({ idempotencyKey });
    const photos = [await createTestPhoto({ background: 'green' })];
    expectApiError(await postAnalysis({ idempotencyKey, photos }), 'idempotency_conflict');
    expectApiError(await postAnalysis({ idempotencyKey, note: 'half' }), 'idempotency_conflict');

    user = await createTestUser(testApp);
    await postAnalysis({ idempotencyKey });
    expect(await getAnalysisCount()).toBe(1);
  });

  it('returns 409 while the first request is in progress', async () => {
    const finishAnalysis = await startAnalysis({ idempotencyKey });
    expectApiError(await postAnalysis({ idempotencyKey }), 'request_in_progress');
    await finishAnalysis();
    expect(await getAnalysisCount()).toBe(1);
  });
});

describe('reservations', () => {
  it('aborts the model request and releases the unit when the client disconnects', async () => {
    const controller = new AbortController();
    const { receivedRequest } = modelServer.deferResponse();
    const response = fetchAnalysis(
      await app.listen({ host: '127.0.0.1', port: 0 }),
      user,
      {},
      controller.signal,
    );
    const modelRequest = await receivedRequest;
    controller.abort();

    await expect(response).rejects.toThrow();
    await modelRequest.closed;
    await expect.poll(listRequestRows).toMatchObject([{ state: 'uncharged' }]);
    expect(await postAnalyses(4)).toEqual({ 200: 3, 429: 1 });
  });

  it('renews the lease while the model runs', async () => {
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
    onTestFinished(() => void vi.useRealTimers());
    const finishAnalysis = await startAnalysis();
    clock.advanceTime({ seconds: 10 });
    vi.advanceTimersByTime(2000);
    await expect.poll(async () => (await listRequestRows())[0].expiresAt > clock.now()).toBe(true);
    expect(await postAnalyses(3)).toEqual({ 200: 2, 429: 1 });
    expect((await finishAnalysis()).statusCode).toBe(200);
  });

  it('does not charge a reservation whose unit was reused after its lease', async () => {
    const { reservation } = await reserveQuota(dependencies, {
      userId: user.id,
      kind: 'analyses',
      bodyHash: '',
    });
    clock.advanceTime({ seconds: 6 });
    expect(await postAnalyses(3)).toEqual({ 200: 3 });
    await expect(chargeQuota(dependencies, reservation, {})).rejects.toMatchObject({ code: 'model_timeout' });
    expect(await getAnalysisCount()).toBe(3);
  });

  it('stores no result for an account that is deleted during the analysis', async () => {
    const finishAnalysis = await startAnalysis();
    await database.delete(users).where(eq(users.id, user.id));
    expectApiError(await finishAnalysis(), 'account_deleted');
    expect(await listRequestRows()).toEqual([]);
  });

  it.each([
    [createFoodsCompletion([]), 'no_food_found', 429],
    [createErrorResponse(503), 'model_busy', 200],
  ])(
    'caps uncharged attempts at 30 an hour only if they reach the model (%#)',
    async (modelResponse, code, expectedStatusCode) => {
      for (let index = 0; index < 30; index++) {
        modelServer.enqueueResponse(modelResponse);
        expectApiError(await postAnalysis({ idempotencyKey }), code);
      }
      expect((await postAnalysis()).statusCode).toBe(expectedStatusCode);
      clock.advanceTime({ hours: 1 });
      expect((await postAnalysis({ idempotencyKey })).statusCode).toBe(200);
    },
  );
});

it('deletes a stored result after 7 days', async () => {
  await postAnalysis({ idempotencyKey: 'old' });
  clock.advanceTime({ days: 1 });
  await postAnalysis({ idempotencyKey: 'new' });
  clock.advanceTime({ days: 6 });
  await testApp.runJob('delete-expired-metered-requests');
  expect(await listRequestRows()).toMatchObject([{ idempotencyKey: 'new' }]);
});
