import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { expect, test } from './support/fixtures.ts';

function createMeal(localDate, kcal, slot = 'lunch') {
  const food = createTestFood({ kcal, carbsG: kcal / 8, proteinG: kcal / 16, fatG: kcal / 36 });
  return createTestMeal({ localDate, slot, foods: [food] });
}

/** Signs in to an account whose records are on the server, and ends on Reports. */
async function openReports(app, recordsByType) {
  const user = await app.openAsNewUser({ recordsByType });
  await app.pressButton('Reports');
  return user;
}

function getTab(page, name) {
  return page.getByRole('tab', { name });
}

test('acceptance 12: the Month tab without meals shows the empty message and a button to Capture', async ({
  app,
  page,
}) => {
  await app.openAsNewUser();
  await app.pressButton('Reports');
  await getTab(page, 'Month').click();
  await expect(app.getText('June 2026')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'No meals logged yet' })).toBeVisible();

  await app.pressButton('Log a meal');
  await expect(page).toHaveURL(/\/capture/);
  await app.enterFood({ name: 'Water', kcal: 0, grams: 250 });
  await app.saveMeal();
  await app.pressButton('Reports');
  await getTab(page, 'Month').click();
  await expect(app.getText('1 of 10 days logged')).toBeVisible();
  await expect(page.getByTestId('report-kcal')).toHaveText('0 kcal');
  await expect(app.getText(/NaN/)).toHaveCount(0);
});

test('shows each day against its own target, by touch, keyboard and link', async ({ app, page }) => {
  await openReports(app, {
    goal: [
      createTestGoal({ kcalTarget: 2200 }),
      createTestGoal({ effectiveDate: '2026-06-09', kcalTarget: 1800 }),
    ],
    meal: [
      createMeal('2026-05-31', 1700),
      createMeal('2026-06-02', 1400),
      createMeal('2026-06-08', 2100),
      createMeal('2026-06-09', 600, 'breakfast'),
      createMeal('2026-06-09', 1300, 'dinner'),
      createMeal('2026-06-10', 300),
    ],
  });
  const kcalFigure = page.getByTestId('report-kcal');
  await expect(kcalFigure).toHaveText('2,000 kcal');
  await expect(app.getText('3 of 3 days logged')).toBeVisible();
  await expect(app.getButton('Monday, Jun 8: 2,100 of 2,200 kcal')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Protein: 25%, target 20%, 125 g' })).toBeVisible();
  await expect(app.getButton('Next week')).toBeDisabled();

  await app.getButton('Tuesday, Jun 9: 1,900 of 1,800 kcal, a bit over').press('Enter');
  await expect(getTab(page, 'Day')).toHaveAttribute('aria-selected', 'true');
  await expect(kcalFigure).toHaveText('1,900 kcal');
  await expect(app.getText('a bit over that day')).toBeVisible();
  await expect(page.getByTestId('report-dinner')).toContainText('1,300 kcal');
  await expect(page.getByTestId('report-lunch')).toContainText('Nothing logged');

  await getTab(page, 'Month').click();
  await expect(kcalFigure).toHaveText('1,800 kcal');

  await app.pressButton('Previous month');
  await expect(app.getText('1 of 31 days logged')).toBeVisible();
  await app.pressButton('Sunday, May 31: 1,700 of 2,200 kcal');
  await app.pressButton('See this day’s meals');
  await app.expectRingKcal('1,700');

  await page.goto('/reports?tab=week&date=2026-06-07');
  await expect(app.getText('Jun 1 – Jun 7')).toBeVisible();
  await expect(kcalFigure).toHaveText('1,400 kcal');

  await app.pressButton('Thursday, Jun 4: nothing logged');
  await app.pressButton('Log a meal');
  await app.enterFood({ name: 'Soup', kcal: 200 });
  await app.saveMeal();
  await expect(page.getByRole('heading', { name: 'Thursday Jun 4' })).toBeVisible();
  await app.expectRingKcal('200');
});

test('adds, corrects and deletes a weight, and changes the target only on request', async ({ app, page }) => {
  await openReports(app, {
    goal: [createTestGoal({ goal: 'lose', kcalTarget: 2359, unitSystem: 'imperial' })],
    weight: [{ localDate: '2026-06-03', weightKg: 80 }],
  });
  await app.pressButton('Add weight');
  await app.getField('Weight').fill('16');
  await app.pressButton('Save');
  await expect(app.getText('Enter 56 to 881 lb.')).toBeVisible();
  await app.getField('Weight').fill('168,5');
  await app.pressButton('Save');
  await expect(page.getByTestId('weight-trend')).toHaveText('172.4 lb');
  await expect(app.getButton('Use 2,331 kcal')).toBeVisible();
  await app.pressButton('Keep 2,359 kcal');
  await expect(app.getText('Update your target?')).toHaveCount(0);

  await app.pressButton('Weight log');
  await app.pressButton(/^Wednesday, Jun 10.*168.5 lb$/);
  await expect(app.getField('Weight')).toHaveValue('168.5');
  await app.getField('Weight').fill('162');
  await app.pressButton(/^Date/);
  await app.getRadio('Wednesday, Jun 3').click();
  await expect(app.getText('This replaces the 176.4 lb already logged for that day.')).toBeVisible();
  await app.pressButton(/^Date/);
  await app.getRadio('Tuesday, Jun 9').click();
  await app.pressButton('Save');
  const entries = app.getButton(/ lb$/);
  await expect(entries).toHaveText([/^Tuesday, Jun 9.*162 lb$/, /^Wednesday, Jun 3.*176.4 lb$/]);

  await entries.first().click();
  await app.pressButton('Delete this weight');
  await expect(entries).toHaveCount(1);
  await app.pressButton('Undo');
  await expect(entries).toHaveCount(2);

  await expect(app.getButton('Keep 2,359 kcal')).toBeVisible();
  await app.pressButton('Use 2,314 kcal');
  await app.pressButton('Back');
  await app.pressButton('Home');
  await expect(app.getRing()).toHaveAccessibleName('0 of 2,314 kcal');
  await app.pressButton('Previous day');
  await expect(app.getRing()).toHaveAccessibleName('0 of 2,359 kcal');
});

test("follows the weekly email's links, and shows the unsubscribe in the app", async ({
  app,
  page,
  backend,
}) => {
  const { email } = await openReports(app, {
    goal: [createTestGoal()],
    meal: [createMeal('2026-06-09', 1750)],
  });
  await app.setTime('2026-06-15T09:00:00Z');
  await backend.server.dependencies.database.execute(
    "select graphile_worker.add_job('enqueue-weekly-summaries')",
  );
  const findMessage = () => backend.inbox.messages.find(({ to }) => to === email);
  await expect.poll(findMessage).toBeDefined();
  const { text, headers } = findMessage();
  expect(text).toContain('Daily average: 1,750 of 2,000 kcal');

  await page.goto(text.match(/Open your report: (\S+)/)[1]);
  await expect(page.getByTestId('report-kcal')).toHaveText('1,750 kcal');
  await page.goto(headers['list-unsubscribe'].slice(1, -1));
  await app.pressButton('Unsubscribe');
  await expect(page.getByRole('heading', { name: /^You.re unsubscribed/ })).toBeVisible();
  await page.goto('/settings/reminders');
  await expect(page.getByRole('switch', { name: /^Weekly email/ })).not.toBeChecked();
});
