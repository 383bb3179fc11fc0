import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { observer } from 'mobx-react-lite';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/button';
import { navigateBack } from '../../ui/screen-header';
import { ConfirmDialog } from '../../ui/sheet';
import type { Draft } from './draft';
import { useBrowserBackGuard } from './use-browser-back-guard';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface LeaveConfirmationProps {
  draft: Draft;
  /** The screen holds text that is not part of the draft yet. */
  hasTypedText: boolean;
}

/** Cancel, hardware Back and the swipe gesture all arrive here as a removal of the screen. */
export const LeaveConfirmation = observer(function LeaveConfirmation({
  draft,
  hasTypedText,
}: LeaveConfirmationProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const isKept = useRef(false);
  const { isEdit, status } = draft.state;
  const needsConfirmation = draft.outcome === null && (draft.hasUnsavedWork || hasTypedText);

  useBrowserBackGuard(needsConfirmation, () => setIsOpen(true));
  usePreventRemove(draft.outcome === null, ({ data: { action } }) => {
    // Other removals, such as moving on to Review or opening a notification, keep the draft.
    if (draft.outcome || isKept.current || !BACK_ACTION_TYPES.includes(action.type))
      navigation.dispatch(action);
    else if (needsConfirmation) setIsOpen(true);
    else void draft.discard();
  });
  if (!isOpen || draft.outcome) return null;

  const draftVariant = isEdit ? 'edit' : status === 'review' ? 'review' : 'capture';
  const variant = draft.hasUnsavedWork ? draftVariant : 'typedText';
  const discardAction: ButtonProps = {
    label: t('drafts.discard'),
    variant: 'attention',
    onPress() {
      setIsOpen(false);
      void draft.discard();
    },
  };
  const keepAction: ButtonProps = {
    label: t('drafts.keepForLater'),
    variant: 'secondary',
    onPress() {
      isKept.current = true;
      setIsOpen(false);
      navigateBack();
    },
  };
  return (
    <ConfirmDialog
      title={t(`drafts.leave.${variant}.title`)}
      message={t(`drafts.leave.${variant}.message`)}
      actions={isEdit || !draft.hasUnsavedWork ? [discardAction] : [keepAction, discardAction]}
      cancelLabel={t('drafts.keepEditing')}
      onClose={() => setIsOpen(false)}
    />
  );
});
