import { parseDecimal } from '../input/parse-decimal.ts';

export type DecimalSeparator = '.' | ',';

/** A number of the file, and what it means with each decimal separator. */
export interface DecimalSeparatorQuestion {
  text: string;
  readings: Record<DecimalSeparator, number>;
}

const MISSING_VALUE = /^(|[-–—]+|n\/?a)$/i;
const UNIT_SUFFIX = /(g|grams?|k?cal|calories)$/i;
const EXPONENT_NOTATION = /^\d+([.,]\d+)?e[-+]?\d+$/i;
const PLAIN_NUMBER = /^\d+(\.\d+)?$/;

export function isMissingValue(cell: string): boolean {
  return MISSING_VALUE.test(cell);
}

export function parseNumberCell(cell: string, decimalSeparator: DecimalSeparator): number | null {
  // Nearly every cell has this form, and a large file has a million of them.
  if (decimalSeparator === '.' && PLAIN_NUMBER.test(cell)) return Number(cell);
  if (EXPONENT_NOTATION.test(cell)) return Number(cell.replace(',', '.'));
  return parseDecimal(cell.replace(UNIT_SUFFIX, ''), decimalSeparator);
}

/** One fraction such as `7,5` determines the separator. Without one, a cell such as `1,250` yields a question. */
export function detectDecimalSeparator(cells: Iterable<string>): DecimalSeparator | DecimalSeparatorQuestion {
  let question: DecimalSeparatorQuestion | undefined;
  for (const text of cells) {
    if (!/[.,]\d/.test(text)) continue;
    const pointReading = parseNumberCell(text, '.');
    const commaReading = parseNumberCell(text, ',');
    if (pointReading === null || commaReading === null) continue;
    if (pointReading !== commaReading)
      question ??= { text, readings: { '.': pointReading, ',': commaReading } };
    // A repeated separator groups thousands.
    else if (!/([.,])\d+\1\d+$/.test(text)) return text.lastIndexOf(',') > text.lastIndexOf('.') ? ',' : '.';
  }
  return question ?? '.';
}
