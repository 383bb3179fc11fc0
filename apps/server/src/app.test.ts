import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, describe, expect, it } from 'vitest';
import { expectApiError } from '../test/api-assertions.ts';
import { createTestApp } from '../test/test-app.ts';
import { createTestUser } from '../test/test-user.ts';

const BUNDLE_NAME = `index-${'0a'.repeat(16)}.js`;
const INDEX_HTML = '<!doctype html><title>Diary</title>';

const webDirectory = await mkdtemp(join(tmpdir(), 'meal-logging-web-'));
await writeFile(join(webDirectory, 'index.html'), INDEX_HTML);
await writeFile(join(webDirectory, BUNDLE_NAME), 'void 0;'.repeat(1000));
await writeFile(join(webDirectory, `${BUNDLE_NAME}.br`), 'precompressed');

const testApp = await createTestApp({ webDirectory });
const { app, database, logLines } = testApp;
app.post('/test/cast/:type', ({ body, params }) =>
  database.execute(sql`select ${body.value}::${sql.identifier(params.type)}`),
);
const user = await createTestUser(testApp);
afterAll(() => Promise.all([testApp.close(), rm(webDirectory, { recursive: true })]));

function postBody(url, payload, contentType = 'application/json') {
  return app.inject({
    method: 'POST',
    url,
    payload,
    headers: { ...user.headers, 'content-type': contentType },
  });
}

describe('bad input', () => {
  it.each([
    ['{"email":', 'application/json'],
    ['', 'application/json'],
    ['text', 'text/plain'],
    ['<a/>', 'application/xml'],
  ])('rejects the body %j of type %s', async (payload, contentType) => {
    expectApiError(await postBody('/auth/sign-in', payload, contentType), 'invalid_request');
  });

  it.each(['/%00', '/%zz', '/..%2f..%2fpackage.json', '//', `/${'a'.repeat(5000)}`])(
    'rejects malformed path %#',
    async (url) => {
      expect((await app.inject(url)).json().error.code).toMatch(/invalid_request|not_found/);
    },
  );

  it.each([
    ['text', 'a\0b'],
    ['jsonb', '"\\u0000"'],
    ['jsonb', '"\\ud800"'],
  ])('returns 400 when PostgreSQL rejects the %s value %j', async (type, value) => {
    expectApiError(await postBody(`/test/cast/${type}`, { value }), 'invalid_request');
  });
});

it('logs an unexpected error with the request id and without query parameters or the URL', async () => {
  const response = await postBody('/test/cast/date?token=secret-token', { value: 'secret-lasagne' });
  expectApiError(response, 'internal_error');

  const requestLines = logLines.filter((line) => line.includes(response.headers['x-request-id']));
  expect(requestLines.map((line) => JSON.parse(line))).toMatchObject([
    { err: { cause: { cause: { code: '22007' } } } },
    { route: '/test/cast/:type', statusCode: 500 },
  ]);
  expect(logLines.join() + response.body).not.toContain('secret-');
});

it('allows cross-origin PUT and DELETE with the API headers', async () => {
  const { headers } = await app.inject({
    method: 'OPTIONS',
    url: '/analyze',
    headers: {
      origin: 'http://localhost:8081',
      'access-control-request-method': 'PUT',
      'access-control-request-headers': 'idempotency-key',
    },
  });
  expect(headers).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-methods': expect.stringMatching(/PUT.*DELETE/),
    'access-control-allow-headers': 'idempotency-key',
  });
});

describe('web app', () => {
  it.each(['/', '/settings/account', '/reports?tab=week', '/review'])(
    'serves index.html for %s',
    async (url) => {
      expect(await app.inject({ url, headers: { accept: 'text/html,*/*' } })).toMatchObject({
        statusCode: 200,
        body: INDEX_HTML,
        headers: {
          'cache-control': 'no-cache',
          'content-security-policy': expect.stringContaining('wasm-unsafe-eval'),
        },
      });
    },
  );

  it('serves a hashed file compressed and immutable', async () => {
    const { headers } = await app.inject({ url: `/${BUNDLE_NAME}`, headers: { 'accept-encoding': 'gzip' } });
    expect(headers).toMatchObject({
      'content-encoding': 'gzip',
      'cache-control': expect.stringContaining('immutable'),
    });
  });

  it('serves the precompressed copy of a file with the same caching', async () => {
    expect(await app.inject({ url: `/${BUNDLE_NAME}`, headers: { 'accept-encoding': 'br' } })).toMatchObject({
      body: 'precompressed',
      headers: {
        'content-encoding': 'br',
        'cache-control': expect.stringContaining('immutable'),
        vary: expect.stringContaining('accept-encoding'),
      },
    });
  });

  it('returns 404 for a request that is not a navigation', async () => {
    expectApiError(await app.inject({ url: '/missing.js', headers: { accept: '*/*' } }), 'not_found');
    expectApiError(
      await app.inject({ method: 'POST', url: '/review', headers: { accept: 'text/html' } }),
      'not_found',
    );
  });
});
