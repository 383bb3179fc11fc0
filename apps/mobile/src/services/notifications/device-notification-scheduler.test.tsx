import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createDeviceNotificationScheduler } from './device-notification-scheduler';

// An automatic mock would load the library, whose Android channel module jest-expo does not provide.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  cancelAllScheduledNotificationsAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const CHANNEL = { id: 'lunch', name: 'Lunch reminder' };
const TRIGGER_AT = new Date('2100-01-01T12:30:00Z');
const pendingRequests = new Map();

function createNotification(id, triggerAt = TRIGGER_AT) {
  return { id, triggerAt, title: 'Title', body: 'Body', url: '/', channel: CHANNEL };
}

function createResponse(url) {
  return { notification: { request: { content: { data: { url } } } } };
}

beforeEach(() => {
  jest.resetAllMocks();
  pendingRequests.clear();
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'granted' });
  Notifications.getAllScheduledNotificationsAsync.mockImplementation(async () => [
    ...pendingRequests.values(),
  ]);
  Notifications.scheduleNotificationAsync.mockImplementation(async (request) =>
    pendingRequests.set(request.identifier, request),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async (id) => pendingRequests.delete(id));
  Notifications.cancelAllScheduledNotificationsAsync.mockImplementation(async () => pendingRequests.clear());
});

it('schedules one-off date triggers, and skips a time that has passed', async () => {
  await createDeviceNotificationScheduler().replacePending([
    createNotification('past', new Date(0)),
    createNotification('a'),
  ]);
  expect([...pendingRequests.values()]).toEqual([
    {
      identifier: 'a',
      content: { title: 'Title', body: 'Body', sound: true, data: { url: '/' } },
      trigger: { type: 'date', date: TRIGGER_AT, channelId: 'lunch' },
    },
  ]);
});

it('applies only the differences between plans, in call order', async () => {
  const scheduler = createDeviceNotificationScheduler();
  const [first, second, third] = ['a', 'b', 'c'].map((id) => createNotification(id));
  await Promise.all(
    [
      [first, second],
      [second, third],
      [first, second],
    ].map(scheduler.replacePending),
  );
  expect([...pendingRequests.keys()].sort()).toEqual(['a', 'b']);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(4);
});

it('schedules a listed notification again in a new process', async () => {
  await createDeviceNotificationScheduler().replacePending([createNotification('a')]);
  await createDeviceNotificationScheduler().replacePending([createNotification('a')]);
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
});

it('clears a plan that is still being scheduled, and the delivered notifications', async () => {
  const scheduler = createDeviceNotificationScheduler();
  await Promise.all([scheduler.replacePending([createNotification('a')]), scheduler.clearAll()]);
  expect(pendingRequests.size).toBe(0);
  expect(Notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

it.each([
  [{ status: 'undetermined', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: true }, 'undetermined'],
  [{ status: 'denied', canAskAgain: false }, 'denied'],
])('reads %j as %s, and neither schedules nor prompts', async (status, expected) => {
  Notifications.getPermissionsAsync.mockResolvedValue(status);
  const scheduler = createDeviceNotificationScheduler();
  await scheduler.replacePending([createNotification('a')]);
  expect([await scheduler.getPermission(), pendingRequests.size]).toEqual([expected, 0]);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('creates a channel before the prompt, on Android only', async () => {
  Notifications.requestPermissionsAsync.mockImplementation(async () => {
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(
      Platform.OS === 'android' ? 1 : 0,
    );
    return { status: 'granted' };
  });
  expect(await createDeviceNotificationScheduler().requestPermission(CHANNEL)).toBe('granted');
});

it('shows a notification while the app is in the foreground', async () => {
  createDeviceNotificationScheduler();
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;
  expect(await handler.handleNotification()).toMatchObject({ shouldShowBanner: true });
});

it('reports the launching tap and later taps, and clears each', () => {
  const subscription = { remove: jest.fn() };
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('/reports?tab=week'));
  Notifications.addNotificationResponseReceivedListener.mockReturnValue(subscription);
  const listener = jest.fn();
  const unsubscribe = createDeviceNotificationScheduler().subscribeToTaps(listener);
  Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](createResponse('/'));
  unsubscribe();

  expect(listener.mock.calls).toEqual([['/reports?tab=week'], ['/']]);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(2);
  expect(subscription.remove).toHaveBeenCalled();
});
