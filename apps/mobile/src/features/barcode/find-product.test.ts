import { randomUUID } from 'node:crypto';
import { parseBarcode } from '@meal-logging/domain/barcode';
import { beforeEach, expect, it } from 'vitest';
import { FakePhotoFiles } from '../../../test/fakes/fake-photo-files';
import { FakeProductLookup } from '../../../test/fakes/fake-product-lookup';
import { openSqlJsDriver } from '../../../test/fakes/sql-js-driver';
import { Database } from '../../database/database';
import { createRepositories } from '../../database/repositories';
import { saveCustomFood } from '../food-search/custom-foods';
import { findProduct } from './find-product';

const BARCODE = parseBarcode('01234565');
const PORTION = { name: 'Oat bar', grams: 50, kcal: 200, carbsG: 30, proteinG: 5, fatG: 6, units: [] };

let lookup, repositories;

beforeEach(async () => {
  repositories = createRepositories(
    await Database.open(await openSqlJsDriver()),
    new FakePhotoFiles(),
    'user',
  );
  lookup = new FakeProductLookup();
  lookup.productsByCode.set(BARCODE.id, { isComplete: true, portion: PORTION });
});

async function findKcal(date = '2026-06-10') {
  return (await findProduct(BARCODE, lookup, repositories, new Date(date))).product?.portion.kcal;
}

function saveFood(changes) {
  return saveCustomFood(repositories.records, { ...PORTION, id: randomUUID(), barcode: null, ...changes });
}

it('tries each spelling of a UPC-E once, then answers from the cache', async () => {
  expect([await findKcal(), await findKcal('2026-07-01')]).toEqual([200, 200]);
  expect(lookup.requestedCodes).toEqual(['01234565', '0012345000065']);
});

it('answers from an expired entry, and refreshes it for the next scan', async () => {
  await findKcal();
  lookup.productsByCode.set(BARCODE.id, { isComplete: true, portion: { ...PORTION, kcal: 180 } });
  expect(await findKcal('2026-08-01')).toBe(200);
  await expect.poll(() => findKcal('2026-08-01')).toBe(180);
});

it("prefers the user's entry, which a later entry of the same name updates", async () => {
  await saveFood({ kcal: 111, barcode: BARCODE.id });
  await saveFood({ kcal: 222, name: 'OAT  bar' });
  await saveFood({ kcal: 333, barcode: '2000000000015' });
  expect(await findKcal()).toBe(222);
  expect(await repositories.records.list('customFood')).toHaveLength(2);
  expect(lookup.requestedCodes).toEqual([]);
});
