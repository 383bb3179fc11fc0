import { GRID_SIZE } from '../network/vision-network.ts';

/** Edges as fractions of the image's width and height. */
export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export const WHOLE_IMAGE: Box = { left: 0, top: 0, right: 1, bottom: 1 };

export function getColumn(patch: number): number {
  return patch % GRID_SIZE;
}
export function getRow(patch: number): number {
  return Math.floor(patch / GRID_SIZE);
}

export function getPatchDistance(left: number, right: number): number {
  return Math.hypot(getColumn(left) - getColumn(right), getRow(left) - getRow(right));
}

export function createMask(patches: readonly number[]): Float32Array {
  const mask = new Float32Array(GRID_SIZE ** 2);
  for (const patch of patches) mask[patch] = 1;
  return mask;
}

/** Returns the box around `patches` with a margin of one patch. */
export function findBoundingBox(patches: readonly number[]): Box {
  const columns = patches.map(getColumn);
  const rows = patches.map(getRow);
  return {
    left: Math.max(0, Math.min(...columns) - 1) / GRID_SIZE,
    top: Math.max(0, Math.min(...rows) - 1) / GRID_SIZE,
    right: Math.min(GRID_SIZE, Math.max(...columns) + 2) / GRID_SIZE,
    bottom: Math.min(GRID_SIZE, Math.max(...rows) + 2) / GRID_SIZE,
  };
}

export function findMarker(patches: readonly number[], box: Box): { x: number; y: number } {
  const getSpread = (patch: number): number =>
    patches.reduce((total, other) => total + getPatchDistance(patch, other), 0);
  const patch = patches.reduce((best, other) => (getSpread(other) < getSpread(best) ? other : best));
  return {
    x: box.left + ((getColumn(patch) + 0.5) / GRID_SIZE) * (box.right - box.left),
    y: box.top + ((getRow(patch) + 0.5) / GRID_SIZE) * (box.bottom - box.top),
  };
}
