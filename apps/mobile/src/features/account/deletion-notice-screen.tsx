import UserRoundX from 'lucide-react-native/icons/user-round-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/message-screen';
import { useSessionStore } from '../session/session-context';

export function DeletionNoticeScreen({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const sessionStore = useSessionStore();
  return (
    <MessageScreen
      icon={UserRoundX}
      title={t('account.deletion.doneTitle')}
      message={t('account.deletion.doneMessage', { email })}
      action={{ label: t('common.done'), onPress: () => sessionStore.dismissDeletionNotice() }}
    />
  );
}
