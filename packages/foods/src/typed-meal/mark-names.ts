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
import { joinTokens, type Token } from './tokenize.ts';
import { findSize, findUnit, isMeasureUnit } from './units.ts';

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

/** `milk, chocolate` and `beans and rice` are lists although USDA rows have those names; `Rice, white` is not. */
function isList(span: Token[], row: FoodRow, index: FoodIndex): boolean {
  const separators = span.filter(({ text }) => PUNCTUATION.has(text) || text === '+' || text === '/');
  if (!separators.every(({ text }) => row.food_name.includes(text))) return true;
  const segments = joinTokens(span).split(/,| and | with /);
  return (
    row.source === 'usda' && segments.every((segment) => index.findByName(segment)?.source === 'catalog')
  );
}

function isName(span: Token[], previousToken: Token | undefined, index: FoodIndex): boolean {
  const [firstToken, secondToken] = span;
  const lastToken = span.at(-1);
  if (!firstToken || !secondToken || firstToken.type === 'symbol' || ARTICLES.has(firstToken.text))
    return false;
  if (lastToken?.type === 'symbol' || !span.some(isKeyword)) return false;
  const row = index.findByName(joinTokens(span));
  if (!row || isList(span, row, index)) return false;
  const count = previousToken?.value ?? NUMBER_WORDS.get(previousToken?.text ?? '');
  if (count === undefined) return true;
  // The number belongs to the first word in `2 cups noodles` and in `2 eggs and bacon`.
  const isCounted = isPlural(firstToken.text) && CONJUNCTIONS.has(secondToken.text);
  return !isCounted && !isMeasureUnit(findUnit(firstToken.text));
}

/** Joins each name that holds a keyword (`mac and cheese`, `7up`, `pound cake`) into one token. */
export function markNames(tokens: Token[], index: FoodIndex): Token[] {
  const markedTokens: Token[] = [];
  let nextIndex = 0;
  tokens.forEach((token, start) => {
    if (start < nextIndex) return;
    const span = tokens.slice(start, start + MAX_NAME_TOKEN_COUNT);
    while (span.length > 1 && !isName(span, tokens[start - 1], index)) span.pop();
    const end = span.at(-1)?.end ?? token.end;
    markedTokens.push(
      span.length > 1 ? { type: 'name', text: joinTokens(span), start: token.start, end } : token,
    );
    nextIndex = start + span.length;
  });
  return markedTokens;
}
