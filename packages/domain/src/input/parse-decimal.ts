const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,]\d{2,3})*[.,]\d{3}$/;

/**
 * Parses a typed number with either a decimal point or a decimal comma. Returns null for other text.
 * `localeDecimalSeparator` decides only the ambiguous form: one separator before exactly three digits.
 */
export function parseDecimal(text: string, localeDecimalSeparator: string = '.'): number | null {
  const compactText = text
    .normalize('NFKC')
    .trim()
    .replace(/(\d)[\s'’](?=\d{3}(\D|$))/g, '$1');
  const match = /^([-+]?)([\d.,]*\d[\d.,]*)$/.exec(compactText);
  if (!match) return null;
  const [, sign = '', digits = ''] = match;

  const separators = digits.match(/[.,]/g) ?? [];
  const lastSeparator = separators[separators.length - 1];
  if (lastSeparator === undefined) return Number(sign + digits);

  const hasOneSeparatorKind = separators.every((separator) => separator === lastSeparator);
  const canBeDecimal = separators.length === 1 && lastSeparator === localeDecimalSeparator;
  if (hasOneSeparatorKind && !canBeDecimal && GROUPED_INTEGER.test(digits)) {
    return Number(sign + digits.replace(/[.,]/g, ''));
  }

  const separatorIndex = digits.lastIndexOf(lastSeparator);
  const integerPart = digits.slice(0, separatorIndex);
  const isIntegerPartValid =
    separators.length === 1 || (GROUPED_INTEGER.test(integerPart) && !integerPart.includes(lastSeparator));
  if (!isIntegerPartValid) return null;
  return Number(`${sign}0${integerPart.replace(/[.,]/g, '')}.${digits.slice(separatorIndex + 1)}0`);
}
