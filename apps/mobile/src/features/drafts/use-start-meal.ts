import { createEmptyMeal, selectInitialMealTime, type LocalDate, type MealSlot } from '@meal-logging/domain';
import { useServices } from '../../services/services-provider';
import { useSelectedDate } from '../meals/selected-date';
import type { Draft } from './draft';
import { openDraft } from './draft-route';
import { useDraftStore } from './draft-store-provider';

/** Returns a function that opens Capture with a new draft, by default on the day that Home shows. */
export function useStartMeal(): (slot?: MealSlot, localDate?: LocalDate) => Draft {
  const { createId } = useServices();
  const draftStore = useDraftStore();
  const { selectedDate } = useSelectedDate();
  return (slot, localDate = selectedDate) => {
    const now = new Date();
    const draft = draftStore.createDraft({
      meal: createEmptyMeal(createId(), selectInitialMealTime(now, localDate, slot), now, slot),
      isSlotChosen: slot !== undefined,
    });
    openDraft(draft);
    return draft;
  };
}
