import { isPlural } from './mark-names.ts';
import type { TypedAmount } from './read-amount.ts';
import type { AmountSegment, Segment } from './split-phrases.ts';
import { joinTokens, type Token } from './tokenize.ts';
import { GRAMS_PER_MASS_UNIT, isMeasureUnit } from './units.ts';

/** The words of one food and the amounts typed for it. Either list may be empty. */
export interface Mention {
  words: Token[];
  amounts: AmountSegment[];
}

/** A bare number from here on is a weight in `rice 150` and `150 chicken`. */
const MIN_IMPLICIT_GRAMS = 25;

function belongsToPrevious(amount: AmountSegment, mention: Mention, laterSegments: Segment[]): boolean {
  if (mention.words.length === 0 || laterSegments.every(({ type }) => type === 'amount')) return true;
  if (amount.attachment) return amount.attachment === 'previous';
  if (laterSegments[0]?.type === 'amount') return !amount.isFactor;
  if (mention.amounts.length > 0) return false;
  // Between two foods: `eggs 2 toast 1` and `rice 200g chicken`, but `coffee 2 eggs`.
  return laterSegments.at(-1)?.type === 'amount' || GRAMS_PER_MASS_UNIT.has(amount.value.unit ?? '');
}

/** Gives each amount of a phrase to the food before or after it. */
export function groupMentions(segments: Segment[]): Mention[] {
  let mention: Mention = { words: [], amounts: [] };
  const mentions = [mention];
  segments.forEach((segment, index) => {
    const continuesMention =
      segment.type === 'words'
        ? mention.words.length === 0
        : belongsToPrevious(segment, mention, segments.slice(index + 1));
    if (!continuesMention) {
      mention = { words: [], amounts: [] };
      mentions.push(mention);
    }
    if (segment.type === 'words') mention.words = segment.tokens;
    else mention.amounts.push(segment);
  });
  return mentions;
}

/** Orders amounts by how exactly they give a weight. */
function getPrecision({ unit }: TypedAmount): number {
  if (GRAMS_PER_MASS_UNIT.has(unit ?? '')) return 4;
  if (isMeasureUnit(unit)) return unit === 'cup' ? 2 : 3;
  return unit === 'kcal' ? 1 : 0;
}

function combineAmounts(first: TypedAmount, second: TypedAmount, isProduct: boolean): TypedAmount {
  if (first.unit === 'lb' && second.unit === 'oz')
    return { ...second, quantity: first.quantity * 16 + second.quantity };
  const [measure, count] = getPrecision(second) > getPrecision(first) ? [second, first] : [first, second];
  const areCounts = getPrecision(measure) === 0;
  // A second count picks from the first: `3 slices of toast, 2 with jam`.
  if (areCounts && !isProduct && first.quantity > 1 && second.quantity > 1) return first;
  if (areCounts || isProduct || second.isShare) {
    return {
      quantity: first.quantity * second.quantity,
      unit: measure.unit ?? count.unit,
      size: areCounts ? (first.size ?? second.size) : measure.size,
    };
  }
  const isRestatement = count.quantity === 1 || getPrecision(count) > 0;
  return isRestatement ? measure : { ...measure, pieces: count };
}

/** Tells whether the amount was typed before the words. */
export function precedesWords({ tokens }: AmountSegment, words: Token[]): boolean {
  return (tokens[0]?.start ?? 0) < (words[0]?.start ?? 0);
}

/** Combines the amounts of a mention, as in `2 x 150g` and `1 cup (240 ml)`. */
export function getMentionAmount({ words, amounts }: Mention): TypedAmount | null {
  const [first, second] = amounts;
  if (!first) return null;
  const countsMeasures = first.value.unit === null && second !== undefined && precedesWords(second, words);
  const isProduct = countsMeasures || amounts.some(({ isFactor }) => isFactor);
  const amount = amounts
    .map(({ value }) => value)
    .reduce((left, right) => combineAmounts(left, right, isProduct));
  if (amount.unit !== null || amount.isShare || words.length === 0 || isProduct) return amount;
  const hasPluralName = isPlural(joinTokens(words));
  const isCount = hasPluralName && precedesWords(first, words);
  if (amount.quantity >= MIN_IMPLICIT_GRAMS && !isCount) return { ...amount, unit: 'g' };
  // `large fries` and `half the grapes` do not count pieces.
  return amount.quantity <= 1 && hasPluralName ? { ...amount, unit: 'serving' } : amount;
}
