import {
  foodEstimateSchema,
  gramsSchema,
  MACRO_KEYS,
  KILOJOULES_PER_KCAL,
  MAX_FOOD_NAME_LENGTH,
  truncateText,
  multiplyNutrients,
  type Nutrients,
  type PortionUnit,
} from '@meal-logging/domain';
import { normalizeSearchText } from '@meal-logging/foods';
import type { Product } from './product-lookup';

type Fields = Record<string, unknown>;

/** Pure fat has 900 kcal in 100 g. The margins allow for rounded labels, and for syrups that are labelled per 100 ml. */
const MAX_KCAL_PER_100_GRAMS = 950;
const MAX_MACRO_GRAMS_PER_100_GRAMS = 120;

const nutrientsSchema = foodEstimateSchema.pick(['kcal', ...MACRO_KEYS]);

function readText(value: unknown): string {
  return typeof value === 'string' ? value.trim() : '';
}

/** Returns NaN for a missing or negative value. Older records hold numbers as strings. */
function readNumber(value: unknown): number {
  const parsedValue = typeof value === 'number' ? value : Number(readText(value) || NaN);
  return parsedValue >= 0 ? parsedValue : NaN;
}

function readNutrients(nutriments: Fields, basis: '100g' | 'serving'): Nutrients {
  const readNutrient = (name: string): number => readNumber(nutriments[`${name}_${basis}`]);
  const kcal = readNutrient('energy-kcal');
  const carbsG = readNutrient('carbohydrates');
  return {
    kcal: Number.isNaN(kcal) ? readNutrient('energy') / KILOJOULES_PER_KCAL : kcal,
    carbsG: Number.isNaN(carbsG) ? readNutrient('carbohydrates-total') : carbsG,
    proteinG: readNutrient('proteins'),
    fatG: readNutrient('fat'),
  };
}

function readName(product: Fields): string {
  const name = readText(product.product_name_en) || readText(product.product_name);
  const brand = readText(readText(product.brands).split(',')[0]);
  const hasBrand = normalizeSearchText(name).includes(normalizeSearchText(brand));
  return truncateText(hasBrand ? name : `${brand} ${name}`, MAX_FOOD_NAME_LENGTH);
}

/** The values of a drink are per 100 ml, so 1 g per ml makes an amount in millilitres exact. */
function readUnits(product: Fields): PortionUnit[] {
  const isDrink = (product.serving_quantity_unit ?? product.product_quantity_unit) === 'ml';
  return [
    ...(isDrink ? [{ name: 'ml', grams: 1 }] : []),
    { name: 'serving', grams: readNumber(product.serving_quantity) },
    { name: 'package', grams: readNumber(product.product_quantity) },
  ].filter(({ grams }) => gramsSchema.isValidSync(grams));
}

function isImplausible(nutrientsPer100Grams: Nutrients): boolean {
  const macroGrams = MACRO_KEYS.reduce((sum, key) => sum + (nutrientsPer100Grams[key] || 0), 0);
  return nutrientsPer100Grams.kcal > MAX_KCAL_PER_100_GRAMS || macroGrams > MAX_MACRO_GRAMS_PER_100_GRAMS;
}

/** Converts an Open Food Facts record to one serving, or to 100 g when it states no serving. */
export function convertProduct(product: Fields & { nutriments: Fields }): Product {
  const name = readName(product);
  const nutrientsPer100Grams = readNutrients(product.nutriments, '100g');
  if (isImplausible(nutrientsPer100Grams)) return { isComplete: false, portion: { name } };

  const units = readUnits(product);
  const servingGrams = units.find((unit) => unit.name === 'serving')?.grams ?? null;
  const grams = servingGrams ?? 100;
  const portion = [
    { ...multiplyNutrients(nutrientsPer100Grams, grams / 100), grams, units },
    {
      ...readNutrients(product.nutriments, 'serving'),
      grams: servingGrams,
      units: servingGrams ? units : [],
    },
  ].find((candidate) => nutrientsSchema.isValidSync(candidate));
  if (portion && name) return { isComplete: true, portion: { ...portion, name } };

  const knownValues = Object.entries(portion ?? nutrientsPer100Grams).filter(([, value]) =>
    Number.isFinite(value),
  );
  return { isComplete: false, portion: { ...Object.fromEntries(knownValues), name } };
}
