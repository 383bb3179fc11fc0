import type { ErrorBoundaryProps } from 'expo-router';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LocalizationProvider } from '../../i18n/localization-provider';
import { MessageScreen } from '../../ui/message-screen';

export function RecoveryScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={LifeBuoy}
      title={t('shell.recovery.title')}
      message={t('shell.recovery.message')}
      action={{ label: t('shell.recovery.action'), onPress: onRetry }}
    />
  );
}

/** Replaces the root layout, so it needs its own LocalizationProvider. */
export function RootErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <LocalizationProvider>
      <RecoveryScreen onRetry={retry} />
    </LocalizationProvider>
  );
}
