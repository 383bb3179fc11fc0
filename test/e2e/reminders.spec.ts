import type { AppDriver } from './support/app-driver.ts';
import { expect, test } from './support/fixtures.ts';
import { recordNotifications } from './support/notification-recorder.ts';

const LUNCH_TITLE = 'What’s for lunch?';
const WEEKLY_TITLE = 'Your weekly report is ready';

function getSwitch(app: AppDriver, name: string) {
  return app.page.getByRole('switch', { name });
}

/** Runs the clock across the minute before `instant`, so the timers that are due by then fire. */
async function advanceClock(app: AppDriver, instant: string) {
  await app.setTime(new Date(Date.parse(instant) - 60_000).toISOString());
  await app.page.clock.fastForward(60_000);
}

test('acceptance 8: the 12:30 PM lunch reminder fires and opens Home', async ({ app, page }) => {
  const notifications = await recordNotifications(page);
  await app.openAsNewUser();
  await app.pressButton('Settings');
  await app.pressButton(/^Reminders/);
  await expect(app.getText('only while the app is open')).toBeVisible();
  await getSwitch(app, 'Lunch reminder').click();
  await expect(app.getField('Hour')).toHaveValue('12');
  await expect(app.getField('Minute')).toHaveValue('30');
  await expect(app.getRadio('PM')).toBeChecked();
  await app.pressButton('Save');
  await expect(app.getText('Lunch 12:30 PM')).toBeVisible();

  await advanceClock(app, '2026-06-10T12:28:00Z');
  expect(await notifications.listTitles()).toEqual([]);
  await advanceClock(app, '2026-06-10T12:30:00Z');
  await expect.poll(notifications.listTitles).toEqual([LUNCH_TITLE]);
  await notifications.tapLatest();
  await expect(app.getRing()).toBeVisible();
  await expect(page).toHaveURL('/');

  await test.step('a lunch saved at 12:00 skips that day only', async () => {
    await advanceClock(app, '2026-06-11T12:00:00Z');
    await app.logMeal({ name: 'Soup', kcal: 300 });
    await app.pressButton('Pet');
    await expect(app.getText('1 of 3 · +20 xp')).toBeVisible();
    await advanceClock(app, '2026-06-11T12:30:00Z');
    expect(await notifications.listTitles()).toEqual([LUNCH_TITLE]);
    await advanceClock(app, '2026-06-12T12:00:00Z');
    await expect(app.getText('0 of 3 · +20 xp')).toBeVisible();
    await advanceClock(app, '2026-06-12T12:30:00Z');
    await expect.poll(notifications.listTitles).toEqual([LUNCH_TITLE, LUNCH_TITLE]);
    await notifications.tapLatest();
    await expect(app.getRing()).toBeVisible();
  });

  await test.step('the weekly notification opens the finished week', async () => {
    await advanceClock(app, '2026-06-15T08:00:00Z');
    await expect(app.getText('Day 5 of 7')).toBeVisible();
    await app.pressButton('Settings');
    await advanceClock(app, '2026-06-15T09:00:00Z');
    await expect.poll(notifications.listTitles).toEqual([LUNCH_TITLE, LUNCH_TITLE, WEEKLY_TITLE]);
    await notifications.tapLatest();
    await expect(page).toHaveURL(/\/reports\?.*tab=week/);
    await expect(app.getText('1 of 7 days logged')).toBeVisible();
  });
});

test('applies reminder edits only on Save, and explains a denied permission', async ({ app, context }) => {
  await context.grantPermissions([]);
  await app.openAsNewUser();
  await app.pressButton('Settings');
  await app.pressButton(/^Reminders/);
  await getSwitch(app, 'Dinner reminder').click();
  await expect(getSwitch(app, 'Dinner reminder')).toContainText('Allow notifications in system settings.');
  await app.pressButton('Back');
  await app.pressButton(/^Reminders/);
  await expect(getSwitch(app, 'Dinner reminder')).not.toBeChecked();

  await getSwitch(app, 'Dinner reminder').click();
  await app.getField('Minute').fill('75');
  await expect(app.getButton('Save')).toBeDisabled();
  await app.getField('Minute').fill('15');
  await getSwitch(app, 'Weekly email').click();
  await app.pressButton('Save');
  await expect(app.getText('Dinner 7:15 PM')).toBeVisible();
  await app.pressButton(/^Reminders/);
  await expect(getSwitch(app, 'Weekly notification')).toBeChecked();
  await expect(getSwitch(app, 'Weekly email')).not.toBeChecked();
});
