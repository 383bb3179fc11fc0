import { inferMealSlot, MEAL_SLOTS, USUAL_SLOT_TIMES, type MealSlot } from '../meals/meal-time.ts';
import type { ClockTime } from '../time/clock-time.ts';

const MAIN_SLOTS: MealSlot[] = MEAL_SLOTS.filter((slot) => slot !== 'snack');
/** The size of a snack relative to a main meal. */
const SNACK_WEIGHT = 0.4;

export interface DayProgress {
  /** One entry for each of today's saved meals. */
  loggedSlots: readonly MealSlot[];
  /** Meals beyond the third are snacks. */
  mealsPerDay: number;
}

function countPendingMeals({ loggedSlots, mealsPerDay }: DayProgress): {
  mainCount: number;
  snackCount: number;
} {
  const mainsPerDay = Math.min(mealsPerDay, MAIN_SLOTS.length);
  const loggedMainCount = MAIN_SLOTS.filter((slot) => loggedSlots.includes(slot)).length;
  const loggedSnackCount = loggedSlots.filter((slot) => slot === 'snack').length;
  return {
    mainCount: Math.max(mainsPerDay - loggedMainCount, 0),
    snackCount: Math.max(mealsPerDay - mainsPerDay - loggedSnackCount, 0),
  };
}

/** Returns the current slot if it is still to be eaten, otherwise the next main meal that is, otherwise a snack. */
export function selectNextSlot(progress: DayProgress, clockTime: ClockTime): MealSlot {
  const { mainCount, snackCount } = countPendingMeals(progress);
  const laterSlots = MAIN_SLOTS.filter((slot) => USUAL_SLOT_TIMES[slot] > clockTime);
  const pendingSlot = [inferMealSlot(clockTime), ...laterSlots].find((slot) =>
    slot === 'snack' ? snackCount > 0 : mainCount > 0 && !progress.loggedSlots.includes(slot),
  );
  return pendingSlot ?? 'snack';
}

/**
 * Counts today's unlogged meals in multiples of a meal in `slot`. An earlier meal that is not logged keeps its
 * share, because it was more likely forgotten than skipped, and dinner would otherwise get the whole day's target.
 */
export function countRemainingMeals(progress: DayProgress, slot: MealSlot): number {
  const { mainCount, snackCount } = countPendingMeals(progress);
  if (slot === 'snack') return mainCount / SNACK_WEIGHT + Math.max(snackCount, 1);
  const extraMealCount = progress.loggedSlots.includes(slot) ? 1 : 0;
  return Math.max(mainCount + extraMealCount, 1) + snackCount * SNACK_WEIGHT;
}
