import {
  getFoodAmount,
  GRAM_UNIT,
  gramsSchema,
  listPortionUnits,
  servingsSchema,
  setFoodAmount,
} from '@meal-logging/domain';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { OptionSheet } from '../../ui/option-sheet';
import { Text } from '../../ui/text';
import { layout, radius, spacing, useIsLargeText } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { clearInvalidInputs, FoodNumberField, type FoodEditorProps } from './food-number-field';
import { stepPortion } from './step-portion';

/** The stepper, amount field and unit menu. */
export function PortionEditor({ draft, food }: FoodEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const isLargeText = useIsLargeText();
  // A packaged drink lists milliliters as its most usual unit.
  const [unitName, setUnitName] = useState(food.units[0]?.name === 'ml' ? 'ml' : GRAM_UNIT.name);
  const [isAmountRequested] = useState(draft.amountRequestFoodId === food.id);
  const [isUnitMenuOpen, setIsUnitMenuOpen] = useState(false);
  const units = listPortionUnits(food.units);
  const unit = units.find(({ name }) => name === unitName) ?? GRAM_UNIT;
  const hasWeight = food.grams !== null;
  const amountSchema = hasWeight ? gramsSchema : servingsSchema;

  function renderStepButton(direction: -1 | 1): ReactNode {
    const amount = stepPortion(food, unit, direction);
    return (
      <IconButton
        variant="secondary"
        icon={direction > 0 ? Plus : Minus}
        label={t(direction > 0 ? 'review.increasePortion' : 'review.decreasePortion')}
        isDisabled={!amountSchema.isValidSync(amount)}
        onPress={() => {
          clearInvalidInputs(draft, `${food.id}.amount`);
          draft.updateFood(food.id, (currentFood) => setFoodAmount(currentFood, amount));
        }}
        style={[styles.stepButton, isLargeText && styles.wideStepButton]}
      />
    );
  }

  const unitButton = (
    <Touchable
      aria-label={t('review.unit', { unit: unit.name })}
      onPress={() => setIsUnitMenuOpen(true)}
      style={[layout.row, styles.unitButton]}
    >
      <Text variant="caption" color="textMuted" numberOfLines={1} style={layout.shrink}>
        {unit.name}
      </Text>
      <Icon source={ChevronDown} color="textMuted" size={14} />
    </Touchable>
  );

  return (
    <View style={[layout.topRow, styles.editor]}>
      {!isLargeText && renderStepButton(-1)}
      <FoodNumberField
        draft={draft}
        food={food}
        field="amount"
        label={t('review.portion')}
        isLabelHidden
        autoFocus={isAmountRequested}
        onFocus={() => draft.clearAmountRequest()}
        suffix={hasWeight ? unitButton : t('review.servings')}
        fractionDigits={hasWeight && unit.grams < 2 ? 1 : 2}
        value={getFoodAmount(food) / unit.grams}
        isValid={(count) => amountSchema.isValidSync(count * unit.grams)}
        errorMessage={t(hasWeight ? 'review.validation.grams' : 'review.validation.servings')}
        applyValue={(currentFood, count) => setFoodAmount(currentFood, count * unit.grams)}
        style={isLargeText ? styles.wideField : layout.fill}
      />
      {isLargeText && renderStepButton(-1)}
      {renderStepButton(1)}
      {isUnitMenuOpen && (
        <OptionSheet
          title={t('review.chooseUnit')}
          options={units.map(({ name, grams }) => ({
            value: name,
            title: name,
            subtitle:
              name === GRAM_UNIT.name
                ? undefined
                : t('nutrition.gramsValue', { grams: formatNumber(grams, 2) }),
          }))}
          selectedValue={unit.name}
          onSelect={(name) => {
            clearInvalidInputs(draft, `${food.id}.amount`);
            setUnitName(name);
          }}
          onClose={() => setIsUnitMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  editor: { flex: 1, flexWrap: 'wrap' },
  wideField: { width: '100%' },
  stepButton: { height: 48, borderRadius: radius.field },
  wideStepButton: { flexGrow: 1 },
  unitButton: { justifyContent: 'flex-end', gap: spacing.xs, maxWidth: '55%', paddingRight: spacing.md },
});
