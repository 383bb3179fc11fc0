import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../../ui/banner';

export function ExpiredSignInBanner(): ReactNode {
  const { t } = useTranslation();
  return (
    <ErrorBanner
      code="unauthorized"
      action={{ label: t('auth.signIn'), onPress: () => router.navigate('/sign-in') }}
    />
  );
}
