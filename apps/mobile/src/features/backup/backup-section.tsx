import { createMealTime, getWallTime } from '@meal-logging/domain';
import { router } from 'expo-router';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useColors } from '../../ui/theme';
import { useAsyncAction } from '../../ui/use-async-action';
import { MealThumbnail } from '../meals/meal-thumbnail';
import { summarizeFoodNames } from '../meals/summarize-food-names';
import { useAccount } from '../session/session-context';
import { useLocalQuery } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { describeUnsyncedData } from './describe-unsynced-data';
import { useSyncStateField, useUnsyncedCounts } from './use-backup-queries';

function StatusRow(): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const counts = useUnsyncedCounts();
  const backedUpAt = useSyncStateField('backedUpAt');
  if (!counts || backedUpAt === undefined)
    return <ListRow icon={CloudUpload} title={t('common.loading')} subtitle=" " />;

  // A draft is never backed up, so it is not waiting.
  const items = describeUnsyncedData({ ...counts, drafts: 0 }, t, formatter);
  const backupTime = backedUpAt && createMealTime(backedUpAt);
  return (
    <ListRow
      icon={items ? CloudUpload : CloudCheck}
      title={items ? t('backup.waiting', { items }) : t('backup.complete')}
      subtitle={
        backupTime
          ? t('backup.lastBackup', {
              date: formatter.formatRelativeDate(backupTime.localDate, today),
              time: formatter.formatTime(getWallTime(backupTime).time),
            })
          : t('backup.noBackup')
      }
    />
  );
}

function RejectionRows(): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const today = useToday();
  const rejections = useLocalQuery({ name: 'rejections', topics: ['outbox', 'backup'] }, ({ backup }) =>
    backup.getRejections(),
  );
  if (!rejections?.count) return null;
  return (
    <>
      <ListRow
        icon={CloudAlert}
        tone="attention"
        title={t('backup.rejected', { count: rejections.count })}
        subtitle={t('backup.rejectedHint')}
      />
      {rejections.meals.map((meal) => (
        <ListRow
          key={meal.id}
          leading={<MealThumbnail meal={meal} />}
          title={`${t(`meals.slots.${meal.slot}`)} · ${formatRelativeDate(meal.localDate, today)}`}
          subtitle={summarizeFoodNames(meal.foods, t)}
          onPress={() => router.navigate(`/meals/${meal.id}`)}
        />
      ))}
    </>
  );
}

export const BackupSection = observer(function BackupSection(): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { sync, token } = useAccount();
  const isRestoring = useSyncStateField('pullProgress') === 'partial';
  const backup = useAsyncAction(() => sync.syncNow());
  const { errorCode } = sync;
  return (
    <Card isList title={t('backup.title')}>
      <StatusRow />
      {isRestoring && <ListRow icon={CloudDownload} title={t('backup.restoring')} />}
      <RejectionRows />
      <ListRow
        icon={RefreshCw}
        title={t(token ? 'backup.start' : 'backup.signIn')}
        subtitle={
          errorCode ? t(errorCode === 'offline' ? 'backup.offline' : `errors.${errorCode}`) : undefined
        }
        trailing={backup.isPending && <ActivityIndicator aria-hidden color={colors.primary} />}
        onPress={token ? backup.run : () => router.navigate('/sign-in')}
      />
    </Card>
  );
});
