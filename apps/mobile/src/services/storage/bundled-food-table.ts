import type { FoodRow } from '@meal-logging/foods';
import { readFoodRows } from '@meal-logging/foods/table';
import { Asset } from 'expo-asset';
import { deserializeDatabaseAsync } from 'expo-sqlite';
import foodsAssetId from '../../../assets/foods.db';

/** Opens the asset in memory, so no copy on disk can outlive an app update. */
export async function loadBundledFoodRows(): Promise<FoodRow[]> {
  const asset = await Asset.fromModule(foodsAssetId).downloadAsync();
  const response = await fetch(asset.localUri ?? asset.uri);
  const connection = await deserializeDatabaseAsync(new Uint8Array(await response.arrayBuffer()));
  try {
    return await readFoodRows((sql) => connection.getAllAsync(sql));
  } finally {
    await connection.closeAsync();
  }
}
