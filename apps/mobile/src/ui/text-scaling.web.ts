import { useCallback, useMemo, useSyncExternalStore } from 'react';

const DEFAULT_FONT_SIZE = 16;

/**
 * Only `rem` follows a browser's text size setting, and react-native-web writes a number as `px`. It passes a
 * string through, which React Native's style types do not declare.
 */
export function convertToScalableLength(points: number, maxScale: number): string {
  return `min(${points / DEFAULT_FONT_SIZE}rem, ${points * maxScale}px)`;
}

/** In a media query, `em` is the browser's text size setting. */
export function useIsNarrowerThan(points: number): boolean {
  const query = useMemo(() => matchMedia(`(min-width: ${points / DEFAULT_FONT_SIZE}em)`), [points]);
  const subscribe = useCallback(
    (listener: () => void) => {
      const controller = new AbortController();
      query.addEventListener('change', listener, { signal: controller.signal });
      // Chromium reports no change of the setting itself, which the user makes in another tab.
      document.addEventListener('visibilitychange', listener, { signal: controller.signal });
      return () => controller.abort();
    },
    [query],
  );
  return useSyncExternalStore(subscribe, () => !query.matches);
}
