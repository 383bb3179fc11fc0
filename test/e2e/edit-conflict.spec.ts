import { listRecords } from '../../apps/server/src/modules/sync/read-records.ts';
import { expect, test } from './support/fixtures.ts';

test('an open edit survives the deletion of its meal on another device, with its photo', async ({
  app,
  page,
  context,
  backend,
  createDevice,
}) => {
  const { id: userId, email, headers } = await app.openAsNewUser();
  const listMeals = () => listRecords(backend.server.dependencies.database, userId, 'meal');
  await app.analyzePhoto();
  await app.saveMeal();
  await app.pressButton(/^Lunch 12:0/);
  await expect(app.getText('Photo uploaded')).toBeVisible();
  const [meal] = await listMeals();
  await app.pressButton('Edit');
  await app.getField('Portion').fill('200');

  const otherDevice = await createDevice();
  await otherDevice.page.goto(backend.server.url);
  await otherDevice.signIn(email);
  await otherDevice.pressButton(/^Lunch 12:0/);
  await otherDevice.pressButton('Delete meal');
  await otherDevice.pressButton('Delete');
  await expect.poll(listMeals).toEqual([]);

  // Reconnecting starts a sync.
  await context.setOffline(true);
  await context.setOffline(false);
  await expect(app.getText('deleted on another device')).toBeVisible();
  await app.saveMeal();
  await app.expectRingKcal('1,012');
  await expect.poll(listMeals).toMatchObject([{ id: meal.id }]);
  const photoPath = `/users/${userId}/meals/${meal.id}/${meal.photos[0].id}.jpg`;
  await expect.poll(async () => (await page.request.get(photoPath, { headers })).status()).toBe(200);
});
