import DataLoader from 'dataloader';

/**
 * Combines the lookups that requests make in one event loop iteration into one query. Nothing is cached, so a
 * lookup sees every write that committed before it.
 */
export function createBatchLoader<Row>(
  loadRows: (keys: readonly string[]) => Promise<Row[]>,
  getKey: (row: Row) => string,
): DataLoader<string, Row | undefined> {
  return new DataLoader(
    async (keys) => {
      const rowsByKey = new Map((await loadRows(keys)).map((row) => [getKey(row), row]));
      return keys.map((key) => rowsByKey.get(key));
    },
    { cache: false, batchScheduleFn: setImmediate },
  );
}
