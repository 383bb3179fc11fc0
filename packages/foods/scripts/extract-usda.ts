import { readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import Papa from 'papaparse';
import { USDA_EXTRACT_PATH } from '../src/node/paths.ts';
import { formatUsdaExtract, type UsdaFood } from '../src/usda/usda-extract.ts';

/** Infant formula, and rows that exist only for manufacturers or for the survey's own recipes. */
const EXCLUDED_DESCRIPTION =
  /(infant|child|toddler) formula|milk, human|industrial|as ingredient|for use (on|with)|^topping from|^USDA commodity/i;

/** Ingredients that only the branded rows have, by the pattern of their product names. */
const BRANDED_INGREDIENTS: Record<string, RegExp> = {
  'Acai puree': /unsweetened.*acai|acai.*(puree|unsweetened)/i,
  'Black bean paste': /black bean paste$/i,
  Burrata: /^burrata( cheese)?$/i,
  'Chili crisp': /chili crisp$/i,
  'Clotted cream': /clotted cream$/i,
  'Creme fraiche': /^creme fraiche$/i,
  'Curry paste': /(red|green) curry paste$/i,
  Doenjang: /doenjang/i,
  Gochujang: /gochujang.*paste/i,
  Halloumi: /halloumi/i,
  'Konjac noodles': /^(konjac|shirataki) noodles$/i,
  Labneh: /labneh?\b/i,
  Mascarpone: /^mascarpone( cheese)?$/i,
  Mirin: /\bmirin\b/i,
  Seitan: /seitan$/i,
  Skyr: /plain.*skyr|skyr.*plain/i,
  'Sweet chili sauce': /^sweet chili sauce$/i,
};

const SR_COLUMNS = { kcal: 3, proteinG: 4, fatG: 5, carbsG: 7, portionWeights: [48, 50] };

async function readSrTable(path: string): Promise<string[][]> {
  const text = await readFile(path, 'latin1');
  return Papa.parse<string[]>(text, { delimiter: '^', quoteChar: '~', skipEmptyLines: true }).data;
}

async function readSrFoods(directory: string): Promise<UsdaFood[]> {
  const descriptionRecords = await readSrTable(join(directory, 'FOOD_DES.txt'));
  const descriptionsById = new Map(descriptionRecords.map(([id, , description]) => [id, description]));
  return (await readSrTable(join(directory, 'ABBREV.txt'))).map((record) => ({
    description: descriptionsById.get(record[0]) ?? '',
    kcal: Number(record[SR_COLUMNS.kcal]),
    carbsG: Number(record[SR_COLUMNS.carbsG]),
    proteinG: Number(record[SR_COLUMNS.proteinG]),
    fatG: Number(record[SR_COLUMNS.fatG]),
    portions: SR_COLUMNS.portionWeights
      .map((index) => ({ description: record[index + 1]?.trim() ?? '', grams: Number(record[index]) }))
      .filter(({ grams }) => grams > 0),
  }));
}

function selectFoodDataFoods(records: Record<string, string>[], dataType: string): UsdaFood[] {
  return records
    .filter((record) => record.data_type === dataType)
    .filter((record) => record.Energy && record.Carbohydrate && record.Protein && record['Total fat'])
    .map((record) => ({
      description: record.foodName ?? '',
      kcal: Number(record.Energy),
      carbsG: Number(record.Carbohydrate),
      proteinG: Number(record.Protein),
      fatG: Number(record['Total fat']),
      portions: [],
    }));
}

/** Takes the product with the median energy, because single labels contain transcription errors. */
function selectBrandedIngredients(products: UsdaFood[]): UsdaFood[] {
  return Object.entries(BRANDED_INGREDIENTS).map(([description, pattern]) => {
    const matches = products
      .filter((food) => pattern.test(food.description))
      .sort((first, second) => first.kcal - second.kcal);
    const medianProduct = matches[Math.floor(matches.length / 2)];
    if (!medianProduct) throw new Error(`No branded row matches ${pattern} for "${description}"`);
    return { ...medianProduct, description };
  });
}

const [srDirectory, foodDataPath] = parseArgs({ allowPositionals: true }).positionals;
if (!srDirectory || !foodDataPath) {
  console.error('Usage: tsx packages/foods/scripts/extract-usda.ts SR28_DATA_DIRECTORY FOODDATA_CSV');
  process.exit(2);
}

const foodDataText = await readFile(foodDataPath, 'utf8');
const foodDataRecords = Papa.parse<Record<string, string>>(foodDataText, { header: true }).data;
// A later row replaces an earlier one with the same description. SR28 is last because it has portions.
const foodsByDescription = new Map(
  [
    ...selectBrandedIngredients(selectFoodDataFoods(foodDataRecords, 'branded_food')),
    ...selectFoodDataFoods(foodDataRecords, 'survey_fndds_food'),
    ...(await readSrFoods(srDirectory)),
  ]
    .map((food) => ({ ...food, description: food.description.replace(/\s+/g, ' ').trim() }))
    .filter(({ description }) => description && !EXCLUDED_DESCRIPTION.test(description))
    .map((food) => [food.description, food]),
);
const foods = [...foodsByDescription.values()].sort((first, second) =>
  first.description < second.description ? -1 : 1,
);
await writeFile(USDA_EXTRACT_PATH, formatUsdaExtract(foods));
console.log(`Wrote ${foods.length} rows to ${USDA_EXTRACT_PATH}`);
