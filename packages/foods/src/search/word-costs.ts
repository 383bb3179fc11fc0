import { createWordSet } from './search-words.ts';

export const STOP_WORDS = createWordSet('a an and n of the with w in on or de la al con e');

/** Words of a name that still describe the plain food as eaten. */
const PLAIN_WORDS = createWordSet(`
  raw fresh plain regular whole cooked boiled steamed roasted baked brewed prepared drained ripe fluid
  all type types variety varieties species mixed common commercial domesticated heat moist meat only
  unsweetened enriched without no added salt from as to ready eat serve
`);

/** Words of a name that describe a form which people rarely mean unless they type it. */
const UNUSUAL_WORDS = createWordSet(`
  dried dehydrated powder powdered uncooked unprepared unheated concentrate condensed evaporated mix flour
  human baby babyfood toddler imitation substitute meatless industrial school leaves peel oil
  giblets liver heart feet gizzard kidney brain tongue lungs spleen mechanically
`);

/** The ranking cost of a word that is in a name and not in the query. */
export function getUnmatchedWordCost(word: string): number {
  if (STOP_WORDS.has(word) || PLAIN_WORDS.has(word)) return 0.2;
  return UNUSUAL_WORDS.has(word) ? 2.5 : 1;
}
