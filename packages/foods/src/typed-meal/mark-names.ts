import type { FoodRow } from '../food-row.ts';
import type { FoodIndex } from '../search/food-index.ts';
import {
  ARTICLES,
  CONJUNCTIONS,
  FILLER_WORDS,
  MULTIPLIER_WORDS,
  NEGATIONS,
  NUMBER_WORDS,
  PUNCTUATION,
} from './keywords.ts';
import { getKeyword, joinTokens, type Token } from './tokenize.ts';
import { findSize, findUnit, GRAMS_PER_MASS_UNIT, isMeasureUnit } from './units.ts';

const MAX_NAME_TOKEN_COUNT = 16;

export function isPlural(word: string): boolean {
  return /[^su]s$/.test(word);
}

function isKeyword({ type, text }: Token): boolean {
  return (
    type !== 'word' ||
    [ARTICLES, CONJUNCTIONS, FILLER_WORDS, MULTIPLIER_WORDS, NEGATIONS, NUMBER_WORDS].some((words) =>
      words.has(text),
    ) ||
    (findUnit(text) ?? findSize(text)) !== undefined
  );
}

function isCatalogName(text: string, index: FoodIndex): boolean {
  return index.findByName(text)?.source === 'catalog';
}

/** `milk, chocolate` and `beans and rice` are lists although USDA rows have those names; `Rice, white` is not. */
function isList(span: Token[], row: FoodRow, index: FoodIndex): boolean {
  const separators = span.filter(({ text }) => PUNCTUATION.has(text) || text === '+' || text === '/');
  if (!separators.every(({ text }) => row.food_name.includes(text))) return true;
  const text = joinTokens(span);
  return (
    row.source === 'usda' &&
    [...text.matchAll(/,| and | with /g)].some(
      (match) =>
        isCatalogName(text.slice(0, match.index), index) &&
        isCatalogName(text.slice(match.index + match[0].length), index),
    )
  );
}

/** The last word starts another name in `toast with butter beans` and `bowl of cereal with milk`. */
function overlapsNextName(tokens: Token[], start: number, end: number, index: FoodIndex): boolean {
  const nextNameEnd = end + (tokens[start + 1]?.text === 'of' ? 2 : 1);
  const hasConnector = tokens.slice(start, end).some(({ text }) => text === 'of' || CONJUNCTIONS.has(text));
  return (
    hasConnector &&
    tokens[nextNameEnd - 1]?.type === 'word' &&
    isCatalogName(joinTokens(tokens.slice(end - 1, nextNameEnd)), index)
  );
}

/** The amount belongs to the first word alone in `2 cups noodles`, `2 eggs and bacon` and `40g cereal with milk`. */
function isSplitByAmount(previousToken: Token | undefined, span: Token[]): boolean {
  const [firstText = '', secondText = ''] = span.map(({ text }) => text);
  if (!previousToken) return false;
  if (GRAMS_PER_MASS_UNIT.has(findUnit(previousToken.text) ?? ''))
    return span.some(({ text }) => text === 'with');
  if (previousToken.type !== 'number' && !NUMBER_WORDS.has(previousToken.text)) return false;
  return isMeasureUnit(findUnit(firstText)) || (isPlural(firstText) && secondText === 'and');
}

function isName(tokens: Token[], start: number, end: number, index: FoodIndex): boolean {
  const span = tokens.slice(start, end);
  if (span[0]?.type === 'symbol' || span.at(-1)?.type === 'symbol') return false;
  if (ARTICLES.has(getKeyword(span[0])) || !span.some(isKeyword)) return false;
  const row = index.findByName(joinTokens(span));
  if (!row || isList(span, row, index) || overlapsNextName(tokens, start, end, index)) return false;
  return !isSplitByAmount(tokens[start - (tokens[start - 1]?.text === 'of' ? 2 : 1)], span);
}

/** Joins each name that holds a keyword (`mac and cheese`, `7up`, `pound cake`) into one token. */
export function markNames(tokens: Token[], index: FoodIndex): Token[] {
  const markedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, start) => {
    if (start < nextIndex) return;
    const span = tokens.slice(start, start + MAX_NAME_TOKEN_COUNT);
    while (span.length > 1 && !isName(tokens, start, start + span.length, index)) span.pop();
    const end = span.at(-1)?.end ?? token.end;
    markedTokens.push(
      span.length > 1 ? { type: 'name', text: joinTokens(span), start: token.start, end } : token,
    );
    nextIndex = start + span.length;
  });
  return markedTokens;
}
