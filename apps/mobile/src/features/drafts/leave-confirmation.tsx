import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../ui/button';
import { ConfirmDialog } from '../../ui/sheet';
import type { Draft } from './draft';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Cancel, hardware Back and the swipe gesture all arrive here as a removal of the screen. */
export const LeaveConfirmation = observer(function LeaveConfirmation({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  const { isEdit, status } = draft.state;

  usePreventRemove(draft.outcome === null, ({ data: { action } }) => {
    // Other removals, such as moving on to Review or opening a notification, keep the draft.
    if (draft.outcome || !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else if (draft.hasUnsavedWork) setPendingAction(action);
    else void draft.discard();
  });
  if (!pendingAction || draft.outcome) return null;

  const variant = isEdit ? 'edit' : status === 'review' ? 'review' : 'capture';
  const discardAction: ButtonProps = {
    label: t('drafts.discard'),
    variant: 'attention',
    onPress: () => void draft.discard(),
  };
  const keepAction: ButtonProps = {
    label: t('drafts.keepForLater'),
    variant: 'secondary',
    onPress() {
      setPendingAction(null);
      navigation.dispatch(pendingAction);
    },
  };
  return (
    <ConfirmDialog
      title={t(`drafts.leave.${variant}.title`)}
      message={t(`drafts.leave.${variant}.message`)}
      actions={isEdit ? [discardAction] : [keepAction, discardAction]}
      cancelLabel={t('drafts.keepEditing')}
      onClose={() => setPendingAction(null)}
    />
  );
});
