import { calculateSum, createRange, findMaxIndex } from '../math/statistics.ts';
import { DINO_GRID_SIZE as GRID_SIZE } from '../network/dino-graph.ts';

/** In fractions of the photo's width and height. */
export interface Point {
  x: number;
  y: number;
}

/** In fractions of the photo's width and height. */
export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

export const WHOLE_PHOTO: Box = { left: 0, top: 0, width: 1, height: 1 };
/** A patch is an index into the grid that covers one box, row by row. */
export const ALL_PATCHES: readonly number[] = createRange(GRID_SIZE ** 2);

function getColumn(patch: number): number {
  return patch % GRID_SIZE;
}

function getRow(patch: number): number {
  return Math.floor(patch / GRID_SIZE);
}

export function getPatchDistance(left: number, right: number): number {
  return Math.sqrt((getColumn(left) - getColumn(right)) ** 2 + (getRow(left) - getRow(right)) ** 2);
}

const NEIGHBORS = ALL_PATCHES.map((patch) =>
  ALL_PATCHES.filter((other) => getPatchDistance(patch, other) === 1),
);

/** Returns fewer than four patches at the edge of the grid. */
function getNeighbors(patch: number): readonly number[] {
  return NEIGHBORS[patch]!;
}

export function getPatchCenter(patch: number, box: Box, gridSize: number = GRID_SIZE): Point {
  return {
    x: box.left + (((patch % gridSize) + 0.5) / gridSize) * box.width,
    y: box.top + ((Math.floor(patch / gridSize) + 0.5) / gridSize) * box.height,
  };
}

/** Returns -1 for a point outside `box`. */
export function findPatchAt({ x, y }: Point, box: Box): number {
  const column = Math.floor(((x - box.left) / box.width) * GRID_SIZE);
  const row = Math.floor(((y - box.top) / box.height) * GRID_SIZE);
  return Math.min(column, row) < 0 || Math.max(column, row) >= GRID_SIZE ? -1 : row * GRID_SIZE + column;
}

/** Returns the part of `box` that holds `patches`, with `margin` patches around them. */
export function findBoundingBox(patches: readonly number[], box: Box, margin: number): Box {
  const findExtent = (positions: number[]): [number, number] => {
    const start = Math.max(0, Math.min(...positions) - margin);
    const end = Math.min(GRID_SIZE, Math.max(...positions) + 1 + margin);
    return [start / GRID_SIZE, (end - start) / GRID_SIZE];
  };
  const [left, width] = findExtent(patches.map(getColumn));
  const [top, height] = findExtent(patches.map(getRow));
  return {
    left: box.left + left * box.width,
    top: box.top + top * box.height,
    width: width * box.width,
    height: height * box.height,
  };
}

/** Returns the groups of patches that share edges, largest first. */
export function findComponents(patches: readonly number[]): number[][] {
  const unvisited = new Set(patches);
  const components: number[][] = [];
  for (const seed of unvisited) {
    unvisited.delete(seed);
    const component = [seed];
    for (const patch of component)
      component.push(...getNeighbors(patch).filter((other) => unvisited.delete(other)));
    components.push(component);
  }
  return components.sort((left, right) => right.length - left.length);
}

/** Returns the patch with the most of `patches` close around it. The centroid of a ring would lie outside it. */
export function findInnermostPatch(patches: readonly number[]): number {
  const densities = patches.map((patch) =>
    calculateSum(patches.map((other) => Math.exp(-getPatchDistance(patch, other) / 1.5))),
  );
  return patches[findMaxIndex(densities)]!;
}

/** Returns the fraction of the outline of `patches` that touches `otherPatches`. */
export function measureContact(patches: readonly number[], otherPatches: readonly number[]): number {
  const [members, others] = [new Set(patches), new Set(otherPatches)];
  const outline = patches.flatMap(getNeighbors).filter((patch) => !members.has(patch));
  return outline.filter((patch) => others.has(patch)).length / Math.max(1, outline.length);
}

/** Returns the patches that lie between two of `patches` in both their row and their column. */
export function findEnclosedPatches(patches: readonly number[]): number[] {
  return ALL_PATCHES.filter((patch) =>
    [getRow, getColumn].every((getLine) => {
      const line = patches.filter((other) => getLine(other) === getLine(patch));
      return line.some((other) => other < patch) && line.some((other) => other > patch);
    }),
  );
}
