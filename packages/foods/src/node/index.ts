import { readFile } from 'node:fs/promises';
import initSqlJs from 'sql.js';
import type { CatalogFood, FoodRow } from '../food-row.ts';
import { readCatalogFoods, readFoodRows, type TableQuery } from '../table/read-table.ts';
import { DATABASE_PATH } from './paths.ts';

const queryDatabaseFile: TableQuery = async (sql) => {
  const [{ Database }, bytes] = await Promise.all([initSqlJs(), readFile(DATABASE_PATH)]);
  const database = new Database(bytes);
  try {
    return database
      .exec(sql)
      .flatMap(({ columns, values }) =>
        values.map((record) => Object.fromEntries(columns.map((column, index) => [column, record[index]]))),
      );
  } finally {
    database.close();
  }
};

/** Loads the catalog rows and the USDA rows from the committed `foods.db`. */
export function loadFoodRows(): Promise<FoodRow[]> {
  return readFoodRows(queryDatabaseFile);
}

export function loadCatalog(): Promise<CatalogFood[]> {
  return readCatalogFoods(queryDatabaseFile);
}
