export { loadMealTemplates } from './load-meal-templates.ts';
export type { MealPart, MealTemplate } from './meal-template.ts';
export { restrictToDiet } from './restrict-to-diet.ts';
