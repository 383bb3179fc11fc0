export { getWordStem, splitSearchWords } from './search-words.ts';
