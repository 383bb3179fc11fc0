import type { LocalDate } from '@meal-logging/domain';
import { buildReport, getPeriodRange, type Report, type ReportPeriod } from '@meal-logging/domain/reports';
import { useLocalQuery } from '../session/use-local-query';
import { loadWeightTrend, type WeightTrend } from '../weight/load-weight-trend';
import type { ReportSelection } from './report-selection';

export interface PeriodReport extends Report {
  period: ReportPeriod;
  weightTrend: WeightTrend;
}

/** Weight changes slowly, so its chart covers more than the period. */
const WEIGHT_CHART_DAYS: Record<ReportPeriod, number> = { day: 30, week: 30, month: 90 };

/** Returns the previous selection's report until the new one has loaded, so that stepping never flickers. */
export function useReport(
  { period, localDate }: ReportSelection,
  today: LocalDate,
): PeriodReport | undefined {
  const range = getPeriodRange(period, localDate);
  return useLocalQuery(
    { name: 'report', topics: ['mealHistory', 'goal', 'weight'], parameters: { period, range, today } },
    async ({ records }): Promise<PeriodReport> => {
      const [meals, goals, weightTrend] = await Promise.all([
        records.list('meal', range),
        records.list('goal'),
        loadWeightTrend(records, range.endDate < today ? range.endDate : today, WEIGHT_CHART_DAYS[period]),
      ]);
      return { ...buildReport({ ...range, meals, goals, today }), period, weightTrend };
    },
    { keepPreviousData: true },
  );
}
