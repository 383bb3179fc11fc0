import type { CatalogFood } from '@meal-logging/foods';

export const BACKGROUND_PROMPTS = [
  'an empty plate',
  'an empty bowl',
  'an empty pan',
  'an empty glass',
  'a table',
  'a wooden table',
  'a tablecloth',
  'a kitchen counter',
  'a tray',
  'a napkin',
  'cutlery',
  'chopsticks',
  'a hand',
  'a wall',
  'a floor',
  'a plain background',
].map((subject) => `a photo of ${subject}.`);

export function listFoodPrompts(food: CatalogFood): string[] {
  return food.appearance === null ? [] : [`a photo of ${food.food_name.toLowerCase()}.`];
}

export function listAllPrompts(catalog: CatalogFood[]): string[] {
  return [...new Set([...BACKGROUND_PROMPTS, ...catalog.flatMap(listFoodPrompts)])];
}
