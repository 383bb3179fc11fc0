import type { FoodRow } from '../food-row.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { getMissingWordCost, REQUIRED_WORD_COST } from '../search/word-costs.ts';
import { findRowUnitName } from './convert-amount.ts';
import { precedesWords, type Mention } from './group-mentions.ts';
import { ESSENTIAL_QUALIFIERS, isDishNoun } from './keywords.ts';
import { isPlural } from './mark-names.ts';
import type { AmountSegment } from './split-phrases.ts';
import { joinTokens, type Token } from './tokenize.ts';
import { findUnit, GRAMS_PER_MASS_UNIT } from './units.ts';

export interface MatchedMention<Row> extends Mention {
  row: Row | null;
}

const MAX_NAME_WORD_COUNT = 5;
const IMPLIED_NOUNS = ['bread', 'steak', 'cheese'];
/** The number in `3 egg omelette` counts eggs. */
const EGG_DISH = /^egg .*omelet(te)?$/;

/** Tells whether a word only describes a food, as `grilled` and `homemade` do. */
export function isDescriptor({ text }: Token): boolean {
  return getMissingWordCost(text) < REQUIRED_WORD_COST;
}

export function createUnitSegment(unit: string, token: Token): AmountSegment {
  return {
    type: 'amount',
    value: { quantity: 1, unit, size: null },
    tokens: [token],
    isFactor: false,
    attachment: null,
  };
}

/** Matches `3 garlic cloves` and `2 fingers kitkat`, whose first or last word is a unit of the food. */
function matchWithUnit<Row extends FoodRow>(
  mention: Mention,
  index: FoodIndex<Row>,
): MatchedMention<Row> | null {
  for (const token of [mention.words.at(-1), mention.words[0]]) {
    const words = mention.words.filter((word) => word !== token);
    const row = token && index.findBestMatch(joinTokens(words));
    if (!row) continue;
    const unit = findUnit(token.text) ?? findRowUnitName(row, token.text);
    if (!unit || GRAMS_PER_MASS_UNIT.has(unit)) continue;
    return { words, amounts: [...mention.amounts, createUnitSegment(unit, token)], row };
  }
  return null;
}

function findRow<Row extends FoodRow>(words: Token[], index: FoodIndex<Row>): Row | null {
  const description = joinTokens(words);
  return (
    (words.every(isDescriptor) ? index.findByName(description) : index.findBestMatch(description)) ?? null
  );
}

/** After an amount people leave out the noun: `6 oz sirloin`, `2 slices of rye`. */
function findRowWithImpliedNoun<Row extends FoodRow>(
  { words, amounts }: Mention,
  index: FoodIndex<Row>,
): Row | null {
  if (amounts.length === 0 || words.every(isDescriptor)) return null;
  return IMPLIED_NOUNS.flatMap((noun) => index.findByName(`${joinTokens(words)} ${noun}`) ?? [])[0] ?? null;
}

/** Tells whether `previous` only qualifies `next`: a brand in `Tesco hummus`, a flavour in `mango yogurt`. */
function isQualifier(
  previous: MatchedMention<FoodRow>,
  next: MatchedMention<FoodRow>,
  isFirst: boolean,
): boolean {
  if (previous.row === null) return next.row === null || isFirst || previous.words.every(isDescriptor);
  return !isPlural(joinTokens(previous.words)) && isDishNoun(joinTokens(next.words));
}

/** `pie` alone means `Apple pie`, which cannot stand in for `mushroom pie`. */
function hasOwnFlavour(row: FoodRow, index: FoodIndex): boolean {
  return row.food_name
    .split(' ')
    .slice(0, -1)
    .some((word) => index.findByName(word));
}

/** Splits `eggs toast coffee` at the longest names. Words between names form unmatched mentions. */
function splitAtNames<Row extends FoodRow>(words: Token[], index: FoodIndex<Row>): MatchedMention<Row>[] {
  const mentions: MatchedMention<Row>[] = [];
  for (let start = 0; start < words.length;) {
    const span = words.slice(start, start + MAX_NAME_WORD_COUNT);
    while (span.length > 1 && !index.findByName(joinTokens(span))) span.pop();
    start += span.length;
    const row = findRow(span, index);
    const previous = mentions.at(-1);
    if (previous && isQualifier(previous, { words: span, amounts: [], row }, mentions.length === 1)) {
      previous.words.push(...span);
      previous.row = previous.row && row && hasOwnFlavour(row, index) ? null : row;
    } else {
      mentions.push({ words: span, amounts: [], row });
    }
  }
  return mentions;
}

/** Finds the food of a mention, or its several foods when no separator was typed between them. */
export function matchMention<Row extends FoodRow>(
  mention: Mention,
  index: FoodIndex<Row>,
): MatchedMention<Row>[] {
  const row = findRow(mention.words, index) ?? findRowWithImpliedNoun(mention, index);
  const [firstWord] = mention.words;
  if (
    firstWord &&
    mention.amounts.some(({ value }) => value.quantity > 1) &&
    EGG_DISH.test(joinTokens(mention.words))
  ) {
    const amounts = [...mention.amounts, createUnitSegment('egg', firstWord)];
    return [{ ...mention, amounts, row: findRow(mention.words.slice(1), index) ?? row }];
  }
  if (mention.words.length < 2 || (row && row.source !== 'usda')) return [{ ...mention, row }];
  const mentionWithUnit = matchWithUnit(mention, index);
  if (mentionWithUnit) return [mentionWithUnit];
  if (row || mention.words.some(({ text }) => ESSENTIAL_QUALIFIERS.has(text))) return [{ ...mention, row }];

  const mentions = splitAtNames(mention.words, index);
  const [first, last] = [mentions[0], mentions.at(-1)];
  if (!first || !last) return mentions;
  // The count agrees with the plural: `2 eggs toast`, but `2 salmon bagels`.
  const countsLast =
    mentions.length === 2 && !isPlural(joinTokens(first.words)) && isPlural(joinTokens(last.words));
  for (const amount of mention.amounts) {
    const isLeading = precedesWords(amount, first.words);
    (isLeading && !(countsLast && amount.value.unit === null) ? first : last).amounts.push(amount);
  }
  return mentions;
}
