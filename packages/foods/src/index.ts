export * from './food-row.ts';
export * from './normalize-search-text.ts';
export * from './search/food-index.ts';
