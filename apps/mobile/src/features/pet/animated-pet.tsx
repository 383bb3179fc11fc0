import { useIsFocused } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated } from 'react-native';
import { useReducedMotion } from '../../ui/use-reduced-motion';
import { PetFigure, type PetFigureProps } from './pet-figure';
import { useIncrementAnimation } from './use-increment-animation';

const BLINK_INTERVAL_MS = 4200;
const BLINK_DURATION_MS = 140;
const HOP_DURATION_MS = 800;
/** A crouch, a high hop and a low one. `heights` are fractions of the figure's size. */
const HOP_KEYFRAMES = {
  inputRange: [0, 0.12, 0.24, 0.34, 0.44, 0.56, 0.72, 0.88, 1],
  heights: [0, -0.04, 0.11, 0.14, 0.11, -0.03, 0.06, -0.01, 0],
  verticalScales: [1, 0.9, 1.05, 1.02, 1.02, 0.92, 1.02, 0.97, 1],
};

function useIsBlinking(): boolean {
  const isFocused = useIsFocused();
  const isEnabled = !useReducedMotion() && isFocused;
  const [isBlinking, setIsBlinking] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(
      () => setIsBlinking(!isBlinking),
      isBlinking ? BLINK_DURATION_MS : BLINK_INTERVAL_MS,
    );
    return () => clearTimeout(timer);
  }, [isEnabled, isBlinking]);
  return isEnabled && isBlinking;
}

interface AnimatedPetProps extends Omit<PetFigureProps, 'isBlinking'> {
  /** The pet hops each time this grows. */
  hopTrigger?: number;
}

export function AnimatedPet({ hopTrigger = 0, ...figureProps }: AnimatedPetProps): ReactNode {
  const isBlinking = useIsBlinking();
  const progress = useIncrementAnimation(hopTrigger, HOP_DURATION_MS);
  const { inputRange, heights, verticalScales } = HOP_KEYFRAMES;
  const translateY = progress.interpolate({
    inputRange,
    outputRange: heights.map((height) => -height * figureProps.size),
  });
  const scaleY = progress.interpolate({ inputRange, outputRange: verticalScales });
  return (
    <Animated.View testID="animated-pet" style={{ transform: [{ translateY }, { scaleY }] }}>
      <PetFigure {...figureProps} isBlinking={isBlinking} />
    </Animated.View>
  );
}
