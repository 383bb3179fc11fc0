import { getWordStem, hasHangul } from './search-words.ts';
import { STOP_WORDS } from './word-costs.ts';

/**
 * Returns `words`, then its spellings with one space removed (`cheese burger`) or added (`icecream`).
 * `hasStem` tells whether any name has a word with that stem.
 */
export function listQueryVariants(words: string[], hasStem: (stem: string) => boolean): string[][] {
  const isKnownWord = (word: string): boolean => hasStem(getWordStem(word));
  const variants = [words];
  words.forEach((word, index) => {
    const precedingWords = words.slice(0, index);
    const nextWord = words[index + 1];
    const minLength = hasHangul(word) ? 1 : 3;
    if (nextWord && Math.min(word.length, nextWord.length) >= minLength && isKnownWord(word + nextWord)) {
      variants.push([...precedingWords, word + nextWord, ...words.slice(index + 2)]);
    }
    if (isKnownWord(word)) return;
    for (let offset = word.length - minLength; offset >= minLength; offset -= 1) {
      const halves = [word.slice(0, offset), word.slice(offset)];
      if (!halves.every((half) => isKnownWord(half) && !STOP_WORDS.has(half))) continue;
      variants.push([...precedingWords, ...halves, ...words.slice(index + 1)]);
      return;
    }
  });
  return variants;
}
