import { convertToKeystrokes, getWordStem, hasHangul } from './search-words.ts';
import type { Term } from './term-index.ts';

/** The ranking cost of each way in which a query word can match a term. */
export const MATCH_COSTS = { exact: 0, prefix: 2, suffix: 3, infix: 24, typo: 26, prefixTypo: 30 };

const MIN_TYPO_LENGTH = 4;
const MIN_PREFIX_TYPO_LENGTH = 5;

export interface MatchOptions {
  /** The query is being typed, so a word may be part of a term. */
  allowsPartialWords: boolean;
  allowsTypos: boolean;
}

export interface TermMatch {
  term: Term;
  cost: number;
}

/**
 * Returns how many characters of `target` remain once `word` has matched its start with one insertion,
 * deletion, substitution or transposition. Returns Infinity when one edit is not enough.
 */
function countRemainderAfterEdit(word: string, target: string): number {
  let index = 0;
  while (index < word.length && word[index] === target[index]) index += 1;
  const lengthDifference = target.length - word.length;
  const tail = word.slice(index + 1);
  const isTransposed = word[index] === target[index + 1] && word[index + 1] === target[index];
  if (lengthDifference >= 1 && target.startsWith(word.slice(index), index + 1)) return lengthDifference - 1;
  if (lengthDifference >= 0 && target.startsWith(tail, index + 1)) return lengthDifference;
  if (isTransposed && target.startsWith(tail.slice(1), index + 2)) return lengthDifference;
  return target.startsWith(tail, index) ? lengthDifference + 1 : Infinity;
}

function getTypoCost(word: string, target: string, allowsPartialWords: boolean): number | null {
  // After one edit, one of the first two characters is still among the target's first two.
  const sharesStart =
    word[0] === target[0] || word[1] === target[1] || word[0] === target[1] || word[1] === target[0];
  if (!sharesStart) return null;
  const remainderLength = countRemainderAfterEdit(word, target);
  if (remainderLength === 0 || (remainderLength === 1 && target.endsWith('s'))) return MATCH_COSTS.typo;
  const isPrefixTypo =
    allowsPartialWords && remainderLength < Infinity && word.length >= MIN_PREFIX_TYPO_LENGTH;
  return isPrefixTypo ? MATCH_COSTS.prefixTypo : null;
}

export function matchTerms(word: string, terms: readonly Term[], options: MatchOptions): TermMatch[] {
  const keystrokes = convertToKeystrokes(word);
  const stem = getWordStem(word);
  const isHangul = hasHangul(word);
  const allowsInfix = word.length >= 3 || /[^\0-\u052f]/.test(word);
  const allowsTypos = options.allowsTypos && keystrokes.length >= MIN_TYPO_LENGTH && !/\d/.test(word);

  function getCost(term: Term): number | null {
    if (term.stem === stem) return MATCH_COSTS.exact;
    if (options.allowsPartialWords) {
      const offset = term.keystrokes.indexOf(keystrokes);
      if (offset === 0) return MATCH_COSTS.prefix;
      if ((isHangul || stem.length >= 4) && term.stem.endsWith(stem)) return MATCH_COSTS.suffix;
      if (offset > 0 && allowsInfix) return MATCH_COSTS.infix;
    }
    return allowsTypos ? getTypoCost(keystrokes, term.keystrokes, options.allowsPartialWords) : null;
  }

  const matches: TermMatch[] = [];
  for (const term of terms) {
    const cost = getCost(term);
    if (cost !== null) matches.push({ term, cost });
  }
  return matches;
}
