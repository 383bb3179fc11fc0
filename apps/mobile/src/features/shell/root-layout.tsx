import { Nunito_500Medium } from '@expo-google-fonts/nunito/500Medium';
import { Nunito_700Bold } from '@expo-google-fonts/nunito/700Bold';
import { Nunito_800ExtraBold } from '@expo-google-fonts/nunito/800ExtraBold';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import AppWindow from 'lucide-react-native/icons/app-window';
import Lock from 'lucide-react-native/icons/lock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useSWRImmutable from 'swr/immutable';
import { Database } from '../../database/database';
import { LocalizationProvider } from '../../i18n/localization-provider';
import { useServices } from '../../services/services-provider';
import { MessageScreen } from '../../ui/message-screen';
import { Screen } from '../../ui/screen';
import { LoadingState } from '../../ui/status-views';
import { SessionStoreProvider } from '../session/session-context';
import { SessionStore } from '../session/session-store';
import { RecoveryScreen } from './recovery-screen';
import { useStackOptions } from './use-stack-options';

function StartupScreen({ isBlocked }: { isBlocked: boolean }): ReactNode {
  const { t } = useTranslation();
  return isBlocked ? (
    <MessageScreen icon={AppWindow} title={t('shell.otherTab.title')} message={t('shell.otherTab.message')} />
  ) : (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

function InsecureConnectionScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Lock}
      title={t('insecureConnection.title')}
      message={t('insecureConnection.message')}
    />
  );
}

function RootStack({ areFontsLoading }: { areFontsLoading: boolean }): ReactNode {
  const services = useServices();
  const screenOptions = useStackOptions();
  const [isBlocked, setIsBlocked] = useState(false);

  async function loadSessionStore(): Promise<SessionStore> {
    const driver = await services.openSqlDriver(() => setIsBlocked(true));
    return SessionStore.load(await Database.open(driver), services);
  }

  // The cache outlives this component, so recovering from a render error does not open the database twice.
  const session = useSWRImmutable<SessionStore, unknown>([services.openSqlDriver], loadSessionStore, {
    onError: (error) => console.error(error),
  });

  if (session.error) return <RecoveryScreen onRetry={() => void session.mutate()} />;
  if (!session.data || areFontsLoading) return <StartupScreen isBlocked={isBlocked} />;
  return (
    <SessionStoreProvider value={session.data}>
      <Stack screenOptions={screenOptions} />
    </SessionStoreProvider>
  );
}

export function RootLayout(): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({ Nunito_500Medium, Nunito_700Bold, Nunito_800ExtraBold });
  // A browser has no file system or Web Locks over plain HTTP. The property is undefined on a phone.
  const isInsecure = globalThis.isSecureContext === false;
  return (
    <LocalizationProvider>
      <StatusBar style="auto" />
      {isInsecure ? (
        <InsecureConnectionScreen />
      ) : (
        <RootStack areFontsLoading={!areFontsLoaded && !fontError} />
      )}
    </LocalizationProvider>
  );
}
