import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { Banner } from '../../ui/banner';

/** Reports a denied permission. A web page cannot open the browser's settings, so it gets no link. */
export function PermissionBanner({ message }: { message: string }): ReactNode {
  const { t } = useTranslation();
  const settingsAction = {
    label: t('common.openSettings'),
    onPress: (): void => void Linking.openSettings(),
  };
  return (
    <Banner tone="attention" message={message} action={Platform.OS === 'web' ? undefined : settingsAction} />
  );
}
