import { foodNameSchema, mealSlotSchema, type MealSlot } from '@meal-logging/domain';
import { MEAL_KINDS, type MealKind } from '@meal-logging/domain/recommendations';
import { parse } from 'yaml';
import { array, mixed, object, string } from 'yup';
import { formatProblem } from '../catalog/catalog-error.ts';
import type { CatalogFile } from '../catalog/parse-catalog.ts';
import type { CatalogFood } from '../food-row.ts';

export interface MealPart {
  food: CatalogFood;
  /** The amount in a usual portion of the meal. */
  grams: number;
  /** Set for a food that is served in whole pieces, such as eggs. */
  pieceGrams: number | null;
}

/** A whole meal composed of catalog foods, before it is sized for anyone. */
export interface MealTemplate {
  name: string;
  /** The name of its file. A cuisine has the same name as its catalog category. */
  category: string;
  kind: MealKind;
  slots: MealSlot[];
  /** The main food is first. */
  parts: MealPart[];
  /** Optional additions for a larger meal, in order of preference. */
  sides: MealPart[];
}

/** Grams, or a count of pieces and the grams of one: `140`, `2 x 50`. */
const AMOUNT_PATTERN = /^(?:([1-9]\d*) x )?([1-9]\d*)$/;

const amountsSchema = mixed<Record<string, unknown>>();
const entrySchema = object({
  name: foodNameSchema,
  kind: string().oneOf(MEAL_KINDS).required(),
  slots: array(mealSlotSchema).min(1).required(),
  foods: amountsSchema.required(),
  sides: amountsSchema,
})
  .noUnknown()
  .strict();

function resolveParts(
  amounts: Record<string, unknown>,
  foodsByName: ReadonlyMap<string, CatalogFood>,
): MealPart[] {
  return Object.entries(amounts).map(([name, amount]) => {
    const food = foodsByName.get(name);
    if (!food) throw new Error(`"${name}" is not a catalog name`);
    const [, pieceCount, grams] = AMOUNT_PATTERN.exec(String(amount)) ?? [];
    if (!grams) throw new Error(`the amount of "${name}" must be GRAMS or COUNT x GRAMS, received ${amount}`);
    return {
      food,
      grams: Number(pieceCount ?? 1) * Number(grams),
      pieceGrams: pieceCount ? Number(grams) : null,
    };
  });
}

/** `text` is a YAML mapping from each meal's name to its entry. */
export function parseMealTemplates(
  { category, text }: CatalogFile,
  foodsByName: ReadonlyMap<string, CatalogFood>,
): MealTemplate[] {
  return Object.entries<object>(parse(text)).map(([name, properties]) => {
    try {
      const { foods, sides = {}, ...entry } = entrySchema.validateSync({ ...properties, name });
      return {
        ...entry,
        category,
        parts: resolveParts(foods, foodsByName),
        sides: resolveParts(sides, foodsByName),
      };
    } catch (cause) {
      throw new Error(`meals/${formatProblem({ category, name }, (cause as Error).message)}`, { cause });
    }
  });
}
