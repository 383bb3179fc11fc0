import { replaceFoodItem, type FoodEstimate } from '@meal-logging/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import { clearInvalidInputs, type FoodEditorProps } from './food-number-field';

function replaceFood({ draft, food }: FoodEditorProps, replacement: FoodEstimate): void {
  clearInvalidInputs(draft, food.id);
  draft.updateFood(food.id, (currentFood) =>
    replaceFoodItem(currentFood, replacement, draft.meal.eatenFraction),
  );
}

interface ReplacementChipsProps extends FoodEditorProps {
  label: string;
  replacements: readonly FoodEstimate[];
  children?: ReactNode;
}

export function ReplacementChips({
  label,
  replacements,
  children,
  ...editorProps
}: ReplacementChipsProps): ReactNode {
  if (replacements.length === 0 && !children) return null;
  return (
    <View style={layout.wrap}>
      {replacements.length > 0 && (
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
      )}
      {replacements.map((replacement, index) => (
        <Chip key={index} label={replacement.name} onPress={() => replaceFood(editorProps, replacement)} />
      ))}
      {children}
    </View>
  );
}
