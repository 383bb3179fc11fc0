import { createNanoEvents } from 'nanoevents';
import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from './notification-scheduler';

/** A timer pauses while the computer sleeps, so the clock is read again at least this often. */
const MAX_TIMER_DELAY_MS = 60_000;
/** A lunch reminder is of no use when the computer wakes in the evening. */
const MAX_DELIVERY_DELAY_MS = 60 * 60_000;

function isSupported(): boolean {
  return typeof Notification !== 'undefined';
}

function getPermission(): NotificationPermission {
  if (!isSupported()) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export function createDeviceNotificationScheduler(): NotificationScheduler {
  const emitter = createNanoEvents<{ tap: (url: string) => void }>();
  const deliveredNotifications: Notification[] = [];
  let pendingNotifications: readonly ScheduledNotification[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function showNotification({ id, title, body, url }: ScheduledNotification): void {
    const notification = new Notification(title, { body, tag: id });
    deliveredNotifications.push(notification);
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      emitter.emit('tap', url);
    });
  }

  /** Also delivers what is due in the outgoing list: a new plan omits a time that passed just before its timer ran. */
  function replacePending(notifications: readonly ScheduledNotification[]): void {
    const now = Date.now();
    const getDelayMs = ({ triggerAt }: ScheduledNotification): number => triggerAt.getTime() - now;
    const dueNotifications = pendingNotifications.filter(
      (notification) => getDelayMs(notification) <= 0 && getDelayMs(notification) >= -MAX_DELIVERY_DELAY_MS,
    );
    pendingNotifications = notifications.filter((notification) => getDelayMs(notification) > 0);
    clearTimeout(timer);
    if (pendingNotifications.length > 0) {
      const delayMs = Math.min(MAX_TIMER_DELAY_MS, ...pendingNotifications.map(getDelayMs));
      timer = setTimeout(() => replacePending(pendingNotifications), delayMs);
    }
    if (getPermission() === 'granted') dueNotifications.forEach(showNotification);
  }

  return {
    requiresOpenApp: true,
    getPermission: async () => getPermission(),
    async requestPermission() {
      if (isSupported()) await Notification.requestPermission();
      return getPermission();
    },
    replacePending: async (notifications) => replacePending(notifications),
    async clearAll() {
      pendingNotifications = [];
      clearTimeout(timer);
      deliveredNotifications.splice(0).forEach((notification) => notification.close());
    },
    subscribeToTaps: (listener) => emitter.on('tap', listener),
  };
}
