import { useIsFocused, usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

/**
 * The router answers the browser's Back button by resetting its root, which `usePreventRemove` does not see in a
 * nested stack. Where the browser lacks the Navigation API or refuses the cancellation, Home lists the draft.
 */
export function useBrowserBackGuard(isEnabled: boolean, onBlocked: () => void): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();
  const handleNavigate = useEffectEvent((event: NavigateEvent) => {
    // The router traverses the history too, but only after it has changed its own path.
    const isRouterTraversal = location.pathname !== pathname;
    if (event.navigationType !== 'traverse' || !event.cancelable || isRouterTraversal) return;
    // A screen and a sheet on it can both be guarded, and one question is enough.
    if (event.defaultPrevented) return;
    event.preventDefault();
    onBlocked();
  });

  useEffect(() => {
    if (!isEnabled || !isFocused || !('navigation' in window)) return;
    const listener = (event: NavigateEvent): void => handleNavigate(event);
    navigation.addEventListener('navigate', listener);
    return () => navigation.removeEventListener('navigate', listener);
  }, [isEnabled, isFocused]);
}
