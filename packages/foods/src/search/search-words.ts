import { normalizeSearchText } from '../normalize-search-text.ts';

const HANGUL = /[\u1100-\u11ff\uac00-\ud7a3]/;
const FIRST_FINAL_CONSONANT = 0x11a8;
/** The initial consonants that type each final consonant, in Unicode order. */
const FINAL_CONSONANT_KEYS =
  'ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'
    .normalize('NFKD')
    .split(' ');

export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

export function hasHangul(text: string): boolean {
  return HANGUL.test(text);
}

export function splitSearchWords(text: string): string[] {
  const normalizedText = normalizeSearchText(text);
  return normalizedText === '' ? [] : normalizedText.split(' ');
}

/** Spells Hangul as keystrokes, so that 찍, which a keyboard shows halfway through 찌개, is a prefix of it. */
export function convertToKeystrokes(word: string): string {
  if (!hasHangul(word)) return word;
  return word
    .normalize('NFD')
    .replace(
      /[\u11a8-\u11c2]/g,
      (jamo) => FINAL_CONSONANT_KEYS[jamo.charCodeAt(0) - FIRST_FINAL_CONSONANT] ?? jamo,
    );
}

/** Returns a key that the singular and the plural share. It need not be a word: `cookies` gives `cooki`. */
export function getWordStem(word: string): string {
  if (word === 'n') return 'and';
  if (word.length < 3 || !/[sey]$/.test(word)) return word;
  return word
    .replace(/(lea|loa|hal)ves$/, '$1f')
    .replace(/(..[^s])s$/, '$1')
    .replace(/(ch|sh|ss|x|..o|..i)e$/, '$1')
    .replace(/([^aeiou])y$/, '$1i');
}
