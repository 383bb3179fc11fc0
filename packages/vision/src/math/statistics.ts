export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

export function calculateSum(values: Iterable<number>): number {
  let total = 0;
  for (const value of values) total += value;
  return total;
}

export function calculateMean(values: readonly number[]): number {
  return calculateSum(values) / values.length;
}

/** `fraction` is 0 to 1. */
export function calculateQuantile(values: readonly number[], fraction: number): number {
  return values.toSorted((left, right) => left - right)[Math.round((values.length - 1) * fraction)] ?? NaN;
}

/** Returns the indices of the `count` largest values, largest first. */
export function findTopIndices(values: ArrayLike<number>, count: number): number[] {
  const indices: number[] = [];
  for (let index = 0; index < values.length; index++) {
    let position = indices.length;
    while (position > 0 && values[indices[position - 1]!]! < values[index]!) position--;
    if (position === count) continue;
    indices.splice(position, 0, index);
    if (indices.length > count) indices.pop();
  }
  return indices;
}

export function findMaxIndex(values: ArrayLike<number>): number {
  let maxIndex = 0;
  for (let index = 1; index < values.length; index++)
    if (values[index]! > values[maxIndex]!) maxIndex = index;
  return maxIndex;
}

export function findMax(values: ArrayLike<number>): number {
  return values[findMaxIndex(values)] ?? -Infinity;
}

export function calculateSoftmax(logits: Float32Array): Float32Array {
  const maxLogit = findMax(logits);
  const weights = logits.map((logit) => Math.exp(logit - maxLogit));
  const total = calculateSum(weights);
  return weights.map((weight) => weight / total);
}
