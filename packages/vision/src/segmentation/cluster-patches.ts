/** Ward's agglomerative clustering of unit vectors, given their cosine `similarities`. */
export function clusterPatches(
  patches: readonly number[],
  similarities: readonly Float32Array[],
  clusterCount: number,
): number[][] {
  const clusters = new Map(patches.map((patch) => [patch, [patch]]));
  const costs = similarities.map((row) => row.map((similarity) => 1 - similarity));
  while (clusters.size > clusterCount) {
    const ids = [...clusters.keys()];
    let [keptId, removedId, minCost] = [0, 0, Infinity];
    for (const left of ids) {
      for (const right of ids) {
        if (left < right && costs[left]![right]! < minCost)
          [keptId, removedId, minCost] = [left, right, costs[left]![right]!];
      }
    }
    const kept = clusters.get(keptId)!;
    const removed = clusters.get(removedId)!;
    for (const [id, { length }] of clusters) {
      // The Lance-Williams update.
      costs[keptId]![id] = costs[id]![keptId] =
        ((kept.length + length) * costs[keptId]![id]! +
          (removed.length + length) * costs[removedId]![id]! -
          length * minCost) /
        (kept.length + removed.length + length);
    }
    kept.push(...removed);
    clusters.delete(removedId);
  }
  return [...clusters.values()];
}
