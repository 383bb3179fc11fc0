import type { LocalDate } from '@meal-logging/domain';
import { calculateAxisMaxKcal, type ReportDay } from '@meal-logging/domain/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { AxisLabel } from '../../ui/axis-label';
import { createThemedStyles, layout, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { TargetLine } from './target-line';
import { useDayDescription } from './use-day-description';

export interface DayListProps {
  days: readonly ReportDay[];
  today: LocalDate;
  onOpenDay: (localDate: LocalDate) => void;
}

interface BarListProps extends DayListProps {
  renderBar: (day: ReportDay) => ReactNode;
}

const PLOT_HEIGHT = 156;
const MIN_BAR_HEIGHT = 5;
const TARGET_LABEL_HEIGHT = 48;
const MONTH_LABEL_INTERVAL = 7;

function WeekBars({ days, today, onOpenDay, renderBar }: BarListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const describeDay = useDayDescription();
  return (
    <View role="group" aria-label={t('reports.chart')} style={styles.row}>
      {days.map((day) => (
        <Touchable
          key={day.localDate}
          aria-label={describeDay(day)}
          disabled={!day.isElapsed}
          onPress={() => onOpenDay(day.localDate)}
          style={styles.column}
        >
          <View style={styles.barArea}>{renderBar(day)}</View>
          <AxisLabel isEmphasized={day.localDate === today} align="center">
            {formatDate(day.localDate, 'weekdayInitial')}
          </AxisLabel>
        </Touchable>
      ))}
    </View>
  );
}

/** These bars are narrower than a thumb, so MonthCalendar provides each day's full-sized, focusable control. */
function MonthBars({ days, onOpenDay, renderBar }: BarListProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View accessible role="img" aria-label={t('reports.monthChart')} style={styles.row}>
      {days.map((day, index) => (
        <Pressable
          key={index}
          accessible={false}
          tabIndex={-1}
          disabled={!day.isElapsed}
          onPress={() => onOpenDay(day.localDate)}
          style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
        >
          <View style={styles.barArea}>{renderBar(day)}</View>
          {index % MONTH_LABEL_INTERVAL === 0 && (
            <AxisLabel align="center" style={styles.monthLabel}>
              {index + 1}
            </AxisLabel>
          )}
        </Pressable>
      ))}
    </View>
  );
}

/** A bar for each day, against a dashed line at that day's own target. */
export function KcalChart({ isMonth, ...props }: DayListProps & { isMonth: boolean }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const styles = useStyles();
  const pointsPerKcal = PLOT_HEIGHT / calculateAxisMaxKcal(props.days);
  const kcalTargets = props.days.map((day) => day.goal.kcalTarget);
  const lastKcalTarget = kcalTargets.at(-1) ?? 0;
  const calculateY = (kcal: number): number => PLOT_HEIGHT - kcal * pointsPerKcal;
  const Bars = isMonth ? MonthBars : WeekBars;

  function renderBar({ mealCount, nutrients }: ReportDay): ReactNode {
    const height = Math.max(MIN_BAR_HEIGHT, nutrients.kcal * pointsPerKcal);
    return <View style={[styles.bar, mealCount === 0 && styles.emptyBar, { height }]} />;
  }

  return (
    <View style={styles.row}>
      <View style={layout.fill}>
        <Bars {...props} renderBar={renderBar} />
        <TargetLine yValues={kcalTargets.map(calculateY)} />
      </View>
      <View
        accessible
        style={[styles.targetLabel, { top: calculateY(lastKcalTarget) - TARGET_LABEL_HEIGHT / 2 }]}
      >
        <AxisLabel align="right">{t('reports.target')}</AxisLabel>
        <AxisLabel align="right">{formatNumber(lastKcalTarget)}</AxisLabel>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  column: { flex: 1, minWidth: 0, gap: spacing.sm, borderRadius: spacing.sm },
  pressedColumn: { backgroundColor: colors.primaryContainer },
  barArea: { height: PLOT_HEIGHT, alignItems: 'center', justifyContent: 'flex-end' },
  bar: { width: '68%', borderRadius: spacing.sm, backgroundColor: colors.primary },
  emptyBar: { backgroundColor: colors.outline },
  monthLabel: { minWidth: spacing.xl, alignSelf: 'center' },
  targetLabel: { height: TARGET_LABEL_HEIGHT, justifyContent: 'center', paddingLeft: spacing.sm },
}));
