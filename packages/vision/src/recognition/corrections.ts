import { MAX_ALTERNATIVE_COUNT, pickNutrients } from '@meal-logging/domain';
import { findMax } from '../math/statistics.ts';
import { calculateDotProduct } from '../math/vectors.ts';
import type { CorrectionExample, RecognizedFood } from '../types.ts';

const MIN_SIMILARITY = 0.885;
/** When the model gives the corrected name by itself, the picture need not match as closely. */
const MIN_SIMILARITY_WITH_EQUAL_NAME = 0.78;
/** Among examples this close to the best one the newest wins, so that correcting a food again takes effect. */
const TIE_MARGIN = 0.03;

/** Returns the user's own name, portion and nutrients for a food that looks like one of `examples` (newest first). */
export function applyCorrection(
  food: RecognizedFood,
  examples: readonly CorrectionExample[],
): RecognizedFood {
  const { name, grams, units, embedding } = food;
  const matches = examples
    .filter((example) => example.embedding.length === embedding?.length)
    .map((example) => ({ ...example, similarity: calculateDotProduct(example.embedding, embedding!) }))
    .filter(
      (match) =>
        match.similarity >= (match.food.name === name ? MIN_SIMILARITY_WITH_EQUAL_NAME : MIN_SIMILARITY),
    );
  const bestSimilarity = findMax(matches.map(({ similarity }) => similarity));
  const match = matches.find(({ similarity }) => similarity >= bestSimilarity - TIE_MARGIN);
  if (!match) return food;
  // The model's own answer comes first among the alternatives, so a wrong match costs one tap.
  const alternatives = [{ name, grams, units, ...pickNutrients(food) }, ...food.alternatives]
    .filter((alternative) => alternative.name !== match.food.name)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return { ...food, ...match.food, alternatives, confidence: Math.min(1, match.similarity), isLearned: true };
}
