import { createWordSet } from '../search/search-words.ts';
import { getNameKey } from '../search/term-index.ts';

export const ARTICLES = createWordSet('a an another');

export const CONJUNCTIONS = createWordSet('and n with w plus then on in over alongside but + / 그리고 및');
/** These continue a negation: `no rice or beans`. */
export const DISJUNCTIONS = createWordSet('or nor');
export const PUNCTUATION = new Set([...',;.!?|•·、。\n']);
export const DASHES = createWordSet('- – — ~');

export const NEGATIONS = createWordSet(`
  no not without minus sans except excluding instead rather isnt wasnt arent werent didnt dont hold skip skipped
  neither
`);
/** After one of these, the food was still eaten: `not much rice`, `didn't finish the rice`. */
export const HEDGES = createWordSet('much many sure finish all');
/** Korean negations follow the food. */
export const POSTFIX_NEGATIONS = createWordSet('빼고 없이 말고 아니고 아니라 아님 아니야 아니에요 없음 제외');

/** Words around a food that say nothing about it. */
export const FILLER_WORDS = createWordSet(`
  i ive im id we me my our you it its this that thats these those they theyre there theres the of for at as to from by
  is was are were be been am had have has having ate eat eaten eating drank drunk got grabbed ordered finished did
  add added log please just only also too actually really maybe probably think like so well ok okay
  about approx approximately around roughly nearly almost some any more extra bit lot lots side top size sized
  level full each total shared done much many less sure finish everything all served topped followed along after before later
  breakfast brunch lunch dinner supper snack snacks snacked dessert meal
  today yesterday tonight morning afternoon evening last night
  오늘 어제 아침 점심 저녁 간식 야식 나 저 약 정도 조금 이거 이건
  먹음 먹었다 먹었어 먹었어요 먹었습니다 먹었음 먹고 마심 마셨다 마셨어 마셨어요
`);

/** Qualifiers that change the nutrients too much for the plain food to stand in. */
export const ESSENTIAL_QUALIFIERS = createWordSet(`
  raw dry dried uncooked powder powdered vegan vegetarian plant meatless diet zero free keto
`);

const DISH_NOUN_KEYS = new Set(
  [
    ...createWordSet(`
    soup stew curry casserole pie tart quiche pizza risotto omelette omelet sandwich wrap burger burrito taco
    dumpling sausage cake cheesecake cupcake muffin cookie biscuit brownie doughnut donut scone pancake bread
    crisps cracker yogurt yoghurt icecream sorbet pudding smoothie milkshake juice soda latte jam sauce dressing
  `),
  ].map(getNameKey),
);

/** Tells whether a food named before `name` is its flavour or filling (`leek soup`), not a food of its own. */
export function isDishNoun(name: string): boolean {
  return DISH_NOUN_KEYS.has(getNameKey(name));
}

const COUNTING_WORDS = [
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen sixteen seventeen eighteen nineteen',
  '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열',
  '하나 둘 셋 넷',
];
const TENS_WORDS = 'twenty thirty forty fifty sixty seventy eighty ninety';

export const NUMBER_WORDS = new Map([
  ...COUNTING_WORDS.flatMap((words) => words.split(' ').map((word, index) => [word, index + 1] as const)),
  ...TENS_WORDS.split(' ').map((word, index) => [word, (index + 2) * 10] as const),
]);

/** Words that multiply the number before them, or stand alone: `two dozen`, `three quarters`, `half`. */
export const MULTIPLIER_WORDS = new Map([
  ['half', 1 / 2],
  ['halves', 1 / 2],
  ['반', 1 / 2],
  ['third', 1 / 3],
  ['thirds', 1 / 3],
  ['quarter', 1 / 4],
  ['quarters', 1 / 4],
  ['single', 1],
  ['double', 2],
  ['couple', 2],
  ['pair', 2],
  ['few', 3],
  ['several', 4],
  ['dozen', 12],
  ['hundred', 100],
  ['thousand', 1000],
]);
