import { MAX_NOTE_LENGTH } from '@meal-logging/domain';
import { normalizeSearchText } from '../normalize-search-text.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { getMentionAmount } from './group-mentions.ts';
import { ARTICLES } from './keywords.ts';
import type { TypedAmount } from './read-amount.ts';
import { splitPhrases, type AmountSegment, type Segment } from './split-phrases.ts';
import { joinTokens, sliceTypedText } from './tokenize.ts';
import { isUnitPrefix } from './units.ts';

export interface QueryAndAmount {
  query: string;
  amount: TypedAmount | null;
}

function isAmount(segment: Segment): segment is AmountSegment {
  return segment.type === 'amount';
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
  if (text.length > MAX_NOTE_LENGTH) return wholeQuery;
  const listSegments = (phraseText: string): Segment[] =>
    splitPhrases(phraseText, index, decimalSeparator).flatMap((phrase) => phrase.segments);
  const segments = listSegments(text);
  if (!segments.some(isAmount) || isNamePrefix(text, index)) return wholeQuery;

  // The last word may be unfinished. It starts a name in `2 pot`, a unit in `toast 2 sl`, and either in `chicken a`.
  if (segments.every(isAmount)) {
    const [, amountText = '', query = ''] = /^(.+)\s(\D\S*)$/.exec(text) ?? [];
    const amount = getMentionAmount({ words: [], amounts: listSegments(amountText).filter(isAmount) });
    return amount ? { query, amount } : wholeQuery;
  }
  const lastText = joinTokens(segments.at(-1)?.tokens ?? []);
  const followsAmount = segments.length > 2 && segments.at(-2)?.type === 'amount';
  if (ARTICLES.has(lastText) || (followsAmount && isUnitPrefix(lastText))) segments.pop();

  const words = segments.flatMap((segment) => (isAmount(segment) ? [] : segment.tokens));
  const amounts = segments.filter(isAmount);
  if (words.length === 0 || amounts.length === 0) return wholeQuery;

  const textWithoutAmounts = amounts
    .flatMap(({ tokens }) => tokens)
    .reduce((rest, { start, end }) => rest.slice(0, start).padEnd(end) + rest.slice(end), text);
  return {
    query: sliceTypedText(textWithoutAmounts, words).replace(/\s+/g, ' '),
    amount: getMentionAmount({ words, amounts }),
  };
}
