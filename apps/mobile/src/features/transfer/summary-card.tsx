import type { ImportPlan } from '@meal-logging/domain/transfer';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card, Divider } from '../../ui/card';
import { MacroLine } from '../../ui/nutrients';
import { SwitchRow } from '../../ui/switch-row';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { OPTIONAL_GROUPS, type OptionalGroup } from './use-import';

interface SummaryCardProps {
  plan: ImportPlan;
  includedGroups: OptionalGroup[];
  onGroupsChange: (includedGroups: OptionalGroup[]) => void;
}

export function SummaryCard({ plan, includedGroups, onGroupsChange }: SummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatNumber, formatKcal } = useFormatter();
  const { dates, mealCount, total } = plan;
  const [startDate, endDate] = [dates[0], dates[dates.length - 1]].map(
    (date) => date && formatDate(date, 'monthDayYear'),
  );
  if (!startDate || !endDate) return null;

  const figures = [
    { value: mealCount, label: t('transfer.summary.meals', { count: mealCount }), color: 'text' },
    { value: dates.length, label: t('transfer.summary.days', { count: dates.length }), color: 'text' },
    { value: total.kcal / dates.length, label: t('transfer.summary.dailyKcal'), color: 'primary' },
  ] as const;
  const outcomes = [
    { key: 'additions', count: plan.additions.length },
    { key: 'extensions', count: plan.extensions.length },
    { key: 'duplicates', count: plan.duplicateCount },
    { key: 'conflicts', count: plan.conflictCount },
  ] as const;

  return (
    <Card title={dates.length > 1 ? t('transfer.summary.dateRange', { startDate, endDate }) : startDate}>
      <View style={layout.wrap}>
        {figures.map(({ value, label, color }) => (
          <View key={label} accessible style={styles.figure}>
            <Text variant="display" color={color}>
              {formatNumber(value)}
            </Text>
            <Text variant="caption" color="textMuted">
              {label}
            </Text>
          </View>
        ))}
      </View>
      <View style={layout.spread}>
        <Text variant="captionBold" color="primary">
          {t('transfer.summary.total', { kcal: formatKcal(total.kcal) })}
        </Text>
        <View style={layout.shrink}>
          <MacroLine nutrients={total} />
        </View>
      </View>
      <Divider />
      {outcomes
        .filter(({ count }) => count > 0)
        .map(({ key, count }) => (
          <View key={key} accessible style={layout.row}>
            <Text style={layout.fill}>{t(`transfer.summary.${key}`)}</Text>
            <Text variant="heading">{formatNumber(count)}</Text>
          </View>
        ))}
      {OPTIONAL_GROUPS.filter((group) => plan[group].length > 0).map((group) => (
        <SwitchRow
          key={group}
          title={t(`transfer.summary.${group}`, {
            count: plan[group].length,
            amount: formatNumber(plan[group].length),
          })}
          isOn={includedGroups.includes(group)}
          onChange={(isOn) =>
            onGroupsChange(
              isOn ? [...includedGroups, group] : includedGroups.filter((name) => name !== group),
            )
          }
        />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1, minWidth: 72 } });
