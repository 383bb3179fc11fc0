import type { FoodRow } from '../food-row.ts';
import { normalizeSearchText } from '../normalize-search-text.ts';
import { createServingColumns } from '../table/serving-columns.ts';
import type { UsdaFood } from './usda-extract.ts';
import { formatUsdaName, splitUsdaDescription } from './usda-name.ts';
import { listUsdaUnits, selectUsdaServingGrams } from './usda-portions.ts';

/** Ignores word order and plurals: `Cheese, cheddar` is `Cheddar cheese`, and `Bananas, raw` is `Banana, raw`. */
function createDuplicateKey(name: string): string {
  const words = normalizeSearchText(name).split(' ');
  return words
    .map((word) => word.replace(/e?s$|e$/, ''))
    .sort()
    .join(' ');
}

/** Names the USDA foods, leaving out those whose name repeats another's or one of `catalogNames`. */
export function createUsdaRows(foods: readonly UsdaFood[], catalogNames: readonly string[]): FoodRow[] {
  const catalogKeys = new Set(catalogNames.map(createDuplicateKey));
  const segmentsByKey = new Map<string, string[]>();
  const rows: FoodRow[] = [];
  // The first food keeps a contested name: one with portions, then the one with the most general description.
  const prioritizedFoods = foods.toSorted(
    (a, b) =>
      Math.sign(b.portions.length) - Math.sign(a.portions.length) ||
      a.description.length - b.description.length,
  );
  for (const food of prioritizedFoods) {
    const segments = splitUsdaDescription(food.description);
    const conflictingSegments = segmentsByKey.get(createDuplicateKey(formatUsdaName(segments)));
    const name = formatUsdaName(segments, conflictingSegments);
    const key = createDuplicateKey(name);
    if (segmentsByKey.has(key) || catalogKeys.has(key)) continue;
    segmentsByKey.set(key, segments);
    rows.push({
      food_name: name,
      ...createServingColumns(food, selectUsdaServingGrams(food), listUsdaUnits(food)),
      source: 'usda',
      aliases: [],
      commonness: 0,
    });
  }
  return rows.sort((a, b) => (a.food_name < b.food_name ? -1 : 1));
}
