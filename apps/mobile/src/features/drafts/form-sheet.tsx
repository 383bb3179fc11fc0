import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, Sheet } from '../../ui/sheet';
import { useBrowserBackGuard } from './use-browser-back-guard';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
}

/** A sheet that asks before it closes with typed text. */
export function FormSheet({ isDirty, onClose, children, ...sheetProps }: FormSheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  useBrowserBackGuard(isDirty, () => setIsConfirming(true));
  return (
    <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <ConfirmDialog
          title={t('drafts.leave.typedText.title')}
          message={t('drafts.leave.typedText.message')}
          actions={[{ label: t('drafts.discard'), variant: 'attention', onPress: onClose }]}
          cancelLabel={t('drafts.keepEditing')}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </Sheet>
  );
}
