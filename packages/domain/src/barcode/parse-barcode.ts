export interface Barcode {
  /** Equal for every spelling of one product's code: a UPC-E, its UPC-A and its EAN-13. */
  id: string;
  /** The keys that a product database may use for it, in lookup order. */
  lookupCodes: [string, ...string[]];
}

export type BarcodeProblem = 'length' | 'checkDigit';

function hasValidCheckDigit(digits: string): boolean {
  const weightedSum = [...digits]
    .reverse()
    .reduce((sum, digit, index) => sum + Number(digit) * (index % 2 === 0 ? 1 : 3), 0);
  return weightedSum % 10 === 0;
}

/** Restores the zeros that UPC-E omits. Its seventh digit says where they were. */
function expandUpcEToEan13(digits: string): string {
  const pattern = Number(digits[6]);
  const splitIndex = pattern <= 2 ? 3 : Math.min(pattern + 1, 6);
  const insertedDigits = pattern <= 2 ? `${pattern}0000` : pattern <= 4 ? '00000' : `0000${pattern}`;
  return `0${digits.slice(0, splitIndex)}${insertedDigits}${digits.slice(splitIndex, 6)}${digits[7]}`;
}

/** Reads an EAN-8, UPC-E, UPC-A, EAN-13 or GTIN-14, with or without the spaces and hyphens of its label. */
export function parseBarcode(text: string): Barcode | BarcodeProblem {
  const digits = text.normalize('NFKC').replace(/[\s-]/g, '');
  if (!/^(\d{8}|\d{12,14})$/.test(digits)) return 'length';

  if (/^[01]\d{7}$/.test(digits)) {
    const id = expandUpcEToEan13(digits);
    if (hasValidCheckDigit(id)) return { id, lookupCodes: [digits, id] };
  }
  if (!hasValidCheckDigit(digits)) return 'checkDigit';
  const significantDigits = digits.replace(/^0+/, '');
  const id = significantDigits.padStart(significantDigits.length <= 8 ? 8 : 13, '0');
  return { id, lookupCodes: [id] };
}
