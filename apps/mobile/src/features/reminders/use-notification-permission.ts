import type { PlannedNotification } from '@meal-logging/domain/reminders';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NotificationPermission } from '../../services/notifications/notification-scheduler';
import { useServices } from '../../services/services-provider';
import { useAsyncAction } from '../../ui/use-async-action';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { getNotificationChannel } from './notification-content';

interface PermissionState {
  /** Null while loading. */
  permission: NotificationPermission | null;
  requestPermission: (kind: PlannedNotification['kind']) => void;
}

export function useNotificationPermission(): PermissionState {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const [permission, setPermission] = useState<NotificationPermission | null>(null);
  const [wasRequested, setWasRequested] = useState(false);

  // The user may be returning from the system settings.
  useForegroundEffect(() => void notificationScheduler.getPermission().then(setPermission, console.warn));

  const request = useAsyncAction(async (kind: PlannedNotification['kind']) => {
    setPermission(await notificationScheduler.requestPermission(getNotificationChannel(kind, t)));
    setWasRequested(true);
  });

  return {
    // Android allows a second prompt, so it reports a first refusal as undetermined.
    permission: wasRequested && permission === 'undetermined' ? 'denied' : permission,
    requestPermission: request.run,
  };
}
