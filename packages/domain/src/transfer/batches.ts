/** Awaited between batches, so the caller can yield to the event loop, or reject to cancel. `progress` is 0-1. */
export type ProgressListener = (progress: number) => Promise<void>;

export async function processInBatches<Item>(
  items: readonly Item[],
  batchSize: number,
  onProgress: ProgressListener,
  processBatch: (batch: Item[]) => void | Promise<void>,
): Promise<void> {
  for (let offset = 0; offset < items.length; offset += batchSize) {
    await onProgress(offset / items.length);
    await processBatch(items.slice(offset, offset + batchSize));
  }
}

/** Maps the 0-1 progress of one stage to the interval from `start` to `end`. */
export function scaleProgress(onProgress: ProgressListener, start: number, end: number): ProgressListener {
  return (progress) => onProgress(start + progress * (end - start));
}

/** An incremental `Map.groupBy`, which Hermes lacks. */
export function addToGroup<Item>(groups: Map<string, [Item, ...Item[]]>, key: string, item: Item): void {
  const group = groups.get(key);
  if (group) group.push(item);
  else groups.set(key, [item]);
}
