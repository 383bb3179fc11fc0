import { expect, test } from './support/fixtures.ts';

test('a typed meal works offline, drops no part, and learns a food entered by hand', async ({
  app,
  page,
  context,
  request,
}) => {
  const { headers } = await app.openAsNewUser();
  const searchField = app.getField('Search foods');
  const getPartAction = (part, name) => page.getByRole('group', { name: part }).getByRole('button', { name });
  await app.pressButton('Add a meal');
  await searchField.fill('mac and cheese');
  await expect(app.getButton(/^Mac(aroni)? and cheese \d/).first()).toBeVisible();
  await context.setOffline(true);

  await searchField.fill('egg, '.repeat(101));
  await expect(app.getText('Use up to 500 characters. This has 505.')).toBeVisible();
  await searchField.fill('2 eggs, a slice of toast and 200ml milk, 2 zorbix, 9 kg rice, qwzx');
  await expect(app.getButton('Check the marked parts')).toBeDisabled();
  await app.pressButton('Close');
  await app.pressButton('Keep editing');
  await getPartAction('9 kg rice', /^Use /).click();
  await getPartAction('qwzx', 'Leave out').click();
  await getPartAction('2 zorbix', 'Enter by hand').click();
  await app.getField('Calories').fill('70');
  await page.keyboard.press('Escape');
  await expect(app.getText('Discard what you typed?')).toBeVisible();
  await app.pressButton('Keep editing');
  await expect(app.getField('Calories')).toHaveValue('70');
  await app.submitFoodForm({ name: 'Zorbix', kcal: 70, grams: 20 });
  await app.pressButton(/^Add 5 foods/);
  for (const name of [
    /^1 .*egg.*\(100 g\)/,
    /^2 Toast 1 slice/,
    /^3 Milk/,
    /^4 Zorbix 40 g.*140 kcal/,
    /^5 .*rice/,
  ]) {
    await expect(app.getButton(name)).toBeVisible();
  }

  await app.pressButton('Add food');
  await app.enterFood({ name: 'zorbix', kcal: 90, grams: 20 });
  await app.pressButton('Add food');
  await searchField.fill('3 zorbx');
  await expect(app.getButton(/Your food/)).toHaveAccessibleName('zorbix Your food · 60 g · 270 kcal');
  await app.pressButton('Remove zorbix from your foods');
  await app.pressButton('Remove');
  await expect(app.getText('No match for “zorbx”.')).toBeVisible();
  await app.pressButton('Close');
  await app.saveMeal();
  await context.setOffline(false);
  expect(await (await request.get('/usage', { headers })).json()).toMatchObject({ analyses: 0 });
});

test('repeats a meal from the usuals, from a favorite, and with "Log again"', async ({ app, page }) => {
  const getRow = (name) => page.getByRole('checkbox', { name });
  await app.openAsNewUser();
  await app.pressButton('Previous day');
  await app.pressButton('Add a meal');
  await app.enterFood({ name: 'Stew', kcal: 150 });
  await app.getField('Portion').fill('200');
  await app.pressButton('Add food');
  await app.enterFood({ name: 'Roll', kcal: 80, grams: 30 });
  await app.saveMeal();

  await app.pressButton(/^Lunch 12:30/);
  await app.pressButton('Add to favorites');
  await app.getField('Name').fill('Canteen special');
  await app.pressButton('Save');
  await app.pressButton('Log again Yesterday');
  await app.expectRingKcal('760');
  await app.pressButton('Undo');
  await app.expectRingKcal('380');

  await app.pressButton('Next day');
  await app.pressButton('Add a meal');
  await expect(app.getText('You often have for lunch')).toBeVisible();
  await getRow('Yesterday’s lunch Stew, Roll · 380 kcal').check();
  await getRow(/^Roll 30 g/).uncheck();
  await expect(getRow('Stew 200 g · 300 kcal')).toBeChecked();
  await app.saveMeal();
  await app.expectRingKcal('300');

  await app.pressButton('Add a meal');
  await app.pressButton('Edit favorite Canteen special');
  await app.getField('Name').fill('Work lunch');
  await page.keyboard.press('Enter');
  await expect(getRow(/^Work lunch/)).toBeVisible();
  await app.getField('Search foods').fill('work');
  await getRow(/^Work lunch/).check();
  await app.pressButton('Review');
  await app.pressButton('Add food');
  await app.pressButton('Edit favorite Work lunch');
  await app.pressButton('Remove from favorites');
  await expect(app.getText('Favorite meals')).toBeHidden();
  await app.pressButton(/^Roll 30 g/);
  await app.saveMeal();
  await app.expectRingKcal('760');
});

test('a quick-add is counted in servings, and a weighed food in ounces or milliliters', async ({ app }) => {
  await app.openAsNewUser();
  await app.pressButton('Add a meal');
  await app.pressButton('Quick add');
  await app.pressButton('Save');
  await expect(app.getText('Enter 0 to 20,000 kcal.')).toBeVisible();
  await app.getField('Calories').fill('1,200');
  await app.saveMeal();
  await app.expectRingKcal('1,200');

  await app.pressButton(/^Lunch 12:0/);
  await app.pressButton('Edit');
  await app.pressButton('Smaller portion');
  await expect(app.getButton(/^1 Quick add 0.5 servings/)).toBeVisible();
  await app.pressButton('Add food');
  await app.enterFood({ name: 'Broth', kcal: 100 });
  await app.pressButton('Unit: g');
  await app.getRadio(/^oz/).click();
  await app.getField('Portion').fill('10');
  await expect(app.getTotal()).toHaveText('883 kcal');
  await app.pressButton('Unit: oz');
  await app.getRadio(/^ml/).click();
  await app.getField('Portion').fill('250');
  await app.saveMeal();
  await app.expectRingKcal('850');
});
