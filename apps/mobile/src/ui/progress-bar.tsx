import { clampValue } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, useColors, type ColorName } from './theme';

/** Decorative: the text beside it states the values. `progress` is clamped to 0-1. */
export function ProgressBar({
  progress,
  color = 'primary',
}: {
  progress: number;
  color?: ColorName;
}): ReactNode {
  const colors = useColors();
  const width = `${clampValue(progress || 0, 0, 1) * 100}%` as const;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.track }]}>
      <View style={[styles.bar, { width, backgroundColor: colors[color] }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: 8, borderRadius: radius.pill, overflow: 'hidden' } });
