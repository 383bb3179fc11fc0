import { expect, it } from 'vitest';
import { en } from '.';

function listTexts(value) {
  return typeof value === 'string' ? [value] : Object.values(value).flatMap(listTexts);
}

it('uses typographic apostrophes, quotation marks and ellipses, except in two messages of fixed wording', () => {
  expect(listTexts(en).filter((text) => /['"]|\.\.\./.test(text))).toEqual([
    en.errors.offline,
    en.errors.sign_in_unreachable,
  ]);
});
