import initSqlJs, { type Database, type SqlValue } from 'sql.js';
import type { CatalogFood, FoodRow } from '../food-row.ts';

// expo-sqlite cannot open an asset in WAL mode on the web. There is no index: readers load every row.
const SCHEMA = `
PRAGMA journal_mode = delete;
CREATE TABLE foods (
  food_name TEXT NOT NULL,
  serving_weight_grams REAL NOT NULL,
  nf_calories REAL NOT NULL,
  nf_total_carbohydrate REAL NOT NULL,
  nf_protein REAL NOT NULL,
  nf_total_fat REAL NOT NULL,
  source TEXT NOT NULL,
  aliases TEXT NOT NULL,
  units TEXT NOT NULL,
  commonness INTEGER NOT NULL
);
CREATE TABLE catalog_details (
  food_name TEXT NOT NULL,
  kind TEXT NOT NULL,
  category TEXT NOT NULL,
  appearance TEXT,
  diet_components TEXT NOT NULL,
  ingredients TEXT NOT NULL,
  served_with TEXT NOT NULL
);`;

function formatGramsByName(items: readonly { name: string; grams: number }[]): string {
  return JSON.stringify(Object.fromEntries(items.map(({ name, grams }) => [name, grams])));
}

function insertRecords(database: Database, table: string, records: SqlValue[][]): void {
  const statement = database.prepare(`INSERT INTO ${table} VALUES (${records[0]?.map(() => '?').join()})`);
  database.run('BEGIN');
  for (const record of records) statement.run(record);
  database.run('COMMIT');
}

/** The same rows give the same bytes, so the committed file changes only when its sources do. */
export async function serializeDatabase(
  catalog: readonly CatalogFood[],
  usdaRows: readonly FoodRow[],
): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  try {
    database.run(SCHEMA);
    const foodRecords = [...catalog, ...usdaRows].map((row) => [
      row.food_name,
      row.serving_weight_grams,
      row.nf_calories,
      row.nf_total_carbohydrate,
      row.nf_protein,
      row.nf_total_fat,
      row.source,
      JSON.stringify(row.aliases),
      formatGramsByName(row.units),
      row.commonness,
    ]);
    const detailRecords = catalog.map((food) => [
      food.food_name,
      food.kind,
      food.category,
      food.appearance,
      JSON.stringify(food.dietComponents),
      formatGramsByName(food.ingredients),
      JSON.stringify(food.servedWith),
    ]);
    insertRecords(database, 'foods', foodRecords);
    insertRecords(database, 'catalog_details', detailRecords);
    return database.export();
  } finally {
    database.close();
  }
}
