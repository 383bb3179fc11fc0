import type { FoodItem } from '@meal-logging/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useFormatter } from '../../i18n/use-formatter';
import { NumberField, type NumberFieldProps } from '../../ui/number-field';
import type { Draft } from '../drafts/draft';

export interface FoodEditorProps {
  draft: Draft;
  food: FoodItem;
}

/** `keyPrefix` is `foodId` for all of a food's fields, or `foodId.field` for one. */
export function clearInvalidInputs(draft: Draft, keyPrefix: string): void {
  const entries = Object.entries(draft.state.invalidInputs);
  const remainingEntries = entries.filter(([key]) => !key.startsWith(keyPrefix));
  if (remainingEntries.length < entries.length)
    void draft.update({ invalidInputs: Object.fromEntries(remainingEntries) });
}

interface FoodNumberFieldProps extends FoodEditorProps, Omit<NumberFieldProps, 'onChangeValue' | 'error'> {
  field: string;
  isValid: (value: number) => boolean;
  errorMessage: string;
  applyValue: (food: FoodItem, value: number) => FoodItem;
}

/** Applies each valid keystroke to the food. Invalid text is stored beside it, and blocks saving. */
export const FoodNumberField = observer(function FoodNumberField({
  draft,
  food,
  field,
  isValid,
  errorMessage,
  applyValue,
  ...props
}: FoodNumberFieldProps): ReactNode {
  const { parseNumber } = useFormatter();
  const inputKey = `${food.id}.${field}`;
  const invalidText = draft.state.invalidInputs[inputKey];
  const value = invalidText === undefined ? props.value : parseNumber(invalidText);

  function changeValue(nextValue: number, text: string): void {
    if (isValid(nextValue)) {
      clearInvalidInputs(draft, inputKey);
      draft.updateFood(food.id, (currentFood) => applyValue(currentFood, nextValue));
    } else {
      void draft.update({ invalidInputs: { ...draft.state.invalidInputs, [inputKey]: text } });
    }
  }

  return (
    <NumberField
      {...props}
      value={value}
      onChangeValue={changeValue}
      error={isValid(value) ? undefined : errorMessage}
    />
  );
});
