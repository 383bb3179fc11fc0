import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type RefObject } from 'react';

function focusHeading(heading: HTMLElement): void {
  heading.tabIndex = -1;
  heading.style.outline = 'none';
  heading.focus({ preventScroll: true });
}

/**
 * Moves the focus into a screen when it is shown: back to the control that had it, or else to the heading. A field
 * with `autoFocus` keeps it.
 */
export function useScreenFocus(screenRef: RefObject<HTMLElement | null>): void {
  const isFocused = useIsFocused();
  const lastControl = useRef<HTMLElement>(null);

  useEffect(() => {
    const screen = screenRef.current;
    if (!screen || !isFocused) return;
    const hasFocus = (): boolean => screen.contains(document.activeElement);
    if (!hasFocus()) lastControl.current?.focus({ preventScroll: true });
    if (!hasFocus()) focusHeading(screen.querySelector('h1') ?? screen);
    // Returning to a text field would open the on-screen keyboard.
    const rememberControl = ({ target }: FocusEvent): void => {
      lastControl.current = target instanceof HTMLButtonElement && screen.contains(target) ? target : null;
    };
    document.addEventListener('focusin', rememberControl);
    return () => document.removeEventListener('focusin', rememberControl);
  }, [isFocused, screenRef]);
}
