import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../ui/screen';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { useAsyncAction } from '../../ui/use-async-action';
import { useAccount } from '../session/session-context';
import { SwitchAccountButton } from './switch-account-button';

/** Shown until the server has said whether the account has goals: Goal Setup would otherwise replace them. */
export const FirstSyncScreen = observer(function FirstSyncScreen(): ReactNode {
  const { t } = useTranslation();
  const { sync, token } = useAccount();
  const retry = useAsyncAction(() => sync.syncNow());
  const { errorCode } = sync;
  return (
    <Screen>
      {errorCode ? (
        <EmptyState
          headingLevel={1}
          icon={CloudOff}
          title={t('account.firstSync.failure')}
          message={t(errorCode === 'offline' ? 'account.firstSync.offline' : `errors.${errorCode}`)}
          action={
            token
              ? { label: t('common.retry'), isBusy: retry.isPending, onPress: retry.run }
              : { label: t('auth.signIn'), onPress: () => router.navigate('/sign-in') }
          }
        />
      ) : (
        <LoadingState message={t('account.firstSync.loading')} />
      )}
      <SwitchAccountButton />
    </Screen>
  );
});
