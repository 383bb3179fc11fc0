import { isPlural } from './mark-names.ts';
import type { TypedAmount } from './read-amount.ts';
import type { AmountSegment, Segment } from './split-phrases.ts';
import type { Token } from './tokenize.ts';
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

function combineAmounts(first: TypedAmount, second: TypedAmount, isFactor: boolean): TypedAmount {
  if (first.unit === 'lb' && second.unit === 'oz')
    return { ...second, quantity: first.quantity * 16 + second.quantity };
  const [measure, count] = getPrecision(second) > getPrecision(first) ? [second, first] : [first, second];
  if (isFactor || getPrecision(measure) === 0) {
    return {
      quantity: first.quantity * second.quantity,
      unit: measure.unit ?? count.unit,
      size: first.size ?? second.size,
    };
  }
  return count.quantity === 1 || getPrecision(count) > 2 || count.unit === 'kcal'
    ? measure
    : { ...measure, pieces: count };
}

/** Combines the amounts of a mention, as in `2 x 150g` and `1 cup (240 ml)`. */
export function getMentionAmount({ words, amounts }: Mention): TypedAmount | null {
  if (amounts.length === 0) return null;
  const hasFactor = amounts.some(({ isFactor }) => isFactor);
  const amount = amounts
    .map(({ value }) => value)
    .reduce((first, second) => combineAmounts(first, second, hasFactor));
  const lastWord = words.at(-1);
  if (amount.unit !== null || !lastWord || hasFactor) return amount;
  const followsName = (amounts[0]?.tokens[0]?.start ?? 0) > lastWord.start;
  if (amount.quantity >= MIN_IMPLICIT_GRAMS && (followsName || !isPlural(lastWord.text)))
    return { ...amount, unit: 'g' };
  // `large fries` and `half the grapes` do not count pieces.
  return amount.quantity <= 1 && isPlural(lastWord.text) ? { ...amount, unit: 'serving' } : amount;
}
