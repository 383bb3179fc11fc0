import { MAX_ALTERNATIVE_COUNT, pickNutrients, type FoodEstimate } from '@meal-logging/domain';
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
/** An example between this and `MIN_SCORE_CORRELATION` is only offered as an alternative. */
const MIN_ALTERNATIVE_CORRELATION = 0.8;
/** Among examples this close to the best one the newest wins, so that correcting a food again takes effect. */
const TIE_MARGIN = 0.03;

export interface ScoredExample extends CorrectionExample {
  /** The cosine of `embedding` with each food of the vocabulary. */
  similarities: Float32Array;
}

function selectMatch<Match extends { similarity: number }>(matches: Match[]): Match | undefined {
  const bestSimilarity = findMax(matches.map(({ similarity }) => similarity));
  return matches.find(({ similarity }) => similarity >= bestSimilarity - TIE_MARGIN);
}

function prependAlternative(food: RecognizedFood, first: FoodEstimate): RecognizedFood {
  const alternatives = [first, ...food.alternatives.filter(({ name }) => name !== first.name)]
    .filter(({ name }) => name !== food.name)
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return { ...food, alternatives };
}

/** Returns the user's own name, portion and nutrients when `group` looks like one of `examples` (newest first). */
export function applyCorrection(
  food: RecognizedFood,
  group: FoodGroup,
  examples: readonly ScoredExample[],
): RecognizedFood {
  const { name, grams, units } = food;
  const candidates = examples.flatMap((example) => {
    const similarity = calculateDotProduct(example.embedding, group.embedding);
    if (similarity < MIN_SIMILARITY) return [];
    const correlation = calculateCorrelation(example.similarities, group.similarities);
    return [{ food: example.food, similarity, correlation }];
  });
  const match = selectMatch(
    candidates.filter(
      (example) => example.food.name === name || example.correlation >= MIN_SCORE_CORRELATION,
    ),
  );
  if (!match) {
    const nearMatch = selectMatch(
      candidates.filter(({ correlation }) => correlation >= MIN_ALTERNATIVE_CORRELATION),
    );
    return nearMatch ? prependAlternative(food, nearMatch.food) : food;
  }
  // The model's own answer comes first among the alternatives, so a wrong match costs one tap.
  return prependAlternative(
    { ...food, ...match.food, confidence: Math.min(1, match.similarity), isLearned: true },
    { name, grams, units, ...pickNutrients(food) },
  );
}
