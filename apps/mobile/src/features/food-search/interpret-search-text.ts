import {
  normalizeSearchText,
  parseTypedMeal,
  splitQueryAndAmount,
  type FoodIndex,
  type TypedMealPart,
} from '@meal-logging/foods';
import { convertCustomFoodToRow, type CustomFood, type SearchRow } from './custom-foods';
import { createFoodMatch, type FoodMatch } from './food-match';

const RESULT_LIMIT = 12;
const SUGGESTION_LIMIT = 3;
/** `bacon, lettuce and tomato` can still be one food. A longer list is not searched as a name. */
const MAX_PARTS_PER_NAME = 3;

export interface MealPart extends TypedMealPart<SearchRow> {
  match: FoodMatch | null;
  /** False when the parser corrected a typo, completed a name or skipped a word such as a brand. */
  isExactName: boolean;
  /** Looser matches, for a part without `match`. */
  suggestions: FoodMatch[];
}

export interface SearchInterpretation {
  /** The text without its amount. */
  query: string;
  /** Empty unless the text is a typed meal. */
  parts: MealPart[];
  results: FoodMatch[];
}

/**
 * In `search`, a table food follows the user's food of the same name instead of being hidden by it. In a typed meal,
 * a quick-add yields to a food of the same name that has a weight: `2 slices of pizza` is not two whole meals.
 */
export function createSearchIndex(
  tableIndex: FoodIndex,
  customFoods: readonly CustomFood[],
): FoodIndex<SearchRow> {
  const customRows = customFoods.map(convertCustomFoodToRow);
  const index: FoodIndex<SearchRow> = tableIndex.withRows(customRows);
  const weighedIndex = tableIndex.withRows(customRows.filter((row) => row.customFood?.grams));
  function addTableRow(row: SearchRow): SearchRow[] {
    const tableRow = row.customFood && tableIndex.findByName(row.food_name);
    return tableRow ? [row, tableRow] : [row];
  }
  return {
    ...weighedIndex.withRows(customRows.filter((row) => !weighedIndex.findByName(row.food_name))),
    search: (query, limit) => [...new Set(index.search(query, limit).flatMap(addTableRow))].slice(0, limit),
  };
}

function createMealPart(part: TypedMealPart<SearchRow>, index: FoodIndex<SearchRow>): MealPart {
  const { row, amount, grams, query } = part;
  if (row) {
    const isExactName = index.findByName(query) === row;
    return { ...part, match: createFoodMatch(row, amount, grams ?? undefined), isExactName, suggestions: [] };
  }
  const suggestions = index
    .search(query, SUGGESTION_LIMIT)
    .filter(({ source }, rank) => rank === 0 || source === 'catalog')
    .map((candidate) => createFoodMatch(candidate, amount));
  return { ...part, match: null, isExactName: false, suggestions };
}

/** `search` falls back to rows that lack some of the words, and choosing one would drop the rest of a meal. */
function hasEveryWord(row: SearchRow, query: string): boolean {
  const queryWords = normalizeSearchText(query).split(' ');
  return [row.food_name, ...row.aliases].some((name) => {
    const searchText = ` ${normalizeSearchText(name)}`;
    return queryWords.every((word) => searchText.includes(` ${word}`));
  });
}

/** `mac and che` is the start of one name, although `mac` and `che` are both foods. */
function endsInsideName(query: string, row: SearchRow): boolean {
  const prefix = normalizeSearchText(query);
  const names = row.source === 'catalog' ? [row.food_name, ...row.aliases].map(normalizeSearchText) : [];
  return names.some((name) => name.startsWith(prefix) && /^\S\S/.test(name.slice(prefix.length)));
}

export function searchSingleFood(
  text: string,
  index: FoodIndex<SearchRow>,
  decimalSeparator: string,
): SearchInterpretation {
  const { query, amount } = splitQueryAndAmount(text, index, decimalSeparator);
  return {
    query,
    parts: [],
    results: index.search(query, RESULT_LIMIT).map((row) => createFoodMatch(row, amount)),
  };
}

function findCompleteRows(query: string, index: FoodIndex<SearchRow>): SearchRow[] {
  return index.search(query, RESULT_LIMIT).filter((row) => hasEveryWord(row, query));
}

/** Uses the parser's reading, which knows filler (`I had`) and trailing units (`2 pizza slices`). */
function searchPart(
  { query, amount, row }: MealPart,
  match: FoodMatch,
  index: FoodIndex<SearchRow>,
): SearchInterpretation {
  const otherRows = index.search(query, RESULT_LIMIT).filter((otherRow) => otherRow !== row);
  return {
    query,
    parts: [],
    results: [match, ...otherRows.map((otherRow) => createFoodMatch(otherRow, amount))],
  };
}

/** Decides whether the text of the search box is one food or a whole meal. It may be unfinished. */
export function interpretSearchText(
  text: string,
  index: FoodIndex<SearchRow>,
  decimalSeparator: string,
): SearchInterpretation {
  const parts = parseTypedMeal(text, index, decimalSeparator).map((part) => createMealPart(part, index));
  const meal = { query: '', parts, results: [] };
  const lastPart = parts.at(-1);
  if (!lastPart) return searchSingleFood(text, index, decimalSeparator);
  const amountCount = parts.filter((part) => part.hasAmount).length;
  if (parts.length > MAX_PARTS_PER_NAME || amountCount > 1 || lastPart.match?.problem) return meal;

  const { query, amount } = splitQueryAndAmount(text, index, decimalSeparator);
  const completeRows = findCompleteRows(query, index);
  if (parts.length === 1) {
    if (completeRows.length > 0 || !lastPart.match) return searchSingleFood(text, index, decimalSeparator);
    return lastPart.isNegated ? meal : searchPart(lastPart, lastPart.match, index);
  }

  const results = completeRows.map((row) => createFoodMatch(row, amount));
  const isUnfinishedName =
    !/[,;+]/.test(query) && completeRows.some((row) => !lastPart.isExactName || endsInsideName(query, row));
  return isUnfinishedName
    ? { query, parts: [], results }
    : { ...meal, results: results.slice(0, SUGGESTION_LIMIT) };
}
