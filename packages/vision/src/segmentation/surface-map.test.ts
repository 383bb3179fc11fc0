import { expect, it } from 'vitest';
import { listPatches } from '../../test/synthetic-meal.ts';
import { ALL_PATCHES, WHOLE_PHOTO } from './patch-grid.ts';
import { measureContainerArea } from './surface-map.ts';

it('includes background patches inside a plate in its area, and none outside it', () => {
  const plate = listPatches(4, 12);
  const glare = [102, 103, 118, 119];
  const tableware = ALL_PATCHES.map((patch) => Number(plate.includes(patch) && !glare.includes(patch)));
  const food = ALL_PATCHES.map(() => 0);
  expect(measureContainerArea({ box: WHOLE_PHOTO, features: [], food, tableware })).toBe(0.25);
});
