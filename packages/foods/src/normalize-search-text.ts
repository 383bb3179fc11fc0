const NON_ASCII = /[^\0-\x7f]/;
const COMBINING_MARKS = /[\u0300-\u036f]/g;
const APOSTROPHES = /['`’‘ʼʻ]/g;
/** The Unicode blocks of letters and marks, for a character class. `\p{L}` is optional in Hermes builds. */
export const LETTER_RANGES = 'a-zÀ-ÖØ-öø-\\u1fff\\u3041-\\ud7ff\\uff66-\\uffdc';
const SEPARATORS = new RegExp(`[^${LETTER_RANGES}0-9%]+`, 'g');
const ASCII_SEPARATORS = /[^a-z0-9%]+/g;

/** Letters that Unicode does not decompose into a base letter and an accent. */
const LETTER_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ł: 'l',
  ı: 'i',
};

/** Returns lower-case words without accents or punctuation, separated by single spaces. `%` is kept. */
export function normalizeSearchText(text: string): string {
  const plainText = text.replace(/&|['’]n['’]/g, ' and ').replace(APOSTROPHES, '');
  // Hermes calls the platform for `normalize`, which is too slow to run on every row of the table.
  if (!NON_ASCII.test(plainText)) return plainText.toLowerCase().replace(ASCII_SEPARATORS, ' ').trim();
  return plainText
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/[ßæœøđłı]/g, (letter) => LETTER_REPLACEMENTS[letter] ?? letter)
    .normalize('NFC')

    .replace(SEPARATORS, ' ')
    .trim();
}
