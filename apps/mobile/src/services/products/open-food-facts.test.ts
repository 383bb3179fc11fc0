import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { createOpenFoodFactsLookup } from './open-food-facts';

const CODE = '2000000000015';
const NUTRIMENTS = { 'energy-kcal_100g': 400, carbohydrates_100g: 60, proteins_100g: 10, fat_100g: 12 };

let lookup, nextResponse, lastRequest;
const server = createServer((request, response) => {
  lastRequest = request;
  if (nextResponse.status === 0) request.destroy();
  else response.writeHead(nextResponse.status).end(nextResponse.body);
});

beforeAll(async () => {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  lookup = createOpenFoodFactsLookup(`http://127.0.0.1:${server.address().port}/`, 'team@example.com');
});
afterAll(() => void server.close());

function findWithResponse(status, body) {
  nextResponse = { status, body };
  return lookup.findProduct(CODE);
}

function findWithProduct(fields) {
  const product = { product_name: 'Oat bar', nutriments: NUTRIMENTS, ...fields };
  return findWithResponse(200, JSON.stringify({ status: 1, product }));
}

it('requests API v2 with a User-Agent, and scales to one serving', async () => {
  const product = await findWithProduct({
    brands: 'Acme, Acme Group',
    serving_quantity: '50',
    product_quantity: 300,
  });
  expect(lastRequest.url).toContain(`/api/v2/product/${CODE}.json?fields=`);
  expect(lastRequest.headers['user-agent']).toBe('AiMealLogging/1.0 (team@example.com)');
  expect(product.portion).toMatchObject({ name: 'Acme Oat bar', grams: 50, kcal: 200, carbsG: 30, fatG: 6 });
  expect(product.portion.units).toContainEqual({ name: 'package', grams: 300 });
});

it.each([
  ['no serving', { serving_quantity: 0 }, { grams: 100, kcal: 400, units: [] }],
  ['a brand inside its name', { brands: 'OAT-BAR' }, { name: 'Oat bar' }],
  ['only a brand', { product_name: '', brands: 'Acme' }, { name: 'Acme' }],
  ['a long name', { product_name: 'a'.repeat(99) }, { name: 'a'.repeat(60) }],
  ['a volume', { product_quantity_unit: 'ml' }, { units: [{ name: 'ml', grams: 1 }] }],
  ['zero kcal', { nutriments: { ...NUTRIMENTS, 'energy-kcal_100g': '0', energy_100g: 2 } }, { kcal: 0 }],
  [
    'only kilojoules',
    { nutriments: { ...NUTRIMENTS, 'energy-kcal_100g': '', energy_100g: 2092 } },
    { kcal: 500 },
  ],
  [
    'a serving of unknown weight',
    {
      nutriments: {
        'energy-kcal_serving': 90,
        carbohydrates_serving: 20,
        proteins_serving: 1,
        fat_serving: 0,
      },
    },
    { grams: null, kcal: 90 },
  ],
])('reads a product with %s', async (_description, fields, portion) => {
  expect(await findWithProduct(fields)).toMatchObject({ isComplete: true, portion });
});

it.each([
  ['no nutrients', undefined, {}],
  ['missing macros', { 'energy-kcal_100g': 400, fat_100g: -1 }, { kcal: 400 }],
  ['impossible kcal', { ...NUTRIMENTS, 'energy-kcal_100g': 1670 }, {}],
  ['impossible macros', { ...NUTRIMENTS, proteins_100g: 100 }, {}],
])('reports a product with %s as incomplete', async (_description, nutriments, knownValues) => {
  expect(await findWithProduct({ nutriments })).toEqual({
    isComplete: false,
    portion: { name: 'Oat bar', ...knownValues },
  });
});

it.each([200, 404])('returns null for an unknown code with status %i', async (status) => {
  expect(await findWithResponse(status, '{"status":0}')).toBeNull();
});

it.each([
  [429, 'rate_limited'],
  [503, 'server_unreachable'],
  [0, 'server_unreachable'],
  [200, 'invalid_response'],
  [404, 'invalid_response'],
])('rejects an HTML page with status %i as %s', async (status, code) => {
  await expect(findWithResponse(status, '<html>')).rejects.toMatchObject({ code });
});
