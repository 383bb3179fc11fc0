import { OUNCE_UNIT } from '@meal-logging/domain';
import { getWordStem } from '../search/search-words.ts';

export type PortionSize = 'small' | 'medium' | 'large';

export const GRAMS_PER_MASS_UNIT = new Map([
  ['mg', 0.001],
  ['g', 1],
  ['kg', 1000],
  ['oz', OUNCE_UNIT.grams],
  ['lb', OUNCE_UNIT.grams * 16],
]);

/** Cups, spoons and pints are US measures. */
export const MILLILITERS_PER_VOLUME_UNIT = new Map([
  ['ml', 1],
  ['cup', 240],
  ['fl oz', 29.5735],
  ['tbsp', 15],
  ['tsp', 5],
  ['cl', 10],
  ['dl', 100],
  ['l', 1000],
  ['pint', 473],
  ['quart', 946],
  ['gallon', 3785],
]);

/** Each line is a unit's name and its other spellings. Plurals need no entry. */
const UNIT_SPELLINGS = `
  mg milligram
  g gr gm grm gram gramme 그램 г гр
  kg kilo kilogram kilogramme 킬로 кг
  oz ounce
  lb pound
  ml milliliter millilitre mil cc 밀리 밀리리터 мл
  cl centiliter centilitre
  dl deciliter decilitre
  l liter litre ltr lt 리터 л
  cup cupful 컵
  tbsp tablespoon tablespoonful tbs tbl tblsp tbspn spoon spoonful 큰술 숟가락 숟갈 스푼
  tsp teaspoon teaspoonful tspn 작은술 티스푼
  pint pt
  quart qt
  kcal cal calorie 칼로리
  serving serve portion helping order 인분
  piece pc pce 개 알 점 개입
  slice 조각 장 쪽
  glass 잔
  bowl bowlful 공기 그릇 대접
  plate plateful 접시
  can tin 캔
  bottle 병
  handful handfull 줌
  packet pack pkt package sachet 팩
  bag 봉지 봉
  whole 마리 판 통 모
  roll 줄
  gallon
`;
const OTHER_UNITS = `
  mug shot scoop ladle pinch dash splash drizzle sprinkle dollop knob pat bite mouthful sip square cube clove
  rasher strip stick stalk spear sprig leaf wedge chunk sheet link fillet bar pot tub carton jar box bunch
  head ear loaf block ball floret katori
`;

const UNITS_BY_STEM = new Map(
  [...UNIT_SPELLINGS.trim().split('\n'), ...OTHER_UNITS.trim().split(/\s+/)].flatMap((line) => {
    const spellings = line.trim().split(' ');
    return spellings.map((spelling) => [getWordStem(spelling), spellings[0]] as const);
  }),
).set('floz', 'fl oz');

const SIZE_SPELLINGS: [PortionSize, string[]][] = [
  ['small', ['small', 'sm', 'mini', 'little', 'tiny', 'thin', '작은']],
  ['medium', ['medium', 'med', 'grande', 'average']],
  [
    'large',
    [
      'large',
      'lg',
      'lrg',
      'big',
      'huge',
      'jumbo',
      'venti',
      'xl',
      'thick',
      'heaped',
      'heaping',
      'generous',
      '큰',
    ],
  ],
];

export function findUnit(word: string): string | undefined {
  // Three-letter plurals such as `lbs` are too short to have a stem.
  return UNITS_BY_STEM.get(getWordStem(word)) ?? UNITS_BY_STEM.get(word.replace(/s$/, ''));
}

export function isUnitPrefix(word: string): boolean {
  return [...UNITS_BY_STEM.keys()].some((stem) => stem.startsWith(word));
}

export function findSize(word: string): PortionSize | undefined {
  return SIZE_SPELLINGS.find(([, spellings]) => spellings.includes(word))?.[0];
}

/** Tells whether the unit is a weight or a volume, as opposed to a count of things. */
export function isMeasureUnit(unit: string | null | undefined): boolean {
  return GRAMS_PER_MASS_UNIT.has(unit ?? '') || MILLILITERS_PER_VOLUME_UNIT.has(unit ?? '');
}
