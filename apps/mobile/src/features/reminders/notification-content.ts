import type { PlannedNotification } from '@meal-logging/domain/reminders';
import type { TFunction } from 'i18next';
import type { ScheduledNotification } from '../../services/notifications/notification-scheduler';

export function getNotificationChannel(
  kind: PlannedNotification['kind'],
  t: TFunction,
): ScheduledNotification['channel'] {
  return { id: kind, name: t(`reminders.notifications.${kind}.channel`) };
}

export function localizeNotification(
  { kind, triggerAt, url }: PlannedNotification,
  t: TFunction,
): ScheduledNotification {
  return {
    id: `${kind}-${triggerAt.getTime()}`,
    triggerAt,
    url,
    title: t(`reminders.notifications.${kind}.title`),
    body: t(`reminders.notifications.${kind}.body`),
    channel: getNotificationChannel(kind, t),
  };
}
