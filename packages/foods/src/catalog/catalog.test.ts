import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';
import { parseCatalog } from './parse-catalog.ts';
import { resolveCatalog } from './resolve-catalog.ts';

const USDA_FOODS = [
  { description: 'Pasta, dry', kcal: 360, carbsG: 74, proteinG: 12, fatG: 2, portions: [] },
  { description: 'Bacon, cooked', kcal: 500, carbsG: 0, proteinG: 35, fatG: 40, portions: [] },
];
const BASE_ENTRY = { kind: 'item', commonness: 3, serving: 50, units: { piece: 25 }, appearance: null };
const BACON = { ...BASE_ENTRY, usda: 'Bacon, cooked', contains: ['meat', 'pork'] };
const INGREDIENTS = {
  Bacon: { ...BACON, aliases: ['lardons'] },
  'Dry pasta': { ...BASE_ENTRY, units: { cup: 100 }, usda: 'Pasta, dry', contains: ['gluten'] },
};

function createRecipeEntry(recipe, cookedWeight = 100) {
  return { ...BASE_ENTRY, recipe, cookedWeight };
}

function buildCatalog(dishes) {
  const files = [
    { category: 'ingredients', text: stringify(INGREDIENTS) },
    { category: 'dishes', text: stringify(dishes) },
  ];
  return resolveCatalog(parseCatalog(files), USDA_FOODS);
}

describe('a valid catalog', () => {
  it('scales a USDA row to the serving and derives the density from a cup', () => {
    expect(buildCatalog({})[1]).toMatchObject({
      food_name: 'Dry pasta',
      category: 'ingredients',
      nf_calories: 180,
      nf_total_carbohydrate: 37,
      units: [
        { name: 'cup', grams: 100 },
        { name: 'ml', grams: 0.42 },
      ],
      ingredients: [],
    });
  });

  it('derives nutrients and diet components through nested recipes and their cooked weights', () => {
    const foods = buildCatalog({
      'Bacon pasta': { ...createRecipeEntry({ Pasta: 360, Bacon: 40 }, 400), serving: 200 },
      Pasta: createRecipeEntry({ 'Dry pasta': 100 }, 240),
    });
    expect(foods[2]).toMatchObject({
      nf_calories: 370,
      nf_protein: 16,
      dietComponents: ['meat', 'pork', 'gluten'],
      ingredients: [
        { name: 'Pasta', grams: 180 },
        { name: 'Bacon', grams: 20 },
      ],
    });
  });
});

describe('an invalid catalog', () => {
  it.each([
    [{ ...BACON, contains: undefined }, 'an entry must have either usda and contains'],
    [{ ...BACON, recipe: { Bacon: 10 } }, 'an entry must have either usda and contains'],
    [{ ...BASE_ENTRY, recipe: { Bacon: 10 } }, 'an entry must have either usda and contains'],
    [{ ...BACON, kcal: 200 }, 'unknown properties: kcal'],
    [{ ...BACON, contains: ['pork'] }, 'contains must list meat when it lists pork'],
    [{ ...BACON, contains: ['nuts'] }, 'contains[0] must be one of'],
    [{ ...BACON, serving: '50 g' }, 'serving must be a `number`'],
    [{ ...BACON, units: { slice: 0 } }, 'units must map names to positive grams'],
    [{ ...BACON, units: null }, 'units is a required field'],
    [{ ...BACON, usda: 'Bacon' }, 'usda "Bacon" is not a description in usda.csv'],
    [{ ...BACON, aliases: ['Lardóns'] }, '"Lardóns" already names "Bacon" in ingredients.yaml'],
    [{ ...BACON, servedWith: ['Toast'] }, 'servedWith "Toast" is not a catalog name'],
    [createRecipeEntry({ Egg: 50 }), 'recipe ingredient "Egg" is not a catalog name'],
    [createRecipeEntry({ Dish: 50 }), 'recipe is circular: Dish > Dish'],
    [createRecipeEntry({ Bacon: 100 }, 70), 'cookedWeight (70) is below the weight'],
  ])('names the file, the entry and problem %#', (entry, message) => {
    expect(() => buildCatalog({ Dish: entry })).toThrow(`dishes.yaml: "Dish": ${message}`);
  });

  it('rejects a name that lists synonyms', () => {
    expect(() => buildCatalog({ 'Speck, pancetta': BACON })).toThrow('name must be one capitalised name');
  });

  it('reports the line of a repeated key', () => {
    expect(() => parseCatalog([{ category: 'dishes', text: 'Dish: {}\nDish: {}\n' }])).toThrow(
      /dishes\.yaml: .*line 2/,
    );
  });
});
