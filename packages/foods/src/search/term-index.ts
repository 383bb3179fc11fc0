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

export interface IndexedName {
  terms: Term[];
  /** The index of the noun that the other words qualify: `pie` in `Apple pie with cream` and `Pie, apple`. */
  headIndex: number;
  /** How many leading terms only name a USDA food group, as `Fish` does in `Fish, salmon, raw`. */
  groupTermCount: number;
}

export interface IndexedRow<Row> {
  row: Row;
  /** `food_name`, then each alias. */
  names: IndexedName[];
}

/** An inverted index of one list of rows. */
export interface TermIndex<Row> {
  rows: IndexedRow<Row>[];
  terms: Term[];
  stems: Set<string>;
  rowsByNameKey: Map<string, Row>;
}

const GROUP_PREFIX =
  /^(alcoholic beverages?|beverages|candies|cereals|cheese|crustaceans|fast foods?|fish|game meat|melons|mollusks|nuts|restaurant|seeds|snacks|spices|squash),/i;
const QUALIFIER_START = /[,(]| (with|in|on) /;

/** Spaces are left out, so that `hot dogs` equals `hotdog` and `김치 찌개` equals `김치찌개`. */
export function getNameKey(name: string): string {
  return splitSearchWords(name).map(getWordStem).join('');
}

/** A key that several rows share goes to a name before an alias, then to the most common food. */
function mapRowsByNameKey<Row extends FoodRow>(indexedRows: IndexedRow<Row>[]): Map<string, Row> {
  const rowsByNameKey = new Map<string, Row>();
  function addNames(row: Row, names: IndexedName[]): void {
    for (const { terms } of names) {
      const key = terms.map(({ stem }) => stem).join('');
      if (key !== '' && !rowsByNameKey.has(key)) rowsByNameKey.set(key, row);
    }
  }
  const sortedRows = [...indexedRows].sort((left, right) => right.row.commonness - left.row.commonness);
  for (const { row, names } of sortedRows) addNames(row, names.slice(0, 1));
  for (const { row, names } of sortedRows) addNames(row, names.slice(1));
  return rowsByNameKey;
}

export function buildTermIndex<Row extends FoodRow>(rows: readonly Row[]): TermIndex<Row> {
  const termsByWord = new Map<string, Term>();

  function indexWord(word: string, rowIndex: number): Term {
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

  function indexName(name: string, rowIndex: number): IndexedName {
    const group = GROUP_PREFIX.exec(name)?.[0] ?? '';
    const groupTermCount = group === '' ? 0 : group.split(' ').length;
    const terms = splitSearchWords(name).map((word) => indexWord(word, rowIndex));
    const qualifierOffset = name.slice(group.length).search(QUALIFIER_START);
    const headWords =
      qualifierOffset > 0 ? splitSearchWords(name.slice(0, group.length + qualifierOffset)) : terms;
    return { terms, headIndex: headWords.length - 1, groupTermCount };
  }

  const indexedRows = rows.map((row, rowIndex) => ({
    row,
    names: [row.food_name, ...row.aliases].map((name) => indexName(name, rowIndex)),
  }));
  const terms = [...termsByWord.values()];
  return {
    rows: indexedRows,
    terms,
    stems: new Set(terms.map(({ stem }) => stem)),
    rowsByNameKey: mapRowsByNameKey(indexedRows),
  };
}
