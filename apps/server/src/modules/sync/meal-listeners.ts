import type { Meal } from '@meal-logging/domain';
import type { QueryExecutor } from '../../database/database.ts';

export interface MealChange {
  mealId: string;
  /** Null if the meal is new or was a tombstone. */
  previousMeal: Meal | null;
  /** Null for a deletion. */
  meal: Meal | null;
  /** The writing device had not seen the state that it replaced. */
  isConcurrent: boolean;
}

/** Runs in the transaction that writes `changes`, which is never empty. A failure rolls the write back. */
export type MealListener = (
  transaction: QueryExecutor,
  userId: string,
  changes: readonly MealChange[],
) => Promise<void>;

declare module 'fastify' {
  interface FastifyInstance {
    /** A module pushes its listeners here while it registers. */
    mealListeners: MealListener[];
  }
}
