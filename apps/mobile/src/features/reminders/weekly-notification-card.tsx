import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';
import { useAccount } from '../session/session-context';
import { useLocalValue } from '../session/use-local-query';
import { useNotificationPermission } from './use-notification-permission';
import { useSettings } from './use-settings';

const ANSWERED_KEY = 'weeklyNotificationAnswered';

/** The weekly notification starts on, so no toggle ever asks for its permission. This card asks once. */
export function WeeklyNotificationCard(): ReactNode {
  const { t } = useTranslation();
  const { requiresOpenApp } = useServices().notificationScheduler;
  const { localValues } = useAccount().repositories;
  const { permission, requestPermission } = useNotificationPermission();
  const isEnabled = useSettings()?.weeklyReport;
  const isUnanswered = useLocalValue<boolean>(ANSWERED_KEY) === null;
  const answer = useAsyncAction(async (isAllowed: boolean) => {
    if (isAllowed) requestPermission('weeklyReport');
    await localValues.put(ANSWERED_KEY, true);
  });
  if (requiresOpenApp || !isEnabled || !isUnanswered || permission !== 'undetermined') return null;

  return (
    <Card>
      <Text variant="label" headingLevel={2}>
        {t('reminders.invitation.title')}
      </Text>
      <Text color="textMuted">{t('reminders.invitation.message')}</Text>
      <ErrorBanner code={answer.errorCode} />
      <View style={layout.tightStack}>
        <Button
          variant="secondary"
          label={t('reminders.invitation.accept')}
          onPress={() => answer.run(true)}
        />
        <Button variant="plain" label={t('reminders.invitation.decline')} onPress={() => answer.run(false)} />
      </View>
    </Card>
  );
}
