import { createFoodIndex, type FoodIndex } from '@meal-logging/foods';
import { useMemo } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useServices } from '../../services/services-provider';
import { useRecords } from '../session/use-local-query';
import type { SearchRow } from './custom-foods';
import { createSearchIndex } from './interpret-search-text';

/** Loads the bundled table once. `hasFailed` is true between retries, as on the web when the asset is not cached. */
export function useFoodIndex(): { foodIndex: FoodIndex | undefined; hasFailed: boolean } {
  const { loadFoodRows } = useServices();
  const { data, error } = useSWRImmutable<FoodIndex, unknown>('foodIndex', async () =>
    createFoodIndex(await loadFoodRows()),
  );
  return { foodIndex: data, hasFailed: error !== undefined };
}

/** The table with the user's own foods, or those foods alone when the table failed to load. */
export function useSearchIndex(): { searchIndex: FoodIndex<SearchRow> | undefined; hasFailed: boolean } {
  const { foodIndex, hasFailed } = useFoodIndex();
  const customFoods = useRecords('customFood');
  const searchIndex = useMemo(() => {
    const tableIndex = foodIndex ?? (hasFailed ? createFoodIndex([]) : undefined);
    return tableIndex && customFoods && createSearchIndex(tableIndex, customFoods);
  }, [foodIndex, hasFailed, customFoods]);
  return { searchIndex, hasFailed };
}
