import { array, boolean, number, object, string, type InferType } from 'yup';
import { uuidSchema } from '../input/field-schemas.ts';
import { nutrientsSchema } from '../nutrition/nutrients.ts';

export const MAX_FOOD_NAME_LENGTH = 60;
export const MIN_GRAMS = 1;
export const MAX_GRAMS = 5000;
export const MAX_SERVINGS = 100;
export const MAX_FOOD_KCAL = 20_000;
export const MAX_ALTERNATIVE_COUNT = 3;

export const foodNameSchema = string().trim().required().max(MAX_FOOD_NAME_LENGTH);
export const gramsSchema = number().required().min(MIN_GRAMS).max(MAX_GRAMS);
export const servingsSchema = number().required().positive().max(MAX_SERVINGS);
export const foodKcalSchema = number().required().min(0).max(MAX_FOOD_KCAL);
export const macroGramsSchema = number().required().min(0).max(MAX_GRAMS);
export const nullableFractionSchema = number().min(0).max(1).nullable().defined();

const foodNutrientsSchema = object({
  kcal: foodKcalSchema,
  carbsG: macroGramsSchema,
  proteinG: macroGramsSchema,
  fatG: macroGramsSchema,
});

const portionUnitSchema = object({
  /** Singular, without an amount: `slice`, `cup`, `medium`. A unit named `ml` gives the density. */
  name: string().required().max(60),
  grams: number().required().positive(),
});
export type PortionUnit = InferType<typeof portionUnitSchema>;

/** One portion of a food from the model, the nutrition table or a label. Nutrients are for `grams`. */
export const foodEstimateSchema = foodNutrientsSchema.shape({
  name: foodNameSchema,
  grams: gramsSchema,
  /** Household units, the most usual first. */
  units: array(portionUnitSchema).max(12).default([]),
});
export type FoodEstimate = InferType<typeof foodEstimateSchema>;

/** A food in a meal. `grams`, `servings` and the nutrients are as eaten, with the meal's `eatenFraction` applied. */
export const foodItemSchema = foodEstimateSchema.omit(['grams']).shape({
  id: uuidSchema.required(),
  /** Null when the weight is unknown. Can be below MIN_GRAMS only through `eatenFraction`. */
  grams: number().positive().max(MAX_GRAMS).nullable().defined(),
  /** The multiple of `baseline` that was eaten. */
  servings: number().required().positive(),
  baseline: nutrientsSchema.shape({ grams: number().positive().nullable().defined() }).required(),
  kcalOverride: foodKcalSchema.nullable().defined(),
  source: string()
    .oneOf(['ai', 'lookup', 'manual'] as const)
    .required(),
  photoId: uuidSchema.nullable().defined(),
  markerX: nullableFractionSchema,
  markerY: nullableFractionSchema,
  confidence: nullableFractionSchema,
  alternatives: array(foodEstimateSchema).max(MAX_ALTERNATIVE_COUNT).required(),
  embeddingId: uuidSchema.nullable().defined(),
  /** The analysis took this food from one of the user's earlier corrections. */
  isLearned: boolean().required(),
  editedFields: array(
    string()
      .oneOf(['name', 'grams', 'macros'] as const)
      .required(),
  )
    .max(3)
    .required(),
});
export type FoodItem = InferType<typeof foodItemSchema>;
