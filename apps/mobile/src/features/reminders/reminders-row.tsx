import { REMINDER_SLOTS } from '@meal-logging/domain/reminders';
import { router } from 'expo-router';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { ListRow } from '../../ui/list-row';
import { useSettings } from './use-settings';

export function RemindersRow(): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const settings = useSettings();
  const summary =
    settings &&
    REMINDER_SLOTS.filter((slot) => settings[`${slot}Enabled`])
      .map((slot) =>
        t('reminders.summaryItem', {
          slot: t(`meals.slots.${slot}`),
          time: formatTime(settings[`${slot}Time`]),
        }),
      )
      .join(' · ');
  return (
    <ListRow
      icon={Bell}
      title={t('reminders.title')}
      subtitle={summary === '' ? t('reminders.summaryWithoutMeals') : summary}
      onPress={() => router.navigate('/settings/reminders')}
    />
  );
}
