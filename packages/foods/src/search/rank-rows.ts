import type { FoodRow } from '../food-row.ts';
import { matchTerms, type MatchOptions } from './match-terms.ts';
import { calculateRowCost, NO_MATCH, UNCOOKED_WORD, type Query, type QueryWord } from './row-cost.ts';
import type { TermIndex } from './term-index.ts';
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

  const query: Query = {
    words: queryWords,
    isIncomplete: options.isIncomplete,
    requestsUncooked: UNCOOKED_WORD.test(words.join(' ')),
  };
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
      const cost = calculateRowCost(indexedRow, query);
      if (cost < Infinity) rankedRows.push({ row: indexedRow.row, cost });
    }
  }
  return rankedRows;
}
