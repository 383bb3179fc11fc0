import { createTestFood, createTestMeal } from '@meal-logging/domain/test';
import { listRecords } from '../../apps/server/src/modules/sync/read-records.ts';
import { writeRecords } from '../../apps/server/src/modules/sync/write-records.ts';
import { startTcpProxy } from '../../apps/server/test/tcp-proxy.ts';
import { createTestPhoto } from '../../apps/server/test/test-photo.ts';
import { expect, test } from './support/fixtures.ts';

async function signInToHome(app, { email }, kcalText = '0') {
  await app.page.goto(app.backend.server.url);
  await app.signIn(email);
  await app.expectRingKcal(kcalText);
}

async function logMealWithPhoto(app, food) {
  await app.pressButton('Add a meal');
  await app.choosePhotos([await createTestPhoto({ width: 640, height: 480 })]);
  await expect(app.getButton('Remove photo 1')).toBeVisible();
  await app.enterFood(food);
  await app.saveMeal();
}

function getPhotos({ page }) {
  return page.locator('img[src^="blob:"]');
}

test('acceptance 7: a meal saved offline shows its photo as pending, then uploaded after reconnecting', async ({
  app,
  page,
  backend,
}) => {
  const user = await app.createUser();
  await signInToHome(app, user);
  await page.context().setOffline(true);
  await logMealWithPhoto(app, { name: 'Toast', kcal: 250 });
  await app.expectRingKcal('250');
  await expect(page.getByRole('img', { name: 'Photo upload pending' })).toBeVisible();
  await app.pressButton('Settings');
  await expect(app.getText('Waiting: 1 meal, 1 photo')).toBeVisible();
  await app.pressButton('Sign out');
  await expect(app.getText('Not backed up yet: 1 meal, 1 photo')).toBeVisible();
  await app.pressButton('Cancel');
  await app.pressButton('Back');
  await app.pressButton(/Toast/);
  await expect(app.getText('Photo upload pending')).toBeVisible();

  await page.context().setOffline(false);
  await expect(app.getText('Photo uploaded')).toBeVisible();
  const [meal] = await listRecords(backend.server.dependencies.database, user.id, 'meal');
  const photoPath = `/users/${user.id}/meals/${meal.id}/${meal.photos[0].id}.jpg`;
  await expect(await page.request.get(photoPath, { headers: user.headers })).toBeOK();
});

test('a second device gets the goals, meals, markers and photos, then the deletion of the account', async ({
  app,
  page,
  backend,
  createDevice,
}) => {
  const user = await app.openAsNewUser({ premiumExpiresAt: new Date('2027-01-01') });
  await page.route('**/users/**', (route) => route.abort(), { times: 1 });
  await app.analyzePhoto();
  await app.saveMeal();
  await app.pressButton(/^Lunch \d/);
  await expect(app.getText('Photo upload failed.')).toBeVisible();
  await app.pressButton('Retry');
  await expect(app.getText('Photo uploaded')).toBeVisible();

  const otherApp = await createDevice();
  await otherApp.page.route('**/sync', (route) => route.abort());
  await otherApp.page.goto(backend.server.url);
  await otherApp.signIn(user.email);
  await expect(otherApp.getText('Couldn’t get your diary')).toBeVisible();
  await expect(otherApp.getButton('Switch account')).toBeVisible();
  await otherApp.page.unroute('**/sync');
  await otherApp.pressButton(/^Lunch \d/);
  await expect(getPhotos(otherApp).filter({ visible: true })).toHaveJSProperty('naturalWidth', 640);
  const getMarkerBox = (device) => device.page.getByLabel(/^Marker 1/).boundingBox();
  expect(await getMarkerBox(otherApp)).toEqual(await getMarkerBox(app));

  await otherApp.pressButton('Back');
  await otherApp.logMeal({ name: 'Plum', kcal: 30 });
  await otherApp.pressButton('Settings');
  await expect(otherApp.getText('Your diary is backed up')).toBeVisible();
  await expect(otherApp.getText(/^Last backup: Today, 12:0\d PM$/)).toBeVisible();
  await page.goto('/');
  await expect(app.getButton(/Plum/)).toBeVisible();

  await otherApp.pressButton('Delete account');
  await expect(otherApp.getText('Cancel it in the App Store or Google Play')).toBeVisible();
  await otherApp.pressButton('Email me a code instead');
  await expect(otherApp.getField('Code')).toBeVisible();
  await otherApp.getField('Code').fill(backend.inbox.getLatestCode(user.email));
  await otherApp.pressButton('Delete my account');
  await otherApp.pressButton('Delete everything');
  await expect(otherApp.getText('Account deleted')).toBeVisible();
  await page.reload();
  await expect(app.getText('Account deleted')).toBeVisible();
  await app.pressButton('Done');
  await expect(app.getButton('Create account')).toBeVisible();
});

test('nothing of one account shows in, or is sent as, another', async ({ app, page, backend }) => {
  const { dependencies } = backend.server;
  const [userA, userB] = [await app.createUser(), await app.createUser()];
  const mealB = createTestMeal({ foods: [createTestFood({ name: 'Borscht' })] });
  await writeRecords(dependencies, userB.id, 'meal', [mealB]);
  await signInToHome(app, userA);
  const heldUpload = new Promise((resolve) => page.route('**/users/**', resolve));
  await logMealWithPhoto(app, { name: 'Arepa', kcal: 400 });
  await expect(getPhotos(app).filter({ visible: true })).toHaveCount(1);
  const uploadRoute = await heldUpload;

  await app.pressButton('Settings');
  await app.pressButton('Switch account');
  await app.pressButton('Add account');
  await app.signIn(userB.email);
  await app.expectRingKcal('130');
  await uploadRoute.continue();
  expect((await uploadRoute.request().response()).status()).toBe(204);
  await expect(page.getByText('Arepa')).toHaveCount(0);
  await expect(getPhotos(app)).toHaveCount(0);
  expect(await listRecords(dependencies.database, userB.id, 'meal')).toEqual([mealB]);

  await app.pressButton('Settings');
  await app.pressButton('Switch account');
  await expect(app.getText('Only the active account gets reminders')).toBeVisible();
  await app.pressButton(userA.email);
  await app.expectRingKcal('400');
  await expect(page.getByText('Borscht')).toHaveCount(0);
  await page.goto(`/meals/${mealB.id}`);
  await expect(app.getButton('Back')).toBeVisible();
  await expect(page.getByRole('heading', { level: 1 })).not.toHaveText('Lunch');
  await app.pressButton('Back');

  await app.pressButton('Settings');
  await app.pressButton('Sign out');
  await expect(app.getText('It will be removed from this device')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await app.expectRingKcal('130');
});

test.describe(() => {
  test.use({ serviceWorkers: 'allow' });

  test('the web app reopens while the server is unreachable, with its diary, photos and food search', async ({
    app,
    page,
    backend,
  }) => {
    const proxy = await startTcpProxy(backend.server.url);
    await page.goto(proxy.url);
    await app.signIn((await app.createUser()).email);
    await expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state)).toBe('activated');
    await proxy.close();
    await logMealWithPhoto(app, { name: 'Toast', kcal: 250 });

    await page.reload();
    await app.expectRingKcal('250');
    await expect(getPhotos(app)).toHaveJSProperty('naturalWidth', 640);
    await app.pressButton('Add a meal');
    await app.getField('Search foods').fill('banana');
    await expect(app.getButton(/^Banana/).first()).toBeVisible();
  });
});
