import { clampValue } from '@meal-logging/domain';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { layout, MIN_TOUCH_SIZE } from '../../ui/theme';
import { Touchable, type Direction } from '../../ui/touchable';
import { MarkerNumber } from './marker-number';

const DRAG_THRESHOLD = 4;
/** The distance of one arrow key press or screen reader action, as a fraction of the photo. */
const STEP_SIZE = 0.05;
const STEP_OFFSETS: Record<Direction, [number, number]> = {
  up: [0, -STEP_SIZE],
  down: [0, STEP_SIZE],
  left: [-STEP_SIZE, 0],
  right: [STEP_SIZE, 0],
};
const DIRECTIONS = Object.keys(STEP_OFFSETS) as Direction[];

/** Fractions of the photo's width and height. */
export interface MarkerPosition {
  markerX: number;
  markerY: number;
}

export interface MarkerDragHandlers {
  onMove?: (position: MarkerPosition) => void;
  /** The parent disables scrolling while a finger is on a marker: a native scroll view would take the gesture. */
  onTouchChange?: (isTouched: boolean) => void;
}

interface PhotoMarkerProps extends MarkerDragHandlers {
  number: number;
  label: string;
  position: MarkerPosition;
  photoSize: { width: number; height: number };
  isSelected: boolean;
  onPress: () => void;
}

export function clampFraction(value: number): number {
  return clampValue(value, 0, 1);
}

export function PhotoMarker({
  number,
  label,
  position,
  photoSize,
  isSelected,
  onPress,
  onMove,
  onTouchChange,
}: PhotoMarkerProps): ReactNode {
  const { t } = useTranslation();
  const touchStart = useRef({ pageX: 0, pageY: 0 });
  const [dragPosition, setDragPosition] = useState<MarkerPosition | null>(null);
  const { markerX, markerY } = dragPosition ?? position;

  function measureOffset({ nativeEvent }: GestureResponderEvent): [number, number] {
    return [nativeEvent.pageX - touchStart.current.pageX, nativeEvent.pageY - touchStart.current.pageY];
  }

  function offsetPosition(offsetX: number, offsetY: number): MarkerPosition {
    return {
      markerX: clampFraction(position.markerX + offsetX),
      markerY: clampFraction(position.markerY + offsetY),
    };
  }

  function calculatePosition(event: GestureResponderEvent): MarkerPosition {
    const [offsetX, offsetY] = measureOffset(event);
    return offsetPosition(offsetX / photoSize.width, offsetY / photoSize.height);
  }

  function stepMarker(direction: Direction): void {
    onMove?.(offsetPosition(...STEP_OFFSETS[direction]));
  }

  return (
    <View
      onTouchStart={() => onTouchChange?.(true)}
      onTouchEnd={() => onTouchChange?.(false)}
      onTouchCancel={() => onTouchChange?.(false)}
      onStartShouldSetResponderCapture={({ nativeEvent: { pageX, pageY } }) => {
        touchStart.current = { pageX, pageY };
        return false;
      }}
      onMoveShouldSetResponderCapture={(event) =>
        onMove !== undefined && Math.hypot(...measureOffset(event)) > DRAG_THRESHOLD
      }
      onResponderTerminationRequest={() => false}
      onResponderMove={(event) => setDragPosition(calculatePosition(event))}
      onResponderTerminate={() => setDragPosition(null)}
      onResponderRelease={(event) => {
        onMove?.(calculatePosition(event));
        setDragPosition(null);
      }}
      style={[
        styles.marker,
        { left: `${markerX * 100}%`, top: `${markerY * 100}%`, zIndex: Number(isSelected) },
      ]}
    >
      <Touchable
        role="radio"
        aria-label={label}
        aria-checked={isSelected}
        onPress={onPress}
        onArrowKey={onMove && stepMarker}
        accessibilityActions={
          onMove && DIRECTIONS.map((name) => ({ name, label: t(`review.moveMarker.${name}`) }))
        }
        onAccessibilityAction={({ nativeEvent }) => stepMarker(nativeEvent.actionName as Direction)}
        style={layout.center}
      >
        <MarkerNumber number={number} isSelected={isSelected} isOnPhoto />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  marker: {
    position: 'absolute',
    marginLeft: -MIN_TOUCH_SIZE / 2,
    marginTop: -MIN_TOUCH_SIZE / 2,
    // A browser decides at the start of a touch whether it scrolls, before `onTouchChange` has any effect.
    ...Platform.select<object>({ web: { touchAction: 'none' } }),
  },
});
