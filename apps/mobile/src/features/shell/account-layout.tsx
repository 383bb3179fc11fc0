import { Redirect, Stack } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { LoadingState } from '../../ui/status-views';
import { ToastProvider } from '../../ui/toast';
import { DraftStoreProvider } from '../drafts/draft-store-provider';
import { SelectedDateProvider } from '../meals/selected-date';
import { AccountProvider } from '../session/account-provider';
import { useSessionStore } from '../session/session-context';
import { useRecords } from '../session/use-local-query';
import { useTokenRefresh } from '../session/use-token-refresh';
import { useStackOptions } from './use-stack-options';

function AccountStack(): ReactNode {
  useTokenRefresh();
  const screenOptions = useStackOptions();
  const goals = useRecords('goal');
  if (!goals) return <LoadingState />;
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

export const AccountLayout = observer(function AccountLayout(): ReactNode {
  const [account] = useSessionStore().accounts;
  if (!account) return <Redirect href="/welcome" />;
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
