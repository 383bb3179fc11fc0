import { createContext, use, useEffect, useMemo, useRef, type ReactNode, type RefObject } from 'react';
import { Platform, ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { MaxTextScaleContext } from './text';
import { maxTextScale, spacing } from './theme';
import { useReducedMotion } from './use-reduced-motion';

interface ScrollController {
  revealTarget: (target: View | null) => void;
  /** Reveals `target` whenever the viewport changes size, until the returned function is called. */
  trackTarget: (target: View) => () => void;
}

/** Null where nothing scrolls, as in the footer of a sheet. */
export const ScrollControllerContext = createContext<ScrollController | null>(null);

const PLATFORM_PROPS = Platform.select<ScrollViewProps>({
  // Safari lets a keyboard scroll only a focusable element.
  web: { tabIndex: 0, style: { outlineOffset: -2 } },
  // A number pad has no key that closes it.
  default: { keyboardDismissMode: 'on-drag' },
});

/** A vertical scroll view that brings a ScrollTarget or a focused field inside it into view. */
export function ScrollArea({ children, ...props }: ScrollViewProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const viewportRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const scrollOffset = useRef(0);
  const trackedTarget = useRef<View>(null);

  const controller = useMemo<ScrollController>(
    () => ({
      revealTarget: (target) =>
        target?.measureInWindow((_targetX, targetY, _targetWidth, targetHeight) =>
          viewportRef.current?.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) => {
            const overflow = targetY + targetHeight + spacing.md - (viewportY + viewportHeight);
            // The top edge wins when the target is taller than the viewport.
            const distance = Math.min(Math.max(0, overflow), targetY - viewportY);
            if (distance === 0) return;
            scrollRef.current?.scrollTo({ y: scrollOffset.current + distance, animated: !isMotionReduced });
          }),
        ),
      trackTarget(target) {
        trackedTarget.current = target;
        return () => {
          if (trackedTarget.current === target) trackedTarget.current = null;
        };
      },
    }),
    [isMotionReduced],
  );

  return (
    <ScrollControllerContext value={controller}>
      <View
        ref={viewportRef}
        collapsable={false}
        onLayout={() => controller.revealTarget(trackedTarget.current)}
        style={styles.viewport}
      >
        <ScrollView
          {...PLATFORM_PROPS}
          {...props}
          ref={scrollRef}
          testID="scroll-area"
          keyboardShouldPersistTaps="handled"
          scrollEventThrottle={32}
          onScroll={({ nativeEvent }) => (scrollOffset.current = nativeEvent.contentOffset.y)}
        >
          <MaxTextScaleContext value={maxTextScale.content}>{children}</MaxTextScaleContext>
        </ScrollView>
      </View>
    </ScrollControllerContext>
  );
}

/** Keeps a view visible while `isEnabled`, when the on-screen keyboard shrinks the ScrollArea around it. */
export function useKeepInView(targetRef: RefObject<View | null>, isEnabled: boolean): void {
  const controller = use(ScrollControllerContext);
  useEffect(
    () => (isEnabled && targetRef.current ? controller?.trackTarget(targetRef.current) : undefined),
    [controller, isEnabled, targetRef],
  );
}

/** Scrolls into view when it appears or changes size. */
export function ScrollTarget({ children }: { children: ReactNode }): ReactNode {
  const controller = use(ScrollControllerContext);
  const targetRef = useRef<View>(null);
  return (
    <View ref={targetRef} onLayout={() => controller?.revealTarget(targetRef.current)}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ viewport: { flexGrow: 1, flexShrink: 1 } });
