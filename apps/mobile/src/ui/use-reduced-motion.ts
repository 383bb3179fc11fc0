import { AccessibilityInfo } from 'react-native';
import useSWRSubscription, { type SWRSubscriptionOptions } from 'swr/subscription';

function subscribeToReducedMotion(_key: string, { next }: SWRSubscriptionOptions<boolean>): () => void {
  const publishValue = (isReduced: boolean): void => next(null, isReduced);
  void AccessibilityInfo.isReduceMotionEnabled().then(publishValue);
  const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', publishValue);
  return () => subscription.remove();
}

/**
 * True until the system setting has been read, so nothing moves against the user's preference.
 * Callers share one subscription: react-native-web keys listeners by their source text, so it confuses two of them.
 */
export function useReducedMotion(): boolean {
  return useSWRSubscription('reducedMotion', subscribeToReducedMotion).data ?? true;
}
