import {
  addLocalDays,
  formatLocalDate,
  getWeekStart,
  listLocalDates,
  parseLocalDate,
  type LocalDate,
} from '@meal-logging/domain';
import { addMonths } from 'date-fns/addMonths';
import { startOfMonth } from 'date-fns/startOfMonth';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { PeriodStepper } from './period-stepper';
import { Text } from './text';
import { createThemedStyles, layout, maxTextScale, radius } from './theme';
import { Touchable } from './touchable';

interface CalendarProps {
  value: LocalDate;
  maxDate: LocalDate;
  onChange: (localDate: LocalDate) => void;
}

function getMonthStart(localDate: LocalDate, monthOffset: number): LocalDate {
  return formatLocalDate(addMonths(startOfMonth(parseLocalDate(localDate)), monthOffset));
}

export function Calendar({ value, maxDate, onChange }: CalendarProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const styles = useStyles();
  const [monthStart, setMonthStart] = useState(() => getMonthStart(value, 0));
  const nextMonthStart = getMonthStart(monthStart, 1);
  const dates = listLocalDates(getWeekStart(monthStart), addLocalDays(nextMonthStart, -1));

  return (
    <View>
      <PeriodStepper
        title={formatDate(monthStart, 'monthYear')}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        hasNext={nextMonthStart <= maxDate}
        onStep={(step) => setMonthStart(getMonthStart(monthStart, step))}
      />
      <View role="radiogroup" aria-label={formatDate(monthStart, 'monthYear')} style={styles.grid}>
        {dates.slice(0, 7).map((date) => (
          <Text
            key={`weekday-${date}`}
            aria-hidden
            variant="footnote"
            maxScale={maxTextScale.graphic}
            color="textMuted"
            align="center"
            style={styles.cell}
          >
            {formatDate(date, 'weekdayInitial')}
          </Text>
        ))}
        {dates.map((date) =>
          date < monthStart ? (
            <View key={date} style={styles.cell} />
          ) : (
            <Touchable
              key={date}
              role="radio"
              aria-label={formatDate(date, 'weekdayMonthDay')}
              aria-checked={date === value}
              disabled={date > maxDate}
              onPress={() => onChange(date)}
              style={[layout.center, styles.cell, date === value && styles.selected]}
            >
              <Text
                variant="label"
                maxScale={maxTextScale.graphic}
                color={date === value ? 'onPrimary' : 'text'}
              >
                {parseLocalDate(date).getDate()}
              </Text>
            </Touchable>
          ),
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: '14.28%', minWidth: 0, borderRadius: radius.field },
  selected: { backgroundColor: colors.primary },
}));
