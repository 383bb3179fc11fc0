import { isOverTarget, MACRO_KEYS, type Nutrients } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { MACRO_COLORS } from '../../ui/nutrients';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { layout, spacing } from '../../ui/theme';
import { OverTargetBadge } from '../meals/over-target-badge';
import { CalorieRing } from './calorie-ring';

interface DaySummaryCardProps {
  consumed: Nutrients;
  target: Nutrients;
  isToday: boolean;
}

export function DaySummaryCard({ consumed, target, isToday }: DaySummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <Card style={styles.card}>
      <View style={styles.ringColumn}>
        <CalorieRing kcal={consumed.kcal} kcalTarget={target.kcal} />
        {isOverTarget(consumed.kcal, target.kcal) && <OverTargetBadge isToday={isToday} />}
      </View>
      <View style={styles.macroColumn}>
        {MACRO_KEYS.map((macroKey) => (
          <View key={macroKey} accessible style={layout.tightStack}>
            <View style={layout.spread}>
              <Text variant="captionBold">{t(`nutrition.macros.${macroKey}`)}</Text>
              <Text variant="caption" color="textMuted">
                {t('home.macroProgress', {
                  consumed: formatNumber(consumed[macroKey]),
                  target: formatNumber(target[macroKey]),
                })}
              </Text>
            </View>
            <ProgressBar progress={consumed[macroKey] / target[macroKey]} color={MACRO_COLORS[macroKey]} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
  },
  ringColumn: { alignItems: 'center', gap: spacing.sm },
  macroColumn: { flexGrow: 1, flexBasis: 130, gap: spacing.md },
});
