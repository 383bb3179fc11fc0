import { MACRO_KEYS, type MacroKey } from '@meal-logging/domain';
import type { ReportAverage } from '@meal-logging/domain/reports';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { MACRO_COLORS, MacroDot } from '../../ui/nutrients';
import { Text } from '../../ui/text';
import { layout, radius, spacing, useColors, useIsLargeText } from '../../ui/theme';

interface MacroFigureProps {
  macroKey: MacroKey;
  percentage: number;
  average: ReportAverage;
}

const MIN_FIGURE_WIDTH = 76;

function MacroFigure({ macroKey, percentage, average }: MacroFigureProps): ReactNode {
  const { t } = useTranslation();
  const isLargeText = useIsLargeText();
  const name = t(`nutrition.macros.${macroKey}`);
  const grams = useFormatter().formatNumber(average.nutrients[macroKey]);
  const targetPercentage = average.targetMacroPercentages[macroKey];
  const description = t('reports.macroDescription', { name, percentage, targetPercentage, grams });
  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={{ flexGrow: 1, flexBasis: isLargeText ? '100%' : MIN_FIGURE_WIDTH }}
    >
      <View style={[layout.row, styles.name]}>
        <MacroDot macroKey={macroKey} />
        <Text variant="caption" color="textMuted">
          {name}
        </Text>
      </View>
      <Text variant="caption" color="textMuted">
        <Text variant="title">{t('reports.percentage', { percentage })}</Text>{' '}
        {t('reports.targetPercentage', { percentage: targetPercentage })}
      </Text>
      <Text variant="caption" color="textMuted">
        {t('nutrition.gramsValue', { grams })}
      </Text>
    </View>
  );
}

export function MacroCard({ title, average }: { title: string; average: ReportAverage }): ReactNode {
  const { t } = useTranslation();
  const colors = useColors();
  const { macroPercentages } = average;
  return (
    <Card>
      <Text variant="label" headingLevel={2}>
        {title}
      </Text>
      {macroPercentages ? (
        <>
          <View aria-hidden style={styles.stackedBar}>
            {MACRO_KEYS.filter((key) => macroPercentages[key] > 0).map((key) => (
              <View
                key={key}
                style={{ flex: macroPercentages[key], backgroundColor: colors[MACRO_COLORS[key]] }}
              />
            ))}
          </View>
          <View style={[layout.spread, styles.figures]}>
            {MACRO_KEYS.map((key) => (
              <MacroFigure key={key} macroKey={key} percentage={macroPercentages[key]} average={average} />
            ))}
          </View>
        </>
      ) : (
        <Text variant="caption" color="textMuted">
          {t('reports.noMacros')}
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  stackedBar: { flexDirection: 'row', gap: 2, height: 14, borderRadius: radius.pill, overflow: 'hidden' },
  figures: { alignItems: 'flex-start', rowGap: spacing.sm },
  name: { gap: spacing.xs },
});
