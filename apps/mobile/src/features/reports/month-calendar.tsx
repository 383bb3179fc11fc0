import { listLocalDates } from '@meal-logging/domain';
import { getPeriodRange } from '@meal-logging/domain/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { AxisLabel } from '../../ui/axis-label';
import { Card } from '../../ui/card';
import { Text } from '../../ui/text';
import { createThemedStyles, layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { DayListProps } from './kcal-chart';
import { useDayDescription } from './use-day-description';

/** The month's figures as a grid of controls, for thumbs, keyboards and screen readers. */
export function MonthCalendar({ days, today, onOpenDay }: DayListProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const styles = useStyles();
  const describeDay = useDayDescription();
  const monthStart = days[0]?.localDate ?? today;
  const firstWeek = getPeriodRange('week', monthStart);
  const firstWeekDates = listLocalDates(firstWeek.startDate, firstWeek.endDate);
  const currentWeekEnd = getPeriodRange('week', today).endDate;
  // Rows for the weeks still to come would only push the next card down.
  const lastVisibleIndex = days.findLastIndex((day) => day.localDate <= currentWeekEnd || day.mealCount > 0);

  return (
    <Card>
      <Text variant="label" headingLevel={2}>
        {t('reports.calendar')}
      </Text>
      <View style={styles.grid}>
        {firstWeekDates.map((localDate, index) => (
          <AxisLabel key={`weekday-${index}`} aria-hidden align="center" style={styles.cell}>
            {formatDate(localDate, 'weekdayInitial')}
          </AxisLabel>
        ))}
        {firstWeekDates.map(
          (localDate) => localDate < monthStart && <View key={localDate} style={styles.cell} />,
        )}
        {days.slice(0, lastVisibleIndex + 1).map((day, index) => (
          <Touchable
            key={index}
            aria-label={describeDay(day)}
            disabled={!day.isElapsed}
            onPress={() => onOpenDay(day.localDate)}
            style={[layout.center, styles.cell, styles.day, day.mealCount > 0 && styles.loggedDay]}
          >
            <AxisLabel isEmphasized={day.localDate === today}>{index + 1}</AxisLabel>
            {day.mealCount > 0 && (
              <Text variant="footnote" color="primary" maxScale={1} numberOfLines={1} adjustsFontSizeToFit>
                {formatNumber(day.nutrients.kcal)}
              </Text>
            )}
          </Touchable>
        ))}
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -spacing.sm },
  cell: { width: '14.28%', minWidth: 0 },
  day: { minHeight: 50, borderWidth: 2, borderColor: colors.surface, borderRadius: radius.field },
  loggedDay: { backgroundColor: colors.primaryContainer },
}));
