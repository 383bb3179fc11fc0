import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Easing, StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useFormatter } from '../../i18n/use-formatter';
import { Text } from '../../ui/text';
import { layout, useColors } from '../../ui/theme';
import { useReducedMotion } from '../../ui/use-reduced-motion';

const SIZE = 140;
const STROKE_WIDTH = 14;
const CIRCLE = {
  cx: SIZE / 2,
  cy: SIZE / 2,
  r: (SIZE - STROKE_WIDTH) / 2,
  strokeWidth: STROKE_WIDTH,
  fill: 'none',
};
const CIRCUMFERENCE = 2 * Math.PI * CIRCLE.r;
const FILL_DURATION_MS = 450;

function ProgressArc({ progress }: { progress: number }): ReactNode {
  const colors = useColors();
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(progress));
  const [drawnProgress, setDrawnProgress] = useState(progress);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) => setDrawnProgress(value));
    const duration = isMotionReduced ? 0 : FILL_DURATION_MS;
    const animation = Animated.timing(animatedValue, {
      toValue: progress,
      duration,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, progress, isMotionReduced]);

  return (
    <Svg width={SIZE} height={SIZE} style={styles.arc}>
      <Circle {...CIRCLE} stroke={colors.primaryContainer} />
      {drawnProgress > 0 && (
        <Circle
          {...CIRCLE}
          stroke={colors.primary}
          strokeLinecap="round"
          strokeDasharray={[CIRCUMFERENCE * drawnProgress, CIRCUMFERENCE]}
        />
      )}
    </Svg>
  );
}

export function CalorieRing({ kcal, kcalTarget }: { kcal: number; kcalTarget: number }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber, formatKcal } = useFormatter();
  const labels = { consumed: formatNumber(kcal), target: formatKcal(kcalTarget) };
  return (
    <View
      accessible
      role="img"
      aria-label={t('home.ringDescription', labels)}
      style={[layout.center, styles.ring]}
    >
      <ProgressArc progress={Math.min(1, kcal / kcalTarget)} />
      <Text variant="display" color="primary" maxScale={1.2}>
        {labels.consumed}
      </Text>
      <Text variant="caption" color="textMuted" maxScale={1.1}>
        {t('home.ringTarget', labels)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
