import { createFoodIndex, type FoodRow } from '../src/index.ts';
import { loadFoodRows } from '../src/node/index.ts';

const RESULT_COUNT = 5;
const COLUMNS: (keyof FoodRow)[] = [
  'food_name',
  'serving_weight_grams',
  'nf_calories',
  'nf_total_carbohydrate',
  'nf_protein',
  'nf_total_fat',
];

const queries = process.argv.slice(2);
if (queries.length === 0) {
  console.error('Usage: npm run foods:search -- QUERY...');
  process.exit(2);
}

const index = createFoodIndex(await loadFoodRows());
for (const query of queries) console.log(JSON.stringify(index.search(query, RESULT_COUNT), COLUMNS));
