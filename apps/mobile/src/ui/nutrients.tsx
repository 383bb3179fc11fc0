import { MACRO_KEYS, type MacroKey, type Nutrients } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../i18n/use-formatter';
import { Text } from './text';
import { layout, spacing, useColors, type ColorName } from './theme';

export const MACRO_COLORS: Record<MacroKey, ColorName> = {
  carbsG: 'carbs',
  proteinG: 'protein',
  fatG: 'fat',
};

export function MacroDot({ macroKey }: { macroKey: MacroKey }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useColors()[MACRO_COLORS[macroKey]] }]} />;
}

/** The compact line `C 33  P 29  F 22`, which a screen reader reads in full words. */
export function MacroLine({ nutrients, prefix }: { nutrients: Nutrients; prefix?: string }): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  return (
    <View style={layout.wrap}>
      {prefix !== undefined && (
        <Text variant="caption" color="textMuted">
          {prefix}
        </Text>
      )}
      <View style={[layout.wrap, layout.shrink]}>
        {MACRO_KEYS.map((macroKey) => {
          const grams = formatNumber(nutrients[macroKey]);
          const description = t('nutrition.macroDescription', {
            name: t(`nutrition.macros.${macroKey}`),
            grams,
          });
          return (
            <View
              key={macroKey}
              accessible
              role="img"
              aria-label={description}
              style={[layout.row, styles.macro]}
            >
              <MacroDot macroKey={macroKey} />
              <Text variant="caption" color="textMuted">
                {t(`nutrition.macroInitials.${macroKey}`)} {grams}
              </Text>
            </View>
          );
        })}
      </View>
    </View>
  );
}

/** A bare kcal number at the end of a row. */
export function KcalFigure({ kcal }: { kcal: number }): ReactNode {
  const { formatNumber, formatKcal } = useFormatter();
  return (
    <Text variant="heading" color="primary" role="img" aria-label={formatKcal(kcal)}>
      {formatNumber(kcal)}
    </Text>
  );
}

const styles = StyleSheet.create({
  dot: { width: 7, height: 7, borderRadius: 4 },
  macro: { gap: spacing.xs },
});
