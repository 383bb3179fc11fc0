import { MAX_GRAMS, MAX_NOTE_LENGTH, MIN_GRAMS } from '@meal-logging/domain';
import type { FoodRow } from '../food-row.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { convertAmountToGrams, getTypedWeight } from './convert-amount.ts';
import { getMentionAmount, groupMentions, type Mention } from './group-mentions.ts';
import { isDishNoun } from './keywords.ts';
import { matchMention } from './match-mention.ts';
import { mergeFragments, type MealMention } from './merge-fragments.ts';
import type { TypedAmount } from './read-amount.ts';
import { splitPhrases, type Phrase } from './split-phrases.ts';
import { joinTokens, sliceTypedText } from './tokenize.ts';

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

const SERVED_WITH_FRIES =
  /burger|\b(steak|sausage|egg|pie|chicken|fish|cod|kebab)s?\b(?!.*\b(sandwich|wrap|salad|taco|burrito))/i;

function listMentions<Row extends FoodRow>(
  { segments, negation, separator }: Phrase,
  index: FoodIndex<Row>,
): MealMention<Row>[] {
  const mentions = groupMentions(segments).flatMap((mention) => matchMention(mention, index));
  const negatedMention = negation && mentions.at(negation === 'prefix' ? 0 : -1);
  return mentions.map((mention) => ({
    ...mention,
    isNegated: mention === negatedMention,
    separator: mention === mentions[0] ? separator : '',
  }));
}

/** `chips` are crisps by themselves or beside a sandwich, and fries in `burger and chips`. */
function resolveChips<Row extends FoodRow>(
  mentions: MealMention<Row>[],
  index: FoodIndex<Row>,
): MealMention<Row>[] {
  return mentions.map((mention, mentionIndex) => {
    const previousName = mentions[mentionIndex - 1]?.row?.food_name ?? '';
    const meansFries = joinTokens(mention.words) === 'chips' && SERVED_WITH_FRIES.test(previousName);
    return meansFries ? { ...mention, row: index.findByName('fries') ?? mention.row } : mention;
  });
}

/** A USDA row without portions takes those of its kind of dish: `turtle soup` is served like `soup`. */
function getPortionRow(row: FoodRow, { words }: Mention, index: FoodIndex): FoodRow {
  const noun = words.at(-1)?.text ?? '';
  const lacksPortions = row.source === 'usda' && row.units.length === 0;
  return (lacksPortions && isDishNoun(noun) ? index.findByName(noun) : undefined) ?? row;
}

/** Milk without an amount is a glass by itself, and a splash in `tea with milk`. */
function getDefaultGrams(row: FoodRow, separator: string, previousRow: FoodRow | null | undefined): number {
  const isInDrink =
    ['with', 'w'].includes(separator) &&
    /\b(coffee|tea|americano|espresso)$/i.test(previousRow?.food_name ?? '');
  const isSplash = isInDrink && /\bmilk$/i.test(row.food_name);
  return isSplash
    ? convertAmountToGrams({ quantity: 1, unit: 'splash', size: null }, row)
    : row.serving_weight_grams;
}

function calculateMentionGrams(
  mention: MealMention<FoodRow>,
  previousRow: FoodRow | null | undefined,
  index: FoodIndex,
): number | null {
  const amount = getMentionAmount(mention);
  if (!mention.row) return amount && getTypedWeight(amount);
  const portionRow = getPortionRow(mention.row, mention, index);
  return amount
    ? convertAmountToGrams(amount, portionRow)
    : getDefaultGrams(portionRow, mention.separator, previousRow);
}

function createPart<Row extends FoodRow>(
  mention: MealMention<Row>,
  grams: number | null,
  text: string,
): TypedMealPart<Row> {
  const { row, words, amounts, isNegated } = mention;
  const amount = getMentionAmount(mention);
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
 * numbers such as `1,500`. Throws a RangeError when `text` is longer than MAX_NOTE_LENGTH.
 */
export function parseTypedMeal<Row extends FoodRow>(
  text: string,
  index: FoodIndex<Row>,
  decimalSeparator: string = '.',
): TypedMealPart<Row>[] {
  if (text.length > MAX_NOTE_LENGTH) {
    throw new RangeError(`text must have at most ${MAX_NOTE_LENGTH} characters, received ${text.length}`);
  }
  const mentions = splitPhrases(text, index, decimalSeparator).flatMap((phrase) =>
    listMentions(phrase, index),
  );
  return resolveChips(mergeFragments(mentions, index), index).map((mention, partIndex, mergedMentions) =>
    createPart(mention, calculateMentionGrams(mention, mergedMentions[partIndex - 1]?.row, index), text),
  );
}
