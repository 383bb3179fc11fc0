import Fastify from 'fastify';
import { expect, it } from 'vitest';
import { parseDevConfig } from '../../dev/dev-config.ts';
import { createHttpServer } from './http-server.ts';

it.each([
  [undefined, 'https://world.openfoodfacts.org'],
  ['http://127.0.0.1:9000/mirror', 'http://127.0.0.1:9000'],
])('with EXPO_PUBLIC_OPEN_FOOD_FACTS_URL %s, lets pages connect to %s', async (url, origin) => {
  const app = await createHttpServer(parseDevConfig({ EXPO_PUBLIC_OPEN_FOOD_FACTS_URL: url }), Fastify().log);
  const { headers } = await app.inject('/');
  expect(headers['content-security-policy'].split(';')).toContain(`connect-src 'self' data: blob: ${origin}`);
});
