import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/button';
import { ConfirmDialog } from '../../ui/sheet';

interface DiscardDialogProps {
  /** What would be lost. */
  subject: 'capture' | 'review' | 'edit' | 'typedText' | 'changes';
  onDiscard: () => void;
  onKeepForLater?: () => void;
  onClose: () => void;
}

export function DiscardDialog({
  subject,
  onDiscard,
  onKeepForLater,
  onClose,
}: DiscardDialogProps): ReactNode {
  const { t } = useTranslation();
  const actions: ButtonProps[] = [{ label: t('drafts.discard'), variant: 'attention', onPress: onDiscard }];
  if (onKeepForLater) {
    actions.unshift({ label: t('drafts.keepForLater'), variant: 'secondary', onPress: onKeepForLater });
  }
  return (
    <ConfirmDialog
      title={t(`drafts.leave.${subject}.title`)}
      message={t(`drafts.leave.${subject}.message`)}
      actions={actions}
      cancelLabel={t('drafts.keepEditing')}
      onClose={onClose}
    />
  );
}
