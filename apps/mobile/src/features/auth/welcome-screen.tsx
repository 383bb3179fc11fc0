import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../ui/button';
import { IllustratedMessage } from '../../ui/illustrated-message';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { useDocumentTitle } from '../../ui/use-document-title';
import { PetFigure } from '../pet/pet-figure';
import { useSessionStore } from '../session/session-context';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const isAddingAccount = useSessionStore().accounts.length > 0;
  useDocumentTitle(t('auth.welcome.documentTitle'));
  return (
    <Screen
      header={isAddingAccount && <ScreenHeader title={null} leading="close" />}
      footer={
        <>
          <Button label={t('auth.signUp')} onPress={() => router.push('/sign-up')} />
          <Button label={t('auth.signIn')} variant="secondary" onPress={() => router.push('/sign-in')} />
        </>
      }
    >
      <IllustratedMessage title={t('auth.welcome.title')} message={t('auth.welcome.message')}>
        <PetFigure size={190} />
      </IllustratedMessage>
    </Screen>
  );
}
