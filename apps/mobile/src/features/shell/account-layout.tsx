import { Redirect, Stack, useFocusEffect, useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { observer } from 'mobx-react-lite';
import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { cacheAppFiles } from '../../services/storage/cache-app-files';
import { LoadingState } from '../../ui/status-views';
import { ToastProvider } from '../../ui/toast';
import { DeletionNoticeScreen } from '../account/deletion-notice-screen';
import { FirstSyncScreen } from '../account/first-sync-screen';
import { useSyncStateField } from '../backup/use-backup-queries';
import { DraftStoreProvider } from '../drafts/draft-store-provider';
import { SelectedDateProvider } from '../meals/selected-date';
import { AccountProvider } from '../session/account-provider';
import { useSessionStore } from '../session/session-context';
import { useBackgroundSync } from '../session/use-background-sync';
import { useRecords } from '../session/use-local-query';
import { useStackOptions } from './use-stack-options';

function AccountStack(): ReactNode {
  const screenOptions = useStackOptions();
  // Queries run in this order, so pulled goals are loaded before `pullProgress` can open the tutorial.
  const goals = useRecords('goal');
  const pullProgress = useSyncStateField('pullProgress');
  if (!goals || pullProgress === undefined) return <LoadingState />;
  if (goals.length === 0 && (pullProgress ?? 'none') === 'none') return <FirstSyncScreen />;
  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Protected guard={goals.length > 0}>
        <Stack.Screen name="(diary)" />
      </Stack.Protected>
      <Stack.Protected guard={goals.length === 0}>
        <Stack.Screen name="tutorial" />
        <Stack.Screen name="goal-setup" />
      </Stack.Protected>
    </Stack>
  );
}

/** Replaces this route with a new one, which drops the previous account's screens and their parameters. */
function NavigationReset(): null {
  const navigation = useNavigation();
  useFocusEffect(
    useCallback(
      () => navigation.dispatch(CommonActions.reset({ routes: [{ name: '(account)' }] })),
      [navigation],
    ),
  );
  return null;
}

/** One instance serves one account: the one that is active when it mounts. */
export const AccountLayout = observer(function AccountLayout(): ReactNode {
  const { accounts, deletedEmail } = useSessionStore();
  const [account] = accounts;
  const [mountedUserId] = useState(account?.userId);
  useBackgroundSync(accounts);
  useEffect(() => {
    if (mountedUserId) cacheAppFiles();
  }, [mountedUserId]);
  if (deletedEmail !== null) return <DeletionNoticeScreen email={deletedEmail} />;
  if (!account) return <Redirect href="/welcome" />;
  if (account.userId !== mountedUserId) return <NavigationReset />;
  return (
    <AccountProvider key={account.userId} account={account}>
      <ToastProvider>
        <SelectedDateProvider>
          <DraftStoreProvider>
            <AccountStack />
          </DraftStoreProvider>
        </SelectedDateProvider>
      </ToastProvider>
    </AccountProvider>
  );
});
