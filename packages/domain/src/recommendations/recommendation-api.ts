import { array, number, object, string, type InferType } from 'yup';
import { dietTagsSchema } from '../goals/goal.ts';
import { foodEstimateSchema, foodNameSchema } from '../meals/food-schemas.ts';
import { mealSlotSchema } from '../meals/meal.ts';
import { nutrientsSchema } from '../nutrition/nutrients.ts';
import { localDateSchema } from '../time/local-date.ts';

export const RECOMMENDATION_COUNT = 3;
export const DAILY_TOTAL_COUNT = 7;
export const MAX_RECENT_NAME_COUNT = 200;

/** What a meal mainly is. It selects the idea's picture and keeps a set varied. */
export const MEAL_KINDS = [
  'soup',
  'stew',
  'salad',
  'sandwich',
  'pizza',
  'fish',
  'shellfish',
  'poultry',
  'meat',
  'egg',
  'dairy',
  'legume',
  'grain',
  'vegetable',
  'fruit',
  'nut',
] as const;
export type MealKind = (typeof MEAL_KINDS)[number];

const differenceSchema = number().required().min(Number.MIN_SAFE_INTEGER).max(Number.MAX_SAFE_INTEGER);
const recentNamesSchema = array(foodNameSchema).max(MAX_RECENT_NAME_COUNT).default([]);

export const recommendationRequestSchema = object({
  /** The logged days among the last seven. */
  dailyTotals: array(
    object({
      date: localDateSchema,
      consumedNutrients: nutrientsSchema.required(),
      targetNutrients: nutrientsSchema.required(),
    }),
  )
    .max(DAILY_TOTAL_COUNT)
    .default([]),
  /** A value is negative once its target is exceeded. */
  remainingNutrients: object({
    kcal: differenceSchema,
    carbsG: differenceSchema,
    proteinG: differenceSchema,
    fatG: differenceSchema,
  }).required(),
  /** The meals that share `remainingNutrients`, in multiples of the requested one. It may be fractional. */
  remainingMealCount: number().required().min(1).max(24),
  slot: mealSlotSchema,
  dietTags: dietTagsSchema.default([]),
  recentFoodNames: recentNamesSchema,
  /** Newest first. */
  recentIdeaNames: recentNamesSchema,
}).required();
export type RecommendationRequest = InferType<typeof recommendationRequestSchema>;

const recommendationSchema = nutrientsSchema.shape({
  name: foodNameSchema,
  kind: string().oneOf(MEAL_KINDS).required(),
  reason: string().required(),
  ingredients: array(foodEstimateSchema.pick(['name', 'grams', 'units']))
    .min(1)
    .required(),
});
export type Recommendation = InferType<typeof recommendationSchema>;

export const recommendationResponseSchema = object({
  recommendations: array(recommendationSchema).length(RECOMMENDATION_COUNT).required(),
});
export type RecommendationResponse = InferType<typeof recommendationResponseSchema>;
