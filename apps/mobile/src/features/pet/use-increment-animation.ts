import { useIsFocused } from 'expo-router';
import { useLayoutEffect, useRef, useState } from 'react';
import { Animated, Easing, Platform } from 'react-native';
import { useReducedMotion } from '../../ui/use-reduced-motion';

/**
 * Returns a value that rests at 1 and runs from 0 to 1 each time `count` grows. It waits until the screen is
 * focused, because a meal is saved while Review still covers Home.
 */
export function useIncrementAnimation(count: number, durationMs: number): Animated.Value {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  const [progress] = useState(() => new Animated.Value(1));
  const shownCount = useRef(count);

  useLayoutEffect(() => {
    if (!isFocused) return;
    const hasGrown = count > shownCount.current;
    shownCount.current = count;
    if (!hasGrown || isMotionReduced) return;
    progress.setValue(0);
    Animated.timing(progress, {
      toValue: 1,
      duration: durationMs,
      easing: Easing.linear,
      useNativeDriver: Platform.OS !== 'web',
    }).start();
  }, [count, durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
