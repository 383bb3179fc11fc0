export { readFoodRows } from './read-table.ts';
