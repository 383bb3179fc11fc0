import { router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageScreen } from '../../ui/message-screen';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MessageScreen
      icon={Compass}
      title={t('shell.notFound.title')}
      message={t('shell.notFound.message')}
      action={{ label: t('shell.notFound.action'), onPress: () => router.replace('/') }}
    />
  );
}
