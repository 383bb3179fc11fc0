/** Abbreviations and size adjectives. */
const INVARIANT_UNIT =
  /^(tbsp|tsp|fl oz|oz|lb|small|medium|large|extra|jumbo|whole|regular|mini|thin|thick)\b/;

/** Inflects the English unit names of the nutrition table: `slice`, `glass`, `cup, chopped`. */
export function pluralizeUnit(unitName: string): string {
  if (INVARIANT_UNIT.exec(unitName)?.[0] === unitName.replace(/\s*[,(].*/, '')) return unitName;
  return unitName.replace(/[a-z]+(?=\s*([,(]|$))/, (noun) => {
    if (/(ss|x|ch|sh|ato)$/.test(noun)) return `${noun}es`;
    if (/(lf|af)$/.test(noun)) return `${noun.slice(0, -1)}ves`;
    if (/[^aeiou]y$/.test(noun)) return `${noun.slice(0, -1)}ies`;
    return noun.endsWith('s') ? noun : `${noun}s`;
  });
}
