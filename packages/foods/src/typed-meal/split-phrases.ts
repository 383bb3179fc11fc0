import type { FoodIndex } from '../search/food-index.ts';
import {
  ARTICLES,
  CONJUNCTIONS,
  DASHES,
  DISJUNCTIONS,
  FILLER_WORDS,
  HEDGES,
  NEGATIONS,
  POSTFIX_NEGATIONS,
  PUNCTUATION,
} from './keywords.ts';
import { markNames } from './mark-names.ts';
import { readAmount, type AmountReading } from './read-amount.ts';
import { splitKoreanWords } from './split-korean-words.ts';
import { getKeyword, joinTokens, tokenize, type Token } from './tokenize.ts';
import { findUnit } from './units.ts';

export interface AmountSegment extends Omit<AmountReading, 'end'> {
  type: 'amount';
  tokens: Token[];
  /** The food that the wording ties it to: `(150g)` and `x2` to the previous, `a` and `2 cups of` to the next. */
  attachment: 'previous' | 'next' | null;
}

export type Segment = AmountSegment | { type: 'words'; tokens: Token[] };

/** The text between two separators, without filler. */
export interface Phrase {
  segments: Segment[];
  /** A prefix (`no`) negates the phrase's first food, and a postfix (`빼고`) its last. */
  negation: 'prefix' | 'postfix' | null;
  /** The keyword before it; '' for the first. */
  separator: string;
}

const UNNAMED_FOOD = /^(dessert|snacks?|side|meal|[\u2615\ud83c-\ud83e].*)$/;
const ABBREVIATION = /^(fl|oz|lbs?|tbsps?|tbs|tsps?|pcs?|gr|approx|med|lg|dr|st)$/;

function readTokens(text: string, index: FoodIndex, decimalSeparator: string): Token[] {
  const tokens = tokenize(text, decimalSeparator).filter((token, tokenIndex, allTokens) => {
    const previousText = allTokens[tokenIndex - 1]?.text ?? '\n';
    const isBullet = token.text === '*' && previousText === '\n';
    return !isBullet && !(token.text === '.' && ABBREVIATION.test(previousText));
  });
  return markNames(splitKoreanWords(tokens, index), index);
}

function getAttachment(tokens: Token[], start: number, end: number): AmountSegment['attachment'] {
  const firstKeyword = getKeyword(tokens[start]);
  const isBracketed = /[([]/.test(getKeyword(tokens[start - 1])) && /[)\]]/.test(getKeyword(tokens[end]));
  if (isBracketed || /^[x×*]$/.test(firstKeyword) || /[가-힣]/.test(getKeyword(tokens[end - 1])))
    return 'previous';
  const isArticle = ARTICLES.has(firstKeyword) || ARTICLES.has(getKeyword(tokens[end - 1]));
  return isArticle || getKeyword(tokens[end]) === 'of' ? 'next' : null;
}

/** A unit word without a number is part of the name in `spring roll` and `whole wheat bread`. */
function isPartOfName(tokens: Token[], start: number, reading: AmountReading, phrase: Phrase): boolean {
  if (reading.end > start + 1 || !findUnit(getKeyword(tokens[start]))) return false;
  if (getKeyword(tokens[reading.end]) === 'of') return false;
  return phrase.segments.length > 0 || reading.value.unit === 'whole';
}

function isSeparator(tokens: Token[], index: number): boolean {
  const [previousToken, token, nextToken] = [tokens[index - 1], tokens[index], tokens[index + 1]];
  const keyword = getKeyword(token);
  // `100g/3.5oz` is one amount in two units.
  if (keyword === '/' && findUnit(getKeyword(previousToken)) && tokens[index + 2]?.text === 'oz')
    return false;
  if (
    [CONJUNCTIONS, DISJUNCTIONS, PUNCTUATION, NEGATIONS, POSTFIX_NEGATIONS].some((words) =>
      words.has(keyword),
    )
  )
    return true;
  const isSpacedDash = DASHES.has(keyword) && previousToken?.end !== token?.start;
  return (isSpacedDash || keyword === ':') && nextToken?.type !== 'number';
}

/** `dessert` and `🍰` are a food in `toast and dessert`, but not in `pie for dessert`, `Dessert: pie` or `pie 🍰`. */
function isUnnamedFood(tokens: Token[], index: number, phrase: Phrase): boolean {
  const nextKeyword = tokens[index + 1]?.text ?? '.';
  const isHeading = nextKeyword === '\n' && ['', '\n'].includes(phrase.separator);
  return (
    UNNAMED_FOOD.test(getKeyword(tokens[index])) &&
    (CONJUNCTIONS.has(nextKeyword) || PUNCTUATION.has(nextKeyword)) &&
    !isHeading &&
    !/\b(for|as|the)( a| my)?$/.test(joinTokens(tokens.slice(0, index))) &&
    phrase.segments.every(({ type }) => type === 'amount')
  );
}

function startPhrase(separator: string, nextKeyword: string, previous: Phrase): Phrase {
  const continuesPrevious =
    DISJUNCTIONS.has(separator) || (CONJUNCTIONS.has(separator) && previous.segments.length === 0);
  const isNegated = NEGATIONS.has(separator) || (previous.negation === 'prefix' && continuesPrevious);
  return { segments: [], negation: isNegated && !HEDGES.has(nextKeyword) ? 'prefix' : null, separator };
}

/** `without` covers `cheese and onions`, but an amount starts a new food: `without cheese and a banana`. */
function extendNegations(phrases: Phrase[]): Phrase[] {
  return phrases.map((phrase, phraseIndex) => {
    const previous = phrases[phraseIndex - 1];
    const followsWithout = previous?.separator === 'without' && previous.negation === 'prefix';
    const hasAmount = phrase.segments.some(({ type }) => type === 'amount');
    return followsWithout && phrase.separator === 'and' && !hasAmount
      ? { ...phrase, negation: 'prefix' }
      : phrase;
  });
}

export function splitPhrases(text: string, index: FoodIndex, decimalSeparator: string): Phrase[] {
  const tokens = readTokens(text, index, decimalSeparator);
  let phrase: Phrase = { segments: [], negation: null, separator: '' };
  const phrases = [phrase];
  let nextIndex = 0;

  tokens.forEach((token, start) => {
    if (start < nextIndex) return;
    const keyword = getKeyword(token);
    const reading = readAmount(tokens, start);
    if (reading && !isPartOfName(tokens, start, reading, phrase)) {
      const { end, ...amount } = reading;
      const attachment = getAttachment(tokens, start, end);
      phrase.segments.push({ ...amount, type: 'amount', tokens: tokens.slice(start, end), attachment });
      nextIndex = end;
    } else if (isSeparator(tokens, start) || (keyword === ')' && phrase.negation)) {
      if (POSTFIX_NEGATIONS.has(keyword)) phrase.negation = 'postfix';
      phrase = startPhrase(keyword, getKeyword(tokens[start + 1]), phrase);
      phrases.push(phrase);
    } else if (
      (token.type !== 'symbol' && !FILLER_WORDS.has(keyword) && !ARTICLES.has(keyword)) ||
      isUnnamedFood(tokens, start, phrase)
    ) {
      const lastSegment = phrase.segments.at(-1);
      if (lastSegment?.type === 'words') lastSegment.tokens.push(token);
      else phrase.segments.push({ type: 'words', tokens: [token] });
    }
  });
  return extendNegations(phrases.filter(({ segments }) => segments.length > 0));
}
