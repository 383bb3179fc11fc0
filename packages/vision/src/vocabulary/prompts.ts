import type { PortionUnit } from '@meal-logging/domain';
import type { CatalogFood } from '@meal-logging/foods';

/** What the food is served in, which is the only reference for its size. */
const CONTAINER_SUBJECTS = {
  plate: ['food on a plate', 'a meal on a dinner plate'],
  bowl: ['food in a bowl', 'a bowl of soup'],
  smallBowl: ['food in a small bowl', 'a drink in a cup'],
  pan: ['food in a frying pan', 'food in a baking dish', 'food in a cooking pot', 'food on a baking tray'],
  table: ['a table with many dishes', 'a meal with several small bowls of side dishes'],
  none: ['food on a cutting board', 'food held in a hand', 'food on paper', 'food lying on a table'],
};
export type Container = keyof typeof CONTAINER_SUBJECTS;

/** A photo's similarity with a scene is that with the scene's best subject. */
export const SCENE_SUBJECTS = {
  ...CONTAINER_SUBJECTS,
  nonFood: [
    'an empty plate',
    'an empty bowl',
    'an empty pan',
    'an empty glass',
    'an empty cup',
    'an empty table',
    'cutlery',
    'a kitchen utensil',
    'a kitchen appliance',
    'a barcode',
    'a barcode on a package',
    'a nutrition facts label',
    'a document',
    'a screenshot',
    'a person',
    'a face',
    'a hand',
    'feet',
    'an animal',
    'a cat',
    'a dog',
    'a bird',
    'flowers',
    'a houseplant',
    'a landscape',
    'trees',
    'mountains',
    'grass',
    'the sky',
    'a building',
    'a street',
    'a vehicle',
    'a room',
    'furniture',
    'a floor',
    'a wall',
    'clothes',
    'a toy',
    'a tool',
    'stationery',
    'an electronic device',
    'a household object',
    'a blank background',
  ],
};
export type Scene = keyof typeof SCENE_SUBJECTS;

const MIN_SERVINGS_PER_WHOLE = 1.4;

export function createPrompt(subject: string): string {
  return `a photo of ${subject.toLowerCase()}.`;
}

/** Returns the unit of a whole pizza, cake, loaf or apple: of a food that a photo shows either whole or sliced. */
export function findWholeUnit(food: CatalogFood): PortionUnit | undefined {
  if (food.category === 'fruit' && food.units[0]?.name === 'medium') return food.units[0];
  if (food.units.some(({ name }) => name === 'piece')) return undefined;
  return food.units.find(
    ({ name, grams }) => name === 'whole' && grams >= food.serving_weight_grams * MIN_SERVINGS_PER_WHOLE,
  );
}

export function listFoodPrompts(food: CatalogFood): string[] {
  return [food.food_name, `${food.food_name}, ${food.appearance}`].map(createPrompt);
}

/** Returns a prompt for the whole food and one for a part of it, or none for a food without a whole unit. */
export function listWholePrompts(food: CatalogFood): string[] {
  return findWholeUnit(food)
    ? [`a whole ${food.food_name}`, `a slice of ${food.food_name}`].map(createPrompt)
    : [];
}

export function selectVisibleFoods(catalog: CatalogFood[]): CatalogFood[] {
  return catalog.filter(({ appearance }) => appearance !== null);
}

export function listAllPrompts(catalog: CatalogFood[]): string[] {
  const foodPrompts = selectVisibleFoods(catalog).flatMap((food) => [
    ...listFoodPrompts(food),
    ...listWholePrompts(food),
  ]);
  return [...new Set([...Object.values(SCENE_SUBJECTS).flat().map(createPrompt), ...foodPrompts])];
}
