import {
  convertAmountToGrams,
  convertRowToEstimate,
  type FoodIndex,
  type TypedAmount,
} from '@meal-logging/foods';
import { findMaxIndex } from '../math/statistics.ts';
import type { RecognitionResult, RecognizedFood } from '../types.ts';
import { refersToFood, type Mention } from './hints.ts';
import { containsWords } from './name-words.ts';
import { createUnmarkedFood, resizeFood } from './recognized-food.ts';

function applyAmount(
  food: RecognizedFood,
  amount: TypedAmount | null,
  catalogIndex: FoodIndex,
): RecognizedFood {
  if (!amount) return food;
  const ownRow = {
    food_name: food.name,
    serving_weight_grams: food.grams,
    nf_calories: food.kcal,
    units: food.units,
  };
  const row = food.isLearned ? ownRow : (catalogIndex.findByName(food.name) ?? ownRow);
  return resizeFood(food, convertAmountToGrams(amount, row));
}

/** A photo cannot tell Diet cola from Cola, but the note can. */
function isVariantOf({ row }: Mention, food: RecognizedFood): boolean {
  return (
    row?.appearance === null &&
    containsWords(row.food_name, food.name) &&
    containsWords(food.name, row.food_name.split(' ').at(-1)!)
  );
}

/** Returns -1 when `mention` describes none of `foods`. An amount without a food describes the main one. */
function findMentionedIndex(foods: readonly RecognizedFood[], mention: Mention): number {
  if (mention.query === '') return findMaxIndex(foods.map(({ kcal }) => kcal));
  const exactIndex = foods.findIndex(
    (food) => food.name === mention.row?.food_name || isVariantOf(mention, food),
  );
  return exactIndex >= 0 ? exactIndex : foods.findIndex(({ name }) => refersToFood(mention, name));
}

/** Sets the note's amounts. A food that only the note has counts when it has an amount, and is otherwise suggested. */
export function applyMentions(
  result: RecognitionResult,
  mentions: readonly Mention[],
  catalogIndex: FoodIndex,
): RecognitionResult {
  let foods = [...result.foods];
  const addedFoods: RecognizedFood[] = [];
  const suggestions: RecognizedFood[] = [];
  for (const mention of mentions) {
    const { row, amount } = mention;
    if (mention.query === '' && amount?.unit === null) {
      // `I ate half` is half of everything. A bare number in a sentence (`dinner at 7`) is not an amount.
      if (amount.quantity < 1) foods = foods.map((food) => resizeFood(food, food.grams * amount.quantity));
      if (amount.quantity < 1 || !mention.isWholeNote) continue;
    }
    const index = findMentionedIndex(foods, mention);
    const food = foods[index];
    if (food) {
      const namedFood =
        row && isVariantOf(mention, food)
          ? { ...food, ...convertRowToEstimate(row, food.grams), isLearned: false }
          : food;
      foods[index] = applyAmount(namedFood, amount, catalogIndex);
    } else if (row && amount && !mention.isOutOfRange) {
      addedFoods.push(applyAmount(createUnmarkedFood(row), amount, catalogIndex));
    } else if (row) {
      suggestions.push(createUnmarkedFood(row));
    }
  }
  return { foods: [...foods, ...addedFoods], suggestions: [...suggestions, ...result.suggestions] };
}
