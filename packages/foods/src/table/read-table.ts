import type { PortionUnit } from '@meal-logging/domain';
import type { CatalogFood, FoodRow } from '../food-row.ts';

type TableRecord = Record<string, unknown>;
export type TableQuery = (sql: string) => Promise<TableRecord[]>;

function parseGramsByName(json: unknown): PortionUnit[] {
  return Object.entries<number>(JSON.parse(json as string)).map(([name, grams]) => ({ name, grams }));
}

// The table is a build output that a test compares with its sources, so records are cast, not validated.
function convertRecordToRow(record: TableRecord): FoodRow {
  return {
    ...record,
    aliases: JSON.parse(record.aliases as string),
    units: parseGramsByName(record.units),
  } as FoodRow;
}

/** Reads the rows of `foods.db`, catalog rows first. A negative `limit` reads all of them. */
export async function readFoodRows(query: TableQuery, { offset = 0, limit = -1 } = {}): Promise<FoodRow[]> {
  return (await query(`SELECT * FROM foods ORDER BY rowid LIMIT ${limit} OFFSET ${offset}`)).map(
    convertRecordToRow,
  );
}

export async function readCatalogFoods(query: TableQuery): Promise<CatalogFood[]> {
  const records = await query(
    'SELECT * FROM foods JOIN catalog_details USING (food_name) ORDER BY foods.rowid',
  );
  return records.map(
    ({ diet_components, ingredients, served_with, ...record }) =>
      ({
        ...convertRecordToRow(record),
        dietComponents: JSON.parse(diet_components as string),
        ingredients: parseGramsByName(ingredients),
        servedWith: JSON.parse(served_with as string),
      }) as CatalogFood,
  );
}
