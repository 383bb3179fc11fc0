import { sumNutrients, type FoodPortion } from '@meal-logging/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { spacing } from '../../ui/theme';
import { convertCustomFoodToRow } from './custom-foods';
import { createFoodMatch } from './food-match';
import type { MealPart } from './interpret-search-text';
import { ManualFoodSheet } from './manual-food-sheet';
import { TypedMealPart } from './typed-meal-part';
import type { TypedMeal } from './use-typed-meal';

function getInitialValues({ query, grams, amount }: MealPart): Partial<FoodPortion> {
  return { name: query, grams, ...(amount?.unit === 'kcal' && { kcal: amount.quantity }) };
}

export function TypedMealPreview({
  typedMeal,
  onAdd,
}: {
  typedMeal: TypedMeal;
  onAdd: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatKcal } = useFormatter();
  const [manualEntry, setManualEntry] = useState<{ part: MealPart; partIndex: number } | null>(null);
  const { parts, foods, canAdd, resolvePart } = typedMeal;

  return (
    <Card isList title={t('typedMeal.title')}>
      {parts.map((part, partIndex) => (
        <TypedMealPart
          key={partIndex}
          part={part}
          onResolve={(resolution) => resolvePart(partIndex, resolution)}
          onEnterByHand={() => setManualEntry({ part, partIndex })}
        />
      ))}
      <Button
        label={
          canAdd
            ? t('typedMeal.add', { count: foods.length, kcal: formatKcal(sumNutrients(foods).kcal) })
            : t(parts.every((part) => part.isNegated) ? 'typedMeal.empty' : 'typedMeal.unresolved')
        }
        isDisabled={!canAdd}
        onPress={onAdd}
        style={styles.addButton}
      />
      {manualEntry && (
        <ManualFoodSheet
          initialValues={getInitialValues(manualEntry.part)}
          onClose={() => setManualEntry(null)}
          onAdd={(food) => {
            const row = convertCustomFoodToRow({ ...food, barcode: null });
            resolvePart(manualEntry.partIndex, { match: createFoodMatch(row, manualEntry.part.amount) });
            setManualEntry(null);
          }}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ addButton: { marginVertical: spacing.sm } });
