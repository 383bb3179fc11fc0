import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { ConfirmDialog } from '../../ui/sheet';
import { useAsyncAction } from '../../ui/use-async-action';
import { useAccount, useSessionStore } from '../session/session-context';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const account = useAccount();
  const sessionStore = useSessionStore();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signOut = useAsyncAction(() => sessionStore.signOut(account));
  return (
    <Card isList title={t('account.title')}>
      <ListRow icon={UserRound} title={account.email} />
      <ListRow icon={LogOut} title={t('account.signOut')} onPress={() => setIsConfirmingSignOut(true)} />
      {isConfirmingSignOut && (
        <ConfirmDialog
          title={t('account.signOutTitle')}
          message={t('account.signOutMessage')}
          actions={[{ label: t('account.signOut'), isBusy: signOut.isPending, onPress: signOut.run }]}
          onClose={() => setIsConfirmingSignOut(false)}
        >
          <ErrorBanner code={signOut.errorCode} />
        </ConfirmDialog>
      )}
    </Card>
  );
}
