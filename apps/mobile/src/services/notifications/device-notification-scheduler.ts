import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from './notification-scheduler';

/** Before its first prompt, Android 13 reports `denied` together with `canAskAgain`. */
function convertPermission({
  status,
  canAskAgain,
}: Notifications.NotificationPermissionsStatus): NotificationPermission {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

async function getPermission(): Promise<NotificationPermission> {
  return convertPermission(await Notifications.getPermissionsAsync());
}

async function createChannel({ id, name }: ScheduledNotification['channel']): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(id, {
    name,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function scheduleNotification({
  id,
  triggerAt,
  title,
  body,
  url,
  channel,
}: ScheduledNotification): Promise<void> {
  await createChannel(channel);
  // iOS rejects a trigger whose time has passed since it was planned.
  if (triggerAt <= new Date()) return;
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, sound: true, data: { url } },
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      date: triggerAt,
      channelId: channel.id,
    },
  });
}

function subscribeToTaps(listener: (url: string) => void): () => void {
  function reportTap(response: Notifications.NotificationResponse | null): void {
    if (!response) return;
    // The library keeps the last response, which the next account's subscription would receive again.
    Notifications.clearLastNotificationResponse();
    const url = response.notification.request.content.data?.url;
    if (typeof url === 'string') listener(url);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(reportTap);
  reportTap(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  const mutex = new Mutex();
  // A force stop on Android removes the alarms but not the library's list of them, so each process
  // schedules every notification once. A request replaces an earlier one with the same identifier.
  const scheduledIds = new Set<string>();

  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  async function replacePending(notifications: readonly ScheduledNotification[]): Promise<void> {
    // Cancellation comes first, so the count never passes the 64 that iOS keeps.
    const retainedIds = new Set<string>();
    for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
      if (notifications.some(({ id }) => id === identifier)) retainedIds.add(identifier);
      else await Notifications.cancelScheduledNotificationAsync(identifier);
    }
    if ((await getPermission()) !== 'granted') return;
    for (const notification of notifications) {
      if (retainedIds.has(notification.id) && scheduledIds.has(notification.id)) continue;
      await scheduleNotification(notification);
      scheduledIds.add(notification.id);
    }
  }

  return {
    requiresOpenApp: false,
    getPermission,
    subscribeToTaps,
    async requestPermission(channel) {
      await createChannel(channel);
      return convertPermission(
        await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
      );
    },
    replacePending: (notifications) => mutex.runExclusive(() => replacePending(notifications)),
    clearAll: () =>
      mutex.runExclusive(async () => {
        await Notifications.cancelAllScheduledNotificationsAsync();
        await Notifications.dismissAllNotificationsAsync();
      }),
  };
}
