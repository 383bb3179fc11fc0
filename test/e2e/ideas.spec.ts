import { expect, test } from './support/fixtures.ts';

test('ideas fit what remains, open their details, survive a lost response and stay offline', async ({
  app,
  page,
  context,
}) => {
  const ideas = app.getButton(/\d kcal Carbs \d+ g/);
  const listIdeaNames = async () => (await ideas.allInnerTexts()).map((text) => text.split('\n')[0]);
  const suggestMeal = async (expectedText) => {
    await app.pressButton('Suggest a meal');
    await expect(app.getText(expectedText)).toBeVisible();
    await expect(ideas).toHaveCount(3);
  };
  const idempotencyKeys = [];
  page.on('request', (request) => {
    if (request.url().endsWith('/recommend')) idempotencyKeys.push(request.headers()['idempotency-key']);
  });

  await app.openAsNewUser();
  await app.logMeal({ name: 'Burrito', kcal: 800, grams: 400, carbsG: 100, proteinG: 35, fatG: 28 });
  await app.pressButton('Ideas');
  await expect(app.getRadio('Dinner')).toBeChecked();
  await expect(app.getText('About 600 kcal')).toBeVisible();

  await suggestMeal('2 of 3 free suggestions left today');
  await expect(ideas).toContainText(Array(3).fill(/uses [56]\d\d of the 1,200 kcal left today/));
  const firstNames = await listIdeaNames();

  await ideas.first().click();
  await expect(page.getByRole('dialog', { name: firstNames[0] })).toContainText(/What’s in it.+\d+ g/);
  await app.pressButton('Close');

  await page.route('**/recommend', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await suggestMeal('Can’t reach the server');
  expect(await listIdeaNames()).toEqual(firstNames);
  await suggestMeal('1 of 3 free suggestions left today');
  expect(idempotencyKeys[2]).toBe(idempotencyKeys[1]);
  await expect.poll(async () => new Set([...firstNames, ...(await listIdeaNames())]).size).toBe(6);

  await app.getRadio('Snack').click();
  await suggestMeal('Snack ideas');
  const snackNames = await listIdeaNames();
  await app.pressButton('Suggest a meal');
  await expect(page.getByRole('heading', { name: 'Premium', exact: true })).toBeVisible();
  expect(idempotencyKeys).toHaveLength(4);
  await app.pressButton('Close');

  await expect(page).toHaveURL(/\/ideas$/);
  await page.route('**/recommend', (route) => route.abort());
  await page.reload();
  await expect.poll(listIdeaNames).toEqual(snackNames);
  await context.setOffline(true);
  await expect(app.getText('your last ideas are here')).toBeVisible();
  await expect(app.getButton('Suggest a meal')).toBeDisabled();

  await app.pressButton('Home');
  await app.expectRingKcal('800');
});
