import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { ErrorBanner } from '../../ui/banner';
import { ConfirmDialog } from '../../ui/sheet';
import { useAsyncAction } from '../../ui/use-async-action';
import { describeUnsyncedData } from '../backup/describe-unsynced-data';
import { useUnsyncedCounts } from '../backup/use-backup-queries';
import { useAccount, useSessionStore } from '../session/session-context';

export function SignOutDialog({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const account = useAccount();
  const sessionStore = useSessionStore();
  const counts = useUnsyncedCounts();
  const signOut = useAsyncAction(() => sessionStore.signOut(account));
  useEffect(() => void account.sync.syncNow(), [account.sync]);
  if (!counts) return null;

  const items = describeUnsyncedData(counts, t, formatter);
  return (
    <ConfirmDialog
      title={t('account.signOutTitle')}
      message={items ? t('account.signOutUnsynced', { items }) : t('account.signOutSynced')}
      actions={[{ label: t('account.signOut'), isBusy: signOut.isPending, onPress: signOut.run }]}
      onClose={onClose}
    >
      <ErrorBanner code={signOut.errorCode} />
    </ConfirmDialog>
  );
}
