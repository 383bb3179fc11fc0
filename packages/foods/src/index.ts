export * from './food-row.ts';
