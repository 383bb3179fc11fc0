import type {
  NotificationPermission,
  NotificationScheduler,
  ScheduledNotification,
} from '../../src/services/notifications/notification-scheduler';

export class FakeNotificationScheduler implements NotificationScheduler {
  readonly requiresOpenApp = false;
  permission: NotificationPermission = 'undetermined';
  pendingNotifications: readonly ScheduledNotification[] = [];
  /** The route of the notification that launched the app. */
  launchUrl: string | null = null;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = 'granted';
    return this.permission;
  }

  async replacePending(notifications: readonly ScheduledNotification[]) {
    this.pendingNotifications = notifications;
  }

  async clearAll() {
    this.pendingNotifications = [];
  }

  subscribeToTaps(listener: (url: string) => void) {
    if (this.launchUrl) listener(this.launchUrl);
    this.launchUrl = null;
    return () => undefined;
  }
}
