export * from './food-row.ts';
export { normalizeSearchText } from './normalize-search-text.ts';
export * from './search/food-index.ts';
export { convertAmountToGrams } from './typed-meal/convert-amount.ts';
export * from './typed-meal/parse-typed-meal.ts';
export type { TypedAmount } from './typed-meal/read-amount.ts';
export * from './typed-meal/split-query-and-amount.ts';
export { isMeasureUnit } from './typed-meal/units.ts';
