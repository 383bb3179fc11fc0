import { copyFoodItem, MAX_FOOD_NAME_LENGTH, type LocalDate, type Meal } from '@meal-logging/domain';
import { getFoodListKey, getPortionKey, repeatMeal } from '@meal-logging/domain/repeats';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Repeat from 'lucide-react-native/icons/repeat';
import Star from 'lucide-react-native/icons/star';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../i18n/use-formatter';
import { useServices } from '../../services/services-provider';
import { ErrorBanner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { useAsyncAction } from '../../ui/use-async-action';
import { useUndoToast } from '../../ui/use-undo-toast';
import { useSelectedDate } from '../meals/selected-date';
import { summarizeFoodNames } from '../meals/summarize-food-names';
import { useAccount } from '../session/session-context';
import { useRecords } from '../session/use-local-query';
import { useToday } from '../session/use-today';
import { FavoriteSheet, type FavoriteMeal } from './favorite-sheet';

function FavoriteRow({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { createId } = useServices();
  const [sheetProps, setSheetProps] = useState<{ favorite: FavoriteMeal; isNew: boolean } | null>(null);
  const mealKey = getFoodListKey(meal.foods, getPortionKey);
  const favorite = useRecords('favoriteMeal')?.find(
    ({ foods }) => getFoodListKey(foods, getPortionKey) === mealKey,
  );

  function createFavorite(): FavoriteMeal {
    return {
      id: createId(),
      name: summarizeFoodNames(meal.foods, t).slice(0, MAX_FOOD_NAME_LENGTH),
      foods: meal.foods.map((food) => copyFoodItem(food, createId())),
    };
  }

  return (
    <>
      <ListRow
        icon={Star}
        title={t(favorite ? 'repeats.favorite.edit' : 'repeats.favorite.add')}
        subtitle={favorite?.name}
        onPress={() => setSheetProps({ favorite: favorite ?? createFavorite(), isNew: !favorite })}
      />
      {sheetProps && <FavoriteSheet {...sheetProps} onClose={() => setSheetProps(null)} />}
    </>
  );
}

export function MealRepeatActions({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatter();
  const { createId } = useServices();
  const { meals } = useAccount().repositories;
  const { selectedDate, selectDate } = useSelectedDate();
  const today = useToday();
  const showUndoToast = useUndoToast();
  // The screen still takes taps during its exit transition.
  const hasLogged = useRef(false);
  const logging = useAsyncAction(async (localDate: LocalDate) => {
    if (hasLogged.current) return;
    const copy = repeatMeal(meal, localDate, new Date(), createId);
    await meals.save(copy);
    hasLogged.current = true;
    selectDate(copy.localDate);
    router.dismissTo('/');
    const destination = {
      slot: t(`meals.slots.${copy.slot}`),
      day: formatRelativeDate(copy.localDate, today),
    };
    showUndoToast(t('repeats.logged', destination), () => meals.remove(copy.id));
  });
  const isToday = selectedDate === today;

  return (
    <>
      <ErrorBanner code={logging.errorCode} />
      <Card isList>
        {!isToday && (
          <ListRow
            icon={CalendarPlus}
            title={t('repeats.logToday')}
            trailing={false}
            onPress={() => logging.run(today)}
          />
        )}
        <ListRow
          icon={Repeat}
          title={t('repeats.logAgain')}
          subtitle={isToday ? undefined : formatRelativeDate(selectedDate, today)}
          trailing={false}
          onPress={() => logging.run(selectedDate)}
        />
        <FavoriteRow meal={meal} />
      </Card>
    </>
  );
}
