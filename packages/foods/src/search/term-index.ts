import type { FoodRow } from '../food-row.ts';
import { convertToKeystrokes, getWordStem, splitSearchWords } from './search-words.ts';
import { getUnmatchedWordCost } from './word-costs.ts';

/** A distinct word of the names and aliases. */
export interface Term {
  id: number;
  keystrokes: string;
  stem: string;
  unmatchedCost: number;
  /** Ascending, without duplicates. */
  rowIndices: number[];
}

export interface IndexedRow<Row> {
  row: Row;
  /** The terms of `food_name`, then of each alias. */
  names: Term[][];
}

/** An inverted index of one list of rows. */
export interface TermIndex<Row> {
  rows: IndexedRow<Row>[];
  terms: Term[];
  stems: Set<string>;
  rowsByNameKey: Map<string, Row>;
}

/** Spaces are left out, so that `hot dogs` equals `hotdog` and `김치 찌개` equals `김치찌개`. */
export function getNameKey(name: string): string {
  return splitSearchWords(name).map(getWordStem).join('');
}

export function buildTermIndex<Row extends FoodRow>(rows: readonly Row[]): TermIndex<Row> {
  const termsByWord = new Map<string, Term>();

  function addWord(word: string, rowIndex: number): Term {
    let term = termsByWord.get(word);
    if (!term) {
      term = {
        id: termsByWord.size,
        keystrokes: convertToKeystrokes(word),
        stem: getWordStem(word),
        unmatchedCost: getUnmatchedWordCost(word),
        rowIndices: [],
      };
      termsByWord.set(word, term);
    }
    if (term.rowIndices.at(-1) !== rowIndex) term.rowIndices.push(rowIndex);
    return term;
  }

  const indexedRows = rows.map((row, rowIndex) => ({
    row,
    names: [row.food_name, ...row.aliases].map((name) =>
      splitSearchWords(name).map((word) => addWord(word, rowIndex)),
    ),
  }));
  const terms = [...termsByWord.values()];
  return {
    rows: indexedRows,
    terms,
    stems: new Set(terms.map(({ stem }) => stem)),
    rowsByNameKey: mapRowsByNameKey(indexedRows),
  };
}

/** A shared key goes to a catalog name, then to the most common food's alias, then to a USDA name. */
function mapRowsByNameKey<Row extends FoodRow>(indexedRows: IndexedRow<Row>[]): Map<string, Row> {
  const rowsByNameKey = new Map<string, Row>();
  function addNames(row: Row, names: Term[][]): void {
    for (const terms of names) {
      const key = terms.map(({ stem }) => stem).join('');
      if (key !== '' && !rowsByNameKey.has(key)) rowsByNameKey.set(key, row);
    }
  }
  const catalogRows = indexedRows
    .filter(({ row }) => row.source === 'catalog')
    .sort((left, right) => right.row.commonness - left.row.commonness);
  for (const { row, names } of catalogRows) addNames(row, names.slice(0, 1));
  for (const { row, names } of catalogRows) addNames(row, names.slice(1));
  for (const { row, names } of indexedRows) if (row.source !== 'catalog') addNames(row, names);
  return rowsByNameKey;
}
