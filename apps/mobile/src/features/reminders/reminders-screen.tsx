import type { Settings } from '@meal-logging/domain';
import { REMINDER_SLOTS, WEEKLY_REPORT_TIME, type ReminderSlot } from '@meal-logging/domain/reminders';
import BellOff from 'lucide-react-native/icons/bell-off';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Mail from 'lucide-react-native/icons/mail';
import Moon from 'lucide-react-native/icons/moon';
import Sun from 'lucide-react-native/icons/sun';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/services-provider';
import { Banner, ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { Screen } from '../../ui/screen';
import { navigateBack, ScreenHeader } from '../../ui/screen-header';
import { LoadingState } from '../../ui/status-views';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { spacing } from '../../ui/theme';
import { TimePicker } from '../../ui/time-picker';
import { useAsyncAction } from '../../ui/use-async-action';
import { useAccount } from '../session/session-context';
import { useNotificationPermission } from './use-notification-permission';
import { useSettings } from './use-settings';

const SLOT_ICONS = { lunch: Sun, dinner: Moon };

function RemindersForm({ savedSettings }: { savedSettings: Settings }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const { email, repositories } = useAccount();
  const { requiresOpenApp } = useServices().notificationScheduler;
  const { permission, requestPermission } = useNotificationPermission();
  // Only edited fields are held, so Save keeps a change that sync delivered meanwhile, such as an unsubscribe.
  const [changes, setChanges] = useState<Partial<Settings>>({});
  const [invalidTimes, setInvalidTimes] = useState({ lunch: false, dinner: false });
  const settings = { ...savedSettings, ...changes };
  const hasNotifications = settings.weeklyReport || REMINDER_SLOTS.some((slot) => settings[`${slot}Enabled`]);
  const deniedHint = permission === 'denied' ? t('reminders.permission.denied') : undefined;

  const save = useAsyncAction(async () => {
    if (Object.keys(changes).length > 0) await repositories.records.put('settings', settings);
    navigateBack();
  });

  function renderReminder(slot: ReminderSlot): ReactNode {
    const isEnabled = settings[`${slot}Enabled`];
    return (
      <>
        <SwitchRow
          icon={SLOT_ICONS[slot]}
          title={t(`reminders.meals.${slot}.toggle`)}
          subtitle={deniedHint ?? t('reminders.meals.hint')}
          isOn={isEnabled}
          onChange={(isOn) => {
            setChanges({ ...changes, [`${slot}Enabled`]: isOn });
            setInvalidTimes({ ...invalidTimes, [slot]: false });
            if (isOn) requestPermission(slot);
          }}
        />
        {isEnabled && (
          <View style={styles.timePicker}>
            <TimePicker
              label={t(`reminders.meals.${slot}.time`)}
              initialTime={settings[`${slot}Time`]}
              onChange={(clockTime) => {
                setInvalidTimes({ ...invalidTimes, [slot]: clockTime === null });
                if (clockTime) setChanges({ ...changes, [`${slot}Time`]: clockTime });
              }}
            />
          </View>
        )}
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title={t('reminders.title')} />}
      footer={
        <>
          <ErrorBanner code={save.errorCode} />
          <Button
            label={t('common.save')}
            isDisabled={invalidTimes.lunch || invalidTimes.dinner}
            isBusy={save.isPending}
            onPress={save.run}
          />
        </>
      }
    >
      {requiresOpenApp && <Banner message={t('reminders.browserLimit')} />}
      <Card isList title={t('reminders.meals.title')}>
        {renderReminder('lunch')}
        <Divider />
        {renderReminder('dinner')}
      </Card>
      <Card isList title={t('reminders.weekly.title')}>
        <SwitchRow
          icon={ChartColumn}
          title={t('reminders.weekly.notification')}
          subtitle={
            deniedHint ?? t('reminders.weekly.notificationHint', { time: formatTime(WEEKLY_REPORT_TIME) })
          }
          isOn={settings.weeklyReport}
          onChange={(weeklyReport) => {
            setChanges({ ...changes, weeklyReport });
            if (weeklyReport) requestPermission('weeklyReport');
          }}
        />
        <Divider />
        <SwitchRow
          icon={Mail}
          title={t('reminders.weekly.email')}
          subtitle={t('reminders.weekly.emailHint', { email })}
          isOn={settings.weeklyEmail}
          onChange={(weeklyEmail) => setChanges({ ...changes, weeklyEmail })}
        />
      </Card>
      <Text variant="caption" color="textMuted" style={styles.note}>
        {t('reminders.weekly.condition')}
      </Text>
      {permission === 'undetermined' && hasNotifications && (
        <Banner
          icon={BellOff}
          message={t('reminders.permission.undetermined')}
          action={{
            label: t('reminders.permission.allow'),
            onPress: () => requestPermission('weeklyReport'),
          }}
        />
      )}
      {permission === 'denied' && !requiresOpenApp && (
        <Banner
          icon={BellOff}
          message={t('reminders.permission.blocked')}
          action={{ label: t('common.openSettings'), onPress: () => void Linking.openSettings() }}
        />
      )}
    </Screen>
  );
}

export function RemindersScreen(): ReactNode {
  const settings = useSettings();
  return settings ? <RemindersForm savedSettings={settings} /> : <LoadingState />;
}

const styles = StyleSheet.create({
  timePicker: { paddingBottom: spacing.md },
  note: { paddingHorizontal: spacing.lg },
});
