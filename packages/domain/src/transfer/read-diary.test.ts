import { describe, expect, it } from 'vitest';
import { READ_OPTIONS, readFixture, readTestDiary } from '../../test/read-test-diary.ts';
import { setFoodAmount } from '../meals/food-item.ts';
import { getWallTime } from '../meals/meal-time.ts';
import type { Meal } from '../meals/meal.ts';

function describeMeal(meal: Meal) {
  const foods = meal.foods.map((food) => `${food.name} ${food.grams ?? `x${food.servings}`} ${food.kcal}`);
  return `${meal.localDate} ${getWallTime(meal).time} ${meal.slot}: ${foods.join('; ')}`;
}

describe('sources', () => {
  it('reads MyFitnessPal meal totals as servings', async () => {
    const { table, meals, foods } = await readTestDiary(readFixture('myfitnesspal'));
    expect(table.source).toBe('myFitnessPal');
    expect(meals.map(describeMeal)).toEqual([
      '2026-06-08 07:45 breakfast: Breakfast total x1 410.5',
      '2026-06-08 19:00 dinner: Dinner total x1 1250',
      '2026-06-09 15:10 snack: Snacks total x1 180',
      '2026-06-09 15:30 snack: Pre-workout total x1 95',
    ]);
    expect(foods[0]).toMatchObject({ carbsG: 55.5, proteinG: 20, fatG: 12 });
    expect(meals.every((meal) => meal.isImported)).toBe(true);
  });

  it('derives the same meal id in every release', async () => {
    const { meals } = await readTestDiary(readFixture('myfitnesspal'));
    expect(meals[0].id).toBe('20260608-2f3d-5726-a25b-7ca9e5aa4e51');
  });

  it('groups Cronometer foods into meals, and lists the rows that it skips or changes', async () => {
    const { table, meals, foods, skippedRows, adjustedRows } = await readTestDiary(readFixture('cronometer'));
    expect(table.source).toBe('cronometer');
    expect(meals.map(describeMeal)).toEqual([
      '2026-06-08 08:20 breakfast: Yogurt, Plain 150 91.5; Seed Crackers x2 160',
      '2026-06-08 15:30 snack: Sparkling Water x1 0',
      '2026-06-09 12:40 lunch: Barley, Cooked 200 246; Olive Oil 14.1747615625 125',
    ]);
    expect(setFoodAmount(foods[1], 1)).toMatchObject({ kcal: 80, carbsG: 9 });
    expect(skippedRows).toEqual(['5 invalidDate', '8 invalidNumber', '9 futureDate']);
    expect(adjustedRows).toEqual(['4 unusableAmount']);
  });

  it('reads Lose It, without deleted rows and exercise', async () => {
    const { table, meals, skippedRows } =
      await readTestDiary(`Date,Name,Type,Quantity,Units,Calories,Deleted,Fat (g)
05/20/2026,Lasagna,Dinner,450.0,Grams,"1,020",0,n/a
05/20/2026,Fudge,Evening Snacks,1,Piece,90,1,4
05/20/2026,Cycling,Exercise,30,Minutes,210,0,n/a`);
    expect(table.source).toBe('loseIt');
    expect(meals.map(describeMeal)).toEqual(['2026-05-20 19:00 dinner: Lasagna 450 1020']);
    expect(skippedRows).toEqual(['3 deletedInSource', '4 exercise']);
  });

  it('reads MacroFactor, without its placeholder weight', async () => {
    const { meals } =
      await readTestDiary(`Date,Time,Food Name,Serving Size,Serving Qty,Serving Weight (g),Calories (kcal)
2026-05-20,07:30,Rye Bread,slice,2,32,166
2026-05-20,18:15,Paella,serving,1,100,540`);
    expect(meals.map(describeMeal)).toEqual([
      '2026-05-20 07:30 breakfast: Rye Bread 64 166',
      '2026-05-20 18:15 dinner: Paella x1 540',
    ]);
  });
});

describe('questions', () => {
  it('asks for the date order unless a day above 12 determines it', async () => {
    const file = 'Date,Calories\n03/04/2026,100\n';
    expect(await readTestDiary(file)).toMatchObject({
      diary: null,
      questions: {
        dateOrder: { text: '03/04/2026', readings: { monthFirst: '2026-03-04', dayFirst: '2026-04-03' } },
      },
    });
    expect((await readTestDiary(file, { dateOrder: 'dayFirst' })).meals[0].localDate).toBe('2026-04-03');
    expect((await readTestDiary(`${file}13/04/2026,100`)).meals[0].localDate).toBe('2026-04-03');
    expect((await readTestDiary(`${file}04/13/2026,100`)).meals[0].localDate).toBe('2026-03-04');
    expect((await readTestDiary(`${file}04/13/2026,100\n13/04/2026,100`)).diary).toBeNull();
  });

  it('asks for the decimal separator unless a fraction determines it', async () => {
    const file = 'Date;Calories;Fat\n2026-06-01;1.250;7';
    expect((await readTestDiary(file)).questions.decimalSeparator?.readings).toEqual({
      '.': 1.25,
      ',': 1250,
    });
    expect((await readTestDiary(file, { decimalSeparator: '.' })).foods[0].kcal).toBe(1.25);
    expect((await readTestDiary(`${file},5`)).foods[0]).toMatchObject({ kcal: 1250, fatG: 7.5 });
  });

  it.each(['Tag;Speise;Brennwert\n', ''])('asks for the columns under the header %j', async (header) => {
    const file = `${header}2026-06-01;Brezel;210`;
    expect((await readTestDiary(file)).questions.missingFields).toEqual(['date', 'kcal']);
    const { foods } = await readTestDiary(file, { columns: { date: 0, name: 1, kcal: 2 } });
    expect(foods).toMatchObject([{ name: 'Brezel', kcal: 210 }]);
  });
});

describe('limits of a meal', () => {
  const header = 'Date,Time,Meal,Food,Amount,Calories\n';

  it('splits more than 50 foods into several meals', async () => {
    const { meals, adjustedRows } = await readTestDiary(header + '2026-06-01,,Lunch,Pea,1 g,1\n'.repeat(101));
    expect(meals.map((meal) => meal.foods.length)).toEqual([50, 50, 1]);
    expect(new Set(meals.map((meal) => meal.id)).size).toBe(3);
    expect(new Set(meals[0].foods.map((food) => food.id)).size).toBe(50);
    expect(adjustedRows).toEqual(['52 splitMeal', '102 splitMeal']);
  });

  it.each([
    [`,Lunch,${'a'.repeat(58)}🍎🍎,,50`, 'truncatedName', { name: `${'a'.repeat(58)}…` }],
    [',Lunch,Broth,6000 g,50', 'unusableAmount', { grams: null, servings: 1, kcal: 50 }],
    [',Lunch,Salt,0.00 g,0', 'unusableAmount', { grams: null, kcal: 0 }],
    [',Lunch,Rice,1/2 cup,100', 'unusableAmount', { grams: null, servings: 1 }],
    [',Lunch,Tea,,', 'missingKcal', { kcal: 0 }],
    ['noonish,Lunch,Tea,,2', 'invalidTime', { kcal: 2 }],
    [',Lunch,Cr\uFFFDpe,,90', 'invalidEncoding', { kcal: 90 }],
  ])('keeps the row %j and reports %s', async (cells, reason, food) => {
    expect(await readTestDiary(`${header}2026-06-01,${cells}`)).toMatchObject({
      foods: [food],
      adjustedRows: [`2 ${reason}`],
    });
  });

  it.each([
    ['2026-06-01,,Lunch,Lard,,20001', 'outOfRange'],
    ['2026-06-01,,Lunch,Lard,,-5', 'outOfRange'],
    ['2026-06-01,,Lunch,Lard,,1e999', 'outOfRange'],
    ['2026-06-01,,Lunch,,,', 'noFood'],
    ['2026-06-01,,,Total,,1800', 'totalRow'],
    ['Total,,,,,1800', 'totalRow'],
    [',,Lunch,Tea,,2', 'missingDate'],
    ['2026-06-11,,Lunch,Tea,,', 'futureDate'],
    ['2026-06-01,,Lunch,Tea, green,,2', 'extraCells'],
  ])('skips the row %j as %s', async (row, reason) => {
    expect(await readTestDiary(header + row)).toMatchObject({
      meals: [],
      skippedRows: [`2 ${reason}`],
      adjustedRows: [],
    });
  });

  it('moves a time later today to now', async () => {
    const { meals, adjustedRows } = await readTestDiary(
      `${header}2026-06-10,,Dinner,Stew,,400\n2026-06-10,21:00,Snack,Fig,,40`,
    );
    expect(meals.map((meal) => new Date(meal.eatenAt))).toEqual([READ_OPTIONS.now, READ_OPTIONS.now]);
    expect(adjustedRows).toEqual(['3 futureTime']);
  });

  it('converts kilojoules, and removes control characters from names', async () => {
    const { foods } = await readTestDiary('Date,Food,Energy (kJ)\n2026-06-01,"Rye\nbread\0",418.4');
    expect(foods).toMatchObject([{ name: 'Rye bread', kcal: expect.closeTo(100) }]);
  });
});
