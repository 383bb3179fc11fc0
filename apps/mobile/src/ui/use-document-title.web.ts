import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

/** Null leaves the title to another component of the same screen. */
export function useDocumentTitle(title: string | null): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isFocused && title !== null) document.title = t('shell.documentTitle', { title });
  }, [isFocused, t, title]);
}
