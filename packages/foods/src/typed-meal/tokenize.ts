import { parseDecimal } from '@meal-logging/domain';
import { LETTER_RANGES, normalizeSearchText } from '../normalize-search-text.ts';

export interface Token {
  /** A `name` belongs to a food's name, and is never read as an amount, a separator or filler. */
  type: 'number' | 'word' | 'symbol' | 'name';
  /** Normalised for words and names. */
  text: string;
  /** The value of a number. */
  value?: number;
  /** Offsets in the typed text. */
  start: number;
  end: number;
}

/** List numbers, clock times and lengths: digits that are not amounts. */
const IGNORED_PATTERNS = [
  /^[ \t]*\d{1,2}[.)](?=[ \t]|[a-z])/gim,
  /\b\d{1,2}([:.]\d\d)? ?[ap]m\b|\b\d{1,2}:\d\d\b/gi,
  /\b\d+[ -]?(inch(es)?\b|cm\b|["”](?= ?[a-z]))/gi,
];

const INLINE_LIST_NUMBER = / \d{1,2}[.)] /g;

/** Numbers that describe a food: `2% milk`, `80/20 beef`, `V8`, `four cheese pizza`, `a bar, 20g protein`. */
const DESCRIPTIVE_NUMBERS = [
  /\d+(?:[.,]\d+)? ?%(?! of\b)/u,
  /[5-9]\d\/\d+/u,
  /\b[abv]\d+\b/u,
  /\b(?:[3-9]|three|four|five|seven)(?=[ -](?:guys|(?:cheese|bean|grain|spice|layer) \w*[^s\W]\b))/u,
  /\d+ ?g (?:of )?(?:protein|carbs?|fat)(?![ -]?[a-z])/u,
];
const NAME_NUMBER = new RegExp(`(${joinAlternatives(DESCRIPTIVE_NUMBERS)})`);
const FRACTION = /(\d+ ?[/⁄] ?\d{1,2}(?!\d)|[¼-¾⅐-⅞]|\d+ ?%)/u;
const DECIMAL = /(\d 000|\d+(?:[.,]\d+)*|\B\.\d+)/u;
const WITH_ABBREVIATION = /(w\/(?:o(?:ut)?\b)?)/u;
const WORD = new RegExp(`([${LETTER_RANGES}]+(?:['’][a-z]+)?)`);
const SYMBOL = /[,;:.!?\n+&/|()[\]*×•·、。~–—-]/u;
const FOOD_EMOJI = /[☕🌭-🌯🌽🍄-🍿🥂-🥄🥐-🥯🧀-🧋🫐-🫜]/u;
const TOKEN_PATTERN = new RegExp(
  joinAlternatives([NAME_NUMBER, FRACTION, DECIMAL, WITH_ABBREVIATION, WORD, SYMBOL, FOOD_EMOJI]),
  'giu',
);

/** Recipes tell a tablespoon from a teaspoon by letter case. */
const RECIPE_UNITS = new Map(Object.entries({ T: 'tbsp', t: 'tsp', C: 'cup', c: 'cup' }));

function joinAlternatives(patterns: RegExp[]): string {
  return patterns.map(({ source }) => source).join('|');
}

function parseFraction(text: string): number {
  const [numerator, denominator] = text.normalize('NFKC').replace('%', '/100').split(/[/⁄]/);
  return Number(numerator) / Number(denominator);
}

/** Every replacement keeps the length, so that offsets also hold for the typed text. */
function maskText(text: string): string {
  let maskedText = text.replace(/[\uff01-\uff5e]/g, (fullWidthCharacter) =>
    fullWidthCharacter.normalize('NFKC'),
  );
  const isNumberedList = /^\s*1[.)] /.test(maskedText);
  if (isNumberedList)
    maskedText = maskedText.replace(INLINE_LIST_NUMBER, (match) => ';'.padEnd(match.length));
  for (const pattern of IGNORED_PATTERNS)
    maskedText = maskedText.replace(pattern, (match) => ' '.repeat(match.length));
  return maskedText.replace(/['’]n['’]/gi, ' n ');
}

export function tokenize(text: string, decimalSeparator: string): Token[] {
  return [...maskText(text).matchAll(TOKEN_PATTERN)].map((match): Token => {
    const [matchedText, nameNumber, fraction, decimal, withAbbreviation, word] = match;
    const span = { start: match.index, end: match.index + matchedText.length };
    if (nameNumber) return { ...span, type: 'name', text: normalizeSearchText(nameNumber.replace(' ', '')) };
    if (withAbbreviation)
      return { ...span, type: 'word', text: withAbbreviation.length > 2 ? 'without' : 'with' };
    const recipeUnit = RECIPE_UNITS.get(matchedText);
    if (
      recipeUnit &&
      /[\d¼-¾] ?$/.test(text.slice(0, span.start)) &&
      /^\.? (?!bone)/i.test(text.slice(span.end))
    ) {
      return { ...span, type: 'word', text: recipeUnit };
    }
    if (word || matchedText === '&') return { ...span, type: 'word', text: normalizeSearchText(matchedText) };
    if (!fraction && !decimal) return { ...span, type: 'symbol', text: matchedText };
    const value = fraction ? parseFraction(fraction) : parseDecimal(matchedText, decimalSeparator);
    return { ...span, type: 'number', text: matchedText, value: value ?? NaN };
  });
}

export function joinTokens(tokens: readonly Token[]): string {
  return tokens.map(({ text }) => text).join(' ');
}

/** Returns the token's text for comparison with keywords, or '' for a name or a missing token. */
export function getKeyword(token: Token | undefined): string {
  return token && token.type !== 'name' ? token.text : '';
}

/** Returns the typed text from the first of `tokens` to the last, with a bracket that it opens closed. */
export function sliceTypedText(text: string, tokens: readonly Token[]): string {
  if (tokens.length === 0) return '';
  const end = Math.max(...tokens.map((token) => token.end));
  const slice = text.slice(Math.min(...tokens.map(({ start }) => start)), end);
  const closingBracket = /[([][^)\]]*$/.test(slice) ? /^[^([]*?[)\]]/.exec(text.slice(end)) : null;
  return slice + (closingBracket?.[0] ?? '');
}
