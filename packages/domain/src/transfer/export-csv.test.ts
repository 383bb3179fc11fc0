import fc from 'fast-check';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { readTestDiary } from '../../test/read-test-diary.ts';
import { createTestFood, createTestMeal } from '../../test/test-records.ts';
import { overrideFoodKcal, setFoodAmount } from '../meals/food-item.ts';
import { canCountTowardYesterday, getWallTime, MEAL_SLOTS } from '../meals/meal-time.ts';
import { setEatenFraction, type Meal } from '../meals/meal.ts';
import { pickNutrients } from '../nutrition/nutrients.ts';
import { addLocalDays } from '../time/local-date.ts';
import { encodeExport, formatExportRows } from './export-csv.ts';

function exportText(meals: Meal[]) {
  return Buffer.from(encodeExport([formatExportRows(meals)])).toString();
}

function pickExportedValues({ id, slot, eatenAt, utcOffsetMinutes, localDate, foods }: Meal) {
  const portions = foods.map((food) => [
    food.name,
    food.grams,
    food.grams ?? food.servings,
    pickNutrients(food),
  ]);
  return { id, slot, eatenAt, utcOffsetMinutes, localDate, portions };
}

const seoulMeal = createTestMeal({
  localDate: '2026-05-02',
  eatenAt: '2026-05-01T23:00:00.000Z',
  utcOffsetMinutes: 540,
  slot: 'breakfast',
});

describe('export', () => {
  it('writes the amounts as eaten, not those of one serving', () => {
    const foods = [
      setFoodAmount(createTestFood({ name: 'Crêpe, "thin"', grams: 50, kcal: 100 }), 300),
      overrideFoodKcal(createTestFood({ name: '김치찌개', grams: null }), 500),
    ];
    const suffix = `2026-05-02T08:00:00.000+09:00,${seoulMeal.id}`;
    expect(exportText([setEatenFraction({ ...seoulMeal, foods }, 0.5)]).split('\r\n')).toEqual([
      '\uFEFFDate,Time,Meal,Food,Weight (g),Servings,Calories (kcal),Carbs (g),Protein (g),Fat (g),Eaten at,Meal ID',
      `2026-05-02,08:00,breakfast,"Crêpe, ""thin""",150,,300,84,9,1.5,${suffix}`,
      `2026-05-02,08:00,breakfast,김치찌개,,0.5,250,14,1.5,0.25,${suffix}`,
      '',
    ]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '＝1', "'=1", 'a;=1', 'a;"=1', 'a; +1', '"=1'])(
    'starts no cell with a formula for the name %j, and restores the name on import',
    async (name) => {
      const text = exportText([{ ...seoulMeal, foods: [createTestFood({ name })] }]);
      const cells = [',', ';'].flatMap((delimiter) => Papa.parse<string[]>(text, { delimiter }).data.flat());
      expect(cells.filter((cell) => /^["\s]*[-=+@＝]/.test(cell))).toEqual([]);
      expect((await readTestDiary(text)).foods[0].name).toBe(name);
    },
  );
});

describe('round trip', () => {
  const nutrientArbitrary = fc.double({ min: 0, max: 5000, noNaN: true });
  const nameArbitrary = fc
    .oneof(
      fc.string({ maxLength: 60 }),
      fc.string({ unit: 'grapheme' }),
      fc.constantFrom('Total', 'n/a', 'Date'),
    )
    .map((text) => text.normalize().trim())
    .filter((text) => text.length > 0 && text.length <= 60);
  const foodArbitrary = fc
    .record({
      name: nameArbitrary,
      grams: fc.option(fc.double({ min: 0.25, max: 5000, noNaN: true })),
      servings: fc.double({ min: 0.01, max: 100, noNaN: true }),
      kcal: nutrientArbitrary,
      carbsG: nutrientArbitrary,
      proteinG: nutrientArbitrary,
      fatG: nutrientArbitrary,
    })
    .map((values) => ({ ...createTestFood(), ...values }));
  const mealArbitrary = fc
    .record({
      slot: fc.constantFrom(...MEAL_SLOTS),
      eatenAt: fc
        .date({ min: new Date('2000-01-01'), max: new Date('2026-06-01'), noInvalidDate: true })
        .map((date) => date.toISOString()),
      utcOffsetMinutes: fc.constantFrom(-720, -210, 0, 345, 840),
      foods: fc.array(foodArbitrary, { minLength: 1, maxLength: 3 }),
    })
    .map((values) => {
      const testMeal = createTestMeal(values);
      return {
        ...testMeal,
        localDate: addLocalDays(getWallTime(testMeal).date, canCountTowardYesterday(testMeal) ? -1 : 0),
      };
    });

  it('keeps ids, names, instants, offsets, days and numbers exactly', async () => {
    await fc.assert(
      fc.asyncProperty(mealArbitrary, async (original) => {
        const { meals } = await readTestDiary(exportText([original]));
        expect(meals.map(pickExportedValues)).toEqual([pickExportedValues(original)]);
      }),
    );
  });

  it('makes a new meal of a row that was copied to another date and time', async () => {
    const text = exportText([seoulMeal]);
    const { meals } = await readTestDiary(
      text + text.split('\r\n')[1].replace('2026-05-02,08:00', '2026-05-03,09:15'),
    );
    expect(meals.map((item) => item.id === seoulMeal.id)).toEqual([true, false]);
    expect(meals[1]).toMatchObject({
      localDate: '2026-05-03',
      eatenAt: '2026-05-03T00:15:00.000Z',
      utcOffsetMinutes: 540,
    });
  });
});
