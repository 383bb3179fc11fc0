import { expect, it } from 'vitest';
import { pluralizeUnit } from './pluralize-unit';

it.each([
  ['slice', 'slices'],
  ['glass', 'glasses'],
  ['patty', 'patties'],
  ['leaf', 'leaves'],
  ['cup, chopped', 'cups, chopped'],
  ['medium', 'medium'],
  ['medium slice', 'medium slices'],
  ['fl oz', 'fl oz'],
  ['tbsp, ground', 'tbsp, ground'],
])('pluralizeUnit(%j) is %j', (unitName, expected) => expect(pluralizeUnit(unitName)).toBe(expected));
