import { describe, expect, it } from 'vitest';
import { parseDecimal } from './parse-decimal.ts';

describe('parseDecimal', () => {
  it.each([
    ['7,5', '.', 7.5],
    ['7.5', ',', 7.5],
    ['1,800', '.', 1800],
    ['1,800', ',', 1.8],
    ['1.800', ',', 1800],
    ['1.800', '.', 1.8],
    ['0,500', '.', 0.5],
    ['1,234.5', ',', 1234.5],
    ['1.234,5', '.', 1234.5],
    ['1 800', ',', 1800],
    ["1'800", '.', 1800],
    ['1.', '.', 1],
    [',5', '.', 0.5],
    [' 12 ', '.', 12],
    ['１２．５', '.', 12.5],
    ['-3', '.', -3],
    ['0', '.', 0],
  ])('parses %j with decimal separator %j as %d', (text, separator, expected) => {
    expect(parseDecimal(text, separator)).toBe(expected);
  });

  it.each(['', '.', 'abc', '1.2.3', '1,2,3', '1e3', '0x10', '1 2', 'Infinity', '1,23.4'])(
    'returns null for %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );
});
