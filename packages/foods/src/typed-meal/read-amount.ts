import { ARTICLES, DASHES, FILLER_WORDS, MULTIPLIER_WORDS, NEGATIONS, NUMBER_WORDS } from './keywords.ts';
import { getKeyword, type Token } from './tokenize.ts';
import { findSize, findUnit, type PortionSize } from './units.ts';

export interface TypedAmount {
  quantity: number;
  /** A singular unit name such as `g`, `ml`, `cup`, `slice` or `serving`. Null for a count: `2 eggs`, `half`. */
  unit: string | null;
  size: PortionSize | null;
  /** A count typed beside a measure, which may be of each piece or of all: `2 cans of cola (330 ml)`. */
  pieces?: TypedAmount;
  /** A fraction of all that was served, not of one piece: `sushi, I ate half`. */
  isShare?: boolean;
}

/** A value, and the index of the first token after it. */
interface Reading<Value> {
  value: Value;
  end: number;
}

export interface AmountReading extends Reading<TypedAmount> {
  /** Typed as `x2`, `2x` or `150g each`, so it multiplies another amount of the same food. */
  isFactor: boolean;
}

/** `2 rolls` is a food, and `2 rolls of sushi` is an amount. */
const FOOD_OR_UNIT = /^(roll|wedge)s?$/;
const TIMES_SIGNS = new Set(['x', '×', '*']);
const RANGE_WORDS = new Set([...DASHES, 'to', 'or']);
const PARTITIVE_WORDS = new Set(['of', 'the', '-', ...ARTICLES]);

function skipKeywords(tokens: Token[], start: number, keywords: Iterable<string>): number {
  const keywordSet = new Set(keywords);
  let end = start;
  while (keywordSet.has(getKeyword(tokens[end]))) end += 1;
  return end;
}

/** Reads `2`, `two`, `a`, `half`, `a couple`, `three quarters` or `half a dozen`. */
function readProduct(tokens: Token[], start: number): Reading<number> | null {
  const keyword = getKeyword(tokens[start]);
  let value = ARTICLES.has(keyword)
    ? 1
    : (tokens[start]?.value ?? NUMBER_WORDS.get(keyword) ?? MULTIPLIER_WORDS.get(keyword));
  if (value === undefined) return null;
  let end = start + 1;
  for (;;) {
    const index = skipKeywords(tokens, end, value < 1 ? PARTITIVE_WORDS : ['-']);
    const multiplier = MULTIPLIER_WORDS.get(getKeyword(tokens[index]));
    if (multiplier === undefined) return { value, end };
    value *= multiplier;
    end = index + 1;
  }
}

/** Also reads sums (`1 1/2`, `one and a half`, `twenty five`) and ranges (`2-3`, as their middle). */
function readQuantity(tokens: Token[], start: number): Reading<number> | null {
  const first = readProduct(tokens, start);
  if (!first) return null;
  const isArticle = first.end === start + 1 && ARTICLES.has(getKeyword(tokens[start]));
  // The article counts nothing in `a bit of pizza` and `as a snack`.
  if (isArticle)
    return FILLER_WORDS.has(getKeyword(tokens[first.end]))
      ? null
      : (readQuantity(tokens, first.end) ?? first);

  const addendStart = skipKeywords(tokens, first.end, ['and', '-']);
  const isSpelled = tokens[start]?.type === 'word' && NUMBER_WORDS.has(getKeyword(tokens[addendStart]));
  const addend = readQuantity(tokens, addendStart);
  const addendLimit = isSpelled && first.value >= 20 ? first.value : 1;
  // The fraction belongs to the next food in `eggs 2 and half a banana`.
  const startsNextFood =
    addend !== null && addendStart > first.end && ARTICLES.has(getKeyword(tokens[addend.end]));
  if (addend && !startsNextFood && Number.isInteger(first.value) && addend.value < addendLimit) {
    return { value: first.value + addend.value, end: addend.end };
  }
  const upperBound = RANGE_WORDS.has(getKeyword(tokens[first.end]))
    ? readProduct(tokens, first.end + 1)
    : null;
  const isRange = upperBound && upperBound.value > first.value && upperBound.value <= first.value * 4;
  return isRange ? { value: (first.value + upperBound.value) / 2, end: upperBound.end } : first;
}

function readSize(tokens: Token[], start: number): Reading<PortionSize> | null {
  const index = skipKeywords(tokens, start, ['extra', 'very']);
  const value = findSize(getKeyword(tokens[index]));
  return value ? { value, end: index + 1 } : null;
}

function readUnit(tokens: Token[], start: number): Reading<string> | null {
  const index = skipKeywords(tokens, start, ['fl', 'fluid', 'level', 'full']);
  const spoonUnit =
    /^spoon/.test(getKeyword(tokens[index + 1])) && tokens[index] && findUnit(`${tokens[index].text}spoon`);
  if (spoonUnit) return { value: spoonUnit, end: index + 2 };
  const unit = findUnit(getKeyword(tokens[index]));
  if (!unit || FOOD_OR_UNIT.test(getKeyword(tokens[index]))) return null;
  if (unit === 'whole') return readUnit(tokens, index + 1) ?? { value: unit, end: index + 1 };
  return { value: unit === 'oz' && index > start ? 'fl oz' : unit, end: index + 1 };
}

/** Any word between a quantity and `of` is a unit: `2 punnets of strawberries`. */
function readUnlistedUnit(tokens: Token[], start: number): Reading<string> | null {
  const token = tokens[start];
  const isUnit =
    token?.type === 'word' && !FILLER_WORDS.has(token.text) && getKeyword(tokens[start + 1]) === 'of';
  return isUnit && !NEGATIONS.has(token.text)
    ? { value: token.text.replace(/s$/, ''), end: start + 1 }
    : null;
}

/** Reads the fraction that follows a unit in `a cup and a half` and `한 개 반`. */
function readTrailingHalf(tokens: Token[], start: number): Reading<number> | null {
  const keywords = tokens.slice(start, start + 3).map(getKeyword);
  if (keywords[0] === '반') return { value: 0.5, end: start + 1 };
  return keywords.join(' ') === 'and a half' && !readUnit(tokens, start + 3)
    ? { value: 0.5, end: start + 3 }
    : null;
}

/** Reads a quantity, a size and a unit at `start`. Each is optional; returns null when all are absent. */
export function readAmount(tokens: Token[], start: number): AmountReading | null {
  const hasLeadingSign = TIMES_SIGNS.has(getKeyword(tokens[start])) && tokens[start + 1]?.type === 'number';
  const quantity = readQuantity(tokens, hasLeadingSign ? start + 1 : start);
  let end = quantity?.end ?? start;
  const hasTrailingSign = quantity !== null && !hasLeadingSign && TIMES_SIGNS.has(getKeyword(tokens[end]));
  if (hasTrailingSign) end += 1;

  const sizeStart = quantity
    ? skipKeywords(tokens, end, quantity.value < 1 ? PARTITIVE_WORDS : ['of', '-'])
    : end;
  const size = readSize(tokens, sizeStart);
  const unitStart = size?.end ?? sizeStart;
  const unit = readUnit(tokens, unitStart) ?? (quantity && readUnlistedUnit(tokens, unitStart));
  if (!quantity && !size && !unit) return null;

  const half = unit && readTrailingHalf(tokens, unit.end);
  end = half?.end ?? unit?.end ?? size?.end ?? (quantity && quantity.value < 1 ? sizeStart : end);
  const hasSign = hasLeadingSign || hasTrailingSign;
  return {
    value: {
      quantity: (quantity?.value ?? 1) + (half?.value ?? 0),
      unit: unit?.value ?? null,
      size: size?.value ?? null,
    },
    end,
    isFactor: hasSign || getKeyword(tokens[end]) === 'each',
  };
}
