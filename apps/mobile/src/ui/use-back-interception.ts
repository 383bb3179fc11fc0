import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';
import { navigateBack } from './screen-header';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the header's button, hardware Back and the swipe gesture call `onBack` and leave the screen in
 * place. Other removals, such as opening a notification, proceed. Returns a function that goes back regardless.
 */
export function useBackInterception(isEnabled: boolean, onBack: () => void): () => void {
  const navigation = useNavigation();
  const isLeaving = useRef(false);
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    if (isLeaving.current || !BACK_ACTION_TYPES.includes(action.type)) navigation.dispatch(action);
    else onBack();
  });
  return () => {
    isLeaving.current = true;
    navigateBack();
  };
}
