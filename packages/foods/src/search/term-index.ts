import type { FoodRow } from '../food-row.ts';
import { getWordStem, splitSearchWords } from './search-words.ts';
import { createTerm, createVocabulary, type Term, type Vocabulary } from './vocabulary.ts';

export interface IndexedName {
  /** Equals `getNameKey` of the name. */
  key: string;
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
  vocabulary: Vocabulary;
  rowsByNameKey: Map<string, Row>;
}

/** The text between two spaces of a name. Names repeat their chunks, so each is normalised only once. */
interface Chunk {
  terms: Term[];
  key: string;
  isGroupName: boolean;
  startsQualifier: boolean;
  precedesQualifier: boolean;
}

const GROUP_NAME = /^(Candy|Cereals?|Cheese|Fish|Melons|Nuts|Seeds|Squash),$/;
const QUALIFIER_START = /^(\(|(with|in|on)$)/;

/** Spaces are left out, so that `hot dogs` equals `hotdog` and `김치 찌개` equals `김치찌개`. */
export function getNameKey(name: string): string {
  return splitSearchWords(name).map(getWordStem).join('');
}

/** A key that several rows share goes to a name before an alias, then to the most common food. */
function mapRowsByNameKey<Row extends FoodRow>(indexedRows: IndexedRow<Row>[]): Map<string, Row> {
  const rowsByName = new Map<string, Row>();
  const rowsByAlias = new Map<string, Row>();
  for (const { row, names } of indexedRows) {
    names.forEach(({ key }, index) => {
      const rowsByKey = index === 0 ? rowsByName : rowsByAlias;
      if (row.commonness > (rowsByKey.get(key)?.commonness ?? -1)) rowsByKey.set(key, row);
    });
  }
  rowsByAlias.forEach((row, key) => rowsByName.set(key, rowsByName.get(key) ?? row));
  rowsByName.delete('');
  return rowsByName;
}

export function buildTermIndex<Row extends FoodRow>(rows: readonly Row[]): TermIndex<Row> {
  const termsByWord = new Map<string, Term>();
  const chunksByText = new Map<string, Chunk>();

  function getTerm(word: string): Term {
    const term = termsByWord.get(word) ?? createTerm(word, termsByWord.size);
    termsByWord.set(word, term);
    return term;
  }

  function addChunk(text: string): Chunk {
    const terms = splitSearchWords(text).map(getTerm);
    const chunk = {
      terms,
      key: terms.map(({ stem }) => stem).join(''),
      isGroupName: GROUP_NAME.test(text),
      startsQualifier: QUALIFIER_START.test(text),
      precedesQualifier: text.endsWith(','),
    };
    chunksByText.set(text, chunk);
    return chunk;
  }

  function indexName(name: string, rowIndex: number): IndexedName {
    const terms: Term[] = [];
    let key = '';
    let headTermCount = 0;
    let groupTermCount = 0;
    for (const text of name.split(' ')) {
      const chunk = chunksByText.get(text) ?? addChunk(text);
      if (chunk.startsQualifier) headTermCount ||= terms.length;
      for (const term of chunk.terms) {
        terms.push(term);
        term.rowIndices.push(rowIndex);
      }
      key += chunk.key;
      if (chunk.isGroupName && terms.length === 1) groupTermCount = 1;
      else if (chunk.precedesQualifier) headTermCount ||= terms.length;
    }
    return { key, terms, headIndex: (headTermCount || terms.length) - 1, groupTermCount };
  }

  const indexedRows = rows.map((row, rowIndex) => ({
    row,
    names: [row.food_name, ...row.aliases].map((name) => indexName(name, rowIndex)),
  }));
  return {
    rows: indexedRows,
    vocabulary: createVocabulary([...termsByWord.values()]),
    rowsByNameKey: mapRowsByNameKey(indexedRows),
  };
}
