import { calculateAxisMaxKcal, type ReportDay } from '@meal-logging/domain/reports';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type DimensionValue } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Card, Divider } from '../../ui/card';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, spacing } from '../../ui/theme';
import { OverTargetBadge } from '../meals/over-target-badge';
import { useSelectedDate } from '../meals/selected-date';
import { KcalHeadline } from './kcal-headline';

interface DayCardProps {
  day: ReportDay;
  isToday: boolean;
}

function TargetBar({ day, isToday }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal, formatNumber } = useFormatter();
  const styles = useStyles();
  const { kcal } = day.nutrients;
  const { kcalTarget } = day.goal;
  const calculateOffset = (value: number): DimensionValue =>
    `${(value / calculateAxisMaxKcal([day])) * 100}%`;
  const description = t('reports.dayAgainstTarget', {
    kcal: formatKcal(kcal),
    target: formatKcal(kcalTarget),
  });
  return (
    <View style={styles.targetBar}>
      <View accessible role="img" aria-label={description} style={[styles.bar, styles.track]}>
        <View style={[styles.bar, { width: calculateOffset(kcal) }]} />
        <View style={[styles.targetMarker, { left: calculateOffset(kcalTarget) }]} />
      </View>
      <View style={layout.spread}>
        {day.isOverTarget && <OverTargetBadge isToday={isToday} />}
        <Text aria-hidden variant="caption" color="textMuted" style={styles.targetLabel}>
          {t('reports.targetValue', { kcal: formatNumber(kcalTarget) })}
        </Text>
      </View>
    </View>
  );
}

/** Compares the day's kcal with `kcalTarget`, and splits them by slot. */
export function DayCard({ day, isToday }: DayCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const { selectDate } = useSelectedDate();

  function openDiary(): void {
    selectDate(day.localDate);
    router.navigate('/');
  }

  return (
    <Card>
      <KcalHeadline
        label={t('reports.dayTotal')}
        kcal={day.nutrients.kcal}
        badgeLabel={t('reports.loggedMeals', { count: day.mealCount })}
      />
      <TargetBar day={day} isToday={isToday} />
      <Divider />
      {day.slots.map(({ slot, mealCount, nutrients }) => (
        <View key={slot} accessible testID={`report-${slot}`} style={layout.tightStack}>
          <View style={layout.spread}>
            <Text variant="captionBold">{t(`meals.slots.${slot}`)}</Text>
            {mealCount > 0 ? (
              <Text variant="captionBold" color="primary">
                {formatKcal(nutrients.kcal)}
              </Text>
            ) : (
              <Text variant="caption" color="textMuted">
                {t('reports.nothingLogged')}
              </Text>
            )}
          </View>
          <ProgressBar progress={nutrients.kcal / day.nutrients.kcal} />
        </View>
      ))}
      <Button variant="plain" label={t('reports.openDiary')} onPress={openDiary} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  targetBar: { gap: spacing.sm },
  bar: { height: 28, borderRadius: spacing.sm, backgroundColor: colors.primary },
  track: { backgroundColor: colors.primaryContainer },
  // The borders separate the marker from a bar that passes it.
  targetMarker: {
    position: 'absolute',
    top: -spacing.xs,
    bottom: -spacing.xs,
    width: 6,
    marginLeft: -3,
    borderLeftWidth: 2,
    borderRightWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.textMuted,
  },
  targetLabel: { marginLeft: 'auto' },
}));
