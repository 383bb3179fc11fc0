import { createTestEmail, createTestUser } from '../../apps/server/test/test-user.ts';
import { TEST_PASSWORD } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';

test('acceptance 1: sign-up and the tutorial lead to Goal Setup, then to Home with the computed target', async ({
  app,
  page,
  backend,
}) => {
  const email = createTestEmail();
  await page.goto('/');
  await app.pressButton('Create account');
  await app.getField('Email').fill(` ${email.toUpperCase()} `);
  await app.getField('Password').fill(TEST_PASSWORD);
  await app.pressButton('Create account');
  await expect(app.getField('Code')).toBeVisible();
  await app.getField('Code').fill(backend.inbox.getLatestCode(email));
  await app.pressButton('Confirm');

  for (const name of ['Log with a photo', 'These are estimates']) {
    await expect(page.getByRole('heading', { name })).toBeInViewport({ ratio: 1 });
    await app.pressButton('Next');
  }
  await expect(page.getByRole('heading', { name: 'Logging after eating is fine' })).toBeInViewport();
  await app.pressButton('Set my goals');

  await expect(page.getByRole('heading', { name: 'Set your goals' })).toBeVisible();
  await app.fillProfile();
  await app.getRadio('Lose').click();
  await expect(app.getField('Calorie target')).toHaveValue('2359');
  await app.pressButton('Save');

  await expect(app.getRing()).toHaveAccessibleName('0 of 2,359 kcal');
  await expect(app.getText('Add it now or after you eat')).toHaveCount(4);
  await page.reload();
  await expect(app.getRing()).toHaveAccessibleName('0 of 2,359 kcal');
});

test('signs in with a code, and resets the password with another', async ({ app, page, backend }) => {
  const { email } = await app.openAsNewUser();
  async function signOut() {
    await app.pressButton('Settings');
    await app.pressButton('Sign out');
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  }
  async function enterCode(requestLabel: string) {
    await app.pressButton('Sign in');
    await app.getField('Email').fill(email);
    await app.pressButton(requestLabel);
    await expect(app.getField('Code')).toBeVisible();
    await app.getField('Code').fill(backend.inbox.getLatestCode(email));
  }

  await signOut();
  await enterCode('Email me a code');
  await app.pressButton('Confirm');
  await signOut();
  await enterCode('Forgot password?');
  await app.getField('New password').fill('walnut-lantern-river');
  await app.pressButton('Confirm');
  await signOut();

  await app.signIn(email);
  await expect(app.getText('That email and password don’t match.')).toBeVisible();
  await app.getField('Password').fill('walnut-lantern-river');
  await app.getField('Password').press('Enter');
  await app.expectRingKcal('0');
});

test('shows the sign-in message when the server is unreachable', async ({ app, page }) => {
  await page.goto('/');
  await page.route('**/auth/**', (route) => route.abort());
  await app.signIn('someone@example.com');
  await expect(app.getText("Can't reach sign-in, try again.")).toBeVisible();
  await expect(app.getField('Email')).toHaveValue('someone@example.com');
});

test('Goal Setup validates each field, withholds Lose under BMI 18.5, and reads imperial values back', async ({
  app,
  page,
  backend,
}) => {
  const { email } = await createTestUser(backend.server, { password: TEST_PASSWORD });
  await page.goto('/');
  await app.signIn(email);
  await app.pressButton('Skip');
  await app.pressButton('Save');
  for (const message of ['Choose one.', 'Enter a year from 1906 to 2013.', 'Enter 100 to 250 cm.']) {
    await expect(app.getText(message)).toBeVisible();
  }

  await app.fillProfile();
  await app.getField('Weight').fill('55,5');
  await expect(app.getRadio('Lose')).toBeHidden();
  await expect(app.getText('we don’t offer a goal to lose weight')).toBeVisible();

  await app.getRadio('ft, lb').click();
  const values = { 'Height in feet': '5', Inches: '7', Weight: '173', Fat: '20', Carbs: '60' };
  for (const [name, value] of Object.entries(values)) {
    await app.getField(name).fill(value);
    if (name === 'Fat') await expect(app.getText('They add up to 90%.')).toBeVisible();
  }
  await app.getField('Calorie target').fill('1,800');
  await app.pressButton('Save');
  await expect(app.getRing()).toHaveAccessibleName('0 of 1,800 kcal');

  await app.pressButton('Settings');
  await app.pressButton(/^Goals/);
  for (const [name, value] of Object.entries(values)) await expect(app.getField(name)).toHaveValue(value);
});

test('Home rolls over at midnight, and a changed target leaves the earlier day unchanged', async ({
  app,
  page,
}) => {
  await app.openAsNewUser();
  await app.logMeal({ name: 'Feast', kcal: 1900 });
  await page.clock.fastForward('12:00:00');
  await app.expectRingKcal('0');

  await app.pressButton('Settings');
  await app.pressButton(/^Goals/);
  await app.getField('Calorie target').fill('1800');
  await app.pressButton('Save');
  await expect(app.getText('1,800 kcal a day')).toBeVisible();
  await app.pressButton('Back');
  await expect(app.getRing()).toHaveAccessibleName('0 of 1,800 kcal');
  await app.pressButton('Previous day');
  await expect(app.getRing()).toHaveAccessibleName('1,900 of 2,000 kcal');
});
