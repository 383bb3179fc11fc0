import { expect, it } from 'vitest';
import { listPatches } from '../../test/synthetic-meal.ts';
import { WHOLE_PHOTO } from './patch-grid.ts';
import { selectViews } from './views.ts';

const components = [listPatches(4, 12), [0, 1], [3], [254, 255]];

it('covers the side dishes of a full table with two close crops', () => {
  const { mealViews, sideViews } = selectViews(WHOLE_PHOTO, components);
  expect(mealViews.map(({ box }) => box)).toEqual([{ left: 0.25, top: 0.25, width: 0.5, height: 0.5 }]);
  expect(sideViews.map(({ box }) => Object.values(box).map((fraction) => fraction * 16))).toEqual([
    [0, 0, 5, 2],
    [13, 14, 3, 2],
  ]);
});

it('crops to all the food when it is a small part of the photo', () => {
  const box = { left: 0.2, top: 0.2, width: 0.5, height: 0.5 };
  expect(selectViews(box, components)).toMatchObject({ mealViews: [{ box }, {}], sideViews: [] });
});
