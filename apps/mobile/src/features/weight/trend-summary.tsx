import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Badge } from '../../ui/badge';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import type { WeightTrend } from './load-weight-trend';
import { useWeightUnit } from './use-weight-unit';
import { WeightChart } from './weight-chart';

const STEADY_TOLERANCE_KG = 0.1;

function getDirection(changeKg: number): 'steady' | 'up' | 'down' {
  if (Math.abs(changeKg) < STEADY_TOLERANCE_KG) return 'steady';
  return changeKg > 0 ? 'up' : 'down';
}

/** The latest trend weight, its change and its chart. Both directions get the same neutral colors. */
export function TrendSummary({ trend }: { trend: WeightTrend }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatter();
  const { formatWeight } = useWeightUnit();
  const [firstPoint] = trend;
  const lastPoint = trend.at(-1);
  if (!firstPoint || !lastPoint) return <Text color="textMuted">{t('weight.invitation')}</Text>;

  const changeKg = lastPoint.trendKg - firstPoint.trendKg;
  const firstDate = formatDate(firstPoint.localDate, 'monthDay');
  const lastWeight = formatWeight(lastPoint.trendKg);
  const changeLabel = t(`weight.changes.${getDirection(changeKg)}`, {
    weight: formatWeight(Math.abs(changeKg)),
    date: firstDate,
  });
  return (
    <>
      <View style={layout.spread}>
        <View accessible style={layout.shrink}>
          <Text variant="caption" color="textMuted">
            {t('weight.trend')}
          </Text>
          <Text variant="display" testID="weight-trend">
            {lastWeight}
          </Text>
        </View>
        {trend.length > 1 && <Badge label={changeLabel} color="textMuted" background="track" />}
      </View>
      {trend.length > 1 ? (
        <WeightChart
          trend={trend}
          startDate={firstPoint.localDate}
          endDate={lastPoint.localDate}
          description={t('weight.chart', {
            firstWeight: formatWeight(firstPoint.trendKg),
            firstDate,
            lastWeight,
            lastDate: formatDate(lastPoint.localDate, 'monthDay'),
          })}
        />
      ) : (
        <Text variant="caption" color="textMuted">
          {t('weight.singleEntry')}
        </Text>
      )}
    </>
  );
}
