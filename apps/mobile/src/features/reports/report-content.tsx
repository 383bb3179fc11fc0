import type { LocalDate } from '@meal-logging/domain';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { useStartMeal } from '../drafts/use-start-meal';
import { PetReportComment } from '../pet/pet-report-comment';
import { WeeklyNotificationCard } from '../reminders/weekly-notification-card';
import { GoalSuggestionCard } from '../weight/goal-suggestion-card';
import { WeightCard } from '../weight/weight-card';
import { DayCard } from './day-card';
import { KcalChart } from './kcal-chart';
import { KcalHeadline } from './kcal-headline';
import { MacroCard } from './macro-card';
import { MonthCalendar } from './month-calendar';
import type { PeriodReport } from './use-report';

interface ReportContentProps {
  report: PeriodReport;
  today: LocalDate;
  onOpenDay: (localDate: LocalDate) => void;
}

function EmptyReport({ report: { period, startDate }, today }: ReportContentProps): ReactNode {
  const { t } = useTranslation();
  const startMeal = useStartMeal();
  return (
    <Card>
      <EmptyState
        icon={ChartColumn}
        title={t('reports.empty.title')}
        message={t(`reports.empty.messages.${period}`)}
        action={{
          label: t('reports.empty.action'),
          onPress: () => startMeal(undefined, period === 'day' && startDate < today ? startDate : today),
        }}
      />
    </Card>
  );
}

function NutritionReport(props: ReportContentProps): ReactNode {
  const { t } = useTranslation();
  const { report, today, onOpenDay } = props;
  const { period, days, average, loggedDayCount, elapsedDayCount } = report;
  if (!average || !days[0]) return <EmptyReport {...props} />;
  return (
    <>
      {period === 'day' ? (
        <DayCard day={days[0]} isToday={report.startDate === today} />
      ) : (
        <Card>
          <KcalHeadline
            label={t('reports.dailyAverage')}
            kcal={average.nutrients.kcal}
            badgeLabel={t('reports.loggedDays', { loggedDayCount, count: elapsedDayCount })}
          />
          <KcalChart days={days} today={today} onOpenDay={onOpenDay} isMonth={period === 'month'} />
          {average.isTodayExcluded && (
            <Text variant="caption" color="textMuted">
              {t('reports.todayExcluded')}
            </Text>
          )}
        </Card>
      )}
      <MacroCard title={t(period === 'day' ? 'reports.macros' : 'reports.averageMacros')} average={average} />
      <PetReportComment period={period} loggedDayCount={loggedDayCount} />
      {period === 'month' && <MonthCalendar days={days} today={today} onOpenDay={onOpenDay} />}
    </>
  );
}

/** Memoized, because each selection first renders the screen with the previous report. */
export const ReportContent = memo(function ReportContent(props: ReportContentProps): ReactNode {
  const { report, today } = props;
  const isCurrent = report.endDate >= today;
  return (
    <>
      <NutritionReport {...props} />
      {report.loggedDayCount > 0 && <WeeklyNotificationCard />}
      <WeightCard trend={report.weightTrend} isCurrent={isCurrent} />
      {isCurrent && <GoalSuggestionCard />}
    </>
  );
});
