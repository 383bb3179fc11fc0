import { foodItemSchema, type FoodItem } from '@meal-logging/domain';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { observer } from 'mobx-react-lite';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { useIsNarrowerThan } from '../../ui/text-scaling';
import { layout, spacing } from '../../ui/theme';
import { FoodSearch } from '../food-search/food-search';
import { FoodDetailsEditor } from './food-details-editor';
import { clearInvalidInputs, type FoodEditorProps } from './food-number-field';
import { PortionEditor } from './portion-editor';
import { replaceWithSearchResult } from './replace-food';
import { ReplacementChips } from './replacement-chips';

/** In a narrower window, the Remove button would leave the amount field too little room. */
const MIN_INLINE_REMOVE_WIDTH = 360;

function hasInvalidDetails({ draft, food }: FoodEditorProps): boolean {
  const inputKeys = Object.keys(draft.state.invalidInputs);
  return (
    !foodItemSchema.isValidSync(food) ||
    inputKeys.some((key) => key.startsWith(food.id) && !key.endsWith('.amount'))
  );
}

/** The controls below the selected food's row. */
export const FoodEditor = observer(function FoodEditor({ draft, food }: FoodEditorProps): ReactNode {
  const { t } = useTranslation();
  // Null while the search sheet is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const [areDetailsOpen, setAreDetailsOpen] = useState(false);
  if (!areDetailsOpen && hasInvalidDetails({ draft, food })) setAreDetailsOpen(true);
  const hasAlternatives = food.alternatives.length > 0;
  const isNarrow = useIsNarrowerThan(MIN_INLINE_REMOVE_WIDTH);
  const removeAction = {
    icon: Trash,
    label: t('review.removeFood', { name: food.name }),
    onPress: removeFood,
  };

  /** The food becomes an "Also had" chip, so one tap undoes the removal. */
  function removeFood(): void {
    clearInvalidInputs(draft, food.id);
    void draft.update({
      meal: { ...draft.meal, foods: draft.meal.foods.filter(({ id }) => id !== food.id) },
      suggestions: [...(foodItemSchema.isValidSync(food) ? [food] : []), ...draft.state.suggestions],
    });
  }

  function replaceFood([result]: FoodItem[]): void {
    setSearchText(null);
    clearInvalidInputs(draft, food.id);
    if (result)
      draft.updateFood(food.id, (currentFood) =>
        replaceWithSearchResult(currentFood, result, draft.meal.eatenFraction),
      );
  }

  return (
    <View style={styles.editor}>
      <View style={layout.topRow}>
        <PortionEditor draft={draft} food={food} />
        {!isNarrow && <IconButton {...removeAction} variant="muted" />}
      </View>
      <ReplacementChips
        draft={draft}
        food={food}
        label={t('review.orWasIt')}
        replacements={food.alternatives}
      >
        <View style={[layout.wrap, layout.shrink]}>
          <Chip
            icon={Search}
            label={t('review.replaceFood')}
            isLabelHidden={hasAlternatives}
            onPress={() => setSearchText('')}
          />
          <Chip
            icon={PencilLine}
            label={t('review.editDetails')}
            isLabelHidden={hasAlternatives}
            isChecked={areDetailsOpen}
            onPress={() => setAreDetailsOpen(!areDetailsOpen)}
          />
          {isNarrow && <Chip {...removeAction} isLabelHidden />}
        </View>
      </ReplacementChips>
      {areDetailsOpen && <FoodDetailsEditor draft={draft} food={food} />}
      {searchText !== null && (
        <Sheet title={t('review.replaceFood')} isFullHeight onClose={() => setSearchText(null)}>
          <FoodSearch
            autoFocus
            isSingleFood
            text={searchText}
            onChangeText={setSearchText}
            onAdd={replaceFood}
          />
        </Sheet>
      )}
    </View>
  );
});

const styles = StyleSheet.create({ editor: { gap: spacing.xs, paddingBottom: spacing.xs } });
