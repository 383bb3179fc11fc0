import type { LocalDate } from '@meal-logging/domain';
import { REPORT_PERIODS } from '@meal-logging/domain/reports';
import { router, useLocalSearchParams } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { PeriodStepper } from '../../ui/period-stepper';
import { Screen } from '../../ui/screen';
import { TabHeader } from '../../ui/screen-header';
import { SegmentedControl } from '../../ui/segmented-control';
import { LoadingState } from '../../ui/status-views';
import { layout } from '../../ui/theme';
import { useToday } from '../session/use-today';
import { ReportContent } from './report-content';
import { parseReportSelection, stepReportSelection, type ReportSelection } from './report-selection';
import { useReport, type PeriodReport } from './use-report';

/** The route parameters are the only copy of the selection, so a link also applies to a mounted tab. */
function selectReport({ period, localDate }: ReportSelection): void {
  router.setParams({ tab: period, date: localDate });
}

function openDay(localDate: LocalDate): void {
  selectReport({ period: 'day', localDate });
}

export const ReportsScreen = memo(function ReportsScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const selection = parseReportSelection(useLocalSearchParams(), today);
  const report = useReport(selection, today);

  function formatTitle({ period, startDate, endDate }: PeriodReport): string {
    if (period === 'month') return formatDate(startDate, 'monthYear');
    const isEarlierYear = endDate.slice(0, 4) < today.slice(0, 4);
    if (period === 'week') {
      const end = formatDate(endDate, isEarlierYear ? 'monthDayYear' : 'monthDay');
      return t('reports.dateRange', { start: formatDate(startDate, 'monthDay'), end });
    }
    if (startDate === today) return t('common.today');
    return formatDate(startDate, isEarlierYear ? 'monthDayYear' : 'weekdayMonthDay');
  }

  return (
    <Screen isTab header={<TabHeader title={t('reports.title')} />}>
      <View style={layout.tightStack}>
        <SegmentedControl
          isTabList
          isLabelHidden
          label={t('reports.period')}
          options={REPORT_PERIODS}
          getOptionLabel={(period) => t(`reports.periods.${period}`)}
          value={selection.period}
          onChange={(period) => selectReport({ ...selection, period })}
        />
        {report && (
          <PeriodStepper
            title={formatTitle(report)}
            previousLabel={t(`reports.previous.${report.period}`)}
            nextLabel={t(`reports.next.${report.period}`)}
            hasNext={report.endDate < today}
            onStep={(step) => selectReport(stepReportSelection(selection, step, today))}
          />
        )}
      </View>
      {report ? <ReportContent report={report} today={today} onOpenDay={openDay} /> : <LoadingState />}
    </Screen>
  );
});
