// A spreadsheet whose locale splits on semicolons or tabs starts a new cell there, whatever the quoting.
const CELL_START = String.raw`(^|[;\t\r\n])`;
// Includes text that already has apostrophes before the formula, which makes the escape reversible.
const FORMULA_AHEAD = String.raw`(?=['"\s]*[-=+@－＝＋＠])`;
const UNESCAPED_FORMULA = new RegExp(`${CELL_START}${FORMULA_AHEAD}`, 'g');
const ESCAPED_FORMULA = new RegExp(`${CELL_START}'${FORMULA_AHEAD}`, 'g');

const SPACES_AND_PUNCTUATION = /[\s\0-/:-@[-`{-~\u2010-\u2027]/g;

export function escapeFormulas(text: string): string {
  return text.replace(UNESCAPED_FORMULA, "$1'");
}

export function unescapeFormulas(text: string): string {
  return text.replace(ESCAPED_FORMULA, '$1');
}

/** Returns a comparison key that ignores letter case, character width, spacing and punctuation. */
export function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase().replace(SPACES_AND_PUNCTUATION, '');
}
