import type { ReportDay } from '@meal-logging/domain/reports';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';

/** Returns a function that states in words what a day's bar shows. */
export function useDayDescription(): (day: ReportDay) => string {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatKcal } = useFormatter();
  return ({ localDate, mealCount, nutrients, goal, isOverTarget }) => {
    const date = formatDate(localDate, 'weekdayMonthDay');
    if (mealCount === 0) return t('reports.dayDescriptions.empty', { date });
    return t(`reports.dayDescriptions.${isOverTarget ? 'over' : 'within'}`, {
      date,
      kcal: formatNumber(nutrients.kcal),
      target: formatKcal(goal.kcalTarget),
    });
  };
}
