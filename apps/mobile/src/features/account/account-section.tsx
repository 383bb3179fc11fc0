import { router } from 'expo-router';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAccount } from '../session/session-context';
import { AccountSwitcher } from './account-switcher';
import { SignOutDialog } from './sign-out-dialog';

export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { email } = useAccount();
  const [openSheet, setOpenSheet] = useState<'switcher' | 'signOut' | null>(null);
  return (
    <Card isList title={t('account.title')}>
      <ListRow icon={UserRound} title={email} />
      <ListRow icon={UsersRound} title={t('account.switch')} onPress={() => setOpenSheet('switcher')} />
      <ListRow icon={LogOut} title={t('account.signOut')} onPress={() => setOpenSheet('signOut')} />
      <ListRow
        icon={Trash}
        tone="attention"
        title={t('account.deletion.title')}
        onPress={() => router.navigate('/settings/delete-account')}
      />
      {openSheet === 'switcher' && <AccountSwitcher onClose={() => setOpenSheet(null)} />}
      {openSheet === 'signOut' && <SignOutDialog onClose={() => setOpenSheet(null)} />}
    </Card>
  );
}
