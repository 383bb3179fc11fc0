import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { Text } from '../../ui/text';
import { AccountSection } from '../account/account-section';
import { BackupSection } from '../backup/backup-section';
import { SubscriptionSection } from '../billing/subscription-section';
import { useGoal } from '../goals/use-goal';
import { RemindersRow } from '../reminders/reminders-row';
import { useToday } from '../session/use-today';
import { TransferRows } from '../transfer/transfer-rows';

const CREDIT_KEYS = ['usda', 'openFoodFacts', 'model'] as const;

export const SettingsScreen = memo(function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { kcalTarget } = useGoal(useToday());
  return (
    <Screen header={<ScreenHeader title={t('settings.title')} />}>
      <Card isList title={t('settings.diary')}>
        <ListRow
          icon={Target}
          title={t('goals.editTitle')}
          subtitle={t('settings.goalsSummary', { kcal: formatKcal(kcalTarget) })}
          onPress={() => router.navigate('/settings/goals')}
        />
        <RemindersRow />
        <TransferRows />
      </Card>
      <SubscriptionSection />
      <BackupSection />
      <AccountSection />
      <Card title={t('settings.disclaimer')}>
        <Text variant="caption">{t('common.disclaimer')}</Text>
      </Card>
      <Card title={t('settings.credits.title')}>
        {CREDIT_KEYS.map((key) => (
          <Text key={key} variant="caption">
            {t(`settings.credits.${key}`)}
          </Text>
        ))}
      </Card>
    </Screen>
  );
});
