import { number, object } from 'yup';

export const MACRO_KEYS = ['carbsG', 'proteinG', 'fatG'] as const;
export type MacroKey = (typeof MACRO_KEYS)[number];
export type MacroValues = Record<MacroKey, number>;
export type Nutrients = Record<'kcal' | MacroKey, number>;

export const KCAL_PER_GRAM: MacroValues = { carbsG: 4, proteinG: 4, fatG: 9 };
export const KILOJOULES_PER_KCAL = 4.184;
export const ZERO_NUTRIENTS: Nutrients = { kcal: 0, carbsG: 0, proteinG: 0, fatG: 0 };

const nutrientSchema = number().required().min(0).max(Number.MAX_SAFE_INTEGER);
export const nutrientsSchema = object({
  kcal: nutrientSchema,
  carbsG: nutrientSchema,
  proteinG: nutrientSchema,
  fatG: nutrientSchema,
});

export function mapMacros(calculateValue: (key: MacroKey) => number): MacroValues {
  return {
    carbsG: calculateValue('carbsG'),
    proteinG: calculateValue('proteinG'),
    fatG: calculateValue('fatG'),
  };
}

export function mapNutrients(calculateValue: (key: keyof Nutrients) => number): Nutrients {
  return {
    kcal: calculateValue('kcal'),
    carbsG: calculateValue('carbsG'),
    proteinG: calculateValue('proteinG'),
    fatG: calculateValue('fatG'),
  };
}

/** Drops every other property of `source`. */
export function pickNutrients(source: Nutrients): Nutrients {
  return mapNutrients((key) => source[key]);
}

export function multiplyNutrients(nutrients: Nutrients, factor: number): Nutrients {
  return mapNutrients((key) => nutrients[key] * factor);
}

export function sumNutrients(items: readonly Nutrients[]): Nutrients {
  return mapNutrients((key) => items.reduce((total, item) => total + item[key], 0));
}
