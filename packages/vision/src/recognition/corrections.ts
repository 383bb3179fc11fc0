import { MAX_ALTERNATIVE_COUNT, pickNutrients } from '@meal-logging/domain';
import { findMax } from '../math/statistics.ts';
import { calculateCorrelation, calculateDotProduct } from '../math/vectors.ts';
import type { CorrectionExample, RecognizedFood } from '../types.ts';
import type { FoodGroup } from './group-regions.ts';

/** The cosine of the embeddings, which suffices when the model gives the corrected name by itself. */
const MIN_SIMILARITY = 0.78;
/**
 * The correlation of the name scores that replacing the name needs too. A shared plate, table and light raise the
 * cosine of any two foods, but move all their name scores alike.
 */
const MIN_SCORE_CORRELATION = 0.89;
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
    const isMatch =
      similarity >= MIN_SIMILARITY &&
      (example.food.name === name ||
        calculateCorrelation(example.similarities, group.similarities) >= MIN_SCORE_CORRELATION);
    return isMatch ? [{ ...example, similarity }] : [];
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
