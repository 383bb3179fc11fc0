import { isDeepStrictEqual } from 'node:util';
import type { FoodEstimate, Meal } from '@meal-logging/domain';
import { addMilliseconds } from 'date-fns/addMilliseconds';
import { and, eq, inArray } from 'drizzle-orm';
import type { QueryExecutor } from '../../database/database.ts';
import { foodEmbeddings } from '../../database/schema/corrections.ts';
import type { MealChange } from '../sync/meal-listeners.ts';
import { extractCorrection } from './extract-correction.ts';
import { calculateExpiry } from './food-embeddings.ts';

interface EmbeddingState {
  mealId: string | null;
  correctedFood: FoodEstimate | null;
}

const UNREFERENCED_STATE: EmbeddingState = { mealId: null, correctedFood: null };

function listEmbeddingIds({ previousMeal, meal }: MealChange): string[] {
  const foods = [...(previousMeal?.foods ?? []), ...(meal?.foods ?? [])];
  return [...new Set(foods.flatMap((food) => food.embeddingId ?? []))];
}

function getEmbeddingState(meal: Meal | null, embeddingId: string): EmbeddingState {
  const food = meal?.foods.find((candidate) => candidate.embeddingId === embeddingId);
  return meal && food
    ? { mealId: meal.id, correctedFood: extractCorrection(food, meal.eatenFraction) }
    : UNREFERENCED_STATE;
}

/** An id that has expired or belongs to another user has no entry. */
async function loadEmbeddingStates(
  transaction: QueryExecutor,
  userId: string,
  embeddingIds: string[],
): Promise<Map<string, EmbeddingState>> {
  const { id, mealId, correctedFood } = foodEmbeddings;
  const rows = await transaction
    .select({ id, mealId, correctedFood })
    .from(foodEmbeddings)
    .where(and(eq(foodEmbeddings.userId, userId), inArray(id, embeddingIds)));
  return new Map(rows.map(({ id: embeddingId, ...state }) => [embeddingId, state]));
}

/** Makes each embedding that the changed meals refer to, or referred to, agree with its saved food. */
export async function updateCorrections(
  transaction: QueryExecutor,
  userId: string,
  changes: readonly MealChange[],
  now: Date,
): Promise<void> {
  const embeddingIds = changes.flatMap(listEmbeddingIds);
  if (embeddingIds.length === 0) return;
  const states = await loadEmbeddingStates(transaction, userId, embeddingIds);

  for (const [changeIndex, change] of changes.entries()) {
    for (const embeddingId of listEmbeddingIds(change)) {
      const storedState = states.get(embeddingId);
      const state = getEmbeddingState(change.meal, embeddingId);
      const isHeldByOtherMeal = (storedState?.mealId ?? change.mealId) !== change.mealId;
      // An unchanged correction keeps its `correctedAt`, so saving an old meal again outranks no newer one.
      if (!storedState || isHeldByOtherMeal || isDeepStrictEqual(storedState, state)) continue;

      states.set(embeddingId, state);
      await transaction
        .update(foodEmbeddings)
        .set({
          ...state,
          expiresAt: state.mealId ? null : calculateExpiry(now),
          // The offset keeps the order of meals that were saved offline and arrive together.
          correctedAt: state.correctedFood && addMilliseconds(now, changeIndex - changes.length),
        })
        .where(eq(foodEmbeddings.id, embeddingId));
    }
  }
}
