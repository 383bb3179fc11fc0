import type { FoodRow } from '@meal-logging/foods';
import { readFoodRows } from '@meal-logging/foods/table';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import foodsAssetId from '../../../assets/foods.db';

/** The JavaScript thread handles input between two pages. */
const PAGE_ROW_COUNT = 400;

/** Opens the asset in memory, so no copy on disk can outlive an app update. */
export async function readBundledFoodTable(onPage: (rows: FoodRow[]) => void): Promise<void> {
  const asset = await Asset.fromModule(foodsAssetId).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  const connection = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  try {
    for (let offset = 0; ; offset += PAGE_ROW_COUNT) {
      const rows = await readFoodRows((sql) => connection.getAllAsync(sql), {
        offset,
        limit: PAGE_ROW_COUNT,
      });
      onPage(rows);
      if (rows.length < PAGE_ROW_COUNT) return;
    }
  } finally {
    await connection.closeAsync();
  }
}
