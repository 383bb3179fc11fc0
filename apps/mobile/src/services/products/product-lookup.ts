import type { FoodPortion } from '@meal-logging/domain';

/** An incomplete product lacks a name or a plausible value for a nutrient, and has only the usable values. */
export type Product =
  { isComplete: true; portion: FoodPortion } | { isComplete: false; portion: Partial<FoodPortion> };

export interface ProductLookup {
  /** Resolves to null for an unknown `code`. Every failure is an AppError. */
  findProduct(code: string): Promise<Product | null>;
}
