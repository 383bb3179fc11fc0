import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWRImmutable from 'swr/immutable';
import { Database } from '../../database/database';
import { LocalizationProvider } from '../../i18n/localization-provider';
import { useServices } from '../../services/services-provider';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { SessionStoreProvider } from '../session/session-context';
import { SessionStore } from '../session/session-store';
import { RecoveryScreen } from './recovery-screen';
import { useStackOptions } from './use-stack-options';

function StartupScreen({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      {isBlocked ? (
        <EmptyState
          headingLevel={1}
          icon={AppWindow}
          title={t('shell.otherTab.title')}
          message={t('shell.otherTab.message')}
        />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}

export function RootLayout(): ReactNode {
  const services = useServices();
  const screenOptions = useStackOptions();
  const [areFontsLoaded, fontError] = useFonts({ Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold });
  const [isBlocked, setIsBlocked] = useState(false);
  // The cache outlives this component, so recovering from a render error does not open the database twice.
  const {
    data: sessionStore,
    error,
    mutate,
  } = useSWRImmutable<SessionStore, unknown>([services.openSqlDriver], async () =>
    SessionStore.load(await Database.open(await services.openSqlDriver(() => setIsBlocked(true))), services),
  );

  return (
    <LocalizationProvider>
      <StatusBar style="auto" />
      {sessionStore && (areFontsLoaded || fontError) ? (
        <SessionStoreProvider value={sessionStore}>
          <Stack screenOptions={screenOptions} />
        </SessionStoreProvider>
      ) : error ? (
        <RecoveryScreen onRetry={() => void mutate()} />
      ) : (
        <StartupScreen isBlocked={isBlocked} />
      )}
    </LocalizationProvider>
  );
}
