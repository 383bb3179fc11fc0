import type { FoodRow } from '../food-row.ts';
import { MATCH_COSTS } from './match-terms.ts';
import { listQueryVariants } from './query-variants.ts';
import { rankRows, type RankedRow, type RankOptions } from './rank-rows.ts';
import { getWordStem, hasHangul, splitSearchWords } from './search-words.ts';
import { createTermIndexBuilder, getNameKey, type TermIndex } from './term-index.ts';
import { isTypo } from './typos.ts';
import { USDA_COST } from './word-costs.ts';

export interface FoodIndex<Row extends FoodRow = FoodRow> {
  /** Returns the best rows first. `query` may be incomplete, in any word order, and have a typo. */
  search(query: string, limit: number): Row[];
  /** Returns the row with this name or alias, ignoring case, accents, hyphens, spaces and plurals. */
  findByName(name: string): Row | undefined;
  /** Returns the row that a complete description means. Unlike `search`, it makes no loose guess. */
  findBestMatch(description: string): Row | undefined;
  /** Returns an index in which `rows` come before equally good matches. Only `rows` are indexed anew. */
  withRows<ExtraRow extends FoodRow>(rows: readonly ExtraRow[]): FoodIndex<Row | ExtraRow>;
}

interface FoodIndexBuilder<Row extends FoodRow> {
  addRows: (rows: readonly Row[]) => void;
  buildIndex: () => FoodIndex<Row>;
}

interface Tier<Row> extends TermIndex<Row> {
  /** Added to the cost of each row. */
  baseCost: number;
}

const EXTRA_ROW_COST = -3;
const EXACT_NAME_COST = -5;
const VARIANT_COST = 1;
/** No name is longer, so the rest of a pasted text cannot match. */
const MAX_QUERY_LENGTH = 100;
const MAX_QUERY_WORD_COUNT = 12;
/** A short word is corrected only to an everyday food: `piza` is pizza, but `stay` is not satay. */
const MIN_RARE_FOOD_TYPO_LENGTH = 7;
const MIN_SHORT_TYPO_COMMONNESS = 4;

function combineTiers<Row extends FoodRow>(tiers: Tier<Row>[]): FoodIndex<Row> {
  const hasStem = (stem: string): boolean => tiers.some(({ vocabulary }) => vocabulary.termsByStem.has(stem));

  /** A word in just one USDA row counts as unknown, since those rows have typos of their own. */
  function hasUnknownWord(words: string[]): boolean {
    return !words.every((word) =>
      tiers.some(({ vocabulary, baseCost }) =>
        vocabulary.termsByStem
          .get(getWordStem(word))
          ?.some(({ rowIndices }) => baseCost < USDA_COST || rowIndices.length > 1),
      ),
    );
  }

  function findBestRows(words: string[], limit: number, options: RankOptions): RankedRow<Row>[] {
    const variants = listQueryVariants(words, hasStem);
    const nameKey = words.map(getWordStem).join('');
    let bestRows: RankedRow<Row>[] = [];
    for (const tier of tiers) {
      const maxCost = (bestRows[limit - 1]?.cost ?? Infinity) - tier.baseCost;
      if (maxCost <= EXACT_NAME_COST) break;
      const exactRow = tier.rowsByNameKey.get(nameKey);
      const candidates = [...bestRows];
      if (exactRow) candidates.push({ row: exactRow, cost: tier.baseCost + EXACT_NAME_COST });
      for (const variant of variants) {
        const addedCost = tier.baseCost + (variant === words ? 0 : VARIANT_COST);
        for (const { row, cost } of rankRows(variant, tier, maxCost, options))
          candidates.push({ row, cost: cost + addedCost });
      }
      bestRows = selectDistinctRows(candidates, limit);
    }
    return bestRows;
  }

  function search(query: string, limit: number): Row[] {
    const words = splitSearchWords(query.slice(0, MAX_QUERY_LENGTH)).slice(0, MAX_QUERY_WORD_COUNT);
    const options = { isIncomplete: true, allowsTypos: false, allowsMissingWords: false };
    let bestRows = findBestRows(words, limit, options);
    const bestCost = bestRows[0]?.cost ?? Infinity;
    if (bestCost >= (hasUnknownWord(words) ? USDA_COST : MATCH_COSTS.infix)) {
      bestRows = findBestRows(words, limit, { ...options, allowsTypos: true });
    }
    if (bestRows.length === 0 && words.length > 1) {
      bestRows = findBestRows(words, limit, { ...options, allowsMissingWords: true });
    }
    return bestRows.map(({ row }) => row);
  }

  /** The other words of a name confirm a typo that is too loose by itself: `baked beens`, but not `green pear`. */
  function findMisspelledName(words: string[]): Row | undefined {
    if (words.length < 2) return undefined;
    const row = findBestRows(words, 1, {
      isIncomplete: true,
      allowsTypos: true,
      allowsMissingWords: false,
    })[0]?.row;
    const nameWords = row?.source === 'catalog' ? splitSearchWords(row.food_name) : [];
    const [word, ...otherWords] = words.filter((candidate, wordIndex) => candidate !== nameWords[wordIndex]);
    if (!word || otherWords.length > 0 || nameWords.length !== words.length || findByName(word))
      return undefined;
    return isTypo(word, nameWords[words.indexOf(word)] ?? '') ? row : undefined;
  }

  function findBestMatch(description: string): Row | undefined {
    const words = splitSearchWords(description);
    if (words.length > MAX_QUERY_WORD_COUNT || description.length > MAX_QUERY_LENGTH) return undefined;
    const options = { isIncomplete: false, allowsTypos: hasUnknownWord(words), allowsMissingWords: false };
    const row = findBestRows(words, 1, options)[0]?.row;
    if (!row) return findMisspelledName(words);
    const isShortTypo =
      options.allowsTypos && description.length < MIN_RARE_FOOD_TYPO_LENGTH && !hasHangul(description);
    if (!isShortTypo || row.commonness >= MIN_SHORT_TYPO_COMMONNESS) return row;
    return findBestRows(words, 1, { ...options, allowsTypos: false })[0]?.row;
  }

  function findByName(name: string): Row | undefined {
    const nameKey = getNameKey(name);
    return tiers.find(({ rowsByNameKey }) => rowsByNameKey.has(nameKey))?.rowsByNameKey.get(nameKey);
  }

  function withRows<ExtraRow extends FoodRow>(rows: readonly ExtraRow[]): FoodIndex<Row | ExtraRow> {
    const builder = createTermIndexBuilder<ExtraRow>();
    for (const row of rows) builder.addRow(row);
    return combineTiers<Row | ExtraRow>([{ ...builder.buildIndex(), baseCost: EXTRA_ROW_COST }, ...tiers]);
  }

  return { search, findByName, findBestMatch, withRows };
}

/** Returns the `limit` cheapest rows, one for each name. */
function selectDistinctRows<Row extends FoodRow>(
  candidates: RankedRow<Row>[],
  limit: number,
): RankedRow<Row>[] {
  const rowsByName = new Map<string, RankedRow<Row>>();
  candidates.sort(
    (left, right) => left.cost - right.cost || left.row.food_name.length - right.row.food_name.length,
  );
  for (const candidate of candidates) {
    if (rowsByName.size >= limit) break;
    const name = candidate.row.food_name.toLowerCase();
    if (!rowsByName.has(name)) rowsByName.set(name, candidate);
  }
  return [...rowsByName.values()];
}

/** Takes the rows in batches, so that a caller on the UI thread can yield between them. */
export function createFoodIndexBuilder<Row extends FoodRow>(): FoodIndexBuilder<Row> {
  const catalogBuilder = createTermIndexBuilder<Row>();
  const usdaBuilder = createTermIndexBuilder<Row>();
  return {
    addRows(rows) {
      for (const row of rows) (row.source === 'catalog' ? catalogBuilder : usdaBuilder).addRow(row);
    },
    buildIndex: () =>
      combineTiers([
        { ...catalogBuilder.buildIndex(), baseCost: 0 },
        { ...usdaBuilder.buildIndex(), baseCost: USDA_COST },
      ]),
  };
}

export function createFoodIndex<Row extends FoodRow>(rows: readonly Row[]): FoodIndex<Row> {
  const builder = createFoodIndexBuilder<Row>();
  builder.addRows(rows);
  return builder.buildIndex();
}
