import { expect, it } from 'vitest';
import { parseBarcode } from './parse-barcode.ts';

it.each([
  ['4006381333931', '4006381333931'],
  [' 4 006381-333931 ', '4006381333931'],
  ['４００６３８１３３３９３１', '4006381333931'],
  ['04006381333931', '4006381333931'],
  ['14006381333938', '14006381333938'],
  ['036000291452', '0036000291452'],
  ['96385074', '96385074'],
  ['0000096385074', '96385074'],
])('normalizes %s to %s', (text, id) => {
  expect(parseBarcode(text)).toEqual({ id, lookupCodes: [id] });
});

it.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('gives the UPC-E %s the id of its UPC-A, and looks up both', (text, id) => {
  expect(parseBarcode(text)).toEqual({ id, lookupCodes: [text, id] });
  expect(parseBarcode(id.slice(1))).toMatchObject({ id });
});

it.each([
  ['', 'length'],
  ['425261', 'length'],
  ['4006381333931?x=1', 'length'],
  ['4006381333932', 'checkDigit'],
  ['04252615', 'checkDigit'],
])('rejects "%s" for its %s', (text, problem) => {
  expect(parseBarcode(text)).toBe(problem);
});
