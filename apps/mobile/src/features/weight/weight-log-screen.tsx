import { countDaysBetween } from '@meal-logging/domain';
import { addReportPeriods, getPeriodRange } from '@meal-logging/domain/reports';
import type { WeightEntry } from '@meal-logging/domain/weight';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { PeriodStepper } from '../../ui/period-stepper';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';
import { EmptyState, LoadingState } from '../../ui/status-views';
import { Text } from '../../ui/text';
import { useLocalQuery } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { GoalSuggestionCard } from './goal-suggestion-card';
import { loadWeightTrend, type WeightTrend } from './load-weight-trend';
import { TrendSummary } from './trend-summary';
import { useWeightUnit } from './use-weight-unit';
import { WeightSheet } from './weight-sheet';

interface MonthEntriesProps {
  trend: WeightTrend;
  isCurrentMonth: boolean;
  onEdit: (entry: WeightEntry) => void;
}

function MonthEntries({ trend, isCurrentMonth, onEdit }: MonthEntriesProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightUnit();
  if (trend.length === 0) {
    return <EmptyState icon={Weight} title={t('weight.emptyMonth')} message={t('weight.invitation')} />;
  }
  return (
    <>
      <Card>
        <TrendSummary trend={trend} />
      </Card>
      {isCurrentMonth && <GoalSuggestionCard />}
      <Card isList title={t('weight.entries')}>
        {[...trend].reverse().map(({ trendKg, ...entry }) => (
          <ListRow
            key={entry.localDate}
            title={formatDate(entry.localDate, 'weekdayMonthDay')}
            subtitle={t('weight.trendValue', { weight: formatWeight(trendKg) })}
            value={<Text variant="heading">{formatWeight(entry.weightKg)}</Text>}
            onPress={() => onEdit(entry)}
          />
        ))}
      </Card>
    </>
  );
}

/** The entries of one month at a time, newest first. */
export function WeightLogScreen(): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const today = useToday();
  const [selectedDate, setSelectedDate] = useState(today);
  const [sheet, setSheet] = useState<{ entry?: WeightEntry } | null>(null);
  const { startDate, endDate } = getPeriodRange('month', selectedDate);
  const trend = useLocalQuery({ name: 'weightLog', topics: ['weight'], parameters: endDate }, ({ records }) =>
    loadWeightTrend(records, endDate, countDaysBetween(startDate, endDate) + 1),
  );

  return (
    <Screen
      header={<ScreenHeader title={t('weight.log')} />}
      footer={<Button icon={Plus} label={t('weight.add')} onPress={() => setSheet({})} />}
    >
      <PeriodStepper
        title={formatDate(startDate, 'monthYear')}
        previousLabel={t('common.previousMonth')}
        nextLabel={t('common.nextMonth')}
        hasNext={endDate < today}
        onStep={(step) => setSelectedDate(addReportPeriods('month', startDate, step))}
      />
      {trend ? (
        <MonthEntries
          trend={trend}
          isCurrentMonth={endDate >= today}
          onEdit={(entry) => setSheet({ entry })}
        />
      ) : (
        <LoadingState />
      )}
      {sheet && (
        <WeightSheet
          entry={sheet.entry}
          onSaved={(entry) => setSelectedDate(entry.localDate)}
          onClose={() => setSheet(null)}
        />
      )}
    </Screen>
  );
}
