import { array, boolean, number, object, string, type InferType } from 'yup';
import { dietTagsSchema } from '../goals/goal.ts';
import { uuidSchema } from '../input/field-schemas.ts';
import { foodEstimateSchema, MAX_ALTERNATIVE_COUNT, nullableFractionSchema } from '../meals/food-schemas.ts';
import { MAX_FOOD_COUNT, MAX_PHOTO_COUNT } from '../meals/meal.ts';

export const MAX_NOTE_LENGTH = 500;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 16_000_000;
export const MAX_SUGGESTION_COUNT = 4;
export const DEFAULT_ANALYSIS_TIMEOUT_MS = 20_000;

export type ModelStatus = 'ready' | 'loading' | 'unavailable';

export const analysisHintsSchema = object({
  note: string().trim().max(MAX_NOTE_LENGTH).default(''),
  dietTags: dietTagsSchema.default([]),
});
export type AnalysisHints = InferType<typeof analysisHintsSchema>;

const analyzedFoodSchema = foodEstimateSchema.shape({
  photoIndex: number().integer().min(0).lessThan(MAX_PHOTO_COUNT).nullable().defined(),
  x: nullableFractionSchema,
  y: nullableFractionSchema,
  confidence: nullableFractionSchema,
  /** Each at its own portion. */
  alternatives: array(foodEstimateSchema).max(MAX_ALTERNATIVE_COUNT).default([]),
  embeddingId: uuidSchema.nullable().default(null),
  isLearned: boolean().default(false),
});
export type AnalyzedFood = InferType<typeof analyzedFoodSchema>;

export const analysisResponseSchema = object({
  /** Largest kcal first. */
  foods: array(analyzedFoodSchema).min(1).max(MAX_FOOD_COUNT).required(),
  suggestions: array(analyzedFoodSchema).max(MAX_SUGGESTION_COUNT).default([]),
});
export type AnalysisResponse = InferType<typeof analysisResponseSchema>;
