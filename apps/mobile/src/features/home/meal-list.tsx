import { getWallTime, MEAL_SLOTS, sumNutrients, type Meal, type MealSlot } from '@meal-logging/domain';
import { router } from 'expo-router';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '../../i18n/use-formatter';
import { Card } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import { KcalFigure, MacroLine } from '../../ui/nutrients';
import { Text } from '../../ui/text';
import { MealBackupIcon } from '../backup/meal-backup-status';
import { useStartMeal } from '../drafts/use-start-meal';
import { MealThumbnail } from '../meals/meal-thumbnail';
import { useSelectedDate } from '../meals/selected-date';
import { summarizeFoodNames } from '../meals/summarize-food-names';

const MealRow = memo(function MealRow({ meal }: { meal: Meal }): ReactNode {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const total = sumNutrients(meal.foods);
  return (
    <ListRow
      leading={<MealThumbnail meal={meal} />}
      title={
        <>
          {t(`meals.slots.${meal.slot}`)}{' '}
          <Text variant="caption" color="textMuted">
            {formatTime(getWallTime(meal).time)}
          </Text>
        </>
      }
      subtitle={summarizeFoodNames(meal.foods, t)}
      value={
        <View>
          <KcalFigure kcal={total.kcal} />
          <MealBackupIcon meal={meal} />
        </View>
      }
      onPress={() => router.navigate(`/meals/${meal.id}`)}
    >
      <MacroLine nutrients={total} />
    </ListRow>
  );
});

export function MealList({ meals, isToday }: { meals: readonly Meal[]; isToday: boolean }): ReactNode {
  const { t } = useTranslation();
  const startMeal = useStartMeal();
  const { selectedDate } = useSelectedDate();

  function renderSlot(slot: MealSlot): ReactNode {
    const slotMeals = meals
      .filter((meal) => meal.slot === slot)
      .sort((first, second) => Date.parse(first.eatenAt) - Date.parse(second.eatenAt));
    if (slotMeals.length > 0) return slotMeals.map((meal) => <MealRow key={meal.id} meal={meal} />);
    return (
      <ListRow
        key={slot}
        leading={<MealThumbnail />}
        title={t(`meals.slots.${slot}`)}
        subtitle={t(isToday ? 'home.emptySlotToday' : 'home.emptySlotEarlier')}
        trailing={false}
        onPress={() => startMeal(slot, selectedDate)}
      />
    );
  }

  return <Card isList>{MEAL_SLOTS.map(renderSlot)}</Card>;
}
