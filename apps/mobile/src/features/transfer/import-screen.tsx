import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWR from 'swr';
import { getErrorCode } from '../../services/app-error';
import { ErrorBanner } from '../../ui/banner';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { LoadingState } from '../../ui/status-views';
import { loadTransfer } from './load-transfer';

export function ImportScreen(): ReactNode {
  const { t } = useTranslation();
  const { data: transfer, error, mutate } = useSWR('transferBundle', loadTransfer, { compare: Object.is });
  const header = <ScreenHeader title={t('transfer.import.title')} />;
  if (transfer) return <transfer.ImportFlow header={header} />;
  return (
    <Screen header={header}>
      {error ? (
        <ErrorBanner
          code={getErrorCode(error)}
          action={{ label: t('common.retry'), onPress: () => void mutate() }}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
