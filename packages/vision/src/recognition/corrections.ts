import { MAX_ALTERNATIVE_COUNT, pickNutrients } from '@meal-logging/domain';
import { findMax } from '../math/statistics.ts';
import { calculateDotProduct } from '../math/vectors.ts';
import type { CorrectionExample, RecognizedFood } from '../types.ts';
import { calculateNamingLoss, type FoodGroup } from './group-regions.ts';

/** Diced melon and diced pineapple on one plate are similar pictures, so differing names raise the threshold. */
const MIN_SIMILARITY = { base: 0.83, perNamingLoss: 5, maximum: 0.94 };
/** When the model gives the corrected name by itself, the picture need not match as closely. */
const MIN_SIMILARITY_WITH_EQUAL_NAME = 0.78;
/** Among examples this close to the best one the newest wins, so that correcting a food again takes effect. */
const TIE_MARGIN = 0.03;

export interface ScoredExample extends CorrectionExample {
  /** The cosine of `embedding` with each food of the vocabulary. */
  similarities: Float32Array;
}

/** Returns the user's own name, portion and nutrients when `group` looks like one of `examples` (newest first). */
export function applyCorrection(
  food: RecognizedFood,
  group: FoodGroup,
  examples: readonly ScoredExample[],
): RecognizedFood {
  const { name, grams, units } = food;
  const matches = examples.flatMap((example) => {
    const similarity = calculateDotProduct(example.embedding, group.embedding);
    if (similarity < MIN_SIMILARITY_WITH_EQUAL_NAME) return [];
    const { base, perNamingLoss, maximum } = MIN_SIMILARITY;
    const threshold = Math.min(
      maximum,
      base + perNamingLoss * calculateNamingLoss(example.similarities, group.similarities),
    );
    return example.food.name === name || similarity >= threshold ? [{ ...example, similarity }] : [];
  });
  const bestSimilarity = findMax(matches.map(({ similarity }) => similarity));
  const match = matches.find(({ similarity }) => similarity >= bestSimilarity - TIE_MARGIN);
  if (!match) return food;
  // The model's own answer comes first among the alternatives, so a wrong match costs one tap.
  const alternatives = [{ name, grams, units, ...pickNutrients(food) }, ...food.alternatives]
    .filter((alternative) => alternative.name !== match.food.name)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return { ...food, ...match.food, alternatives, confidence: Math.min(1, match.similarity), isLearned: true };
}
