import { MAX_GRAMS, MAX_NOTE_LENGTH, MIN_GRAMS } from '@meal-logging/domain';
import { convertRowToEstimate, createFoodIndex, parseTypedMeal, type TypedMealPart } from '../src/index.ts';
import { loadFoodRows } from '../src/node/index.ts';

interface PrintedPart {
  name: string;
  grams: number | null;
  kcal: number | null;
  error?: string;
}

function formatPart({ text, row, grams, isOutOfRange }: TypedMealPart): PrintedPart {
  if (!row) return { name: text, grams, kcal: null, error: 'no matching food' };
  if (isOutOfRange || grams === null) {
    return { name: row.food_name, grams, kcal: null, error: `grams must be ${MIN_GRAMS}-${MAX_GRAMS}` };
  }
  return { name: row.food_name, grams, kcal: Math.round(convertRowToEstimate(row, grams).kcal) };
}

// Every argument is a text: an option parser would reject a bulleted list, which starts with a hyphen.
const texts = process.argv.slice(2);
if (texts.length === 0 || texts.some((text) => text.length > MAX_NOTE_LENGTH)) {
  console.error(`Usage: npm run foods:parse -- TEXT... (each at most ${MAX_NOTE_LENGTH} characters)`);
  process.exit(2);
}

const index = createFoodIndex(await loadFoodRows());
for (const text of texts) {
  const eatenParts = parseTypedMeal(text, index).filter(({ isNegated }) => !isNegated);
  console.log(JSON.stringify(eatenParts.map(formatPart)));
}
