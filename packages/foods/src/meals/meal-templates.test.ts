import { DIET_TAGS, MEAL_SLOTS } from '@meal-logging/domain';
import { expect, it } from 'vitest';
import { loadCatalog } from '../node/index.ts';
import { loadMealTemplates, restrictToDiet } from './index.ts';
import { parseMealTemplates } from './meal-template.ts';

const catalog = await loadCatalog();
const foodsByName = new Map(catalog.map((food) => [food.food_name, food]));
const templates = await loadMealTemplates(catalog);

/** Written independently of the catalog's `contains` lists, so that a missing declaration fails a test. */
const COMPONENT_NAME_PATTERNS = {
  pork: /pork|(?<!turkey )bacon|\bham\b|prosciutto|salami|chorizo|kielbasa|\blard\b|spam|char siu|gelatin|(?<!chicken |vegetarian )sausage/i,
  meat: /pork|bacon|\bham\b|beef|chicken|turkey|lamb|duck|veal|meat|(?<!tuna )steak|mignon|carne|bulgogi|gravy|bolognese|kofta|\bpho\b/i,
  fish: /fish|salmon|tuna|\bcod\b|bass|trout|mackerel|anchov|kipper|shrimp|prawn|crab|scallop|mussel|clam|oyster|squid|seafood|sashimi|ceviche|kimchi|caesar|worcestershire|nuoc cham/i,
  dairy:
    /(?<!soy |almond |oat |coconut )milk|cheese|(?<!soy )yogurt|cream|(?<!peanut |almond )butter(?!nut| beans)|ghee|feta|parmesan|mozzarella|ricotta|paneer|halloumi|labneh|skyr|brie|gouda|queso|latte|cappuccino|lassi|raita|tzatziki|pesto|gelato/i,
  egg: /\beggs?\b|omelette|frittata|mayonnaise|aioli|quiche|tamagoyaki|shakshuka|huevos|tartar sauce|caesar|flan\b/i,
  honey: /honey(?!dew)/i,
  gluten:
    /(?<!buck)wheat|(?<!rice |chickpea |buckwheat )flour|bread|toast|bagel|baguette|ciabatta|focaccia|pita|\bbun\b|pasta|spaghetti|penne|lasagna|pizza|pastry|dumpling|wonton|couscous|bulgur|barley|\brye\b|semolina|\boat|granola|muesli|cracker|crouton|soy sauce|teriyaki|hoisin|oyster sauce|miso|gochujang|doenjang|seitan|naan|roti|paratha|tempura/i,
};

function listFoodsRecursively(food) {
  return [food, ...food.ingredients.flatMap(({ name }) => listFoodsRecursively(foodsByName.get(name)))];
}

const usedFoods = [
  ...new Set(
    templates
      .flatMap(({ parts, sides }) => [...parts, ...sides])
      .flatMap(({ food }) => listFoodsRecursively(food)),
  ),
];

it('has at least 200 distinct meals, each of several distinct foods', () => {
  expect(templates.length).toBeGreaterThanOrEqual(200);
  expect(new Set(templates.map(({ name }) => name)).size).toBe(templates.length);
  for (const { name, parts, sides } of templates) {
    expect(parts.length, name).toBeGreaterThan(1);
    expect(new Set([...parts, ...sides].map(({ food }) => food)).size, name).toBe(
      parts.length + sides.length,
    );
  }
});

it.each(MEAL_SLOTS)('has at least 15 meals for %s under all diet tags at once', (slot) => {
  const meals = restrictToDiet(templates, DIET_TAGS).filter(({ slots }) => slots.includes(slot));
  expect(meals.length).toBeGreaterThanOrEqual(15);
});

it.each(Object.entries(COMPONENT_NAME_PATTERNS))(
  'declares %s for each food and recipe ingredient whose name implies it',
  (component, namePattern) => {
    const matchingFoods = usedFoods.filter((food) => namePattern.test(food.food_name));
    const undeclaredFoods = matchingFoods.filter((food) => !food.dietComponents.includes(component));
    expect(matchingFoods).not.toEqual([]);
    expect(undeclaredFoods.map((food) => food.food_name)).toEqual([]);
  },
);

it.each([
  ['kind: egg, slots: [lunch], foods: { Dodo egg: 50 }', '"Dodo egg" is not a catalog name'],
  ['kind: egg, slots: [lunch], foods: { Boiled egg: two }', 'the amount of "Boiled egg" must be'],
  ['kind: egg, slots: [brunch], foods: { Boiled egg: 50 }', 'slots[0] must be one of'],
])('names the file and the meal of the invalid entry %s', (entry, expectedMessage) => {
  expect(() => parseMealTemplates({ category: 'test', text: `Eggs: { ${entry} }` }, foodsByName)).toThrow(
    `meals/test.yaml: "Eggs": ${expectedMessage}`,
  );
});
