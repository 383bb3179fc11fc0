import {
  findHouseholdMeasure,
  getFoodAmount,
  OUNCE_UNIT,
  isStandardUnit,
  type FoodItem,
  type PortionUnit,
} from '@meal-logging/domain';

/** Returns the step in grams, or in servings for a food of unknown weight. */
function selectStep(food: FoodItem, unit: PortionUnit): number {
  if (food.grams === null) return 0.5;
  if (!isStandardUnit(unit) || unit === OUNCE_UNIT) return unit.grams / 2;
  // A row that says "2 slices" steps through slices even while the field shows grams.
  const measure = findHouseholdMeasure(food);
  if (measure && measure.count > 0.5) return measure.unit.grams / (measure.count > 2 ? 1 : 2);
  return unit.grams * (food.grams > 200 ? 50 : food.grams > 30 ? 10 : 5);
}

/** Returns the next multiple of the step above or below the food's amount. */
export function stepPortion(food: FoodItem, unit: PortionUnit, direction: -1 | 1): number {
  const step = selectStep(food, unit);
  const stepCount = getFoodAmount(food) / step;
  // An amount within a tenth of a step counts as being on it, so that every tap makes a visible change.
  return step * (direction > 0 ? Math.floor(stepCount + 1.1) : Math.ceil(stepCount - 1.1));
}
