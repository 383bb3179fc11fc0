import { createEmptyMeal, selectInitialMealTime, type MealSlot } from '@meal-logging/domain';
import { useServices } from '../../services/services-provider';
import { useSelectedDate } from '../meals/selected-date';
import type { Draft } from './draft';
import { openDraft } from './draft-route';
import { useDraftStore } from './draft-store-provider';

/** Returns a function that opens Capture with a new draft on the day that Home shows. */
export function useStartMeal(): (slot?: MealSlot) => Draft {
  const { createId } = useServices();
  const draftStore = useDraftStore();
  const { selectedDate } = useSelectedDate();
  return (slot) => {
    const now = new Date();
    const draft = draftStore.createDraft({
      meal: createEmptyMeal(createId(), selectInitialMealTime(now, selectedDate, slot), now, slot),
      isSlotChosen: slot !== undefined,
    });
    openDraft(draft);
    return draft;
  };
}
