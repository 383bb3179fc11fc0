import { createTestPhoto } from '../../apps/server/test/test-photo.ts';
import { TEST_PASSWORD } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

const MAX_TAB_COUNT = 40;

/** Presses Tab until `control` has the focus, which must be visible, and then presses `key`. */
async function operateControl(control, key = 'Enter') {
  const { keyboard } = control.page();
  const element = await control.elementHandle();
  for (let tabCount = 0; tabCount < MAX_TAB_COUNT; tabCount++) {
    if (await element.evaluate((node) => node === document.activeElement)) break;
    await keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
  await expect(control).toBeInViewport();
  const isTextField = await element.evaluate((node) => node instanceof HTMLInputElement);
  if (isTextField) await expect(control.locator('..')).toHaveCSS('box-shadow', /inset/);
  else await expect(control).toHaveCSS('outline-style', 'auto');
  await keyboard.press(key);
}

test('signs in, logs and corrects a meal, and opens a report with the keyboard alone', async ({
  app,
  page,
}) => {
  const { keyboard } = page;
  async function expectNewScreen(title, headingName = title) {
    await expect(page).toHaveTitle(`${title} · AI Meal Logging`);
    await expect(page.getByRole('heading', { level: 1, name: headingName })).toBeFocused();
  }
  const { email } = await app.createUser();
  const photo = { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: await createTestPhoto() };
  page.on('filechooser', (fileChooser) => fileChooser.setFiles(photo));

  await page.goto('/');
  await expectNewScreen('Welcome', 'Snap it.');
  await operateControl(app.getButton('Sign in'));
  for (const [label, text] of Object.entries({ Email: email, Password: TEST_PASSWORD })) {
    await expect(app.getField(label)).toBeFocused();
    await keyboard.insertText(text);
    await keyboard.press('Enter');
  }
  await expectNewScreen('Home', 'Today');

  await operateControl(app.getButton('Add a meal'));
  await expectNewScreen('Add a meal');
  await operateControl(app.getButton('Gallery'));
  await expect(app.getButton('Analyze')).toBeEnabled();
  await operateControl(app.getButton('Analyze'));
  await expectNewScreen('Review', 'Lunch');

  const marker = app.getRadio('Marker 1: Bibimbap');
  await operateControl(marker, 'Space');
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowUp']) await keyboard.press(key);
  await operateControl(app.getField('Portion'), '9');
  await keyboard.type('00');
  await expect(app.getTotal()).toHaveText('1,436 kcal');

  await test.step('the focus enters each of two stacked sheets, stays inside, and returns', async () => {
    await operateControl(app.getButton('Add food'));
    await expect(app.getField('Search foods')).toBeFocused();
    await operateControl(app.getButton('Quick add'));
    await expect(app.getField('Calories')).toBeFocused();
    await app.getField('Search foods').focus();
    await expect(app.getField('Calories')).toBeFocused();
    await keyboard.press('Escape');
    await expect(app.getButton('Quick add')).toBeFocused();
    await keyboard.press('Escape');
    await expect(app.getButton('Add food')).toBeFocused();
  });

  await operateControl(app.getButton('Save'));
  await expectNewScreen('Home', 'Today');
  await operateControl(app.getButton(/^Lunch 12:/));
  await expectNewScreen('Lunch');
  await expect(marker.locator('..')).toHaveAttribute('style', /left: 32%; top: 50%/);
  await operateControl(app.getButton('Back'));
  await expect(app.getButton(/^Lunch 12:/)).toBeFocused();

  await operateControl(app.getButton('Reports'));
  await expectNewScreen('Reports');
  await operateControl(page.getByRole('tab', { name: 'Week' }), 'ArrowLeft');
  await keyboard.press('Space');
  await expect(page.getByTestId('report-lunch')).toContainText('1,436 kcal');
});
