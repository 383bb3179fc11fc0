import type { FoodRow } from '../food-row.ts';
import type { IndexedName, IndexedRow } from './term-index.ts';
import { REQUIRED_WORD_COST, USDA_COST } from './word-costs.ts';

export const NO_MATCH = 255;

export interface QueryWord {
  /** The match cost by term id, or NO_MATCH. */
  termCosts: Uint8Array;
  missingCost: number;
}

export interface Query {
  words: QueryWord[];
  isIncomplete: boolean;
  requestsUncooked: boolean;
}

interface Alignment {
  cost: number;
  /** One bit for each term of the name that a query word matched. */
  termMask: number;
}

export const UNCOOKED_WORD = /\b(raw|dry|uncooked)\b/i;

const MAX_COMMONNESS = 5;
const UNCOOKED_COST = 4;
const ALIAS_COST = 0.6;
const HIDDEN_PREFIX_COST = 2;
const OTHER_ALIAS_COST = 6;
const WORD_ORDER_COST = 0.7;
const MAJOR_TERM_COST = 2;
const MINOR_TERM_COST = 0.5;

/** Returns the cost of a word that one name lacks: another name of the row may still have it. */
function getAbsentWordCost(
  { termCosts, missingCost }: QueryWord,
  names: IndexedName[],
  query: Query,
): number {
  // Complete text must match within one name, or `egg toast` would match through two unrelated aliases.
  if (!query.isIncomplete && missingCost === REQUIRED_WORD_COST) return Infinity;
  let cost = missingCost;
  for (const { terms } of names) {
    for (const { id } of terms) cost = Math.min(cost, (termCosts[id] ?? NO_MATCH) + OTHER_ALIAS_COST);
  }
  return cost;
}

/** Pairs each query word with its cheapest term of `name` that is still free. */
function alignWords({ terms }: IndexedName, names: IndexedName[], query: Query): Alignment {
  let cost = 0;
  let termMask = 0;
  let previousIndex = -1;
  for (const word of query.words) {
    let bestCost = NO_MATCH;
    let bestIndex = -1;
    terms.forEach(({ id }, index) => {
      const termCost = word.termCosts[id] ?? NO_MATCH;
      if (termCost >= bestCost || termMask & (1 << index)) return;
      bestCost = termCost;
      bestIndex = index;
    });
    if (bestCost > word.missingCost) {
      cost += getAbsentWordCost(word, names, query);
      continue;
    }
    cost += bestCost + (bestIndex < previousIndex ? WORD_ORDER_COST : 0);
    termMask |= 1 << bestIndex;
    previousIndex = bestIndex;
  }
  return { cost, termMask };
}

/** A whole word means the head noun (`cheese`: Swiss cheese); a prefix means the start (`cott`: Cottage cheese). */
function calculateUnmatchedCost(
  { terms, headIndex, groupTermCount }: IndexedName,
  alignment: Alignment,
): number {
  const hasWholeWords = alignment.cost === 0;
  let cost = 0;
  terms.forEach(({ unmatchedCost }, index) => {
    if (index < groupTermCount || alignment.termMask & (1 << index)) return;
    cost += unmatchedCost;
    if (index === headIndex) cost += hasWholeWords ? MAJOR_TERM_COST : MINOR_TERM_COST;
    if (index === groupTermCount) cost += hasWholeWords ? MINOR_TERM_COST : MAJOR_TERM_COST;
  });
  return cost;
}

/**
 * Complete text must have the head noun, and of a USDA name also the words before it: `friend` must not match
 * `Cereal, Kashi Good Friends`. The head noun of a longer alias is not enough either.
 */
function isDescribed(name: IndexedName, { row, names }: IndexedRow<FoodRow>, termMask: number): boolean {
  const headMask = 1 << name.headIndex;
  const needsWholeHead = row.source === 'usda' || (name !== names[0] && termMask === headMask);
  const requiredMask = needsWholeHead ? headMask * 2 - (1 << name.groupTermCount) : headMask;
  return (termMask & requiredMask) === requiredMask;
}

function calculateNameCost(name: IndexedName, indexedRow: IndexedRow<FoodRow>, query: Query): number {
  const alignment = alignWords(name, indexedRow.names, query);
  if (alignment.termMask === 0) return Infinity;
  if (!query.isIncomplete && !isDescribed(name, indexedRow, alignment.termMask)) return Infinity;
  const unmatchedCost = calculateUnmatchedCost(name, alignment);
  const cost = alignment.cost + unmatchedCost;
  const displayedName = indexedRow.names[0];
  if (name === displayedName) return cost;
  if (name.terms.every((term) => displayedName?.terms.includes(term))) return cost + ALIAS_COST;
  // The user never sees the alias, so a row found by part of one (`pancake syrup`) looks unrelated.
  return cost + ALIAS_COST + unmatchedCost + Math.min(alignment.cost, HIDDEN_PREFIX_COST);
}

/**
 * Raw meat, fish, pulses and grains are rich in protein. Of the foods eaten raw only nuts are, and those have
 * both fat and carbohydrate.
 */
function needsCooking(row: FoodRow): boolean {
  const grams = row.serving_weight_grams;
  const isNut = row.nf_total_fat > grams * 0.3 && row.nf_total_carbohydrate > grams * 0.05;
  return row.nf_protein > grams * 0.065 && !isNut && UNCOOKED_WORD.test(row.food_name);
}

/** Lower is better. Returns Infinity for a row that does not match. */
export function calculateRowCost(indexedRow: IndexedRow<FoodRow>, query: Query): number {
  const { row, names } = indexedRow;
  let cost = Infinity;
  for (const name of names) cost = Math.min(cost, calculateNameCost(name, indexedRow, query));
  if (row.commonness > 0) cost += MAX_COMMONNESS - row.commonness;
  if (query.requestsUncooked || !needsCooking(row)) return cost;
  return cost + (query.isIncomplete ? UNCOOKED_COST : USDA_COST);
}
