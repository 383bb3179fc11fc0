import { KCAL_PER_GRAM, MACRO_KEYS, mapMacros, type MacroValues } from '../nutrition/nutrients.ts';

function sumMacros({ carbsG, proteinG, fatG }: MacroValues): number {
  return carbsG + proteinG + fatG;
}

/** Rounds by the largest remainder method, so that the percentages total 100. `values` must have a positive sum. */
export function convertToPercentages(values: MacroValues): MacroValues {
  const total = sumMacros(values);
  const exactPercentages = mapMacros((key) => (values[key] / total) * 100);
  const percentages = mapMacros((key) => Math.floor(exactPercentages[key]));
  const keysByRemainder = [...MACRO_KEYS].sort(
    (first, second) => (exactPercentages[second] % 1) - (exactPercentages[first] % 1),
  );
  for (const key of keysByRemainder.slice(0, 100 - sumMacros(percentages))) percentages[key] += 1;
  return percentages;
}

/** Shares of the macros' own energy, so a food with kcal alone changes none. Null when every macro is 0 g. */
export function calculateMacroPercentages(macroGrams: MacroValues): MacroValues | null {
  if (sumMacros(macroGrams) === 0) return null;
  return convertToPercentages(mapMacros((key) => macroGrams[key] * KCAL_PER_GRAM[key]));
}
