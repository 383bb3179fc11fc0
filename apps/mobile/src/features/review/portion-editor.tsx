import {
  getFoodAmount,
  GRAM_UNIT,
  gramsSchema,
  listPortionUnits,
  servingsSchema,
  setFoodAmount,
} from '@meal-logging/domain';
import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { IconButton } from '../../ui/button';
import { Card } from '../../ui/card';
import { Icon } from '../../ui/icon';
import { ListRow } from '../../ui/list-row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { layout, radius, spacing } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import { clearInvalidInputs, FoodNumberField, type FoodEditorProps } from './food-number-field';
import { stepPortion } from './step-portion';

/** The stepper, amount field and unit menu, as siblings for the parent's row. */
export function PortionEditor({ draft, food }: FoodEditorProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  // A packaged drink lists millilitres as its most usual unit.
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
        style={styles.stepButton}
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
    <>
      {renderStepButton(-1)}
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
        style={layout.fill}
      />
      {renderStepButton(1)}
      {isUnitMenuOpen && (
        <Sheet title={t('review.chooseUnit')} onClose={() => setIsUnitMenuOpen(false)}>
          <Card isList>
            {units.map(({ name, grams }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={
                  name === GRAM_UNIT.name
                    ? undefined
                    : t('nutrition.gramsValue', { grams: formatNumber(grams, 2) })
                }
                trailing={name === unit.name && <Icon source={Check} color="primary" />}
                onPress={() => {
                  clearInvalidInputs(draft, `${food.id}.amount`);
                  setUnitName(name);
                  setIsUnitMenuOpen(false);
                }}
              />
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  stepButton: { height: 48, borderRadius: radius.field },
  unitButton: { justifyContent: 'flex-end', gap: spacing.xs, maxWidth: '55%', paddingRight: spacing.md },
});
