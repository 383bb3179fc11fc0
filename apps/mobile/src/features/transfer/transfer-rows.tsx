import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { ListRow } from '../../ui/list-row';
import { useShowToast } from '../../ui/toast';
import { useAsyncAction } from '../../ui/use-async-action';
import { useToday } from '../session/use-today';
import { loadTransfer } from './load-transfer';
import { useProgress } from './use-progress';
import { useTransferRepository } from './use-transfer-repository';

export function TransferRows(): ReactNode {
  const { t } = useTranslation();
  const { fileSharing } = useServices();
  const repository = useTransferRepository();
  const today = useToday();
  const showToast = useShowToast();
  const { percent, startTask } = useProgress();
  const sharing = useAsyncAction(fileSharing.share.bind(fileSharing));
  const preparation = useAsyncAction(async () => {
    const onProgress = startTask();
    const { exportDiary } = await loadTransfer();
    const file = await exportDiary(repository, today, onProgress);
    if (file) sharing.run(file);
    else showToast({ message: t('transfer.export.empty') });
  });

  return (
    <>
      <ListRow
        icon={Download}
        title={t('transfer.import.title')}
        subtitle={t('transfer.import.subtitle')}
        onPress={() => router.navigate('/settings/import')}
      />
      <ListRow
        icon={Upload}
        title={t('transfer.export.title')}
        subtitle={
          preparation.isPending ? t('transfer.export.progress', { percent }) : t('transfer.export.subtitle')
        }
        onPress={preparation.run}
      />
      <ErrorBanner code={preparation.errorCode ?? sharing.errorCode} />
    </>
  );
}
