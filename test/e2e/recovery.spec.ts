import { createAccessibilityChecker } from './support/accessibility.ts';
import { expect, test } from './support/fixtures.ts';

test('a render error shows the recovery screen, and Try again brings back the unsaved meal', async ({
  app,
  page,
}) => {
  const { checkScreen } = await createAccessibilityChecker(page);
  await app.openAsNewUser();
  await app.pressButton('Add a meal');
  await app.enterFood({ name: 'Soup', kcal: 150 });

  // Review formats numbers while it renders.
  const restoreFormat = await page.evaluateHandle(() => {
    const { prototype } = Intl.NumberFormat;
    const descriptor = Object.getOwnPropertyDescriptor(prototype, 'format');
    delete prototype.format;
    return () => Object.defineProperty(prototype, 'format', descriptor);
  });
  await app.getField('Portion').fill('200');
  await expect(page.getByRole('heading', { name: 'Something went wrong' })).toBeFocused();
  await restoreFormat.evaluate((restore) => void restore());
  await checkScreen('recovery');

  await app.pressButton('Try again');
  await app.pressButton(/Not saved yet/);
  await expect(app.getTotal()).toHaveText('300 kcal');
  await app.saveMeal();
  await app.expectRingKcal('300');
});
