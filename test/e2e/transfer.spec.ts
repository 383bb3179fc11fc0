import { readFile } from 'node:fs/promises';
import type { AppDriver } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const CRONOMETER_PATH = 'packages/domain/test/fixtures/cronometer.csv';

async function openImport(app: AppDriver) {
  await app.pressButton('Settings');
  await app.pressButton(/^Import diary/);
}

test('exports the diary, and another account imports it once', async ({ app, createDevice }) => {
  await app.openAsNewUser();
  await app.logMeal({ name: '=Crêpe, "thin"', kcal: 312.5, grams: 150, carbsG: 40, proteinG: 9, fatG: 12 });
  await app.pressButton('Settings');
  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton(/^Export diary/)]);
  expect(download.suggestedFilename()).toBe('food-diary-2026-06-10.csv');
  const csv = await readFile(await download.path());
  expect(csv.toString()).toContain(`,lunch,"'=Crêpe, ""thin""",150,,312.5,40,9,12,2026-06-10T12:0`);

  const otherApp = await createDevice();
  await otherApp.openAsNewUser();
  await openImport(otherApp);
  await otherApp.chooseDiaryFile(csv);
  await otherApp.pressButton('Import 1 meal');
  await otherApp.pressButton('View diary');
  await otherApp.expectRingKcal('313');
  await expect(otherApp.getText(/^=Crêpe, "thin"$/)).toBeVisible();

  await openImport(otherApp);
  await otherApp.chooseDiaryFile(csv);
  await expect(otherApp.getText('Nothing new here')).toBeVisible();
  await expect(otherApp.getButton(/^Import \d/)).toBeHidden();
});

test('imports a Cronometer export, lists its skipped rows, and restores a meal on request', async ({
  app,
}) => {
  await app.openAsNewUser();
  await openImport(app);
  await app.chooseDiaryFile(await readFile(CRONOMETER_PATH));
  await expect(app.getText('Jun 8, 2026 – Jun 9, 2026')).toBeVisible();
  await expect(app.getText('623 kcal in all')).toBeVisible();
  await expect(app.getButton('Calories Energy (kcal)')).toBeVisible();
  const skippedRows = app.page.getByRole('list', { name: '3 skipped rows' }).getByRole('listitem');
  await expect(skippedRows).toHaveText([
    /Line 5 · Lentil Soup.*“2026-06-31” isn’t a date/,
    /Line 8 · Baked Trout.*“#REF!” isn’t a number/,
    /Line 9 · Planned Curry.*in the future/,
  ]);

  await app.pressButton('Import 3 meals');
  await expect(app.getText('3 meals imported')).toBeVisible();
  await expect(skippedRows).toHaveCount(3);
  await app.pressButton('View diary');
  await app.expectRingKcal('371');
  await app.pressButton('Previous day');
  await app.expectRingKcal('252');

  await app.pressButton(/^Breakfast/);
  await app.pressButton('Delete meal');
  await app.pressButton('Delete');
  await app.expectRingKcal('0');
  await openImport(app);
  await app.chooseDiaryFile(await readFile(CRONOMETER_PATH));
  await expect(app.getButton('Choose another file')).toBeVisible();
  await app.page.getByRole('switch', { name: 'Bring back 1 deleted meal' }).click();
  await app.pressButton('Import 1 meal');
  await expect(app.getText('1 meal imported')).toBeVisible();
});

test('explains an unusable file, and asks about an unknown column and the date order', async ({ app }) => {
  await app.openAsNewUser();
  await openImport(app);
  await app.chooseDiaryFile('Date,Calories\n');
  await expect(app.page.getByRole('alert')).toContainText('That file has no rows');

  await app.chooseDiaryFile('Date;Food;Brennwert\n05.06.2026;Brezel;210,4\n');
  await expect(app.getButton('Import')).toBeDisabled();
  await app.pressButton('Calories Choose');
  await app.getRadio(/^Brennwert/).click();
  await expect(app.getText('Which day is 05.06.2026?')).toBeVisible();
  await expect(app.getButton('Import')).toBeDisabled();
  await app.getRadio('Jun 5, 2026').click();
  await app.pressButton('Import 1 meal');
  await app.pressButton('View diary');
  await app.expectRingKcal('210');
  await expect(app.getText('Jun 5').first()).toBeVisible();
});
