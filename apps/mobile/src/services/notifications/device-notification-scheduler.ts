import type { NotificationScheduler } from './notification-scheduler';

export function createDeviceNotificationScheduler(): NotificationScheduler {
  return {};
}
