import { useCallback, useRef, type ReactNode } from 'react';
import { ScrollView, View, type ScrollViewProps } from 'react-native';
import { createRequiredContext } from './required-context';
import { layout, spacing } from './theme';
import { useReducedMotion } from './use-reduced-motion';

const [RevealProvider, useReveal] = createRequiredContext<(target: View) => void>('ScrollArea');

/** A vertical scroll view that brings a ScrollTarget inside it into view. */
export function ScrollArea(props: ScrollViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);

  const revealTarget = useCallback(
    (target: View) =>
      viewportRef.current?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) =>
        target.measureInWindow((_targetX, targetY, _targetWidth, targetHeight) => {
          const overflow = targetY + targetHeight + spacing.md - (viewportY + viewportHeight);
          const distance = Math.min(overflow, targetY - viewportY);
          if (distance > 0)
            scrollRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: !isMotionReduced });
        }),
      ),
    [isMotionReduced],
  );

  return (
    <RevealProvider value={revealTarget}>
      <View ref={viewportRef} collapsable={false} style={layout.fill}>
        <ScrollView
          {...props}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        />
      </View>
    </RevealProvider>
  );
}

/** Scrolls into view when it appears or changes size. */
export function ScrollTarget({ children }: { children: ReactNode }): ReactNode {
  const revealTarget = useReveal();
  const targetRef = useRef<View>(null);
  return (
    <View ref={targetRef} onLayout={() => targetRef.current && revealTarget(targetRef.current)}>
      {children}
    </View>
  );
}
