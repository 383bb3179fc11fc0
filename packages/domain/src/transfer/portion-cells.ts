import { MAX_GRAMS, MAX_SERVINGS } from '../meals/food-schemas.ts';
import { OUNCE_UNIT } from '../meals/portion-units.ts';
import type { CsvRow } from './csv-table.ts';
import { isMissingValue, parseNumberCell, type DecimalSeparator } from './number-cells.ts';

export interface Portion {
  grams: number | null;
  servings: number;
}

export const ONE_SERVING: Portion = { grams: null, servings: 1 };

const WEIGHT_UNITS: [pattern: RegExp, grams: number][] = [
  [/^(g|grams?)$/i, 1],
  [/^(mg|milligrams?)$/i, 0.001],
  [/^(kg|kilograms?)$/i, 1000],
  [/^(oz|ounces?)$/i, OUNCE_UNIT.grams],
  [/^(lbs?|pounds?)$/i, OUNCE_UNIT.grams * 16],
];
/** These give no weight, and 80 ml is not 80 servings. */
const SMALL_VOLUME_UNIT = /^(ml|millilit|fl\.? ?oz|fluid)/i;
/** Matches `2`, `107.00 g` and `2.00 x 20.0 pieces`. */
const AMOUNT = /^([\d.,]+(?:e[-+]?\d+)?)(?: ?[x×] ?([\d.,]+))? ?([^\d\s/.,].*)?$/i;

function createWeighedPortion(grams: number | null): Portion | null {
  return grams !== null && grams > 0 && grams <= MAX_GRAMS ? { grams, servings: 1 } : null;
}

/** Returns null when the row has an amount that is neither a usable weight nor a number of servings. */
export function parsePortion(cells: CsvRow['cells'], decimalSeparator: DecimalSeparator): Portion | null {
  if (!isMissingValue(cells.grams))
    return createWeighedPortion(parseNumberCell(cells.grams, decimalSeparator));
  if (isMissingValue(cells.amount)) return ONE_SERVING;

  const [, countText = '', sizeText = '1', unit = cells.unit] =
    AMOUNT.exec(cells.amount.normalize('NFKC')) ?? [];
  const count = parseNumberCell(countText, decimalSeparator);
  const size = parseNumberCell(sizeText, decimalSeparator);
  if (!count || !size) return null;

  const unitGrams = WEIGHT_UNITS.find(([pattern]) => pattern.test(unit))?.[1];
  if (unitGrams) return createWeighedPortion(count * size * unitGrams);
  const servingGrams = cells.servingGrams && parseNumberCell(cells.servingGrams, decimalSeparator);
  // MacroFactor writes 100 g for a serving whose weight it does not know.
  const isPlaceholder = servingGrams === 100 && /^serving$/i.test(unit);
  if (servingGrams && !isPlaceholder) return createWeighedPortion(count * servingGrams);
  return count <= MAX_SERVINGS && !SMALL_VOLUME_UNIT.test(unit) ? { grams: null, servings: count } : null;
}
