import { expect, it } from 'vitest';
import { normalizeSearchText } from './normalize-search-text.ts';

it.each([
  ['  Crème  BRÛLÉE! ', 'creme brulee'],
  ['Shepherd’s pie', 'shepherds pie'],
  ['Stir-fry', 'stir fry'],
  ['Mac&cheese', 'mac and cheese'],
  ['2% milk', '2% milk'],
  ['Борщ', 'борщ'],
  ['김치찌개'.normalize('NFD'), '김치찌개'],
  ['Smørrebrød', 'smorrebrod'],
  ['ＴＯＦＵ ☕️', 'tofu'],
  ['_"', ''],
])('normalises %j to %j', (text, expectedText) => {
  expect(normalizeSearchText(text)).toBe(expectedText);
});
