import type { FoodRow } from '../food-row.ts';
import { MATCH_COSTS, matchTerms, type MatchOptions } from './match-terms.ts';
import type { IndexedName, IndexedRow, TermIndex } from './term-index.ts';
import { getMissingWordCost, REQUIRED_WORD_COST } from './word-costs.ts';

export interface RankOptions extends MatchOptions {
  /** Accepts a row that has only half of the required words. */
  allowsMissingWords: boolean;
}

export interface RankedRow<Row> {
  row: Row;
  /** Lower is better. */
  cost: number;
}

interface QueryWord {
  /** The match cost by term id, or NO_MATCH. */
  termCosts: Uint8Array;
  missingCost: number;
}

const NO_MATCH = 255;
const MAX_COMMONNESS = 5;
const UNCOOKED_COST = 4;
const ALIAS_COST = 0.6;
const OTHER_ALIAS_COST = 6;
const WORD_ORDER_COST = 0.7;
const UNMATCHED_HEAD_COST = 2;
const UNMATCHED_START_COST = 0.5;

/** Returns the cost of a word that one name lacks: another name of the row may still have it. */
function getAbsentWordCost({ termCosts, missingCost }: QueryWord, names: IndexedName[]): number {
  let cost = missingCost;
  for (const { terms } of names) {
    for (const { id } of terms) cost = Math.min(cost, (termCosts[id] ?? NO_MATCH) + OTHER_ALIAS_COST);
  }
  return cost;
}

function calculateUnmatchedCost({ terms, groupTermCount }: IndexedName, matchedTermMask: number): number {
  let cost = 0;
  terms.forEach(({ unmatchedCost }, index) => {
    if (index < groupTermCount || matchedTermMask & (1 << index)) return;
    cost += unmatchedCost + (index === groupTermCount ? UNMATCHED_START_COST : 0);
  });
  return cost;
}

function calculateNameCost(
  name: IndexedName,
  names: IndexedName[],
  words: QueryWord[],
  options: RankOptions,
): number {
  let cost = 0;
  let matchedTermMask = 0;
  let previousIndex = -1;
  for (const word of words) {
    let bestCost = NO_MATCH;
    let bestIndex = -1;
    name.terms.forEach(({ id }, index) => {
      const termCost = word.termCosts[id] ?? NO_MATCH;
      if (termCost >= bestCost || matchedTermMask & (1 << index)) return;
      bestCost = termCost;
      bestIndex = index;
    });
    if (bestCost > word.missingCost) {
      // Complete text must match within one name, or `egg toast` would match through two unrelated aliases.
      if (!options.isIncomplete && word.missingCost === REQUIRED_WORD_COST) return Infinity;
      cost += getAbsentWordCost(word, names);
      continue;
    }
    cost += bestCost + (bestIndex < previousIndex ? WORD_ORDER_COST : 0);
    matchedTermMask |= 1 << bestIndex;
    previousIndex = bestIndex;
  }
  if (matchedTermMask === 0) return Infinity;
  const isHeadMatched = matchedTermMask & (1 << name.headIndex);
  if (!isHeadMatched && !options.isIncomplete) return Infinity;
  const unmatchedCost =
    calculateUnmatchedCost(name, matchedTermMask) + (isHeadMatched ? 0 : UNMATCHED_HEAD_COST);
  // The user never sees the alias, so a row found by part of one (`pancake syrup`) looks unrelated.
  const aliasCost = ALIAS_COST + unmatchedCost + Math.min(cost, MATCH_COSTS.prefix);
return cost + unmatchedCost + (name === names[0] ? 0 : aliasCost);
}

/** Raw meat, fish, pulses and grains are rich in protein. Of the foods eaten raw only nuts are, and they have both fat and carbohydrate. */
function needsCooking(row: FoodRow): boolean {
  const grams = row.serving_weight_grams;
  const isNut = row.nf_total_fat > grams * 0.3 && row.nf_total_carbohydrate > grams * 0.05;
  return row.nf_protein > grams * 0.065 && !isNut && /\b(raw|dry)\b/.test(row.food_name);
}

function calculateRowCost(
  { row, names }: IndexedRow<FoodRow>,
  words: QueryWord[],
  options: RankOptions,
): number {
  let cost = Infinity;
  for (const name of names) cost = Math.min(cost, calculateNameCost(name, names, words, options));
  if (row.source === 'usda') return cost + (needsCooking(row) ? UNCOOKED_COST : 0);
  return cost + (row.commonness > 0 ? MAX_COMMONNESS - row.commonness : 0);
}

/** Returns the rows that match `words`, unsorted. Rows that cost `maxCost` or more may be left out. */
export function rankRows<Row extends FoodRow>(
  words: string[],
  index: TermIndex<Row>,
  maxCost: number,
  options: RankOptions,
): RankedRow<Row>[] {
  const hasRequiredWord = words.some((word) => getMissingWordCost(word) === REQUIRED_WORD_COST);
  const matchCounts = new Uint8Array(index.rows.length);
  let requiredWordCount = 0;

  const queryWords = words.map((word): QueryWord => {
    const missingCost = hasRequiredWord ? getMissingWordCost(word) : REQUIRED_WORD_COST;
    const termCosts = new Uint8Array(index.vocabulary.terms.length).fill(NO_MATCH);
    const matches = matchTerms(word, index.vocabulary, options);
    for (const { term, cost } of matches) termCosts[term.id] = cost;
    if (missingCost >= Math.min(maxCost, REQUIRED_WORD_COST)) {
      requiredWordCount += 1;
      const previousCounts = matchCounts.slice();
      for (const { term } of matches) {
        for (const rowIndex of term.rowIndices) matchCounts[rowIndex] = (previousCounts[rowIndex] ?? 0) + 1;
      }
    }
    return { termCosts, missingCost };
  });

  const minMatchCount = options.allowsMissingWords ? Math.ceil(requiredWordCount / 2) : requiredWordCount;
  const rankedRows: RankedRow<Row>[] = [];
  for (let count = Math.max(minMatchCount, 1); count <= requiredWordCount; count += 1) {
    // `indexOf` scans natively, which matters on Hermes because it has no JIT compiler.
    for (
      let rowIndex = matchCounts.indexOf(count);
      rowIndex >= 0;
      rowIndex = matchCounts.indexOf(count, rowIndex + 1)
    ) {
      const indexedRow = index.rows[rowIndex];
      if (!indexedRow) continue;
      const cost = calculateRowCost(indexedRow, queryWords, options);
      if (cost < Infinity) rankedRows.push({ row: indexedRow.row, cost });
    }
  }
  return rankedRows;
}
