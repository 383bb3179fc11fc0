import sharp from 'sharp';
import type { AppDriver } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const SOUP = { name: 'Soup', kcal: 300, carbsG: 30, proteinG: 20, fatG: 10 };

/** Moves to noon of `localDate`, and fires the timer that makes Home roll over. */
async function advanceToDate(app: AppDriver, localDate: string) {
  await app.setTime(`${localDate}T12:00:00Z`);
  await app.page.clock.fastForward(60_000);
}

function listStampLabels({ page }: AppDriver) {
  return page
    .getByRole('img', { name: /, stamped$/ })
    .evaluateAll((stamps) => stamps.map((stamp) => stamp.ariaLabel));
}

async function downloadCard(app: AppDriver) {
  const download = app.page.waitForEvent('download');
  await app.pressButton('Share');
  return sharp(await (await download).path());
}

test('acceptance 9: meals on day 1 and day 3 give stamps 1 and 3 only', async ({ app }) => {
  await app.openAsNewUser();
  await expect(app.getText('Log a meal to start')).toBeVisible();
  await app.logMeal(SOUP);
  await expect(app.getText('Day 1 of 7')).toBeVisible();
  await advanceToDate(app, '2026-06-12');
  await expect(app.getText('Day 3 of 7')).toBeVisible();
  await app.logMeal(SOUP);
  await expect.poll(() => listStampLabels(app)).toEqual(['Day 1, stamped', 'Day 3, stamped']);

  await advanceToDate(app, '2026-06-16');
  await expect(app.getText('Day 7 of 7')).toBeVisible();
  await advanceToDate(app, '2026-06-17');
  await expect(app.getText('Your first week')).toBeHidden();

  await test.step('the share card has nutrition only after an opt-in, which is not remembered', async () => {
    const card = app.page.getByRole('group', { name: 'Card preview' });
    await app.pressButton('Pet');
    await app.pressButton('Share your days');
    await expect(card).toContainText('2 days');
    await expect(card.getByRole('img', { name: /, logged$/ })).toHaveAccessibleName('Friday, logged');
    await expect(card).not.toContainText('kcal');
    const image = await downloadCard(app);
    const { format, width, height } = await image.metadata();
    expect({ format, width }).toEqual({ format: 'png', width: 1074 });
    const foreheadPixel = await image
      .extract({ left: width / 2, top: 520, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(foreheadPixel.toString('hex')).toBe('a9d6aeff');

    await app.page.getByRole('switch', { name: 'Include nutrition' }).click();
    await expect(card).toContainText('300 kcal');
    expect((await (await downloadCard(app)).metadata()).height).toBeGreaterThan(height);
    await app.pressButton('Close');
    await app.pressButton('Share your days');
    await expect(app.page.getByRole('switch', { name: 'Include nutrition' })).not.toBeChecked();
  });
});

test('acceptance 10: the third meal completes the mission and adds xp without a tap', async ({
  app,
  page,
}) => {
  const mission = page.getByRole('group', { name: 'Log 3 meals today' });
  await app.openAsNewUser();
  await app.logMeal(SOUP);
  await app.logMeal(SOUP);
  await app.pressButton('Pet');
  await expect(mission).toContainText('2 of 3');
  await expect(app.getText(/^0 \/ 100 xp/)).toBeVisible();

  await app.logMeal(SOUP);
  await expect(app.getText(/^\+20 xp/)).toBeVisible();
  await app.pressButton('Pet');
  await expect(mission).toContainText('Reward received');
  await expect(app.getText('20 / 100 xp')).toBeVisible();

  await test.step('the pet hops at a tap unless motion is reduced', async () => {
    const pet = app.getButton('Say hi to Mossy');
    await page.emulateMedia({ reducedMotion: 'reduce' });
    const figure = pet.getByTestId('animated-pet');
    await expect(figure).toHaveCSS('transform', 'matrix(1, 0, 0, 1, 0, 0)');
    const styleChanges = await figure.evaluateHandle((element) => {
      const changes = [];
      new MutationObserver(() => {
        if (!new DOMMatrix(element.style.transform).isIdentity) changes.push(element.style.transform);
      }).observe(element, { attributeFilter: ['style'] });
      return changes;
    });
    await pet.click();
    await expect(app.getText('that tickles')).toBeVisible();
    await page.clock.runFor(200);
    expect(await styleChanges.jsonValue()).toEqual([]);
    await page.emulateMedia({ reducedMotion: 'no-preference' });
    await pet.click();
    await expect.poll(() => styleChanges.jsonValue()).not.toEqual([]);
  });
});
