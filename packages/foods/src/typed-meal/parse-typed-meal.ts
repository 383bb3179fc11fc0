import { MAX_GRAMS, MIN_GRAMS } from '@meal-logging/domain';
import type { FoodRow } from '../food-row.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { convertAmountToGrams, getTypedWeight } from './convert-amount.ts';
import { getMentionAmount, groupMentions } from './group-mentions.ts';
import { isDescriptor, matchMention, type MatchedMention } from './match-mention.ts';
import type { TypedAmount } from './read-amount.ts';
import { splitPhrases } from './split-phrases.ts';
import { joinTokens, sliceTypedText } from './tokenize.ts';

export const MAX_TYPED_MEAL_LENGTH = 500;

export interface TypedMealPart<Row extends FoodRow = FoodRow> {
  /** The part as typed, with its amount. */
  text: string;
  /** The part as typed, without its amount. Empty for an amount that belongs to no food. */
  query: string;
  /** Null when no food matches. */
  row: Row | null;
  amount: TypedAmount | null;
  hasAmount: boolean;
  /** The typical serving when no amount was typed. Null without a row, unless a weight was typed. */
  grams: number | null;
  /** `grams` is outside MIN_GRAMS to MAX_GRAMS, or the number is malformed. The part must not be saved as it is. */
  isOutOfRange: boolean;
  /** The text says that this food was not eaten: `no rice`, `without cheese`. */
  isNegated: boolean;
}

interface MealMention<Row> extends MatchedMention<Row> {
  isNegated: boolean;
}

function mergeFragments<Row extends FoodRow>(
  mentions: MealMention<Row>[],
  index: FoodIndex<Row>,
): MealMention<Row>[] {
  const mergedMentions: MealMention<Row>[] = [];
  for (const mention of mentions) {
    const previous = mergedMentions.filter(({ isNegated }) => !isNegated).at(-1);
    if (previous && !mention.isNegated && mention.words.every(isDescriptor)) {
      previous.amounts.push(...mention.amounts);
      previous.words.push(...mention.words);
      if (mention.words.length > 0)
        previous.row = index.findBestMatch(joinTokens(previous.words)) ?? previous.row;
    } else {
      mergedMentions.push(mention);
    }
  }
  return mergedMentions;
}

function createPart<Row extends FoodRow>(mention: MealMention<Row>, text: string): TypedMealPart<Row> {
  const { row, words, amounts, isNegated } = mention;
  const amount = getMentionAmount(mention);
  const typedGrams = amount && (row ? convertAmountToGrams(amount, row) : getTypedWeight(amount));
  const grams = typedGrams ?? row?.serving_weight_grams ?? null;
  return {
    text: sliceTypedText(text, [...words, ...amounts.flatMap(({ tokens }) => tokens)]),
    query: sliceTypedText(text, words),
    row,
    amount,
    hasAmount: amount !== null,
    grams: Number.isFinite(grams) ? grams : null,
    isOutOfRange: grams !== null && !(grams >= MIN_GRAMS && grams <= MAX_GRAMS),
    isNegated,
  };
}

/**
 * Returns one part for each food in `text`, in order. `decimalSeparator` is the locale's, and decides only
 * numbers such as `1,500`. Throws a RangeError when `text` is longer than MAX_TYPED_MEAL_LENGTH.
 */
export function parseTypedMeal<Row extends FoodRow>(
  text: string,
  index: FoodIndex<Row>,
  decimalSeparator: string = '.',
): TypedMealPart<Row>[] {
  if (text.length > MAX_TYPED_MEAL_LENGTH) {
    throw new RangeError(
      `text must have at most ${MAX_TYPED_MEAL_LENGTH} characters, received ${text.length}`,
    );
  }
  const mentions = splitPhrases(text, index, decimalSeparator).flatMap(({ segments, isNegated }) =>
    groupMentions(segments)
      .flatMap((mention) => matchMention(mention, index))
      .map((mention) => ({ ...mention, isNegated })),
  );
  return mergeFragments(mentions, index).map((mention) => createPart(mention, text));
}
