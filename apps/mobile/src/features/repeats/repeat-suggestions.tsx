import {
  addLocalDays,
  copyFoodItem,
  countDaysBetween,
  sumNutrients,
  type FoodItem,
  type Meal,
  type MealSlot,
} from '@meal-logging/domain';
import { excludePortions, rankUsuals, USUALS_WINDOW_DAYS } from '@meal-logging/domain/repeats';
import { normalizeSearchText } from '@meal-logging/foods';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import { useMemo, useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/services-provider';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { AddableRow } from '../food-search/addable-row';
import { summarizeFoodNames } from '../meals/summarize-food-names';
import { usePortionLabel } from '../meals/use-portion-label';
import { useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { FavoriteSheet, type FavoriteMeal } from './favorite-sheet';

const COLLAPSED_FAVORITE_COUNT = 5;

interface SelectionProps {
  /** Makes the rows checkboxes, each checked while all of its portions are in this list. */
  checkedFoods?: readonly FoodItem[];
  /** Receives copies with new ids. */
  onSelect: (foods: FoodItem[]) => void;
}

type RepeatRowProps = SelectionProps &
  Pick<ComponentProps<typeof AddableRow>, 'title' | 'detail' | 'secondaryAction'> & { foods: FoodItem[] };

function RepeatRow({ foods, checkedFoods, onSelect, ...rowProps }: RepeatRowProps): ReactNode {
  const { createId } = useServices();
  return (
    <AddableRow
      {...rowProps}
      kcal={sumNutrients(foods).kcal}
      isChecked={checkedFoods && excludePortions(foods, checkedFoods).length === 0}
      onPress={() => onSelect(foods.map((food) => copyFoodItem(food, createId())))}
    />
  );
}

function UsualsCard({
  slot,
  recentMeals,
  ...selectionProps
}: SelectionProps & { slot: MealSlot; recentMeals: Meal[] }): ReactNode {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormatter();
  const formatPortion = usePortionLabel();
  const today = useToday();
  const { isForSlot, meals, foods } = useMemo(
    () => rankUsuals(recentMeals, slot, today),
    [recentMeals, slot, today],
  );
  if (foods.length === 0) return null;

  function formatMealTitle(meal: Meal): string {
    const ageDays = countDaysBetween(meal.localDate, today);
    const isThisWeek = ageDays < 7;
    const day =
      isThisWeek && ageDays > 1
        ? formatDate(meal.localDate, 'weekday')
        : formatRelativeDate(meal.localDate, today);
    return t(isThisWeek ? 'repeats.recentMeal' : 'repeats.olderMeal', {
      day,
      slot: t(`repeats.slots.${meal.slot}`),
    });
  }

  return (
    <Card isList title={t(`repeats.usualsTitle.${isForSlot ? slot : 'anySlot'}`)}>
      {meals.map((meal) => (
        <RepeatRow
          key={meal.id}
          {...selectionProps}
          title={formatMealTitle(meal)}
          detail={summarizeFoodNames(meal.foods, t)}
          foods={meal.foods}
        />
      ))}
      {foods.map((food) => (
        <RepeatRow
          key={food.name}
          {...selectionProps}
          title={food.name}
          detail={formatPortion(food)}
          foods={[food]}
        />
      ))}
    </Card>
  );
}

function FavoritesCard({ query, ...selectionProps }: SelectionProps & { query: string }): ReactNode {
  const { t } = useTranslation();
  const [editedFavorite, setEditedFavorite] = useState<FavoriteMeal | null>(null);
  const [isExpanded, setIsExpanded] = useState(false);
  const searchText = ` ${normalizeSearchText(query)}`;
  const favorites = (useRecords('favoriteMeal') ?? [])
    .filter(({ name }) => ` ${normalizeSearchText(name)}`.includes(searchText))
    .sort((first, second) => first.name.localeCompare(second.name));
  if (favorites.length === 0) return null;
  const visibleFavorites = isExpanded ? favorites : favorites.slice(0, COLLAPSED_FAVORITE_COUNT);

  return (
    <Card isList title={t('repeats.favorite.listTitle')}>
      {visibleFavorites.map((favorite) => (
        <RepeatRow
          key={favorite.id}
          {...selectionProps}
          title={favorite.name}
          detail={summarizeFoodNames(favorite.foods, t)}
          foods={favorite.foods}
          secondaryAction={{
            icon: PencilLine,
            label: t('repeats.favorite.editLabel', { name: favorite.name }),
            onPress: () => setEditedFavorite(favorite),
          }}
        />
      ))}
      {visibleFavorites.length < favorites.length && (
        <Button
          variant="plain"
          label={t('repeats.favorite.showAll', { total: favorites.length })}
          onPress={() => setIsExpanded(true)}
        />
      )}
      {editedFavorite && <FavoriteSheet favorite={editedFavorite} onClose={() => setEditedFavorite(null)} />}
    </Card>
  );
}

/** The usual meals and foods of `slot`, then the favorites. With a `query`, only the favorites that match it. */
export function RepeatSuggestions({
  slot,
  query,
  ...selectionProps
}: SelectionProps & { slot: MealSlot; query: string }): ReactNode {
  const today = useToday();
  const recentMeals = useRecords('meal', {
    startDate: addLocalDays(today, -USUALS_WINDOW_DAYS),
    endDate: today,
  });
  // Showing the favorites first would move them under a finger when the usuals arrive.
  if (!recentMeals) return null;
  return (
    <>
      {query.trim() === '' && <UsualsCard {...selectionProps} slot={slot} recentMeals={recentMeals} />}
      <FavoritesCard {...selectionProps} query={query} />
    </>
  );
}
