import { useState, type ComponentProps, type ReactNode } from 'react';
import { Sheet } from '../../ui/sheet';
import { useBrowserBackGuard } from '../../ui/use-browser-back-guard';
import { DiscardDialog } from './discard-dialog';

interface FormSheetProps extends ComponentProps<typeof Sheet> {
  isDirty: boolean;
  subject?: 'typedText' | 'changes';
}

/** A sheet that asks before it closes with typed text. */
export function FormSheet({
  isDirty,
  subject = 'typedText',
  onClose,
  children,
  ...sheetProps
}: FormSheetProps): ReactNode {
  const [isConfirming, setIsConfirming] = useState(false);
  useBrowserBackGuard(isDirty, () => setIsConfirming(true));
  return (
    <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose}>
      {children}
      {isConfirming && (
        <DiscardDialog subject={subject} onDiscard={onClose} onClose={() => setIsConfirming(false)} />
      )}
    </Sheet>
  );
}
