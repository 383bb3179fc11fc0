import {
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type KeyboardEvent,
  type ReactNode,
  type SyntheticEvent,
} from 'react';
import type { ModalLayerProps } from './modal-layer';

const DIALOG_STYLE: CSSProperties = {
  position: 'fixed',
  display: 'flex',
  width: '100%',
  height: '100%',
  maxWidth: 'none',
  maxHeight: 'none',
  padding: 0,
  border: 0,
  background: 'none',
  overflow: 'clip',
  outline: 'none',
};

/**
 * The browser's own modal dialog makes the rest of the page inert. The Modal of react-native-web does not, and the
 * lower of two stacked ones takes the focus from the upper.
 */
export function ModalLayer({ label, onRequestClose, children }: ModalLayerProps): ReactNode {
  const dialogRef = useRef<HTMLDialogElement>(null);
  const [opener] = useState(() => document.activeElement);
  // `autoFocus` has no effect in a closed dialog, so the content mounts after it has opened.
  const [isOpen, setIsOpen] = useState(false);

  useLayoutEffect(() => {
    dialogRef.current?.showModal();
    setIsOpen(dialogRef.current?.open ?? false);
  }, []);

  useEffect(
    () => () => {
      if (opener instanceof HTMLElement && document.activeElement === document.body) {
        opener.focus({ preventScroll: true });
      }
    },
    [opener],
  );

  /** Events of a dialog that is stacked on this one also arrive here. */
  function requestClose(event: SyntheticEvent): void {
    if ((event.target as Element).closest('dialog') !== event.currentTarget) return;
    event.preventDefault();
    onRequestClose();
  }

  function handleKeyDown(event: KeyboardEvent): void {
    if (event.key === 'Escape' && !event.nativeEvent.isComposing) requestClose(event);
  }

  return (
    <dialog
      ref={dialogRef}
      aria-label={label}
      onKeyDownCapture={handleKeyDown}
      onCancel={requestClose}
      // A repeated `cancel` event cannot be prevented, but only the parent decides whether the dialog is open.
      onClose={() => dialogRef.current?.showModal()}
      style={DIALOG_STYLE}
    >
      {isOpen && children}
    </dialog>
  );
}
