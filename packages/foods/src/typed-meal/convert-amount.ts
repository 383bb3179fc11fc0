import type { PortionUnit } from '@meal-logging/domain';
import type { FoodRow } from '../food-row.ts';
import { createWordSet, getWordStem, splitSearchWords } from '../search/search-words.ts';
import type { TypedAmount } from './read-amount.ts';
import {
  findSize,
  findUnit,
  GRAMS_PER_MASS_UNIT,
  isMeasureUnit,
  MILLILITERS_PER_VOLUME_UNIT,
  type PortionSize,
} from './units.ts';

type PortionedRow = Pick<FoodRow, 'food_name' | 'serving_weight_grams' | 'nf_calories' | 'units'>;

const SIZE_FACTORS: Record<PortionSize, number> = { small: 0.7, medium: 1, large: 1.35 };

/** Typical values for a food that has no such unit of its own. */
const DEFAULT_MILLILITERS = new Map(
  Object.entries({
    glass: 250,
    mug: 300,
    can: 330,
    bottle: 500,
    shot: 44,
    ladle: 120,
    katori: 150,
    splash: 15,
    sip: 15,
    drizzle: 7,
    dollop: 30,
  }),
);
const DEFAULT_GRAMS = new Map(
  Object.entries({
    handful: 30,
    pinch: 1,
    dash: 1,
    sprinkle: 3,
    knob: 12,
    pat: 5,
    bite: 15,
    mouthful: 20,
    sprig: 1,
    leaf: 5,
    cube: 10,
    square: 10,
    clove: 3,
    floret: 12,
    spear: 15,
    chunk: 15,
    rasher: 15,
    strip: 20,
    scoop: 60,
    egg: 55,
  }),
);

/** `a pizza` is the whole of it, but `a cake` is a slice. */
const MAX_SERVINGS_PER_PIECE = 5;

/** Units that are a helping of a food, as opposed to one piece of it. */
const HELPING_UNITS = createWordSet(
  'serving bowl plate handful glass mug can bottle packet bag pot tub carton jar box bunch pinch dash sprinkle',
);

/** Units that stand in for one another, best first. */
const SIMILAR_UNITS = new Map(
  Object.entries({
    packet: ['bag'],
    bag: ['packet'],
    plate: ['bowl'],
    bowl: ['plate'],
    rasher: ['slice', 'strip'],
    strip: ['slice', 'rasher'],
    slice: ['rasher', 'strip', 'wedge'],
    pot: ['tub', 'carton'],
    tub: ['pot', 'carton'],
    stick: ['stalk'],
  }),
);

/** Returns the name that the parser gives to a row's unit: `slice` for `large slice`, `can` for `tin`. */
function getUnitName({ name }: PortionUnit): string {
  const words = splitSearchWords(name);
  const noun = words.find((word) => !findSize(word)) ?? words[0] ?? '';
  return findUnit(words.join('')) ?? findUnit(noun) ?? noun;
}

function findRowUnit(row: PortionedRow, names: readonly string[]): PortionUnit | undefined {
  return names.flatMap((name) =>
    row.units.filter((unit) => getWordStem(getUnitName(unit)) === getWordStem(name)),
  )[0];
}

/** Returns the name of the row's own household unit that `word` spells. */
export function findRowUnitName(row: PortionedRow, word: string): string | undefined {
  const unit = findRowUnit(row, [word]);
  return unit && getUnitName(unit);
}

function getGramsPerMilliliter(row: PortionedRow): number {
  return row.units.find(({ name }) => name === 'ml')?.grams ?? 1;
}

function isPieceUnit(name: string): boolean {
  return !isMeasureUnit(name) && !HELPING_UNITS.has(name) && !DEFAULT_MILLILITERS.has(name);
}

/** Returns the most usual unit that is one piece of the food. */
function findPieceUnit(row: PortionedRow): PortionUnit | undefined {
  return row.units.find((unit) => isPieceUnit(getUnitName(unit)));
}

/** Returns the weight of what a bare count counts: an egg, a whole pizza, a slice of toast. */
function getCountGrams(row: PortionedRow, meansWhole: boolean): number {
  const nameWords = splitSearchWords(row.food_name).reverse();
  const unit = findRowUnit(row, [...nameWords, 'medium', 'whole']);
  const isCounted = unit && (meansWhole || unit.grams <= row.serving_weight_grams * MAX_SERVINGS_PER_PIECE);
  return (isCounted ? unit : findPieceUnit(row))?.grams ?? row.serving_weight_grams;
}

function getUnitGrams({ unit, quantity }: TypedAmount, row: PortionedRow): number {
  if (unit === null) return getCountGrams(row, quantity < 1);
  const rowUnit = findRowUnit(row, [unit, ...(SIMILAR_UNITS.get(unit) ?? [])]);
  if (rowUnit) return rowUnit.grams;
  const milliliters = MILLILITERS_PER_VOLUME_UNIT.get(unit) ?? DEFAULT_MILLILITERS.get(unit);
  if (milliliters) return milliliters * getGramsPerMilliliter(row);
  if (unit === 'whole') return getCountGrams(row, true);
  const pieceUnit = findUnit(unit) && isPieceUnit(unit) ? findPieceUnit(row) : undefined;
  return DEFAULT_GRAMS.get(unit) ?? pieceUnit?.grams ?? row.serving_weight_grams;
}

function getSizedUnitGrams(amount: TypedAmount, row: PortionedRow): number {
  const { unit, size, isShare } = amount;
  if (isShare) return Math.max(getCountGrams(row, false), row.serving_weight_grams);
  const unitGrams = getUnitGrams(amount, row);
  if (size === null) return unitGrams;
  const sizedNames = unit === null || unit === 'serving' ? [size, `${size} serving`] : [`${size} ${unit}`];
  return row.units.find(({ name }) => sizedNames.includes(name))?.grams ?? unitGrams * SIZE_FACTORS[size];
}

function roundGrams(grams: number): number {
  return Math.round(grams * 10) / 10;
}

/** Returns the grams of an amount typed as a weight, and null for any other amount. */
export function getTypedWeight({ quantity, unit }: TypedAmount): number | null {
  const unitGrams = GRAMS_PER_MASS_UNIT.get(unit ?? '');
  return unitGrams === undefined ? null : roundGrams(quantity * unitGrams);
}

function calculateGrams(amount: TypedAmount, row: PortionedRow): number {
  if (amount.unit === 'kcal') {
    return row.serving_weight_grams * (row.nf_calories > 0 ? amount.quantity / row.nf_calories : 1);
  }
  const grams = getTypedWeight(amount) ?? amount.quantity * getSizedUnitGrams(amount, row);
  if (!amount.pieces) return grams;
  // `2 eggs (100 g)` gives the total and `2 cans (330 ml)` gives each: take the reading nearer the usual weight.
  const multipliedGrams = grams * amount.pieces.quantity;
  const usualGrams = calculateGrams(amount.pieces, row);
  const getDeviation = (candidate: number): number => Math.abs(Math.log(candidate / usualGrams));
  return getDeviation(multipliedGrams) < getDeviation(grams) ? multipliedGrams : grams;
}

/** Uses the food's own household units first. The result is rounded to 0.1 g and never clamped. */
export function convertAmountToGrams(amount: TypedAmount, row: PortionedRow): number {
  return roundGrams(calculateGrams(amount, row));
}
