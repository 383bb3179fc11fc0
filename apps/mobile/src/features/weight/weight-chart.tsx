import { countDaysBetween, type DateRange, type LocalDate } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatter } from '../../i18n/use-formatter';
import { AxisLabel } from '../../ui/axis-label';
import { layout, useColors } from '../../ui/theme';
import type { WeightTrend } from './load-weight-trend';
import { useWeightUnit } from './use-weight-unit';

interface WeightChartProps extends DateRange {
  /** At least two points. */
  trend: WeightTrend;
  description: string;
}

const HEIGHT = 124;
const INSET = 8;
const DOT_DIAMETER = 5;

/** Each entry as a dot, under the line of the trend. */
export function WeightChart({ trend, startDate, endDate, description }: WeightChartProps): ReactNode {
  const { formatDate, formatNumber } = useFormatter();
  const { convertFromKg } = useWeightUnit();
  const colors = useColors();
  const [width, setWidth] = useState(0);

  // Three whole-numbered ticks span at least two units, so a small change never looks like a steep one.
  const values = trend.flatMap((point) => [point.weightKg, point.trendKg]).map(convertFromKg);
  const minTick = Math.floor(Math.min(...values));
  const tickInterval = Math.max(1, Math.ceil((Math.max(...values) - minTick) / 2));
  const ticks = [2, 1, 0].map((index) => minTick + index * tickInterval);
  const dayCount = countDaysBetween(startDate, endDate);

  const calculateX = (localDate: LocalDate): number =>
    INSET + (countDaysBetween(startDate, localDate) / dayCount) * (width - 2 * INSET);
  const calculateY = (value: number): number =>
    HEIGHT - INSET - ((value - minTick) / (2 * tickInterval)) * (HEIGHT - 2 * INSET);
  const coordinates = trend.map((point) => ({
    x: calculateX(point.localDate),
    entryY: calculateY(convertFromKg(point.weightKg)),
    trendY: calculateY(convertFromKg(point.trendKg)),
  }));
  const gridPath = ticks.map((tick) => `M0 ${calculateY(tick)}H${width}`).join('');
  // The round caps of a very short segment form a dot, so one element draws every entry.
  const dotPath = coordinates.map(({ x, entryY }) => `M${x} ${entryY}h0.1`).join('');
  const trendPath = `M${coordinates.map(({ x, trendY }) => `${x} ${trendY}`).join('L')}`;

  return (
    <View accessible role="img" aria-label={description} style={layout.topRow}>
      <View style={layout.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={HEIGHT} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={gridPath} stroke={colors.track} />
          <Path d={dotPath} stroke={colors.textMuted} strokeOpacity={0.55} strokeWidth={DOT_DIAMETER} />
          <Path d={trendPath} stroke={colors.primary} strokeWidth={3} />
        </Svg>
        <View style={layout.spread}>
          <AxisLabel>{formatDate(startDate, 'monthDay')}</AxisLabel>
          <AxisLabel>{formatDate(endDate, 'monthDay')}</AxisLabel>
        </View>
      </View>
      <View style={styles.ticks}>
        {ticks.map((tick) => (
          <AxisLabel key={tick} align="right">
            {formatNumber(tick)}
          </AxisLabel>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ ticks: { height: HEIGHT, justifyContent: 'space-between' } });
