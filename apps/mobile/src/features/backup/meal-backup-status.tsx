import type { Meal } from '@meal-logging/domain';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MealBackupState } from '../../database/backup-repository';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Icon, type IconSource } from '../../ui/icon';
import { useAccount } from '../session/session-context';
import { useLocalQuery } from '../session/use-local-query';

const STATE_ICONS: Record<MealBackupState, IconSource> = {
  rejected: CloudAlert,
  photoFailed: CloudAlert,
  photoPending: CloudUpload,
  pending: CloudUpload,
  photoUploaded: CloudCheck,
  backedUp: CloudCheck,
};

function useMealBackupState(meal: Meal): MealBackupState | undefined {
  return useLocalQuery(
    { name: 'mealBackupState', topics: ['meal', 'backup'], parameters: meal.id },
    ({ backup }) => backup.getMealState(meal.id),
  );
}

function isFailure(state: MealBackupState): state is 'rejected' | 'photoFailed' {
  return state === 'rejected' || state === 'photoFailed';
}

export function MealBackupStatus({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { sync } = useAccount();
  const state = useMealBackupState(meal);
  if (!state) return null;
  if (isFailure(state)) {
    return (
      <Banner
        tone="attention"
        icon={STATE_ICONS[state]}
        message={t(`backup.mealFailures.${state}`)}
        action={{ label: t('common.retry'), onPress: () => void sync.syncNow() }}
      />
    );
  }
  return (
    <Badge
      icon={STATE_ICONS[state]}
      label={t(`backup.mealStates.${state}`, { count: meal.photos.length })}
      color="textMuted"
      background="surface"
      style={styles.badge}
    />
  );
}

/** Sits below its parent, so that it moves nothing when it disappears. A meal that is backed up has none. */
export function MealBackupIcon({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const state = useMealBackupState(meal);
  if (!state || state === 'backedUp' || state === 'photoUploaded') return null;
  return (
    <View
      accessible
      role="img"
      aria-label={t(`backup.mealStates.${state}`, { count: meal.photos.length })}
      style={styles.icon}
    >
      <Icon source={STATE_ICONS[state]} color={isFailure(state) ? 'attention' : 'textMuted'} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
  icon: { position: 'absolute', top: '100%', right: 0 },
});
