export * from './food-keys.ts';
export * from './rank-usuals.ts';
export * from './repeat-meal.ts';
