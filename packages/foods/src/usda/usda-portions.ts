import type { PortionUnit } from '@meal-logging/domain';
import type { UsdaFood } from './usda-extract.ts';

const DEFAULT_SERVING_GRAMS = 100;
const MAX_SERVING_GRAMS = 500;
const MAX_SERVING_KCAL = 750;

/** Weights, which every food already offers, and laboratory yields. */
const NON_HOUSEHOLD_UNIT = /^(oz|lb|g|gram|ml|milliliter|unit|recipe|(cubic )?inch|raw|each)\b|[^a-z' -]|^$/;
/** Reference amounts that nobody eats as a serving. */
const REFERENCE_PORTION = /^1 +(fl oz|lb|cubic inch|unit)\b/;

const UNIT_SPELLINGS: Record<string, string> = {
  tablespoon: 'tbsp',
  teaspoon: 'tsp',
  'nlea serving': 'serving',
  item: 'piece',
  pattie: 'patty',
  berrie: 'berry',
  frie: 'fry',
  leave: 'leaf',
  bscuit: 'biscuit',
};

function parsePortionUnit({ description, grams }: UsdaFood['portions'][number]): PortionUnit | null {
  const [, amount, measure = ''] = /^([\d.]+) +([^,(]*)/.exec(description) ?? [];
  const singularName = measure
    .trim()
    .toLowerCase()
    .replace(/ +/g, ' ')
    .replace(/(?<!s)s$/, '');
  if (!(Number(amount) > 0) || NON_HOUSEHOLD_UNIT.test(singularName)) return null;
  return { name: UNIT_SPELLINGS[singularName] ?? singularName, grams: grams / Number(amount) };
}

export function listUsdaUnits({ portions }: UsdaFood): PortionUnit[] {
  return portions
    .flatMap((portion) => parsePortionUnit(portion) ?? [])
    .filter((unit, index, units) => units.findIndex(({ name }) => name === unit.name) === index);
}

/** USDA marks no default portion, and lists whole roasts and cups of oil among them. */
export function selectUsdaServingGrams({ portions, kcal }: UsdaFood): number {
  const serving = portions.find(
    ({ description, grams }) =>
      !REFERENCE_PORTION.test(description) &&
      grams >= 1 &&
      grams <= MAX_SERVING_GRAMS &&
      (kcal * grams) / 100 <= MAX_SERVING_KCAL,
  );
  return serving?.grams ?? DEFAULT_SERVING_GRAMS;
}
