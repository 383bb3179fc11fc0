import { formatLocalDate } from '@meal-logging/domain';
import { getPlanningRange, planNotifications } from '@meal-logging/domain/reminders';
import { router } from 'expo-router';
import { when } from 'mobx';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getDeviceTimeZone } from '../../services/device/time-zone';
import { useServices } from '../../services/services-provider';
import { useForegroundEffect } from '../../ui/use-foreground-effect';
import { useMinuteEffect } from '../../ui/use-minute-effect';
import { useSelectedDate } from '../meals/selected-date';
import { useLoggedDayRepository } from '../pet/use-logged-day-repository';
import { useAccount, useSessionStore } from '../session/session-context';
import { useLocalQuery } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { localizeNotification } from './notification-content';
import { useSettings } from './use-settings';

function useNotificationSchedule(): void {
  const { t } = useTranslation();
  const { notificationScheduler } = useServices();
  const repository = useLoggedDayRepository();
  const settings = useSettings();
  const today = useToday();
  const [timeZone, setTimeZone] = useState(getDeviceTimeZone);
  const loggedDays = useLocalQuery({ name: 'notificationDays', topics: ['meal'], parameters: today }, () =>
    repository.listWithImported(getPlanningRange(today)),
  );

  const updateSchedule = useCallback(() => {
    if (!settings || !loggedDays) return;
    const plan = planNotifications(settings, loggedDays, new Date());
    notificationScheduler
      .replacePending(plan.map((notification) => localizeNotification(notification, t)))
      .catch(console.warn);
  }, [settings, loggedDays, notificationScheduler, t]);

  useEffect(updateSchedule, [updateSchedule, timeZone]);
  useForegroundEffect(updateSchedule);
  // Android and browsers send no event when the time zone changes.
  useMinuteEffect(() => setTimeZone(getDeviceTimeZone()));
}

/** Unmounting alone cancels nothing: Android also unmounts the app when it destroys the activity. */
function useNotificationCleanup(): void {
  const { notificationScheduler } = useServices();
  const sessionStore = useSessionStore();
  const { userId } = useAccount();
  useEffect(
    () => () => {
      when(
        () => sessionStore.accounts[0]?.userId !== userId,
        () => void notificationScheduler.clearAll().catch(console.warn),
      );
    },
    [notificationScheduler, sessionStore, userId],
  );
}

function useNotificationTaps(): void {
  const { notificationScheduler } = useServices();
  const { selectDate } = useSelectedDate();
  useEffect(
    () =>
      notificationScheduler.subscribeToTaps((url) => {
        // Home may have been left on an earlier day, where the next meal would then be logged.
        selectDate(formatLocalDate(new Date()));
        if (router.canDismiss()) router.dismissAll();
        router.navigate(url);
      }),
    [notificationScheduler, selectDate],
  );
}

/** Keeps the pending notifications equal to the active account's plan, and opens the route of a tapped one. */
export function useNotifications(): void {
  useNotificationSchedule();
  useNotificationCleanup();
  useNotificationTaps();
}
