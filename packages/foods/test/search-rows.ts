import type { FoodRow } from '../src/food-row.ts';

interface RowOptions extends Partial<Omit<FoodRow, 'units'>> {
  units?: Record<string, number>;
}

export function createRow(name: string, { units = {}, ...columns }: RowOptions = {}): FoodRow {
  return {
    food_name: name,
    serving_weight_grams: 100,
    nf_calories: 200,
    nf_total_carbohydrate: 20,
    nf_protein: 10,
    nf_total_fat: 8,
    source: 'catalog',
    aliases: [],
    commonness: 3,
    units: Object.entries(units).map(([unitName, grams]) => ({ name: unitName, grams })),
    ...columns,
  };
}

const USDA_NAMES = `
  Apples, dried; Egg, whole, dried; Milk, human; Milk, dry; Milk, chocolate; Rice, white, uncooked; Salt, table
  Quince, dried; Quince jam; Quinces, raw; Elk, raw; Elk, roasted; Haddock cake; Fish, haddock, cooked`;

const OTHER_CATALOG_NAMES = `
  Apple pie; Pineapple; Eggplant; Milk chocolate; Chocolate milk; Fried rice; Crêpe; Борщ; Cheeseburger; Whelk
  Ice cream; Fish and chips; Half and half; Pound cake; Cheese; Coffee; Bacon; Scrambled eggs; Jello; Chai
  Spring roll; Hummus; Green tea; Eggs and bacon; Cup noodles; Broccoli; Pear; Peas; Omelette
  Chicken fried rice`;

function splitNames(names: string): string[] {
  return names.trim().split(/[;\n]\s*/);
}

export const SEARCH_ROWS: FoodRow[] = [
  ...splitNames(USDA_NAMES).map((name) =>
    createRow(name, { source: 'usda', commonness: 0, nf_protein: name.startsWith('Quince') ? 0.4 : 20 }),
  ),
  ...splitNames(OTHER_CATALOG_NAMES).map((name) => createRow(name)),
  createRow('Apple', { commonness: 5, units: { medium: 180, small: 150 } }),
  createRow('Egg', { commonness: 5, aliases: ['계란'], units: { egg: 50 } }),
  createRow('Banana', { units: { cup: 150, medium: 120 } }),
  createRow('Whole milk', {
    commonness: 5,
    aliases: ['milk', '우유'],
    units: { glass: 250, cup: 244, splash: 30, ml: 1.03 },
  }),
  createRow('2% milk'),
  createRow('White rice', { commonness: 5, aliases: ['rice', '밥'], units: { cup: 160, bowl: 210 } }),
  createRow('Noodles', { units: { cup: 160 } }),
  createRow('Kimchi stew', { aliases: ['김치찌개', 'kimchi-jjigae'], serving_weight_grams: 400 }),
  createRow('Toast', { serving_weight_grams: 60, units: { slice: 30 } }),
  createRow('Chicken breast', { aliases: ['chicken'], units: { breast: 170 } }),
  createRow('Tofu', { units: { bowl: 200 } }),
  createRow('Macaroni and cheese', { aliases: ['mac and cheese'] }),
  createRow('Lemon-lime soda', { aliases: ['7up'], units: { can: 340 } }),
  createRow('Almonds', { serving_weight_grams: 28, units: { handful: 28, piece: 1.2 } }),
  createRow('Fries', { units: { fry: 4 } }),
  createRow('Pizza', { units: { slice: 100, whole: 800 } }),
  createRow('Cake', { units: { slice: 100, whole: 1200 } }),
  createRow('Rice pudding', { aliases: ['rice with milk'] }),
  createRow('Garlic', { units: { bulb: 40, clove: 3 } }),
  createRow('Olive oil', { units: { tbsp: 13.5, ml: 0.9 } }),
];
