import { calculateSum } from './statistics.ts';

export function calculateDotProduct(left: Float32Array, right: Float32Array): number {
  let total = 0;
  for (let index = 0; index < left.length; index++) total += left[index]! * right[index]!;
  return total;
}

export function normalizeVector(vector: Float32Array): Float32Array {
  const scale = 1 / (Math.sqrt(calculateDotProduct(vector, vector)) || 1);
  const result = new Float32Array(vector.length);
  for (let index = 0; index < vector.length; index++) result[index] = vector[index]! * scale;
  return result;
}

function centerVector(vector: Float32Array): Float32Array {
  const mean = calculateSum(vector) / vector.length;
  return vector.map((value) => value - mean);
}

/** Returns Pearson's coefficient, or 0 when either vector is constant. */
export function calculateCorrelation(left: Float32Array, right: Float32Array): number {
  return calculateDotProduct(normalizeVector(centerVector(left)), normalizeVector(centerVector(right)));
}

/** `vectors` must not be empty. `weights` default to 1. */
export function sumVectors(vectors: readonly Float32Array[], weights?: readonly number[]): Float32Array {
  const total = new Float32Array(vectors[0]!.length);
  vectors.forEach((vector, vectorIndex) => {
    const weight = weights?.[vectorIndex] ?? 1;
    for (let index = 0; index < total.length; index++) total[index]! += vector[index]! * weight;
  });
  return total;
}

/** Returns views of `data`, not copies. */
export function splitRows(data: Float32Array, columnCount: number): Float32Array[] {
  return Array.from({ length: data.length / columnCount }, (_, rowIndex) =>
    data.subarray(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function joinRows(rows: readonly Float32Array[]): Float32Array {
  const data = new Float32Array(rows.length * (rows[0]?.length ?? 0));
  rows.forEach((row, rowIndex) => data.set(row, rowIndex * row.length));
  return data;
}
