import { convertToKeystrokes, getWordStem, hasHangul } from './search-words.ts';
import type { Term } from './term-index.ts';
import { isLikelyTypo, isPrefixTypo, isTypo } from './typos.ts';

/** The ranking cost of each way in which a query word can match a term. */
export const MATCH_COSTS = {
  exact: 0,
  prefix: 2,
  suffix: 5,
  likelyTypo: 60,
  infix: 64,
  typo: 66,
  prefixTypo: 68,
};

export interface MatchOptions {
  /** The query is being typed, so a word may be part of a term. */
  isIncomplete: boolean;
  allowsTypos: boolean;
}

interface TermMatch {
  term: Term;
  cost: number;
}

/** Scripts after Cyrillic in Unicode include those in which one or two characters are a whole word. */
const SYLLABIC_SCRIPT = /[\u0530-\uffff]/;

export function matchTerms(word: string, terms: readonly Term[], options: MatchOptions): TermMatch[] {
  const { isIncomplete } = options;
  const keystrokes = convertToKeystrokes(word);
  const stem = getWordStem(word);
  const allowsSuffix = hasHangul(word) || stem.length >= 4;
  const allowsInfix = word.length >= 3 || SYLLABIC_SCRIPT.test(word);
  const allowsTypos = options.allowsTypos && !/\d/.test(word);

  function getCost(term: Term): number | null {
    if (term.stem === stem) return MATCH_COSTS.exact;
    if (isIncomplete) {
      const offset = term.keystrokes.indexOf(keystrokes);
      if (offset === 0) return MATCH_COSTS.prefix;
      if (allowsSuffix && term.stem.endsWith(stem)) return MATCH_COSTS.suffix;
      if (allowsInfix && offset > 0) return MATCH_COSTS.infix;
    }
    if (!allowsTypos) return null;
    if (isTypo(keystrokes, term.keystrokes)) {
      if (isLikelyTypo(keystrokes, term.keystrokes)) return MATCH_COSTS.likelyTypo;
      return isIncomplete ? MATCH_COSTS.typo : null;
    }
    return isIncomplete && isPrefixTypo(keystrokes, term.keystrokes) ? MATCH_COSTS.prefixTypo : null;
  }

  const matches: TermMatch[] = [];
  for (const term of terms) {
    const cost = getCost(term);
    if (cost !== null) matches.push({ term, cost });
  }
  return matches;
}
