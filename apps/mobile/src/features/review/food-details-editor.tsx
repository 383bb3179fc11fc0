import {
  foodKcalSchema,
  foodNameSchema,
  MACRO_KEYS,
  macroGramsSchema,
  overrideFoodKcal,
  renameFoodItem,
  setFoodMacro,
} from '@meal-logging/domain';
import { convertRowToEstimate } from '@meal-logging/foods';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { FieldRow } from '../../ui/field';
import { TextField } from '../../ui/text-field';
import { spacing } from '../../ui/theme';
import { useFoodIndex } from '../food-search/use-food-index';
import { clearInvalidInputs, FoodNumberField, type FoodEditorProps } from './food-number-field';
import { ReplacementChips } from './replacement-chips';

const MATCH_LIMIT = 3;

export function FoodDetailsEditor({ draft, food }: FoodEditorProps): ReactNode {
  const { t } = useTranslation();
  const { foodIndex } = useFoodIndex();
  const [typedName, setTypedName] = useState<string | null>(null);
  const matchingRows = foodIndex && typedName === food.name ? foodIndex.search(typedName, MATCH_LIMIT) : [];

  function renameFood(name: string): void {
    setTypedName(name);
    draft.updateFood(food.id, (currentFood) => renameFoodItem(currentFood, name));
  }

  function resetKcal(): void {
    clearInvalidInputs(draft, `${food.id}.kcal`);
    draft.updateFood(food.id, (currentFood) => overrideFoodKcal(currentFood, null));
  }

  return (
    <View style={styles.details}>
      <TextField
        label={t('review.name')}
        selectTextOnFocus
        value={food.name}
        onChangeText={renameFood}
        error={foodNameSchema.isValidSync(food.name) ? undefined : t('review.validation.name')}
      />
      <ReplacementChips
        draft={draft}
        food={food}
        label={t('review.useValuesOf')}
        replacements={matchingRows.map((row) => convertRowToEstimate(row))}
      />
      <FoodNumberField
        draft={draft}
        food={food}
        field="kcal"
        label={t('nutrition.calories')}
        suffix={
          food.kcalOverride === null ? (
            t('nutrition.kcal')
          ) : (
            <IconButton variant="plain" icon={RotateCcw} label={t('review.resetKcal')} onPress={resetKcal} />
          )
        }
        fractionDigits={0}
        value={food.kcal}
        isValid={(kcal) => foodKcalSchema.isValidSync(kcal)}
        errorMessage={t('review.validation.kcal')}
        applyValue={overrideFoodKcal}
      />
      <FieldRow>
        {MACRO_KEYS.map((macroKey) => (
          <FoodNumberField
            key={macroKey}
            draft={draft}
            food={food}
            field={macroKey}
            label={t(`nutrition.macros.${macroKey}`)}
            suffix={t('nutrition.gram')}
            value={food[macroKey]}
            isValid={(grams) => macroGramsSchema.isValidSync(grams)}
            errorMessage={t('review.validation.macro')}
            applyValue={(currentFood, grams) => setFoodMacro(currentFood, macroKey, grams)}
          />
        ))}
      </FieldRow>
    </View>
  );
}

const styles = StyleSheet.create({ details: { gap: spacing.sm, paddingBottom: spacing.sm } });
