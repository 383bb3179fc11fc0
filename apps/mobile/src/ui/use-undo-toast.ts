import { useTranslation } from 'react-i18next';
import { getErrorCode } from '../services/app-error';
import { useShowToast } from './toast';

/** The toast outlives the screen that showed it, so a failed `undo` is reported in another toast. */
export function useUndoToast(): (message: string, undo: () => Promise<void>) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const showError = (error: unknown): void => showToast({ message: t(`errors.${getErrorCode(error)}`) });
  return (message, undo) =>
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undo().catch(showError) } });
}
