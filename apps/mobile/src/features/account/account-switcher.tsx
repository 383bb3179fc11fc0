import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import UserRound from 'lucide-react-native/icons/user-round';
import UserRoundPlus from 'lucide-react-native/icons/user-round-plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../ui/badge';
import { ErrorBanner } from '../../ui/banner';
import { Card, Divider } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { useAsyncAction } from '../../ui/use-async-action';
import { useSessionStore } from '../session/session-context';

interface AccountSwitcherProps {
  onClose: () => void;
  /** Adds a Sign out row, for the screens that have no way to Settings. */
  onSignOut?: () => void;
}

export const AccountSwitcher = observer(function AccountSwitcher({
  onClose,
  onSignOut,
}: AccountSwitcherProps): ReactNode {
  const { t } = useTranslation();
  const sessionStore = useSessionStore();
  const accountSwitch = useAsyncAction((userId: string) => sessionStore.switchAccount(userId));

  function addAccount(): void {
    onClose();
    router.push('/welcome');
  }

  return (
    <Sheet title={t('account.switcherTitle')} onClose={onClose}>
      <Card isList>
        {sessionStore.accounts.map(({ userId, email, token }, index) => (
          <ListRow
            key={userId}
            icon={UserRound}
            title={email}
            subtitle={token === null ? t('account.expired') : undefined}
            value={index === 0 && <Badge label={t('account.active')} />}
            onPress={index === 0 ? undefined : () => accountSwitch.run(userId)}
          />
        ))}
        <Divider />
        <ListRow icon={UserRoundPlus} title={t('account.add')} onPress={addAccount} />
        {onSignOut && <ListRow icon={LogOut} title={t('account.signOut')} onPress={onSignOut} />}
      </Card>
      <ErrorBanner code={accountSwitch.errorCode} />
      <Text variant="caption" color="textMuted">
        {t('account.switcherNote')}
      </Text>
    </Sheet>
  );
});
