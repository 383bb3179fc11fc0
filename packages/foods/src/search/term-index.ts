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

interface TermIndexBuilder<Row> {
  addRow: (row: Row) => void;
  buildIndex: () => TermIndex<Row>;
}

export function createTermIndexBuilder<Row extends FoodRow>(): TermIndexBuilder<Row> {
  const indexedRows: IndexedRow<Row>[] = [];
  const rowsByNameKey = new Map<string, Row>();
  const rowsByAliasKey = new Map<string, Row>();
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

  function addRow(row: Row): void {
    const names = [row.food_name, ...row.aliases].map((name) => indexName(name, indexedRows.length));
    indexedRows.push({ row, names });
    // A key that several rows share goes to a name before an alias, then to the most common food.
    names.forEach(({ key }, index) => {
      const rowsByKey = index === 0 ? rowsByNameKey : rowsByAliasKey;
      if (row.commonness > (rowsByKey.get(key)?.commonness ?? -1)) rowsByKey.set(key, row);
    });
  }

  function buildIndex(): TermIndex<Row> {
    rowsByAliasKey.forEach((row, key) => rowsByNameKey.set(key, rowsByNameKey.get(key) ?? row));
    rowsByNameKey.delete('');
    return { rows: indexedRows, vocabulary: createVocabulary([...termsByWord.values()]), rowsByNameKey };
  }

  return { addRow, buildIndex };
}
