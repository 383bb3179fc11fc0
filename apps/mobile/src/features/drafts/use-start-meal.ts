import {
  createEmptyMeal,
  formatLocalDate,
  selectInitialMealTime,
  type LocalDate,
  type MealSlot,
} from '@meal-logging/domain';
import { useServices } from '../../services/services-provider';
import type { Draft } from './draft';
import { openDraft } from './draft-route';
import { useDraftStore } from './draft-store-provider';

/** Returns a function that opens Capture with a new draft, by default for today. */
export function useStartMeal(): (slot?: MealSlot, localDate?: LocalDate) => Draft {
  const { createId } = useServices();
  const draftStore = useDraftStore();
  return (slot, localDate = formatLocalDate(new Date())) => {
    const now = new Date();
    const draft = draftStore.createDraft({
      meal: createEmptyMeal(createId(), selectInitialMealTime(now, localDate, slot), now, slot),
      isSlotChosen: slot !== undefined,
      requestedDate: slot === undefined && localDate === formatLocalDate(now) ? null : localDate,
    });
    openDraft(draft);
    return draft;
  };
}
