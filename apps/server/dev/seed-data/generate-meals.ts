import { tz, TZDate } from '@date-fns/tz';
import {
  addLocalDays,
  createEmptyMeal,
  createFoodItem,
  formatLocalDate,
  USUAL_SLOT_TIMES,
  type FoodItem,
  type LocalDate,
  type Meal,
  type MealSlot,
} from '@meal-logging/domain';
import { convertRowToEstimate, type FoodRow } from '@meal-logging/foods';
import { addMinutes } from 'date-fns/addMinutes';
import { parseISO } from 'date-fns/parseISO';
import { deriveNumber, deriveUuid } from './keyed-random.ts';
import { MENUS } from './menus.ts';

export interface DiaryOptions {
  mealCount: number;
  /** No meal is later than this. */
  now: Date;
  timezone: string;
  catalog: readonly FoodRow[];
}

type RowsByName = ReadonlyMap<string, FoodRow>;

const DAY_PROBABILITY = 0.92;
/** In the order of the day. */
const SLOT_PROBABILITIES: [MealSlot, number][] = [
  ['breakfast', 0.94],
  ['lunch', 0.98],
  ['snack', 0.7],
  ['dinner', 0.99],
];
const GRAMS_STEP = 5;

function generateFoods(mealKey: string, slot: MealSlot, rowsByName: RowsByName): FoodItem[] {
  const menus = MENUS[slot];
  const foodNames = menus[Math.floor(deriveNumber(`${mealKey}/menu`, 0, menus.length))] ?? [];
  return foodNames.map((name) => {
    const row = rowsByName.get(name);
    if (!row) throw new Error(`MENUS.${slot} names "${name}", which is not in the catalog`);
    const foodKey = `${mealKey}/${name}`;
    const exactGrams = row.serving_weight_grams * deriveNumber(foodKey, 0.8, 1.2);
    const grams = Math.ceil(exactGrams / GRAMS_STEP) * GRAMS_STEP;
    return createFoodItem(deriveUuid(foodKey), convertRowToEstimate(row, grams), 'lookup');
  });
}

function generateDayMeals(localDate: LocalDate, timezone: string, rowsByName: RowsByName): Meal[] {
  if (deriveNumber(localDate) >= DAY_PROBABILITY) return [];
  // Clocks change at night, so the offset at noon holds for every meal of the day.
  const utcOffsetMinutes = 0 - parseISO(`${localDate}T12:00`, { in: tz(timezone) }).getTimezoneOffset();
  return SLOT_PROBABILITIES.flatMap(([slot, probability]) => {
    const mealKey = `${localDate}/${slot}`;
    if (deriveNumber(mealKey) >= probability) return [];
    const delayMinutes = Math.round(deriveNumber(`${mealKey}/time`, -30, 60));
    const eatenAt = addMinutes(`${localDate}T${USUAL_SLOT_TIMES[slot]}Z`, delayMinutes - utcOffsetMinutes);
    const mealTime = { eatenAt: eatenAt.toISOString(), utcOffsetMinutes, localDate };
    const meal = createEmptyMeal(deriveUuid(mealKey), mealTime, eatenAt, slot);
    return { ...meal, foods: generateFoods(mealKey, slot, rowsByName) };
  });
}

/** Returns the `mealCount` latest meals, oldest first. A day has 3.3 on average, whatever `mealCount` is. */
export function generateMeals({ mealCount, now, timezone, catalog }: DiaryOptions): Meal[] {
  const rowsByName = new Map(catalog.map((row) => [row.food_name, row]));
  const latestMeals: Meal[] = [];
  let localDate = formatLocalDate(new TZDate(now, timezone));
  while (latestMeals.length < mealCount) {
    const dayMeals = generateDayMeals(localDate, timezone, rowsByName);
    latestMeals.push(...dayMeals.filter((meal) => new Date(meal.eatenAt) <= now).reverse());
    localDate = addLocalDays(localDate, -1);
  }
  return latestMeals.slice(0, mealCount).reverse();
}
