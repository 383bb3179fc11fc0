import { convertToKeystrokes, getWordStem } from './search-words.ts';
import { getUnmatchedWordCost } from './word-costs.ts';

/** A distinct word of the names and aliases. */
export interface Term {
  id: number;
  keystrokes: string;
  stem: string;
  unmatchedCost: number;
  /** The rows that have the word, once for each occurrence. */
  rowIndices: number[];
}

export interface Vocabulary {
  terms: Term[];
  termsByStem: Map<string, Term[]>;
  findTermsContaining(text: string): Term[];
}

export function createTerm(word: string, id: number): Term {
  return {
    id,
    keystrokes: convertToKeystrokes(word),
    stem: getWordStem(word),
    unmatchedCost: getUnmatchedWordCost(word),
    rowIndices: [],
  };
}

export function createVocabulary(terms: Term[]): Vocabulary {
  const termsByStem = new Map<string, Term[]>();
  const termsByEndOffset = new Map<number, Term>();
  let offset = -1;
  for (const term of terms) {
    termsByStem.set(term.stem, (termsByStem.get(term.stem) ?? []).concat(term));
    offset += term.keystrokes.length + 1;
    termsByEndOffset.set(offset, term);
  }
  // Hermes has no JIT compiler, so one native scan of this string is far quicker than a loop over the terms.
  const joinedTerms = `${terms.map(({ keystrokes }) => keystrokes).join(' ')} `;

  function findTermsContaining(text: string): Term[] {
    const foundTerms: Term[] = [];
    let matchOffset = joinedTerms.indexOf(text);
    while (matchOffset >= 0) {
      const endOffset = joinedTerms.indexOf(' ', matchOffset);
      const term = termsByEndOffset.get(endOffset);
      if (!term) break;
      foundTerms.push(term);
      matchOffset = joinedTerms.indexOf(text, endOffset + 1);
    }
    return foundTerms;
  }

  return { terms, termsByStem, findTermsContaining };
}
