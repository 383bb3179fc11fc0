import { parse as parseUuid, v5 as createNameUuid } from 'uuid';
import { UUID_PATTERN } from '../input/field-schemas.ts';
import { createFoodItem } from '../meals/food-item.ts';
import type { FoodItem } from '../meals/food-schemas.ts';
import {
  createMealTime,
  inferMealSlot,
  USUAL_SLOT_TIMES,
  type MealSlot,
  type MealTime,
} from '../meals/meal-time.ts';
import { createEmptyMeal, MAX_FOOD_COUNT, type Meal } from '../meals/meal.ts';
import { multiplyNutrients } from '../nutrition/nutrients.ts';
import type { LocalDate } from '../time/local-date.ts';
import type { DiarySource } from './columns.ts';
import type { FoodRow } from './food-row.ts';
import type { RowIssueLog } from './row-issue.ts';
import { resolveMealTime } from './timestamp.ts';

export interface FileMeal {
  meal: Meal;
  /** The line of each food. */
  lineNumbers: number[];
}

export type RowGroup = [FoodRow, ...FoodRow[]];

/** Changing this value, a source's name or `getGroupKey` makes a second import duplicate the first. */
const MEAL_ID_NAMESPACE = parseUuid('6f0d3c0e-5b0a-4d5e-9a43-0c1f6b7e2a91');

/** The snack comes first, for names such as "After-dinner snack". */
const SLOT_PATTERNS: [MealSlot, RegExp][] = [
  ['snack', /snack/],
  ['breakfast', /breakfast/],
  ['lunch', /lunch|brunch/],
  ['dinner', /dinner|supper/],
];

function findNamedSlot(mealKey: string): MealSlot | undefined {
  return SLOT_PATTERNS.find(([, pattern]) => pattern.test(mealKey))?.[0];
}

/**
 * Rows with one key form one meal. Other apps time each food of a main meal separately, so the time divides only
 * snacks and custom groups. The key holds no food or number, so it is the same in a later export.
 */
export function getGroupKey({ date, time, mealKey, mealId }: FoodRow): string {
  const isMainMeal = (findNamedSlot(mealKey) ?? 'snack') !== 'snack';
  return [date, mealKey, isMainMeal && !mealId ? '' : time, mealId].join('|');
}

/** The date replaces the first 8 digits, so that a large import appends to the id indexes instead of rewriting them. */
function deriveMealId(date: LocalDate, name: string): string {
  return date.replaceAll('-', '') + createNameUuid(name, MEAL_ID_NAMESPACE).slice(8);
}

function createFood({ label, portion, nutrients }: FoodRow, mealId: string, index: number): FoodItem {
  // A food's id only has to be unique in its meal, which saves one hash for each row.
  const id = mealId.slice(0, -2) + index.toString(16).padStart(2, '0');
  const { grams, servings } = portion;
  const serving = { ...multiplyNutrients(nutrients, 1 / servings), name: label, grams };
  return Object.assign(createFoodItem(id, serving, 'manual'), nutrients, { servings });
}

/** The returned function gives no meal for a future day, and several for more than MAX_FOOD_COUNT rows. */
export function createMealBuilder(
  source: DiarySource,
  now: Date,
  issueLog: RowIssueLog,
): (groupKey: string, rows: RowGroup) => FileMeal[] {
  const currentTime = createMealTime(now);
  const usedIds = new Set<string>();

  /** A row that was copied to another day in a spreadsheet still has the id of its original. */
  function assignMealId({ mealId: fileId, date }: FoodRow, name: string): string {
    if (!UUID_PATTERN.test(fileId) || usedIds.has(fileId)) return deriveMealId(date, `${source}|${name}`);
    usedIds.add(fileId);
    return fileId;
  }

  function limitToNow(mealTime: MealTime, rows: RowGroup): MealTime | null {
    if (new Date(mealTime.eatenAt) <= now) return mealTime;
    if (mealTime.localDate > currentTime.localDate) {
      for (const row of rows) issueLog.skipRow(row, 'futureDate', row.date);
      return null;
    }
    for (const row of rows) if (row.time) issueLog.adjustRow(row, 'futureTime', row.time);
    return { ...currentTime, localDate: mealTime.localDate };
  }

  return (groupKey, rows) => {
    const [{ mealKey, date, timestamp }] = rows;
    const times = rows.flatMap((row) => row.time ?? []);
    const slot = findNamedSlot(mealKey) ?? (times[0] ? inferMealSlot(times[0]) : 'snack');
    const time = times.find((rowTime) => inferMealSlot(rowTime) === slot) ?? times[0] ?? null;
    const mealTime = limitToNow(resolveMealTime({ date, time, timestamp }, USUAL_SLOT_TIMES[slot]), rows);
    if (!mealTime) return [];

    return Array.from({ length: Math.ceil(rows.length / MAX_FOOD_COUNT) }, (_, partIndex) => {
      const partRows = rows.slice(partIndex * MAX_FOOD_COUNT, (partIndex + 1) * MAX_FOOD_COUNT);
      if (partIndex > 0 && partRows[0]) issueLog.adjustRow(partRows[0], 'splitMeal');
      const meal = createEmptyMeal(assignMealId(rows[0], `${groupKey}|${partIndex}`), mealTime, now, slot);
      meal.isImported = true;
      meal.foods = partRows.map((row, index) => createFood(row, meal.id, index));
      return { meal, lineNumbers: partRows.map((row) => row.lineNumber) };
    });
  };
}
