export { loadMealTemplates } from './load-meal-templates.ts';
export type { MealPart, MealTemplate } from './meal-template.ts';
export { isAllowedByDiet, restrictToDiet } from './restrict-to-diet.ts';
