import type { FoodRow } from '../food-row.ts';
import { matchTerms, type MatchOptions } from './match-terms.ts';
import type { Term, TermIndex } from './term-index.ts';

export interface RankedRow<Row> {
  row: Row;
  /** Lower is better. */
  cost: number;
}

const USDA_COST = 15;

function calculateNameCost(terms: Term[], costsByWord: Map<Term, number>[]): number {
  let cost = 0;
  for (const costs of costsByWord) cost += Math.min(...terms.map((term) => costs.get(term) ?? Infinity));
  for (const term of terms) if (!costsByWord.some((costs) => costs.has(term))) cost += term.unmatchedCost;
  return cost;
}

export function rankRows<Row extends FoodRow>(
  words: string[],
  index: TermIndex<Row>,
  options: MatchOptions,
): RankedRow<Row>[] {
  const matchesByWord = words.map((word) => matchTerms(word, index.terms, options));
  const costsByWord = matchesByWord.map((matches) => new Map(matches.map(({ term, cost }) => [term, cost])));
  const rowIndices = new Set(matchesByWord[0]?.flatMap(({ term }) => term.rowIndices));
  return [...rowIndices]
    .flatMap((rowIndex) => index.rows[rowIndex] ?? [])
    .map(({ row, names }) => ({
      row,
      cost:
        Math.min(...names.map((terms) => calculateNameCost(terms, costsByWord))) +
        (row.source === 'usda' ? USDA_COST : -row.commonness * 0.2),
    }))
    .filter(({ cost }) => cost < Infinity);
}
