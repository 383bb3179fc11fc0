import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { AccountSwitcher } from './account-switcher';
import { SignOutDialog } from './sign-out-dialog';

/** The way out of an account that has not reached Home. */
export function SwitchAccountButton(): ReactNode {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'switcher' | 'signOut' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <Button label={t('account.switch')} variant="muted" onPress={() => setOpenSheet('switcher')} />
      {openSheet === 'switcher' && (
        <AccountSwitcher onClose={closeSheet} onSignOut={() => setOpenSheet('signOut')} />
      )}
      {openSheet === 'signOut' && <SignOutDialog onClose={closeSheet} />}
    </>
  );
}
