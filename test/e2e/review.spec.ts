import { expect, test } from './support/fixtures.ts';

test.beforeEach(({ app }) => app.openAsNewUser());

/** Returns the center of each marker as fractions of the photo, rounded to two digits. */
async function readMarkerPositions(page) {
  const photo = page.getByTestId('marked-photo').filter({ visible: true });
  const frame = await photo.boundingBox();
  const boxes = await Promise.all(
    (await photo.getByRole('radio').all()).map((marker) => marker.boundingBox()),
  );
  return boxes.map(({ x, y, width, height }) =>
    [(x + width / 2 - frame.x) / frame.width, (y + height / 2 - frame.y) / frame.height].map((fraction) =>
      Number(fraction.toFixed(2)),
    ),
  );
}

test('acceptance 3: doubling a portion doubles its kcal in the meal total and the Home ring', async ({
  app,
}) => {
  await app.analyzePhoto();
  await expect(app.getText('Estimated values')).toBeVisible();
  await expect(app.getTotal()).toHaveText('816 kcal');
  // Review opens on the least confident food.
  await expect(app.getField('Portion')).toHaveValue('100');
  await app.getField('Portion').fill('200');
  await expect(app.getButton(/^2 Fried egg/)).toHaveAccessibleName(/392 kcal$/);
  await expect(app.getTotal()).toHaveText('1,012 kcal');

  await app.getButton('Save').evaluate((button) => [1, 2, 3].forEach(() => button.click()));
  await app.expectRingKcal('1,012');
  await app.pressButton(/^Lunch 12:0/);
  await app.pressButton('Edit');
  await app.saveMeal();
  await app.expectRingKcal('1,012');
});

test('acceptance 4: markers keep their positions when a saved meal is edited', async ({ app, page }) => {
  await app.analyzePhoto();
  const frame = await page.getByTestId('marked-photo').boundingBox();
  await app.getRadio('Marker 2: Fried egg').hover();
  await page.mouse.down();
  await page.mouse.move(frame.x + frame.width * 0.2, frame.y + frame.height * 0.3, { steps: 12 });
  await page.mouse.up();
  const expectedPositions = [
    [0.42, 0.55],
    [0.2, 0.3],
  ];
  await expect.poll(() => readMarkerPositions(page)).toEqual(expectedPositions);
  await app.saveMeal();

  await app.pressButton(/^Lunch 12:0/);
  await app.pressButton('Edit');
  await app.getRadio('Marker 1: Bibimbap').click();
  await page.getByRole('checkbox', { name: 'Rename or edit' }).click();
  await app.getField('Name').fill('Rice bowl <b>{{name}}</b>');
  await app.saveMeal();

  await app.pressButton(/^Lunch 12:0/);
  await expect(app.getRadio('Marker 1: Rice bowl <b>{{name}}</b>')).toBeVisible();
  await expect(app.getTotal()).toHaveText('816 kcal');
  expect(await readMarkerPositions(page)).toEqual(expectedPositions);
});

test('a finger drags a marker without scrolling, and a tap on the photo places one', async ({
  app,
  page,
  context,
}) => {
  await app.analyzePhoto();
  await app.pressButton('Add food');
  await app.enterFood({ name: 'Kimchi', kcal: 15 });
  await expect(app.getText('Tap the photo to mark this food')).toBeVisible();
  const photo = page.getByTestId('marked-photo');
  const { width, height } = await photo.boundingBox();
  await photo.tap({ position: { x: width * 0.15, y: height * 0.7 } });
  await expect.poll(async () => (await readMarkerPositions(page))[2]).toEqual([0.15, 0.7]);

  const { x, y } = await photo.boundingBox();
  const session = await context.newCDPSession(page);
  for (const [index, markerY] of [0.7, 0.68, 0.6, 0.5, 0.4, 0.3].entries()) {
    const touchPoints = [{ x: x + width * 0.15, y: y + height * markerY }];
    await session.send('Input.dispatchTouchEvent', {
      type: index === 0 ? 'touchStart' : 'touchMove',
      touchPoints,
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await readMarkerPositions(page))[2]).toEqual([0.15, 0.3]);
  expect(await photo.boundingBox()).toMatchObject({ y });
});

test('acceptance 11: a day over its target gets a neutral label and no red', async ({ app, page }) => {
  await app.logMeal({ name: 'Feast', kcal: 2300 });
  await expect(app.getRing()).toHaveAccessibleName('2,300 of 2,000 kcal');
  await expect(app.getText('a bit over today')).toBeVisible();
  const colors = await page.evaluate(() =>
    [...document.querySelectorAll('#root *')].flatMap((element) => {
      const { color, backgroundColor, borderTopColor, stroke, fill } = getComputedStyle(element);
      return [color, backgroundColor, borderTopColor, stroke, fill];
    }),
  );
  const redColors = colors.filter((color) => {
    const [red, green, blue] = color.match(/\d+/g)?.map(Number) ?? [];
    return red > 1.8 * green && red > 1.5 * blue;
  });
  expect(colors).toContain('rgb(47, 107, 79)');
  expect(redColors).toEqual([]);
});

test('an edited kcal value survives a portion change, scales with "I ate", and can be reset', async ({
  app,
  page,
}) => {
  await app.pressButton('Add a meal');
  await app.enterFood({ name: 'Stew', kcal: 150, proteinG: '7,5' });
  await page.getByRole('checkbox', { name: 'Rename or edit' }).click();
  await expect(app.getField('Protein')).toHaveValue('7.5');
  await app.getField('Fat').clear();
  await app.getField('Fat').pressSequentially('1.');
  await expect(app.getField('Fat')).toHaveValue('1.');
  await app.getField('Fat').pressSequentially('5');

  await app.getField('Calories').fill('400');
  await app.getField('Portion').fill('200');
  await expect(app.getTotal()).toHaveText('400 kcal');
  await expect(app.getText('Edited')).toBeVisible();
  await expect(app.getField('Fat')).toHaveValue('3');
  await app.getRadio('½').click();
  await expect(app.getTotal()).toHaveText('200 kcal');
  await app.pressButton('Reset calories');
  await expect(app.getTotal()).toHaveText('150 kcal');
});

test('invalid values block saving with a message, also after a restart', async ({ app, page }) => {
  await app.analyzePhoto();
  await app.getField('Portion').fill('5001');
  await app.pressButton(/^1 Bibimbap/);
  await app.pressButton(/^Lunch · /);
  await app.getField('Hour').fill('3');
  await app.pressButton('Done');
  await expect(app.getText('That time is in the future.')).toBeVisible();

  await page.reload();
  await app.pressButton('Save');
  await expect(app.getText('One food needs a fix')).toBeVisible();
  await expect(app.getText('Enter a weight from 1 to 5,000 g.')).toBeVisible();
  await app.pressButton('Remove Fried egg');
  await app.pressButton(/^1 Bibimbap/);
  await app.pressButton('Remove Bibimbap');
  await app.pressButton('Save');
  await expect(app.getText('Add at least one food to save.')).toBeVisible();

  await page.getByRole('group', { name: 'Also had' }).getByRole('button', { name: 'Bibimbap' }).click();
  await app.saveMeal();
  await app.expectRingKcal('620');
});

test('adds a searched food in household units, and replaces a food from the table', async ({ app, page }) => {
  await app.analyzePhoto();
  await app.pressButton('Change food');
  await app.getField('Search foods').fill('boiled egg');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: /boiled egg/i })
    .first()
    .click();
  await expect(app.getRadio(/^Marker 2: .*boiled egg/i)).toBeVisible();

  await app.pressButton('Add food');
  await app.getField('Search foods').fill('banana');
  await app.pressButton(/^Banana 1 medium/);
  await app.pressButton('Unit: g');
  await app.getRadio(/^medium/).click();
  await app.getField('Portion').fill('2');
  await expect(app.getButton(/^3 Banana 2 medium \(236 g\)/)).toBeVisible();
});

test('the second click of a double click reaches only the control that got the first', async ({ app }) => {
  await app.logMeal({ name: 'Soup', kcal: 100 });
  await app.pressButton(/^Lunch 12:0/);
  // Save appears where Edit was.
  await app.getButton('Edit').dblclick({ delay: 100 });
  await app.getButton('Larger portion').dblclick();
  await expect(app.getField('Portion')).toHaveValue('120');
});

test('the slot follows the time, and a meal after midnight can count toward yesterday', async ({
  app,
  page,
}) => {
  await app.pressButton('Add a meal');
  await app.enterFood({ name: 'Toast', kcal: 90 });
  await app.pressButton(/^Lunch · /);
  await app.getField('Minute').fill('30');
  await app.getRadio('AM').click();
  await app.pressButton('Done');
  await expect(app.getButton('Snack · 12:30 AM')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Count toward yesterday' }).click();
  await app.saveMeal();
  await expect(page.getByRole('heading', { name: /Yesterday/ })).toBeVisible();
  await app.expectRingKcal('90');
});

test('Cancel leaves a saved meal intact, and Delete removes it after a confirmation', async ({ app }) => {
  await app.logMeal({ name: 'Soup', kcal: 150 });
  await app.pressButton(/^Lunch 12:0/);
  await app.pressButton('Edit');
  await app.getField('Portion').fill('300');
  await app.pressButton('Cancel');
  await expect(app.getText('Discard your changes?')).toBeVisible();
  await app.pressButton('Discard');
  await expect(app.getTotal()).toHaveText('150 kcal');

  await app.pressButton('Delete meal');
  await app.pressButton('Delete');
  await app.expectRingKcal('0');
  await expect(app.getText('Unfinished')).toBeHidden();
});

test("the browser's Back button on Review shows the same confirmation as Cancel", async ({ app, page }) => {
  await app.analyzePhoto();
  await expect(app.getTotal()).toHaveText('816 kcal');
  await page.evaluate(() => history.back());
  await expect(app.getText('Discard this meal?')).toBeVisible();
  await app.pressButton('Keep editing');
  await expect(page).toHaveURL(/\/review\?/);
  await page.evaluate(() => history.back());
  await app.pressButton('Keep for later');
  await expect(page).toHaveURL('/');
  await app.pressButton(/Not saved yet/);
  await app.saveMeal();
  await app.expectRingKcal('816');
});

test('the address of a draft that no longer exists leads to one Home screen', async ({ app, page }) => {
  await page.goto('/review?mealId=missing');
  await app.expectRingKcal('0');
  await expect(page.getByRole('button', { name: 'Previous day', includeHidden: true })).toHaveCount(1);
});
