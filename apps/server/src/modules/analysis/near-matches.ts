import { normalizeSearchText, type CatalogFood, type FoodIndex } from '@meal-logging/foods';

const SEARCH_LIMIT = 100;
/** Foods that look alike seldom differ more than this in kcal per gram. */
const MAX_ENERGY_RATIO = 2;
/** Keeps the ratio meaningful for foods with almost no energy. */
const KCAL_PER_GRAM_OFFSET = 0.2;

/** Returns the words of the main phrase, whose last one says what the food is: "egg" in "Fried egg on toast". */
function splitMainPhrase(name: string): string[] {
  const [phrase = ''] = normalizeSearchText(name).split(/ (?:with|in|on) /);
  return phrase.split(' ');
}

function removePluralEnding(word: string): string {
  return word.replace(/e?s?$/, '');
}

function calculateEnergyRatio(left: CatalogFood, right: CatalogFood): number {
  const densities = [left, right].map(
    (food) => food.nf_calories / food.serving_weight_grams + KCAL_PER_GRAM_OFFSET,
  );
  return Math.max(...densities) / Math.min(...densities);
}

/** Drops leading words until a catalog name remains: "Herb grilled chicken breast" is chicken breast. */
function findBaseFood(
  words: readonly string[],
  catalogIndex: FoodIndex<CatalogFood>,
): CatalogFood | undefined {
  return words.map((_, index) => catalogIndex.findByName(words.slice(index).join(' '))).find(Boolean);
}

/**
 * Returns catalog foods that someone who wrote `name` could have meant, best first. They are other sorts of the same
 * thing from the same category: sharing a word such as "fried" is not enough.
 */
export function findNearMatches(name: string, catalogIndex: FoodIndex<CatalogFood>): CatalogFood[] {
  const words = splitMainPhrase(name);
  const stems = words.map(removePluralEnding);
  const exactFood = catalogIndex.findByName(name);
  const baseFood =
    exactFood ?? catalogIndex.findBestMatch(words.join(' ')) ?? findBaseFood(words, catalogIndex);
  if (!baseFood) return [];

  const relatedFoods = catalogIndex
    .search(words.at(-1) ?? '', SEARCH_LIMIT)
    .filter((food) => food.category === baseFood.category && food.kind === baseFood.kind)
    .flatMap((food) => {
      const foodStems = splitMainPhrase(food.food_name).map(removePluralEnding);
      const energyRatio = calculateEnergyRatio(food, baseFood);
      if (foodStems.at(-1) !== stems.at(-1) || energyRatio > MAX_ENERGY_RATIO) return [];
      const sharedStemCount = foodStems.filter((stem) => stems.includes(stem)).length;
      return { food, score: sharedStemCount + food.commonness / 5 - energyRatio };
    })
    .sort((left, right) => right.score - left.score)
    .map(({ food }) => food);
  return [...new Set([baseFood, ...relatedFoods])].filter((food) => food !== exactFood);
}
