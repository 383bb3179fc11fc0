import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

export interface ModalLayerProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/** Covers the window, and keeps touches and screen readers from what is below. Layers can be stacked. */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  // On iOS each Modal is a view controller: it cannot be presented while a sibling is, and dismissing one that
  // presents another dismisses only the other.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
