import { distance } from 'fastest-levenshtein';
import { hasHangul } from './search-words.ts';

const MIN_TYPO_LENGTH = 3;
const MIN_TWO_EDIT_LENGTH = 8;
const MIN_PREFIX_TYPO_LENGTH = 4;
/** From this length, few real words are one edit apart. */
const LONG_WORD_LENGTH = 6;

/** Returns parts of `word` of which one edit leaves at least one intact. */
export function listTypoFragments(word: string): string[] {
  if (word.length < MIN_TYPO_LENGTH) return [];
  return word.length === MIN_TYPO_LENGTH
    ? [word.slice(0, 1), word.slice(2)]
    : [word.slice(0, 2), word.slice(3, 5)];
}

/** After one edit, one of the first two characters is still among the first two. */
function hasSimilarStart(word: string, target: string): boolean {
  return word[0] === target[0] || word[1] === target[1] || word[0] === target[1] || word[1] === target[0];
}

/** Levenshtein libraries count a transposition as two edits; here it is one. */
function isWithinOneEdit(word: string, target: string): boolean {
  const lengthDifference = target.length - word.length;
  if (Math.abs(lengthDifference) > 1) return false;
  let index = 0;
  while (index < word.length && word[index] === target[index]) index += 1;
  if (lengthDifference === 1) return target.endsWith(word.slice(index));
  const isTransposed =
    lengthDifference === 0 && word[index] === target[index + 1] && word[index + 1] === target[index];
  return target.endsWith(word.slice(index + (isTransposed ? 2 : 1)));
}

function collapseDoubleLetters(word: string): string {
  return word.replace(/(.)\1+/g, '$1');
}

function sortLetters(word: string): string {
  return [...word].sort().join('');
}

/** Allows one edit apart from a plural and, in a long word, wrongly doubled letters (`brocolli`). */
function isSingleSlip(word: string, target: string): boolean {
  const simplifyWord = (text: string): string =>
    (word.length > LONG_WORD_LENGTH ? collapseDoubleLetters(text) : text).replace(/s$/, '');
  return (
    isWithinOneEdit(word, target) ||
    (word.length >= LONG_WORD_LENGTH && isWithinOneEdit(simplifyWord(word), simplifyWord(target)))
  );
}

/** Also allows a second edit in a long word that starts correctly (`cantelope`). */
export function isTypo(word: string, target: string): boolean {
  if (word.length < MIN_TYPO_LENGTH || Math.abs(word.length - target.length) > 2) return false;
  if (!hasSimilarStart(word, target)) return false;
  const allowsTwoEdits =
    word.length >= MIN_TWO_EDIT_LENGTH && !hasHangul(word) && target.startsWith(word.slice(0, 3));
  return isSingleSlip(word, target) || (allowsTwoEdits && distance(word, target) <= 2);
}

/** Narrows `isTypo` to slips that rarely turn one real word into another, as `hello` to `jello` does. */
export function isLikelyTypo(word: string, target: string): boolean {
  if (collapseDoubleLetters(word) === collapseDoubleLetters(target)) return true;
  if (word[0] !== target[0] || word.length === MIN_TYPO_LENGTH || !isSingleSlip(word, target)) return false;
  return (
    word.length >= LONG_WORD_LENGTH ||
    word.length < target.length ||
    sortLetters(word) === sortLetters(target)
  );
}

export function isPrefixTypo(word: string, target: string): boolean {
  return (
    word.length >= MIN_PREFIX_TYPO_LENGTH &&
    target.length > word.length &&
    word[0] === target[0] &&
    [-1, 0, 1].some((lengthDifference) =>
      isWithinOneEdit(word, target.slice(0, word.length + lengthDifference)),
    )
  );
}
