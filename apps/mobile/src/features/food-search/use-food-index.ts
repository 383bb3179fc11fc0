import { createFoodIndex, createFoodIndexBuilder, type FoodIndex } from '@meal-logging/foods';
import { useEffect, useMemo, useState } from 'react';
import useSWRImmutable from 'swr/immutable';
import { useServices } from '../../services/services-provider';
import { useRecords } from '../session/use-local-query';
import type { SearchRow } from './custom-foods';
import { createSearchIndex } from './interpret-search-text';

const PRELOAD_DELAY_MS = 500;

/** Loads the bundled table once. `hasFailed` is true between retries, as on the web when the asset is not cached. */
export function useFoodIndex(isEnabled: boolean = true): {
  foodIndex: FoodIndex | undefined;
  hasFailed: boolean;
} {
  const { readFoodTable } = useServices();
  const { data, error } = useSWRImmutable<FoodIndex, unknown>(isEnabled ? 'foodIndex' : null, async () => {
    const builder = createFoodIndexBuilder();
    await readFoodTable(builder.addRows);
    return builder.buildIndex();
  });
  return { foodIndex: data, hasFailed: error !== undefined };
}

/** Builds the index after Home has appeared and before the first search. */
export function useFoodIndexPreload(): void {
  const [isDue, setIsDue] = useState(false);
  useFoodIndex(isDue);
  useEffect(() => {
    const timer = setTimeout(() => setIsDue(true), PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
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
