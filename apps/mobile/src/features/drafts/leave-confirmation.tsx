import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useBackInterception } from '../../ui/use-back-interception';
import { useBrowserBackGuard } from '../../ui/use-browser-back-guard';
import { DiscardDialog } from './discard-dialog';
import type { Draft } from './draft';

interface LeaveConfirmationProps {
  draft: Draft;
  /** The screen holds text that is not part of the draft yet. */
  hasTypedText: boolean;
}

/** Asks before going back would lose work, and discards an untouched draft without a question. */
export const LeaveConfirmation = observer(function LeaveConfirmation({
  draft,
  hasTypedText,
}: LeaveConfirmationProps): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const { isEdit, status } = draft.state;
  const needsConfirmation = draft.outcome === null && (draft.hasUnsavedWork || hasTypedText);

  useBrowserBackGuard(needsConfirmation, () => setIsOpen(true));
  const leaveScreen = useBackInterception(draft.outcome === null, () => {
    if (needsConfirmation) setIsOpen(true);
    else void draft.discard();
  });

  function discardDraft(): void {
    setIsOpen(false);
    void draft.discard();
  }

  function keepDraft(): void {
    setIsOpen(false);
    leaveScreen();
  }

  if (!isOpen || draft.outcome) return null;
  const draftSubject = isEdit ? 'edit' : status === 'review' ? 'review' : 'capture';
  return (
    <DiscardDialog
      subject={draft.hasUnsavedWork ? draftSubject : 'typedText'}
      onDiscard={discardDraft}
      onKeepForLater={draft.hasUnsavedWork && !isEdit ? keepDraft : undefined}
      onClose={() => setIsOpen(false)}
    />
  );
});
