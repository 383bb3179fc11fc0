import {
  createFoodItem,
  gramsSchema,
  servingsSchema,
  setFoodAmount,
  type FoodItem,
} from '@meal-logging/domain';
import {
  convertAmountToGrams,
  convertRowToEstimate,
  isMeasureUnit,
  type TypedAmount,
} from '@meal-logging/foods';
import type { CustomFood, SearchRow } from './custom-foods';

export interface FoodMatch {
  /** The typed amount of the food, or its typical serving when there is a `problem`. It gets an id when it is added. */
  food: FoodItem;
  problem: 'gramsOutOfRange' | 'servingsOutOfRange' | 'unknownWeight' | null;
  customFood?: CustomFood;
}

function applyServings(food: FoodItem, { quantity, unit }: TypedAmount): FoodMatch {
  if (unit !== null && unit !== 'kcal' && isMeasureUnit(unit)) return { food, problem: 'unknownWeight' };
  const servings = unit === 'kcal' ? quantity / food.kcal : quantity;
  return servingsSchema.isValidSync(servings)
    ? { food: setFoodAmount(food, servings), problem: null }
    : { food, problem: 'servingsOutOfRange' };
}

function applyGrams(food: FoodItem, grams: number): FoodMatch {
  return gramsSchema.isValidSync(grams)
    ? { food: setFoodAmount(food, grams), problem: null }
    : { food, problem: 'gramsOutOfRange' };
}

/** `parsedGrams` is the parser's weight for this row, which takes the neighbouring foods into account. */
export function createFoodMatch(row: SearchRow, amount: TypedAmount | null, parsedGrams?: number): FoodMatch {
  const { customFood } = row;
  const food = customFood
    ? createFoodItem('', customFood, 'manual')
    : createFoodItem('', convertRowToEstimate(row, amount ? undefined : parsedGrams), 'lookup');
  if (!amount) return { food, problem: null, customFood };
  const match =
    food.grams === null
      ? applyServings(food, amount)
      : applyGrams(food, parsedGrams ?? convertAmountToGrams(amount, row));
  return { ...match, customFood };
}
