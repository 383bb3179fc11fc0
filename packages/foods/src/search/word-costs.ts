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

/** Query words that do not change a food's nutrients. */
const NEUTRAL_DESCRIPTORS = createWordSet(`
  fresh freshly organic homemade home made leftover leftovers plain regular normal ordinary simple classic
  ripe sliced chopped diced grated shredded cubed peeled melted crushed squeezed warm cold hot chilled
  tasty delicious nice good thin thick crispy crunchy smooth small medium large big mini whole mixed
`);

/** Query words that describe a variant which is close enough to the plain food when the table lacks it. */
const VARIANT_DESCRIPTORS = createWordSet(`
  cooked boiled steamed grilled baked roast roasted toasted poached sauteed seared pan microwaved frozen
  spicy salted unsalted seasoned lean skinless boneless wild soft hard mashed smashed iced decaf rare easy bone skin
`);

export const USDA_COST = 30;
export const REQUIRED_WORD_COST = 100;

/** The ranking cost of a word that is in a name and not in the query. */
export function getUnmatchedWordCost(word: string): number {
  if (STOP_WORDS.has(word) || PLAIN_WORDS.has(word)) return 0.5;
  return UNUSUAL_WORDS.has(word) ? 6 : 2.5;
}

/** The ranking cost of a word that is in the query and not in a row. */
export function getMissingWordCost(word: string): number {
  if (STOP_WORDS.has(word)) return 3;
  if (NEUTRAL_DESCRIPTORS.has(word)) return 8;
  // A USDA row that names the variant in few words ranks before the plain catalog row.
  return VARIANT_DESCRIPTORS.has(word) || /\d%$/.test(word) ? USDA_COST + 1 : REQUIRED_WORD_COST;
}
