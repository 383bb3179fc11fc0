import type { AnalysisHints } from '@meal-logging/domain';
import { parseTypedMeal, type CatalogFood, type TypedMealPart } from '@meal-logging/foods';
import { isAllowedByDiet } from '@meal-logging/foods/meals';
import { findMaxIndex } from '../math/statistics.ts';
import type { Vocabulary } from '../vocabulary/vocabulary.ts';
import type { ScoredExample } from './corrections.ts';
import type { FoodGroup } from './group-regions.ts';
import { containsWords } from './name-words.ts';

// Scores are cosines: a plainly visible food leads an unrelated one by about 0.1, and 0.005 is a tie.
const COMMONNESS_BONUS = 0.0064;
const AVERAGE_COMMONNESS = 3;
const DIET_PENALTY = 0.005;
const NAMED_FOOD_BONUS = 0.06;
const NAMED_WORD_BONUS = 0.05;
/** A note names butter or a sauce as an addition to the food in the photo, not as that food's name. */
const MAX_TOPPING_GRAMS = 25;
/** In `tofu, not chicken`, the region that looks like chicken gets this fraction of tofu's bonus on top. */
const REPLACEMENT_FACTOR = 0.5;
const MAX_REPLACEMENT_GAP = 0.015;

export interface Mention extends TypedMealPart<CatalogFood> {
  /** What it adds to the score of each food of the vocabulary. */
  bonuses: Float32Array;
  isWholeNote: boolean;
}

export interface Hints {
  /** The foods and amounts that the note affirms. */
  mentions: Mention[];
  /** Added to each food's score: for its commonness and the diet. */
  priors: Float32Array;
  isExcluded(foodName: string): boolean;
  /** `isExcluded` for each food of the vocabulary. */
  exclusions: boolean[];
}

function isTopping({ row }: TypedMealPart): boolean {
  return row !== null && row.serving_weight_grams <= MAX_TOPPING_GRAMS;
}

/** `chicken` refers to its own row, Chicken breast, and to Chicken curry too. `butter` does not refer to Butter chicken. */
export function refersToFood(part: TypedMealPart, foodName: string): boolean {
  return part.row?.food_name === foodName || (!isTopping(part) && containsWords(foodName, part.query));
}

/** `not beef` rules out Bulgogi, whereas `no onions` leaves a burger a burger. */
function isMainMeatOf({ row, query }: TypedMealPart<CatalogFood>, dish: CatalogFood | undefined): boolean {
  if (!dish || !row?.dietComponents.some((component) => component === 'meat' || component === 'fish'))
    return false;
  const mainIngredient = dish.ingredients[findMaxIndex(dish.ingredients.map(({ grams }) => grams))];
  return containsWords(mainIngredient?.name ?? '', query);
}

function calculateBonus(part: TypedMealPart, foodName: string): number {
  if (!part.row || isTopping(part) || !refersToFood(part, foodName)) return 0;
  return part.row.food_name === foodName ? NAMED_FOOD_BONUS : NAMED_WORD_BONUS;
}

export function readHints({ foods, catalogIndex }: Vocabulary, { note, dietTags }: AnalysisHints): Hints {
  const parts = parseTypedMeal(note, catalogIndex);
  const negations = parts.filter(({ isNegated }) => isNegated);
  const mentions = parts
    .filter(({ isNegated }) => !isNegated)
    .map((part) => ({
      ...part,
      isWholeNote: part.text === note,
      bonuses: Float32Array.from(foods, (food) => calculateBonus(part, food.food_name)),
    }));
  const isExcluded = (foodName: string): boolean =>
    negations.some(
      (part) => refersToFood(part, foodName) || isMainMeatOf(part, catalogIndex.findByName(foodName)),
    ) && !mentions.some(({ row }) => row?.food_name === foodName);
  return {
    mentions,
    priors: Float32Array.from(
      foods,
      (food) =>
        COMMONNESS_BONUS * (food.commonness - AVERAGE_COMMONNESS) -
        (isAllowedByDiet(food, dietTags) ? 0 : DIET_PENALTY),
    ),
    isExcluded,
    exclusions: foods.map((food) => isExcluded(food.food_name)),
  };
}

/**
 * Returns each food's bonus from the mentions that none of `groups` satisfies. A satisfied mention adds nothing:
 * with a bowl of rice in the photo, `rice` must not turn the kimchi into kimchi fried rice.
 */
export function calculateNoteBonuses(
  { foods }: Vocabulary,
  { mentions, exclusions }: Hints,
  groups: readonly FoodGroup[],
): Float32Array {
  const names = groups.flatMap(({ bestIndex }) => (exclusions[bestIndex] ? [] : foods[bestIndex]!.food_name));
  const openMentions = mentions.filter((mention) => !names.some((name) => refersToFood(mention, name)));
  return Float32Array.from(foods, (_, index) =>
    Math.max(0, ...openMentions.map(({ bonuses }) => bonuses[index]!)),
  );
}

/** Returns `group` without the names that the note excludes, or null when no other name fits it. */
export function excludeNames(
  group: FoodGroup,
  { exclusions }: Hints,
  noteBonuses: Float32Array,
): FoodGroup | null {
  const bonusFactor = exclusions[group.bestIndex] ? REPLACEMENT_FACTOR : 0;
  const scores = group.scores.map((score, index) =>
    exclusions[index] ? -Infinity : score + bonusFactor * noteBonuses[index]!,
  );
  const bestIndex = findMaxIndex(scores);
  return scores[bestIndex]! >= group.scores[group.bestIndex]! - MAX_REPLACEMENT_GAP
    ? { ...group, scores, bestIndex }
    : null;
}

/** Today's note outranks an old correction: drops the examples that contradict it for the food named `foodName`. */
export function selectExamples(
  examples: readonly ScoredExample[],
  hints: Hints,
  foodName: string,
): ScoredExample[] {
  const confirmations = hints.mentions.filter((mention) => refersToFood(mention, foodName));
  return examples.filter(
    ({ food }) =>
      !hints.isExcluded(food.name) && confirmations.every((mention) => refersToFood(mention, food.name)),
  );
}
