import type { FoodRow } from '../food-row.ts';
import type { FoodIndex } from '../search/food-index.ts';
import { getWordStem, splitSearchWords } from '../search/search-words.ts';
import { isTypo } from '../search/typos.ts';
import { findRowUnitName } from './convert-amount.ts';
import { createUnitSegment, isDescriptor, type MatchedMention } from './match-mention.ts';
import { joinTokens } from './tokenize.ts';

export interface MealMention<Row> extends MatchedMention<Row> {
  isNegated: boolean;
  /** The keyword between this mention and the previous one; '' when there is none. */
  separator: string;
}

function hasSameWords(description: string, name: string): boolean {
  const words = splitSearchWords(description);
  const nameWords = splitSearchWords(name);
  return (
    words.length === nameWords.length &&
    words.every((word) =>
      nameWords.some((nameWord) => getWordStem(word) === getWordStem(nameWord) || isTypo(word, nameWord)),
    )
  );
}

/** Returns the one food that two neighbouring mentions name together: `coffee, black`, `chicken 2 thighs`. */
function findJointRow<Row extends FoodRow>(
  first: MealMention<Row>,
  second: MealMention<Row>,
  index: FoodIndex<Row>,
): Row | undefined {
  const repeatsFirst = second.separator === '' && first.amounts.length === 0 && second.amounts.length > 0;
  if (repeatsFirst && index.findByName(joinTokens([...first.words, ...second.words])) === second.row)
    return second.row;
  const isCoordinated = [',', 'and', 'n'].includes(second.separator);
  if (!isCoordinated && first.row && second.row) return undefined;
  const isMatched = first.row?.source === 'catalog' && second.row?.source === 'catalog';
  const amountCount = Math.sign(first.amounts.length) + Math.sign(second.amounts.length);
  if (amountCount === 2 || (isMatched && (amountCount > 0 || second.separator === ','))) return undefined;
  const description = [joinTokens(first.words), second.separator, joinTokens(second.words)].join(' ');
  const row = index.findBestMatch(description);
  if (!row || [...first.words, ...second.words].some(({ type }) => type === 'symbol')) return undefined;
  if (!first.row || !second.row) return row;
  // `chicken and fries` finds `Chicken stir-fry`, but two foods are one only when a name has exactly their words.
  const isFullName = [row.food_name, ...row.aliases].some((name) => hasSameWords(description, name));
  return isFullName && row.source === 'catalog' ? row : undefined;
}

/** Reads the second half of `kitkat, 2 fingers` as an amount in the food's own unit. */
function convertWordToUnit(target: MealMention<FoodRow>, mention: MealMention<FoodRow>): void {
  const [word, ...otherWords] = mention.words;
  const isAmount = mention.amounts.length > 0 && target.amounts.length === 0 && otherWords.length === 0;
  const unit = word && target.row && findRowUnitName(target.row, word.text);
  if (!isAmount || !unit || !['', ','].includes(mention.separator)) return;
  mention.amounts.push(createUnitSegment(unit, word));
  mention.words = [];
}

/** `1 boiled` in `2 fried eggs, 1 boiled` is more food, and must not vanish into the first part. */
function countsAnotherKind(target: MealMention<FoodRow>, { words, amounts }: MealMention<FoodRow>): boolean {
  return (
    target.amounts.length > 0 && words.length > 0 && amounts.some(({ value }) => !value.unit && !value.size)
  );
}

function markShares({ amounts }: MealMention<FoodRow>): void {
  for (const { value } of amounts) {
    if (value.unit === null && value.quantity < 1) value.isShare = true;
  }
}

function mergeAmounts(target: MealMention<FoodRow>, fragment: MealMention<FoodRow>): void {
  const [targetAmount] = target.amounts;
  for (const amount of fragment.amounts) {
    if (targetAmount && fragment.separator === 'and' && joinTokens(amount.tokens) === 'a half') {
      targetAmount.value.quantity += 0.5;
      targetAmount.tokens.push(...amount.tokens);
    } else {
      target.amounts.push(amount);
    }
  }
}

/** Joins each mention that is not a food by itself (`150g`, `grilled`) to the previous food that is not negated. */
export function mergeFragments<Row extends FoodRow>(
  mentions: MealMention<Row>[],
  index: FoodIndex<Row>,
): MealMention<Row>[] {
  const mergedMentions: MealMention<Row>[] = [];
  let target: MealMention<Row> | undefined;
  for (const mention of mentions) {
    if (target) convertWordToUnit(target, mention);
    const isFragment = mention.words.every(isDescriptor) && !(target && countsAnotherKind(target, mention));
    if (isFragment) markShares(mention);
    const isAdjacent = target === mergedMentions.at(-1) && mention.words.length > 0;
    const jointRow = target && isAdjacent ? findJointRow(target, mention, index) : undefined;
    if (target && !mention.isNegated && (isFragment || jointRow)) {
      mergeAmounts(target, mention);
      target.words.push(...mention.words);
      target.row = jointRow ?? target.row;
    } else {
      mergedMentions.push(mention);
      if (!mention.isNegated) target = mention;
    }
  }
  return mergedMentions;
}
