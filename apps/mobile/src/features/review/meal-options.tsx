import {
  addLocalDays,
  canCountTowardYesterday,
  EATEN_FRACTIONS,
  getWallTime,
  setEatenFraction,
  type FoodItem,
} from '@meal-logging/domain';
import Moon from 'lucide-react-native/icons/moon';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Chip } from '../../ui/chip';
import { SegmentedControl } from '../../ui/segmented-control';
import { Text } from '../../ui/text';
import { layout } from '../../ui/theme';
import type { Draft } from '../drafts/draft';

/** The one-tap corrections that apply to the whole meal. */
export const MealOptions = observer(function MealOptions({ draft }: { draft: Draft }): ReactNode {
  const { t } = useTranslation();
  const { meal, suggestions } = draft.state;
  const fractionLabels = t('review.fractions', { returnObjects: true });
  const wallDate = getWallTime(meal).date;
  const countsTowardYesterday = meal.localDate !== wallDate;

  function acceptSuggestion(suggestion: FoodItem): void {
    void draft.update({
      meal: { ...meal, foods: [...meal.foods, suggestion] },
      suggestions: suggestions.filter(({ id }) => id !== suggestion.id),
    });
  }

  /** Suggestions scale too, so that one accepted later has the same share as the rest of the meal. */
  function changeEatenFraction(fraction: number): void {
    void draft.update({
      meal: setEatenFraction(meal, fraction),
      suggestions: setEatenFraction({ ...meal, foods: suggestions }, fraction).foods,
    });
  }

  function toggleCountTowardYesterday(): void {
    const localDate = countsTowardYesterday ? wallDate : addLocalDays(wallDate, -1);
    void draft.update({ meal: { ...meal, localDate }, isTimeChosen: true });
  }

  return (
    <>
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('review.alsoHad')} style={layout.wrap}>
          <Text variant="captionBold">{t('review.alsoHad')}</Text>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.id}
              icon={Plus}
              label={suggestion.name}
              onPress={() => acceptSuggestion(suggestion)}
            />
          ))}
        </View>
      )}
      {meal.foods.length > 0 && (
        <SegmentedControl
          label={t('review.iAte')}
          options={EATEN_FRACTIONS}
          getOptionLabel={(fraction) => fractionLabels[EATEN_FRACTIONS.indexOf(fraction)] ?? ''}
          value={meal.eatenFraction}
          onChange={changeEatenFraction}
        />
      )}
      {canCountTowardYesterday(meal) && (
        <View style={layout.wrap}>
          <Chip
            icon={Moon}
            label={t('review.time.countTowardYesterday')}
            isChecked={countsTowardYesterday}
            onPress={toggleCountTowardYesterday}
          />
        </View>
      )}
    </>
  );
});
