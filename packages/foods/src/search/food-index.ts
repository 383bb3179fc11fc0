import type { FoodRow } from '../food-row.ts';
import { rankRows } from './rank-rows.ts';
import { splitSearchWords } from './search-words.ts';
import { buildTermIndex, getNameKey, type TermIndex } from './term-index.ts';

export interface FoodIndex<Row extends FoodRow = FoodRow> {
  /** Returns the best rows first. `query` may be incomplete, in any word order, and have a typo. */
  search(query: string, limit: number): Row[];
  /** Returns the row with this name or alias, ignoring case, accents, hyphens, spaces and plurals. */
  findByName(name: string): Row | undefined;
  /** Returns an index in which `rows` come before equally good matches. Only `rows` are indexed anew. */
  withRows<ExtraRow extends FoodRow>(rows: readonly ExtraRow[]): FoodIndex<Row | ExtraRow>;
}

function combineTermIndices<Row extends FoodRow>(termIndices: TermIndex<Row>[]): FoodIndex<Row> {
  return {
    search: (query, limit) =>
      termIndices
        .flatMap((index) =>
          rankRows(splitSearchWords(query), index, { allowsPartialWords: true, allowsTypos: true }),
        )
        .sort((left, right) => left.cost - right.cost)
        .slice(0, limit)
        .map(({ row }) => row),
    findByName: (name) => termIndices.flatMap((index) => index.rowsByNameKey.get(getNameKey(name)) ?? [])[0],
    withRows: <ExtraRow extends FoodRow>(rows: readonly ExtraRow[]) =>
      combineTermIndices<Row | ExtraRow>([buildTermIndex(rows), ...termIndices]),
  };
}

export function createFoodIndex<Row extends FoodRow>(rows: readonly Row[]): FoodIndex<Row> {
  return combineTermIndices([buildTermIndex(rows)]);
}
