import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { auth } from '@googleapis/androidpublisher';
import { DEFAULT_SETTINGS, errorResponseSchema } from '@meal-logging/domain';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';
import { createFakeAppStore } from '../test/fakes/fake-app-store.ts';
import { startFakePlayApi } from '../test/fakes/fake-play-api.ts';
import {
  createCorruptedArbitrary,
  createMutatedArbitrary,
  listEdgeCases,
  valueArbitrary,
} from '../test/invalid-input.ts';
import { RECOMMENDATION_REQUEST } from '../test/recommendation-request.ts';
import { createMealWithPhotos, createSyncClient } from '../test/sync-client.ts';
import { createTestApp } from '../test/test-app.ts';
import { createFormData, createTestPhoto } from '../test/test-photo.ts';
import { createTestUser } from '../test/test-user.ts';
import { authAttempts } from './database/schema/auth.ts';
import { records } from './database/schema/sync.ts';
import { createSession } from './modules/auth/sessions.ts';
import { createAppleStore } from './modules/billing/apple-store.ts';
import { createGoogleStore } from './modules/billing/google-store.ts';
import { createUnsubscribeToken } from './modules/weekly-summary/unsubscribe-token.ts';

const RUN_COUNT = Number(process.env.FUZZ_RUN_COUNT ?? 20);

const appStore = createFakeAppStore();
const playApi = await startFakePlayApi('app.example', 'access-token');
const stores = [
  createAppleStore({
    bundleId: 'app.example',
    appAppleId: 1,
    rootCertificates: [appStore.rootCertificate],
    enableOnlineChecks: false,
  }),
  createGoogleStore({
    packageName: 'app.example',
    notificationToken: 'push-token',
    now: () => new Date(),
    rootUrl: playApi.url,
    auth: new auth.OAuth2({ credentials: { access_token: 'access-token' } }),
  }),
];

const registeredRoutes = [];
function recordRoutes({ fastify }) {
  fastify.addHook('onRoute', ({ method, url }) =>
    registeredRoutes.push({ fastify, methods: [method].flat(), url }),
  );
}
subscribe('fastify.initialization', recordRoutes);
const testApp = await createTestApp({ stores, environment: { FREE_DAILY_LIMIT: '1000000' } });
unsubscribe('fastify.initialization', recordRoutes);
afterAll(() => Promise.all([testApp.close(), playApi.close()]));

const { app, clock, config, database, logLines } = testApp;
const user = await createTestUser(testApp);
const photo = await createTestPhoto();
const meal = createMealWithPhotos();
const client = createSyncClient(testApp, user);
const { cursor } = await client.push(client.createWrite('settings', DEFAULT_SETTINGS));

const credentials = { email: 'a@example.com', password: 'plum-orchard-41', timezone: 'UTC' };
const challenge = { challengeId: user.id, code: '123456' };
const photoParams = { userId: user.id, mealId: user.id, photoId: user.id };
const unsubscribeParams = { token: createUnsubscribeToken(config.APP_SECRET, user.id) };
const signedPayload = appStore.signPayload({ bundleId: 'app.example', environment: 'Production' });
const playMessage = { data: btoa('{"subscriptionNotification":{"purchaseToken":"token"}}') };
const baseWrittenAt = clock.now().toISOString();

/** The requests that the generated ones are derived from. */
const SAMPLE_REQUESTS = {
  'POST /auth/sign-up': [{ json: credentials }],
  'POST /auth/request-code': [{ json: credentials }],
  'POST /auth/verify-code': [{ json: { ...challenge, newPassword: credentials.password } }],
  'POST /auth/sign-in': [{ json: credentials }],
  'POST /auth/refresh': [{ json: { timezone: 'Asia/Seoul' } }],
  'POST /auth/sign-out': [{ json: {} }],
  'DELETE /account': [{ json: challenge }, { json: { password: credentials.password } }],
  'POST /sync': [
    { json: { deviceId: user.id, cursor, priority: { startDate: meal.localDate } } },
    ...[
      client.createWrite('meal', meal),
      client.createWrite('pet', { accessories: [] }, { baseWrittenAt }),
      client.createWrite('firstLog', { firstLogDate: meal.localDate }, { baseWrittenAt, isResend: true }),
    ].map((mutation) => ({ json: { deviceId: user.id, mutations: [mutation] } })),
  ],
  'PUT /users/:userId/meals/:mealId/:photoId.jpg': [{ params: photoParams, form: { photo } }],
  'GET /users/:userId/meals/:mealId/:photoId.jpg': [{ params: photoParams }],
  'POST /analyze': [{ form: { photos: photo, note: 'half a bowl', dietTags: 'vegan' } }],
  'POST /recommend': [{ json: RECOMMENDATION_REQUEST }],
  'GET /usage': [{}],
  'GET /entitlement': [{}],
  'GET /billing/status': [{}],
  'POST /billing/:storeName/purchases': stores.map(({ name }) => ({
    params: { storeName: name },
    json: { purchaseToken: name === 'apple' ? signedPayload : 'token' },
  })),
  'POST /billing/:storeName/notifications': [
    { params: { storeName: 'apple' }, json: { signedPayload } },
    { params: { storeName: 'google' }, query: 'token=push-token', json: { message: playMessage } },
  ],
  'GET /unsubscribe/:token': [{ params: unsubscribeParams }],
  'POST /unsubscribe/:token': [{ params: unsubscribeParams, form: { 'List-Unsubscribe': 'One-Click' } }],
  'GET /health': [{}],
};

const textArbitrary = fc.oneof(
  fc.string({ unit: 'binary' }),
  valueArbitrary.map((value) => (typeof value === 'string' ? value : (JSON.stringify(value) ?? ''))),
);
const headersArbitrary = fc.dictionary(
  fc.constantFrom(
    'authorization',
    'content-type',
    'content-length',
    'content-encoding',
    'accept-encoding',
    'idempotency-key',
  ),
  fc.oneof(
    fc.string(),
    fc.constantFrom(
      'application/json',
      'text/plain',
      'multipart/form-data',
      'multipart/form-data; boundary=b',
      'gzip',
      '*;q=0',
    ),
  ),
  { minKeys: 1, maxKeys: 1, noNullPrototype: true },
);

async function encodeBody({ json, form }) {
  if (!form) return { type: 'application/json', bytes: Buffer.from(JSON.stringify(json) ?? '') };
  const response = new Response(createFormData(form));
  return { type: response.headers.get('content-type'), bytes: Buffer.from(await response.arrayBuffer()) };
}

/** Generates the part of `sample` to replace. */
function createChangeArbitrary({ json, form = {}, params = {} }, body) {
  const replaceEach = (fields) =>
    Object.entries(fields).map(([name, value]) =>
      (typeof value === 'string' ? textArbitrary : createCorruptedArbitrary(value)).map((replacement) => ({
        ...fields,
        [name]: replacement,
      })),
    );
  return fc.oneof(
    fc.record({ headers: headersArbitrary }),
    fc.record({ query: fc.string().map((text) => `token=${text}&token[${text}]`) }),
    createCorruptedArbitrary(body.bytes).map((bytes) => ({ body: { ...body, bytes } })),
    ...replaceEach(params).map((arbitrary) => fc.record({ params: arbitrary })),
    ...replaceEach(form).map((arbitrary) => fc.record({ form: arbitrary })),
    { weight: json ? 9 : 0, arbitrary: fc.record({ json: createMutatedArbitrary(json) }) },
  );
}

/** Each request has a new token and no earlier attempts or records, so that none is refused or ignored early. */
async function injectRequest(route, request) {
  const [method, pattern] = route.split(' ');
  const [{ token }, { type, bytes }] = await Promise.all([
    createSession(database, user, clock.now()),
    request.body ?? encodeBody(request),
    database.delete(authAttempts),
    database.delete(records),
  ]);
  const path = pattern.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(request.params[name].toWellFormed()),
  );
  const headers = { authorization: `Bearer ${token}`, 'content-type': type, ...request.headers };
  return app.inject({ method, url: `${path}?${request.query ?? ''}`, headers, body: bytes });
}

it('has a sample request for every registered route', () => {
  const routes = registeredRoutes
    .filter(({ fastify }) => fastify === app)
    .flatMap(({ methods, url }) => methods.map((method) => `${method} ${url}`))
    .filter((route) => !route.startsWith('HEAD ') && route !== 'OPTIONS *');
  expect(Object.keys(SAMPLE_REQUESTS).sort()).toEqual(routes.sort());
});

it.each(Object.entries(SAMPLE_REQUESTS))('never fails on generated input to %s', async (route, samples) => {
  for (const sample of samples) {
    const changeArbitrary = createChangeArbitrary(sample, await encodeBody(sample));
    const property = fc.asyncProperty(changeArbitrary, async (change) => {
      logLines.length = 0;
      const response = await injectRequest(route, { ...sample, ...change });
      if (response.statusCode < 400 || response.headers['content-type'].startsWith('text/html')) return;
      const { code } = errorResponseSchema.validateSync(response.json()).error;
      // A store's name and its answer decide these two.
      if (code === 'store_not_configured' || code === 'store_unavailable') return;
      expect(response.statusCode, logLines.join()).toBeLessThan(500);
    });
    const examples = listEdgeCases(sample.json).map((json) => [{ json }]);
    await fc.assert(property, {
      examples,
      numRuns: examples.length + RUN_COUNT,
      unbiased: true,
      endOnFailure: true,
    });
  }
});
