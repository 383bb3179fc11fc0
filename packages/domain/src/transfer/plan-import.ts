import { isUneditedImport, sumMealNutrients, type Meal } from '../meals/meal.ts';
import { sumNutrients, ZERO_NUTRIENTS, type Nutrients } from '../nutrition/nutrients.ts';
import type { LocalDate } from '../time/local-date.ts';
import { addToGroup, processInBatches, type ProgressListener } from './batches.ts';
import type { FileMeal } from './build-meals.ts';
import type { Diary } from './read-diary.ts';
import { sortIssues, type RowIssue } from './row-issue.ts';
import { foldText } from './text-cells.ts';

/** By meal id. Null is the tombstone of a deleted meal. */
export type StoredMeals = ReadonlyMap<string, Meal | null>;

export interface MealWrite {
  meal: Meal;
  /** The stored record when the plan was made. The write is skipped if that has changed since. */
  storedMeal: Meal | null | undefined;
}

export interface ImportPlan {
  /** The days of the file, ascending. With `mealCount` and `total`, it covers every readable row. */
  dates: LocalDate[];
  mealCount: number;
  total: Nutrients;
  additions: MealWrite[];
  /** Unedited imports to which the file adds, because the earlier export was made before the meal was complete. */
  extensions: MealWrite[];
  /** Meals that the user deleted. They are written only on request. */
  restorations: MealWrite[];
  /** Meals for a slot that the user also logged in this app. They are written only on request. */
  overlaps: MealWrite[];
  duplicateCount: number;
  /** Meals whose stored version differs and stays. Their rows are in `skippedRows`. */
  conflictCount: number;
  skippedRows: RowIssue[];
  adjustedRows: RowIssue[];
}

type FoodTotal = Record<'kcal' | 'grams', number>;
/** By folded food name. */
type FoodTotals = Map<string, FoodTotal>;

/** A spreadsheet saves numbers as it displays them, which can be rounded to integers. */
const ROUNDING_TOLERANCE = 1;
const DAYS_PER_BATCH = 100;

function sumFoodsByName(meals: readonly Meal[]): FoodTotals {
  const totals: FoodTotals = new Map();
  for (const food of meals.flatMap((meal) => meal.foods)) {
    const key = foldText(food.name);
    const { kcal = 0, grams = 0 } = totals.get(key) ?? {};
    totals.set(key, { kcal: kcal + food.kcal, grams: grams + (food.grams ?? 0) });
  }
  return totals;
}

function isAtLeast(total: FoodTotal | undefined, minimum: FoodTotal | undefined): boolean {
  if (!total || !minimum) return false;
  return Math.max(minimum.kcal - total.kcal, minimum.grams - total.grams) <= ROUNDING_TOLERANCE;
}

/** Compares the totals of only those foods that `meal` has. */
function hasEqualTotals(meal: Meal, first: FoodTotals, second: FoodTotals): boolean {
  return meal.foods.every(({ name }) => {
    const key = foldText(name);
    return isAtLeast(first.get(key), second.get(key)) && isAtLeast(second.get(key), first.get(key));
  });
}

function compareWithStoredMeal(meal: Meal, storedMeal: Meal): 'duplicate' | 'extension' | 'conflict' {
  const fileTotals = sumFoodsByName([meal]);
  const storedTotals = sumFoodsByName([storedMeal]);
  if (hasEqualTotals(meal, fileTotals, storedTotals)) return 'duplicate';
  const isSuperset = [...storedTotals].every(([key, total]) => isAtLeast(fileTotals.get(key), total));
  return isSuperset && isUneditedImport(storedMeal) ? 'extension' : 'conflict';
}

function planDay(plan: ImportPlan, fileMeals: FileMeal[], storedDay: Meal[], storedMeals: StoredMeals): void {
  const fileDay = fileMeals.map(({ meal }) => meal);
  plan.total = sumNutrients([plan.total, sumMealNutrients(fileDay)]);
  const storedDayTotals = sumFoodsByName(storedDay);
  const fileDayTotals = sumFoodsByName(storedDay.length > 0 ? fileDay : []);
  const loggedSlots = storedDay
    .filter(({ id, isImported }) => !isImported && !fileDay.some((meal) => meal.id === id))
    .map(({ slot }) => slot);

  for (const { meal, lineNumbers } of fileMeals) {
    const storedMeal = storedMeals.get(meal.id);
    // Ids change when a file loses its Time or Meal ID column, so the day's contents are compared first.
    const isStored = hasEqualTotals(meal, fileDayTotals, storedDayTotals);
    const comparison = isStored ? 'duplicate' : storedMeal && compareWithStoredMeal(meal, storedMeal);
    if (comparison === 'duplicate') plan.duplicateCount += 1;
    else if (comparison === 'extension') plan.extensions.push({ meal, storedMeal });
    else if (storedMeal === undefined)
      plan[loggedSlots.includes(meal.slot) ? 'overlaps' : 'additions'].push({ meal, storedMeal });
    else if (storedMeal === null) plan.restorations.push({ meal, storedMeal });
    else {
      plan.conflictCount += 1;
      lineNumbers.forEach((lineNumber, index) => {
        const label = meal.foods[index]?.name ?? '';
        plan.skippedRows.push({ lineNumber, label, reason: 'differsFromDiary', value: '' });
      });
    }
  }
}

/**
 * Compares the file with the stored meals. No write of the plan removes or reduces a stored food.
 * `findStoredMeals` returns every meal of `dates`, and every record of `mealIds` whatever its date.
 */
export async function planImport(
  diary: Diary,
  findStoredMeals: (dates: LocalDate[], mealIds: string[]) => Promise<StoredMeals>,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const fileDays = new Map<LocalDate, [FileMeal, ...FileMeal[]]>();
  for (const fileMeal of diary.meals) addToGroup(fileDays, fileMeal.meal.localDate, fileMeal);
  const plan: ImportPlan = {
    dates: [...fileDays.keys()].sort(),
    mealCount: diary.meals.length,
    total: ZERO_NUTRIENTS,
    additions: [],
    extensions: [],
    restorations: [],
    overlaps: [],
    duplicateCount: 0,
    conflictCount: 0,
    skippedRows: [...diary.skippedRows],
    adjustedRows: diary.adjustedRows,
  };

  await processInBatches(plan.dates, DAYS_PER_BATCH, onProgress, async (dates) => {
    const mealIds = dates.flatMap((date) => fileDays.get(date) ?? []).map(({ meal }) => meal.id);
    const storedMeals = await findStoredMeals(dates, mealIds);
    const storedDays = new Map<LocalDate, [Meal, ...Meal[]]>();
    for (const meal of storedMeals.values()) if (meal) addToGroup(storedDays, meal.localDate, meal);
    for (const date of dates)
      planDay(plan, fileDays.get(date) ?? [], storedDays.get(date) ?? [], storedMeals);
  });
  return { ...plan, skippedRows: sortIssues(plan.skippedRows) };
}
