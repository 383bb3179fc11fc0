import { normalizeSearchText } from '../normalize-search-text.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { getMentionAmount } from './group-mentions.ts';
import { ARTICLES } from './keywords.ts';
import { MAX_TYPED_MEAL_LENGTH } from './parse-typed-meal.ts';
import type { TypedAmount } from './read-amount.ts';
import { splitPhrases } from './split-phrases.ts';
import { joinTokens, sliceTypedText } from './tokenize.ts';
import { isUnitPrefix } from './units.ts';

export interface QueryAndAmount {
  query: string;
  amount: TypedAmount | null;
}

/** Tells whether the text is a name that is still being typed, such as `pound ca` or `7u`. */
function isNamePrefix(text: string, index: FoodIndex): boolean {
  const prefix = normalizeSearchText(text);
  return index
    .search(text, 1)
    .some((row) =>
      [row.food_name, ...row.aliases].some((name) => normalizeSearchText(name).startsWith(prefix)),
    );
}

/** Splits the text of a search box: `chicken 150g` gives the query `chicken` and 150 g. */
export function splitQueryAndAmount(
  text: string,
  index: FoodIndex,
  decimalSeparator: string = '.',
): QueryAndAmount {
  const wholeQuery = { query: text.trim(), amount: null };
  if (text.length > MAX_TYPED_MEAL_LENGTH) return wholeQuery;
  const segments = splitPhrases(text, index, decimalSeparator).flatMap((phrase) => phrase.segments);
  // The last word may be unfinished: `a` in `chicken a`, `sl` in `toast 2 sl`.
  const lastText = joinTokens(segments.at(-1)?.tokens ?? []);
  if (ARTICLES.has(lastText) || (segments.length > 2 && isUnitPrefix(lastText))) segments.pop();

  const words = segments.flatMap((segment) => (segment.type === 'words' ? segment.tokens : []));
  const amounts = segments.filter((segment) => segment.type === 'amount');
  if (words.length === 0 || amounts.length === 0 || isNamePrefix(text, index)) return wholeQuery;

  const textWithoutAmounts = amounts
    .flatMap(({ tokens }) => tokens)
    .reduce((rest, { start, end }) => rest.slice(0, start).padEnd(end) + rest.slice(end), text);
  return {
    query: sliceTypedText(textWithoutAmounts, words).replace(/\s+/g, ' '),
    amount: getMentionAmount({ words, amounts }),
  };
}
