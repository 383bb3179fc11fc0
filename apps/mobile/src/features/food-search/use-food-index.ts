import { createFoodIndex, type FoodIndex } from '@meal-logging/foods';
import useSWRImmutable from 'swr/immutable';
import { useServices } from '../../services/services-provider';

/** Loads the bundled table once. `hasFailed` is true between retries, as on the web when the asset is not cached. */
export function useFoodIndex(): { foodIndex: FoodIndex | undefined; hasFailed: boolean } {
  const { loadFoodRows } = useServices();
  const { data, error } = useSWRImmutable<FoodIndex, unknown>('foodIndex', async () =>
    createFoodIndex(await loadFoodRows()),
  );
  return { foodIndex: data, hasFailed: error !== undefined };
}
