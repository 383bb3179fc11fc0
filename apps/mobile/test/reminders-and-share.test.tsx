import { addLocalDays, DEFAULT_SETTINGS, formatLocalDate } from '@meal-logging/domain';
import { createTestMeal } from '@meal-logging/domain/test';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, renderApp, seedAccount } from './render-app';
import { createTestServices } from './test-services';

jest.mock('react-native-view-shot', () => ({ captureRef: async () => 'iVBORw==' }));

it('opens the weekly report from a cold start, then shares the card', async () => {
  const services = await createTestServices();
  const { records } = await seedAccount(services);
  const date = addLocalDays(formatLocalDate(new Date()), -7);
  await records.put('meal', createTestMeal({ localDate: date }));
  services.notificationScheduler.launchUrl = `/reports?tab=week&date=${date}`;
  renderApp(services);
  expect(await screen.findByText('1 of 7 days logged')).toBeOnTheScreen();

  await pressButton('Pet');
  await pressButton('Share your days');
  expect(await screen.findByText('1 day')).toBeOnTheScreen();
  await pressButton('Share');
  expect(services.fileSharing.sharedFiles).toMatchObject([
    { mimeType: 'image/png', bytes: Uint8Array.of(0x89, 0x50, 0x4e, 0x47) },
  ]);
});

it('asks for permission at the toggle, schedules on Save, and keeps the schedule when the app unmounts', async () => {
  const services = await createTestServices();
  const scheduler = services.notificationScheduler;
  await seedAccount(services);
  renderApp(services, '/settings/reminders');
  const toggle = await screen.findByRole('switch', { name: /Dinner reminder/ });
  expect(scheduler.permission).toBe('undetermined');
  await act(async () => fireEvent.press(toggle));
  expect([scheduler.permission, scheduler.pendingNotifications]).toEqual(['granted', []]);

  await pressButton('Save');
  await waitFor(() => expect(scheduler.pendingNotifications.length).toBeGreaterThanOrEqual(27));
  screen.unmount();
  expect(scheduler.pendingNotifications[0]).toMatchObject({ title: 'What’s for dinner?', url: '/' });
});

it("cancels the previous account's reminders at a switch and at sign-out", async () => {
  const services = await createTestServices();
  const listChannelIds = () => [
    ...new Set(services.notificationScheduler.pendingNotifications.map(({ channel }) => channel.id)),
  ];
  for (const slot of ['lunch', 'dinner']) {
    const { records } = await seedAccount(services, `${slot}@example.com`);
    await records.put('settings', { ...DEFAULT_SETTINGS, [`${slot}Enabled`]: true });
  }
  renderApp(services, '/settings');
  await waitFor(() => expect(listChannelIds()).toEqual(['dinner']));

  await pressButton(/Switch account/);
  await pressButton(/lunch@example.com/);
  await waitFor(() => expect(listChannelIds()).toEqual(['lunch']));

  for (const expectedChannelIds of [['dinner'], []]) {
    await pressButton('Settings');
    await pressButton('Sign out');
    await act(async () => fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1)));
    await waitFor(() => expect(listChannelIds()).toEqual(expectedChannelIds));
  }
});
