import type { DietTag } from '@meal-logging/domain';
import type { DietComponent } from '../food-row.ts';
import type { MealPart, MealTemplate } from './meal-template.ts';

const EXCLUDED_COMPONENTS: Record<DietTag, DietComponent[]> = {
  vegetarian: ['meat', 'fish'],
  vegan: ['meat', 'fish', 'dairy', 'egg', 'honey'],
  pescatarian: ['meat'],
  no_pork: ['pork'],
  dairy_free: ['dairy'],
  gluten_free: ['gluten'],
  low_carb: [],
  high_protein: [],
};

/** Returns the meals that every tag allows, each without the sides that a tag excludes. */
export function restrictToDiet(
  templates: readonly MealTemplate[],
  dietTags: readonly DietTag[],
): MealTemplate[] {
  const excludedComponents = new Set(dietTags.flatMap((dietTag) => EXCLUDED_COMPONENTS[dietTag]));
  const isAllowed = ({ food }: MealPart): boolean =>
    !food.dietComponents.some((component) => excludedComponents.has(component));
  return templates
    .filter(({ parts }) => parts.every(isAllowed))
    .map((template) => ({ ...template, sides: template.sides.filter(isAllowed) }));
}
