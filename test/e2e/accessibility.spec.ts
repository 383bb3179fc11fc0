import { createTestFood, createTestGoal, createTestMeal } from '@meal-logging/domain/test';
import { createFoodsCompletion } from '../../apps/server/test/fakes/fake-model-server.ts';
import { createTestPhoto } from '../../apps/server/test/test-photo.ts';
import { createTestEmail } from '../../apps/server/test/test-user.ts';
import { createAccessibilityChecker, listRoutes, setBrowserFontSize } from './support/accessibility.ts';
import { TEST_PASSWORD } from './support/app-driver.ts';
import { interceptProductLookups } from './support/barcode.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ contextOptions: { reducedMotion: 'reduce' }, permissions: [] });

const DIARY = {
  goal: [createTestGoal({ kcalTarget: 2759, dietTags: ['no_pork'] })],
  meal: [1400, 3100, 2350].map((kcal, index) =>
    createTestMeal({
      localDate: `2026-06-0${7 + index}`,
      foods: [createTestFood({ name: 'Mushroom risotto', kcal })],
    }),
  ),
  weight: [
    { localDate: '2026-06-02', weightKg: 78 },
    { localDate: '2026-06-09', weightKg: 76.5 },
  ],
};

const coveredRoutes = [];

/** `visit` must check each of `routes`. Its `check(name, text)` first waits for `text`. */
function testRoutes(title, routes, visit) {
  coveredRoutes.push(...routes);
  test(`no axe violation or clipped text in ${title}`, async ({ app, page }) => {
    test.slow();
    const { checkScreen, checkedRoutes } = await createAccessibilityChecker(page);
    async function check(name, text) {
      await expect(app.getText(text).first()).toBeVisible();
      await checkScreen(name);
    }
    async function open(buttonName, name, text) {
      await app.pressButton(buttonName);
      await check(name, text);
    }
    async function checkSheet(buttonName, name, text) {
      await open(buttonName, name, text);
      await page.keyboard.press('Escape');
    }
    await visit({ app, page, check, open, checkSheet });
    expect([...checkedRoutes]).toEqual(expect.arrayContaining(routes));
  });
}

test('every route file is covered', () => {
  expect(new Set(coveredRoutes)).toEqual(new Set(listRoutes()));
});

test("text follows the browser's text size setting", async ({ app, page }) => {
  await page.goto('/');
  await setBrowserFontSize(await page.context().newCDPSession(page), 32);
  await expect(app.getText('A calm food diary')).toHaveCSS('font-size', '32px');
});

const ONBOARDING_ROUTES = ['/+not-found', '/welcome', '/sign-in', '/sign-up', '/tutorial', '/goal-setup'];
testRoutes('onboarding', [...ONBOARDING_ROUTES, '/', '/reports'], async ({ app, page, check, open }) => {
  const email = createTestEmail();
  await page.goto('/+not-found');
  await check('not-found', 'Nothing here');
  await open('Go to Home', 'welcome', 'Snap it.');
  await app.signIn(email);
  await check('sign-in', 'don’t match');
  await app.pressButton('Back');
  await app.pressButton('Create account');
  await open('Create account', 'sign-up', 'Use 8 to 128');
  await app.getField('Email').fill(email);
  await app.getField('Password').fill(TEST_PASSWORD);
  await open('Create account', 'code', 'We sent a six-digit code');
  await page.evaluate(() => history.back());
  await expect(app.getField('Email')).toHaveValue(email);
  await app.pressButton('Create account');
  await expect(app.getField('Code')).toBeFocused();
  await app.getField('Code').fill(app.backend.inbox.getLatestCode(email));
  await page.route('**/sync', (route) => route.abort());
  await open('Confirm', 'first-sync', 'Couldn’t get your diary');
  await page.unroute('**/sync');
  await check('tutorial', 'Log with a photo');
  await app.pressButton('Skip');
  await open('Save', 'goal-setup', 'Choose one.');
  await app.fillProfile();
  await open('Back', 'discard-goal', 'Discard your changes?');
  await app.pressButton('Keep editing');
  await open('Save', 'home-empty', 'Log a meal to start');
  await open('Reports', 'report-empty', 'No meals logged yet');
});

testRoutes('Capture', ['/capture', '/'], async ({ app, page, check, open, checkSheet }) => {
  await interceptProductLookups(page.context());
  await app.openAsNewUser({ recordsByType: DIARY });
  await open('Add a meal', 'capture', 'You often have');
  await checkSheet('Quick add', 'quick-add', 'Name it');
  await open('Barcode', 'barcode', 'You can still type the digits');
  await app.getField('Barcode digits').fill('2000000000015');
  await check('barcode-unknown', 'A new one!');
  await open('Enter it from the label', 'manual-food', 'Copy the values');
  await expect(app.getField('Name')).toBeFocused();
  await page.keyboard.type('Granola');
  await page.keyboard.press('Escape');
  await app.pressButton('Discard');
  await page.keyboard.press('Escape');
  await app.choosePhotos([await createTestPhoto()]);
  app.backend.modelServer.enqueueResponse(createFoodsCompletion([]));
  await open('Analyze', 'analysis-failed', 'Couldn’t spot any food');
  await page.route('**/analyze', () => undefined);
  await open('Retry', 'analyzing', 'Looking at your meal');
  await app.pressButton('Cancel');
  await page.getByRole('checkbox', { name: /^Mushroom/ }).check();
  await app.getField('Search foods').fill('2 eggs, qwzx, no butter');
  await check('typed-meal', 'Not in the food list');
  await open('Close', 'keep-for-later', 'It will wait on Home');
  await open('Keep for later', 'home-unfinished', 'Unfinished');
  await checkSheet(/Today$/, 'calendar', 'Choose a day');
});

testRoutes('a meal', ['/review', '/', '/meals/[mealId]'], async ({ app, page, check, open, checkSheet }) => {
  await app.openAsNewUser();
  await app.analyzePhoto();
  await app.getField('Portion').fill('1234.5');
  await check('review', 'Estimated values');
  await checkSheet('Unit: g', 'units', 'Choose a unit');
  await checkSheet('Change food', 'change-food', 'Enter a food by hand');
  await app.pressButton(/^Lunch · /);
  await checkSheet(/^Date/, 'meal-time', 'June 2026');
  await app.pressButton('Add food');
  await app.enterFood({ name: 'Banana bread', kcal: 320 });
  await page.getByRole('checkbox', { name: 'Rename or edit' }).click();
  await app.getField('Protein').clear();
  await open('Save', 'review-invalid', 'One food needs a fix');
  await app.getField('Protein').fill('4');
  await app.pressButton('Add food');
  await app.getField('Search foods').fill('banana');
  await check('add-food', 'Your food');
  await checkSheet(/from your foods$/, 'remove-food', 'Search won’t find it');
  await page.keyboard.press('Escape');
  await open('Save', 'home', 'a bit over today');
  await open(/^Lunch 12:/, 'meal', 'Photo uploaded');
  await checkSheet('Add to favorites', 'favorite', 'Name');
  await checkSheet('Delete meal', 'delete-meal', 'Delete this meal?');
});

const TAB_ROUTES = ['/reports', '/weight', '/ideas', '/pet', '/share'];
testRoutes('the tabs', TAB_ROUTES, async ({ app, page, check, open, checkSheet }) => {
  await app.openAsNewUser({ recordsByType: DIARY });
  await open('Reports', 'report-week', 'Update your target?');
  await open(/^Monday, Jun 8/, 'report-day', 'a bit over that day');
  await page.getByRole('tab', { name: 'Month' }).click();
  await check('report-month', 'Day by day');
  await open('Weight log', 'weight', 'Weigh-ins');
  await checkSheet(/^Tuesday, Jun 9/, 'edit-weight', 'Edit weight');
  await app.pressButton('Back');
  await open('Ideas', 'ideas-empty', 'What sounds good?');
  await open('Suggest a meal', 'ideas', 'Estimated values');
  await app
    .getButton(/\d kcal Carbs/)
    .first()
    .click();
  await check('idea', 'What’s in it');
  await page.keyboard.press('Escape');
  await page.context().setOffline(true);
  await check('ideas-offline', 'your last ideas are here');
  await open('Pet', 'pet', 'Missions');
  await app.pressButton('Share your days');
  await page.getByRole('switch').click();
  await check('share', 'Daily average');
});

const SETTINGS_ROUTES = ['', '/goals', '/reminders', '/import', '/delete-account'].map(
  (path) => `/settings${path}`,
);
testRoutes('Settings', [...SETTINGS_ROUTES, '/paywall'], async ({ app, page, check, open, checkSheet }) => {
  await app.openAsNewUser({ recordsByType: { goal: [createTestGoal({ unitSystem: 'imperial' })] } });
  await open('Settings', 'settings', 'Free plan');
  await checkSheet('Switch account', 'accounts', 'Add account');
  await checkSheet('Sign out', 'sign-out', 'Sign out?');
  await open(/^Goals/, 'goals', 'Changes apply from today');
  await app.pressButton('Back');
  await open('See Premium plans', 'paywall', 'Yearly');
  await app.pressButton('Close');
  await app.pressButton(/^Reminders/);
  await page.getByRole('switch', { name: 'Lunch reminder' }).click();
  await check('reminders', 'Lunch time');
  await app.pressButton('Back');
  await open(/^Import diary/, 'import', 'Files that work');
  await app.chooseDiaryFile('Date,Food,Calories\n05/06/2026,Pretzel,1210\n06/06/2026,Soup,many\n');
  await app.getRadio('Jun 5, 2026').click();
  await check('import-preview', '1 skipped row');
  await checkSheet('Calories Calories', 'import-column', 'Column for Calories');
  await open('Import 1 meal', 'import-result', '1 meal imported');
  await app.pressButton('Back');
  await open('Delete account', 'delete-account', 'To keep a copy');
  await app.getField('Password').fill(TEST_PASSWORD);
  await open('Delete my account', 'confirm-deletion', 'Delete everything?');
  await open('Delete everything', 'account-deleted', 'Account deleted');
});
