import { getWordStem, splitSearchWords } from '@meal-logging/foods/search';

export function listStems(text: string): string[] {
  return splitSearchWords(text).map(getWordStem);
}

export function containsWords(text: string, words: string): boolean {
  const textStems = listStems(text);
  const stems = listStems(words);
  return stems.length > 0 && stems.every((stem) => textStems.includes(stem));
}
