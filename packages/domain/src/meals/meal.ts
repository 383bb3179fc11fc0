import { array, boolean, number, object, string, type InferType } from 'yup';
import { instantSchema, uuidSchema } from '../input/field-schemas.ts';
import { sumNutrients, type Nutrients } from '../nutrition/nutrients.ts';
import { localDateSchema } from '../time/local-date.ts';
import { multiplyFoodItem, NO_MARKER } from './food-item.ts';
import { foodItemSchema } from './food-schemas.ts';
import {
  getWallTime,
  inferMealSlot,
  MAX_UTC_OFFSET_MINUTES,
  MEAL_SLOTS,
  type MealSlot,
  type MealTime,
} from './meal-time.ts';

export const MAX_PHOTO_COUNT = 3;
export const MAX_FOOD_COUNT = 50;
export const EATEN_FRACTIONS = [1, 3 / 4, 1 / 2, 1 / 3, 1 / 4];

const mealPhotoSchema = object({
  id: uuidSchema.required(),
  width: number().required().integer().positive(),
  height: number().required().integer().positive(),
});
export type MealPhoto = InferType<typeof mealPhotoSchema>;

export const mealSlotSchema = string().oneOf(MEAL_SLOTS).required();
export const mealFoodsSchema = array(foodItemSchema).min(1).max(MAX_FOOD_COUNT).required();

export const mealSchema = object({
  id: uuidSchema.required(),
  slot: mealSlotSchema,
  eatenAt: instantSchema.required(),
  utcOffsetMinutes: number().required().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES),
  localDate: localDateSchema,
  photos: array(mealPhotoSchema).max(MAX_PHOTO_COUNT).required(),
  foods: mealFoodsSchema,
  eatenFraction: number().required().positive().max(1),
  /** Imported meals earn no rewards. */
  isImported: boolean().required(),
  createdAt: instantSchema.required(),
  updatedAt: instantSchema.required(),
});
export type Meal = InferType<typeof mealSchema>;

export function createEmptyMeal(id: string, mealTime: MealTime, now: Date, slot?: MealSlot): Meal {
  return {
    ...mealTime,
    id,
    slot: slot ?? inferMealSlot(getWallTime(mealTime).time),
    photos: [],
    foods: [],
    eatenFraction: 1,
    isImported: false,
    createdAt: now.toISOString(),
    updatedAt: now.toISOString(),
  };
}

export function isUneditedImport(meal: Meal): boolean {
  return meal.isImported && meal.updatedAt === meal.createdAt;
}

export function sumMealNutrients(meals: readonly Pick<Meal, 'foods'>[]): Nutrients {
  return sumNutrients(meals.flatMap((meal) => meal.foods));
}

export function setEatenFraction(meal: Meal, eatenFraction: number): Meal {
  const factor = eatenFraction / meal.eatenFraction;
  return { ...meal, eatenFraction, foods: meal.foods.map((food) => multiplyFoodItem(food, factor)) };
}

/** The foods that were marked on the photo stay in the meal. */
export function removeMealPhoto(meal: Meal, photoId: string): Meal {
  return {
    ...meal,
    photos: meal.photos.filter((photo) => photo.id !== photoId),
    foods: meal.foods.map((food) => (food.photoId === photoId ? { ...food, ...NO_MARKER } : food)),
  };
}
