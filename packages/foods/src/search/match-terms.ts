import { convertToKeystrokes, getWordStem, hasHangul } from './search-words.ts';

import { isLikelyTypo, isPrefixTypo, isTypo, listTypoFragments } from './typos.ts';
import type { Term, Vocabulary } from './vocabulary.ts';

/** The ranking cost of each way in which a query word can match a term. */
export const MATCH_COSTS = {
  exact: 0,
  prefix: 2,
  suffix: 5,
  likelyTypo: 35,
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

export function matchTerms(word: string, vocabulary: Vocabulary, options: MatchOptions): TermMatch[] {
  const { isIncomplete } = options;
  const keystrokes = convertToKeystrokes(word);
  const stem = getWordStem(word);
  // `burger` is the last part of the compound `cheeseburger`; `aple` in `maple` is not.
  const minCompoundLength = hasHangul(word) ? 0 : stem.length >= 4 ? stem.length + 3 : Infinity;
  const allowsInfix = word.length >= 3 || SYLLABIC_SCRIPT.test(word);
  const allowsTypos = options.allowsTypos && !/\d/.test(word);

  function getCost(term: Term): number | null {
    if (term.stem === stem) return MATCH_COSTS.exact;
    if (isIncomplete) {
      const offset = term.keystrokes.indexOf(keystrokes);
      if (offset === 0) return MATCH_COSTS.prefix;
      if (term.stem.length >= minCompoundLength && term.stem.endsWith(stem)) return MATCH_COSTS.suffix;
      if (allowsInfix && offset > 0) return MATCH_COSTS.infix;
    }
    if (!allowsTypos) return null;
    if (isTypo(keystrokes, term.keystrokes)) {
      if (isLikelyTypo(keystrokes, term.keystrokes)) return MATCH_COSTS.likelyTypo;
      return isIncomplete ? MATCH_COSTS.typo : null;
    }
    return isIncomplete && isPrefixTypo(keystrokes, term.keystrokes) ? MATCH_COSTS.prefixTypo : null;
  }

  function listCandidates(): Term[] {
    const fragments = allowsTypos ? listTypoFragments(keystrokes) : [];
    // Without its ending, `berry` is also found in `strawberries`.
    if (isIncomplete) fragments.push(keystrokes.replace(/(...)(ies|es|[sey])$/, '$1'));
    return (vocabulary.termsByStem.get(stem) ?? []).concat(...fragments.map(vocabulary.findTermsContaining));
  }

  const matches: TermMatch[] = [];
  for (const term of listCandidates()) {
    const cost = getCost(term);
    if (cost !== null) matches.push({ term, cost });
  }
  return matches;
}
