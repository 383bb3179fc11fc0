import { findMax } from '../math/statistics.ts';
import { calculateDotProduct } from '../math/vectors.ts';
import type { SegmentedPhoto } from '../segmentation/segment-photo.ts';
import type { RecognitionResult, RecognizedFood } from '../types.ts';
import { listNames } from './recognized-food.ts';

const SAME_MEAL_SIMILARITY = 0.85;
const SAME_FOOD_SIMILARITY = 0.88;
/** Another view of the same plate gives a food another name more often than it shows a new food. */
const SAME_FOOD_SIMILARITY_IN_SAME_MEAL = 0.75;

export interface PhotoResult extends RecognitionResult {
  photo: SegmentedPhoto;
}

function isShownIn(earlier: PhotoResult, food: RecognizedFood, { mealEmbedding }: SegmentedPhoto): boolean {
  if (
    earlier.foods.some(
      (other) => listNames(other).includes(food.name) || listNames(food).includes(other.name),
    )
  )
    return true;
  const isSameMeal = calculateDotProduct(earlier.photo.mealEmbedding, mealEmbedding) >= SAME_MEAL_SIMILARITY;
  const similarities = [...earlier.foods, ...earlier.photo.regions].map(({ embedding }) =>
    calculateDotProduct(embedding!, food.embedding!),
  );
  return findMax(similarities) >= (isSameMeal ? SAME_FOOD_SIMILARITY_IN_SAME_MEAL : SAME_FOOD_SIMILARITY);
}

/** A food that an earlier photo seems to show becomes a suggestion, so it counts once and is still one tap away. */
export function combinePhotos(results: readonly PhotoResult[]): RecognitionResult {
  const foods: RecognizedFood[] = [];
  const repeatedFoods: RecognizedFood[] = [];
  for (const [index, result] of results.entries()) {
    for (const food of result.foods) {
      const isRepeated = results.slice(0, index).some((earlier) => isShownIn(earlier, food, result.photo));
      (isRepeated ? repeatedFoods : foods).push(food);
    }
  }
  return { foods, suggestions: [...repeatedFoods, ...results.flatMap(({ suggestions }) => suggestions)] };
}
