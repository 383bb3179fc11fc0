import { MAX_FOOD_NAME_LENGTH } from '@meal-logging/domain';

/** Applied in order: survey notation and filler go, long stock phrases shrink. */
const REPLACEMENTS: [RegExp, string][] = [
  [/,? ?\b(NFS|NS as to [^,]*)/g, ''],
  [/\s*\((includes|include|may contain|formerly)[^)]*\)/gi, ''],
  [/^(Alcoholic beverages?|Beverages|Crustaceans|Mollusks|Game meat|Snacks|Spices|Leavening agents), /i, ''],
  [/^(Fast foods?|Restaurant), (.*)/i, '$2, $1'],
  [/, Fast foods?$/i, ', fast food'],
  [/, Restaurant$/, ', restaurant'],
  [/^Cereals ready-to-eat/, 'Cereal'],
  [/^Babyfood/, 'Baby food'],
  [/^Candies/, 'Candy'],
  [/^Pork, fresh,/, 'Pork,'],
  [/, (broilers? or fryers?|variety meats and by-products|all grades|all classes|imported|domestic)\b/gi, ''],
  [/, (mature seeds|mixed species|(un)?enriched|year round average|all commercial varieties)(?=,|$)/gi, ''],
  [/composite of trimmed retail cuts( \([^)]*\))?/gi, 'mixed cuts'],
  [/separable lean and fat/gi, 'with fat'],
  [/separable lean only/gi, 'lean'],
  [/trimmed to ([\d/]+) ?"? ?fat/gi, '$1" trim'],
  [/cooked, (dry|moist) heat/gi, 'cooked'],
  [/cooked, (?=[a-z-]+ed\b)/gi, ''],
  [/boiled, drained/gi, 'boiled'],
  [/(boiled|baked|steamed|cooked), with(out)? salt/gi, '$1'],
  [/meat and skin/gi, 'with skin'],
  [/solids and liquids?/gi, 'undrained'],
  [/drained solids/gi, 'drained'],
  [/prepared with( equal volume)?/gi, 'made with'],
  [/commercially prepared/gi, 'store-bought'],
  [/prepared[ -]from[ -]recipe|home-prepared/gi, 'homemade'],
  [/vegetables,? \(?including carrots, broccoli,? and\/or dark[- ]+green leafy\)?/gi, 'carrots or greens'],
  [/vegetables,? \(?excluding carrots, broccoli,? and(\/or)? dark[- ]+green leafy\)?/gi, 'vegetables'],
  [/(from )?(fast food \/ restaurant|restaurant or fast food)/gi, 'restaurant'],
  [/(tomato|soy)-based/gi, '$1'],
  [/skin ?\/ ?coating/gi, 'skin'],
  [/baked, broiled, or roasted/gi, 'roasted'],
];

/** Qualifiers that change the energy density most, so a shortened name keeps them first. */
const STATE_QUALIFIER =
  /\b(raw|dry|dried|dehydrated|powder|condensed|concentrate|(un)?prepared|(un)?cooked|boiled|fried|roasted|braised|broiled|grilled|baked|made with|lean|skin|diet|light|free)\b/i;
const MINOR_QUALIFIER =
  /trim$|^(choice|select|fresh|boneless|bone-in|regular)$|added (solution|vitamin|ascorbic)/i;
const ACRONYMS = new Set(['BBQ', 'KFC', 'USDA', 'DHA', 'NOS', 'AMP']);

function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Splits a USDA description into the food and its qualifiers, in readable wording. */
export function splitUsdaDescription(description: string): string[] {
  const text = REPLACEMENTS.reduce(
    (result, [pattern, replacement]) => result.replace(pattern, replacement),
    description,
  ).replace(/[A-Z][A-Z']{2,}/g, (word) => (ACRONYMS.has(word) ? word : capitalize(word.toLowerCase())));
  const segments = text.split(/[,;](?![^(]*\))/).map((segment) => segment.trim());
  return [...new Set(segments)].filter(Boolean);
}

function truncateAtWord(text: string): string {
  if (text.length <= MAX_FOOD_NAME_LENGTH) return text;
  return text.slice(0, text.lastIndexOf(' ', MAX_FOOD_NAME_LENGTH)).replace(/( (and|with|or|in|on|&))+$/, '');
}

/**
 * Joins as many segments as fit in a food name, in their original order.
 * Segments absent from `conflictingSegments` are preferred, to tell this food from the one that has those.
 */
export function formatUsdaName(segments: string[], conflictingSegments: string[] = segments): string {
  const fullName = segments.join(', ');
  if (fullName.length <= MAX_FOOD_NAME_LENGTH) return capitalize(fullName);

  const calculatePriority = (segment: string, index: number): number => {
    if (index <= 1) return 4;
    if (!conflictingSegments.includes(segment)) return 3;
    if (STATE_QUALIFIER.test(segment)) return 2;
    return MINOR_QUALIFIER.test(segment) ? 0 : 1;
  };
  const candidates = segments
    .map((segment, index) => ({
      index,
      text: truncateAtWord(segment.replace(/\s*\([^)]*\)/g, '').trim()),
      priority: calculatePriority(segment, index),
    }))
    .sort((a, b) => b.priority - a.priority);

  const selectedTexts = segments.map(() => '');
  const joinSelectedTexts = (): string => selectedTexts.filter(Boolean).join(', ');
  for (const { index, text } of candidates) {
    selectedTexts[index] = text;
    if (joinSelectedTexts().length > MAX_FOOD_NAME_LENGTH) selectedTexts[index] = '';
  }
  return capitalize(joinSelectedTexts());
}
