import { createFoodsCompletion } from '../../apps/server/test/fakes/fake-model-server.ts';
import { interceptProductLookups, withBarcodeCamera } from './support/barcode.ts';
import { expect, test } from './support/fixtures.ts';

test.use({
  launchOptions: [
    ({ launchOptions }, provide) => withBarcodeCamera(launchOptions, provide),
    { scope: 'worker' },
  ],
});

test('an analysis without food offers the scanner, whose products are credited and cached', async ({
  app,
  page,
  context,
  backend,
}) => {
  const api = await interceptProductLookups(context);
  await context.grantPermissions(['camera']);
  await app.openAsNewUser();
  backend.modelServer.enqueueResponse(createFoodsCompletion([]));
  await app.analyzePhoto();
  await app.pressButton(/Scan its barcode/);

  await expect(app.getButton(/^1 Acme Granola 1 serving \(50 g\)/)).toBeVisible();
  await expect(app.getText('Product data from Open Food Facts')).toBeVisible();
  await expect(app.getField('Portion')).toBeFocused();
  await page.keyboard.type('80');
  await expect(app.getTotal()).toHaveText('320 kcal');

  await app.pressButton('Add food');
  await app.pressButton('Barcode');
  await expect(app.getTotal()).toHaveText('520 kcal');
  await expect(app.getField('Portion')).toBeFocused();
  await app.saveMeal();
  await app.expectRingKcal('520');
  // The second scan came from the cache, and the decoder from the app's own server.
  expect(api.requestedPaths).toEqual(['/api/v2/product/0400000000015.json']);
});

test('without the camera, digits are checked, and an unknown product is entered once', async ({
  app,
  page,
  context,
}) => {
  const api = await interceptProductLookups(context);
  await context.grantPermissions([]);
  await app.openAsNewUser();
  await app.pressButton('Add a meal');
  await app.pressButton('Barcode');
  await expect(app.getText('Camera access is off. You can still type the digits')).toBeVisible();
  await app.getField('Barcode digits').fill('2000000000016');
  await expect(app.getText('don’t make a valid barcode')).toBeVisible();

  api.failureStatus = 429;
  api.productsByCode.set('2000000000015', { product_name: 'Tomato pulp', nutriments: {} });
  await app.getField('Barcode digits').fill('2000000000015');
  await expect(app.getText('Too many lookups')).toBeVisible();
  api.failureStatus = null;
  await app.pressButton('Retry');
  await expect(page.getByRole('heading', { name: 'Tomato pulp' })).toBeVisible();
  await expect(app.getText('values are missing')).toBeVisible();

  await app.pressButton('Scan another');
  await app.getField('Barcode digits').fill('0 123456 5');
  await app.pressButton('Look up');
  await app.pressButton('Enter it from the label');
  await app.submitFoodForm({ name: 'Corner shop flapjack', kcal: 450 });
  await app.saveMeal();

  api.failureStatus = 503;
  await app.pressButton('Add a meal');
  await app.pressButton('Barcode');
  // The UPC-A that the UPC-E above abbreviates.
  await app.getField('Barcode digits').fill('012345000065');
  await page.keyboard.press('Enter');
  await expect(app.getButton(/^1 Corner shop flapjack/)).toBeVisible();
  await app.saveMeal();
  await app.expectRingKcal('900');
});
