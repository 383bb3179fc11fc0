import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { useColors } from '../../ui/theme';

interface Segment {
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  y: number;
}

/** Joins adjacent columns of equal `y`, so that the dash pattern restarts only where the target changes. */
function mergeSegments(yValues: readonly number[]): Segment[] {
  const segments: Segment[] = [];
  yValues.forEach((y, index) => {
    const lastSegment = segments.at(-1);
    if (lastSegment?.y === y) lastSegment.endIndex += 1;
    else segments.push({ startIndex: index, endIndex: index + 1, y });
  });
  return segments;
}

/** Covers its parent. `yValues` holds the line's offset from the top for each of the parent's equal columns. */
export function TargetLine({ yValues }: { yValues: readonly number[] }): ReactNode {
  const colors = useColors();
  const calculateX = (index: number): string => `${(index / yValues.length) * 100}%`;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.overlay]}>
      <Svg width="100%" height="100%">
        {mergeSegments(yValues).map(({ startIndex, endIndex, y }) => {
          const line = {
            x1: calculateX(startIndex),
            x2: calculateX(endIndex),
            y1: y,
            y2: y,
            strokeWidth: 1.5,
          };
          // The solid line keeps the dashes visible where they cross a bar.
          return (
            <Fragment key={startIndex}>
              <Line {...line} stroke={colors.surface} />
              <Line {...line} stroke={colors.textMuted} strokeDasharray="4 4" />
            </Fragment>
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ overlay: { pointerEvents: 'none' } });
