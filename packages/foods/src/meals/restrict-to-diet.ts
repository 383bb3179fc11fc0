import type { DietTag } from '@meal-logging/domain';
import type { CatalogFood, DietComponent } from '../food-row.ts';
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

export function isAllowedByDiet({ dietComponents }: CatalogFood, dietTags: readonly DietTag[]): boolean {
  return !dietTags.some((dietTag) =>
    EXCLUDED_COMPONENTS[dietTag].some((component) => dietComponents.includes(component)),
  );
}

/** Returns the meals that every tag allows, each without the sides that a tag excludes. */
export function restrictToDiet(
  templates: readonly MealTemplate[],
  dietTags: readonly DietTag[],
): MealTemplate[] {
  const isAllowed = ({ food }: MealPart): boolean => isAllowedByDiet(food, dietTags);
  return templates
    .filter(({ parts }) => parts.every(isAllowed))
    .map((template) => ({ ...template, sides: template.sides.filter(isAllowed) }));
}
